import sql from 'sql-template-tag';
import { numberKey } from './listQueries.js';

/** From this size on, walking through the piles is quicker than sorting the library. */
export const WALKED_FROM_TRACKS = 5000;
const FEWEST_PILES = 1000;

/**
 * Deals the tracks into piles by id, like cards, and shuffles both the piles and what is in each.
 * Hashes give every track a lasting place, so paging meets each once even while others arrive.
 */
export function shuffleOrder({ seed, wholeLibraryTracks }) {
  // With the number of piles, the seed changes the company that a track keeps.
  const piles = sql`${FEWEST_PILES + (seed % FEWEST_PILES)}::bigint`;
  const luck = value => sql`hashint8extended(${value}, ${seed})`;
  const withinPile = [luck(sql`t.id`), sql`t.id`];
  if (wholeLibraryTracks < WALKED_FROM_TRACKS) {
    return { keys: [luck(sql`t.id % ${piles}`), ...withinPile].map(numberKey) };
  }
  return {
    // `offset 0` holds the planner to this way round, even while its statistics are stale.
    from: sql`
      (select first_id, ${luck(sql`first_id`)} as luck
        from generate_series(0, ${piles} - 1) first_id order by luck) pile
      cross join lateral (
        select * from tracks where id = any(array(
          select generate_series(pile.first_id, (select max(id) from tracks), ${piles})))
        offset 0) t`,
    keys: [sql`pile.luck`, ...withinPile].map(numberKey),
    indexedKeys: 1,
  };
}
