import { DEFAULT_KEEP_OUTS } from '../../../../protocol/defaultKeepOuts.js';
import { WITHIN_TRACKS_MAX } from '../../../../protocol/wave.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nothing,
  object,
  oneOf,
  string,
} from '../../http/schemas.js';
import { rulesSchema } from '../waveSchemas.js';

const kind = oneOf(Object.keys(DEFAULT_KEEP_OUTS));

export function registerBoundRoutes(api, { bounds, accepted }) {
  api.get('/wave/default-keep-outs', {
    schema: {
      summary:
        'Count what a wave leaves out unless it is asked for: spoken word, and Christmas music out of season',
      response: {
        200: object({
          items: array(
            object({
              kind,
              trackCount: integer,
              letIn: boolean,
              inSeason: boolean,
            }),
          ),
        }),
      },
    },
    handler: async ({ caller }) => ({
      items: await bounds.listDefaults(caller),
    }),
  });

  api.put('/wave/default-keep-outs/:kind', {
    config: { access: 'ownDevice' },
    schema: {
      summary:
        'Let spoken word or Christmas music into all your waves, or stop doing so',
      params: object({ kind }),
      body: object({ letIn: boolean }),
      response: { 204: nothing },
    },
    async handler({ caller, params, body }, reply) {
      await bounds.setLetIn(caller, params.kind, body.letIn);
      return reply.code(204).send();
    },
  });

  api.post('/wave/within', {
    schema: {
      summary:
        'Find which of some tracks lie within the rules of a wave, to keep to them offline',
      body: object({
        rules: rulesSchema,
        trackIds: array(libraryId, { maxItems: WITHIN_TRACKS_MAX }),
      }),
      response: {
        200: object({ trackIds: array(string), asksFor: array(kind) }),
      },
    },
    handler: async ({ caller, body }) =>
      bounds.within(caller, await accepted(caller, body)),
  });
}
