import sql from 'sql-template-tag';
import { trackCredits } from '../../library/trackQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';

const TRACKS_OF = {
  track: ({ id }) => sql`t.id = ${id}`,
  album: ({ id }) => sql`t.album_id = ${id}`,
  artist: ({ id }) => trackCredits(id),
  queue: ({ trackIds }) => sql`t.id = any(${trackIds}::bigint[])`,
};

/** The ids of a seed's tracks, as far as the caller may see them. */
export async function findTrackIdsOf(db, caller, seed) {
  const rows = await db.rows(sql`
    select t.id from tracks t where ${TRACKS_OF[seed.kind](seed)} and ${trackIsVisible(caller)}`);
  return rows.map(row => row.id);
}

/** `[trackId, finishes]` pairs, counting everyone who listens to these folders, most finished first. */
export async function findFinishCounts(db, caller) {
  const { counts } = await db.row(sql`
    select coalesce(json_agg(json_build_array(id, finishes) order by finishes desc), '[]') as counts
    from (
      select track_id as id, sum(teaching_finishes) as finishes from play_totals
      where teaching_finishes > 0 group by track_id
    ) finished join tracks t using (id)
    where ${trackIsVisible(caller)}`);
  return counts;
}
