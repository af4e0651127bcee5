import { isUnreachable } from '../api/ApiError.js';
import { onAbort } from '../storage/events.js';
import { createStore } from '../storage/store.js';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
// Keeps the media key fresh in an app that is never closed.
const ONLINE_CHECK_MS = 6 * 60 * 60 * 1000;

/**
 * Online means that the server answers, whatever the network says.
 * `probe` asks the server through the client that reports to `noteOutcome`.
 */
export function createReachability({
  platform: { network, clock },
  probe,
  signal,
}) {
  const online = createStore(network.get().connected);
  let failures = 0;
  let cancelNextCheck;

  function scheduleCheck() {
    cancelNextCheck?.();
    if (!signal.aborted) {
      const retryMs = RETRY_DELAYS_MS[failures] ?? RETRY_DELAYS_MS.at(-1);
      cancelNextCheck = clock.after(
        online.get() ? ONLINE_CHECK_MS : retryMs,
        check,
      );
    }
  }

  /** Asks the server now, and resolves with whether it answered. */
  async function check() {
    await probe().catch(() => {
      failures += 1;
    });
    scheduleCheck();
    return online.get();
  }

  online.subscribe(() => {
    failures = 0;
    scheduleCheck();
  });
  const stopWatchingNetwork = network.subscribe(({ connected }) =>
    connected ? check() : online.set(false),
  );
  onAbort(signal, stopWatchingNetwork, () => cancelNextCheck?.());

  return {
    online,
    check,
    noteOutcome: error => online.set(!isUnreachable(error)),
  };
}
