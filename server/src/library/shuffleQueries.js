import sql, { raw } from 'sql-template-tag';
import { pileCount, SHUFFLE_HASH } from '../../../protocol/shuffle.js';
import { numberKey } from './listQueries.js';

/** From this size on, walking through the piles is quicker than sorting the library. */
export const WALKED_FROM_TRACKS = 5000;
const PRIME = raw(String(SHUFFLE_HASH.prime));

/**
 * The order of `shuffleRank`. Every track has a lasting place in it, so paging meets each once
 * even while others arrive.
 */
export function shuffleOrder({ seed, wholeLibraryTracks }) {
  const piles = sql`${pileCount(seed)}::bigint`;
  function hash(value) {
    const base = sql`((${value} * ${SHUFFLE_HASH.factor} + ${seed}) % ${PRIME})`;
    return sql`${base} * ${base} % ${PRIME} * ${base} % ${PRIME}`;
  }
  const withinPile = [hash(sql`t.id`), sql`t.id`];
  if (wholeLibraryTracks < WALKED_FROM_TRACKS) {
    return { keys: [hash(sql`t.id % ${piles}`), ...withinPile].map(numberKey) };
  }
  return {
    // `offset 0` holds the planner to this way round, even while its statistics are stale.
    from: sql`
      (select first_id, ${hash(sql`first_id`)} as hash
        from generate_series(0, ${piles} - 1) first_id order by hash) pile
      cross join lateral (
        select * from tracks where id = any(array(
          select generate_series(pile.first_id, (select max(id) from tracks), ${piles})))
        offset 0) t`,
    keys: [sql`pile.hash`, ...withinPile].map(numberKey),
    indexedKeys: 1,
  };
}
