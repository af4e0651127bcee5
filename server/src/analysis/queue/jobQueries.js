import sql from 'sql-template-tag';
import { analysisJoin, isWaiting } from '../progressQueries.js';

/** Each folder has its own kind of job, so that a worker takes only what it can read. */
export const taskName = folderId => `analyse-folder-${folderId}`;

/**
 * Queues the next of a folder's waiting tracks: first one from the middle of
 * each album that has none analysed, then whole albums, newest first.
 */
export const queueWaitingTracks = (db, folderId, limit) =>
  db.transaction(async tx => {
    await tx.run(
      sql`select pg_advisory_xact_lock(hashtext('woodnote analysis queue'))`,
    );
    await tx.run(sql`
      with ranked as (
        select t.id, t.album_id, ${isWaiting} as is_waiting,
          (count(an.features) over album > 0 or
            row_number() over (album order by ${isWaiting} desc, t.position) <>
              count(*) filter (where ${isWaiting}) over album / 2 + 1
          )::integer as priority
        from tracks t ${analysisJoin}
        where t.available and t.folder_id = ${folderId}
        window album as (partition by t.album_id)),
      chosen as materialized (
        select id, priority, 'track-' || id as key from ranked
        where is_waiting order by priority, album_id desc, id limit ${limit})
      select graphile_worker.add_job(
        ${taskName(folderId)}, json_build_object('trackId', id::text),
        run_at => clock_timestamp(), job_key => key, priority => priority)
      from chosen
      where key not in (select key from graphile_worker.jobs where locked_by is not null and key is not null)`);
  });

const workerLock = workerId => sql`hashtextextended(${workerId}, 0)`;

/** Shows other processes that a worker lives, for as long as this connection does. */
export const holdWorkerLock = (connection, workerId) =>
  connection.run(sql`
    select set_config('tcp_keepalives_idle', '60', false), pg_advisory_lock(${workerLock(workerId)})`);

/** Frees the jobs of workers that died, which graphile-worker would leave locked for four hours. */
export const releaseAbandonedJobs = db =>
  db.run(sql`
    with holders as materialized (
      select distinct locked_by from graphile_worker.jobs where locked_by is not null)
    select graphile_worker.force_unlock_workers(array(
      select locked_by from holders where pg_try_advisory_xact_lock(${workerLock(sql`locked_by`)})))`);

export const findWaitingTrack = (db, folderId, trackId) =>
  db.row(sql`
    select t.id, t.path, t.audio_key as "audioKey", t.duration_ms as "durationMs",
      t.start_second as "startSecond", t.end_second as "endSecond",
      1000 * date_part('epoch', an.retry_at - an.analysed_at) as "lastWaitMs"
    from tracks t ${analysisJoin}
    where t.id = ${trackId} and t.folder_id = ${folderId} and t.available and ${isWaiting}`);
