import { registerArtworkRoutes } from './artwork/artworkRoutes.js';
import { createCovers } from './artwork/covers.js';
import { registerChipRoutes } from './chips/chipRoutes.js';
import { createChips } from './chips/chips.js';
import { createDirectories } from './directories/directories.js';
import { registerDirectoryRoutes } from './directories/directoryRoutes.js';
import { createLibraryCaches } from './factCache.js';
import { registerItemRoutes } from './itemRoutes.js';
import { registerListRoutes } from './listRoutes.js';
import { createPaging } from './paging.js';
import { createSearch } from './search/search.js';
import { registerSearchRoutes } from './search/searchRoutes.js';
import { createVocabularies } from './search/vocabularies.js';
import { registerSummaryRoutes } from './summaryRoutes.js';

export function registerLibrary(
  api,
  {
    db,
    log,
    settings,
    disks,
    ffmpegPath,
    scanStatus,
    analysisStatus,
    playlistNames,
    ruleResolver,
  },
) {
  const cacheFor = createLibraryCaches();
  const paging = createPaging({ db, ruleResolver, cacheFor });
  const chips = createChips({ db, ruleResolver, cacheFor });
  const vocabularies = createVocabularies({ db, log, scanStatus });
  const { match, search } = createSearch({ db, vocabularies, playlistNames });
  const { sendCover, sendColour, close } = createCovers({
    db,
    log,
    disks,
    dataDir: settings.dataDir,
  });
  api.addHook('onClose', close);
  registerSummaryRoutes(api, {
    db,
    ffmpegPath,
    scanStatus,
    analysisStatus,
    vocabularies,
  });
  registerListRoutes(api, { db, ruleResolver, paging });
  registerChipRoutes(api, { db, ruleResolver, chips });
  registerDirectoryRoutes(api, { directories: createDirectories({ db }) });
  registerItemRoutes(api, { db, log, disks, ffmpegPath });
  registerSearchRoutes(api, { search });
  registerArtworkRoutes(api, { sendCover, sendColour });
  return { sendCover, paging, match };
}
