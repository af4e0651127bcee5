import { unavailable } from '../../errors.js';
import { startDiskProcess } from './diskProcess.js';

const LIMITS = {
  lateMs: 5000,
  // From being late to being lost, which ends the process and frees its threads.
  giveUpMs: 25_000,
  lostWaitMs: 1000,
  idleMs: 10 * 60_000,
};
// A slow machine's start is not the disk's fault.
const STARTS_WITHIN_MS = 60_000;
// Some waits for a disk outlast even a kill.
const PROCESSES_MAX = 3;
// What a share says that gives up by itself.
const DEAD_SHARE_CODES = [
  'EIO',
  'EHOSTDOWN',
  'EHOSTUNREACH',
  'ENOTCONN',
  'ESTALE',
  'ETIMEDOUT',
];
const SILENT = 'folder_not_answering';

const silentDisk = () =>
  unavailable('The disk with this music is not answering', SILENT);

export const isSilentDisk = error => error.code === SILENT;

function markDeadShare(error) {
  throw DEAD_SHARE_CODES.includes(error.code) ? silentDisk() : error;
}

function openDisk(folderPath, log, { lateMs, giveUpMs, lostWaitMs, idleMs }) {
  let processes = [];
  let leases = 0;
  let idleTimer;
  let giveUpTimer = null;
  let isLost = false;

  function currentProcess() {
    if (!processes.at(-1)?.isUsable()) {
      processes = processes.filter(each => !each.hasExited());
      if (processes.length >= PROCESSES_MAX) {
        throw silentDisk();
      }
      processes.push(startDiskProcess(silentDisk));
    }
    return processes.at(-1);
  }

  const endProcess = () => processes.at(-1)?.end();

  function noteLate() {
    if (!giveUpTimer && !isLost) {
      log.warn(`The music folder ${folderPath} is not answering`);
    }
    giveUpTimer ??= setTimeout(() => {
      giveUpTimer = null;
      isLost = true;
      endProcess();
    }, giveUpMs).unref();
  }

  function noteAnswer() {
    if (giveUpTimer || isLost) {
      log.info(`The music folder ${folderPath} answers again`);
      clearTimeout(giveUpTimer);
      giveUpTimer = null;
      isLost = false;
    }
  }

  /** With a `signal`, the wait begins once that is aborted. */
  function withDeadline(answer, waitMs, signal) {
    return new Promise((resolve, reject) => {
      let timer;
      function startWaiting() {
        timer = setTimeout(() => {
          noteLate();
          reject(silentDisk());
        }, waitMs);
      }
      if (signal) {
        signal.addEventListener('abort', startWaiting);
      } else {
        startWaiting();
      }
      answer.then(resolve, reject).finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', startWaiting);
      });
    });
  }

  async function runIn(running, task, input, signal) {
    if (giveUpTimer && task.waits === 'briefly') {
      throw silentDisk();
    }
    await withDeadline(running.load(task.moduleUrl), STARTS_WITHIN_MS);
    const answer = running.call(task, input, signal).catch(markDeadShare);
    answer.then(noteAnswer, ({ syscall }) => syscall && noteAnswer());
    const shortMs = isLost ? lostWaitMs : lateMs;
    const waitMs = task.waits === 'long' ? lateMs + giveUpMs : shortMs;
    return withDeadline(answer, waitMs, signal);
  }

  function lease() {
    const running = currentProcess();
    leases++;
    clearTimeout(idleTimer);
    return {
      run: (...call) => runIn(running, ...call),
      release() {
        if (--leases === 0) {
          idleTimer = setTimeout(endProcess, idleMs).unref();
        }
      },
    };
  }

  return { lease, close: endProcess };
}

/**
 * The server's way into its music folders: each is read by a process of its own. A hung
 * share holds for good any thread that touches it, and any start of a program by a process that
 * has one of its files open.
 */
export function openMusicDisks(log, limits) {
  const disks = new Map();
  let isClosed = false;

  /** One process of the folder, as `{ run, release }`, for tasks that share an open file. */
  function lease(folderPath) {
    if (isClosed) {
      throw silentDisk();
    }
    if (!disks.has(folderPath)) {
      disks.set(
        folderPath,
        openDisk(folderPath, log, { ...LIMITS, ...limits }),
      );
    }
    return disks.get(folderPath).lease();
  }

  return {
    lease,
    /**
     * Runs a `diskTask` in the folder's process, and refuses with 503 if the disk stays
     * silent. A task that is given a `signal` may take as long as it likes until then.
     */
    async run(folderPath, task, input, signal) {
      const { run, release } = lease(folderPath);
      return run(task, input, signal).finally(release);
    },
    close() {
      isClosed = true;
      disks.forEach(disk => disk.close());
    },
  };
}
