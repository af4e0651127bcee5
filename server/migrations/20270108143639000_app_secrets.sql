-- What one Subsonic app signs in with.
create table app_secrets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  secret_hash bytea not null unique,
  -- For token sign-in, under the key in KEY_FILE. Null where that key could not be saved.
  encrypted_secret bytea,
  created_at timestamptz not null default now(),
  last_used_at timestamptz
);
create index on app_secrets (user_id);

create index on albums using gin (artist_ids) with (fastupdate = off) where available;
