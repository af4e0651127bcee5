import { boolean, object, string } from '../http/schemas.js';
import { SERVER_VERSION } from '../startup/serverVersion.js';
import { findServerId } from './statusQueries.js';

export async function registerStatusRoutes(api, { db, settings, ffmpegPath }) {
  const identity = {
    id: await findServerId(db),
    name: settings.serverName,
    version: SERVER_VERSION,
    demo: settings.demoMusicDir !== null,
    converts: ffmpegPath !== null,
  };

  api.get('/ping', {
    config: { access: 'public' },
    schema: {
      summary: 'Identify this server',
      response: {
        200: object({
          id: string,
          name: string,
          version: string,
          demo: boolean,
          converts: boolean,
        }),
      },
    },
    handler: () => identity,
  });

  api.get('/health', {
    config: { access: 'public' },
    schema: {
      summary:
        'Answer 200 while the database answers and has room, and 503 otherwise',
      response: { 200: object({ status: string }) },
    },
    async handler() {
      await db.checkHealth();
      return { status: 'ok' };
    },
  });
}
