import {
  boolean,
  nothing,
  object,
  page,
  string,
  uuid,
} from '../http/schemas.js';
import { pageOf, shortListQuery } from '../http/shortList.js';
import {
  commandSchema,
  reportSchema,
  wishSchema,
} from './casts/castSchemas.js';
import { listSpeakers } from './speakerQueries.js';

const config = { access: 'member' };
const params = object({ id: uuid });
const speakerPage = page(
  object({ id: uuid, name: string, model: string, inUse: boolean }),
);
// In the API, a cast's last command is its `wish`.
const castSchema = object({ id: uuid, wish: wishSchema });
const describeCast = ({ id, command }) => ({ id, wish: command });

export function registerSpeakerRoutes(api, { db, casts, lookForSpeakers }) {
  api.get('/speakers', {
    config,
    schema: {
      summary: 'List the speakers that have just answered, and look for more',
      querystring: shortListQuery,
      response: {
        200: object({ ...speakerPage.properties, searches: boolean }),
      },
    },
    async handler({ query }) {
      lookForSpeakers?.();
      return {
        ...pageOf(await listSpeakers(db), query),
        searches: Boolean(lookForSpeakers),
      };
    },
  });

  api.post('/casts', {
    config,
    schema: {
      summary: 'Take a speaker for this device, from whoever has it',
      body: object({ speakerId: uuid }),
      response: { 201: castSchema },
    },
    handler: async ({ caller, body }, reply) =>
      reply
        .code(201)
        .send(describeCast(await casts.begin(caller, body.speakerId))),
  });

  api.get('/casts/:id', {
    config,
    schema: {
      summary: 'Learn what the speaker has played, and where it is',
      params,
      response: { 200: reportSchema },
    },
    handler: request => casts.report(request.caller, request.params.id),
  });

  api.put('/casts/:id', {
    config,
    schema: {
      summary: 'Say what the speaker is to play',
      params,
      body: commandSchema,
      response: { 200: reportSchema },
    },
    handler: request =>
      casts.command(request.caller, request.params.id, request.body),
  });

  api.post('/casts/:id/rejoin', {
    config,
    schema: {
      summary: 'Take up a cast after the app has restarted, under a new id',
      params,
      response: { 200: castSchema },
    },
    handler: async request =>
      describeCast(await casts.rejoin(request.caller, request.params.id)),
  });

  api.delete('/casts/:id', {
    config,
    schema: {
      summary: 'Stop the speaker and let go of it',
      params,
      response: { 204: nothing },
    },
    async handler(request, reply) {
      await casts.leave(request.caller, request.params.id);
      return reply.code(204).send();
    },
  });
}
