create table play_events (
  user_id uuid not null references users on delete cascade,
  -- Chosen by the device, so that a batch sent twice counts once.
  id text not null,
  arrival bigint generated always as identity,
  track_id bigint not null references tracks on delete cascade,
  wave_session_id text,
  kind text not null check (kind in ('finish', 'skip', 'like', 'unlike')),
  position_ms integer not null,
  at timestamptz not null,
  -- False where it says nothing of taste: music that others chose, or that played to a sleeper.
  teaches boolean not null default true,
  primary key (user_id, id)
);
create index on play_events (user_id, at, arrival);
create index on play_events (user_id, arrival);

-- An unlike keeps its row, so that an older like arriving late cannot win.
create table likes (
  user_id uuid not null references users on delete cascade,
  track_id bigint not null references tracks on delete cascade,
  liked boolean not null,
  at timestamptz not null,
  primary key (user_id, track_id)
);
