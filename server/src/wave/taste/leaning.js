import { createTable } from '../catalogue/table.js';

export const DAY_MS = 86_400_000;

// How much one play tells: chance × (1 − chance), at a typical chance of finishing.
const INFORMATION = 0.15;

/**
 * A leaning for or against each of some kind of thing, such as each artist, in
 * log-odds of a finish. `variance` says how far it is expected to stray from
 * zero; over about `lifeDays` it fades back, and so does the certainty about it.
 */
export function createLeaning({ keyOf, variance, lifeDays }) {
  const table = createTable({
    mean: Float32Array,
    certainty: Float32Array,
    day: Float64Array,
  });
  const fade = (row, day) =>
    Math.exp(Math.min(table.day[row] - day, 0) / lifeDays);

  return {
    valueFor(slot, day) {
      const row = table.rowOf(keyOf(slot, day));
      return row < 0 ? 0 : table.mean[row] * fade(row, day);
    },

    /** The leaning that bears on this play, with the `doubt` left about it. */
    open(slot, day) {
      const row = table.ensureRow(keyOf(slot, day));
      const kept = fade(row, day);
      table.mean[row] *= kept;
      table.certainty[row] *= kept ** 2;
      table.day[row] = day;
      return { table, row, doubt: variance - table.certainty[row] };
    },
  };
}

/** One step of a Kalman filter: the least certain leanings take most of the surprise. */
export function teachLeanings(leanings, { slot, day, surprise }) {
  const opened = leanings.map(leaning => leaning.open(slot, day));
  const totalDoubt = opened.reduce((sum, { doubt }) => sum + doubt, 0);
  for (const { table, row, doubt } of opened) {
    const gain = doubt / (1 + INFORMATION * totalDoubt);
    table.mean[row] += gain * surprise;
    table.certainty[row] += gain * doubt * INFORMATION;
  }
}

export function sumLeanings(leanings, slot, day) {
  let sum = 0;
  for (const leaning of leanings) {
    sum += leaning.valueFor(slot, day);
  }
  return sum;
}
