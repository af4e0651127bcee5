import { publish } from '../../database/bus.js';
import { conflict, orNotFound } from '../../errors.js';
import { findTracks } from '../../library/trackQueries.js';
import { findSpeaker } from '../speakerQueries.js';
import {
  findCast,
  insertCast,
  leaveCast,
  renewHandle,
  saveCommand,
} from './castQueries.js';
import { CAST_CHANGED } from './drivers.js';
import { NO_COMMAND } from './applyCommand.js';
import { startProgress } from './progress.js';
import { reportOf } from './report.js';

const found = cast => orNotFound(cast, 'Cast');

/** A cast belongs to the session that began it. To any other it does not exist. */
export function createCasts({ db, signal }) {
  const announce = ({ speakerId }) => publish(db, CAST_CHANGED, { speakerId });
  const reportTo = (caller, cast) =>
    reportOf(cast, ids => findTracks(db, caller, ids));

  return {
    async begin({ sessionId }, speakerId) {
      const speaker = orNotFound(await findSpeaker(db, speakerId), 'Speaker');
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
        command: NO_COMMAND,
        progress,
      });
      await announce({ speakerId });
      return cast;
    },

    report: async (caller, id) =>
      reportTo(caller, found(await findCast(db, caller, id))),

    async command(caller, id, command) {
      await saveCommand(db, caller, id, command);
      const cast = found(await findCast(db, caller, id));
      await announce(cast);
      return reportTo(caller, cast);
    },

    // The id changes, or two tabs would both give commands.
    rejoin: async (caller, id) => found(await renewHandle(db, caller, id)),

    leave: async (caller, id) =>
      announce(found(await leaveCast(db, caller, id))),
  };
}
