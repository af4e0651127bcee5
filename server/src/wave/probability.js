import sum from 'lodash/sum.js';

export const sigmoid = logOdds => 1 / (1 + Math.exp(-logOdds));

export const logit = probability => Math.log(probability / (1 - probability));

const GOLDEN_SHARE = 0.618034;

const gcd = (one, other) => (other === 0 ? one : gcd(other, one % other));

/**
 * Up to `count` of `items` that pass `accept`, evenly spread.
 * Golden-ratio steps from `start` (0 to 1) reach each item once, so a rare
 * match is found, and a common one costs only the steps taken.
 */
export function sampleOf(items, count, accept = () => true, start = 0) {
  const size = items.length;
  let step = Math.ceil(size * GOLDEN_SHARE);
  while (gcd(size, step) > 1) {
    step += 1;
  }
  const sample = [];
  let at = Math.floor(start * size);
  for (let tried = 0; tried < size && sample.length < count; tried++) {
    if (accept(items[at])) {
      sample.push(items[at]);
    }
    at += at + step < size ? step : step - size;
  }
  return sample;
}

/** Systematic sampling: `count` draws by `weights`, from `start` (0 to 1), as `{ at, hits }`. None if all weigh nothing. */
export function drawWeighted(weights, count, start) {
  const step = sum(weights) / count;
  const drawn = [];
  let untilNext = start * step;
  for (let at = 0; at < weights.length; at++) {
    untilNext -= weights[at];
    if (untilNext < 0) {
      const hits = Math.ceil(-untilNext / step);
      drawn.push({ at, hits });
      untilNext += hits * step;
    }
  }
  return drawn;
}

/** A number from 0 to 1 that looks random and depends only on `id` and `salt` (MurmurHash3's finaliser). */
export function hashToUnit(id, salt = 0) {
  let bits = id + Math.imul(salt + 1, 0x9e3779b9);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}
