const CHECK_EVERY_MS = 100;
/** Shorter than the load of a track, so that no silence goes unnoticed. */
const SILENCE_ALLOWED_MS = 300;
const AWAKE_MS = 25_000;
/** However often an app asks, iOS grants it about this long without sound. */
const LONGEST_SILENCE_MS = { ios: 30_000, android: Infinity };

/**
 * The app's process, as the system runs it. Native code in it keeps time by
 * `clock`, and JavaScript by `timers`. Once suspended, neither calls back again.
 */
export function createFakeProcess({ os, clock: world }) {
  let areTimersFrozen = false;
  let isSuspended = false;
  let awakeUntil = 0;

  const clock = {
    now: world.now,
    after: (delayMs, callback) =>
      world.after(delayMs, () => isSuspended || callback()),
  };
  const wait = delayMs => new Promise(resolve => clock.after(delayMs, resolve));

  function suspendAfterSilence(isSounding, soundedAt = world.now()) {
    const silentMs = isSounding() ? 0 : world.now() - soundedAt;
    const allowedMs =
      world.now() < awakeUntil ? LONGEST_SILENCE_MS[os] : SILENCE_ALLOWED_MS;
    isSuspended = silentMs > allowedMs;
    const since = world.now() - silentMs;
    clock.after(CHECK_EVERY_MS, () => suspendAfterSilence(isSounding, since));
  }

  return {
    clock,
    wait,
    timers: {
      setTimeout: (callback, delayMs = 0) =>
        clock.after(delayMs, () => areTimersFrozen || callback()),
      clearTimeout: cancel => cancel?.(),
    },
    /** The part of our `commands` module that deals with the system. */
    commands: {
      countDown: wait,
      stayAwake() {
        awakeUntil = world.now() + AWAKE_MS;
      },
    },
    isSuspended: () => isSuspended,
    isKeptAwake: () => world.now() < awakeUntil,
    suspendAfterSilence,
    /** As on Android once it draws no frames. */
    freezeTimers() {
      areTimersFrozen = true;
    },
  };
}
