import { openConnection } from './account/connection.js';
import { persistQueries } from './api/persistQueries.js';
import { watchDevices } from './devices/devices.js';
import { createParty } from './devices/party/party.js';
import {
  createPlayerInCharge,
  playerForFeeds,
} from './devices/remote/playerInCharge.js';
import { createRemote } from './devices/remote/remote.js';
import { createSpeakers } from './devices/speakers/speakers.js';
import { createTransfers } from './devices/transfer/transfers.js';
import { createDownloads } from './downloads/downloads.js';
import { createRecentQueues } from './home/recentQueues.js';
import { SAVED_CHOICES } from './imports/choices.js';
import { dropWithdrawn } from './library/dropWithdrawn.js';
import { createLibrary } from './library/library.js';
import { librarySource } from './library/librarySource.js';
import { createLikes } from './listening/likes.js';
import { createMarks } from './listening/marks.js';
import { createMoodCorrections } from './listening/moodCorrections.js';
import { createOutbox } from './listening/outbox.js';
import { createPlayer } from './playback/player.js';
import { createPlaylists } from './playlists/playlists.js';
import { toastsUntil } from './shell/toasts.js';
import { openTables } from './storage/table.js';
import { steerRemoteWave } from './wave/playingWave.js';
import { createWave } from './wave/wave.js';

/** Wires what lives for one sign-in. Each service stops itself when `signal` aborts. */
export function createListenerServices(device, signIn) {
  const { platform, soundSettings } = device;
  const { serverId, session } = signIn;
  const { user } = session.get();
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const toasts = toastsUntil(signal, device.toasts);
  const storage = device.storage.scope(serverId).scope(user.id);
  const tables = openTables({ platform, serverId, user, toasts, signal });
  const connection = openConnection({ platform, signIn, signal });
  const { server, api, queryClient, reachability, messages, changes } =
    connection;
  persistQueries({ queryClient, storage, signal });

  const outbox = createOutbox({
    platform,
    api,
    storage,
    tables,
    reachability,
    toasts,
    signal,
  });
  const marks = createMarks({ platform, api, tables, outbox, changes });
  const likes = createLikes({ marks });
  const moodCorrections = createMoodCorrections({
    platform,
    api,
    tables,
    outbox,
    changes,
    toasts,
  });
  outbox.onDelivered(changes.poll);
  const downloads = createDownloads({
    platform,
    api,
    server,
    user,
    storage,
    tables,
    reachability,
    messages,
    changes,
    outbox,
    marks,
    toasts,
    signal,
  });
  const ownPlayer = createPlayer({
    platform,
    api,
    server,
    storage,
    soundSettings,
    reachability,
    outbox,
    marks,
    likes,
    downloads,
    toasts,
    signal,
  });
  const thisDevice = {
    platform,
    api,
    storage,
    session,
    messages,
    player: ownPlayer,
    toasts,
    signal,
  };
  const devices = watchDevices(thisDevice);
  const transfers = createTransfers({ ...thisDevice, devices });
  const remote = createRemote({ ...thisDevice, devices, transfers });
  const player = createPlayerInCharge({
    own: ownPlayer,
    remote,
    likes,
    signal,
  });
  const fedPlayer = playerForFeeds(ownPlayer, player);
  const wave = createWave({
    platform,
    api,
    queryClient,
    storage,
    tables,
    reachability,
    changes,
    outbox,
    marks,
    moodCorrections,
    downloads,
    player: fedPlayer,
    toasts,
    signal,
  });
  steerRemoteWave({ remote, outbox });
  const library = createLibrary({
    platform,
    storage,
    source: librarySource({ api, queryClient, marks, downloads }),
    downloads,
    marks,
    likes,
    player: fedPlayer,
    toasts,
  });
  dropWithdrawn({ api, changes, player: ownPlayer, downloads, toasts });

  return {
    ...device,
    ...connection,
    key: platform.createId(),
    signal,
    close: () => lifetime.abort(),
    user,
    storage,
    toasts,
    outbox,
    marks,
    likes,
    moodCorrections,
    downloads,
    player,
    ownPlayer,
    wave,
    library,
    playlists: createPlaylists({
      platform,
      api,
      user,
      queryClient,
      library,
      downloads,
      toasts,
    }),
    recentQueues: createRecentQueues({
      platform,
      api,
      queryClient,
      storage,
      reachability,
      library,
      player: fedPlayer,
      toasts,
      signal,
    }),
    importChoices: storage.store('import-choices', SAVED_CHOICES),
    devices,
    transfers,
    remote,
    party: createParty({
      platform,
      api,
      storage,
      session,
      messages,
      reachability,
      player: ownPlayer,
      remote,
      waveFeed: wave.feed,
      toasts,
      signal,
    }),
    speakers: createSpeakers({
      soundSettings,
      platform,
      api,
      storage,
      reachability,
      player: ownPlayer,
      transfers,
      toasts,
      signal,
    }),
  };
}
