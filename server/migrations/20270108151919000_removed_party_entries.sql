-- A removed entry keeps its row, so that Undo gives back its place in the queue.
alter table party_entries add removed_by uuid references users on delete cascade;

drop view playable_party_entries;
create view playable_party_entries as
  select e.*, t.album_id
  from party_entries e
  join tracks t on t.id = e.track_id and t.available
  join folder_access a on a.user_id = e.user_id and a.folder_id = t.folder_id
  join music_folders f on f.id = t.folder_id and f.in_use
  where e.removed_by is null;
