-- The mood of the wave that a track was played in. Waves themselves are kept only for a while.
alter table play_events add mood text;

-- "Not this mood", and taking that back. Of a track's rows for one mood, the latest holds.
create table mood_corrections (
  user_id uuid not null references users on delete cascade,
  id text not null,
  arrival bigserial,
  track_id bigint not null references tracks on delete cascade,
  mood text not null,
  is_wrong boolean not null,
  at timestamptz not null,
  primary key (user_id, id)
);
create index on mood_corrections (track_id);
