import { LRUCache } from 'lru-cache';

const IDLE_MS = 60 * 60_000;

/** Makes one thing for each plain value when it is first asked for, and frees it after an hour unused. */
export function keepWhileUsed(mostKept, create) {
  const kept = new LRUCache({
    max: mostKept,
    ttl: IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: key => create(JSON.parse(key)),
  });
  return value => kept.memo(JSON.stringify(value));
}
