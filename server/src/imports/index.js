import { runPeriodically } from '../http/runPeriodically.js';
import { registerImportRoutes } from './importRoutes.js';
import { createImports } from './imports.js';
import { createJobs } from './process/jobs.js';
import { openUploads } from './uploads.js';

const SWEEP_EVERY_MS = 10 * 60_000;

export async function registerImports(api, { db, log, settings }) {
  const jobs = createJobs({ db, log, databaseUrl: settings.databaseUrl });
  const uploads = openUploads(settings.dataDir);
  const imports = createImports({ db, jobs, uploads });
  api.addHook('onClose', jobs.close);
  runPeriodically(api, SWEEP_EVERY_MS, imports.sweep);
  await registerImportRoutes(api, { db, imports });
}
