-- Where each music folder really lies, and where its symbolic links lead. A place is one folder's alone.
create table folder_places (
  folder_id bigint not null references music_folders on delete cascade,
  -- The link's stored path, or '' for the folder itself.
  link text not null,
  target text not null
);
create index on folder_places using hash (target);
