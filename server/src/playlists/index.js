import { registerEntryRoutes } from './entryRoutes.js';
import { followMarks } from './followMarks.js';
import { registerPlaylistRoutes } from './playlistRoutes.js';
import { createPlaylistViews } from './playlistViews.js';
import { registerPreviewRoutes } from './previewRoutes.js';

export function registerPlaylists(api, { db, bus, log, ruleResolver }) {
  const { filled, viewFor } = createPlaylistViews({ db, ruleResolver });
  registerPlaylistRoutes(api, { db, ruleResolver, filled, viewFor });
  registerEntryRoutes(api, { db, filled, viewFor });
  registerPreviewRoutes(api, { db, ruleResolver });
  api.addHook('onClose', followMarks({ db, bus, log }));
  return { filled, viewFor };
}
