import sql from 'sql-template-tag';

/** The tracks that share their album and their work with one of these. */
export const findTracksOfSameWorks = (db, trackIds) =>
  db.rows(
    sql`
      select distinct t.id, t.title, t.album_id as "albumId", t.position as "albumPosition",
        t.work, t.movement_number as "movementNumber"
      from tracks picked
      join tracks t on t.album_id = picked.album_id and t.work = picked.work and t.available
      where picked.id = any(${trackIds}::bigint[]) and picked.work is not null`,
    'tracks-of-same-works',
  );
