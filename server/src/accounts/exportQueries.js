import sql from 'sql-template-tag';
import { trackWasVisible } from '../library/visibilityQueries.js';

// Named in words, which outlast this server's ids. A track whose file is gone is still their history.
const trackInWords = sql`t.id as "trackId", t.title, t.artist_name as artist, al.title as album, t.path`;
const ownTrack = (caller, trackId) => sql`
  join tracks t on t.id = ${trackId} and ${trackWasVisible(caller)}
  left join albums al on al.id = t.album_id`;

export const exportLikes = (db, caller) =>
  db.rows(sql`
    select lk.at, ${trackInWords} from likes lk ${ownTrack(caller, sql`lk.track_id`)}
    where lk.user_id = ${caller.userId} and lk.liked order by lk.at`);

export const exportHistory = (db, caller) =>
  db.rows(sql`
    select e.at, e.kind, e.position_ms as "positionMs", ${trackInWords}
    from play_events e ${ownTrack(caller, sql`e.track_id`)}
    where e.user_id = ${caller.userId} order by e.at, e.arrival`);

export async function exportPlaylists(db, caller) {
  const playlists = await db.rows(sql`
    select id, name, shared from playlists where owner_id = ${caller.userId} and not deleted order by name`);
  for (const playlist of playlists) {
    playlist.tracks = await db.rows(sql`
      select ${trackInWords} from playlist_entries e ${ownTrack(caller, sql`e.track_id`)}
      where e.playlist_id = ${playlist.id} order by e.position`);
  }
  return playlists;
}
