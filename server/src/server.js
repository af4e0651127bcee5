import { guardRoutes } from './accounts/access.js';
import { registerAccounts } from './accounts/index.js';
import { renewOwnerInvite } from './accounts/invites.js';
import { createMediaKeys } from './accounts/mediaKeys.js';
import { registerAnalysis } from './analysis/index.js';
import { openBus } from './database/bus.js';
import { openDatabase } from './database/database.js';
import { migrate } from './database/migrate.js';
import { registerDevices } from './devices/index.js';
import { registerDiscovery } from './discovery/index.js';
import { findFfmpeg } from './ffmpeg/findFfmpeg.js';
import { openMusicDisks } from './files/disks/musicDisks.js';
import { refuseOverlap } from './files/refuseOverlap.js';
import { registerHome } from './home/index.js';
import { serveBuiltApp } from './http/builtApp.js';
import { compressAnswers, createHttpServer } from './http/httpServer.js';
import { sweepStoredAnswers } from './http/idempotency.js';
import { registerImports } from './imports/index.js';
import { addArtworkUrls } from './library/artwork/artworkUrls.js';
import { registerLibrary } from './library/index.js';
import { openMusicFolders } from './library/musicFolders.js';
import { createRuleResolver } from './library/rules/ruleResolver.js';
import { registerListening } from './listening/index.js';
import { registerMedia } from './media/index.js';
import { registerParty } from './party/index.js';
import { registerPlaylists } from './playlists/index.js';
import { findIncluded, playlistNames } from './playlists/playlistQueries.js';
import { registerScanner } from './scanner/index.js';
import { watchFolders } from './scanner/watchFolders.js';
import { registerSpeakers } from './speakers/index.js';
import { listen, requireFreePort } from './startup/listen.js';
import { ownAddress } from './startup/ownAddress.js';
import { openServerKey } from './startup/serverKey.js';
import { registerStatusRoutes } from './status/statusRoutes.js';
import { registerSubsonic } from './subsonic/index.js';
import { registerWave } from './wave/index.js';

/** Each area adds its routes, stops its own work as the server closes, and returns what others may call. */
async function registerAreas(
  api,
  { settings, log, db, bus, disks, folders, ffmpegPath, serverKey, watchMusic },
) {
  const mediaKeys = createMediaKeys(serverKey);
  const ruleResolver = createRuleResolver({
    findIncluded,
    // The wave, which comes later, knows each track's mood.
    feelsFor: caller => feelsFor(caller),
  });
  guardRoutes(api, { db, mediaKeys });
  await registerStatusRoutes(api, { db, settings, ffmpegPath });
  registerAccounts(api, { db, settings, mediaKeys, ruleResolver });
  const { scanner } = await registerScanner(api, {
    db,
    bus,
    log,
    settings,
    folders,
    ffmpegPath,
    watchMusic,
  });
  const analysis = registerAnalysis(api, {
    db,
    bus,
    log,
    settings,
    disks,
    ffmpegPath,
  });
  const { sendCover, paging, match } = registerLibrary(api, {
    db,
    log,
    settings,
    disks,
    ffmpegPath,
    scanStatus: scanner.status,
    analysisStatus: analysis.status,
    playlistNames,
    ruleResolver,
  });
  const { sendStream, prepareStream } = registerMedia(api, {
    db,
    bus,
    log,
    settings,
    disks,
    ffmpegPath,
  });
  const { feelsFor, recommender, recordKeepOuts, waves } = registerWave(api, {
    db,
    bus,
    log,
    ruleResolver,
  });
  registerListening(api, { db, recordKeepOuts });
  const { filled, viewFor } = registerPlaylists(api, {
    db,
    bus,
    log,
    ruleResolver,
  });
  registerHome(api, { db, viewFor });
  await registerImports(api, { db, log, settings });
  const sockets = registerDevices(api, {
    db,
    bus,
    log,
    settings,
    mediaKeys,
    filledPlaylist: filled,
  });
  registerParty(api, { db, bus, settings, sockets, mediaKeys, match });
  registerSpeakers(api, {
    db,
    bus,
    log,
    settings,
    ffmpegPath,
    sendCover,
    sendStream,
    prepareStream,
    paging,
    ruleResolver,
    viewFor,
    waves,
    recommender,
  });
  const subsonic = registerSubsonic(api, {
    db,
    log,
    disks,
    folders,
    ffmpegPath,
    serverKey,
    scanner,
    paging,
    match,
    recommender,
    viewFor,
    sendCover,
    sendStream,
  });
  registerDiscovery(api, { db, log, settings });
  return { scanner, analysis, sockets, subsonic };
}

/** Wires the whole server and starts it. */
export async function startServer({
  settings,
  log,
  serveApp = serveBuiltApp,
  watchMusic = watchFolders,
}) {
  // Whatever can refuse the start comes before the first change to the database.
  await Promise.all([requireFreePort(settings), refuseOverlap(settings, log)]);
  const serverKey = await openServerKey(settings, log);
  const [ffmpegPath] = await Promise.all([
    findFfmpeg(settings, log),
    migrate(settings.databaseUrl, log),
  ]);
  const db = openDatabase(settings.databaseUrl, log);
  const bus = await openBus(settings.databaseUrl, log);
  const disks = openMusicDisks(log);
  const folders = await openMusicFolders({ db, disks, settings });
  const resources = {
    settings,
    log,
    db,
    bus,
    folders,
    ffmpegPath,
    disks,
    serverKey,
    watchMusic,
  };

  const app = await createHttpServer({ settings, log });
  const routes = [];
  let areas;
  app.addHook('onClose', () =>
    Promise.all([disks.close(), bus.close(), db.close()]),
  );
  await app.register(
    async api => {
      api.addHook('onRoute', route => routes.push(route));
      api.addHook('preSerialization', async (request, reply, answer) =>
        addArtworkUrls(answer, settings.basePath),
      );
      sweepStoredAnswers(api, { db });
      await compressAnswers(api);
      areas = await registerAreas(api, resources);
    },
    { prefix: '/api' },
  );
  await app.register(areas.subsonic.serve, { prefix: '/rest' });
  await app.register(pages => serveApp(pages, { settings, log }));
  const ownerCode = await renewOwnerInvite(db);
  await listen(app, settings);

  const url = ownAddress(settings, app.server.address().port);
  log.info(`Woodnote is running at ${url}/`);
  if (ownerCode) {
    log.info(`Open this link to become the owner: ${url}/invite/${ownerCode}`);
  }
  const context = { log, db, bus, folders, ...areas };
  return { url, context, routes, close: () => app.close() };
}
