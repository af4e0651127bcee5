import { publish } from '../../database/bus.js';
import { conflict, notFound } from '../../errors.js';
import { findSpeaker } from '../speakerQueries.js';
import {
  findCast,
  insertCast,
  leaveCast,
  renewHandle,
  saveWish,
} from './castQueries.js';
import { CAST_CHANGED } from './drivers.js';
import { startProgress } from './progress.js';
import { reportOf } from './report.js';
import { NO_WISH } from './takeWish.js';

function found(cast) {
  if (!cast) {
    throw notFound('Cast');
  }
  return cast;
}

/** A cast belongs to the session that began it. To any other it does not exist. */
export function createCasts({ db, signal }) {
  const announce = ({ speakerId }) => publish(db, CAST_CHANGED, { speakerId });

  return {
    async begin({ sessionId }, speakerId) {
      const speaker = await findSpeaker(db, speakerId);
      if (!speaker) {
        throw notFound('Speaker');
      }
      const { openRenderer } = await import('../upnp/renderer.js');
      await openRenderer(speaker, signal)
        .status()
        .catch(() => {
          throw conflict('The speaker is not answering', 'speaker_silent');
        });
      const progress = startProgress(Date.now());
      const cast = await insertCast(db, {
        speakerId,
        sessionId,
        wish: NO_WISH,
        progress,
      });
      await announce({ speakerId });
      return cast;
    },

    report: async (caller, id) =>
      reportOf(found(await findCast(db, caller, id))),

    async wish(caller, id, wish) {
      await saveWish(db, caller, id, wish);
      const cast = found(await findCast(db, caller, id));
      await announce(cast);
      return reportOf(cast);
    },

    // The id changes, or two tabs would both count each finish.
    rejoin: async (caller, id) => found(await renewHandle(db, caller, id)),

    leave: async (caller, id) =>
      announce(found(await leaveCast(db, caller, id))),
  };
}
