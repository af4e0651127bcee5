import PQueue from 'p-queue';
import { logUnlessOutage } from '../../database/database.js';
import { forkChild } from '../../processes/forkChild.js';
import { noteProgress } from '../importQueries.js';
import { INTERRUPTED } from '../problems.js';

const MAIN = new URL('./main.js', import.meta.url);
const AT_ONCE = 2;
const ALIVE_EVERY_MS = 500;
// Left alone, V8 lets garbage grow to several times what is in use.
const MEMORY_FLAGS = [
  '--max-old-space-size=1024',
  '--max-semi-space-size=4',
  '--heap-growing-percent=25',
];
const OUT_OF_MEMORY = {
  code: 'too_large',
  message: 'This is too large to read at once. Bring it in parts',
};

/** Resolves once the process has ended, so that it can no longer write to its upload's folder. */
const runInProcess = (job, signal, onProgress) =>
  new Promise(resolve => {
    let outcome;
    const child = forkChild(MAIN, { flags: MEMORY_FLAGS, signal });
    child
      .on('message', message => {
        outcome ??= message.outcome;
        return outcome ? child.kill('SIGKILL') : onProgress(message.progress);
      })
      .on('error', () => child.kill('SIGKILL'))
      .on('close', (code, cause) => {
        const problem = cause === 'SIGABRT' ? OUT_OF_MEMORY : INTERRUPTED;
        resolve(outcome ?? { problem });
      })
      // Not as arguments, which any user of the machine can read: a job may hold a password.
      .send(job);
  });

/** An import's work runs in a process of its own: requests never wait behind it, and all of its memory returns. */
export function createJobs({ db, log, databaseUrl }) {
  const turns = new PQueue({ concurrency: AT_ONCE });
  const running = new Set();

  /** Runs `steps(run)`, and meanwhile tells every server that the import is in hand. `run(job)` gives any `problem`. */
  function attend(id, steps) {
    const controller = new AbortController();
    const { signal } = controller;
    let progress = 0;
    let noting;
    const timer = setInterval(() => {
      noting ??= noteProgress(db, id, progress)
        .catch(error => logUnlessOutage(log, error))
        .finally(() => (noting = undefined));
    }, ALIVE_EVERY_MS);

    async function run(job) {
      const { problem, fault } = await turns.add(() =>
        runInProcess(
          { ...job, id, databaseUrl },
          signal,
          share => (progress = share ?? progress),
        ),
      );
      if (fault) {
        log.error(`An import failed: ${fault}`);
      }
      return problem;
    }

    const attended = { id, controller };
    running.add(attended);
    attended.ended = steps(run)
      .catch(error => logUnlessOutage(log, error))
      .finally(() => {
        clearInterval(timer);
        running.delete(attended);
      });
    return attended.ended;
  }

  function stop(some) {
    some.forEach(({ controller }) => controller.abort());
    return Promise.all(some.map(({ ended }) => ended));
  }

  return {
    attend,
    cancel: id => stop([...running].filter(job => job.id === id)),
    close: () => stop([...running]),
  };
}
