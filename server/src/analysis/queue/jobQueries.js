import sql from 'sql-template-tag';
import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { joinAnalysis } from '../../library/trackQueries.js';
import { isWaiting } from '../progressQueries.js';

/** Each folder has its own kind of job, so that a worker takes only what it can read. */
export const taskName = folderId => `analyse-folder-${folderId}`;

const PLAYS_PER_LIKE = 5;
const GOOD_RATING = 4 * RATING_PER_STAR;

/** How much the household wants each track, counted in plays. */
const favourites = sql`
  select track_id, sum(plays) as plays from (
    select track_id, plays from play_totals where plays > 0
    union all select track_id, ${PLAYS_PER_LIKE} from likes where liked
    union all select track_id, ${PLAYS_PER_LIKE} from track_ratings where rating >= ${GOOD_RATING}
  ) marks group by track_id`;

/**
 * Queues the next of a folder's waiting tracks: first what the household plays and likes, then one
 * from the middle of each album that has none analysed, then whole albums, newest first.
 * Those that an older analysis still serves come after all others, in the same order.
 */
export const queueWaitingTracks = (db, folderId, limit) =>
  db.transaction(async tx => {
    await tx.run(
      sql`select pg_advisory_xact_lock(hashtext('woodnote analysis queue'))`,
    );
    await tx.run(sql`
      with ranked as (
        select t.id, t.album_id, ${isWaiting} as is_waiting, favourite.plays,
          case
            when favourite.plays > 0 then 0
            when count(an.features) over album = 0 and
              row_number() over (album order by ${isWaiting} desc, t.position) =
                count(*) filter (where ${isWaiting}) over album / 2 + 1 then 1
            else 2
          end + case when an.features is null then 0 else 3 end as priority
        from tracks t ${joinAnalysis}
        left join (${favourites}) favourite on favourite.track_id = t.id
        where t.available and t.folder_id = ${folderId}
        window album as (partition by t.album_id)),
      chosen as materialized (
        select id, priority, 'track-' || id as key from ranked
        where is_waiting order by priority, plays desc, album_id desc, id limit ${limit})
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
    from tracks t ${joinAnalysis}
    where t.id = ${trackId} and t.folder_id = ${folderId} and t.available and ${isWaiting}`);
