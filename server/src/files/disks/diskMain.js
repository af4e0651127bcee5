import { serveParent } from '../../processes/serveParent.js';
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
    await tell({ id: call.id, ...outcome });
  }
}

const { tell, end } = serveParent(
  call =>
    call.isAbort ? running.get(call.id)?.abort() : answer(call).catch(end),
  { leavesSignals: true },
);
