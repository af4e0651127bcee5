import sql from 'sql-template-tag';

/** Brings a folder's tag totals up to date, and gives those that it still lacks. */
export const recountTags = (tx, folderId) =>
  tx.rows(sql`
    with own as not materialized (
      select * from tracks where available and folder_id = ${folderId}
    ), counted (kind, name, composer, tracks, sort_tag) as (
      select 'composers', name, null, count(*), max(composer.sort_tag)
      from own, unnest(composers, composer_sort_tags) composer (name, sort_tag) where composers <> '{}' group by 2
      union all
      select 'works', work, composers[1], count(*), null from own where work is not null group by 2, 3
      union all
      select 'labels', unnest(labels), null, count(*), null from albums al join own on album_id = al.id
      where labels <> '{}' group by 2
      union all
      select 'genres', genre, null, tracks, null from genre_totals where folder_id = ${folderId} and tracks > 0
    ), compared as (
      select old.id, counted.*,
        (old.tracks, old.sort_tag) is distinct from (counted.tracks, counted.sort_tag) as differs
      from counted full join (select * from tag_totals where folder_id = ${folderId}) old
        on (old.kind, old.name, coalesce(old.composer, '')) = (counted.kind, counted.name, coalesce(counted.composer, ''))
    ), gone as (
      delete from tag_totals where id in (select id from compared where kind is null)
    ), changed as (
      update tag_totals total set tracks = compared.tracks, sort_tag = compared.sort_tag
      from compared where total.id = compared.id and compared.kind is not null and differs
    )
    select kind, name, composer, tracks, sort_tag from compared where id is null`);
