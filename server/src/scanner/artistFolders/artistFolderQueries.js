import sql from 'sql-template-tag';

export const takeArtistFolders = (tx, ids) =>
  tx.rows(sql`
    with taken as (delete from artist_folders where id = any(${ids}::bigint[]) returning *),
      pictures as (delete from artworks where id in (select artwork_id from taken))
    select id, artist_id as "artistId", artwork_id as "artworkId" from taken`);

export const findArtistFolders = db =>
  db.rows(sql`
    select id, af.folder_id || '/' || d.path as path, af.name, af.mbid
    from artist_folders af join scanned_directories d using (id)`);

/** Each artist of each album, with the path of one of its tracks. */
export const findAlbumArtists = db =>
  db.rows(sql`
    select ar.id, ar.name, ar.sort_tag as "sortTag", ar.mbid, al.folder_id || '/' || t.path as path
    from albums al join artists ar on ar.id = any(al.artist_ids),
      lateral (select path from tracks where album_id = al.id and available limit 1) t
    where al.available`);

/** Its music folder gets a new revision, so that apps fetch the artists again. */
export const markFolderChanged = (tx, folderId) =>
  tx.run(
    sql`update folder_totals set revision = revision + 1 where folder_id = ${folderId}`,
  );
