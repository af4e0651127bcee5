import { startServer } from '../../src/server.js';
import { createLog } from '../../src/startup/log.js';
import { readSettings } from '../../src/startup/settings.js';
import { watchNothing } from '../support/testServer.js';

/** Another server on the same database. The two share no memory but their code. */
export const startSecondServer = ({ variables }) =>
  startServer({
    settings: readSettings(variables),
    log: createLog('error'),
    watchMusic: watchNothing,
  });
