import { LIBRARY_CHANGED, publish } from '../../database/bus.js';
import { DatabaseOutage, openDatabase } from '../../database/database.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { scanLibrary } from './scanLibrary.js';

// Whatever matters reaches the server's log as a failed scan.
const log = { debug() {}, warn() {} };

/** Returns the function that runs one scan for the server, and gives the answer to send back. */
export function createScanAnswerer(workers) {
  let db;

  return async ({ databaseUrl, ...request }) => {
    db ??= openDatabase(databaseUrl, log);
    const announceChange = async folderId => {
      await publish(db, LIBRARY_CHANGED, { folderId });
      await notifyDevices(db, 'library', { folderId });
    };
    try {
      return await scanLibrary({ db, workers, announceChange, ...request });
    } catch (error) {
      return {
        failure: error.stack,
        isOutage: error instanceof DatabaseOutage,
      };
    }
  };
}
