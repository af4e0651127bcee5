import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { deleteOldAnswers } from '../../src/http/answerQueries.js';
import { read } from '../library/libraryServer.js';
import { startPartyServer, titlesIn } from '../party/partyServer.js';

const { server, track, startParty } = await startPartyServer();
const owner = await server.addUser('owner');

/** Returns the function that sends one request, always under the same key. */
const keyed =
  (person, path, body, key = randomUUID()) =>
  () =>
    person.call('POST', `/api${path}`, body, { 'idempotency-key': key });

/** Sends two copies at once and a third afterwards, and gives the one answer that all must get. */
async function sendThrice(...request) {
  const send = keyed(...request);
  const answers = [...(await Promise.all([send(), send()])), await send()];
  for (const { status, body } of answers) {
    assert.ok(status < 300, JSON.stringify(body));
    assert.deepEqual(body, answers[0].body);
  }
  return answers[0].body;
}

describe('a request that is sent again under its Idempotency-Key', () => {
  const playlistCount = async person =>
    (await read(person, '/playlists')).total;

  it('makes one playlist, adds to it once and copies it once', async () => {
    const member = await server.addUser();
    const { id } = await sendThrice(member, '/playlists', { name: 'Mix' });
    const trackIds = [track('1').id];
    await sendThrice(member, `/playlists/${id}/entries`, { trackIds });
    const copy = await sendThrice(member, `/playlists/${id}/copy`);
    assert.deepEqual(copy.trackIds, trackIds);
    assert.equal(await playlistCount(member), 2);
  });

  it('makes one invite, and accepts it with one session', async () => {
    const { code } = await sendThrice(owner, '/invites', {});
    assert.equal((await read(owner, '/invites')).total, 1);
    const login = { code, username: 'invited', password: TEST_PASSWORD };
    const { user } = await sendThrice(
      server.nobody,
      '/auth/invite/accept',
      login,
    );
    assert.equal(user.username, 'invited');
    const stranger = keyed(server.nobody, '/auth/invite/accept', login);
    assert.equal((await stranger()).status, 410);
  });

  it('issues and spends one reset code, and stores neither it nor the token readably', async () => {
    const member = await server.addUser();
    const { code } = await sendThrice(
      owner,
      `/members/${member.user.id}/reset`,
    );
    const { token } = await sendThrice(server.nobody, '/auth/reset', {
      code,
      password: 'a new password',
    });
    const stored = await server.db.rows({
      text: 'select encrypted from stored_answers',
    });
    const bytes = Buffer.concat(stored.map(({ encrypted }) => encrypted));
    assert.ok(bytes.length > 0);
    assert.ok(!bytes.includes(code) && !bytes.includes(token));
  });

  it('does not call the old password wrong once it has changed it', async () => {
    const member = await server.addUser();
    const password = 'a new password';
    await sendThrice(member, '/account/password', {
      currentPassword: TEST_PASSWORD,
      password,
    });
    const login = { username: member.user.username, password };
    assert.equal((await member.post('/api/auth/login', login)).status, 200);
  });

  it('adds to a party once', async () => {
    const member = await server.addUser();
    await startParty(member);
    const { party } = await sendThrice(member, '/party/queue', {
      trackId: track('1').id,
    });
    assert.deepEqual(titlesIn(party), ['1']);
  });

  it('approves a TV once', async () => {
    const { nobody } = server;
    const { code, secret } = (await nobody.post('/api/auth/tv', { name: 'TV' }))
      .body;
    await sendThrice(owner, '/auth/tv/approve', { code });
    const { body } = await nobody.post('/api/auth/tv/collect', { secret });
    assert.equal(body.state, 'approved');
  });

  it('is a request of its own from another user, with another body, or a day later', async () => {
    const [one, other] = [await server.addUser(), await server.addUser()];
    const key = randomUUID();
    await keyed(one, '/playlists', { name: 'Mix' }, key)();
    await keyed(one, '/playlists', { name: 'Other mix' }, key)();
    await keyed(other, '/playlists', { name: 'Mix' }, key)();
    await server.db.run({
      text: "update stored_answers set created_at = now() - interval '25 hours'",
    });
    await deleteOldAnswers(server.db);
    await keyed(one, '/playlists', { name: 'Mix' }, key)();
    assert.equal(await playlistCount(one), 3);
    assert.equal(await playlistCount(other), 1);
  });

  it('keeps nothing of a refusal, and so can succeed later', async () => {
    const member = await server.addUser('member', { folderIds: [] });
    const send = keyed(member, '/playlists', {
      name: 'Mix',
      trackIds: [track('1').id],
    });
    assert.equal((await send()).status, 404);
    const main = server.context.folders.find(({ kind }) => kind === 'main');
    await owner.patch(`/api/members/${member.user.id}`, {
      giveFolderIds: [main.id],
    });
    assert.equal((await send()).status, 200);
    assert.equal(await playlistCount(member), 1);
  });
});
