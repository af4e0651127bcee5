import { removeItems } from './queue.js';

/*
 * A wave can be lined up behind a queue that ends. Until its first track plays, it can be
 * called off: its feed has `linedUp`, with the feed that it `follows`, and the `context` to come.
 */

export const isWavePick = item => item.source === 'wave' && !item.pinned;

/** This also holds for another device's player, of whose feed only the kind is known. */
export const hasLinedUpWave = ({ feed, context }) =>
  feed?.kind === 'wave' && context.kind !== 'wave';

export function withoutLinedUpWave({ queue, feed }) {
  return feed?.linedUp
    ? {
        queue: removeItems(queue, queue.items.filter(isWavePick)),
        feed: feed.linedUp.follows,
      }
    : { queue, feed };
}

export function createLinedUpWave({ storage, state }) {
  const carriesOn = storage.store('carries-on', {
    version: 1,
    initial: false,
    isValid: saved => typeof saved === 'boolean',
  });
  const showChoice = () => state.change({ carriesOn: carriesOn.get() });
  carriesOn.subscribe(showChoice);
  showChoice();

  state.watch(['current', 'feed'], () => {
    const { queue, current, feed } = state.get();
    if (feed?.linedUp && isWavePick(current)) {
      const { linedUp, ...own } = feed;
      state.change({
        queue: { ...queue, naturalOrder: null },
        feed: own,
        context: linedUp.context,
      });
    }
  });

  return {
    setCarryOn: isOn => carriesOn.set(Boolean(isOn)),
    dropLinedUpWave: () => state.change(withoutLinedUpWave(state.get())),
    setLinedUpWave(feed, context) {
      const { queue, feed: follows } = withoutLinedUpWave(state.get());
      state.change({ queue, feed: { ...feed, linedUp: { follows, context } } });
    },
  };
}
