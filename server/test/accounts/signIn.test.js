import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createApiCaller } from '../support/apiCaller.js';
import { startTestServer } from '../support/testServer.js';

describe('signing in', () => {
  let server;
  const login = (username, password = TEST_PASSWORD) =>
    server.nobody.post('/api/auth/login', { username, password });

  before(async () => {
    server = await startTestServer({
      TRUSTED_PROXIES: '127.0.0.1',
      DEMO_MUSIC_DIR: path.join(tmpdir(), 'woodnote-no-such-demo'),
    });
    await server.addUser('member', { username: 'Café Night' });
  });
  beforeEach(() => server.db.run(sql`delete from attempts`));
  after(() => server.close());

  it('gives a token that works until sign-out', async () => {
    const { status, body } = await login('Café Night');
    assert.equal(status, 200);
    assert.equal(body.user.role, 'member');
    const device = createApiCaller(server.url, body.token);
    assert.deepEqual(
      (await device.get('/api/auth/session')).body.user,
      body.user,
    );
    assert.equal((await device.post('/api/auth/logout')).status, 204);
    assert.equal((await device.get('/api/auth/session')).status, 401);
  });

  it('ignores case, stray spaces and Unicode form in a username', async () => {
    const { body } = await login('  CAFE\u0301   night\u00a0');
    assert.equal(body.user.username, 'Café Night');
  });

  it('answers a wrong password and an unknown username alike', async () => {
    const wrong = await login('Café Night', 'not the password');
    const unknown = await login('nobody');
    assert.equal(wrong.status, 401);
    assert.deepEqual(
      [unknown.status, unknown.body],
      [wrong.status, wrong.body],
    );
  });

  it('stores neither the password nor the token', async () => {
    const { body } = await login('Café Night');
    const { dump } = await server.db.row(sql`
      select string_agg(u::text || s::text, '') as dump from users u join sessions s on s.user_id = u.id`);
    assert.match(dump, /\$argon2id\$/);
    for (const secret of [
      TEST_PASSWORD,
      body.token,
      Buffer.from(body.token).toString('hex'),
    ]) {
      assert.ok(!dump.includes(secret));
    }
  });

  it('renews a session with use, and refuses one that has run out', async () => {
    const device = await server.addUser();
    const age = left =>
      server.db.run(sql`
      update sessions set renewed_at = now() - interval '89 days', expires_at = now() + ${left}::interval
      where id = ${device.deviceId}`);
    await age('1 day');
    const { body } = await device.get('/api/auth/session');
    assert.ok(Date.parse(body.expiresAt) > Date.now() + 80 * 86_400_000);
    await age('-1 second');
    assert.equal((await device.get('/api/auth/session')).status, 401);
  });

  it('throttles wrong passwords, even when they arrive at once', async () => {
    const guesses = await Promise.all(
      Array.from({ length: 14 }, (_, n) => login('café night', `guess ${n}`)),
    );
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    const refused = await login('Café Night');
    assert.equal(refused.status, 429);
    assert.ok(Number(refused.headers.get('retry-after')) > 0);
  });

  it('counts the addresses of one IPv6 network as one', async () => {
    const guessFrom = async address => {
      const body = { username: 'Café Night', password: 'a guess' };
      return (
        await server.nobody.call('POST', '/api/auth/login', body, {
          'x-forwarded-for': address,
        })
      ).status;
    };
    await Promise.all(
      Array.from({ length: 10 }, (_, n) => guessFrom(`2001:db8:0:1::${n}`)),
    );
    assert.equal(await guessFrom('2001:db8:0:1:ffff::1'), 429);
    assert.equal(await guessFrom('2001:db8:0:2::1'), 401);
  });

  it('never throttles right passwords', async () => {
    for (let count = 0; count < 12; count += 1) {
      assert.equal((await login('Café Night')).status, 200);
    }
  });

  it('throttles guesses at invite codes', async () => {
    const guess = () =>
      server.nobody.post('/api/auth/invite/accept', {
        code: 'AAAA',
        username: 'new',
        password: TEST_PASSWORD,
      });
    const answers = await Promise.all(Array.from({ length: 21 }, guess));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [
      ...Array(20).fill(410),
      429,
    ]);
  });

  it('refuses text that cannot be stored, and bodies of the wrong shape', async () => {
    assert.equal((await login('zero\u0000byte')).status, 400);
    assert.equal((await login({ nested: true })).status, 400);
    assert.equal((await server.nobody.post('/api/auth/login')).status, 400);
  });

  it('makes a new guest for each demo, and none where the demo is off', async () => {
    const first = await server.nobody.post('/api/auth/demo');
    const second = await server.nobody.call(
      'POST',
      '/api/auth/demo',
      undefined,
      { 'content-type': 'application/json' },
    );
    assert.deepEqual(
      [first.body.user.role, second.body.user.role],
      ['guest', 'guest'],
    );
    assert.notEqual(first.body.user.id, second.body.user.id);
    assert.equal((await login(first.body.user.username, '')).status, 401);

    await server.restart({ DEMO_MUSIC_DIR: '' });
    assert.equal((await server.nobody.get('/api/ping')).body.demo, false);
    assert.equal((await server.nobody.post('/api/auth/demo')).status, 404);
  });
});
