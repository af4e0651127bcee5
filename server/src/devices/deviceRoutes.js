import { DEVICE_NAME_MAX } from '../../../protocol/accounts.js';
import {
  TRANSFER_ITEMS_MAX,
  deviceNameProblem,
  tidyDeviceName,
} from '../../../protocol/devices.js';
import { typedField } from '../accounts/accountSchemas.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { Refusal, badRequest, orNotFound } from '../errors.js';
import {
  array,
  libraryId,
  nothing,
  object,
  page,
  uuid,
} from '../http/schemas.js';
import { pageOf, shortListQuery } from '../http/shortList.js';
import { trackSchema } from '../library/librarySchemas.js';
import { findTracks } from '../library/trackQueries.js';
import { onlineDeviceSchema } from './deviceSchemas.js';
import { renameDevice } from './presenceQueries.js';

export function registerDeviceRoutes(api, { db, presence }) {
  api.get('/devices', {
    schema: {
      summary: 'List your devices that are online, with what they play',
      querystring: shortListQuery,
      response: { 200: page(onlineDeviceSchema) },
    },
    handler: async ({ caller, query }) =>
      pageOf(await presence.devicesOf(caller), query),
  });

  api.patch('/devices/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Rename one of your devices',
      params: object({ id: uuid }),
      body: object({ name: typedField }),
      response: { 204: nothing },
    },
    async handler({ caller: { userId }, params, body }, reply) {
      const problem = deviceNameProblem(body.name);
      if (problem) {
        throw badRequest(`Use 1 to ${DEVICE_NAME_MAX} characters`, problem);
      }
      const device = { userId, sessionId: params.id };
      orNotFound(
        await renameDevice(db, device, tidyDeviceName(body.name)),
        'Device',
      );
      await presence.announce(userId);
      await notifyDevices(db, 'sessions', { userId });
      return reply.code(204).send();
    },
  });

  api.post('/tracks/lookup', {
    schema: {
      summary: 'Get many tracks by id, without those that you cannot see',
      body: object({ ids: array(libraryId, { maxItems: TRANSFER_ITEMS_MAX }) }),
      response: { 200: object({ tracks: array(trackSchema) }) },
    },
    handler: async ({ caller, body }) => ({
      tracks: await findTracks(db, caller, body.ids),
    }),
  });

  // An upgrade never gets here, so whoever does has lost it on the way.
  api.get('/socket', {
    config: { access: 'public' },
    schema: { summary: 'The WebSocket for presence, transfers and parties' },
    handler() {
      throw new Refusal(
        426,
        'upgrade_needed',
        'This is a WebSocket. A proxy must pass on the Upgrade and Connection headers',
        { upgrade: 'websocket' },
      );
    },
  });
}
