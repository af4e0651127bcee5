/** The weighted mean and deviation of values that are not kept. */
function createTally() {
  let weights = Number.MIN_VALUE;
  let sum = 0;
  let squares = 0;
  return {
    add(value, weight = 1) {
      weights += weight;
      sum += weight * value;
      squares += weight * value * value;
    },
    mean: () => sum / weights,
    spread: () =>
      Math.sqrt(Math.max(0, squares / weights - (sum / weights) ** 2)),
  };
}

export const createTallies = length => Array.from({ length }, createTally);
