import { setImmediate as letOthersRun } from 'node:timers/promises';

// A request waits this long at each of its dozen or so trips to the database.
const SLICE_MS = 1;
let sliceEndsAt = 0;

/** A loop for long work, which lets other requests through as it goes. `work` may be async. */
export async function forEachYielding(items, work) {
  for (const item of items) {
    const pending = work(item);
    if (pending instanceof Promise) {
      await pending;
    }
    if (performance.now() > sliceEndsAt) {
      await letOthersRun();
      sliceEndsAt = performance.now() + SLICE_MS;
    }
  }
}
