import sql from 'sql-template-tag';

/** A playlist just like this that the caller made within the last minute. */
export const findJustCreated = (db, { userId }, { name, trackIds }) =>
  db.row(sql`
    select id from playlists p
    where owner_id = ${userId} and name = ${name} and not deleted and rules is null
      and created_at > now() - interval '1 minute'
      and array(select track_id from playlist_entries where playlist_id = p.id order by position, id) = ${trackIds}::bigint[]`);
