-- Finds the tracks under a directory. A whole path can be too long for an index.
create index on tracks (folder_id, (left(coalesce(readable_path, path), 200) collate "C")) where available;
