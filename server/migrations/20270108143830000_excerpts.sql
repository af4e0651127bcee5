-- A track that a cue sheet cuts from a file is an excerpt. Several then share a path, and
-- size_bytes is each one's share of file_size_bytes. The last one of a file has no end.
alter table tracks
  add start_second double precision,
  add end_second double precision,
  add file_size_bytes bigint,
  -- Null for a sheet inside the file.
  add cue_path text,
  -- The file is several recordings end to end, such as a chained Ogg.
  add joined boolean not null default false;

create index on tracks (folder_id) where start_second is not null;
