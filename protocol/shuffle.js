export const SHUFFLE_SEED = { min: 0, max: 2 ** 31 - 1 };

/** Cubing permutes the numbers below this prime, and their products stay exact in JavaScript. */
export const SHUFFLE_HASH = { prime: 67_108_859, factor: 48_271 };

/** With the number of piles, the seed changes which tracks come close together. */
export const pileCount = seed => 1000 + (seed % 1000);

function hash(value, seed) {
  const { prime, factor } = SHUFFLE_HASH;
  const base = (value * factor + seed) % prime;
  return (((base * base) % prime) * base) % prime;
}

/**
 * A track's lasting place in a shuffle: tracks are dealt into piles by id, and both the piles and
 * each pile's tracks go by their hash. The server sorts the same way, so a shuffle carries on offline.
 */
export const shuffleRank = (trackId, seed) =>
  hash(Number(trackId) % pileCount(seed), seed) * SHUFFLE_HASH.prime +
  hash(Number(trackId), seed);
