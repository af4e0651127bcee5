import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { takeTurns } from '../../src/party/turns.js';

const PEOPLE = ['a', 'b', 'c', 'd'];
const entriesOf = adders => [...adders].map((userId, id) => ({ id, userId }));
const order = (adders, lastTurns = {}) =>
  takeTurns(entriesOf(adders), lastTurns)
    .map(({ userId }) => userId)
    .join('');

function forAnyQueue(check) {
  const queues = fc.array(fc.constantFrom(...PEOPLE), { maxLength: 30 });
  const histories = fc
    .shuffledSubarray(PEOPLE)
    .map(played => Object.fromEntries(played.map((id, at) => [id, at + 1])));
  fc.assert(fc.property(queues.map(entriesOf), histories, check), { seed: 8 });
}

describe('turns at a party', () => {
  it('go round, however many tracks one person adds first', () => {
    assert.equal(order('aaaaabbc'), 'abcabaaa');
  });

  it('begin with whoever has had none, then with who waited longest', () => {
    assert.equal(order('aabbc', { a: 2, b: 1 }), 'cbaba');
  });

  it("keep every track, and each person's own order", () => {
    forAnyQueue((entries, lastTurns) => {
      const queue = takeTurns(entries, lastTurns);
      for (const person of PEOPLE) {
        const own = list => list.filter(({ userId }) => userId === person);
        assert.deepEqual(own(queue), own(entries));
      }
    });
  });

  it('give nobody two turns while another waits for one', () => {
    forAnyQueue((entries, lastTurns) => {
      const queue = takeTurns(entries, lastTurns).map(({ userId }) => userId);
      queue.forEach((person, place) => {
        const again = queue.indexOf(person, place + 1);
        const between = queue.slice(place, again);
        const later = again === -1 ? [] : queue.slice(again);
        assert.ok(later.every(other => between.includes(other)));
      });
    });
  });

  it('play in the order that was shown', () => {
    forAnyQueue((entries, lastTurns) => {
      fc.pre(entries.length > 0);
      const [played, ...rest] = takeTurns(entries, lastTurns);
      const after = takeTurns(
        entries.filter(entry => entry !== played),
        { ...lastTurns, [played.userId]: PEOPLE.length + 1 },
      );
      assert.deepEqual(after, rest);
    });
  });
});
