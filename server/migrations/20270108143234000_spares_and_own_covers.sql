alter table tracks
  -- Set where a song shows another picture than its album does.
  add column artwork_id bigint,
  -- Unavailable although its file is there: the album has the same song in a better format.
  add column spare boolean not null default false;

-- A scan has seen it shared, and so keeps it even if it only repeats an album.
alter table playlists add column once_shared boolean not null default false;

-- An album whose tracks all become spares hands its marks to the one that it joins.
create or replace function note_regroupings() returns trigger language plpgsql as $$
begin
  insert into regroupings
  select distinct change.* from earlier join later using (id), lateral (values
    ('artist', earlier.artist_ids, later.artist_ids,
      (earlier.artist_spellings, earlier.artist_mbids) <> (later.artist_spellings, later.artist_mbids)),
    ('album', array[earlier.album_id], array[later.album_id], true)
  ) as change (kind, from_ids, to_ids)
  where (later.available or later.spare) and from_ids <> to_ids and (kind = 'artist' or earlier.available);
  return null;
end $$;
