import sql from 'sql-template-tag';

/** Moves likes, plays, playlist places and wave keep-outs between tracks. Of two likes the later one holds. */
export const mergeHistory = (tx, { fromIds, toIds }) =>
  tx.run(sql`
    with moves as (
      select * from unnest(${fromIds}::bigint[], ${toIds}::bigint[]) as move (from_id, to_id)
    ), events as (
      update play_events set track_id = to_id from moves where track_id = from_id
    ), entries as (
      update playlist_entries set track_id = to_id from moves where track_id = from_id
    ), moved_keep_outs as (
      delete from wave_keep_outs using moves where kind = 'track' and target = from_id::text
      returning user_id, kind, to_id::text, name, detail
    ), keep_outs as (
      insert into wave_keep_outs (user_id, kind, target, name, detail) select * from moved_keep_outs
      on conflict do nothing
    ), moved_likes as (
      delete from likes using moves where track_id = from_id returning user_id, to_id, liked, at
    )
    insert into likes (user_id, track_id, liked, at) select * from moved_likes
    on conflict (user_id, track_id) do update set liked = excluded.liked, at = excluded.at
    where excluded.at > likes.at`);
