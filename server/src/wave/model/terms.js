import mapValues from 'lodash/mapValues.js';
import { DAY_MS } from '../../../../protocol/calendar.js';
import { createTable } from '../index/table.js';
import { AFFINITY } from '../parameters.js';

/** A weight for each key, such as each artist. Over `lifeDays` it decays to zero, and its variance back to the prior's. */
function createTerm(keyOf, { variance, lifeDays }) {
  const table = createTable({
    mean: Float32Array,
    varianceLost: Float32Array,
    day: Float64Array,
  });
  const decay = (entry, day) =>
    Math.exp(Math.min(table.day[entry] - day, 0) / lifeDays);

  return {
    isLasting: lifeDays >= AFFINITY.lastingDays,

    weightOf(row, day) {
      const entry = table.rowOf(keyOf(row, day));
      return entry < 0 ? 0 : table.mean[entry] * decay(entry, day);
    },

    decayTo(row, day) {
      const entry = table.ensureRow(keyOf(row, day));
      const kept = decay(entry, day);
      table.mean[entry] *= kept;
      table.varianceLost[entry] *= kept ** 2;
      table.day[entry] = Math.max(table.day[entry], day);
      return { table, entry, variance: variance - table.varianceLost[entry] };
    },
  };
}

/** The terms that `specified` lists under each name, keyed by the function of that name in `keys`. */
export const createTerms = (specified, keys) =>
  mapValues(specified, (list, name) =>
    list.map(term => createTerm(keys[name], term)),
  );

export function sumOf(terms, row, at) {
  let sum = 0;
  for (const term of terms) {
    sum += term.weightOf(row, at / DAY_MS);
  }
  return sum;
}

/** One step of a Kalman filter: the least certain weights take most of the `error` made over some `plays`. */
export function correct(terms, row, at, { error, plays }) {
  const information = AFFINITY.informationPerPlay * plays;
  const weights = terms.map(term => term.decayTo(row, at / DAY_MS));
  const total = weights.reduce((sum, { variance }) => sum + variance, 0);
  for (const { table, entry, variance } of weights) {
    const gain = variance / (1 + information * total);
    table.mean[entry] += gain * error;
    table.varianceLost[entry] += gain * variance * information;
  }
}
