import { createProgress } from './analysis/progress.js';
import { startAnalysisWorker } from './analysis/queue/analysisWorker.js';
import { openBus } from './database/bus.js';
import { openDatabase } from './database/database.js';
import { migrate } from './database/migrate.js';
import { findFfmpeg } from './ffmpeg/findFfmpeg.js';
import { openMusicDisks } from './files/disks/musicDisks.js';
import { createLog } from './startup/log.js';
import { runCommand, stopOnSignal } from './startup/runCommand.js';
import { readEnvironment, readSettings } from './startup/settings.js';
import { StartupError } from './startup/StartupError.js';

/** Sound analysis without the server: it scans nothing and listens on no port. */
async function startWorker(settings, log) {
  const { databaseUrl, musicDir, demoMusicDir, extraMusicDirs } = settings;
  if (![musicDir, demoMusicDir, ...extraMusicDirs].some(Boolean)) {
    throw new StartupError(
      "MUSIC_DIR is not set. Set it to where this machine has the server's music.",
    );
  }
  const ffmpegPath = await findFfmpeg(settings, createLog('error'));
  if (!ffmpegPath) {
    throw new StartupError(
      `A worker needs ffmpeg (tried "${settings.ffmpegPath}"). Install it or set FFMPEG_PATH.`,
    );
  }
  await migrate(databaseUrl, log);
  const db = openDatabase(databaseUrl, log);
  const bus = await openBus(databaseUrl, log);
  const disks = openMusicDisks(log);
  const worker = startAnalysisWorker({
    db,
    bus,
    log,
    settings,
    disks,
    ffmpegPath,
    progress: createProgress(db),
  });
  return {
    async close() {
      await worker.close();
      disks.close();
      await Promise.all([bus.close(), db.close()]);
    },
  };
}

await runCommand(async () => {
  const log = createLog();
  stopOnSignal(await startWorker(readSettings(readEnvironment()), log), log);
  log.info('The Woodnote worker is running');
});
