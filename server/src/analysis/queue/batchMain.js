import { Logger, runMigrations, runOnce } from 'graphile-worker';
import { Piscina } from 'piscina';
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

/** `describeSound` on other threads. It is under half of the work; ffmpeg and this thread do the rest. */
function describeOnThreads(cores) {
  const pool = new Piscina({
    filename: new URL('../describeSound.js', import.meta.url).href,
    name: 'describeSound',
    minThreads: 0,
    maxThreads: Math.ceil(cores / 2),
    idleTimeout: Infinity,
    recordTiming: false,
  });
  return sound =>
    pool.run(sound, {
      // All excerpts lie in one buffer.
      transferList: sound.excerpts
        .slice(0, 1)
        .map(({ samples }) => samples.buffer),
    });
}

async function runBatch({ databaseUrl, ffmpegPath, folders, cores }) {
  const describe = describeOnThreads(cores);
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
        const failure = await analyseTrack(
          { db, ffmpegPath, describe },
          folder,
          track,
        );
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
    // One more, for the track that waits for the disk or the database.
    return runOnce({ ...queue, taskList, concurrency: cores + 1 });
  });
}

// Every ffmpeg inherits this.
lowerPriority();

const { tell: report } = serveParent(async request => {
  await runBatch(request).catch(error => report({ problem: error.message }));
  process.exit();
});
