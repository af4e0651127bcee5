import sql from 'sql-template-tag';
import { wantedIds } from './listQueries.js';
import {
  joinLike,
  likeColumns,
  joinPlays,
  joinRating,
  joinResumePlace,
} from './markTableQueries.js';
import {
  trackIsPlayable,
  trackIsShown,
  trackIsVisible,
} from './visibilityQueries.js';

export const trackCredits = artistId =>
  sql`t.artist_ids @> array[${artistId}::bigint]`;

/** For the cover joined as `art`. */
export const artworkColumns = sql`art.id as "artworkId", art.revision as "artworkRevision"`;

/** The `[{ id, name }]` of an array of artist ids. A join would hash all artists for each row. */
export const artistLinks = ids => sql`(
  select coalesce(json_agg(link), '[]') from (
    select credited::text as id, (select name from artists where id = credited) from unnest(${ids}) credited
  ) link)`;

/** The distinct values of a list `column` among the tracks `t` with this `condition`, the commonest first. */
export const commonestOf = (column, condition) => sql`array(
  select value from tracks t, unnest(${column}) with ordinality as listed (value, place)
  where ${condition} group by value order by count(*) desc, min(place), value)`;

/** The path for people and other programs. `t.path` may hold bytes that are not UTF-8. */
export const readableTrackPath = sql`coalesce(t.readable_path, t.path)`;

/** A loose song has a cover of its own. */
export const trackArtworkId = sql`coalesce(t.artwork_id, al.artwork_id)`;

/** What decides how the sound of a track `t` is sent: see protocol/media.js. */
export const soundColumns = sql`
  t.duration_ms as "durationMs", t.container, t.codec, t.lossless, t.sample_rate as "sampleRate",
  t.size_bytes::float8 as "sizeBytes", t.start_second is not null as "isExcerpt", t.joined as "isJoined"`;

export const measuredColumns = sql`
  coalesce(t.tag_track_lufs, an.track_lufs) as "trackGain",
  coalesce(t.tag_album_lufs, an.album_lufs) as "albumGain",
  an.track_peak_db as "trackPeakDb", an.album_peak_db as "albumPeakDb", coalesce(an.bpm, t.tag_bpm) as bpm`;

/** Every field of a Track, for rows `t` of tracks followed by `trackJoins`. */
export const trackColumns = sql`
  t.id, t.title, t.artist_id as "artistId", t.artist_name as "artistName",
  t.album_id as "albumId", al.title as "albumTitle",
  al.artist_id as "albumArtistId", al.artist_name as "albumArtistName",
  case when cardinality(t.artist_ids) > 1 then ${artistLinks(sql`t.artist_ids`)} end as credits,
  ${artworkColumns},
  t.disc_number as "discNumber", t.track_number as "trackNumber", t.position as "albumPosition",
  t.work, t.movement_number as "movementNumber",
  t.year, t.original_year as "originalYear", t.genres, ${soundColumns},
  ${measuredColumns}, an.bpm_confidence as "bpmConfidence",
  an.intro_end_ms as "introEndMs", an.outro_start_ms as "outroStartMs",
  an.intro_beat_ms as "introBeatMs", an.outro_beat_ms as "outroBeatMs",
  an.sound_at_start as "soundAtStart", an.sound_at_end as "soundAtEnd",
  t.has_lyrics as "hasLyrics", t.spoken, t.added_at as "addedAt",
  ${likeColumns}, rt.rating, rp.resume_ms as "resumeMs",
  coalesce(pt.plays, 0) as "playCount", pt.last_played_at as "lastPlayedAt"`;

/** What a track has beyond `trackColumns` on its album's page. */
const onAlbumColumns = sql`
  t.composers, t.movement, t.bit_rate_kbps as "bitRate", t.bit_depth as "bitDepth"`;

/** What a single Track has beyond `trackColumns`. */
const trackDetailColumns = sql`
  ${artistLinks(sql`t.artist_ids[:t.own_artists]`)} as artists, t.sort_tag as "sortName", ${readableTrackPath} as path,
  t.release_date as date, t.original_date as "originalDate", t.disc_subtitle as "discSubtitle",
  al.labels, al.catalog_numbers as "catalogNumbers", t.conductors,
  (select coalesce(json_agg(json_build_object('name', name, 'role', nullif(role, ''))), '[]')
    from unnest(t.performers, t.performer_roles) as performer (name, role)) as performers,
  ${onAlbumColumns}, t.tag_moods as moods, t.comment,
  t.recording_mbid as "musicBrainzId", t.channels`;

/** Joins to each track `t` the analysis `an` of the sound that it has now. */
export const joinAnalysis = sql`left join track_analysis an on an.track_id = t.id and an.audio_key = t.audio_key`;

export const trackJoins = caller => sql`
  join albums al on al.id = t.album_id
  left join artworks art on art.id = ${trackArtworkId}
  ${joinAnalysis}
  ${joinLike(caller, 'track')} ${joinRating(caller, 'track')}
  ${joinResumePlace(caller, 'track')} ${joinPlays(caller)}`;

/** Tracks in the order of `ids`, repeats kept, without those the caller may not see. */
export function findTracks(db, caller, ids) {
  return db.rows(
    sql`
      select ${trackColumns}
      from ${wantedIds(ids)}
      join tracks t on t.id = wanted.id
      ${trackJoins(caller)}
      where ${trackIsVisible(caller)}
      order by wanted.place`,
    'tracks-by-id',
  );
}

export const findTrackDetails = (db, caller, id) =>
  db.row(
    sql`
      select ${trackColumns}, ${trackDetailColumns} from tracks t ${trackJoins(caller)}
      where t.id = ${id} and ${trackIsVisible(caller)}`,
    'track-details',
  );

/** In play order. */
export const findTracksOfAlbum = (db, caller, albumId) =>
  db.rows(
    sql`
      select ${trackColumns}, ${onAlbumColumns} from tracks t ${trackJoins(caller)}
      where t.album_id = ${albumId} and ${trackIsVisible(caller)}
      order by t.position, t.id`,
    'tracks-of-album',
  );

export const findOutline = (db, caller, id) =>
  db.row(sql`
    select an.outline from tracks t ${joinAnalysis}
    where t.id = ${id} and ${trackIsShown(caller)}`);

export const findLyricsSources = (db, caller, id) =>
  db.row(sql`
    select f.path as "folderPath", t.path, t.lyrics_path as "lyricsPath", t.has_lyrics as "hasLyrics",
      round(1000 * t.start_second) as "startMs", t.duration_ms as "durationMs"
    from tracks t join music_folders f on f.id = t.folder_id
    where t.id = ${id} and ${trackIsPlayable(caller)}`);
