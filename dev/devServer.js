import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../server/src/database/database.js';
import { migrate } from '../server/src/database/migrate.js';
import { notFound } from '../server/src/errors.js';
import { warnOfMissingCodecs } from '../server/src/ffmpeg/missingCodecs.js';
import { startServer } from '../server/src/server.js';
import { createLog } from '../server/src/startup/log.js';
import { runCommand, stopOnSignal } from '../server/src/startup/runCommand.js';
import {
  readEnvironment,
  readSettings,
} from '../server/src/startup/settings.js';
import { addTestLogin } from './addTestLogin.js';
import { ensureDevDatabase } from './databases.js';
import {
  DEMO_MUSIC_DIR,
  composeDemoMusic,
} from './demoMusic/composeDemoMusic.js';
import { addMadeUpYear } from './madeUpYear/addMadeUpYear.js';
import { SAMPLE_MUSIC_DIR, copyDemoToSampleMusic } from './sampleMusic.js';
import { TEST_LOGINS, TEST_LOGIN_HINT } from './testLogins.js';
import { createViteApp } from './viteApp.js';

async function serveFromSource(app, { settings }) {
  const vite = await createViteApp(app.server, settings.basePath);
  app.addHook('preClose', vite.close);
  app.get('/*', (request, reply) => {
    if (request.url.startsWith('/api/')) {
      throw notFound();
    }
    reply.hijack();
    vite.handle(
      Object.assign(request.raw, { url: request.originalUrl }),
      reply.raw,
    );
  });
}

async function addTestLogins(databaseUrl, log) {
  await migrate(databaseUrl, log);
  const db = openDatabase(databaseUrl, log);
  await Promise.all(TEST_LOGINS.map(login => addTestLogin(db, login)));
  await db.close();
}

await runCommand(async () => {
  const log = createLog();
  const given = readEnvironment();
  const settings = readSettings({
    ...given,
    DATABASE_URL: await ensureDevDatabase(),
    // Apart from a real server's caches, whose ids mean other tracks.
    DATA_DIR: fileURLToPath(new URL('.cache/data', import.meta.url)),
    KEY_FILE: fileURLToPath(new URL('.cache/key', import.meta.url)),
    MUSIC_DIR: given.MUSIC_DIR || SAMPLE_MUSIC_DIR,
    DEMO_MUSIC_DIR,
    // The test logins are public knowledge, so nothing listens beyond this machine.
    HOST: '127.0.0.1',
    DISCOVERY: 'off',
  });
  for (const folder of [DEMO_MUSIC_DIR, SAMPLE_MUSIC_DIR]) {
    await mkdir(folder, { recursive: true });
  }
  const demo = composeDemoMusic();
  await addTestLogins(settings.databaseUrl, log);
  const server = await startServer({
    settings,
    log,
    serveApp: serveFromSource,
  });
  stopOnSignal(server, log);
  log.info(TEST_LOGIN_HINT);
  await warnOfMissingCodecs(settings, log);

  for (const stage of [demo.firstAlbum, demo.everything]) {
    await stage;
    await copyDemoToSampleMusic();
    await server.context.scanner.noteChange();
  }
  if (!given.MUSIC_DIR) {
    await addMadeUpYear(server.context, 'owner');
    log.info('"owner" has a made-up year of listening; "member" has none.');
  }
});
