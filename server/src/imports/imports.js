import { setTimeout as delay } from 'node:timers/promises';
import difference from 'lodash/difference.js';
import { IMPORT_MAX } from '../../../protocol/imports.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { conflict, orNotFound } from '../errors.js';
import {
  changeState,
  deleteForgotten,
  deleteUnapplied,
  findIdsBeingRead,
  findImport,
  findImports,
  giveUp,
  giveUpSilent,
  insertImport,
} from './importQueries.js';
import { INTERRUPTED } from './problems.js';

// Most imports are written by then, and their answer can say so.
const ANSWER_WITHIN_MS = 5000;

export function createImports({ db, jobs, uploads }) {
  const announce = listener => notifyDevices(db, 'imports', listener);

  async function removeStrayUploads() {
    const stored = await uploads.ids();
    const strays = difference(stored, await findIdsBeingRead(db));
    await Promise.all(strays.map(uploads.remove));
  }

  async function recoverFromCrashes() {
    const listeners = await giveUpSilent(db, INTERRUPTED);
    if (listeners.length > 0) {
      await Promise.all([removeStrayUploads(), ...listeners.map(announce)]);
    }
  }

  async function get(caller, id) {
    await recoverFromCrashes();
    return orNotFound(await findImport(db, caller, id), 'Import');
  }

  async function settle(id, problem) {
    if (problem) {
      await Promise.all((await giveUp(db, id, problem)).map(announce));
    }
  }

  /** Starts the `work` if the import is in the state that it starts `from`. Asking again changes nothing. */
  async function write(caller, id, { from, work, choices }) {
    await recoverFromCrashes();
    const isStarted = await changeState(db, caller, id, { from, to: work });
    if (isStarted) {
      const ended = jobs.attend(id, async run =>
        settle(id, await run({ work, caller, choices })),
      );
      await announce(caller);
      await Promise.race([
        ended,
        delay(ANSWER_WITHIN_MS, null, { ref: false }),
      ]);
    }
    return get(caller, id);
  }

  return {
    get,

    async list(caller) {
      await recoverFromCrashes();
      return findImports(db, caller);
    },

    /**
     * Begins an import for a listener `{ userId, role, folderIds }`, and gives it once any `file`, a stream, is stored.
     * Without a file, `source` names the reader. `options` reach the reader, and are never stored.
     */
    async start(caller, { name, source, file, options }) {
      await recoverFromCrashes();
      const most = IMPORT_MAX.reading;
      const { id } =
        (await insertImport(db, caller, { name, source, most })) ?? {};
      if (!id) {
        throw conflict(
          'Wait until your other imports have been read',
          'too_many_imports',
        );
      }
      const saving = file && uploads.save(id, file);
      const read = async run => {
        const upload = file && { ...(await saving), name };
        return run({ work: 'reading', caller, source, options, upload });
      };
      const ended = jobs.attend(id, run =>
        read(run)
          .finally(() => uploads.remove(id))
          .then(
            problem => settle(id, problem),
            () => deleteUnapplied(db, caller, id),
          ),
      );
      await saving?.catch(async error => {
        await ended;
        throw error;
      });
      await announce(caller);
      return get(caller, id);
    },

    async apply(caller, id, choices) {
      const found = await write(caller, id, {
        from: 'ready',
        work: 'applying',
        choices,
      });
      if (
        found.undoing ||
        ['reading', 'failed', 'undone'].includes(found.state)
      ) {
        throw conflict(
          'Only an import that is ready can be applied',
          'import_not_ready',
        );
      }
      return found;
    },

    async undo(caller, id) {
      const found = await write(caller, id, {
        from: 'applied',
        work: 'undoing',
      });
      if (!found.appliedAt) {
        throw conflict(
          'This import has not been applied',
          'import_not_applied',
        );
      }
      return found;
    },

    async cancel(caller, id) {
      await get(caller, id);
      if (!(await deleteUnapplied(db, caller, id))) {
        throw conflict('Undo this import first', 'import_applied');
      }
      await Promise.all([jobs.cancel(id), announce(caller)]);
    },

    async sweep() {
      await recoverFromCrashes();
      await Promise.all([deleteForgotten(db), removeStrayUploads()]);
    },
  };
}
