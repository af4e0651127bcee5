create table playlists (
  id uuid primary key default gen_random_uuid(),
  -- Null on a playlist imported before the server had an owner.
  owner_id uuid references users on delete cascade,
  name text not null,
  shared boolean not null default false,
  revision integer not null default 1,
  -- How many of the revisions were moves, which change no count or length.
  moves integer not null default 0,
  updated_at timestamptz not null default now(),
  -- Where an imported playlist came from, and its lines that matched no track.
  source_folder_id bigint references music_folders,
  source_path text,
  unmatched_lines text[] not null default '{}',
  -- Once a person edits or deletes an imported playlist, scans leave it alone.
  edited boolean not null default false,
  deleted boolean not null default false,
  unique (source_folder_id, source_path)
);
create index on playlists (owner_id);

create table playlist_entries (
  id bigint generated always as identity primary key,
  playlist_id uuid not null references playlists on delete cascade,
  track_id bigint not null references tracks on delete cascade,
  -- Fractional, so that a move writes one row.
  position double precision not null
);
create index on playlist_entries (playlist_id, position);
