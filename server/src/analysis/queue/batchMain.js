import { availableParallelism } from 'node:os';
import { Logger, runMigrations, runOnce } from 'graphile-worker';
import { DatabaseOutage, openDatabase } from '../../database/database.js';
import { lowerPriority } from '../../lowerPriority.js';
import { serveParent } from '../../processes/serveParent.js';
import { analyseTrack } from './analyseTrack.js';
import {
  findWaitingTrack,
  holdWorkerLock,
  queueWaitingTracks,
  releaseAbandonedJobs,
  taskName,
} from './jobQueries.js';

/** The queue is kept short, so that music added meanwhile soon has its turn. */
const BATCH_TRACKS = 300;
/** Each ffmpeg has a core of its own, and this process can keep up with three. */
const CONCURRENCY = Math.min(3, Math.ceil(availableParallelism() / 2));

const logger = new Logger(() => (level, message) => {
  if (level === 'error') {
    report({ problem: message });
  }
});

// That is no failure of the job, and a new batch begins when the database is back.
function endOnOutage(error) {
  if (error instanceof DatabaseOutage) {
    process.exit();
  }
  throw error;
}

async function runBatch({ databaseUrl, ffmpegPath, folders }) {
  const db = openDatabase(databaseUrl, logger);
  const queue = { pgPool: db.pool, logger, noHandleSignals: true };
  await runMigrations(queue);
  await releaseAbandonedJobs(db);
  for (const folder of folders) {
    await queueWaitingTracks(db, folder.id, BATCH_TRACKS);
  }

  await db.withConnection(connection => {
    // Without its lock, this worker's jobs are anyone's.
    connection.client.once('error', () => process.exit());
    let workerLock;
    async function runJob(folder, trackId, job) {
      workerLock ??= holdWorkerLock(connection, job.locked_by);
      await workerLock;
      const track = await findWaitingTrack(db, folder.id, trackId);
      if (track) {
        const failure = await analyseTrack({ db, ffmpegPath }, folder, track);
        await report({
          trackId,
          problem: failure && `${track.path}: ${failure}`,
        });
      }
    }
    const taskList = Object.fromEntries(
      folders.map(folder => [
        taskName(folder.id),
        ({ trackId }, { job }) =>
          runJob(folder, trackId, job).catch(endOnOutage),
      ]),
    );
    return runOnce({ ...queue, taskList, concurrency: CONCURRENCY });
  });
}

// Every ffmpeg inherits this.
lowerPriority();

const { tell: report } = serveParent(async request => {
  await runBatch(request).catch(error => report({ problem: error.message }));
  process.exit();
});
