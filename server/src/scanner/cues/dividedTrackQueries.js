import sql, { raw } from 'sql-template-tag';

/** Each track that was a whole file until a cue sheet divided it, with its entries (or their better copies) and their album. */
const divided = sql`
  divided as materialized (
    select distinct on (whole.id) whole.id, file.album_id, file.track_ids
    from (
      select folder_id, path, split_part(audio_key, '@', 1) as fingerprint,
        min(album_id) as album_id, array_agg(coalesce(
          (select min(to_id) from merges where kind = 'track' and from_id = t.id), id) order by start_second) as track_ids
      from tracks t where (available or spare) and start_second is not null group by 1, 2, 3
    ) file
    join tracks whole on not whole.available and whole.folder_id = file.folder_id
      and split_part(whole.audio_key, '-', 1) = file.fingerprint
    order by whole.id, file.path = whole.path desc, file.path)`;

export const hasExcerpts = async db =>
  Boolean(
    await db.row(
      sql`select id from tracks where start_second is not null limit 1`,
    ),
  );

/** Moves a like or a rating to the album, where the listener has made no later choice. */
export const moveMarksToAlbums = (tx, { from, to, column }) =>
  tx.run(sql`
    with ${divided}, taken as (
      delete from ${raw(from)} using divided where track_id = divided.id
      returning user_id, album_id, ${raw(column)} as mark, at, import_id)
    insert into ${raw(to)} as held (user_id, album_id, ${raw(column)}, at, import_id)
    select distinct on (user_id, album_id) * from taken order by user_id, album_id, mark desc nulls last
    on conflict (user_id, album_id) do update
    set (${raw(column)}, at, import_id) = (excluded.${raw(column)}, excluded.at, excluded.import_id)
    where held.at < excluded.at`);

export const moveKeepOutsToAlbums = tx =>
  tx.run(sql`
    with ${divided}, taken as (
      delete from wave_keep_outs using divided where kind = 'track' and target = divided.id::text
      returning user_id, album_id, kept_out, at, import_id)
    insert into wave_keep_outs as held (user_id, kind, target, name, detail, at, import_id)
    select distinct on (user_id, album_id) user_id, 'album', id::text, title, artist_name, at, import_id
    from taken join albums on id = album_id where kept_out order by user_id, album_id, at desc
    on conflict (user_id, kind, target) do update set kept_out = true, at = excluded.at where held.at < excluded.at`);

/** A play of the whole was one of each entry. Its event stays, as what the listener did, and counts no more. */
export const spreadPlays = tx =>
  tx.run(sql`
    with ${divided}, taken as (
      update play_events e set adds_play = false from divided
      where track_id = divided.id and is_play(kind, adds_play)
      returning user_id, e.id, at, import_id, track_ids)
    insert into play_events (user_id, id, track_id, kind, position_ms, at, import_id)
    select user_id, id || '/' || track_id, track_id, 'play', 0, at, import_id
    from taken, unnest(track_ids) as track_id
    on conflict do nothing`);

/** The entries share the room between the whole track's place and the next. */
export const spreadPlaylistPlaces = tx =>
  tx.run(sql`
    with ${divided}, taken as (
      delete from playlist_entries e using divided where track_id = divided.id
      returning playlist_id, position, track_ids, coalesce((
        select min(position) - e.position from playlist_entries
        where playlist_id = e.playlist_id and position > e.position), 1) as room
    ), spread as (
      insert into playlist_entries (playlist_id, track_id, position)
      select playlist_id, track_id, position + room * (place - 1) / cardinality(track_ids)
      from taken, unnest(track_ids) with ordinality as entry (track_id, place))
    update playlists set revision = revision + 1 where id in (select playlist_id from taken)`);
