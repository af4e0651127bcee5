-- What to show of a path that is not UTF-8. Only a scan can afford to work out its code page.
alter table tracks add column readable_path text;
alter table scan_problems add column readable_path text;

create index on tracks (folder_id) where spare;
