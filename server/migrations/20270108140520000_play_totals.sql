-- What each user's events add up to for each track, so that nothing has to read a whole history.
-- Only the triggers below write to it. A track never heard has no row.
create table play_totals (
  user_id uuid not null references users on delete cascade,
  track_id bigint not null references tracks on delete cascade,
  -- A play is a finish.
  plays integer not null,
  skips integer not null,
  -- Those among them that say something of taste.
  teaching_plays integer not null,
  teaching_skips integer not null,
  last_played_at timestamptz,
  last_skipped_at timestamptz,
  first_heard_at timestamptz,
  primary key (user_id, track_id)
);
create index on play_totals (track_id);
create index on play_events (track_id);

-- What play_totals must hold, counted afresh.
create view recounted_play_totals as
select user_id, track_id,
  count(*) filter (where kind = 'finish')::integer as plays,
  count(*) filter (where kind = 'skip')::integer as skips,
  count(*) filter (where kind = 'finish' and teaches)::integer as teaching_plays,
  count(*) filter (where kind = 'skip' and teaches)::integer as teaching_skips,
  max(at) filter (where kind = 'finish') as last_played_at,
  max(at) filter (where kind = 'skip') as last_skipped_at,
  min(at) as first_heard_at
from play_events where kind in ('finish', 'skip')
group by user_id, track_id;

insert into play_totals select * from recounted_play_totals;
analyze play_totals;

-- Adding costs the same however often a track has been played.
create function add_to_play_totals() returns trigger language plpgsql as $$
begin
  insert into play_totals as totals
  select user_id, track_id,
    count(*) filter (where kind = 'finish'),
    count(*) filter (where kind = 'skip'),
    count(*) filter (where kind = 'finish' and teaches),
    count(*) filter (where kind = 'skip' and teaches),
    max(at) filter (where kind = 'finish'),
    max(at) filter (where kind = 'skip'),
    min(at)
  from added where kind in ('finish', 'skip')
  group by user_id, track_id
  on conflict (user_id, track_id) do update set
    plays = totals.plays + excluded.plays,
    skips = totals.skips + excluded.skips,
    teaching_plays = totals.teaching_plays + excluded.teaching_plays,
    teaching_skips = totals.teaching_skips + excluded.teaching_skips,
    last_played_at = greatest(totals.last_played_at, excluded.last_played_at),
    last_skipped_at = greatest(totals.last_skipped_at, excluded.last_skipped_at),
    first_heard_at = least(totals.first_heard_at, excluded.first_heard_at);
  return null;
end $$;

-- A latest time cannot be subtracted, so rows that are moved or removed have their tracks counted again.
create function recount_play_totals() returns trigger language plpgsql as $$
begin
  delete from play_totals where (user_id, track_id) in (select user_id, track_id from changed);
  insert into play_totals
  select recounted.* from (select distinct user_id, track_id from changed) pair,
    -- The limit keeps the planner from counting every track first.
    lateral (
      select * from recounted_play_totals
      where user_id = pair.user_id and track_id = pair.track_id limit 1) recounted
  on conflict (user_id, track_id) do update
  set (plays, skips, teaching_plays, teaching_skips, last_played_at, last_skipped_at, first_heard_at) = (
    excluded.plays, excluded.skips, excluded.teaching_plays, excluded.teaching_skips,
    excluded.last_played_at, excluded.last_skipped_at, excluded.first_heard_at);
  return null;
end $$;

create trigger total_added after insert on play_events
  referencing new table as added for each statement execute function add_to_play_totals();
create trigger total_removed after delete on play_events
  referencing old table as changed for each statement execute function recount_play_totals();
create trigger total_moved_from after update on play_events
  referencing old table as changed for each statement execute function recount_play_totals();
create trigger total_moved_to after update on play_events
  referencing new table as changed for each statement execute function recount_play_totals();
