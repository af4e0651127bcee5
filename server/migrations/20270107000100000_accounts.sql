create table server_identity (
  id uuid primary key default gen_random_uuid()
);
insert into server_identity default values;

-- A folder that leaves the settings keeps its row, so its history returns with it.
create table music_folders (
  id bigint generated always as identity primary key,
  kind text not null check (kind in ('main', 'extra', 'demo')),
  path text,
  in_use boolean not null default false
);
create unique index on music_folders (kind) where kind <> 'extra';
create unique index on music_folders (path) where kind = 'extra';
insert into music_folders (kind) values ('main'), ('demo');

create table users (
  id uuid primary key default gen_random_uuid(),
  username text not null,
  username_key text not null unique,
  password_hash text,
  role text not null check (role in ('owner', 'member', 'guest')),
  created_at timestamptz not null default now(),
  -- Only guests expire.
  expires_at timestamptz
);

create table folder_access (
  user_id uuid not null references users on delete cascade,
  folder_id bigint not null references music_folders on delete cascade,
  primary key (user_id, folder_id)
);

-- One session is one signed-in device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device_name text not null,
  device_kind text not null,
  -- Anyone in the room can use a shared screen, so it has no account powers.
  shared_screen boolean not null default false,
  created_at timestamptz not null default now(),
  renewed_at timestamptz not null default now(),
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table invites (
  code text primary key,
  role text not null check (role in ('owner', 'member')),
  folder_ids bigint[] not null,
  created_by uuid references users on delete cascade,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  -- used_at outlives the member, so removing them never reopens the code.
  used_at timestamptz,
  used_by uuid references users on delete set null,
  revoked boolean not null default false
);

-- The layout that rate-limiter-flexible expects.
create table attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- A user has at most one, so a new link cancels the last.
create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash bytea not null unique,
  -- Null for a link made at the shell.
  issued_by uuid references users on delete cascade,
  expires_at timestamptz not null
);
