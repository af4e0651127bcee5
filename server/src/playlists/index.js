import { registerEntryRoutes } from './entryRoutes.js';
import { registerPlaylistRoutes } from './playlistRoutes.js';
import { createPlaylistViews } from './playlistViews.js';

export function registerPlaylists(api, { db }) {
  const viewFor = createPlaylistViews(db);
  registerPlaylistRoutes(api, { db, viewFor });
  registerEntryRoutes(api, { db, viewFor });
  return { viewFor };
}
