import { DEFAULT_KEEP_OUTS } from '../../protocol/defaultKeepOuts.js';
import { byWaveName } from '../../protocol/savedWaves.js';

/** Routes that remember saved waves and what is let in, for as long as one stand-in runs. */
export function waveChoiceRoutes() {
  const saved = new Map();
  const defaults = Object.keys(DEFAULT_KEEP_OUTS).map(kind => ({
    kind,
    trackCount: 0,
    letIn: false,
    inSeason: false,
  }));
  return {
    'GET /wave/saved': () => ({
      items: [...saved.values()].sort(byWaveName),
      nextCursor: null,
      total: saved.size,
    }),
    'PUT /wave/saved/:id': ({ id, body }) =>
      saved.set(id, { id, ...body }).get(id),
    'DELETE /wave/saved/:id'({ id }) {
      saved.delete(id);
      return null;
    },
    'POST /wave/within': ({ body }) => ({
      trackIds: body.trackIds,
      asksFor: [],
    }),
    'POST /wave/feels': ({ body }) => ({
      items: body.trackIds.map(id => ({ id, feel: {} })),
    }),
    'GET /wave/default-keep-outs': () => ({ items: defaults }),
    ...Object.fromEntries(
      defaults.map(item => [
        `PUT /wave/default-keep-outs/${item.kind}`,
        ({ body }) => {
          item.letIn = body.letIn;
          return null;
        },
      ]),
    ),
  };
}
