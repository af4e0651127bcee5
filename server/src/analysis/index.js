import { createProgress } from './progress.js';
import { startAnalysisWorker } from './queue/analysisWorker.js';

export function registerAnalysis(api, context) {
  const progress = createProgress(context.db);
  if (context.settings.analysis && context.ffmpegPath) {
    const worker = startAnalysisWorker(context, progress);
    api.addHook('onClose', () => worker.close());
  }
  return { analysis: { status: progress.status } };
}
