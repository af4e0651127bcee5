import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiCaller } from '../support/apiCaller.js';
import { startSharedServer } from '../support/sharedServer.js';

const server = await startSharedServer();

describe('signing a TV in by its code', () => {
  const showCode = async () =>
    (await server.nobody.post('/api/auth/tv', { name: 'Living room' })).body;
  const collect = async secret =>
    (await server.nobody.post('/api/auth/tv/collect', { secret })).body;
  const approve = async (person, code) =>
    (await person.post('/api/auth/tv/approve', { code })).status;

  it("gives the TV the owner's music, and none of their powers", async () => {
    const owner = await server.addUser('owner');
    const { code, secret } = await showCode();
    assert.deepEqual(await collect(secret), { state: 'waiting' });
    assert.equal(await approve(owner, ` ${code.toLowerCase()}`), 204);

    const { session } = await collect(secret);
    assert.deepEqual(session.user, { ...owner.user, role: 'member' });
    const tv = createApiCaller(server.url, session.token);
    assert.equal((await tv.get('/api/tracks')).status, 200);
    assert.equal((await tv.get('/api/members')).status, 403);
    assert.equal((await tv.get('/api/account/sessions')).status, 403);
    assert.equal(await approve(tv, (await showCode()).code), 403);
  });

  it('works once, and only for the screen that asked', async () => {
    const { code, secret } = await showCode();
    await approve(await server.addUser(), code);
    assert.equal(await approve(await server.addUser(), code), 404);
    assert.deepEqual(await collect(code), { state: 'expired' });
    const answers = await Promise.all([collect(secret), collect(secret)]);
    assert.equal(answers.filter(({ session }) => session).length, 1);
  });

  it('is good for ten minutes', async () => {
    const [unused, approved] = [await showCode(), await showCode()];
    const member = await server.addUser();
    const minutes = (Date.parse(unused.expiresAt) - Date.now()) / 60_000;
    assert.equal(Math.round(minutes), 10);
    await approve(member, approved.code);
    await server.db.run({
      text: "update tv_codes set expires_at = expires_at - interval '10 minutes'",
    });
    assert.equal(await approve(member, unused.code), 404);
    assert.deepEqual(await collect(approved.secret), { state: 'expired' });
  });

  it('is withdrawn when the approving device is signed out first', async () => {
    const member = await server.addUser();
    const { code, secret } = await showCode();
    await approve(member, code);
    await member.post('/api/auth/logout');
    assert.deepEqual(await collect(secret), { state: 'expired' });
  });

  it('stops guessing, even by one new guest after another', async () => {
    for (let count = 0; count < 10; count += 1) {
      assert.equal(await approve(await server.addUser('guest'), '000000'), 404);
    }
    const { code } = await showCode();
    assert.equal(await approve(await server.addUser('guest'), code), 429);
    assert.equal(await approve(await server.addUser(), code), 204);
  });
});
