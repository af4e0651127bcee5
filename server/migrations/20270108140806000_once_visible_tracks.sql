-- Tracks that have left a user's folders. By track and not by folder, so that
-- music which joins a folder after it was withdrawn stays unknown to them.
create table once_visible_tracks (
  user_id uuid not null references users on delete cascade,
  track_id bigint not null,
  -- True where an owner took the folder away, false where the file moved.
  withdrawn boolean not null default false,
  primary key (user_id, track_id)
);

-- An event was only ever accepted for a track that its user could see.
insert into once_visible_tracks (user_id, track_id)
select distinct e.user_id, e.track_id
from play_events e join tracks t on t.id = e.track_id
where not exists (select from folder_access a where a.user_id = e.user_id and a.folder_id = t.folder_id);

create function remember_moved_track() returns trigger language plpgsql as $$
begin
  insert into once_visible_tracks (user_id, track_id)
  select user_id, old.id from folder_access where folder_id = old.folder_id
  on conflict (user_id, track_id) do update set withdrawn = false;
  return null;
end $$;

create trigger remember_move after update of folder_id on tracks
  for each row when (old.folder_id <> new.folder_id) execute function remember_moved_track();
