import { removeItems } from './queue.js';

/*
 * A wave can be lined up as the sequel to a queue that ends. Until its first track plays, it can be
 * called off: its feed holds a `sequel` with the feed that it `follows`, and the `context` to come.
 */

export const isOfSequel = item => item.source === 'wave' && !item.pinned;

/** This also holds for another device's player, of whose feed only the kind is known. */
export const hasSequel = ({ feed, context }) =>
  feed?.kind === 'wave' && context.kind !== 'wave';

export function withoutSequel({ queue, feed }) {
  return feed?.sequel
    ? {
        queue: removeItems(queue, queue.items.filter(isOfSequel)),
        feed: feed.sequel.follows,
      }
    : { queue, feed };
}

export function createSequel({ storage, state }) {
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
    if (feed?.sequel && isOfSequel(current)) {
      const { sequel, ...own } = feed;
      state.change({
        queue: { ...queue, naturalOrder: null },
        feed: own,
        context: sequel.context,
      });
    }
  });

  return {
    setCarryOn: isOn => carriesOn.set(Boolean(isOn)),
    dropSequel: () => state.change(withoutSequel(state.get())),
    setSequel(feed, context) {
      const { queue, feed: follows } = withoutSequel(state.get());
      state.change({ queue, feed: { ...feed, sequel: { follows, context } } });
    },
  };
}
