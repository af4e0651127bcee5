import { array, integer, object, string } from '../http/schemas.js';
import { rulesText, trackSchema } from '../library/librarySchemas.js';
import {
  findRunningCounts,
  selectTrackIds,
} from '../library/rules/selectionQueries.js';
import { findArtworks, listEntries, measureEntries } from './entryQueries.js';

const FIRST_TRACKS = { offset: 0, limit: 50 };

export function registerPreviewRoutes(api, { db, ruleResolver }) {
  api.get('/playlists/preview', {
    schema: {
      summary: 'See what a smart playlist with these rules would hold',
      querystring: object({ rules: rulesText }),
      response: {
        200: object({
          items: array(trackSchema),
          trackCount: integer,
          artistCount: integer,
          durationMs: integer,
          sizeBytes: integer,
          artworkUrls: array(string),
          runningCounts: {
            ...array(integer),
            description:
              'How many tracks fit the first rule, the first two, and so on',
          },
        }),
      },
    },
    async handler({ caller, query }) {
      const rules = await ruleResolver.accept(db, caller, query.rules);
      const scope = await ruleResolver.scopeOf(db, caller, rules);
      const [chosenIds, runningCounts] = await Promise.all([
        selectTrackIds(db, rules, scope),
        findRunningCounts(db, rules, scope),
      ]);
      const [items, artworks, measures] = await Promise.all([
        listEntries(db, caller, { chosenIds }, FIRST_TRACKS),
        findArtworks(db, caller, { chosenIds }),
        measureEntries(db, caller, { chosenIds }),
      ]);
      return { items, artworks, ...measures, runningCounts };
    },
  });
}
