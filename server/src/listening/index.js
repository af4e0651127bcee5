import { registerEventRoutes } from './eventRoutes.js';
import { registerHistoryRoutes } from './history/historyRoutes.js';
import { registerMarkRoutes } from './markRoutes.js';

export function registerListening(api, { db }) {
  registerEventRoutes(api, { db });
  registerHistoryRoutes(api, { db });
  registerMarkRoutes(api, { db });
}
