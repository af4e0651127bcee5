import sql from 'sql-template-tag';
import { pagesOf } from '../database/pageQueries.js';
import { trackWasVisible } from '../library/visibilityQueries.js';

// Named in words, which outlast this server's ids. A track whose file is gone is still their history.
const trackInWords = sql`t.id as "trackId", t.title, t.artist_name as artist, al.title as album, t.path`;
const ownTrack = (caller, trackId) => sql`
  join tracks t on t.id = ${trackId} and ${trackWasVisible(caller)}
  left join albums al on al.id = t.album_id`;

export const exportLikes = (db, caller) =>
  pagesOf(db, {
    select: sql`lk.at, ${trackInWords}`,
    from: sql`likes lk ${ownTrack(caller, sql`lk.track_id`)}`,
    where: sql`lk.user_id = ${caller.userId} and lk.liked`,
    keys: [sql`lk.at`, sql`lk.track_id`],
  });

export const exportHistory = (db, caller) =>
  pagesOf(db, {
    select: sql`e.at, e.kind, e.position_ms as "positionMs", ${trackInWords}`,
    from: sql`play_events e ${ownTrack(caller, sql`e.track_id`)}`,
    where: sql`e.user_id = ${caller.userId}`,
    keys: [sql`e.at`, sql`e.arrival`],
  });

const exportEntries = (db, caller, playlistId) =>
  pagesOf(db, {
    select: trackInWords,
    from: sql`playlist_entries e ${ownTrack(caller, sql`e.track_id`)}`,
    where: sql`e.playlist_id = ${playlistId}`,
    keys: [sql`e.position`, sql`e.id`],
  });

export async function* exportPlaylists(db, caller) {
  const playlists = await db.rows(sql`
    select id, name, shared from playlists where owner_id = ${caller.userId} and not deleted order by name`);
  yield playlists.map(({ id, ...playlist }) => ({
    ...playlist,
    tracks: exportEntries(db, caller, id),
  }));
}
