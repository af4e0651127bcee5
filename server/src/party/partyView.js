import { withArtworkUrl } from '../library/artwork/artworkUrls.js';
import { takeTurns } from './turns.js';
import {
  findTracksForHost,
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
    findParty(db, partyId),
    findWaitingEntries(db, partyId),
  ]);
  if (!found) {
    return undefined;
  }
  const { lastTurns, playing, ...party } = found;
  const describe = ({ id, addedBy, track }) => ({
    id,
    addedBy,
    track: withArtworkUrl(track, basePath),
  });
  const queue = takeTurns(entries, lastTurns).map(describe);
  const tracks = await findTracksForHost(
    db,
    { userId: party.host.id },
    queue.slice(0, TRACKS_AHEAD).map(({ track }) => track.id),
  );
  const view = { ...party, playing: playing && describe(playing), queue };
  return {
    forRoom: { ...view, tracks: [] },
    forHost: {
      ...view,
      tracks: tracks.map(track => withArtworkUrl(track, basePath)),
    },
  };
}

export const viewNameFor = ({ sessionId }, { forRoom }) =>
  sessionId === forRoom.hostDeviceId ? 'forHost' : 'forRoom';
