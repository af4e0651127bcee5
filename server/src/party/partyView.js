import { takeTurns } from './turns.js';
import {
  findLentTracks,
  findParty,
  findWaitingEntries,
} from './viewQueries.js';

/** Enough for the host's device to play on through a restart of the server. */
const TRACKS_AHEAD = 5;

/**
 * A party as its people see it (`forRoom`), and with the Tracks that come next
 * for the device that plays them (`forHost`). Undefined once it has ended.
 */
export async function readParty(db, partyId, basePath) {
  const [found, entries] = await Promise.all([
    findParty(db, partyId, basePath),
    findWaitingEntries(db, partyId, basePath),
  ]);
  if (!found) {
    return undefined;
  }
  const { lastTurns, ...party } = found;
  const queue = takeTurns(entries, lastTurns).map(
    ({ userId, ...entry }) => entry,
  );
  const tracks = await findLentTracks(
    db,
    { basePath, userId: party.host.id },
    queue.slice(0, TRACKS_AHEAD).map(({ track }) => track.id),
  );
  return {
    forRoom: { ...party, queue, tracks: [] },
    forHost: { ...party, queue, tracks },
  };
}

export const viewNameFor = ({ sessionId }, { forRoom }) =>
  sessionId === forRoom.hostDeviceId ? 'forHost' : 'forRoom';
