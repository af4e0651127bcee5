-- Counting under the commonest filters reads this in place of the whole table.
create index tracks_for_counting on tracks (id)
  include (folder_id, album_id, added_at, duration_ms, year, original_year, lossless, codec, genres)
  where available;

-- The orders of a listener's own marks.
create index on likes (user_id, coalesce(case when liked then newest_first(at) end, 0), track_id) where liked;
create index on track_ratings (user_id, coalesce(-rating, 0), track_id);
create index on play_totals (user_id, coalesce(-plays, 0), track_id);
create index on play_totals (user_id, coalesce(newest_first(last_played_at), 0), track_id);
