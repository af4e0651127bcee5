import sql from 'sql-template-tag';
import {
  joinAnalysis,
  measuredColumns,
  soundColumns,
  trackArtworkId,
} from '../../library/trackQueries.js';
import { trackIsPlayable } from '../../library/visibilityQueries.js';

// Renewed for as long as the speaker holds the track.
const freshExpiry = sql`now() + interval '5 minutes'`;

export const insertLink = (
  db,
  { id, castId, trackId, format, changes, contentType },
) =>
  db.run(sql`
    with expired as (delete from speaker_links where expires_at < now())
    insert into speaker_links (token_hash, cast_id, track_id, format, changes, content_type, expires_at)
    values (${id}, ${castId}, ${trackId}, ${format}, ${changes}, ${contentType}, ${freshExpiry})`);

export const renewLinks = (db, ids) =>
  db.run(sql`
    update speaker_links set expires_at = ${freshExpiry}
    where token_hash = any(${ids}::text[]) and expires_at < ${freshExpiry} - interval '1 minute'`);

export const findLink = (db, id) =>
  db.row(sql`
    select l.cast_id as "castId", c.session_id as "sessionId", l.track_id as "trackId",
      l.format, l.changes, l.content_type as "contentType"
    from speaker_links l join casts c on c.id = l.cast_id
    where l.token_hash = ${id} and l.expires_at > now() and c.ending is null`);

export const findLinkedTrack = (db, caller, trackId) =>
  db.row(sql`
    select t.id, t.title, t.artist_name as "artistName", al.title as "albumTitle", ${trackArtworkId} as "artworkId",
      t.album_id as "albumId", ${soundColumns}, ${measuredColumns}
    from tracks t join albums al on al.id = t.album_id ${joinAnalysis}
    where t.id = ${trackId} and ${trackIsPlayable(caller)}`);

export async function findPlayableIds(db, caller, trackIds) {
  const rows = await db.rows(sql`
    select t.id from tracks t where t.id = any(${trackIds}::bigint[]) and ${trackIsPlayable(caller)}`);
  return new Set(rows.map(({ id }) => id));
}
