/** Longer than any tunnel, yet a phone left without its server keeps its battery. */
const SILENCE_MAX_MS = 30 * 60_000;

const isAwaitingSound = ({ wantsSound, status }) =>
  wantsSound && status !== 'playing';

/**
 * A locked phone puts a silent app to sleep, and its retries with it. So the
 * engine is told for as long as sound is wanted, whether or not any plays.
 */
export function keepAwake({ clock, state, driver, signal }) {
  let cancelLimit = null;

  state.subscribe((now, before) => {
    if (
      now.wantsSound !== before.wantsSound ||
      isAwaitingSound(now) !== isAwaitingSound(before)
    ) {
      cancelLimit?.();
      cancelLimit = isAwaitingSound(now)
        ? clock.after(SILENCE_MAX_MS, () => driver.setAwake(false))
        : null;
      driver.setAwake(now.wantsSound);
    }
  });
  signal.addEventListener('abort', () => cancelLimit?.());
}
