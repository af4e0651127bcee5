import { KEEP_OUT_KINDS } from '../../../../protocol/wave.js';
import {
  libraryId,
  nothing,
  nullable,
  object,
  oneOf,
  page,
  string,
  text,
} from '../../http/schemas.js';
import { keepOut, letBackIn, listKeepOuts } from './keepOuts.js';

const kind = oneOf(KEEP_OUT_KINDS);
const keepOutSchema = object({
  id: string,
  kind,
  target: {
    ...string,
    description: 'An id, or the key that all spellings of a genre share',
  },
  name: string,
  detail: nullable(string),
});

export function registerKeepOutRoutes(api, { db, indexFor }) {
  api.get('/wave/keep-outs', {
    schema: {
      summary: 'List what you keep out of your wave, newest first',
      response: { 200: page(keepOutSchema) },
    },
    handler: ({ caller }) => listKeepOuts(db, caller),
  });

  api.post('/wave/keep-outs', {
    config: { access: 'ownDevice' },
    schema: {
      summary:
        'Keep a track, album or artist (by id) or a genre (by name) out of your wave',
      body: object({ kind, target: text(200) }),
      response: { 200: keepOutSchema },
    },
    handler: ({ caller, body }) => keepOut({ db, indexFor }, caller, body),
  });

  api.delete('/wave/keep-outs/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Let something back into your wave',
      params: object({ id: libraryId }),
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await letBackIn({ db, indexFor }, caller, params.id);
      return reply.code(204).send();
    },
  });
}
