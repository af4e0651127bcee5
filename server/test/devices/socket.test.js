import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import {
  CLOSE_CODES,
  MESSAGE_MAX_BYTES,
  MESSAGE_RATE,
  SOCKETS_PER_SESSION,
} from '../../../protocol/socket.js';
import { startTestServer } from '../support/testServer.js';
import { connectAs, openTestSocket } from '../support/testSocket.js';
import { waitFor } from '../support/waitFor.js';
import { startSecondServer } from './twoProcesses.js';

const TOO_BIG = 1009;

describe('the socket', () => {
  let server;
  let second;
  before(async () => {
    server = await startTestServer({ BASE_PATH: '/music' });
    second = await startSecondServer(server);
  });
  after(async () => {
    await second.close();
    await server.close();
  });
  const connectMember = async () =>
    connectAs(await server.addUser(), server.url);

  it('says nothing to a wrong token, and hangs up', async () => {
    const socket = await openTestSocket(server.url);
    socket.send({ type: 'hello', token: 'wrong' });
    assert.equal(await socket.closed, CLOSE_CODES.signInNeeded);
    assert.deepEqual(socket.all('welcome'), []);
  });

  it('takes nothing before the token, and no media key in its place', async () => {
    const early = await openTestSocket(server.url);
    early.send({ type: 'status', inFront: true, playing: null });
    assert.equal(await early.closed, CLOSE_CODES.badMessage);

    const keyed = await openTestSocket(server.url);
    keyed.send({ type: 'hello', token: (await server.addUser()).mediaKey });
    assert.equal(await keyed.closed, CLOSE_CODES.signInNeeded);
  });

  it('opens behind a proxy that strips the base path', async () => {
    const { origin } = new URL(server.url);
    const socket = await connectAs(await server.addUser(), origin);
    assert.equal(socket.all('welcome').length, 1);
  });

  it('refuses any malformed message with a reason, and stays open', async () => {
    const socket = await connectMember();
    const types = [
      'status',
      'transfer',
      'transferHint',
      'transferHintRequest',
      'transferRequest',
      'transferOutcome',
      'transferCancel',
      'hello',
      'valueOf',
    ];
    const texts = fc.sample(
      fc.oneof(
        fc.string(),
        fc.json(),
        fc
          .record({
            type: fc.constantFrom(...types),
            to: fc.jsonValue(),
            playing: fc.jsonValue(),
          })
          .map(message => JSON.stringify(message)),
      ),
      { seed: 8, numRuns: 150 },
    );
    texts.forEach(text => socket.raw.send(text));
    await waitFor(() => socket.all('refused').length === texts.length);

    socket.send({ type: 'status', playing: null });
    await socket.latest('refused', ({ reason }) => /inFront/.test(reason));
  });

  it('hangs up on a message over the size limit', async () => {
    const socket = await connectMember();
    socket.raw.send('x'.repeat(MESSAGE_MAX_BYTES + 1));
    assert.equal(await socket.closed, TOO_BIG);
  });

  it('hangs up on a flood', async () => {
    const socket = await connectMember();
    for (let count = 0; count < 3 * MESSAGE_RATE.messages; count += 1) {
      socket.send({ type: 'chatter' });
    }
    assert.equal(await socket.closed, CLOSE_CODES.tooMany);
  });

  it('limits the sockets of one session', async () => {
    const member = await server.addUser();
    await Promise.all(
      Array.from({ length: SOCKETS_PER_SESSION }, () =>
        connectAs(member, server.url),
      ),
    );
    const extra = await openTestSocket(server.url);
    extra.send({ type: 'hello', token: member.token });
    assert.equal(await extra.closed, CLOSE_CODES.tooMany);
  });

  const endings = {
    'it signs out': ({ phone }) => phone.post('/api/auth/logout'),
    'it is signed out from elsewhere': ({ phone, laptop }) =>
      laptop.delete(`/api/account/sessions/${phone.deviceId}`),
    'its member is removed': async ({ phone }) =>
      (await server.addUser('owner')).delete(`/api/members/${phone.user.id}`),
  };
  for (const [cause, end] of Object.entries(endings)) {
    it(`closes in every process when ${cause}`, async () => {
      const phone = await server.addUser();
      const laptop = await server.addSession(phone.user.id);
      const bystander = await connectMember();
      const tabs = await Promise.all(
        [server, second].map(({ url }) => connectAs(phone, url)),
      );
      await end({ phone, laptop });
      for (const tab of tabs) {
        assert.equal(await tab.closed, CLOSE_CODES.signInNeeded);
      }
      assert.equal(bystander.raw.readyState, bystander.raw.OPEN);
    });
  }

  it('delivers messages of any size to another process, in order', async () => {
    const member = await server.addUser();
    const socket = await connectAs(member, second.url);
    const texts = [200_000, 10, 1700, 1800, 7990, 10].map(length =>
      '"'.repeat(length),
    );
    for (const text of texts) {
      await server.context.sockets.deliver(
        { userId: member.user.id },
        { type: 'note', text },
      );
    }
    await waitFor(() => socket.all('note').length === texts.length);
    assert.deepEqual(
      socket.all('note').map(({ text }) => text),
      texts,
    );
  });

  it('answers plainly when a client asks to upgrade an ordinary request', async () => {
    const { username } = (await server.addUser()).user;
    const asking = request(`${server.url}/api/auth/login`, {
      method: 'POST',
      headers: {
        connection: 'Upgrade',
        upgrade: 'h2c',
        'content-type': 'application/json',
      },
    }).end(JSON.stringify({ username, password: TEST_PASSWORD }));
    const [response] = await once(asking, 'response');
    assert.equal((await json(response)).user.username, username);
  });
});
