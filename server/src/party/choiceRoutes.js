import { SEARCH_MAX_CHARS } from '../../../protocol/browsing.js';
import { array, object, text } from '../http/schemas.js';
import {
  findIdeas,
  findShownTracks,
  withPartyFolders,
} from './choiceQueries.js';
import { shownTrackSchema } from './partySchemas.js';

const CHOICES = 50;

export function registerChoiceRoutes(api, { db, match }) {
  api.get('/party/tracks', {
    config: { visitors: true },
    schema: {
      summary: 'Find tracks to add to a party or, with no words, get ideas',
      querystring: object({}, { q: text(SEARCH_MAX_CHARS) }),
      response: { 200: object({ tracks: array(shownTrackSchema) }) },
    },
    async handler({ caller, query: { q: words } }) {
      const chooser = await withPartyFolders(db, caller);
      const ids = words
        ? (await match(chooser, words, CHOICES)).tracks
        : await findIdeas(db, chooser, CHOICES);
      return { tracks: await findShownTracks(db, ids) };
    },
  });
}
