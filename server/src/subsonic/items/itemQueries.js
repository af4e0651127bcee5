import sql from 'sql-template-tag';
import {
  albumColumns,
  albumDetailColumns,
  albumIsVisible,
  albumJoins,
} from '../../library/albumQueries.js';
import { artistIsVisible, joinPortrait } from '../../library/artistQueries.js';
import { wantedIds } from '../../library/listQueries.js';
import {
  joinLike,
  joinPlays,
  joinRating,
} from '../../library/markTableQueries.js';
import {
  artworkColumns,
  measuredColumns,
  readableTrackPath,
  soundColumns,
  trackCredits,
  trackJoins,
} from '../../library/trackQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';

// Each finder gives its rows in the order of `ids`, repeats kept, without those the caller may not see.

// As toISOString writes it. JSON.stringify takes half as long again over songs that hold a Date.
const isoTime = time =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const likedAt = sql`case when lk.liked then ${isoTime(sql`lk.at`)} end as "likedAt"`;

// Only what a song shows, since a sync reads these for a whole library.
const songColumns = sql`
  t.id, t.title, ${readableTrackPath} as path,
  t.sort_tag as "sortName", t.recording_mbid as "musicBrainzId", ${isoTime(sql`t.added_at`)} as "addedAt",
  t.artist_id as "artistId", t.artist_name as "artistName",
  t.artist_ids as "creditedIds", t.artist_spellings as "creditedNames", t.own_artists as "ownArtists",
  t.album_id as "albumId", al.title as "albumTitle", al.artist_name as "albumArtistName",
  al.artist_ids as "albumArtistIds",
  t.disc_number as "discNumber", t.track_number as "trackNumber", t.position as "albumPosition",
  coalesce(t.original_year, t.year) as year, t.genres, t.tag_moods as moods, t.composers, t.comment,
  t.work, t.work_mbid as "workMusicBrainzId", t.movement, t.movement_number as "movementNumber",
  t.bit_rate_kbps as "bitRate", t.bit_depth as "bitDepth", t.channels,
  ${soundColumns}, ${measuredColumns}, ${artworkColumns}, ${likedAt}, rt.rating, rp.resume_ms as "resumeMs",
  coalesce(pt.plays, 0) as "playCount", ${isoTime(sql`pt.last_played_at`)} as "lastPlayedAt"`;

export const findSongRows = (db, caller, ids) =>
  db.rows(
    sql`
      select ${songColumns}
      from ${wantedIds(ids)} join tracks t on t.id = wanted.id ${trackJoins(caller)}
      where ${trackIsVisible(caller)}
      order by wanted.place`,
    'subsonic-songs',
  );

// A list of the tracks' lists, or null.
const allOf = column =>
  sql`json_agg(${column}) filter (where ${column} <> '{}')`;

export const findAlbumRows = (db, caller, ids) =>
  db.rows(
    sql`
      select ${albumColumns}, ${albumDetailColumns}, ${likedAt},
        al.tag_release_types as "taggedReleaseTypes", totals.*
      from ${wantedIds(ids)} join albums al on al.id = wanted.id ${albumJoins(caller)}
      cross join lateral (
        select count(*)::integer as "trackCount", coalesce(sum(t.duration_ms), 0)::float8 as "durationMs",
          coalesce(sum(pt.plays), 0)::float8 as "playCount", max(pt.last_played_at) as "lastPlayedAt",
          ${allOf(sql`t.genres`)} as genres, ${allOf(sql`t.tag_moods`)} as moods
        from tracks t ${joinPlays(caller)} where t.album_id = al.id and t.available
      ) totals
      where ${albumIsVisible(caller)}
      order by wanted.place`,
    'subsonic-albums',
  );

/** The albums `al` that are the artist `ar`'s own. */
export const ownAlbums = caller =>
  sql`from albums al where al.artist_ids @> array[ar.id] and ${albumIsVisible(caller)}`;

export const findArtistRows = (db, caller, ids) =>
  db.rows(
    sql`
      select ar.id, ar.name, ar.sort_tag as "sortName", ar.mbid as "musicBrainzId",
        ${artworkColumns}, ${likedAt}, rt.rating, own.count > 0 as "isAlbumArtist",
        coalesce(nullif(own.count, 0), (
          select count(distinct t.album_id) from tracks t
          where ${trackCredits(sql`ar.id`)} and ${trackIsVisible(caller)}))::integer as "albumCount"
      from ${wantedIds(ids)} join artists ar on ar.id = wanted.id
      ${joinLike(caller, 'artist')} ${joinRating(caller, 'artist')} ${joinPortrait(caller)}
      cross join lateral (select count(*) ${ownAlbums(caller)}) own
      where ${artistIsVisible(caller)}
      order by wanted.place`,
    'subsonic-artists',
  );

export async function findTrackIdsOfAlbum(db, albumId) {
  const rows = await db.rows(
    sql`select id from tracks where album_id = ${albumId} order by position, id`,
    'track-ids-of-album',
  );
  return rows.map(({ id }) => id);
}

export const findTracksWithLyrics = (db, caller, titleKey) =>
  db.rows(sql`
    select t.id, t.title, t.artist_name as artist, t.artist_spellings as credited from tracks t
    where (t.sort_title = ${titleKey} or t.plain_sort = ${titleKey}) and ${trackIsVisible(caller)}
      and (t.has_lyrics or t.lyrics_path is not null)
    order by t.id`);
