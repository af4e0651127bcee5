import sql from 'sql-template-tag';
import {
  joinAnalysis,
  trackArtworkId,
  trackColumns,
  trackJoins,
} from '../library/trackQueries.js';
import { hostHasSocket, hostState, positionNow } from './playbackQueries.js';

// What the room can read on the screen, and no more.
export const shownTrack = sql`
  json_build_object('id', t.id::text, 'title', t.title, 'artistName', t.artist_name, 'albumTitle', al.title,
    'durationMs', t.duration_ms, 'artworkId', art.id::text, 'artworkRevision', art.revision)`;
export const shownTrackJoins = sql`
  join albums al on al.id = t.album_id left join artworks art on art.id = ${trackArtworkId}`;
const person = sql`json_build_object('id', u.id, 'username', u.username)`;

export const findParty = (db, partyId) =>
  db.row(
    sql`
      select p.id, p.join_code as "joinCode", p.host_session_id as "hostDeviceId", true as active,
        s.device_name as "hostDeviceName", ${person} as host,
        ${hostState} as "hostState", ${hostHasSocket} as "hostHasSocket",
        p.visitor_link as "visitorLink", p.visitor_folder_ids as "visitorFolderIds",
        (select json_build_object('id', p.playing_entry_id::text, 'track', ${shownTrack},
            'positionMs', least(${positionNow}, t.duration_ms), 'outline', encode(an.outline, 'hex'),
            'addedBy', (
              select ${person} from party_entries e join users u on u.id = e.user_id
              where e.id = p.playing_entry_id and e.party_id = p.id and e.track_id = t.id))
          from tracks t ${shownTrackJoins} ${joinAnalysis} where t.id = p.playing_track_id) as playing,
        array(select user_id::text from party_entries where party_id = p.id and turn is not null order by turn)
          as "playedBy"
      from parties p join sessions s on s.id = p.host_session_id join users u on u.id = p.host_id
      where p.id = ${partyId}`,
    'party',
  );

export const findWaitingEntries = (db, partyId) =>
  db.rows(
    sql`
      select e.id, e.user_id as "userId", ${shownTrack} as track, ${person} as "addedBy",
        array(select user_id::text from party_votes where entry_id = e.id) as "voterIds"
      from playable_party_entries e join users u on u.id = e.user_id
      join tracks t on t.id = e.track_id ${shownTrackJoins}
      where e.party_id = ${partyId} and e.turn is null
      order by e.id`,
    'party-queue',
  );

export const findPeople = (db, partyId) =>
  db.rows(
    sql`
      select u.id, u.username, u.role = 'visitor' as "isVisitor", me.admitted
      from party_people me join users u on u.id = me.user_id
      where me.party_id = ${partyId} order by me.joined_at, u.id`,
    'party-people',
  );

/** Whole Tracks, whichever folder they lie in. */
export function findTracksForHost(db, host, ids) {
  return db.rows(
    sql`select ${trackColumns} from tracks t ${trackJoins(host)} where t.id = any(${ids}::bigint[])`,
    'party-tracks',
  );
}
