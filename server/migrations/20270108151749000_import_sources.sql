-- The one other server that members may import from.
create table former_server (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  url text not null
);
create unique index former_server_is_one on former_server ((true));

-- What a Navidrome database held for each of its users, until an owner has said whose it is.
create table former_users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  import_id uuid references imports on delete set null,
  created_at timestamptz not null default now()
);

create table former_user_records (
  former_user_id uuid not null references former_users on delete cascade,
  part integer generated always as identity,
  records json not null,
  plays bigint not null,
  likes integer not null,
  playlists integer not null,
  primary key (former_user_id, part)
);

-- Home offers importing only to new accounts.
create table closed_import_offers (
  user_id uuid primary key references users on delete cascade
);
insert into closed_import_offers select id from users;
