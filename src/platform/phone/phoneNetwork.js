import isEqual from 'lodash/isEqual.js';
import { createStore } from '../../storage/store.js';

export function watchPhoneNetwork(netInfo) {
  // Left alone, netinfo asks Google every minute whether the internet is there.
  netInfo.configure({
    reachabilityShouldRun: () => false,
    reachabilityUrl: '',
  });
  const network = createStore({ connected: true, metered: false });
  netInfo.addEventListener(({ isConnected, details }) => {
    const latest = {
      connected: isConnected !== false,
      metered: Boolean(details?.isConnectionExpensive),
    };
    if (!isEqual(latest, network.get())) {
      network.set(latest);
    }
  });
  return network;
}
