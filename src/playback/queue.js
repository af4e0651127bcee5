import sortBy from 'lodash/sortBy.js';
import { splitIntoWorks } from '../../protocol/works.js';

/**
 * The queue's rules. `index` is the current item, or -1 in an empty queue.
 * While shuffle is on, `naturalOrder` holds the item ids as they were before.
 */
export const EMPTY_QUEUE = {
  items: [],
  index: -1,
  naturalOrder: null,
  nextId: 1,
};

export const indexOfItem = ({ items }, itemId) =>
  items.findIndex(item => item.id === itemId);

export const upcoming = ({ items, index }) => items.slice(index + 1);

/** Rearranges the queue round its current item, which must be among `items`. */
function arrange(queue, items) {
  const currentId = (queue.items[queue.index] ?? items[0])?.id;
  return { ...queue, items, index: indexOfItem({ items }, currentId) };
}

const spliced = (list, at, added) =>
  list.slice(0, at).concat(added, list.slice(at));

/** Gives the items their ids, and puts the first of them at position `at`. */
export function insertItems(queue, at, items) {
  const added = items.map((item, n) => ({ ...item, id: queue.nextId + n }));
  let { naturalOrder } = queue;
  if (naturalOrder) {
    const naturalAt =
      at === queue.items.length
        ? naturalOrder.length
        : naturalOrder.indexOf(queue.items[at - 1]?.id) + 1;
    const addedIds = added.map(item => item.id);
    naturalOrder = spliced(naturalOrder, naturalAt, addedIds);
  }
  return {
    ...arrange(queue, spliced(queue.items, at, added)),
    naturalOrder,
    nextId: queue.nextId + added.length,
  };
}

/** The position behind the items that the listener has lined up next. */
export function afterPinned({ items, index }) {
  let at = index + 1;
  while (items[at]?.pinned) {
    at += 1;
  }
  return at;
}

/** A moved item is pinned: a feed that replaces its tail leaves it alone. */
export function moveItem(queue, itemId, toIndex) {
  const fromIndex = indexOfItem(queue, itemId);
  const at = Math.max(0, Math.min(toIndex, queue.items.length - 1));
  if (fromIndex === -1 || fromIndex === at) {
    return queue;
  }
  const others = queue.items.filter(item => item.id !== itemId);
  const moved = { ...queue.items[fromIndex], pinned: true };
  return arrange(queue, spliced(others, at, [moved]));
}

/** Drops the given items, but never the current one. */
export function removeItems(queue, unwanted) {
  const ids = new Set(unwanted.map(item => item.id));
  return arrange(
    queue,
    queue.items.filter((item, at) => at === queue.index || !ids.has(item.id)),
  );
}

/** Adds `items` in place of the `dropped`. A pinned item keeps its position, or waits for the end of a work. */
export function replaceItems(queue, dropped, items) {
  const rest = removeItems(queue, dropped);
  const extended = insertItems(rest, rest.items.length, items);
  const added = splitIntoWorks(extended.items.slice(rest.items.length));
  const positions = new Map(queue.items.map((item, at) => [item, at]));
  const arranged = [];
  for (const item of rest.items) {
    const position = item.pinned ? positions.get(item) : 0;
    while (arranged.length < position && added.length > 0) {
      arranged.push(...added.shift());
    }
    arranged.push(item);
  }
  return arrange(extended, arranged.concat(added.flat()));
}

/** Puts each removed item back behind the nearest that preceded it in `earlier`, and is still there. */
export function restoreItems(queue, removed, earlier) {
  const removedIds = new Set(removed.map(item => item.id));
  const runs = new Map(queue.items.map(item => [item.id, [item]]));
  const leading = [];
  let run = leading;
  for (const item of earlier) {
    if (runs.has(item.id)) {
      run = runs.get(item.id);
    } else if (removedIds.has(item.id)) {
      run.push(item);
    }
  }
  return arrange(queue, [leading, ...runs.values()].flat());
}

/** Lines up other items behind the current one. */
export function moveNext(queue, moved) {
  const rest = removeItems(queue, moved);
  const pinned = moved.map(item => ({ ...item, pinned: true }));
  return arrange(rest, spliced(rest.items, rest.index + 1, pinned));
}

/** The current item and those lined up next come first; all others are mixed. */
function mixed(queue, random) {
  const others = [...queue.items];
  const leading = others.splice(queue.index, afterPinned(queue) - queue.index);
  return leading.concat(sortBy(others, () => random()));
}

function unmixed({ items, naturalOrder }) {
  const ranks = new Map(naturalOrder.map((id, rank) => [id, rank]));
  return sortBy(items, item => ranks.get(item.id));
}

/** With a `feed` nothing moves, since only the feed knows the whole list. */
export function withShuffle(queue, isOn, { random, feed }) {
  if (isOn === Boolean(queue.naturalOrder) || queue.items.length === 0) {
    return queue;
  }
  const items = feed ? queue.items : (isOn ? mixed : unmixed)(queue, random);
  const naturalOrder = isOn ? queue.items.map(item => item.id) : null;
  return { ...arrange(queue, items), naturalOrder };
}

export function trimHistory(queue, kept) {
  const dropped = queue.items.slice(0, Math.max(0, queue.index - kept));
  const ids = new Set(dropped.map(item => item.id));
  return {
    ...removeItems(queue, dropped),
    naturalOrder: queue.naturalOrder?.filter(id => !ids.has(id)) ?? null,
  };
}

/**
 * The item one `step` (1 or -1) away, or null. Items that cannot play now are
 * passed over, provided that one further on can.
 */
export function neighbour({ items, index }, { step, wraps, canPlay }) {
  const inOrder = step > 0 ? items : [...items].reverse();
  const from = step > 0 ? index + 1 : items.length - index;
  const ahead = inOrder.slice(from).concat(wraps ? inOrder.slice(0, from) : []);
  return ahead.find(canPlay) ?? ahead[0] ?? null;
}
