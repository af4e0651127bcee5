import chunk from 'lodash/chunk.js';

/**
 * Does `work` on a few items at a time, the first at once, and lets the screen draw in between.
 * Returns the function that stops it, which resolves with the items that were done.
 */
export function inParts(clock, items, size, work) {
  const done = [];
  let isStopped = false;
  async function run() {
    for (const part of chunk(items, size)) {
      if (isStopped) {
        return;
      }
      await work(part);
      done.push(...part);
      if (done.length < items.length) {
        await new Promise(resolve => clock.after(0, resolve));
      }
    }
  }
  const running = run();
  return async () => {
    isStopped = true;
    await running;
    return done;
  };
}
