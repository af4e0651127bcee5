import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createLane } from '../../src/media/conversion/lane.js';

function setUp(places) {
  const inTurn = createLane(places);
  const started = [];
  const finishers = [];

  function ask(userId, { name = userId, ...demand } = {}) {
    const listener = new AbortController();
    const { signal } = listener;
    const outcome = inTurn(
      { userId, folderPath: '/music', purpose: 'play', signal, ...demand },
      () => {
        started.push(name);
        return new Promise(resolve => finishers.push(resolve));
      },
    ).catch(error => error.status ?? error.name);
    return { outcome, leave: () => listener.abort() };
  }

  async function finish(count) {
    await settle();
    for (let done = 0; done < count; done++) {
      finishers.shift()();
      await settle();
    }
  }
  return { ask, finish, started };
}

describe('a lane of conversions', () => {
  it('has listeners take turns, whatever priority they claim', async () => {
    const { ask, finish, started } = setUp(1);
    Array.from({ length: 50 }, () => ask('greedy'));
    ['one', 'one', 'other'].forEach(who => ask(who, { purpose: 'ahead' }));
    await finish(4);
    assert.deepEqual(started, ['greedy', 'one', 'other', 'greedy', 'one']);
  });

  it('takes first what a listener is waiting to hear', async () => {
    const { ask, finish, started } = setUp(1);
    ['ahead', 'ahead', 'play'].forEach(purpose =>
      ask('one', { purpose, name: purpose }),
    );
    await finish(2);
    assert.deepEqual(started, ['ahead', 'play', 'ahead']);
  });

  it('has a place for another folder while one fills it', async () => {
    const { ask, finish, started } = setUp(2);
    ['/hung', '/hung', '/hung', '/well', '/well'].forEach(folderPath =>
      ask('one', { folderPath, name: folderPath }),
    );
    await finish(0);
    assert.deepEqual(started, ['/hung', '/hung', '/well']);
  });

  it("refuses past the end of a listener's queue, until some have left", async () => {
    const { ask, finish, started } = setUp(1);
    const asked = Array.from({ length: 65 }, () => ask('greedy'));
    assert.equal(await ask('greedy').outcome, 429);
    asked.slice(1).forEach(({ leave }) => leave());
    assert.equal(await asked.at(-1).outcome, 'AbortError');
    ask('greedy', { name: 'again' });
    await finish(1);
    assert.deepEqual(started, ['greedy', 'again']);
  });

  it('refuses a crowd in one folder, and nobody in another', async () => {
    const { ask, finish, started } = setUp(1);
    const asGuest = number => ask(`guest ${number}`, { folderPath: '/demo' });
    Array.from({ length: 257 }, (_, number) => asGuest(number));
    assert.equal(await asGuest(257).outcome, 429);
    ask('member');
    await finish(0);
    assert.deepEqual(started, ['guest 0', 'member']);
  });
});
