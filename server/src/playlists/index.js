import { registerEntryRoutes } from './entryRoutes.js';
import { followMarks } from './followMarks.js';
import { registerPlaylistRoutes } from './playlistRoutes.js';
import { createPlaylistViews } from './playlistViews.js';
import { registerPreviewRoutes } from './previewRoutes.js';

export function registerPlaylists(api, { db, bus, log, ruleBook }) {
  const { filled, viewFor } = createPlaylistViews({ db, ruleBook });
  registerPlaylistRoutes(api, { db, ruleBook, filled, viewFor });
  registerEntryRoutes(api, { db, filled, viewFor });
  registerPreviewRoutes(api, { db, ruleBook });
  api.addHook('onClose', followMarks({ db, bus, log }));
  return { filled, viewFor };
}
