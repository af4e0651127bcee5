import { DatabaseOutage } from './database/database.js';

/** Does a chore before the server listens, and then regularly until it stops. */
export function repeatChore(api, everyMs, chore) {
  const attempt = async () => {
    await chore().catch(
      error => error instanceof DatabaseOutage || api.log.error(error),
    );
  };
  const timer = setInterval(attempt, everyMs);
  api.addHook('onReady', attempt);
  api.addHook('onClose', async () => clearInterval(timer));
}
