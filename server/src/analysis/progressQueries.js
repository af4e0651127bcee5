import sql, { raw } from 'sql-template-tag';
import { joinAnalysis } from '../library/trackQueries.js';
import { ANALYSIS_VERSION } from './analysisVersion.js';

export const isWaiting = sql`
  coalesce(an.retry_at <= now(), an.version < ${raw(String(ANALYSIS_VERSION))}, true)`;

/** Each folder that has held music, with a `revision` that grows as its tracks change. */
export const findFolderRevisions = db =>
  db.rows(
    sql`
      select f.id, f.kind, f.path, revision
      from music_folders f join folder_totals on folder_id = f.id
      where f.in_use order by f.id`,
    'analysis-folders',
  );

const isRecent = sql`an.analysed_at > now() - interval '5 minutes' and an.failure is null`;

/** `waitingMs` and `recentMs` are lengths of music: what waits, and what was analysed in the last `elapsedMs`. */
export const countProgress = (db, folderId) =>
  db.row(sql`
    select count(*)::integer as total, count(*) filter (where ${isWaiting})::integer as waiting,
      1000 * date_part('epoch', min(an.retry_at) - now()) as "retryInMs",
      sum(t.duration_ms) filter (where ${isWaiting})::float8 as "waitingMs",
      count(*) filter (where ${isRecent})::integer as recent,
      sum(t.duration_ms) filter (where ${isRecent})::float8 as "recentMs",
      1000 * date_part('epoch', now() - min(an.analysed_at) filter (where ${isRecent})) as "elapsedMs"
    from tracks t ${joinAnalysis}
    where t.available and t.folder_id = ${folderId}`);
