import { setTimeout as sleep } from 'node:timers/promises';

// Only there to end a test that would hang; no test depends on being fast.
const GIVE_UP_MS = 60_000;

/** Resolves with the first truthy result of `check`. */
export async function waitFor(check, describe = () => String(check)) {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    const result = await check();
    if (result) {
      return result;
    }
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${describe()}`);
    }
    await sleep(20);
  }
}
