import { LRUCache } from 'lru-cache';

const REMEMBERED_FACTS = 200;
const REMEMBERED_ROWS = 30_000;

/** Remembers what was worked out about a library. Its revision belongs among the `about`. */
export function createFactCache() {
  const facts = new LRUCache({
    max: REMEMBERED_FACTS,
    maxSize: REMEMBERED_ROWS,
    sizeCalculation: fact => (fact.ids ?? fact).length || fact.size || 1,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: find }) => find(),
  });
  return {
    remember: (about, find) =>
      facts.fetch(JSON.stringify(about), { context: find }),
  };
}

/**
 * `cacheFor(totals, { personal })` gives a `remember` that adds the library's revision. Likes and
 * plays change a personal fact too, so that lasts only for the totals' moment.
 */
export function createLibraryCaches() {
  const lasting = createFactCache();
  const passing = createFactCache();
  return function cacheFor({ revision, moment }, { personal } = {}) {
    return (about, find) =>
      personal
        ? passing.remember([revision, moment, about], find)
        : lasting.remember([revision, about], find);
  };
}
