import { LRUCache } from 'lru-cache';

const REMEMBERED_FACTS = 200;
const REMEMBERED_ROWS = 30_000;

/** Remembers what was worked out about a library. Its revision belongs among the `about`. */
export function createFacts() {
  const facts = new LRUCache({
    max: REMEMBERED_FACTS,
    maxSize: REMEMBERED_ROWS,
    sizeCalculation: fact => fact.length || fact.size || 1,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: find }) => find(),
  });
  return {
    remember: (about, find) =>
      facts.fetch(JSON.stringify(about), { context: find }),
  };
}
