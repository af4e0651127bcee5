import { array, object, oneOf, string, text, time } from '../http/schemas.js';
import { albumSchema } from '../library/librarySchemas.js';
import { createSuggestions } from './suggestions.js';

const mixSchema = object({
  kind: oneOf(['genre', 'artist']),
  id: {
    ...string,
    description: "The genre for a wave's rules, or the artist for its seed",
  },
  name: string,
  artistNames: array(string),
  artworkUrls: array(string),
});

const forgottenSchema = {
  ...albumSchema,
  properties: { ...albumSchema.properties, lastPlayedAt: time },
};

export function registerSuggestionRoutes(api, { db }) {
  const suggest = createSuggestions(db);

  api.get('/suggestions', {
    config: { access: 'ownDevice' },
    schema: {
      summary: "Get today's mixes and forgotten favourites",
      querystring: object({}, { timeZone: { ...text(64), default: 'UTC' } }),
      response: {
        200: object({
          mixes: array(mixSchema),
          forgotten: array(forgottenSchema),
        }),
      },
    },
    handler: ({ caller, query }) => suggest(caller, query.timeZone),
  });
}
