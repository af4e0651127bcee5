import sumBy from 'lodash/sumBy.js';
import { indexOfItem } from './queue.js';
import { gaplessPlan, planTransition } from './sound/transitionPlan.js';

/** Enough for an engine to fetch ahead of a few minutes without a network. */
const LOOK_AHEAD = { lengthMs: 180_000, items: 20 };

/** The items behind `next` that come up within `lengthMs`. */
function itemsBehind(queue, next, lengthMs = LOOK_AHEAD.lengthMs) {
  const from = indexOfItem(queue, next.id);
  const run = queue.items.slice(from, from + 1 + LOOK_AHEAD.items);
  const startMs = at => sumBy(run.slice(0, at), 'track.durationMs');
  return run.filter((item, at) => at > 0 && startMs(at) < lengthMs);
}

/** Keeps the engine told what follows the loaded track, and how. Returns the function that does so. */
export function createPreloader({
  state,
  driver,
  places,
  sleep,
  soundSettings,
}) {
  function preloadNext() {
    if (!driver.isLoaded()) {
      return;
    }
    const { queue, current, next, repeat } = state.get();
    const item = repeat === 'one' ? current : next;
    const engine = driver.capabilities();
    if (!item || sleep.endsWithTrack()) {
      driver.clearNext();
      driver.setLater([]);
    } else if (engine.playsUnattended || item === current) {
      driver.setNext(item, gaplessPlan(current.track));
      driver.setLater([]);
    } else {
      const settings = soundSettings.get();
      const plan =
        places.startMsOf(item) > 0
          ? gaplessPlan(current.track)
          : planTransition(current.track, item.track, settings, engine);
      const later = itemsBehind(queue, item, engine.prefetchMs);
      driver.setNext(item, plan);
      driver.setLater(later.filter(state.canPlay));
    }
  }
  driver.on('loaded', preloadNext);
  state.watch(['items', 'next', 'repeat'], preloadNext);
  sleep.state.subscribe(preloadNext);
  return preloadNext;
}
