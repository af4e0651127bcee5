import sql from 'sql-template-tag';
import { encodeFeatures } from './features.js';
import { analysisJoin } from './progressQueries.js';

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
      ))::real as lufs
      from tracks t ${analysisJoin}
      where ${scope} and t.available and t.duration_ms > 0
      group by t.album_id having count(an.track_id) = count(*))
    update track_analysis an set album_lufs = album.lufs
    from tracks t join album on album.id = t.album_id
    where ${scope} and an.track_id = t.id and an.album_lufs is distinct from album.lufs`);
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

const replaceAnalysis = (db, track, insert) =>
  oneAtATime(db, async tx => {
    await tx.run(sql`delete from track_analysis where track_id = ${track.id}`);
    await tx.run(insert);
    await derive(
      tx,
      sql`t.album_id = (select album_id from tracks where id = ${track.id})`,
    );
  });

export const saveResult = (db, track, { features, ...result }) =>
  replaceAnalysis(
    db,
    track,
    sql`
      insert into track_analysis (
        track_id, audio_key, track_lufs, measured_bpm, bpm, bpm_confidence,
        intro_beat_ms, outro_beat_ms, intro_end_ms, outro_start_ms,
        sound_at_start, sound_at_end, frame_count, frame_rate, features, retry_at)
      values (
        ${track.id}, ${track.audioKey}, ${result.lufs}, ${result.bpm}, ${result.bpm}, ${result.bpmConfidence},
        ${result.introBeatMs}, ${result.outroBeatMs}, ${result.introEndMs}, ${result.outroStartMs},
        ${result.soundAtStart}, ${result.soundAtEnd}, ${result.frameCount},
        ${result.frameRate}, ${features && encodeFeatures(features)},
        ${after(result.retryInMs)})`,
  );

export const saveFailure = (db, track, { reason, retryInMs }) =>
  replaceAnalysis(
    db,
    track,
    sql`
      insert into track_analysis (track_id, audio_key, failure, retry_at)
      values (${track.id}, ${track.audioKey}, ${reason}, ${after(retryInMs)})`,
  );
