import { runPeriodically } from '../http/runPeriodically.js';
import { registerFormerServerRoutes } from './formerServer/formerServerRoutes.js';
import { registerImportRoutes } from './importRoutes.js';
import { createImports } from './imports.js';
import { registerFormerUserRoutes } from './navidrome/formerUserRoutes.js';
import { registerOfferRoutes } from './offer/offerRoutes.js';
import { createJobs } from './process/jobs.js';
import { registerTagRoutes } from './tags/tagRoutes.js';
import { openUploads } from './uploads.js';

const SWEEP_EVERY_MS = 10 * 60_000;

export async function registerImports(api, { db, log, settings }) {
  const jobs = createJobs({ db, log, databaseUrl: settings.databaseUrl });
  const uploads = openUploads(settings.dataDir);
  const imports = createImports({ db, jobs, uploads });
  api.addHook('onClose', jobs.close);
  runPeriodically(api, SWEEP_EVERY_MS, imports.sweep);
  await registerImportRoutes(api, { db, imports });
  registerFormerServerRoutes(api, { db, imports });
  registerFormerUserRoutes(api, { db, imports });
  registerTagRoutes(api, { db, imports });
  registerOfferRoutes(api, { db });
}
