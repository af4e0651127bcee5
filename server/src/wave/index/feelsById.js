import { WAVE_MOODS } from '../../../../protocol/rules/fields.js';

const tables = new WeakMap();

function tabulate({ rows, tracks, feels }) {
  const lastId = rows.reduce((last, row) => Math.max(last, tracks.id[row]), 0);
  // The byte after the last stands for every track that arrived since.
  const moods = Buffer.alloc(lastId + 2);
  const intensities = Buffer.alloc(lastId + 2);
  WAVE_MOODS.forEach((mood, bit) => {
    const fits = feels.filter({ mood, activity: 'any' });
    for (const row of rows) {
      moods[tracks.id[row]] |= fits(row) << bit;
    }
  });
  for (const row of rows) {
    const { intensity } = feels.feelOf(row);
    if (intensity !== null) {
      intensities[tracks.id[row]] = 1 + Math.round(100 * intensity);
    }
  }
  return { moods, intensities };
}

/** For rules, a byte at each track's id: its `moods` as bits, and one more than its percent of `intensities`. */
export function feelsById(index) {
  if (!tables.has(index.feels)) {
    tables.set(index.feels, tabulate(index));
  }
  return tables.get(index.feels);
}
