-- Another app reports a play before anyone knows how it will end. That is an event of the kind
-- 'play', which the wave never reads. A finish inferred from the same listen then adds no play.
alter table play_events
  add adds_play boolean not null default true,
  drop constraint play_events_kind_check,
  add constraint play_events_kind_check check (kind in ('finish', 'skip', 'like', 'unlike', 'play'));

create function is_play(kind text, adds_play boolean) returns boolean
language sql immutable parallel safe
return kind in ('finish', 'play') and adds_play;

alter table play_totals rename teaching_plays to teaching_finishes;
alter table play_totals add finishes integer, add last_finished_at timestamptz;
update play_totals set finishes = plays, last_finished_at = last_played_at;
alter table play_totals alter finishes set not null;

drop view recounted_play_totals;
create view recounted_play_totals as
select user_id, track_id,
  count(*) filter (where is_play(kind, adds_play))::integer as plays,
  count(*) filter (where kind = 'skip')::integer as skips,
  count(*) filter (where kind = 'finish' and teaches)::integer as teaching_finishes,
  count(*) filter (where kind = 'skip' and teaches)::integer as teaching_skips,
  max(at) filter (where is_play(kind, adds_play)) as last_played_at,
  max(at) filter (where kind = 'skip') as last_skipped_at,
  min(at) filter (where kind <> 'play') as first_heard_at,
  count(*) filter (where kind = 'finish')::integer as finishes,
  max(at) filter (where kind = 'finish') as last_finished_at
from play_events where kind in ('finish', 'skip', 'play')
group by user_id, track_id;

create or replace function add_to_play_totals() returns trigger language plpgsql as $$
begin
  insert into play_totals as totals
  select user_id, track_id,
    count(*) filter (where is_play(kind, adds_play)),
    count(*) filter (where kind = 'skip'),
    count(*) filter (where kind = 'finish' and teaches),
    count(*) filter (where kind = 'skip' and teaches),
    max(at) filter (where is_play(kind, adds_play)),
    max(at) filter (where kind = 'skip'),
    min(at) filter (where kind <> 'play'),
    count(*) filter (where kind = 'finish'),
    max(at) filter (where kind = 'finish')
  from added where kind in ('finish', 'skip', 'play')
  group by user_id, track_id
  on conflict (user_id, track_id) do update set
    plays = totals.plays + excluded.plays,
    skips = totals.skips + excluded.skips,
    teaching_finishes = totals.teaching_finishes + excluded.teaching_finishes,
    teaching_skips = totals.teaching_skips + excluded.teaching_skips,
    last_played_at = greatest(totals.last_played_at, excluded.last_played_at),
    last_skipped_at = greatest(totals.last_skipped_at, excluded.last_skipped_at),
    first_heard_at = least(totals.first_heard_at, excluded.first_heard_at),
    finishes = totals.finishes + excluded.finishes,
    last_finished_at = greatest(totals.last_finished_at, excluded.last_finished_at);
  return null;
end $$;

create or replace function recount_play_totals() returns trigger language plpgsql as $$
begin
  delete from play_totals where (user_id, track_id) in (select user_id, track_id from changed);
  insert into play_totals
  select recounted.* from (select distinct user_id, track_id from changed) pair,
    -- The limit keeps the planner from counting every track first.
    lateral (
      select * from recounted_play_totals
      where user_id = pair.user_id and track_id = pair.track_id limit 1) recounted
  on conflict (user_id, track_id) do update
  set (user_id, track_id, plays, skips, teaching_finishes, teaching_skips, last_played_at,
    last_skipped_at, first_heard_at, finishes, last_finished_at) = row(excluded.*);
  return null;
end $$;
