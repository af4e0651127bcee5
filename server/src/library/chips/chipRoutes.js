import { SEARCH_MAX_CHARS } from '../../../../protocol/browsing.js';
import { CHIPS } from '../../../../protocol/rules/chips.js';
import { array, integer, object, oneOf, text } from '../../http/schemas.js';
import { rulesText } from '../librarySchemas.js';

const chip = {
  kind: oneOf(Object.keys(CHIPS.tracks)),
  value: { description: 'A name, a number or true, as the kind has it' },
};

export function registerChipRoutes(api, { db, ruleResolver, chips }) {
  for (const list of Object.keys(CHIPS)) {
    const kinds = Object.keys(CHIPS[list]);
    api.get(`/${list}/chips`, {
      schema: {
        summary: `Count the ${list} that each filter would leave`,
        querystring: object(
          {},
          { rules: rulesText, kind: oneOf(kinds), except: oneOf(kinds) },
        ),
        response: {
          200: object({ chips: array(object({ ...chip, count: integer })) }),
        },
      },
      handler: async ({ caller, query: { rules, kind, except } }) => ({
        chips: await chips.count(list, caller, {
          rules: rules && (await ruleResolver.accept(db, caller, rules)),
          kinds: kind ? [kind] : kinds.filter(each => each !== except),
        }),
      }),
    });
  }

  api.get('/search/chips', {
    schema: {
      summary: 'Find the filters that the words of a search name',
      querystring: object({ q: text(SEARCH_MAX_CHARS) }),
      response: { 200: object({ chips: array(object(chip)) }) },
    },
    handler: async ({ caller, query }) => ({
      chips: await chips.namedIn(caller, query.q),
    }),
  });
}
