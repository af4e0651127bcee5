import { createDispatcher } from './dispatcher.js';
import { keepDisplayed } from './displays.js';
import { createFocus } from './focus.js';
import { createScreenRequests } from './screenRequests.js';
import { createSnapshot } from './snapshot.js';

/**
 * Joins a phone's watch, widgets, voice, focus and links to the app.
 * Commands come in through one dispatcher, and one snapshot goes out.
 */
export function createCompanions({
  platform: { clock, companions },
  account,
  language,
  storage,
  sheets,
  toasts,
}) {
  const snapshot = createSnapshot({ clock, companions, account, language });
  const focus = createFocus({ companions, account, storage });
  const screens = createScreenRequests({ account, sheets });
  keepDisplayed(companions, snapshot);
  companions.onCommand(
    createDispatcher({ account, toasts, snapshot, focus, screens }),
  );
  return {
    findWatch: companions.findWatch,
    requestedScreen: screens.requested,
    doNotDisturb: focus.doNotDisturb,
  };
}
