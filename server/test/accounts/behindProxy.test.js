import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import countBy from 'lodash/countBy.js';
import sql from 'sql-template-tag';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { issueReset } from '../../src/accounts/passwordChanges.js';
import { startTestServer } from '../support/testServer.js';

// Only ever named in a header.
const CLUMSY = '192.0.2.1';
const CAREFUL = '192.0.2.2';

describe('behind a proxy that the server was not told of', () => {
  let server, owner;

  before(async () => {
    server = await startTestServer({
      DEMO_MUSIC_DIR: path.join(tmpdir(), 'woodnote-no-such-demo'),
    });
    owner = await server.addUser('owner', { username: 'owner' });
  });
  beforeEach(() => server.db.run(sql`delete from attempts`));
  after(() => server.close());

  async function post(route, body, from) {
    const headers = from && { 'x-forwarded-for': from };
    return (
      await server.nobody.call('POST', `/api/auth/${route}`, body, headers)
    ).status;
  }
  const login = (username, password, from) =>
    post('login', { username, password }, from);
  const times = async (length, send) =>
    countBy(await Promise.all(Array.from({ length }, (_, n) => send(n))));

  it("one person's wrong passwords lock out only that person", async () => {
    assert.deepEqual(await times(60, () => login('owner', 'wrong', CLUMSY)), {
      401: 10,
      429: 50,
    });
    assert.deepEqual(
      await times(45, n => login(`name ${n}`, 'wrong', CLUMSY)),
      { 401: 40, 429: 5 },
    );
    assert.equal(await login('owner', TEST_PASSWORD, CLUMSY), 429);
    assert.equal(await login('owner', TEST_PASSWORD, CAREFUL), 200);
  });

  it('guessing slows to one a second where it names no client, and others still get in', async () => {
    await times(50, n => login(`name ${n}`, 'wrong'));
    const startMs = performance.now();
    assert.deepEqual(await times(2, n => login(`more ${n}`, 'wrong')), {
      429: 2,
    });
    assert.equal(await login('owner', TEST_PASSWORD), 200);
    assert.ok(performance.now() - startMs > 1900);
  });

  it('made-up clients get 30 guesses at a password between them', async () => {
    assert.deepEqual(
      await times(35, n => login('owner', 'wrong', `192.0.2.${n}`)),
      { 401: 30, 429: 5 },
    );
  });

  it("one person's wrong codes spoil nobody's invite", async () => {
    const { code } = (await owner.post('/api/invites')).body;
    assert.deepEqual(
      await times(25, () => post('invite/check', { code: 'AAAA' }, CLUMSY)),
      { 410: 20, 429: 5 },
    );
    assert.equal(await post('invite/check', { code }, CAREFUL), 204);
  });

  it("one person's guests and TV codes leave some for others", async () => {
    for (const [route, body, allowed] of [
      ['demo', {}, 30],
      ['tv', { name: 'TV' }, 60],
    ]) {
      assert.deepEqual(
        await times(allowed + 1, () => post(route, body, CLUMSY)),
        { 200: allowed, 429: 1 },
      );
      assert.equal(await post(route, body, CAREFUL), 200);
    }
  });

  it('a password reset lifts its lock-out, on every device', async () => {
    const { user } = await server.addUser();
    await times(10, () => login(user.username, 'wrong', CLUMSY));
    assert.equal(await login(user.username, TEST_PASSWORD, CLUMSY), 429);
    const { code } = await issueReset(server.db, user.id);
    await post('reset', { code, password: 'a new password' }, CAREFUL);
    assert.equal(await login(user.username, 'a new password', CLUMSY), 200);
  });
});
