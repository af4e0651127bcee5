import { fork } from 'node:child_process';

const MAIN = new URL('./batchMain.js', import.meta.url);

/**
 * Works through one batch of jobs in a process of its own, so that requests never
 * wait behind it and all of its memory returns afterwards.
 * `onReport` hears of each `trackId` that had its turn, and of any `problem`.
 */
export function runBatchProcess(request, { signal, onReport }) {
  const child = fork(MAIN, {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    signal,
    killSignal: 'SIGKILL',
  });
  child.on('message', onReport).once('spawn', () => child.send(request));
  return new Promise((resolve, reject) =>
    child.on('close', resolve).on('error', reject),
  );
}
