import { createDispatcher } from './dispatcher.js';
import { keepDisplayed } from './displays.js';
import { createFocus } from './focus.js';
import { createScreenRequests } from './screenRequests.js';
import { createSnapshot } from './snapshot.js';

/**
 * Joins a phone's watch, widgets, voice, focus and links to the app.
 * Commands come in through one dispatcher, and one snapshot goes out.
 */
export function createCompanions(services) {
  const { onCommand, findWatch } = services.platform.companions;
  const snapshot = createSnapshot(services);
  const focus = createFocus(services);
  const screens = createScreenRequests(services);
  keepDisplayed(services.platform.companions, snapshot);
  onCommand(createDispatcher({ ...services, snapshot, focus, screens }));
  return {
    findWatch,
    requestedScreen: screens.requested,
    doNotDisturb: focus.doNotDisturb,
  };
}
