import clamp from 'lodash/clamp.js';

export const SLEEP_MINUTES = { min: 5, max: 120 };

const FADE_MS = 10_000;
/** An engine takes a moment to fall silent; the volume must not return before. */
const RESTORE_AFTER_MS = 500;

/**
 * `timer` holds null, `{ endsAt }` or `{ endOfTrack: true }`. Timers stall while
 * a device sleeps, so every progress report checks the deadline too.
 */
export function createSleepTimer({
  clock,
  storage,
  state,
  driver,
  playhead,
  pause,
  signal,
}) {
  const timer = storage.store('sleep', {
    version: 1,
    initial: null,
    isValid: saved => saved.endOfTrack === true || saved.endsAt > clock.now(),
  });
  const endsWithTrack = () => timer.get()?.endOfTrack === true;
  let alarms = [];

  function remainingMs() {
    if (endsWithTrack()) {
      const durationMs = state.get().current?.track.durationMs ?? Infinity;
      return Math.max(0, durationMs - playhead.positionMs());
    }
    return timer.get() ? timer.get().endsAt - clock.now() : Infinity;
  }

  function check() {
    const leftMs = remainingMs();
    if (leftMs <= 0 && !endsWithTrack()) {
      pause();
      timer.set(null);
    } else if (state.get().wantsSound && leftMs <= FADE_MS) {
      driver.fadeOut(leftMs);
    } else if (state.get().wantsSound) {
      driver.endFade();
    }
  }

  const clearAlarms = () => alarms.splice(0).forEach(cancel => cancel());

  function rearm() {
    check();
    clearAlarms();
    if (timer.get()?.endsAt) {
      const leftMs = remainingMs();
      alarms = [
        clock.after(leftMs > FADE_MS ? leftMs - FADE_MS : leftMs, rearm),
      ];
    }
    if (!state.get().wantsSound) {
      alarms.push(clock.after(RESTORE_AFTER_MS, driver.endFade));
    }
  }

  timer.subscribe(rearm);
  state.watch(['wantsSound', 'current'], rearm);
  playhead.position.subscribe(check);
  signal.addEventListener('abort', clearAlarms);
  rearm();

  const { min, max } = SLEEP_MINUTES;
  return {
    state: timer,
    endsWithTrack,
    start: minutes =>
      timer.set({ endsAt: clock.now() + clamp(minutes, min, max) * 60_000 }),
    startForTrack: () => timer.set({ endOfTrack: true }),
    cancel: () => timer.set(null),
  };
}
