import { notifyDevices } from '../database/notifyDevices.js';
import { conflict } from '../errors.js';
import { changeState } from './importQueries.js';
import { INTERRUPTED } from './problems.js';

/** The last step of a job's transaction. It takes all of it back if the import was cancelled or given up meanwhile. */
export async function finishWork(tx, { id, caller, work }, state) {
  if (!(await changeState(tx, caller, id, { from: work, to: state }))) {
    throw conflict(INTERRUPTED.message, INTERRUPTED.code);
  }
  await notifyDevices(tx, 'imports', caller);
}
