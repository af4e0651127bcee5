import sql from 'sql-template-tag';

export const findWavePlaylist = (db, { userId }, id) =>
  db.row(sql`
    select track_ids as "trackIds", heard_ids as "heardIds", fitting,
      created_at as "createdAt", changed_at as "changedAt"
    from wave_playlists where user_id = ${userId} and id = ${id}`);

/** Does nothing if another request has renewed the `previous` one meanwhile. */
export const saveWavePlaylist = (
  db,
  { userId },
  { id, savedWaveId = null, trackIds, fitting },
  previous,
) =>
  db.run(sql`
    insert into wave_playlists (user_id, id, saved_wave_id, track_ids, fitting)
    values (${userId}, ${id}, ${savedWaveId}, ${trackIds}, ${fitting})
    on conflict (user_id, id) do update
    set track_ids = excluded.track_ids, fitting = excluded.fitting, heard_ids = '{}', changed_at = now()
    where wave_playlists.changed_at = ${previous?.changedAt ?? null}`);

export const markHeard = (db, { userId }, trackIds) =>
  db.run(sql`
    update wave_playlists
    set heard_ids = array(select one from unnest(track_ids) one where one = any(heard_ids || ${trackIds}::bigint[]))
    where user_id = ${userId} and track_ids && ${trackIds}::bigint[]`);
