import { createProgress } from './progress.js';
import { startAnalysisWorker } from './queue/analysisWorker.js';

export function registerAnalysis(
  api,
  { db, bus, log, settings, disks, ffmpegPath },
) {
  const progress = createProgress(db);
  if (settings.analysis && ffmpegPath) {
    const worker = startAnalysisWorker({
      db,
      bus,
      log,
      settings,
      disks,
      ffmpegPath,
      progress,
    });
    api.addHook('onClose', () => worker.close());
  }
  return { status: progress.status };
}
