import {
  nothing,
  object,
  page,
  string,
  text,
  time,
  uuid,
} from '../../http/schemas.js';
import { pageOf, shortListFields } from '../../http/shortList.js';
import { heldSettingsFields } from '../waveSchemas.js';
import { listSavedWaves, removeSavedWave, saveWave } from './savedWaves.js';

const params = object({ id: uuid });
const settings = object({}, heldSettingsFields);
const savedWaveSchema = object({
  id: string,
  name: string,
  settings,
  updatedAt: time,
});

export function registerSavedWaveRoutes(api, { db, accepted }) {
  api.get('/wave/saved', {
    schema: {
      summary: 'List your saved waves, by name',
      querystring: object({}, shortListFields),
      response: { 200: page(savedWaveSchema) },
    },
    handler: async ({ caller, query }) =>
      pageOf(await listSavedWaves(db, caller), query),
  });

  api.put('/wave/saved/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Save a wave under an id of your choosing, or change it',
      params,
      body: object({ name: text(1000), settings }),
      response: { 200: savedWaveSchema },
    },
    handler: async ({ caller, params: { id }, body }) =>
      saveWave(db, caller, {
        id,
        name: body.name,
        settings: await accepted(caller, body.settings),
      }),
  });

  api.delete('/wave/saved/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Delete a saved wave, if it is still there',
      params,
      response: { 204: nothing },
    },
    async handler({ caller, params: { id } }, reply) {
      await removeSavedWave(db, caller, id);
      return reply.code(204).send();
    },
  });
}
