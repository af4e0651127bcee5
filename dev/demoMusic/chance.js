import { crc32 } from 'node:zlib';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random choices that are always the same for the same text. */
export function createChance(seedText) {
  const generator = mersenne(crc32(seedText));
  const between = (low, high) => low + (high - low) * uniformFloat64(generator);
  return {
    between,
    pick: choices => choices[Math.floor(between(0, choices.length))],
  };
}
