import { LRUCache } from 'lru-cache';
import { isLimited } from '../../../../protocol/rules/fields.js';
import { followsLibraryAlone } from '../../library/rules/listFilters.js';
import { findTotals } from '../../library/totalsQueries.js';
import { findIdsWithin } from './boundQueries.js';

const CACHE_BYTES = 16 * 1024 * 1024;

/**
 * Gives `heldBy(caller, index, rules)`: the `rows` that rules choose, and whether it `has` one.
 * A wave asks at every batch, so the choice is remembered until it can have changed.
 */
export function createHeldRows({ db, ruleResolver }) {
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (ids, key) => ids.byteLength + 2 * key.length,
  });

  const select = async (caller, rules) =>
    isLimited(rules)
      ? ruleResolver.select(db, caller, rules)
      : findIdsWithin(db, rules, await ruleResolver.scopeOf(db, caller, rules));

  async function idsOf(caller, rules) {
    const library = await findTotals(db, caller);
    const moment = followsLibraryAlone(rules) || library.moment;
    const key = JSON.stringify([
      caller.userId,
      library.revision,
      moment,
      rules,
    ]);
    const ids = cache.get(key) ?? Int32Array.from(await select(caller, rules));
    cache.set(key, ids);
    return ids;
  }

  return async (caller, index, rules) => {
    if (!rules) {
      return { rows: index.rows, has: index.has };
    }
    const rows = (await idsOf(caller, rules))
      .map(index.rowOf)
      .filter(index.has);
    const held = new Uint8Array(index.tracks.size);
    rows.forEach(row => {
      held[row] = 1;
    });
    return { rows, has: row => held[row] === 1 };
  };
}
