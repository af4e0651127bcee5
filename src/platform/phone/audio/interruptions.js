/** iOS reports a call and the pause that it causes separately, in either order. */
const SAME_MOMENT_MS = 1000;

/**
 * Resumes after a call or Siri on iOS, only if that is what paused the music
 * or kept it from starting. Android's player does this itself.
 */
export function followInterruptions(
  { trackPlayer, clock },
  { wantsSound, pause, resume },
) {
  let systemPausedAt = -Infinity;
  let isInterrupted = false;
  let resumesAfterwards = false;

  function end() {
    isInterrupted = false;
    resumesAfterwards = false;
  }

  trackPlayer.addEventListener(
    trackPlayer.Event.RemoteDuck,
    ({ paused, permanent }) => {
      if (paused && !permanent) {
        const wasPlaying =
          wantsSound() || clock.now() - systemPausedAt < SAME_MOMENT_MS;
        if (wantsSound()) {
          pause();
        }
        isInterrupted = true;
        resumesAfterwards ||= wasPlaying;
        return;
      }
      if (resumesAfterwards && !paused) {
        resume();
      }
      end();
    },
  );

  return {
    end,
    pauseForSystem() {
      pause();
      systemPausedAt = clock.now();
      resumesAfterwards = isInterrupted;
    },
    /** The listener's own play or pause decides what follows the interruption. */
    noteCommand(shouldPlay) {
      systemPausedAt = -Infinity;
      resumesAfterwards = isInterrupted && shouldPlay;
    },
  };
}
