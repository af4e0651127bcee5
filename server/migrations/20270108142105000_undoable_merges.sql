-- A track or album whose files are gone, and the one that holds its history until they return.
create table merges (
  id bigint generated always as identity primary key,
  kind text not null check (kind in ('track', 'album')),
  from_id bigint not null,
  to_id bigint not null,
  -- The two tracks exchanged files, so that the older id stayed in use.
  swapped boolean not null
);
create index on merges (from_id);
create index on merges (to_id);

-- What a merge did to one row of a table in listening/references.js.
create table merged_rows (
  merge_id bigint not null references merges on delete cascade,
  reference text not null,
  -- The key of a row that moved, or all of the row that stands for `originals`.
  result jsonb not null,
  originals jsonb,
  user_id uuid generated always as ((result ->> 'user_id')::uuid) stored references users on delete cascade
);
create index on merged_rows (merge_id);
create index on merged_rows (user_id);

-- An imported playlist whose file is gone. It returns with the file.
alter table playlists add deleted_by_scan boolean not null default false;

-- What a running scan has yet to work through, as pages of JSON.
create table scan_spool (
  id bigint generated always as identity primary key,
  items text not null
);
alter table scan_spool alter items set storage external;
