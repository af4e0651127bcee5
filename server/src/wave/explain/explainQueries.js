import sql from 'sql-template-tag';

/**
 * The `reasons` for which the track was last picked for the user, and that wave's `settings`:
 * in the given wave if it was there, else in a wave that has played, else in a prepared one.
 * A small wave lines up a track's return before its first turn is over, and that pick has to wait.
 */
export const findPick = (db, userId, { trackId, waveId = null }) =>
  db.row(sql`
    select pick.reasons, w.settings
    from waves w join wave_batches b on b.wave_id = w.id,
      lateral (select b.reasons -> (array_position(b.track_ids, ${trackId}::bigint) - 1) as reasons) pick
    where w.user_id = ${userId} and ${trackId}::bigint = any(b.track_ids)
    order by w.id::text = ${waveId} desc, w.prepared,
      pick.reasons::jsonb @> '[{"kind": "rested"}]' and not exists (
        select from play_events
        where user_id = w.user_id and track_id = ${trackId} and kind in ('finish', 'skip') and at >= w.created_at),
      b.id desc
    limit 1`);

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
