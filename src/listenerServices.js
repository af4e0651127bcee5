import { openConnection } from './account/connection.js';
import { keepAnswersSaved } from './api/persistQueries.js';
import { watchDevices } from './devices/devices.js';
import { createParty } from './devices/party/party.js';
import { createSpeakers } from './devices/speakers/speakers.js';
import { createTransfers } from './devices/transfer/transfers.js';
import { createDownloads } from './downloads/downloads.js';
import { createLibrary } from './library/library.js';
import { createPlaylists } from './playlists/playlists.js';
import { createPlayer } from './playback/player.js';
import { toastsUntil } from './shell/toasts.js';
import { createLikes } from './listening/likes.js';
import { createOfflineWave } from './wave/offlineWave.js';
import { createOutbox } from './listening/outbox.js';
import { createWave } from './wave/wave.js';

// In order: each is handed the device's services, the connection, and those before it.
const PARTS = {
  savedAnswers: keepAnswersSaved,
  outbox: createOutbox,
  likes: createLikes,
  api: ({ api, likes }) => likes.learningFrom(api),
  downloads: createDownloads,
  player: createPlayer,
  offlineWave: createOfflineWave,
  wave: createWave,
  library: createLibrary,
  devices: watchDevices,
  transfers: createTransfers,
  party: createParty,
  playlists: createPlaylists,
  speakers: createSpeakers,
};

/** Wires what lives for one sign-in. Each part stops itself when `signal` aborts. */
export function createListenerServices(device, signIn) {
  const lifetime = new AbortController();
  const { user } = signIn.session.get();
  const listener = {
    ...device,
    ...openConnection({
      ...signIn,
      platform: device.platform,
      signal: lifetime.signal,
    }),
    key: device.platform.createId(),
    user,
    storage: device.storage.scope(signIn.serverId).scope(user.id),
    toasts: toastsUntil(lifetime.signal, device.toasts),
    signal: lifetime.signal,
    close: () => lifetime.abort(),
  };
  for (const [name, create] of Object.entries(PARTS)) {
    listener[name] = create(listener);
  }
  return listener;
}
