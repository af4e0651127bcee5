import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createMediaKey, readMediaKey } from '../../src/accounts/mediaKey.js';

const DAY_MS = 86_400_000;
const SESSION = {
  sessionId: '6f0c1f4e-7d0b-4b55-9a57-0d2f3f1b8c11',
  tokenHash: Buffer.from('ours'),
};
const anyTime = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2100, 0) });
const works = (key, nowMs, tokenHash = SESSION.tokenHash) =>
  readMediaKey(key, nowMs)?.isSignedWith(tokenHash) ?? false;
const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 11 });

describe('a media key', () => {
  it('works for at least a week and at most two, for its own session only', () =>
    check(anyTime, nowMs => {
      const key = createMediaKey(SESSION, nowMs);
      assert.ok(works(key, nowMs + 7 * DAY_MS));
      assert.ok(!works(key, nowMs + 14 * DAY_MS));
      assert.ok(!works(key, nowMs, Buffer.from('theirs')));
    }));

  it('cannot be given a later date', () =>
    check(anyTime, fc.integer({ min: 1, max: 500 }), (nowMs, weeks) => {
      const [sessionId, week, signature] = createMediaKey(SESSION, nowMs).split(
        '.',
      );
      assert.ok(
        !works([sessionId, Number(week) + weeks, signature].join('.'), nowMs),
      );
    }));
});
