create table imports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  source text,
  state text not null default 'reading'
    check (state in ('reading', 'ready', 'applying', 'applied', 'undoing', 'undone', 'failed')),
  progress real not null default 0,
  -- Renewed by the server that has the work in hand, so that others can tell when it has crashed.
  alive_at timestamptz not null default now(),
  problem text,
  message text,
  notes json not null default '[]',
  matched integer not null default 0,
  unsure integer not null default 0,
  missing integer not null default 0,
  same_length integer not null default 0,
  plays bigint not null default 0,
  likes integer not null default 0,
  ratings integer not null default 0,
  playlists integer not null default 0,
  created_at timestamptz not null default now()
);
create index on imports (user_id);

-- Apart from `imports`, whose row must stay unlocked while one is written. Undoing empties `kinds`.
create table applied_imports (
  import_id uuid primary key references imports on delete cascade,
  kinds text[] not null,
  applied_at timestamptz not null default clock_timestamp()
);

-- All that an import says of one track, album or artist. It is kept while the import
-- is applied, to be written again if another that brought the same is undone.
create table import_items (
  import_id uuid not null references imports on delete cascade,
  number integer not null,
  subject text not null,
  title text,
  artist text,
  album text,
  path text,
  duration_ms integer,
  verdict text not null,
  doubt text,
  same_length boolean not null,
  -- Matched, or agreed to.
  taken boolean not null,
  track_id bigint,
  album_id bigint,
  artist_id bigint,
  -- The larger of play_count and the plays among `listens`.
  plays integer not null,
  -- The source's own totals, and how many of those turned out to have been made in Woodnote.
  play_count integer not null,
  skip_count integer not null,
  plays_here integer not null default 0,
  skips_here integer not null default 0,
  last_played_at timestamptz,
  marks json,
  listens json,
  primary key (import_id, number)
);
create index on import_items (track_id) where track_id is not null;
create index on import_items (album_id) where album_id is not null;

create table import_playlists (
  import_id uuid not null references imports on delete cascade,
  number integer not null,
  name text not null,
  comment text,
  shared boolean not null,
  rules json,
  item_numbers integer[] not null,
  -- Once applied: the playlist that stands for it, whether an import made that, and a digest of what was brought.
  playlist_id uuid references playlists on delete set null,
  is_imported boolean,
  digest text,
  primary key (import_id, number)
);
create index on import_playlists (playlist_id);

alter table play_events add import_id uuid;

-- Other players have half stars.
alter table track_ratings drop constraint track_ratings_rating_check, add check (rating between 1 and 100);
alter table album_ratings drop constraint album_ratings_rating_check, add check (rating between 1 and 100);

-- These tell a cached taste model of changes that are not new events.
alter table users
  add history_revision integer not null default 0,
  add ratings_revision integer not null default 0;

-- Plays and skips that another player only counted. They are in a track's totals, and in no history.
create table undated_plays (
  user_id uuid not null references users on delete cascade,
  id bigint generated always as identity,
  track_id bigint not null references tracks on delete cascade,
  plays integer not null,
  skips integer not null,
  last_played_at timestamptz,
  primary key (id)
);
create index on undated_plays (track_id, user_id);

create or replace view recounted_play_totals as
select user_id, track_id, sum(plays)::integer as plays, sum(skips)::integer as skips,
  sum(finishes * teaches::integer)::integer as teaching_finishes,
  sum(skips * teaches::integer)::integer as teaching_skips,
  max(at) filter (where plays > 0 or not is_event) as last_played_at,
  max(at) filter (where skips > 0 and is_event) as last_skipped_at,
  min(at) filter (where finishes + skips > 0 and is_event) as first_heard_at,
  sum(finishes)::integer as finishes,
  max(at) filter (where finishes > 0) as last_finished_at
from (
  select user_id, track_id, true as is_event, at, teaches, is_play(kind, adds_play)::integer as plays,
    (kind = 'finish')::integer as finishes, (kind = 'skip')::integer as skips
  from play_events where kind in ('finish', 'skip', 'play')
  union all
  select user_id, track_id, false, last_played_at, true, plays, plays, skips from undated_plays
) heard
group by user_id, track_id;

create trigger total_added after insert on undated_plays
  referencing new table as changed for each statement execute function recount_play_totals();
create trigger total_removed after delete on undated_plays
  referencing old table as changed for each statement execute function recount_play_totals();
create trigger total_moved_from after update on undated_plays
  referencing old table as changed for each statement execute function recount_play_totals();
create trigger total_moved_to after update on undated_plays
  referencing new table as changed for each statement execute function recount_play_totals();
