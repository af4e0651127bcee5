create table speakers (
  id uuid primary key default gen_random_uuid(),
  -- A device that copies another's name for itself gets a row of its own, and cannot draw a cast away.
  device_name text not null,
  address text not null,
  name text not null,
  model text not null,
  -- Its control addresses, the formats it takes, and this server's address as it sees it.
  abilities jsonb not null,
  seen_at timestamptz not null default now(),
  -- The one server process that talks to it, for as long as that process keeps the time fresh.
  driver uuid,
  driven_at timestamptz,
  unique (device_name, address)
);

-- One device's use of one speaker. The device writes the wish, and the driver the progress.
create table casts (
  id uuid primary key default gen_random_uuid(),
  -- What the device knows it by. It changes when another tab takes over.
  handle uuid not null unique default gen_random_uuid(),
  speaker_id uuid not null references speakers on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  wish jsonb not null,
  pause_at timestamptz,
  progress jsonb not null,
  reported_at timestamptz not null default now(),
  -- An ended cast is kept for a while, so that a phone that slept can learn what was played.
  ending text
);
create unique index on casts (speaker_id) where ending is null;
create index on casts (session_id);

create table speaker_links (
  token_hash text primary key,
  cast_id uuid not null references casts on delete cascade,
  track_id bigint not null,
  format text,
  content_type text not null,
  expires_at timestamptz not null
);
