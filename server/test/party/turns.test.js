import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { takeTurns } from '../../src/party/turns.js';

const PEOPLE = ['a', 'b', 'c', 'd'];
const entriesOf = (adders, votes = []) =>
  [...adders].map((userId, id) => ({ id, userId, votes: votes[id] ?? 0 }));
const idsOf = entries => entries.map(({ id }) => id);
const order = (adders, playedBy = '', votes) =>
  takeTurns(entriesOf(adders, votes), [...playedBy])
    .map(({ userId }) => userId)
    .join('');

function forAnyQueue(check, { maxVotes = 5 } = {}) {
  const people = fc.array(fc.constantFrom(...PEOPLE), { maxLength: 30 });
  const votes = fc.array(fc.nat(maxVotes), { minLength: 30 });
  const queues = fc.tuple(people, votes).map(parts => entriesOf(...parts));
  fc.assert(fc.property(queues, people, check), { seed: 8, numRuns: 500 });
}

describe('turns at a party', () => {
  it('go round, however many tracks one person adds first', () => {
    assert.equal(order('aaaaabbc'), 'abcabaaa');
  });

  it('begin with whoever has had none, then with who waited longest', () => {
    assert.equal(order('aabbc', 'ba'), 'cbaba');
  });

  it("keep every track, and each person's own order", () => {
    forAnyQueue((entries, playedBy) => {
      const queue = takeTurns(entries, playedBy);
      for (const person of PEOPLE) {
        const own = list =>
          idsOf(list.filter(({ userId }) => userId === person));
        assert.deepEqual(own(queue), own(entries));
      }
    });
  });

  it('give nobody two turns while another waits for one, without votes', () => {
    forAnyQueue(
      (entries, playedBy) => {
        const queue = takeTurns(entries, playedBy).map(({ userId }) => userId);
        queue.forEach((person, place) => {
          const again = queue.indexOf(person, place + 1);
          const between = queue.slice(place, again);
          const later = again === -1 ? [] : queue.slice(again);
          assert.ok(later.every(other => between.includes(other)));
        });
      },
      { maxVotes: 0 },
    );
  });

  it('follow the votes within each round, and never across rounds', () => {
    assert.equal(order('aabbc', '', [0, 9, 1, 0, 2]), 'cbaab');
    assert.equal(order('ab', 'a', [9, 0]), 'ba');
    assert.equal(order('ab', 'ba', [9, 0]), 'ab');
  });

  it('let nobody play three times while another waits, whatever the votes', () => {
    forAnyQueue((entries, playedBy) => {
      const queue = takeTurns(entries, playedBy).map(({ userId }) => userId);
      for (const person of PEOPLE) {
        const waits = queue.join('').split(person).slice(0, -1);
        waits.forEach(wait => assert.doesNotMatch(wait, /(.).*\1.*\1/));
      }
    });
  });

  it('play in the order that was shown', () => {
    forAnyQueue((entries, playedBy) => {
      fc.pre(entries.length > 0);
      const [played, ...rest] = takeTurns(entries, playedBy);
      const after = takeTurns(
        entries.filter(({ id }) => id !== played.id),
        [...playedBy, played.userId],
      );
      assert.deepEqual(idsOf(after), idsOf(rest));
    });
  });
});
