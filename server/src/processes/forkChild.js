import { fork } from 'node:child_process';

/** For a process that mostly waits, and should take little memory doing so. */
export const SMALL_PROCESS_FLAGS = [
  '--max-semi-space-size=1',
  '--v8-pool-size=1',
];

/** Starts `main`, which calls `serveParent`. Its `pipes` follow the message channel, from descriptor 4 on. */
export const forkChild = (
  main,
  { args = [], flags = [], fileThreads, pipes = [], signal } = {},
) =>
  fork(main, args, {
    execArgv: flags,
    env: {
      ...process.env,
      ...(fileThreads && { UV_THREADPOOL_SIZE: fileThreads }),
    },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc', ...pipes],
    signal,
    killSignal: 'SIGKILL',
  });
