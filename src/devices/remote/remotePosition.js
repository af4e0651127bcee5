import { focusManager } from '@tanstack/react-query';
import { createStore } from '../../storage/store.js';

/** With the app out of sight only the watch and widgets ask, and they count the time themselves. */
const TICK_MS = { shown: 100, hidden: 2000 };

/** Another device's position, counted on here between its reports. */
export function createRemotePosition(clock) {
  const store = createStore({ positionMs: 0, bufferedMs: 0 });
  let cancelTick;

  /** It moves on from `position` as far as `untilMs`. */
  function set(position, untilMs = position.positionMs) {
    const fromMs = position.positionMs - clock.now();
    function tick() {
      const positionMs = Math.min(fromMs + clock.now(), untilMs);
      const tickMs = TICK_MS[focusManager.isFocused() ? 'shown' : 'hidden'];
      cancelTick = positionMs < untilMs ? clock.after(tickMs, tick) : null;
      store.set({ ...position, positionMs });
    }
    cancelTick?.();
    tick();
  }

  return { store, set, stop: () => cancelTick?.() };
}
