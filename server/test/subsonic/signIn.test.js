import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { SubsonicAPI } from 'subsonic-api';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { APP_SECRETS_MAX } from '../../../protocol/appSecrets.js';
import { startTestServer } from '../support/testServer.js';
import { connectApp } from './connectApp.js';

const server = await startTestServer({ BASE_PATH: '/music' });
after(server.close);
beforeEach(() => server.db.run({ text: 'delete from attempts' }));

const ask = query =>
  server.nobody.get(
    `/rest/ping?${new URLSearchParams({ f: 'json', ...query })}`,
  );
const outcome = async query =>
  (await ask(query)).body['subsonic-response'].error?.code ?? 'ok';
const token = password => ({ t: hash('md5', `${password}sält`), s: 'sält' });

const inFourWays = (u, secret) =>
  Promise.all(
    [
      { u, p: secret },
      { u, p: `enc:${Buffer.from(secret).toString('hex')}` },
      { u, ...token(secret) },
      { apiKey: secret },
    ].map(outcome),
  );
const ADMITTED = ['ok', 'ok', 'ok', 'ok'];
const REFUSED = [40, 40, 40, 44];

async function listenerWithApp() {
  const person = await server.addUser();
  return { person, ...(await connectApp(server, person)) };
}

describe('an app secret', () => {
  it('works in all four ways, where the account password works in none', async () => {
    const { person, username, secret } = await listenerWithApp();
    assert.match(secret, /^[a-z2-9]{4}(-[a-z2-9]{4}){5}$/);
    assert.deepEqual(await inFourWays(username, secret), ADMITTED);
    assert.deepEqual(await inFourWays(username, TEST_PASSWORD), REFUSED);
    assert.deepEqual(await inFourWays(username, person.token), REFUSED);
  });

  it('works as people type it, and only with its own username', async () => {
    const { username, secret } = await listenerWithApp();
    const typed = [`${username.toUpperCase()} `, secret.replaceAll('-', '')];
    assert.deepEqual(await inFourWays(...typed), ADMITTED);
    const other = await listenerWithApp();
    assert.deepEqual(await inFourWays(other.username, secret), [
      40,
      40,
      40,
      'ok',
    ]);
  });

  it('names its owner to an app that posts an API key', async () => {
    const { username, secret } = await listenerWithApp();
    const client = new SubsonicAPI({
      url: server.url,
      auth: { apiKey: secret },
      post: true,
    });
    const { tokenInfo } = await client.customJSON('tokenInfo');
    assert.deepEqual(tokenInfo, { username });
  });

  it("opens nothing of Woodnote's own API", async () => {
    const { secret } = await listenerWithApp();
    const { status } = await server.nobody.get('/api/app-secrets', {
      authorization: `Bearer ${secret}`,
    });
    assert.equal(status, 401);
  });

  it('is listed with its last use, and is neither shown again nor stored as it is', async () => {
    const { person, secret, client } = await listenerWithApp();
    const listed = async () =>
      (await person.get('/api/app-secrets')).body.items[0];
    assert.equal((await listed()).lastUsedAt, null);
    await client.ping();
    const { id, createdAt, lastUsedAt, ...rest } = await listed();
    assert.ok(lastUsedAt >= createdAt);
    assert.deepEqual(rest, { name: 'Car' });
    const rows = await server.db.rows({ text: 'select * from app_secrets' });
    assert.ok(!rows.flatMap(Object.values).join().includes(secret));
  });

  it('dies when revoked, and leaves the others alone', async () => {
    const { person, id, username, secret } = await listenerWithApp();
    const other = await connectApp(server, person);
    await person.delete(`/api/app-secrets/${id}`);
    assert.deepEqual(await inFourWays(username, secret), REFUSED);
    assert.deepEqual(await inFourWays(username, other.secret), ADMITTED);
  });

  it('dies with the password, whether that is reset or changed', async () => {
    const [reset, changed] = [await listenerWithApp(), await listenerWithApp()];
    const owner = await server.addUser('owner');
    const password = 'a long new password';
    const { body } = await owner.post(
      `/api/members/${reset.person.user.id}/reset`,
    );
    await server.nobody.post('/api/auth/reset', { code: body.code, password });
    await changed.person.post('/api/account/password', {
      currentPassword: TEST_PASSWORD,
      password,
    });
    for (const { username, secret } of [reset, changed]) {
      assert.deepEqual(await inFourWays(username, secret), REFUSED);
    }
  });

  it('is one of a limited number', async () => {
    const person = await server.addUser();
    const answers = await Promise.all(
      Array.from({ length: APP_SECRETS_MAX + 1 }, () =>
        person.post('/api/app-secrets', { name: 'Car' }),
      ),
    );
    assert.deepEqual(
      answers.flatMap(({ body }) => body.error?.code ?? []),
      ['too_many_app_secrets'],
    );
  });
});

describe('a failed sign-in', () => {
  it('says what was wrong', async () => {
    const { username: u, secret } = await listenerWithApp();
    for (const [query, code] of [
      [{}, 10],
      [{ u }, 10],
      [{ u, t: token(secret).t }, 10],
      [{ u, p: '' }, 40],
      [{ u: 'test', p: 'test' }, 40],
      [{ u, t: 'short', s: 'salt' }, 40],
      [{ u, apiKey: secret }, 43],
      [{ u, p: secret, ...token(secret) }, 43],
    ]) {
      assert.equal(await outcome(query), code, JSON.stringify(query));
    }
  });

  it('is throttled, which holds up no right secret and no account', async () => {
    const { username, secret } = await listenerWithApp();
    await inFourWays(username, secret);
    assert.deepEqual(await server.db.rows({ text: 'table attempts' }), []);

    await Promise.all(Array(30).fill({ apiKey: 'wrong' }).map(ask));
    const { headers, body } = await ask({ apiKey: 'wrong' });
    assert.match(body['subsonic-response'].error.message, /Too many attempts/);
    assert.ok(headers.get('retry-after') > 0);
    assert.deepEqual(await inFourWays(username, secret), ADMITTED);
    const login = { username, password: TEST_PASSWORD };
    assert.equal(
      (await server.nobody.post('/api/auth/login', login)).status,
      200,
    );
  });

  it('is 41 for a token once the key is lost or cannot be saved', async () => {
    const { person, ...before } = await listenerWithApp();
    await server.restart({ KEY_FILE: `${server.variables.KEY_FILE}/below` });
    for (const { username, secret } of [
      before,
      await connectApp(server, person),
    ]) {
      assert.deepEqual(await inFourWays(username, secret), [
        'ok',
        'ok',
        41,
        'ok',
      ]);
    }
  });
});
