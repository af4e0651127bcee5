-- A date is as exact as its tag: '1959', '1959-08' or '1959-08-17'.
-- `sort_tag` is a sort name as tagged. The row's sort key is then made from it,
-- and `plain_sort` holds the key of the name as shown, if that differs.
alter table tracks
  add sort_tag text,
  add plain_sort text collate "C",
  -- How many of artist_ids, from the first, are the track's own.
  add own_artists smallint not null default 1,
  add release_date text collate "C",
  add original_date text collate "C",
  add original_year integer,
  add disc_subtitle text,
  add composers text[] not null default '{}',
  -- Empty, or one for each of composers.
  add composer_sort_tags text[] not null default '{}',
  add conductors text[] not null default '{}',
  add performers text[] not null default '{}',
  -- One for each of performers, '' where the tag names none.
  add performer_roles text[] not null default '{}',
  add work text,
  add movement text,
  add movement_number integer,
  add tag_moods text[] not null default '{}',
  add comment text,
  add recording_mbid uuid,
  add release_track_mbid uuid,
  add work_mbid uuid,
  -- 20 for each star. These two belong to no listener until one imports them.
  add tag_rating smallint,
  add tag_play_count integer,
  add bit_rate_kbps integer,
  add bit_depth integer,
  add channels integer;

alter table albums
  add sort_tag text,
  add plain_sort text collate "C",
  -- Every album artist. artist_id is the first.
  add artist_ids bigint[] not null default '{}',
  add release_date text collate "C",
  add original_date text collate "C",
  add original_year integer,
  -- One of RELEASE_TYPES in protocol/library.js, and all that the tags name, in lower case.
  add release_type text not null default 'album',
  add tag_release_types text[] not null default '{}',
  add edition text,
  add labels text[] not null default '{}',
  add catalog_numbers text[] not null default '{}',
  add mbid uuid,
  add release_group_mbid uuid;
update albums set artist_ids = array[artist_id];

-- Namesakes are told apart by their MusicBrainz ids.
alter table artists
  add sort_tag text,
  add plain_sort text collate "C",
  add mbid uuid unique,
  drop constraint artists_name_key_key,
  add unique nulls not distinct (name_key, mbid);

create index on tracks (plain_sort, id) where available and plain_sort is not null;
create index on albums (plain_sort, id) where available and plain_sort is not null;
create index on artists (plain_sort, id) where plain_sort is not null;

drop index albums_sort_artist_coalesce_id_idx, albums_expr_sort_title_id_idx;
create index on albums (sort_artist, coalesce(original_year, year, 0), id) where available;
create index on albums ((-coalesce(original_year, year, 0)), sort_title, id) where available;
