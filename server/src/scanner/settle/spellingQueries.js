import sql from 'sql-template-tag';

/** How often each spelling is used, for the artists that any track spells another way. */
export const findDisputedArtists = db =>
  db.rows(sql`
    with credits as (
      select artist_ids, artist_spellings, count(*) as uses from tracks where available group by 1, 2
    ), spellings as (
      select id, spelling, sum(uses) as uses
      from credits, unnest(artist_ids, artist_spellings) as credit (id, spelling)
      where spelling is not null group by 1, 2
    )
    select a.id, a.name_key as key, json_agg(json_build_array(spelling, uses)) as spellings
    from spellings join artists a using (id)
    group by a.id having bool_or(spelling <> a.name)`);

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
