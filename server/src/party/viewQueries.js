import sql from 'sql-template-tag';
import {
  trackArtworkId,
  trackColumns,
  trackJoins,
} from '../library/trackQueries.js';

// What the room can read on the screen, and no more.
const shownTrack = sql`
  json_build_object('id', t.id::text, 'title', t.title, 'artistName', t.artist_name,
    'albumTitle', al.title, 'artworkId', art.id::text, 'artworkRevision', art.revision)`;
const shownTrackJoins = sql`
  join albums al on al.id = t.album_id left join artworks art on art.id = ${trackArtworkId}`;
const person = sql`json_build_object('id', u.id, 'username', u.username)`;

export const findParty = (db, partyId) =>
  db.row(
    sql`
      select p.id, p.join_code as "joinCode", p.host_session_id as "hostDeviceId", true as active,
        s.device_name as "hostDeviceName", ${person} as host,
        (select count(*)::int from party_people where party_id = p.id) as "peopleCount",
        (select json_build_object('id', p.playing_entry_id::text, 'track', ${shownTrack}, 'addedBy', (
            select ${person} from party_entries e join users u on u.id = e.user_id where e.id = p.playing_entry_id))
          from tracks t ${shownTrackJoins} where t.id = p.playing_track_id) as playing,
        (select coalesce(json_object_agg(user_id, turn), '{}') from (
          select user_id, max(turn) as turn from party_entries where party_id = p.id group by user_id
        ) latest) as "lastTurns"
      from parties p join sessions s on s.id = p.host_session_id join users u on u.id = p.host_id
      where p.id = ${partyId}`,
    'party',
  );

export const findWaitingEntries = (db, partyId) =>
  db.rows(
    sql`
      select e.id, e.user_id as "userId", ${shownTrack} as track, ${person} as "addedBy"
      from playable_party_entries e join users u on u.id = e.user_id
      join tracks t on t.id = e.track_id ${shownTrackJoins}
      where e.party_id = ${partyId} and e.turn is null
      order by e.id`,
    'party-queue',
  );

export const findPeople = (db, partyId) =>
  db.rows(sql`
    select user_id as "userId" from party_people where party_id = ${partyId}`);

/** Whole Tracks, whichever folder they lie in. */
export function findTracksForHost(db, host, ids) {
  return db.rows(
    sql`select ${trackColumns} from tracks t ${trackJoins(host)} where t.id = any(${ids}::bigint[])`,
    'party-tracks',
  );
}
