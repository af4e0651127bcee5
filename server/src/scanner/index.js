import { createScanner } from './scanner.js';
import { registerScanRoutes } from './scanRoutes.js';

export async function registerScanner(
  api,
  { db, bus, log, settings, folders, ffmpegPath, watchMusic },
) {
  const scanner = createScanner({
    db,
    bus,
    log,
    settings,
    folders,
    ffmpegPath,
    matchesDisk: snapshot => watch.matchesDisk(snapshot),
  });
  const watch = watchMusic({
    folders,
    log,
    dataDir: settings.dataDir,
    intervalMs: settings.scanEveryMs,
    onChange: scanner.noteChange,
  });
  api.addHook('onClose', () => Promise.all([watch.close(), scanner.close()]));
  registerScanRoutes(api, { db, scanner });
  await scanner.start();
  return { scanner };
}
