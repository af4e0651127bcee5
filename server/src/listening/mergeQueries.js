import sql from 'sql-template-tag';

const NOT_HISTORY = null;

/** Every column that names a track, with the statement that moves its rows from `from_id` to `to_id`. */
export const TRACK_REFERENCES = {
  'play_events.track_id': merges => sql`
    update play_events set track_id = to_id from ${merges} where track_id = from_id`,
  'playlist_entries.track_id': merges => sql`
    with changed as (
      update playlists set revision = revision + 1
      where id in (select playlist_id from playlist_entries join ${merges} on track_id = from_id)
      returning id)
    update playlist_entries set track_id = to_id from ${merges}, changed
    where track_id = from_id and playlist_id = changed.id`,
  // Of two likes or unlikes, the later one holds.
  'likes.track_id': merges => sql`
    with moved as (
      delete from likes using ${merges} where track_id = from_id returning user_id, to_id, liked, at)
    insert into likes (user_id, track_id, liked, at) select * from moved
    on conflict (user_id, track_id) do update set liked = excluded.liked, at = excluded.at
    where excluded.at > likes.at`,
  'wave_keep_outs.target': merges => sql`
    with moved as (
      delete from wave_keep_outs using ${merges} where kind = 'track' and target = from_id::text
      returning user_id, kind, to_id::text, name, detail)
    insert into wave_keep_outs (user_id, kind, target, name, detail) select * from moved
    on conflict do nothing`,
  // This follows play_events, by its triggers.
  'play_totals.track_id': NOT_HISTORY,
  // This describes a file's sound.
  'track_analysis.track_id': NOT_HISTORY,
  // This says who has seen that very id.
  'once_visible_tracks.track_id': NOT_HISTORY,
  // These name what a device is playing now, by the id that it was given.
  'wave_batches.track_ids': NOT_HISTORY,
  'parties.playing_track_id': NOT_HISTORY,
  'party_entries.track_id': NOT_HISTORY,
  'speaker_links.track_id': NOT_HISTORY,
};

/** Hands the history of each track in `fromIds` to the one at its place in `toIds`. No id may come twice. */
export async function mergeHistory(tx, { fromIds, toIds }) {
  const merges = sql`unnest(${fromIds}::bigint[], ${toIds}::bigint[]) as merges (from_id, to_id)`;
  for (const statementFor of Object.values(TRACK_REFERENCES).filter(Boolean)) {
    await tx.run(statementFor(merges));
  }
}
