import { isUnreachable } from '../api/ApiError.js';
import { onAbort } from '../storage/events.js';
import { createStore } from '../storage/store.js';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
// Enough for a handshake on mobile data, and short enough that the wave still sounds within 2 s.
const OVERDUE_MS = 800;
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
  /** The listener is waiting and the server has said nothing, though it does not count as offline yet. */
  const overdue = createStore(false);
  let failures = 0;
  let checksUnderWay = 0;
  let cancelNextCheck;
  let cancelOverdue;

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
    checksUnderWay += 1;
    await probe().catch(() => {
      failures += 1;
    });
    checksUnderWay -= 1;
    scheduleCheck();
    return online.get();
  }

  function expectAnswer() {
    cancelOverdue ??= clock.after(OVERDUE_MS, () => {
      overdue.set(true);
      // The awaited request may now be cancelled, and something has to settle the matter.
      if (checksUnderWay === 0) {
        check();
      }
    });
  }

  /** For a start or a new network, where the server's address may lead nowhere. */
  function connect() {
    expectAnswer();
    check();
  }

  function noteOutcome(error) {
    online.set(!isUnreachable(error));
    cancelOverdue?.();
    cancelOverdue = null;
    overdue.set(false);
  }

  online.subscribe(() => {
    failures = 0;
    scheduleCheck();
  });
  const stopWatchingNetwork = network.subscribe(({ connected }) =>
    connected ? connect() : online.set(false),
  );
  onAbort(
    signal,
    stopWatchingNetwork,
    () => cancelNextCheck?.(),
    () => cancelOverdue?.(),
  );

  return { online, overdue, check, connect, expectAnswer, noteOutcome };
}
