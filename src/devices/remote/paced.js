/** Keeps a dragged slider or a held key well under the socket's rate limit. */
const GAP_MS = 100;

/** Returns the function that runs `task` at once, or once more when the gap since its last run is over. */
export function paced(clock, task) {
  let ranAt = -Infinity;
  let isPlanned = false;

  function run() {
    isPlanned = false;
    ranAt = clock.now();
    task();
  }

  return () => {
    const sinceMs = Math.abs(clock.now() - ranAt);
    if (sinceMs >= GAP_MS) {
      run();
    } else if (!isPlanned) {
      isPlanned = true;
      clock.after(GAP_MS - sinceMs, () => isPlanned && run());
    }
  };
}
