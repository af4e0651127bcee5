import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { PARTY_WAITING_MAX, VISITOR_LIMITS } from '../../../protocol/party.js';
import { CLOSE_CODES } from '../../../protocol/socket.js';
import { read } from '../library/libraryServer.js';
import { connectAs } from '../support/testSocket.js';
import { partyOf, startPartyServer, titlesIn } from './partyServer.js';
import { letVisitorsIn, visit } from './visiting.js';

const { server, collector, track, startParty, add } = await startPartyServer();
const [MAIN, PRIVATE] = ['main', 'extra'].map(
  kind => server.context.folders.find(folder => folder.kind === kind).id,
);

const errorOf = async answer => (await answer).body.error?.code;
const arrive = (link, fields) =>
  server.nobody.post('/api/auth/visit', { link, name: 'Ade', ...fields });
const found = async (person, words) =>
  (await read(person, '/party/tracks', { q: words })).tracks.map(
    ({ title }) => title,
  );
const coverStatus = async ({ mediaKey }, title) =>
  (await server.nobody.get(`${track(title).artworkUrl}&key=${mediaKey}`))
    .status;

/** A party of someone who has both folders, with one visitor. */
async function openParty(folderIds = [MAIN]) {
  const host = await collector();
  const tv = await server.addSession(host.user.id, { sharedScreen: true });
  await tv.post('/api/party');
  const link = await letVisitorsIn(host, folderIds);
  return { host, tv, link, sam: await visit(server, link) };
}

const forgetAttempts = () => server.db.run({ text: 'delete from attempts' });

describe('letting visitors in', () => {
  beforeEach(forgetAttempts);

  it('is off at first, and never works by the six characters', async () => {
    const friend = await server.addUser();
    const { host, tv, party } = await startParty(friend);
    assert.equal(party.visitors, null);
    const link = await letVisitorsIn(host);
    assert.match(link, /^[\w-]{22}$/);
    assert.equal((await arrive(party.joinCode)).status, 404);
    assert.equal(await letVisitorsIn(host), link);
    assert.equal((await partyOf(tv)).visitors.link, link);
    assert.equal((await partyOf(friend)).visitors, undefined);
  });

  it("opens none but the host's own folders", async () => {
    const { host } = await startParty();
    const folderIds = [MAIN, PRIVATE];
    assert.equal(
      await errorOf(host.put('/api/party/visitors', { folderIds })),
      'unknown_folder',
    );
  });

  it('takes a name that is free at the party, whoever has it elsewhere', async () => {
    const { link, host } = await openParty();
    const refusals = {
      ' ': 'name_missing',
      ' SAM ': 'party_name_taken',
      'Sa\u200bm': 'name_invisible',
      [host.user.username]: 'party_name_taken',
      ['x'.repeat(25)]: 'name_too_long',
      [(await server.addUser()).user.username]: undefined,
    };
    for (const [name, code] of Object.entries(refusals)) {
      assert.equal(await errorOf(arrive(link, { name })), code, name);
    }
    assert.ok((await server.addUser('member', { username: 'Sam' })).user.id);
  });

  it('stops at the limit, even when all arrive at once', async () => {
    const { link, sam } = await openParty();
    const codes = await Promise.all(
      Array.from({ length: VISITOR_LIMITS.atOnce }, (_, number) =>
        errorOf(arrive(link, { name: `Friend ${number}` })),
      ),
    );
    assert.deepEqual(codes.filter(Boolean), ['too_many_visitors']);
    const check = () => server.nobody.post('/api/auth/visit/check', { link });
    assert.equal((await check()).body.isFull, true);
    await sam.post('/api/party/leave');
    assert.equal((await check()).body.isFull, false);
  });
});

