-- A directory that an older reader saved is read again, though its files are unchanged.
alter table scanned_directories add reader_version integer not null default 1;

-- The file has no title tag.
alter table tracks rename named_by_path to untagged;
