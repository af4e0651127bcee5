import isEqual from 'lodash/isEqual.js';
import { createStore } from '../../storage/store.js';

export function watchNetwork(window) {
  const { navigator } = window;
  const read = () => ({
    connected: navigator.onLine,
    metered: navigator.connection?.type === 'cellular',
  });
  const network = createStore(read());
  const update = () => isEqual(read(), network.get()) || network.set(read());

  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  // A move between Wi-Fi and mobile data is told only here, among changes of speed.
  navigator.connection?.addEventListener('change', update);
  return network;
}
