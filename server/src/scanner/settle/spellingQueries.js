import sql from 'sql-template-tag';

/** How often each spelling and sort name is used, for the artists whose tracks do not all agree with their row. */
export const findDisputedArtists = db =>
  db.rows(sql`
    with credits as (
      select artist_ids, artist_spellings, artist_sort_tags, count(*) as uses
      from tracks where available group by 1, 2, 3
    ), spellings as (
      select id, spelling, nullif(sort_tag, '') as sort_tag, sum(uses) as uses
      from credits, unnest(artist_ids, artist_spellings, artist_sort_tags) as credit (id, spelling, sort_tag)
      where spelling is not null group by 1, 2, 3
    )
    select a.id, a.mbid,
      json_agg(json_build_object('name', spelling, 'sortTag', s.sort_tag, 'uses', uses)) as spellings
    from spellings s join artists a using (id)
    group by a.id
    having bool_or(spelling <> a.name or s.sort_tag <> a.sort_tag) or max(s.sort_tag) is distinct from a.sort_tag`);

export const countGenreSpellings = db =>
  db.rows(sql`
    select genre, sum(uses)::integer as uses
    from (select genres, count(*) as uses from tracks where available group by 1) sets, unnest(genres) genre
    group by 1`);

export const respellGenres = (db, { from, to }) =>
  db.run(sql`
    update tracks set genres = array(
      select coalesce((${to}::text[])[array_position(${from}::text[], genre)], genre)
      from unnest(genres) with ordinality as listed (genre, place) order by place)
    where genres && ${from}::text[]`);
