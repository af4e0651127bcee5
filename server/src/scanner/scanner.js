import { setTimeout as sleep } from 'node:timers/promises';
import { coalesce } from '../coalesce.js';
import { BUS_RECONNECTED } from '../database/bus.js';
import { DatabaseOutage } from '../database/database.js';
import { EVERYONE, notifyDevices } from '../database/notifyDevices.js';
import { createScanProcess } from './process/scanProcess.js';
import { REASONS } from './reasons.js';
import {
  completeScan,
  findScanRequests,
  findScanStatus,
  isAnyoneScanning,
  MANY_TRACKS,
  requestScan,
  tidyTables,
} from './scanQueries.js';
import { createQuickScan } from './snapshot/quickScan.js';

const LOOK_AGAIN_MS = 500;

/**
 * A request for a scan is a row in the database. Any server process may run
 * it, and one takes over when the process that was scanning dies.
 */
export function createScanner({
  settings,
  db,
  bus,
  log,
  folders,
  ffmpegPath,
  matchesDisk,
}) {
  const folderIds = folders.map(({ id }) => id);
  const scanProcess = createScanProcess({
    databaseUrl: settings.databaseUrl,
    // The demo is small, and guests should not wait for the main folder.
    musicFolders: folders.toSorted(
      (one, other) => (other.kind === 'demo') - (one.kind === 'demo'),
    ),
    ffmpegPath,
  });
  const quickScan = createQuickScan({ db, matchesDisk });
  let working;
  let shouldLook = false;
  let closed = false;

  // A full database still answers, and each try would read the files again.
  async function waitForDatabase() {
    do {
      await sleep(LOOK_AGAIN_MS);
    } while (!closed && !(await db.checkHealth().catch(() => false)));
  }

  async function scan(requests) {
    if ((await quickScan.answer(requests)) || closed) {
      return;
    }
    const { savedCount, snapshot, failure, isOutage } = await scanProcess.run();
    quickScan.remember(snapshot);
    if (savedCount >= MANY_TRACKS) {
      tidyTables(db).catch(error => log.debug(error.message));
    } else if (isOutage) {
      await waitForDatabase();
    } else if (failure && !closed) {
      log.error(`The scan failed. ${failure}`);
      for (const request of requests) {
        const unavailableReason = REASONS.scanFailed;
        await completeScan(db, { ...request, unavailableReason });
      }
    }
  }

  async function look() {
    const requests = await findScanRequests(db, folderIds);
    if (requests.some(({ isWanted }) => isWanted)) {
      shouldLook = true;
      if (await isAnyoneScanning(db)) {
        await sleep(LOOK_AGAIN_MS);
      } else if (!closed) {
        await scan(requests);
        await notifyDevices(db, 'scan', EVERYONE);
      }
    }
  }

  async function work() {
    do {
      shouldLook = false;
      await look().catch(error => {
        log.debug(`The scan waits for the database: ${error.message}`);
        shouldLook = true;
        return sleep(LOOK_AGAIN_MS);
      });
    } while (shouldLook && !closed);
    working = undefined;
  }

  function wake() {
    shouldLook = true;
    if (!closed) {
      working ??= work();
    }
  }

  // A crash of the database can take back the end of a scan.
  bus.subscribe(BUS_RECONNECTED, wake);

  /** Resolves with a status that is `running`. A scan under way is followed by one more. */
  async function start(visibleFolderIds = folderIds) {
    // In one transaction, or a quick scan could be over before its status is read.
    const status = await db.transaction(async tx => {
      await requestScan(tx, folderIds);
      await notifyDevices(tx, 'scan', EVERYONE);
      return findScanStatus(tx, visibleFolderIds);
    });
    wake();
    return status;
  }

  const noteChange = coalesce(
    () => start(),
    async error => {
      if (error instanceof DatabaseOutage && !closed) {
        await waitForDatabase();
        noteChange();
      } else if (!closed) {
        log.warn(`No scan started: ${error.message}`);
      }
    },
  );

  return {
    start,
    /** Starts a scan, at once or as soon as the database is back. */
    noteChange,
    async status(visibleFolderIds) {
      const status = await findScanStatus(db, visibleFolderIds);
      if (status.state === 'running') {
        wake();
      }
      return status;
    },
    async close() {
      closed = true;
      scanProcess.close();
      await working;
    },
  };
}
