import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { boolean, object, oneOf, page, pageQuery } from '../http/schemas.js';
import { indexSchema, offset } from './librarySchemas.js';
import { BROWSED_KINDS, readChoice } from './browsedKinds.js';

export function registerListRoutes(api, { db, ruleResolver, paging }) {
  for (const { name, schema, sorts, ...more } of BROWSED_KINDS) {
    const options = { ...more.options, reverse: boolean };
    const fields = { ...pageQuery, ...options, ...more.pageOptions, offset };

    const choiceOf = request =>
      readChoice({ db, ruleResolver }, sorts, request);

    api.get(`/${name}`, {
      schema: {
        summary: `List ${name}`,
        querystring: object({}, { ...fields, sort: oneOf(sorts) }),
        response: {
          200: object({ ...page(schema).properties, ...more.tally }),
        },
      },
      handler: async request =>
        paging.page(name, request.caller, await choiceOf(request)),
    });

    const indexed = sorts.filter(one => ALPHABETICAL_SORTS.includes(one));
    const sort = { ...oneOf(indexed), default: indexed[0] };
    api.get(`/${name}/index`, {
      schema: {
        summary: `Find where each initial begins in a list of ${name}`,
        querystring: object({}, { ...options, sort }),
        response: { 200: indexSchema },
      },
      handler: async request => ({
        initials: await paging.index(
          name,
          request.caller,
          await choiceOf(request),
        ),
      }),
    });
  }
}
