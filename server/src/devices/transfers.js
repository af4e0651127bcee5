import {
  TRANSFER_ITEMS_MAX,
  TRANSFER_OUTCOMES,
  TRANSFER_WINDOW_MS,
  nearItems,
} from '../../../protocol/devices.js';
import { findCallerBySessionId } from '../accounts/sessionQueries.js';
import { array, libraryId, oneOf, text } from '../http/schemas.js';
import { withArtworkUrl } from '../library/artwork/artworkUrls.js';
import { findTracks } from '../library/trackQueries.js';
import { atLeast } from './relay.js';

const playbackSchema = atLeast({
  items: array(atLeast({ trackId: libraryId }), {
    minItems: 1,
    maxItems: TRANSFER_ITEMS_MAX,
  }),
});

/** Passes the messages of a transfer between two sockets of one user. The devices decide the rest. */
export function relayTransfers(relay, { db, basePath }) {
  // Items travel here as ids, and on with their tracks, of those that the user may still see.
  async function addTracks({ sessionId }, items) {
    const caller = await findCallerBySessionId(db, sessionId);
    const ids = [...new Set(items.map(item => item.trackId))];
    const tracks = caller ? await findTracks(db, caller, ids) : [];
    return { tracks: tracks.map(track => withArtworkUrl(track, basePath)) };
  }

  const id = text(100);
  relay('transferHint', {
    fields: { trackId: libraryId, positionMs: { type: 'number', minimum: 0 } },
    complete: (caller, hint) => addTracks(caller, [hint]),
  });
  relay('transferHintRequest', { isPrivileged: true });
  relay('transfer', {
    fields: { id, playback: playbackSchema },
    watchMs: TRANSFER_WINDOW_MS,
    complete: (caller, { playback }) => addTracks(caller, nearItems(playback)),
  });
  relay('transferRequest', { fields: { id }, isPrivileged: true });
  relay('transferOutcome', {
    fields: { id, outcome: oneOf(TRANSFER_OUTCOMES) },
  });
  relay('transferCancel', { fields: { id } });
}
