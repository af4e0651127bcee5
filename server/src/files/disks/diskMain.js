import { sendBytes } from './bytePipe.js';

const modules = new Map();
const running = new Map();

async function perform({ id, moduleUrl, name, input }) {
  if (!name) {
    modules.set(moduleUrl, await import(moduleUrl));
    return null;
  }
  const stop = new AbortController();
  running.set(id, stop);
  try {
    return await modules.get(moduleUrl)[name](input, stop.signal);
  } finally {
    running.delete(id);
  }
}

const describe = error => ({
  type: error.constructor.name,
  fields: { ...error, message: error.message, stack: error.stack },
});

async function answer(call) {
  const outcome = await perform(call).then(
    result => ({ result }),
    error => ({ failure: describe(error) }),
  );
  if (outcome.result instanceof Uint8Array) {
    sendBytes(call.id, outcome.result);
  } else {
    process.send({ id: call.id, ...outcome }, error => error && end());
  }
}

/** Also when the server is killed, so that no ffmpeg outlives it. */
function end() {
  running.forEach(stop => stop.abort());
  // A plain exit would wait for any thread that a dead share holds.
  setImmediate(() => process.kill(process.pid, 'SIGKILL'));
}

process
  .on('message', call =>
    call.isAbort ? running.get(call.id)?.abort() : answer(call).catch(end),
  )
  .on('disconnect', end)
  // These reach the whole process group, and it is for the server to end this one.
  .on('SIGINT', () => {})
  .on('SIGTERM', () => {});
