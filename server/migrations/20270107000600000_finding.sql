-- Search texts arrive folded and split, so PostgreSQL's parser and locale play no part.
-- The cost, which an inlined SQL function would lose, keeps the planner on the indexes.
create function search_words(search_text text) returns tsvector
  language plpgsql immutable parallel safe cost 300 as $$
begin
  return array_to_tsvector(string_to_array(search_text, ' '));
end $$;

-- Paging compares whole rows of keys, which needs every key to ascend.
create function newest_first(at timestamptz) returns bigint
  language sql immutable parallel safe
  return (date_part('epoch', at at time zone 'UTC') * -1000)::bigint;

create index on tracks (sort_title, id) where available;
create index on tracks (newest_first(added_at), album_id) where available;
-- New entries wait in a list that speeds up a scan, but that every search must read through.
create index tracks_by_words on tracks using gin (search_words(search_text), artist_ids, genres)
  with (gin_pending_list_limit = 1024) where available;

create index on albums (sort_title, id) where available;
create index on albums (sort_artist, coalesce(year, 0), id) where available;
create index on albums ((-coalesce(year, 0)), sort_title, id) where available;
create index on albums (newest_first(added_at), id) where available;
create index on albums using gin (search_words(search_text)) with (fastupdate = off) where available;
create index on albums (artist_id);

create index on artists (sort_name, id);
create index on artists using gin (search_words(search_text)) with (fastupdate = off);

-- Triggers keep these totals, so that no request has to count a whole library.
create table folder_totals (
  folder_id bigint primary key,
  tracks integer not null default 0,
  albums integer not null default 0,
  -- Grows with every change to the folder's tracks or albums.
  revision bigint not null default 1
);

create table artist_totals (
  artist_id bigint,
  folder_id bigint,
  tracks integer not null,
  primary key (artist_id, folder_id)
);

create table genre_totals (
  genre text,
  folder_id bigint,
  tracks integer not null,
  primary key (genre, folder_id)
);

-- Both functions take 1 for rows that came, or -1 for rows that went.
create function count_tracks() returns trigger language plpgsql as $$
declare
  step integer := tg_argv[0];
begin
  insert into folder_totals as total (folder_id, tracks)
  select folder_id, step * count(*) filter (where available) from changed group by 1
  on conflict (folder_id) do update
  set tracks = total.tracks + excluded.tracks, revision = total.revision + 1;

  insert into artist_totals as total
  select unnest(artist_ids), folder_id, step * count(*) from changed where available group by 1, 2
  on conflict (artist_id, folder_id) do update set tracks = total.tracks + excluded.tracks;

  insert into genre_totals as total
  select unnest(genres), folder_id, step * count(*) from changed where available group by 1, 2
  on conflict (genre, folder_id) do update set tracks = total.tracks + excluded.tracks;
  return null;
end $$;

create function count_albums() returns trigger language plpgsql as $$
declare
  step integer := tg_argv[0];
begin
  insert into folder_totals as total (folder_id, albums)
  select folder_id, step * count(*) filter (where available) from changed group by 1
  on conflict (folder_id) do update
  set albums = total.albums + excluded.albums, revision = total.revision + 1;
  return null;
end $$;

create trigger count_inserted after insert on tracks
  referencing new table as changed execute function count_tracks('1');
create trigger count_deleted after delete on tracks
  referencing old table as changed execute function count_tracks('-1');
create trigger count_updated_from after update on tracks
  referencing old table as changed execute function count_tracks('-1');
create trigger count_updated_to after update on tracks
  referencing new table as changed execute function count_tracks('1');

create trigger count_inserted after insert on albums
  referencing new table as changed execute function count_albums('1');
create trigger count_deleted after delete on albums
  referencing old table as changed execute function count_albums('-1');
create trigger count_updated_from after update on albums
  referencing old table as changed execute function count_albums('-1');
create trigger count_updated_to after update on albums
  referencing new table as changed execute function count_albums('1');
