import { registerCopyRoutes } from './copies/copyRoutes.js';
import { registerDeviceRoutes } from './deviceRoutes.js';
import { trackPresence } from './presence.js';
import { createRelay } from './relay.js';
import { relayChanges } from './relayChanges.js';
import { relayRemoteControl } from './remoteControl.js';
import { openHub } from './socket/hub.js';
import { relayTransfers } from './transfers.js';
import { registerTvRoutes } from './tv/tvRoutes.js';

export function registerDevices(
  api,
  { db, bus, log, settings: { basePath }, mediaKeys, filledPlaylist },
) {
  const sockets = openHub(api, { db, bus, log, basePath });
  const presence = trackPresence(api, { db, bus, sockets });
  relayChanges({ db, bus, sockets });
  const relay = createRelay({ db, sockets });
  relayTransfers(relay, { db, basePath });
  relayRemoteControl(relay);
  registerDeviceRoutes(api, { db, presence });
  registerCopyRoutes(api, { db, filledPlaylist });
  registerTvRoutes(api, { db, mediaKeys });
  return sockets;
}
