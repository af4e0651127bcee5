import chunk from 'lodash/chunk.js';
import sql, { empty, raw } from 'sql-template-tag';
import { PAGE_ROWS, pagesOf } from '../database/pageQueries.js';
import {
  latestMoodCorrections,
  markTable,
} from '../library/markTableQueries.js';
import { SUBJECTS } from '../library/subjectQueries.js';
import { readableTrackPath } from '../library/trackQueries.js';
import { trackWasVisible } from '../library/visibilityQueries.js';

// Named in words, which outlast this server's ids. A track whose file is gone is still their history.
const trackInWords = sql`t.id as "trackId", t.title, t.artist_name as artist, al.title as album, ${readableTrackPath} as path,
  t.duration_ms as "durationMs", t.recording_mbid as "musicBrainzId"`;
const ownTrack = (caller, trackId) => sql`
  join tracks t on t.id = ${trackId} and ${trackWasVisible(caller)}
  left join albums al on al.id = t.album_id`;

const IN_WORDS = {
  track: {
    words: trackInWords,
    join: sql`left join albums al on al.id = t.album_id`,
  },
  album: {
    words: sql`al.id as "albumId", al.title as album, al.artist_name as artist, al.mbid as "musicBrainzId"`,
  },
  artist: {
    words: sql`ar.id as "artistId", ar.name as artist, ar.mbid as "musicBrainzId"`,
  },
};

/** The marks of one subject and field that stand. One imported without a date has none. */
export const exportMarks = (subject, field) => (db, caller) => {
  const { table, key, column } = markTable({ subject, field });
  const { from, id, wasVisible } = SUBJECTS[subject];
  const { words, join = empty } = IN_WORDS[subject];
  const [value, stands] =
    field === 'liked'
      ? [empty, sql`m.liked`]
      : [sql`m.${column} as "${raw(field)}",`, sql`m.${column} is not null`];
  const comment = field === 'resumeMs' ? sql`m.comment,` : empty;
  return pagesOf(db, {
    select: sql`nullif(m.at, 'epoch') as at, ${value} ${comment} ${words}`,
    from: sql`${table} m join ${from} on ${id} = m.${key} and ${wasVisible(caller)} ${join}`,
    where: sql`m.user_id = ${caller.userId} and ${stands}`,
    keys: [sql`m.at`, sql`m.${key}`],
  });
};

export const exportKeepOuts = subject => (db, caller) => {
  const { from, id, wasVisible } = SUBJECTS[subject];
  const { words, join = empty } = IN_WORDS[subject];
  // A genre's target is no number.
  const target = sql`case when k.kind = ${subject} then k.target::bigint end`;
  return pagesOf(db, {
    select: sql`k.at, ${words}`,
    from: sql`wave_keep_outs k join ${from} on ${id} = ${target} and ${wasVisible(caller)} ${join}`,
    where: sql`k.user_id = ${caller.userId} and k.kept_out`,
    keys: [sql`k.at`, sql`k.id`],
  });
};

export const exportGenreKeepOuts = (db, caller) =>
  pagesOf(db, {
    select: sql`at, name as genre`,
    from: sql`wave_keep_outs`,
    where: sql`user_id = ${caller.userId} and kind = 'genre' and kept_out`,
    keys: [sql`at`, sql`id`],
  });

export async function* exportLetIns(db, caller) {
  yield db.rows(
    sql`select kind from wave_let_ins where user_id = ${caller.userId} order by kind`,
  );
}

/** Each track with the `moods` that the listener's last word takes it out of. */
export const exportMoodCorrections = (db, caller) =>
  pagesOf(db, {
    select: sql`c.at, c.moods, ${trackInWords}`,
    from: sql`(
      select track_id, max(at) as at, array_agg(mood order by mood) as moods from ${latestMoodCorrections(caller.userId)}
      where is_wrong group by track_id) c ${ownTrack(caller, sql`c.track_id`)}`,
    where: sql`true`,
    keys: [sql`c.at`, sql`c.track_id`],
  });

export const exportHistory = (db, caller) =>
  pagesOf(db, {
    select: sql`e.at, e.kind, e.position_ms as "positionMs", is_play(e.kind, e.adds_play) as "isPlay", e.teaches, e.mood, ${trackInWords}`,
    from: sql`play_events e ${ownTrack(caller, sql`e.track_id`)}`,
    where: sql`e.user_id = ${caller.userId}`,
    keys: [sql`e.at`, sql`e.arrival`],
  });

/** The totals of tracks that have more plays than their history shows, from a player that only counted. */
export const exportPlayCounts = (db, caller) =>
  pagesOf(db, {
    select: sql`pt.plays as "playCount", pt.skips as "skipCount", pt.last_played_at as "lastPlayedAt", ${trackInWords}`,
    from: sql`play_totals pt ${ownTrack(caller, sql`pt.track_id`)}`,
    where: sql`
      pt.user_id = ${caller.userId} and exists (select from undated_plays where (user_id, track_id) = (pt.user_id, t.id))`,
    keys: [sql`pt.track_id`],
  });

export const exportSavedQueue = (db, caller) =>
  pagesOf(db, {
    select: trackInWords,
    from: sql`saved_queue_entries e ${ownTrack(caller, sql`e.track_id`)}`,
    where: sql`e.user_id = ${caller.userId}`,
    keys: [sql`e.place`],
  });

const exportEntries = (db, caller, playlistId) =>
  pagesOf(db, {
    select: trackInWords,
    from: sql`playlist_entries e ${ownTrack(caller, sql`e.track_id`)}`,
    where: sql`e.playlist_id = ${playlistId}`,
    keys: [sql`e.position`, sql`e.id`],
  });

async function* exportChosen(db, caller, rules, ruleResolver) {
  for (const ids of chunk(
    await ruleResolver.select(db, caller, rules),
    PAGE_ROWS,
  )) {
    yield db.rows(sql`
      select ${trackInWords} from unnest(${ids}::bigint[]) with ordinality as e (track_id, place)
      ${ownTrack(caller, sql`e.track_id`)} order by place`);
  }
}

export async function* exportPlaylists(db, caller, ruleResolver) {
  const playlists = await db.rows(sql`
    select id, name, comment, shared, rules from playlists where owner_id = ${caller.userId} and not deleted order by name`);
  yield playlists.map(({ id, ...playlist }) => ({
    playlistId: id,
    ...playlist,
    tracks: playlist.rules
      ? exportChosen(db, caller, playlist.rules, ruleResolver)
      : exportEntries(db, caller, id),
  }));
}

export async function* exportSavedWaves(db, caller) {
  yield db.rows(
    sql`select name, settings from saved_waves where user_id = ${caller.userId} order by name`,
  );
}
