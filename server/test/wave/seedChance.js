import { luckOf } from '../../src/wave/chance.js';

/** Makes a server in this process draw the same numbers in every run. */
export function seedChance() {
  let draws = 0;
  Math.random = () => luckOf(draws++);
}
