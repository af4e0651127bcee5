import { findCallerAgain } from '../accounts/sessions.js';
import {
  APP_SECRET_REVOKED,
  BUS_RECONNECTED,
  FOLDERS_CHANGED,
  SESSION_ENDED,
} from '../database/bus.js';
import { findTrackFile } from './trackFileQueries.js';

/**
 * A long track can flow for hours on one request. Returns the function that
 * has a response cut once its caller may no longer hear the track.
 */
export function watchOpenStreams({ db, bus }) {
  const open = new Map();

  async function cutForbidden({ userId } = {}) {
    for (const [response, { caller, trackId }] of [...open]) {
      if (!userId || caller.userId === userId) {
        const current = await findCallerAgain(db, caller);
        if (!(current && (await findTrackFile(db, current, trackId)))) {
          response.destroy();
        }
      }
    }
  }

  for (const topic of [
    SESSION_ENDED,
    APP_SECRET_REVOKED,
    FOLDERS_CHANGED,
    BUS_RECONNECTED,
  ]) {
    bus.subscribe(topic, cutForbidden);
  }

  return function watchStream(response, wanted) {
    if (!response.closed) {
      open.set(response, wanted);
      response.once('close', () => open.delete(response));
    }
  };
}
