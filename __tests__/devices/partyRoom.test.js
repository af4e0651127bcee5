import fc from 'fast-check';
import { waitMsOf } from '../../src/devices/party/partyPosition.js';
import { keepPlaces } from '../../src/screens/party/room/steadyRows.js';

test('held rows keep their places, whatever becomes of the queue', () => {
  const queues = fc.uniqueArray(
    fc.record({ id: fc.nat(12), votes: fc.nat(9), round: fc.nat(3) }),
    { selector: ({ id }) => id },
  );
  const places = rows => rows.map(({ id, round }) => [id, round]);
  const votes = rows => new Map(rows.map(row => [row.id, row.votes]));
  fc.assert(
    fc.property(queues, fc.array(queues), (first, changes) => {
      changes.reduce((shown, entries) => {
        const rows = keepPlaces(shown, entries);
        expect(places(rows).slice(0, shown.length)).toEqual(places(shown));
        expect(votes(rows.filter(row => !row.isGone))).toEqual(votes(entries));
        return rows;
      }, first);
    }),
    { seed: 23 },
  );
});

test("the wait for a person's track counts down only while the party plays", () => {
  const entry = (id, durationMs) => ({
    addedBy: { id },
    track: { durationMs },
  });
  const party = {
    hostState: 'playing',
    heardAt: 1000,
    playing: { ...entry('host', 100), positionMs: 30 },
    queue: [entry('friend', 200), entry('me', 400), entry('me', 800)],
  };
  expect(waitMsOf(party, 'me', 1020)).toBe(250);
  expect(waitMsOf(party, 'me', 9000)).toBe(200);
  expect(waitMsOf(party, 'host', 1020)).toBeNull();
  expect(waitMsOf({ ...party, hostState: 'paused' }, 'me', 1020)).toBeNull();
});