describe('a visitor', () => {
  beforeEach(forgetAttempts);

  it('finds, sees and adds only what is in the chosen folders', async () => {
    const { sam, host, tv } = await openParty();
    assert.deepEqual(await found(sam, 'Lent'), []);
    assert.equal((await found(sam, '')).length, 1);
    assert.equal(await coverStatus(sam, 'Lent'), 404);
    assert.equal((await add(sam, 'Lent')).status, 404);
    await add(sam, '1');

    await letVisitorsIn(host, [PRIVATE]);
    assert.deepEqual(await found(sam, 'Lent'), ['Lent']);
    assert.equal(await coverStatus(sam, 'Lent'), 200);
    await add(sam, 'Lent');
    assert.deepEqual(titlesIn(await partyOf(tv)), ['Lent']);

    const owner = await server.addUser('owner');
    await owner.patch(`/api/members/${host.user.id}`, { folderIds: [MAIN] });
    assert.deepEqual(await found(sam, ''), []);
    assert.deepEqual(titlesIn(await partyOf(sam)), []);
  });

  it("is shown nobody's marks, and no way in but their own", async () => {
    const { sam } = await openParty();
    const { party } = (await add(sam, '1')).body;
    const { tracks } = await read(sam, '/party/tracks', { q: 'Shared' });
    const socket = await connectAs(sam, server.url);
    assert.doesNotMatch(
      JSON.stringify([party, tracks, socket.all('party')]),
      /liked|rating|playCount|joinCode|link|hostDeviceId/,
    );
  });

  it('can stream nothing, not even their own track', async () => {
    const { sam } = await openParty();
    await add(sam, '1');
    const { id } = track('1');
    for (const part of ['stream', 'segments/0-1']) {
      const url = `/api/tracks/${id}/${part}?key=${sam.mediaKey}`;
      assert.equal(await errorOf(server.nobody.get(url)), 'party_only');
    }
    for (const login of [`apiKey=${sam.token}`, `u=Sam&p=${sam.token}`]) {
      const { body } = await sam.get(
        `/rest/stream?id=${id}&f=json&v=1.16.1&c=test&${login}`,
      );
      assert.equal(body['subsonic-response'].status, 'failed');
    }
  });

  it('only listens on the socket', async () => {
    const { sam, host } = await openParty();
    const socket = await connectAs(sam, server.url);
    socket.send({ type: 'status', inFront: true, playing: null });
    await socket.latest('refused');
    await add(host, '2');
    await socket.latest('party', ({ party }) => party.queue.length === 1);
  });

  it('is not among the members, and cannot be made one', async () => {
    const { sam } = await openParty();
    const owner = await server.addUser('owner');
    const { items } = await read(owner, '/members');
    assert.ok(items.every(({ id }) => id !== sam.user.id));
    const change = owner.patch(`/api/members/${sam.user.id}`, {
      role: 'member',
    });
    assert.equal((await change).status, 404);
  });

  it('has a few tracks waiting at most, and an allowance of requests', async () => {
    const { sam, host } = await openParty();
    for (let number = 1; number <= PARTY_WAITING_MAX.visitor; number += 1) {
      assert.equal((await add(sam, `${number}`)).status, 200);
    }
    assert.equal(await errorOf(add(sam, '24')), 'too_many_waiting');
    await server.db.run({
      text: "update attempts set points = $1, expire = expire + 60000 where key like 'visitor-allowance%'",
      values: [VISITOR_LIMITS.requestsPerMinute],
    });
    assert.equal((await sam.get('/api/party')).status, 429);
    assert.equal((await host.get('/api/party')).status, 200);
  });

  const endings = {
    'the party ends': ['party_over', ({ tv }) => tv.delete('/api/party')],
    'its TV is signed out': [
      'party_over',
      ({ tv }) => tv.post('/api/auth/logout'),
    ],
    'the host stops letting visitors in': [
      'visitors_closed',
      async ({ host }) => {
        await host.delete('/api/party/visitors');
        await letVisitorsIn(host);
      },
    ],
    'the host removes them': [
      'removed_from_party',
      ({ host, sam }) => host.delete(`/api/party/people/${sam.user.id}`),
    ],
  };
  for (const [cause, [reason, end]] of Object.entries(endings)) {
    it(`loses their pass, and is told why, when ${cause}`, async () => {
      const opened = await openParty([PRIVATE]);
      const { sam, link, host } = opened;
      await add(sam, 'Lent');
      const socket = await connectAs(sam, server.url);
      await end(opened);
      assert.equal(await socket.closed, CLOSE_CODES.signInNeeded);
      assert.equal((await sam.get('/api/party')).status, 401);
      assert.equal(await coverStatus(sam, 'Lent'), 401);
      assert.equal(
        await errorOf(arrive(link, { formerPass: sam.token })),
        reason,
      );
      assert.deepEqual((await partyOf(host))?.queue ?? [], []);
    });
  }

  it('gains no turn by leaving and coming back', async () => {
    const { sam, host, tv, link } = await openParty();
    await add(host, '1');
    const { queue } = (await add(sam, '2')).body.party;
    await tv.put('/api/party/playing', {
      playedEntryIds: queue.map(({ id }) => id),
    });
    await add(host, '3');
    await sam.post('/api/party/leave');
    await add(await visit(server, link, 'Sam', sam.token), '4');
    assert.deepEqual(titlesIn(await partyOf(host)), ['3', '4']);
    const twin = await visit(server, link, 'Twin', sam.token);
    assert.notEqual(twin.user.id, sam.user.id);
  });

  it("leaves the others' rounds as they were", async () => {
    const { sam, host, tv, link } = await openParty();
    const ade = await visit(server, link, 'Ade');
    for (const [place, person] of [host, sam, sam].entries()) {
      const [{ id }] = (await add(person, `${place + 1}`)).body.party.queue;
      await tv.put('/api/party/playing', { playedEntryIds: [id] });
    }
    const [{ id }] = (await add(host, '4')).body.party.queue;
    await host.put(`/api/party/queue/${id}/vote`);
    await add(ade, '5');
    await sam.post('/api/party/leave');
    assert.deepEqual(titlesIn(await partyOf(host)), ['4', '5']);
  });

  it('does not escape a removal by leaving first', async () => {
    const { sam, host, link } = await openParty();
    await sam.post('/api/party/leave');
    await host.delete(`/api/party/people/${sam.user.id}`);
    assert.equal(
      await errorOf(arrive(link, { formerPass: sam.token })),
      'removed_from_party',
    );
  });

  it("who was removed and comes back as someone new waits for the host's word", async () => {
    const { sam, host, link } = await openParty([PRIVATE]);
    const [entry] = (await add(host, 'Lent')).body.party.queue;
    await host.delete(`/api/party/people/${sam.user.id}`);
    const again = await visit(server, link, 'Not Sam');

    const { isAdmitted, queue, people } = await partyOf(again);
    assert.deepEqual(
      [isAdmitted, queue, people],
      [false, undefined, undefined],
    );
    assert.deepEqual(await found(again, ''), []);
    assert.equal(await coverStatus(again, 'Lent'), 404);
    assert.equal((await add(again, 'Elsewhere')).status, 403);
    assert.equal(
      (await again.put(`/api/party/queue/${entry.id}/vote`)).status,
      403,
    );

    await (await visit(server, link, 'Impatient')).post('/api/party/leave');
    const { visitors, peopleCount } = await partyOf(host);
    assert.deepEqual(
      [visitors.waiting.map(({ username }) => username), peopleCount],
      [['Not Sam'], 1],
    );
    await host.post(`/api/party/people/${again.user.id}/admit`);
    assert.equal((await add(again, 'Elsewhere')).status, 200);
  });
});
