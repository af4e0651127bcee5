-- The last few tracks that an app said it was playing, from which finishes and skips are inferred.
create table app_listens (
  app_secret_id uuid primary key references app_secrets on delete cascade,
  listens jsonb not null
);

-- These two are apart from `waves`, so that no amount of syncing can push out a wave that is playing.
create table wave_playlists (
  user_id uuid not null references users on delete cascade,
  mood text not null,
  track_ids bigint[] not null,
  heard_ids bigint[] not null default '{}',
  -- How many tracks of the library fitted the mood when these were picked.
  fitting integer not null,
  created_at timestamptz not null default now(),
  changed_at timestamptz(3) not null default now(),
  primary key (user_id, mood)
);

create table app_radios (
  id bigint generated always as identity primary key,
  app_secret_id uuid not null references app_secrets on delete cascade,
  seed jsonb not null,
  track_ids bigint[] not null,
  created_at timestamptz not null default now(),
  used_at timestamptz not null default now()
);
create index on app_radios (app_secret_id);
