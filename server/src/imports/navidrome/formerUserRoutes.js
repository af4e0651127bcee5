import { runPeriodically } from '../../http/runPeriodically.js';
import {
  integer,
  nothing,
  nullable,
  object,
  page,
  string,
  uuid,
} from '../../http/schemas.js';
import { pageOf, shortListQuery } from '../../http/shortList.js';
import { findFormerUsers } from './formerUserQueries.js';
import { createFormerUsers } from './formerUsers.js';

const SWEEP_EVERY_MS = 10 * 60_000;
const config = { access: 'owner' };

const userSchema = object({
  id: string,
  name: string,
  totals: object({ plays: integer, likes: integer, playlists: integer }),
  memberId: nullable(string),
});

export function registerFormerUserRoutes(api, { db, imports }) {
  const formerUsers = createFormerUsers({ db, imports });
  runPeriodically(api, SWEEP_EVERY_MS, formerUsers.sweep);

  api.get('/imports/navidrome-users', {
    config,
    schema: {
      summary:
        'List the users of the Navidrome database that was uploaded last',
      querystring: shortListQuery,
      response: { 200: page(userSchema) },
    },
    handler: async ({ query }) => pageOf(await findFormerUsers(db), query),
  });

  api.put('/imports/navidrome-users/:id', {
    config,
    schema: {
      summary:
        "Hand a Navidrome user's data to a member, who gets its preview, or to nobody",
      params: object({ id: uuid }),
      body: object({ memberId: nullable(uuid) }),
      response: { 204: nothing },
    },
    async handler({ params, body }, reply) {
      await formerUsers.handOver(params.id, body.memberId);
      return reply.code(204).send();
    },
  });

  api.delete('/imports/navidrome-users', {
    config,
    schema: {
      summary: 'Forget those users. Previews that were handed over stay',
      response: { 204: nothing },
    },
    async handler(request, reply) {
      await formerUsers.forget();
      return reply.code(204).send();
    },
  });
}
