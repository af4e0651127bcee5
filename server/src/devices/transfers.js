import {
  TRANSFER_ITEMS_MAX,
  TRANSFER_OUTCOMES,
  TRANSFER_WINDOW_MS,
  nearItems,
} from '../../../protocol/devices.js';
import { findCallerBySessionId } from '../accounts/sessionQueries.js';
import {
  array,
  libraryId,
  object,
  oneOf,
  text,
  uuid,
} from '../http/schemas.js';
import { withArtworkUrl } from '../library/artwork/artworkUrls.js';
import { findTracks } from '../library/trackQueries.js';
import { findSocket } from './presenceQueries.js';
import { BadMessage } from './socket/messageTypes.js';

// The rest of a queue is the players' own affair, and the receiver checks it.
const atLeast = fields => ({ ...object(fields), additionalProperties: true });
const playbackSchema = atLeast({
  items: array(atLeast({ trackId: libraryId }), {
    minItems: 1,
    maxItems: TRANSFER_ITEMS_MAX,
  }),
});

/** Passes the messages of a transfer between two sockets of one user. The devices decide the rest. */
export function relayTransfers({ db, sockets, basePath }) {
  function relay(type, { fields, watchMs, complete }) {
    sockets.onMessage(
      type,
      { fields: { to: uuid, ...fields } },
      async (sender, { to: address, ...message }) => {
        const { userId } = sender.caller;
        const [from, receiver, added] = await Promise.all([
          findSocket(db, { userId, address: sender.address }),
          findSocket(db, { userId, address }),
          complete?.(sender.caller, message),
        ]);
        if (from && receiver) {
          const whole = { ...message, ...added, from };
          await sockets.deliver({ userId, address }, whole, { watchMs });
        } else {
          sender.send({ type: 'left', address });
        }
      },
    );
  }

  // Items travel here as ids, and on with their tracks, of those that the user may still see.
  async function addTracks({ sessionId }, items) {
    const caller = await findCallerBySessionId(db, sessionId);
    const ids = [...new Set(items.map(item => item.trackId))];
    const tracks = caller ? await findTracks(db, caller, ids) : [];
    return { tracks: tracks.map(track => withArtworkUrl(track, basePath)) };
  }

  async function refuseSharedScreen({ sharedScreen }) {
    if (sharedScreen) {
      throw new BadMessage('A shared screen cannot take music from a device');
    }
  }

  const id = text(100);
  relay('transferHint', {
    fields: { trackId: libraryId, positionMs: { type: 'number', minimum: 0 } },
    complete: (caller, hint) => addTracks(caller, [hint]),
  });
  relay('transferHintRequest', { complete: refuseSharedScreen });
  relay('transfer', {
    fields: { id, playback: playbackSchema },
    watchMs: TRANSFER_WINDOW_MS,
    complete: (caller, { playback }) => addTracks(caller, nearItems(playback)),
  });
  relay('transferRequest', { fields: { id }, complete: refuseSharedScreen });
  relay('transferOutcome', {
    fields: { id, outcome: oneOf(TRANSFER_OUTCOMES) },
  });
  relay('transferCancel', { fields: { id } });
}
