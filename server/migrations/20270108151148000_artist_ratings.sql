-- Only Subsonic apps show these.
create table artist_ratings (
  user_id uuid not null references users on delete cascade,
  artist_id bigint not null references artists on delete cascade,
  rating smallint check (rating in (20, 40, 60, 80, 100)),
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, artist_id)
);
