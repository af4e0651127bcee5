import sql from 'sql-template-tag';

/** Brings a folder's tag totals up to date, and gives those that it still lacks. */
export const recountTags = (tx, folderId) =>
  tx.rows(sql`
    with own as not materialized (
      select * from tracks where available and folder_id = ${folderId}
    ), counted (kind, name, composer, tracks) as (
      select 'composers', unnest(composers), null, count(*) from own where composers <> '{}' group by 2
      union all
      select 'works', work, composers[1], count(*) from own where work is not null group by 2, 3
      union all
      select 'labels', unnest(labels), null, count(*) from albums al join own on album_id = al.id
      where labels <> '{}' group by 2
      union all
      select 'genres', genre, null, tracks from genre_totals where folder_id = ${folderId} and tracks > 0
    ), compared as (
      select old.id, old.tracks as old_tracks, counted.*
      from counted full join (select * from tag_totals where folder_id = ${folderId}) old
        on (old.kind, old.name, coalesce(old.composer, '')) = (counted.kind, counted.name, coalesce(counted.composer, ''))
    ), gone as (
      delete from tag_totals where id in (select id from compared where kind is null)
    ), changed as (
      update tag_totals total set tracks = compared.tracks
      from compared where total.id = compared.id and compared.tracks <> old_tracks
    )
    select kind, name, composer, tracks from compared where id is null`);
