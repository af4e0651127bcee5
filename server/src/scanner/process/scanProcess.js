import { forkChild } from '../../processes/forkChild.js';
import { FILES_AHEAD, THREADS } from './threadCounts.js';

const MAIN = new URL('./main.js', import.meta.url);
// Changes come in bursts, each of which would otherwise start a process.
const LINGER_MS = 2500;
// Node's usual four stay free for loading code, whatever hangs.
const FILE_THREADS = FILES_AHEAD * THREADS + 4;
// V8 compiles the tag reader anew for each thread. More inlining makes that dearer and reading no faster.
const COMPILER_FLAGS = [
  '--max-inlined-bytecode-size-cumulative=200',
  `--v8-pool-size=${Math.ceil(THREADS / 2)}`,
];
// Left alone, V8 lets the garbage of a long scan grow to several times what is in use.
const MEMORY_FLAGS = ['--heap-growing-percent=50'];
// On Node 20, pg loads all of fetch only to learn where it runs.
const START_FLAGS = process.version.startsWith('v20.')
  ? ['--no-experimental-fetch']
  : [];

/**
 * Scans run in a process of their own: requests never wait behind them, all of
 * their memory returns afterwards, and one that hangs on a disk can be ended.
 */
export function createScanProcess(request) {
  let child;
  let linger;
  let answer;

  function stop() {
    clearTimeout(linger);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function start() {
    const started = forkChild(MAIN, {
      flags: [...COMPILER_FLAGS, ...MEMORY_FLAGS, ...START_FLAGS],
      fileThreads: FILE_THREADS,
    });
    const fail = cause =>
      child === started && answer({ failure: `Its process ended (${cause})` });
    return started
      .on('message', result => answer(result))
      .on('error', ({ message }) => fail(message))
      .on('exit', (code, signal) => fail(signal ?? code));
  }

  return {
    /** Resolves with `{ savedCount, snapshot }`, or with a `failure` and whether it `isOutage` of the database. */
    run: () =>
      new Promise(resolve => {
        clearTimeout(linger);
        answer = result => {
          if (result.failure) {
            stop();
          } else {
            linger = setTimeout(stop, LINGER_MS);
          }
          resolve(result);
        };
        child ??= start();
        child.send(request);
      }),
    close: () => answer?.({ failure: 'The server is stopping' }),
  };
}
