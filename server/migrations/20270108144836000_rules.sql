-- A smart playlist has rules in place of entries. Unlike jsonb, json keeps them as they were written.
alter table playlists add rules json;

create index on tracks ((-duration_ms), id) where available;

alter table folder_totals add duration_ms bigint not null default 0;
update folder_totals total set duration_ms = (
  select coalesce(sum(duration_ms), 0) from tracks where available and folder_id = total.folder_id);

create or replace function count_tracks() returns trigger language plpgsql as $$
declare
  step integer := tg_argv[0];
begin
  insert into folder_totals as total (folder_id, tracks, duration_ms)
  select folder_id, step * count(*) filter (where available),
    step * coalesce(sum(duration_ms) filter (where available), 0)
  from changed group by 1
  on conflict (folder_id) do update
  set tracks = total.tracks + excluded.tracks, duration_ms = total.duration_ms + excluded.duration_ms,
    revision = total.revision + 1;

  insert into artist_totals as total
  select unnest(artist_ids), folder_id, step * count(*) from changed where available group by 1, 2
  on conflict (artist_id, folder_id) do update set tracks = total.tracks + excluded.tracks;

  insert into genre_totals as total
  select unnest(genres), folder_id, step * count(*) from changed where available group by 1, 2
  on conflict (genre, folder_id) do update set tracks = total.tracks + excluded.tracks;
  return null;
end $$;
