import { registerArtworkRoutes } from './artwork/artworkRoutes.js';
import { registerItemRoutes } from './itemRoutes.js';
import { registerListRoutes } from './listRoutes.js';
import { registerLyricsRoutes } from './lyrics/lyricsRoutes.js';
import { registerSearchRoutes } from './search/searchRoutes.js';
import { createVocabularies } from './search/vocabularies.js';
import { registerSummaryRoutes } from './summaryRoutes.js';

export function registerLibrary(api, context) {
  const vocabularies = createVocabularies(context);
  registerSummaryRoutes(api, { ...context, vocabularies });
  registerListRoutes(api, context);
  registerItemRoutes(api, context);
  registerSearchRoutes(api, { ...context, vocabularies });
  registerArtworkRoutes(api, context);
  registerLyricsRoutes(api, context);
}
