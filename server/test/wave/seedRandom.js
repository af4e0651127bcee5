import { hashToUnit } from '../../src/wave/probability.js';

/** Makes a server in this process draw the same numbers in every run. */
export function seedRandom() {
  let draws = 0;
  Math.random = () => hashToUnit(draws++);
}
