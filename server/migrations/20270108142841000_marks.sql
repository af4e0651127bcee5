-- Every table of marks has the shape of `likes`. A mark that is taken back keeps its row, so that an
-- older choice arriving late cannot win. `import_id` is set until the listener chooses for themselves,
-- and `at` is the epoch where an import had no date.
alter table likes add import_id uuid;

create table album_likes (
  user_id uuid not null references users on delete cascade,
  album_id bigint not null references albums on delete cascade,
  liked boolean not null,
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, album_id)
);

create table artist_likes (
  user_id uuid not null references users on delete cascade,
  artist_id bigint not null references artists on delete cascade,
  liked boolean not null,
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, artist_id)
);

create table track_ratings (
  user_id uuid not null references users on delete cascade,
  track_id bigint not null references tracks on delete cascade,
  rating smallint check (rating in (20, 40, 60, 80, 100)),
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, track_id)
);

create table album_ratings (
  user_id uuid not null references users on delete cascade,
  album_id bigint not null references albums on delete cascade,
  rating smallint check (rating in (20, 40, 60, 80, 100)),
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, album_id)
);

create table resume_places (
  user_id uuid not null references users on delete cascade,
  track_id bigint not null references tracks on delete cascade,
  resume_ms integer check (resume_ms >= 0),
  at timestamptz not null,
  import_id uuid,
  primary key (user_id, track_id)
);

-- The ids that devices gave their recent marks, so that one sent twice counts once.
create table received_marks (
  user_id uuid not null references users on delete cascade,
  id text not null,
  received_at timestamptz not null default now(),
  primary key (user_id, id)
);
create index on received_marks (user_id, received_at);

alter table tracks add spoken boolean not null default false;
