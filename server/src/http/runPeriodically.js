import { logUnlessOutage } from '../database/database.js';

/** Runs a task before the server listens, and then regularly until it stops. */
export function runPeriodically(api, everyMs, task) {
  const attempt = async () => {
    await task().catch(error => logUnlessOutage(api.log, error));
  };
  const timer = setInterval(attempt, everyMs);
  api.addHook('onReady', attempt);
  api.addHook('onClose', async () => clearInterval(timer));
}
