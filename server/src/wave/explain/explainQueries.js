import sql from 'sql-template-tag';

/**
 * Why the track was last picked for the user: in the given wave if it was
 * there, else in a wave that has played, else in a prepared one.
 */
export async function findReasons(db, userId, { trackId, waveId = null }) {
  const batch = await db.row(sql`
    select b.reasons -> (array_position(b.track_ids, ${trackId}::bigint) - 1) as reasons
    from waves w join wave_batches b on b.wave_id = w.id
    where w.user_id = ${userId} and ${trackId}::bigint = any(b.track_ids)
    order by w.id::text = ${waveId} desc, w.prepared, b.id desc
    limit 1`);
  return batch?.reasons;
}

export async function countRecentPlays(db, userId, days) {
  const rows = await db.rows(sql`
    select wave_session_id is not null as "inWave",
      count(*) filter (where kind = 'finish')::integer as finishes,
      count(*) filter (where kind = 'skip')::integer as skips
    from play_events
    where user_id = ${userId} and at > now() - make_interval(days => ${days})
    group by 1`);
  const counts = inWave =>
    rows.find(row => row.inWave === inWave) ?? { finishes: 0, skips: 0 };
  return { wave: counts(true), elsewhere: counts(false) };
}
