import fc from 'fast-check';
import range from 'lodash/range.js';
import { listOfItems } from '../../src/selection/picks.js';
import { createSelection } from '../../src/selection/selection.js';

const TOTAL = 30;
const tracks = count => range(count).map(id => ({ id, durationMs: 1000 }));

/** A list of which only the rows that pass `isLoaded` are here. */
function partlyLoaded(all, isLoaded) {
  const loaded = all.map((item, at) => (isLoaded(at) ? item : undefined));
  return {
    kind: 'tracks',
    ...listOfItems(loaded),
    read: async ({ from, to }) => all.slice(from, to + 1),
    query: { sort: 'title' },
  };
}

async function selectedIds(selection) {
  const { track, several } = selection.current.get()
    ? selection.target().subject
    : {};
  const items = track ? [track] : await several?.read();
  return items?.map(({ id }) => id) ?? [];
}

function selectionIn(list) {
  const selection = createSelection();
  const handle = { current: list };
  return {
    ...selection,
    handle,
    choose: (...how) => selection.choose(handle, ...how),
    changeTo(changed) {
      handle.current = changed;
      selection.follow(handle);
    },
  };
}

test('any clicks select what they would in a list that is all loaded', async () => {
  const clicks = fc.array(
    fc.record({
      position: fc.nat(TOTAL - 1),
      adds: fc.boolean(),
      extends: fc.boolean(),
    }),
  );
  await fc.assert(
    fc.asyncProperty(clicks, async steps => {
      const selection = selectionIn(null);
      let expected = new Set();
      let anchor;
      for (const { position, ...how } of steps) {
        const isNear = at => Math.abs(at - position) < 4;
        selection.changeTo(partlyLoaded(tracks(TOTAL), isNear));
        selection.choose(position, how);

        anchor = how.extends && expected.size > 0 ? anchor : position;
        expected = how.adds ? expected : new Set();
        if (how.extends || !expected.delete(position)) {
          [...range(anchor, position), position].forEach(at =>
            expected.add(at),
          );
        }
        const ids = range(TOTAL).filter(id => expected.has(id));
        expect(await selectedIds(selection)).toEqual(ids);
        expect(selection.current.get()?.count ?? 0).toBe(ids.length);
        expect(
          range(TOTAL).filter(
            at => isNear(at) && selection.has(selection.handle, at),
          ),
        ).toEqual(ids.filter(isNear));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('all of a list plays by its query, until a row is let go', () => {
  const selection = selectionIn(partlyLoaded(tracks(500), at => at < 100));
  selection.selectAll(selection.handle);
  expect(selection.target().subject.several).toMatchObject({
    count: 500,
    query: { sort: 'title' },
  });
  selection.choose(3, { adds: true });
  expect(selection.target().subject.several).toMatchObject({
    count: 499,
    query: undefined,
  });
});

test('selected rows stay selected when they move, and are let go when they leave', async () => {
  const [a, b, c, d] = tracks(4);
  const listOf = (...items) => ({ kind: 'tracks', ...listOfItems(items) });
  const selection = selectionIn(listOf(a, b, c, d));
  selection.choose(0);
  selection.choose(2, { extends: true });
  selection.changeTo(listOf(d, c, a));
  expect(await selectedIds(selection)).toEqual([c.id, a.id]);
});

test('a range over unseen rows is dropped when the list grows, and all of it is not', () => {
  const listOf = total => partlyLoaded(tracks(total), at => at % 10 === 0);
  const selection = selectionIn(listOf(30));
  selection.choose(0);
  selection.choose(20, { extends: true });
  selection.changeTo(listOf(31));
  expect(selection.current.get()).toBeNull();
  selection.selectAll(selection.handle);
  selection.changeTo(listOf(32));
  expect(selection.current.get().count).toBe(32);
});
