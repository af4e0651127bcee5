import clamp from 'lodash/clamp.js';

export const SEEK_STEP_MS = 10_000;

/** Winding forward stops this short of the end, so that it never runs into the next track. */
const END_MARGIN_MS = 1000;
/** Steps closer together than this come from one held key, button or finger. */
const SAME_HOLD_MS = 600;

/** Returns `seekBy(offsetMs)`. A hold that outlasts its track leaves the next one alone. */
export function createWinding({ clock, state, driver, playhead, seek }) {
  let lastStepAt = -Infinity;
  let hasTrackEnded = false;

  for (const name of ['advanced', 'ended']) {
    driver.on(name, () => {
      hasTrackEnded = true;
    });
  }

  return offsetMs => {
    hasTrackEnded &&= clock.now() - lastStepAt < SAME_HOLD_MS;
    lastStepAt = clock.now();
    const { current } = state.get();
    if (current && !hasTrackEnded) {
      const lastMs = current.track.durationMs - END_MARGIN_MS;
      seek(clamp(playhead.positionMs() + offsetMs, 0, lastMs));
    }
  };
}
