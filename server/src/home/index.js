import { registerRecentQueueRoutes } from './recentQueueRoutes.js';
import { registerSuggestionRoutes } from './suggestionRoutes.js';

export function registerHome(api, { db, viewFor }) {
  registerRecentQueueRoutes(api, { db, viewFor });
  registerSuggestionRoutes(api, { db });
}
