import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { deleteUser } from '../../src/accounts/memberQueries.js';
import { hashNewPassword } from '../../src/accounts/passwords.js';
import { setPasswordHash } from '../../src/accounts/userQueries.js';
import { createHousehold } from '../access/household.js';
import { createApiCaller } from '../support/apiCaller.js';
import { spawnServer } from '../support/serverProcess.js';
import { whenBlocked } from '../support/whenBlocked.js';
import { like, reachOf } from './householdSteps.js';

let household;
let server;
let owner;
let tracks;
before(async () => {
  household = await createHousehold();
  ({ server, owner, tracks } = household);
});
after(() => household.close());

const login = async ({ user }, password) =>
  (
    await server.nobody.post('/api/auth/login', {
      username: user.username,
      password,
    })
  ).status;

describe('an account', () => {
  it('changes its password only with the current one, which signs other devices out', async () => {
    const phone = await server.addUser();
    const laptop = await server.addSession(phone.user.id);
    const change = currentPassword =>
      phone.post('/api/account/password', {
        currentPassword,
        password: 'a new password',
      });
    assert.equal((await change('a guess')).status, 403);
    assert.equal((await change(TEST_PASSWORD)).status, 204);
    assert.deepEqual(
      [await login(phone, TEST_PASSWORD), await login(phone, 'a new password')],
      [401, 200],
    );
    assert.deepEqual(
      [await reachOf(household, phone), await reachOf(household, laptop)],
      [
        [200, 200, 200],
        [401, 401, 401],
      ],
    );
  });

  it('lets nobody in by an old password that was being checked as it changed', async () => {
    const phone = await server.addUser();
    const { signingIn } = await server.db.transaction(async tx => {
      await setPasswordHash(
        tx,
        phone.user.id,
        await hashNewPassword('a new password'),
      );
      const attempt = login(phone, TEST_PASSWORD);
      await whenBlocked(server.db);
      return { signingIn: attempt };
    });
    assert.equal(await signingIn, 401);
  });

  it('is refused, with no fault, in a request that its removal overtakes', async () => {
    const phone = await server.addUser();
    const { asking } = await server.db.transaction(async tx => {
      await deleteUser(tx, phone.user.id);
      const request = phone.post('/api/playlists', { name: 'Too late' });
      await whenBlocked(server.db);
      return { asking: request };
    });
    assert.equal((await asking).body.error.code, 'just_removed');
  });

  it('lists its devices and signs one out', async () => {
    const phone = await server.addUser();
    const lost = await server.addSession(phone.user.id, {
      device: { name: 'Old tablet', kind: 'tablet' },
    });
    assert.deepEqual(await reachOf(household, lost), [200, 200, 200]);
    const { items } = (await phone.get('/api/account/sessions')).body;
    await phone.delete(
      `/api/account/sessions/${items.find(({ name }) => name === 'Old tablet').id}`,
    );
    assert.deepEqual(await reachOf(household, lost), [401, 401, 401]);
  });

  it('takes its media key for nothing but media', async () => {
    const { mediaKey } = await server.addUser();
    assert.equal(
      (await server.nobody.get(`/api/tracks?key=${mediaKey}`)).status,
      401,
    );
    assert.equal(
      (await createApiCaller(server.url, mediaKey).get('/api/tracks')).status,
      401,
    );
  });

  it('is reset once by the newest link from the owner', async () => {
    const member = await server.addUser();
    const issue = async () =>
      (await owner.post(`/api/members/${member.user.id}/reset`)).body.code;
    const reset = async (code, password) =>
      (await server.nobody.post('/api/auth/reset', { code, password })).status;
    const [older, code] = [await issue(), await issue()];
    const check = typed =>
      server.nobody.post('/api/auth/reset/check', { code: typed });
    assert.equal((await check(older)).status, 410);
    assert.equal((await check(code)).body.username, member.user.username);
    assert.equal(await reset(older, 'a new password'), 410);
    assert.equal(await reset(code, 'short'), 400);
    assert.equal(await reset(code, 'a new password'), 200);
    assert.equal(await reset(code, 'yet another one'), 410);
    assert.equal(await login(member, 'a new password'), 200);
    assert.deepEqual(await reachOf(household, member), [401, 401, 401]);
  });

  it('is reset by a link from the shell', async () => {
    await server.addUser('owner', { username: 'Locked Out' });
    const script = fileURLToPath(
      new URL('../../src/resetLink.js', import.meta.url),
    );
    const command = spawnServer(server.variables, {
      script,
      args: ['locked', 'out'],
    });
    assert.equal(await command.exited, 0);
    const [, code] = /\/reset\/(\w+)/.exec(command.output());
    const { body } = await server.nobody.post('/api/auth/reset', {
      code,
      password: 'a new password',
    });
    assert.equal(body.user.username, 'Locked Out');
  });

  it('exports its own likes, history and playlists', async () => {
    const member = await server.addUser();
    await like(member, tracks.main);
    const playlist = await member.post('/api/playlists', {
      name: 'Twice',
      trackIds: [tracks.main.id, tracks.main.id],
    });
    const { likes, history, playlists } = (
      await member.get('/api/account/export')
    ).body;
    const words = {
      trackId: tracks.main.id,
      title: 'main track',
      artist: 'main artist',
      album: 'main album',
      path: 'album/01.wav',
      durationMs: 1000,
      musicBrainzId: null,
    };
    assert.deepEqual(likes, [{ at: history[0].at, ...words }]);
    assert.deepEqual(
      history.map(({ kind }) => kind),
      ['like'],
    );
    assert.deepEqual(playlists, [
      {
        playlistId: playlist.body.id,
        name: 'Twice',
        comment: null,
        shared: false,
        rules: null,
        tracks: [words, words],
      },
    ]);
  });
});
