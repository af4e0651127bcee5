import sql from 'sql-template-tag';
import { updateRows } from './bulkQueries.js';

/** Makes the directories' other tracks unavailable, and gives them. */
export const retireTracksExcept = (tx, directoryIds, keptIds) =>
  tx.rows(sql`
    update tracks set available = false, spare = false
    where (available or spare) and directory_id = any(${directoryIds}::bigint[]) and id <> all(${keptIds}::bigint[])
    returning album_id as "albumId", split_part(audio_key, '-', 1) as fingerprint,
      (extract(epoch from added_at) * 1000)::float8 as "addedMs"`);

/** These albums, their namesakes, and the albums with these keys. */
export const findNamesakeAlbums = (tx, { albumIds, keys }) =>
  tx.rows(sql`
    select id, group_key as key from albums
    where group_key = any(${keys}::text[] || array(select group_key from albums where id = any(${albumIds}::bigint[])))`);

export const retireAlbums = (tx, ids) =>
  tx.run(
    sql`update albums set available = false, artwork_id = null where available and id = any(${ids}::bigint[])`,
  );

/** The covers of these albums, and those that their tracks have of their own. */
export const removeArtworks = (tx, albumIds) =>
  tx.run(sql`
    delete from artworks where id = any(${albumIds}::bigint[] || array(
      select artwork_id from tracks where album_id = any(${albumIds}::bigint[]) and artwork_id is not null))`);

export const updateTracks = (tx, rows) =>
  updateRows(
    tx,
    'tracks',
    rows,
    sql`, former_paths = array_remove(old.former_paths || old.path, given.path)`,
  );

export const findArtists = (tx, { keys, mbids }) =>
  tx.rows(sql`
    select id, name, name_key as key, mbid, sort_tag as "sortTag", search_text as "searchText"
    from artists where name_key = any(${keys}::text[]) or mbid = any(${mbids}::uuid[]) order by id`);
