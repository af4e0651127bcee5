import memoize from 'lodash/memoize.js';
import { SMALL_PROCESS_FLAGS, forkChild } from '../../processes/forkChild.js';
import { receiveBytes } from './bytePipe.js';

const MAIN = new URL('./diskMain.js', import.meta.url);
// Enough that a few stuck files leave the rest of their folder readable.
const FILE_THREADS = 16;
// It is first asked to end, so that it can stop its ffmpegs.
const KILL_AFTER_MS = 5000;

function revive({ type, fields }, errorTypes = []) {
  const ErrorType = errorTypes.find(({ name }) => name === type) ?? Error;
  return Object.assign(new ErrorType(), fields);
}

/** A process that runs disk tasks. Once it has ended, its calls fail with `lostError()`. */
export function startDiskProcess(lostError) {
  const child = forkChild(MAIN, {
    flags: SMALL_PROCESS_FLAGS,
    fileThreads: FILE_THREADS,
    pipes: ['pipe'],
  });
  const waiting = new Map();
  let lastId = 0;

  const failAll = () => waiting.forEach(settle => settle(null));
  const send = message => child.connected && child.send(message, () => {});
  child
    .on('message', outcome => waiting.get(outcome.id)?.(outcome))
    .on('exit', failAll)
    .on('error', failAll);
  receiveBytes(child, (id, result) => waiting.get(id)?.({ result }));

  async function call({ moduleUrl, name, errorTypes }, input, signal) {
    signal?.throwIfAborted();
    const id = ++lastId;
    const abort = () => send({ id, isAbort: true });
    send({ id, moduleUrl, name, input });
    signal?.addEventListener('abort', abort);
    const outcome =
      child.connected &&
      (await new Promise(resolve => waiting.set(id, resolve)));
    waiting.delete(id);
    signal?.removeEventListener('abort', abort);
    signal?.throwIfAborted();
    if (!outcome || outcome.failure) {
      throw outcome ? revive(outcome.failure, errorTypes) : lostError();
    }
    return outcome.result;
  }

  return {
    /** A task's module must be loaded before the task is called. */
    load: memoize(moduleUrl => call({ moduleUrl })),
    call,
    isUsable: () => child.connected,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    end() {
      if (child.connected) {
        child.disconnect();
      }
      child.unref();
      setTimeout(() => child.kill('SIGKILL'), KILL_AFTER_MS).unref();
      failAll();
    },
  };
}
