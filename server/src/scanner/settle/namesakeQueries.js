import sql from 'sql-template-tag';

/** For each album and each artist on it who shares a name with another: whether its tags say which they are. */
export const findNamesakeCredits = tx =>
  tx.rows(sql`
    with namesakes as (
      select id, name_key, mbid from artists
      where name_key in (select name_key from artists group by 1 having count(*) > 1))
    select n.id as "artistId", n.name_key as key, t.album_id as "albumId",
      min(t.folder_id || '/' || t.path) as path, count(*)::integer as "trackCount",
      coalesce(bool_or(n.mbid::text = any(t.artist_mbids)), false) as "isCertain"
    from namesakes n join tracks t on t.available and t.artist_ids @> array[n.id]
    group by n.id, n.name_key, n.mbid, t.album_id order by n.mbid`);

export const recreditAlbum = (tx, { albumId, fromId, toId }) => {
  const recredited = sql`
    artist_ids = array_replace(artist_ids, ${fromId}::bigint, ${toId}::bigint),
    artist_id = coalesce(nullif(artist_id, ${fromId}::bigint), ${toId}::bigint)`;
  return tx.run(sql`
    with album as (update albums set ${recredited} where id = ${albumId})
    update tracks set ${recredited}
    where album_id = ${albumId} and ${fromId} = any(artist_ids) and ${toId} <> all(artist_ids)`);
};
