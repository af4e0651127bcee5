import isEqual from 'lodash/isEqual.js';
import { createStore } from '../../storage/store.js';

const SAVES_DATA_KEY = 'woodnote-saves-data';

/** Only Chromium on Android tells mobile data from Wi-Fi. Elsewhere the listener does, through `setSavesData`. */
export function watchNetwork(window, keyValue) {
  const { navigator } = window;
  const isHidden = !navigator.connection?.type;
  function read() {
    const savesData = isHidden && keyValue.get(SAVES_DATA_KEY) === 'true';
    const metered = savesData || navigator.connection?.type === 'cellular';
    return { connected: navigator.onLine, metered, savesData };
  }
  const network = createStore(read());
  const update = () => isEqual(read(), network.get()) || network.set(read());

  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  // A move between Wi-Fi and mobile data is told only here, among changes of speed.
  navigator.connection?.addEventListener('change', update);
  keyValue.onOutsideChange(update);

  function setSavesData(savesData) {
    keyValue.set(SAVES_DATA_KEY, String(savesData));
    update();
  }
  return isHidden ? { ...network, setSavesData } : network;
}
