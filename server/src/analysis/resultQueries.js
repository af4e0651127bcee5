import sql from 'sql-template-tag';
import { joinAnalysis } from '../library/trackQueries.js';
import { ANALYSIS_VERSION } from './analysisVersion.js';
import { encodeFeatures } from './features.js';

/** A tag further than this from half or double the measured tempo is about something else. */
const OCTAVE_TOLERANCE = 0.08;

const inTagOctave = sql`(an.measured_bpm * case
  when abs(t.tag_bpm / an.measured_bpm / 2 - 1) < ${OCTAVE_TOLERANCE} then 2
  when abs(t.tag_bpm / an.measured_bpm * 2 - 1) < ${OCTAVE_TOLERANCE} then 0.5
  else 1 end)::real`;

const trackLufs = sql`coalesce(t.tag_track_lufs, an.track_lufs)`;

/** Works out what depends on tags and albums, for the whole albums in `scope`. */
async function derive(tx, scope) {
  await tx.run(sql`
    update track_analysis an set bpm = ${inTagOctave}
    from tracks t
    where ${scope} and an.track_id = t.id and an.bpm <> ${inTagOctave}`);
  await tx.run(sql`
    with album as materialized (
      select t.album_id as id, (10 * log(
        sum(t.duration_ms * 10 ^ (${trackLufs} / 10)) / sum(t.duration_ms) filter (where ${trackLufs} is not null)
      ))::real as lufs,
        case when count(an.track_peak_db) >= count(an.track_lufs) then max(an.track_peak_db) end as peak_db
      from tracks t ${joinAnalysis}
      where ${scope} and t.available and t.duration_ms > 0
      group by t.album_id having count(an.track_id) = count(*))
    update track_analysis an set album_lufs = album.lufs, album_peak_db = album.peak_db
    from tracks t join album on album.id = t.album_id
    where ${scope} and an.track_id = t.id
      and (an.album_lufs, an.album_peak_db) is distinct from (album.lufs, album.peak_db)`);
}

// Side by side, an album's last two tracks would each see the other as missing.
const oneAtATime = (db, steps) =>
  db.transaction(async tx => {
    await tx.run(
      sql`select pg_advisory_xact_lock(hashtext('woodnote analysis results'))`,
    );
    return steps(tx);
  });

/** Follows retagged and regrouped tracks, whose sound needs no new analysis. */
export const refreshFolder = (db, folderId) =>
  oneAtATime(db, tx => derive(tx, sql`t.folder_id = ${folderId}`));

/** Null for a `retryInMs` of null: the outcome stands until the track's sound changes. */
const after = retryInMs => sql`now() + ${retryInMs} * interval '1 ms'`;

const saveOutcome = (db, track, { replaces, insert }) =>
  oneAtATime(db, async tx => {
    await tx.run(
      sql`delete from track_analysis where track_id = ${track.id} and ${replaces}`,
    );
    await tx.run(insert);
    await derive(
      tx,
      sql`t.album_id = (select album_id from tracks where id = ${track.id})`,
    );
  });

export const saveResult = (db, track, { features, ...result }) =>
  saveOutcome(db, track, {
    replaces: sql`true`,
    insert: sql`
      insert into track_analysis (
        track_id, audio_key, version, track_lufs, track_peak_db, measured_bpm, bpm, bpm_confidence,
        intro_beat_ms, outro_beat_ms, intro_end_ms, outro_start_ms,
        sound_at_start, sound_at_end, frame_count, frame_rate, outline, features, retry_at)
      values (
        ${track.id}, ${track.audioKey}, ${ANALYSIS_VERSION}, ${result.lufs}, ${result.peakDb},
        ${result.bpm}, ${result.bpm}, ${result.bpmConfidence},
        ${result.introBeatMs}, ${result.outroBeatMs}, ${result.introEndMs}, ${result.outroStartMs},
        ${result.soundAtStart}, ${result.soundAtEnd}, ${result.frameCount},
        ${result.frameRate}, ${result.outline}, ${features && encodeFeatures(features)},
        ${after(result.retryInMs)})`,
  });

/** What was measured of the same sound before is kept. */
export const saveFailure = (db, track, { reason, retryInMs }) =>
  saveOutcome(db, track, {
    replaces: sql`audio_key <> ${track.audioKey}`,
    insert: sql`
      insert into track_analysis (track_id, audio_key, version, failure, retry_at)
      values (${track.id}, ${track.audioKey}, ${ANALYSIS_VERSION}, ${reason}, ${after(retryInMs)})
      on conflict (track_id) do update set version = excluded.version, failure = excluded.failure,
        retry_at = excluded.retry_at, analysed_at = excluded.analysed_at`,
  });
