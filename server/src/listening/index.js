import { registerEventRoutes } from './eventRoutes.js';
import { registerHistoryRoutes } from './history/historyRoutes.js';
import { registerMarkRoutes } from './markRoutes.js';

export function registerListening(api, { db, recordKeepOuts }) {
  registerEventRoutes(api, { db, recordKeepOuts });
  registerHistoryRoutes(api, { db });
  registerMarkRoutes(api, { db });
}
