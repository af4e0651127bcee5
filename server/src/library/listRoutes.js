import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { between, object, oneOf, page, pageQuery } from '../http/schemas.js';
import { BROWSED_KINDS } from './browsedKinds.js';
import { indexSchema } from './librarySchemas.js';

const offset = between({ min: 0, max: 2 ** 31 - 1, default: 0 });
const sortOf = sorts => ({ ...oneOf(sorts), default: sorts[0] });

export function registerListRoutes(api, { paging }) {
  for (const kind of BROWSED_KINDS) {
    const { name, sorts, options, pageOptions } = kind;
    api.get(
      `/${name}`,
      {
        schema: {
          summary: `List ${name}`,
          querystring: object(
            {},
            {
              ...pageQuery,
              ...options,
              ...pageOptions,
              offset,
              sort: sortOf(sorts),
            },
          ),
          response: { 200: page(kind.schema) },
        },
      },
      ({ caller, query }) => paging.page(kind, caller, query),
    );

    const sort = sortOf(sorts.filter(one => ALPHABETICAL_SORTS.includes(one)));
    api.get(
      `/${name}/index`,
      {
        schema: {
          summary: `Find where each initial begins in a list of ${name}`,
          querystring: object({}, { ...options, sort }),
          response: { 200: indexSchema },
        },
      },
      async ({ caller, query }) => ({
        initials: await paging.index(kind, caller, query),
      }),
    );
  }
}
