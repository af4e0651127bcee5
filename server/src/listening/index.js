import { registerEventRoutes } from './eventRoutes.js';
import { registerMarkRoutes } from './markRoutes.js';

export function registerListening(api, { db }) {
  registerEventRoutes(api, { db });
  registerMarkRoutes(api, { db });
}
