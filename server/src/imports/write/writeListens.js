import { randomBytes } from 'node:crypto';
import { groupBy } from '../../groupBy.js';
import { insertRows } from '../../scanner/save/bulkQueries.js';
import { countOf, pairListens } from '../listens.js';
import {
  countItems,
  findEventsOfTracks,
  findHeardItems,
  noteHeardHere,
  sampleEvents,
} from './writeQueries.js';

const RESAMPLE_FROM_EVENTS = 1000;

const isChoice = ({ kind }) => kind === 'like' || kind === 'unlike';

/** Woodnote's own history also has likes, which must not speak against a choice made here. */
const chosenListens = ({ listens, isChosenHere }, kinds) =>
  listens.filter(listen =>
    isChoice(listen)
      ? kinds.includes('likes') && !isChosenHere
      : kinds.includes('plays'),
  );

/** Makes an event of each listen that the history does not have yet, from here or from any import. */
export async function writeListens(tx, caller, scope, progress) {
  const prefix = randomBytes(6).toString('base64url');
  let written = 0;
  const eventRow = (item, listen) => ({
    user_id: caller.userId,
    // Rising ids go to the end of their index.
    id: prefix + String(written++).padStart(7, '0'),
    track_id: item.trackId,
    kind: listen.kind ?? 'finish',
    position_ms: Math.max((listen.positionMs ?? item.durationMs) | 0, 0),
    at: new Date(listen.at).toISOString(),
    teaches: listen.teaches ?? true,
    adds_play: listen.addsPlay ?? true,
    mood: listen.mood,
    import_id: scope.id,
  });

  const total = await countItems(tx, scope.id);
  for await (const items of findHeardItems(tx, caller, scope)) {
    const trackIds = items.map(({ trackId }) => trackId);
    const events = await findEventsOfTracks(tx, caller, trackIds);
    const history = groupBy(events, ({ trackId }) => trackId);
    const heardHere = [];
    const rows = items.flatMap(item => {
      const known = history.get(item.trackId) ?? [];
      const listens = chosenListens(item, scope.kinds);
      const { fresh, twins } = pairListens(listens, known, item.durationMs);
      history.set(item.trackId, known.concat(fresh));
      const own = twins.filter(({ isOwn }) => isOwn);
      if (item.hasCounts && own.length > 0) {
        const [plays, skips] = [countOf('play', own), countOf('skip', own)];
        heardHere.push({ number: item.number, plays, skips });
      }
      return fresh.map(listen => eventRow(item, listen));
    });
    await insertRows(tx, 'play_events', rows);
    await noteHeardHere(tx, scope.id, heardHere);
    progress?.(items.at(-1).number / total);
  }
  if (written >= RESAMPLE_FROM_EVENTS) {
    await sampleEvents(tx);
  }
}
