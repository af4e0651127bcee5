import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../../protocol/calendar.js';
import { createMediaKeys } from '../../src/accounts/mediaKeys.js';
import { startTestServer } from '../support/testServer.js';

const deviceId = '6f0c1f4e-7d0b-4b55-9a57-0d2f3f1b8c11';
const keys = createMediaKeys({ derive: () => Buffer.from('ours') });
const keyAt = nowMs => keys.addTo({ deviceId }, nowMs).mediaKey;
const anyTime = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2100, 0) });
const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 11 });

describe('a media key', () => {
  it('works for at least a week and at most two, and not weeks early', () =>
    check(anyTime, nowMs => {
      const key = keyAt(nowMs);
      const afterDays = days => keys.sessionIdOf(key, nowMs + days * DAY_MS);
      assert.deepEqual([-1, 0, 7].map(afterDays), Array(3).fill(deviceId));
      assert.deepEqual([-900, -8, 14].map(afterDays), Array(3).fill(null));
    }));

  it('cannot be given another week or session', () =>
    check(anyTime, nowMs => {
      const [, week, signature] = keyAt(nowMs - 7 * DAY_MS).split('.');
      for (const forged of [
        [deviceId, Number(week) + 1, signature],
        [deviceId.replace('6', '7'), week, signature],
        [deviceId, week],
      ]) {
        assert.equal(keys.sessionIdOf(forged.join('.'), nowMs), null);
      }
    }));

  it('outlasts a restart, and cannot be made from the database alone', async t => {
    const server = await startTestServer();
    t.after(server.close);
    const member = await server.addUser();
    const isLetIn = async ({ mediaKey }) =>
      (await server.nobody.get(`/api/artwork/1?key=${mediaKey}`)).status ===
      404;

    await server.restart({
      KEY_FILE: `${server.variables.KEY_FILE}/cannot/be`,
    });
    const { body: withoutKeyFile } = await member.get('/api/auth/session');
    assert.ok(await isLetIn(withoutKeyFile));

    await server.restart();
    assert.ok(await isLetIn(member));
    assert.ok(!(await isLetIn(withoutKeyFile)));
  });
});
