import { logUnlessOutage } from '../../database/database.js';
import { Refusal } from '../../errors.js';
import { recordEvents } from '../../listening/events.js';
import { withCarryOn } from '../feeds/carryOn.js';
import { createListFeed } from '../feeds/listFeed.js';
import { createWaveFeed } from '../feeds/waveFeed.js';
import { findPlayableIds } from '../links/linkQueries.js';

/** What a cast asks of the rest of the server, in the name of the listener who casts. */
export function openListenersMusic(parts, caller) {
  const { db, log, recommender } = parts;
  const wave = createWaveFeed(parts, caller);
  const list = createListFeed(parts, caller);
  const feeds = { wave, list: withCarryOn(parts, caller, { list, wave }) };

  return {
    /** The first entry that the listener may hear and, if a wave picked it, has not since kept out or taken out of its `mood`. */
    async firstWanted(entries, mood = 'any') {
      const playableIds = await findPlayableIds(
        db,
        caller,
        entries.map(({ trackId }) => trackId),
      );
      const playable = entries.filter(({ trackId }) =>
        playableIds.has(trackId),
      );
      if (!playable[0]?.waveSessionId) {
        return playable[0];
      }
      const { index, model, isWelcome } = await recommender.requestFor(caller);
      const isWanted = row =>
        isWelcome(row) && !model.ownMood(mood).isCorrected(row);
      return playable.find(
        ({ trackId, waveSessionId }) =>
          !waveSessionId || isWanted(index.rowOf(trackId)),
      );
    },

    /** A feed's next `{ entries, place }`. Null if it fails, so that the speaker can still be paused. */
    more: (kind, ...from) =>
      feeds[kind](...from).catch(error => {
        // A refusal is no fault: a wave's playlist may have been deleted.
        if (!(error instanceof Refusal)) {
          logUnlessOutage(log, error);
        }
        return null;
      }),

    recordFinish: event =>
      recordEvents(db, caller, [
        { ...event, kind: 'finish', at: new Date(), teaches: true },
      ]),
  };
}
