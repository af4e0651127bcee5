import { createAccount } from './account/account.js';
import { createListenerServices } from './listenerServices.js';
import { createSoundSettings } from './playback/sound/soundSettings.js';
import { createSelection } from './selection/selection.js';
import { createAppearance } from './shell/appearance.js';
import { createLanguage } from './shell/language.js';
import { createSheets } from './shell/sheets.js';
import { createTapGuard } from './shell/tapGuard.js';
import { createToasts } from './shell/toasts.js';
import { openSavedData } from './storage/savedData.js';
import { createStore } from './storage/store.js';

/** Wires what belongs to the device. docs/internals/architecture.md describes `platform`. */
export function createServices(platform) {
  const toasts = createToasts();
  const sheets = createSheets();
  const storage = openSavedData(platform.keyValue, () =>
    toasts.show({ text: 'errors:storage_full' }),
  );
  const device = {
    platform,
    storage,
    toasts,
    sheets,
    selection: createSelection(),
    tapGuard: createTapGuard(platform.clock),
    appearance: createAppearance(storage),
    language: createLanguage(storage, platform),
    // True while the TV layout shows.
    isTvLayout: createStore(false),
    isSideQueueOpen: createStore(false),
    // What the open page's PageTint shows, so that the frame can carry it on.
    pageTint: createStore(null),
    soundSettings: createSoundSettings(storage),
  };

  const account = createAccount({
    platform,
    storage,
    toasts,
    createListener: signIn => createListenerServices(device, signIn),
  });
  account.listener.subscribe(sheets.close);
  platform.page?.followSheets(sheets);
  return { ...device, account };
}
