import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { indexOfItem } from './queue.js';
import { gaplessPlan, planTransition } from './transitionPlan.js';

/** Enough for an engine to fetch ahead of a few minutes without a network. */
const LOOK_AHEAD = { lengthMs: 180_000, items: 20 };

/** The items behind `next` that come up within `lengthMs`. */
function itemsBehind(queue, next, lengthMs = LOOK_AHEAD.lengthMs) {
  const from = indexOfItem(queue, next.id);
  const run = queue.items.slice(from, from + 1 + LOOK_AHEAD.items);
  const startMs = at => sumBy(run.slice(0, at), 'track.durationMs');
  return run.filter((item, at) => at > 0 && startMs(at) < lengthMs);
}

/** All that follows `next`, repeats included, for an engine that plays on while the app sleeps. */
function wholeRunBehind({ queue, repeat, feed }, next, count) {
  const from = indexOfItem(queue, next.id) + 1;
  if (repeat === 'one') {
    return Array(count).fill(next);
  }
  return repeat === 'all' && !feed
    ? times(count, step => queue.items[(from + step) % queue.items.length])
    : queue.items.slice(from, from + count);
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
    } else if (engine.tracksAhead || item === current) {
      const count = engine.tracksAhead ? engine.tracksAhead - 1 : 0;
      driver.setNext(item, gaplessPlan(current.track));
      driver.setLater(wholeRunBehind(state.get(), item, count));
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
