import { registerDeviceRoutes } from './deviceRoutes.js';
import { trackPresence } from './presence.js';
import { openHub } from './socket/hub.js';
import { relayTransfers } from './transfers.js';
import { registerTvRoutes } from './tv/tvRoutes.js';

export function registerDevices(api, context) {
  const sockets = openHub(api, context);
  const presence = trackPresence(api, { ...context, sockets });
  relayTransfers({ ...context, sockets });
  registerDeviceRoutes(api, { ...context, presence });
  registerTvRoutes(api, context);
  return { sockets };
}
