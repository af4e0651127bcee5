/** One call of `stayAwake` lasts 25 seconds. */
const RENEW_EVERY_MS = 20_000;

/**
 * Only sound keeps a locked phone running the app, so every silence in which
 * sound is wanted is bridged. Returns the engine's `setAwake`.
 */
export function stayAwakeInSilence({ trackPlayer, commands, clock }) {
  const { Event, State } = trackPlayer;
  let isWanted = false;
  let isSounding = false;
  let cancelRenewal = null;

  function renew() {
    cancelRenewal?.();
    if (isWanted && !isSounding) {
      commands?.stayAwake();
      cancelRenewal = clock.after(RENEW_EVERY_MS, renew);
    }
  }

  trackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    isSounding = state === State.Playing;
    renew();
  });

  return isAwake => {
    isWanted = isAwake;
    renew();
  };
}
