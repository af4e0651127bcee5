-- `execute` plans each time. A plan that was kept from a few rows takes minutes over an import's hundred thousand.
create or replace function recount_play_totals() returns trigger language plpgsql as $$
begin
  execute 'delete from play_totals where (user_id, track_id) in (select user_id, track_id from changed)';
  -- The limit keeps the planner from counting every track first.
  execute '
    insert into play_totals
    select recounted.* from (select distinct user_id, track_id from changed) pair,
      lateral (
        select * from recounted_play_totals
        where user_id = pair.user_id and track_id = pair.track_id limit 1) recounted
    on conflict (user_id, track_id) do update
    set (user_id, track_id, plays, skips, teaching_finishes, teaching_skips, last_played_at,
      last_skipped_at, first_heard_at, finishes, last_finished_at) = row(excluded.*)';
  return null;
end $$;
