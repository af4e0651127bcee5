import times from 'lodash/times.js';
import { indexOfItem } from './queue.js';
import { gaplessPlan, planTransition } from './transitionPlan.js';

/** Enough for an engine to fetch ahead of a few minutes without a network. */
const LOOK_AHEAD = { lengthMs: 180_000, items: 20 };

/** The items behind `next` that come up within `lengthMs`. */
function itemsBehind(queue, next, lengthMs = LOOK_AHEAD.lengthMs) {
  const from = indexOfItem(queue, next.id) + 1;
  const items = [];
  let startsInMs = next.track.durationMs;
  for (const item of queue.items.slice(from, from + LOOK_AHEAD.items)) {
    if (startsInMs < lengthMs) {
      items.push(item);
    }
    startsInMs += item.track.durationMs;
  }
  return items;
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

/** Tells the engine what follows the loaded track, and how. */
export function cueWhatFollows({ state, deck, sleep, soundSettings }) {
  if (!deck.isLoaded()) {
    return;
  }
  const { queue, current, next, repeat } = state.get();
  const item = repeat === 'one' ? current : next;
  const { tracksAhead, prefetchMs } = deck.capabilities();
  if (!item || sleep.endsWithTrack()) {
    deck.clearCue();
    deck.foretell([]);
  } else if (tracksAhead) {
    deck.cue(item, gaplessPlan(current.track));
    deck.foretell(wholeRunBehind(state.get(), item, tracksAhead - 1));
  } else if (item === current) {
    deck.cue(item, gaplessPlan(item.track));
    deck.foretell([]);
  } else {
    const settings = soundSettings.get();
    deck.cue(
      item,
      planTransition(current.track, item.track, settings, deck.capabilities()),
    );
    deck.foretell(itemsBehind(queue, item, prefetchMs).filter(state.canPlay));
  }
}
