-- A year of plays is read from this index alone. An import leaves them all over the table.
drop index play_events_user_id_at_arrival_idx;
create index play_events_by_time on play_events (user_id, at, arrival) include (track_id, kind, adds_play);

create index play_events_in_waves on play_events (user_id, at) include (track_id, kind)
  where wave_session_id is not null;
create index play_events_reported on play_events (user_id, at) include (track_id) where kind = 'play';
