import fc from 'fast-check';
import {
  EMPTY_QUEUE,
  insertItems,
  moveItem,
  neighbour,
  removeItems,
  restoreItems,
  trimHistory,
  withShuffle,
} from '../../src/playback/queue.js';
import { someTracks } from './support/testPlayer.js';

const check = property => fc.assert(property, { seed: 7 });
const idsOf = queue => queue.items.map(item => item.id);
const currentId = queue => queue.items[queue.index].id;
const itemAt = (queue, pick) => queue.items[pick % queue.items.length];
const someItems = (...given) => someTracks(...given).map(track => ({ track }));
const shuffleQueue = (queue, random) => withShuffle(queue, true, { random });
const unshuffleQueue = queue => withShuffle(queue, false, {});

const queues = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.nat())
  .map(([count, pick]) => ({
    ...insertItems(EMPTY_QUEUE, 0, someItems(count)),
    index: pick % count,
  }));
const randoms = fc
  .infiniteStream(fc.nat(999))
  .map(stream => () => stream.next().value / 1000);

const EDITS = [
  (queue, pick, other) =>
    insertItems(queue, pick % (queue.items.length + 1), someItems(other % 3)),
  (queue, pick, other) => moveItem(queue, itemAt(queue, pick).id, other % 15),
  (queue, pick) => removeItems(queue, [itemAt(queue, pick)]),
  (queue, pick) => trimHistory(queue, pick % 4),
  (queue, pick, other, random) => shuffleQueue(queue, random),
  unshuffleQueue,
];

test('no run of edits changes the current item or repeats an id', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat()),
  );
  check(
    fc.property(queues, steps, randoms, (start, edits, random) => {
      let queue = start;
      for (const [edit, pick, other] of edits) {
        queue = edit(queue, pick, other, random);
        expect(currentId(queue)).toBe(currentId(start));
        expect(new Set(idsOf(queue)).size).toBe(queue.items.length);
      }
    }),
  );
});

test('shuffling leaves every other item still to come, and can be undone', () => {
  check(
    fc.property(queues, randoms, (queue, random) => {
      const mixed = shuffleQueue(queue, random);
      expect(mixed.index).toBe(0);
      expect(new Set(idsOf(mixed))).toEqual(new Set(idsOf(queue)));
      expect(unshuffleQueue(mixed)).toEqual(queue);
    }),
  );
});

test('a move puts the item at the index and keeps the order of the rest', () => {
  check(
    fc.property(queues, fc.nat(), fc.nat(), (queue, pick, target) => {
      const { id } = itemAt(queue, pick);
      const toIndex = target % queue.items.length;
      const moved = moveItem(queue, id, toIndex);
      const othersOf = each => idsOf(each).filter(other => other !== id);
      expect(moved.items[toIndex].id).toBe(id);
      expect(othersOf(moved)).toEqual(othersOf(queue));
    }),
  );
});

test('removed items are restored to their places', () => {
  check(
    fc.property(queues, fc.array(fc.nat()), (queue, picks) => {
      const items = picks.map(pick => itemAt(queue, pick));
      expect(
        restoreItems(removeItems(queue, items), items, queue.items),
      ).toEqual(queue);
    }),
  );
});

test('a track put next while shuffled is still next once shuffle is off', () => {
  const mixed = shuffleQueue(
    { ...insertItems(EMPTY_QUEUE, 0, someItems(4)), index: 1 },
    () => 0,
  );
  const restored = unshuffleQueue(insertItems(mixed, 1, someItems(1, 9)));
  expect(restored.items.map(item => item.track.id)).toEqual([
    '1',
    '2',
    '9',
    '3',
    '4',
  ]);
});

test('the neighbour wraps round only when asked to', () => {
  const queue = { ...insertItems(EMPTY_QUEUE, 0, someItems(3)), index: 2 };
  const rule = { step: 1, canPlay: () => true };
  expect(neighbour(queue, { ...rule, wraps: false })).toBeNull();
  expect(neighbour(queue, { ...rule, wraps: true })).toBe(queue.items[0]);
  expect(neighbour(EMPTY_QUEUE, { ...rule, wraps: true })).toBeNull();
});
