import { logUnlessOutage } from '../../database/database.js';
import { recordEvents } from '../../listening/events.js';
import { createListFeed } from '../feeds/listFeed.js';
import { createWaveFeed } from '../feeds/waveFeed.js';
import { findPlayableIds } from '../links/linkQueries.js';

/** What a cast asks of the rest of the server, in the name of the listener who casts. */
export function openListenersMusic(parts, caller) {
  const { db, log, recommender } = parts;
  const feeds = {
    wave: createWaveFeed(parts, caller),
    list: createListFeed(parts, caller),
  };

  return {
    /** The first entry that the listener may hear and, if a wave picked it, has not kept out since. */
    async firstWanted(entries) {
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
      const { index, isWelcome } = await recommender.requestFor(caller);
      return playable.find(
        ({ trackId, waveSessionId }) =>
          !waveSessionId || isWelcome(index.rowOf(trackId)),
      );
    },

    /** A feed's next `{ entries, place }`. Null if it fails, so that the speaker can still be paused. */
    more: (kind, ...from) =>
      feeds[kind](...from).catch(error => {
        logUnlessOutage(log, error);
        return null;
      }),

    recordFinish: event =>
      recordEvents(db, caller, [
        { ...event, kind: 'finish', at: new Date(), teaches: true },
      ]),
  };
}
