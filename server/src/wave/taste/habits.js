// The whole library weighs as much as this many finishes, so no corner is ever closed.
const OPENNESS = 40;
// Each finish fades the past this much, so habits are the last few hundred finishes.
const KEPT_PER_FINISH = 0.997;
// How far a skip closes the corners that would have wanted the track.
const CLOSED_PER_SKIP = 0.15;
const LEAST_OPENNESS = 0.05;

/** For each anchor, how often the listener has wanted music like it, and how open they still are to it. */
export function createHabits(anchorCount) {
  const wanted = new Float64Array(anchorCount);
  const openness = new Float64Array(anchorCount).fill(1);
  return {
    weights: () =>
      wanted.map(
        (count, at) => count + (OPENNESS * openness[at]) / anchorCount,
      ),

    noteFinish(belief) {
      for (let at = 0; at < anchorCount; at++) {
        wanted[at] = wanted[at] * KEPT_PER_FINISH + belief[at];
        openness[at] = 1 - (1 - openness[at]) * KEPT_PER_FINISH;
      }
    },

    noteSkip(chances) {
      for (let at = 0; at < anchorCount; at++) {
        openness[at] -=
          CLOSED_PER_SKIP * chances[at] * (openness[at] - LEAST_OPENNESS);
      }
    },
  };
}
