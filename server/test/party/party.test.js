import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PARTY_WAITING_MAX } from '../../../protocol/party.js';
import { startSecondServer } from '../devices/twoProcesses.js';
import { connectAs } from '../support/testSocket.js';
import { partyOf, startPartyServer, titlesIn } from './partyServer.js';

const { server, startParty, add } = await startPartyServer();
const join = (person, code) => person.post('/api/party/join', { code });
const errorOf = async answer => (await answer).body.error?.code;
const play = (tv, entry) =>
  tv.put('/api/party/playing', {
    trackId: entry.track.id,
    entryId: entry.id,
    playedEntryIds: [entry.id],
  });

describe('joining a party', () => {
  it('takes the code in any case and spacing', async () => {
    const { party } = await startParty();
    assert.match(party.joinCode, /^[2-9A-HJKMNP-Z]{6}$/);
    const typed = ` ${party.joinCode.toLowerCase().replace(/^.../, '$&-')} `;
    const { body } = await join(await server.addUser(), typed);
    assert.equal(body.party.id, party.id);
    assert.equal(body.party.peopleCount, 2);
  });

  it('stops someone who keeps guessing, and nobody else', async () => {
    const { party } = await startParty();
    const guesser = await server.addUser();
    for (let count = 0; count < 10; count += 1) {
      assert.equal(
        await errorOf(join(guesser, '000000')),
        'party_code_invalid',
      );
    }
    assert.equal((await join(guesser, party.joinCode)).status, 429);
    const other = await server.addUser();
    assert.equal((await join(other, party.joinCode)).status, 200);
  });

  it('never brings a guest together with anyone else', async () => {
    const { party: members, host } = await startParty();
    const guest = await server.addUser('guest');
    const guests = (await guest.post('/api/party')).body.party;
    for (const [person, { joinCode }] of [
      [await server.addUser('guest'), members],
      [await server.addUser('guest'), guests],
      [host, guests],
    ]) {
      assert.equal(await errorOf(join(person, joinCode)), 'party_code_invalid');
    }
  });

  it('takes a person, and their waiting tracks, out of their last one', async () => {
    const friend = await server.addUser();
    const first = await startParty(friend);
    await add(friend, '1');
    const socket = await connectAs(friend, server.url);
    const second = await startParty(friend);
    await socket.latest('party', ({ party }) => party?.id === second.party.id);
    const { queue, peopleCount } = await partyOf(first.tv);
    assert.deepEqual([queue, peopleCount], [[], 1]);
  });

  it("shows nothing to whoever holds the remote of the joiner's own TV", async () => {
    const friend = await server.addUser();
    const tv = await server.addSession(friend.user.id, { sharedScreen: true });
    const screen = await connectAs(tv, server.url);
    const phone = await connectAs(friend, server.url);
    await startParty(friend);
    const [entry] = (await add(friend, '1')).body.party.queue;
    await phone.latest('party', ({ party }) => party?.queue.length === 1);
    assert.equal(await partyOf(tv), null);
    assert.equal((await tv.delete(`/api/party/queue/${entry.id}`)).status, 404);
    assert.deepEqual(screen.all('party'), [{ type: 'party', party: null }]);
  });

  it('is refused to someone whom the host removed, at that party alone', async () => {
    const friend = await server.addUser();
    const { host, party } = await startParty(friend);
    await add(friend, '1');
    await host.delete(`/api/party/people/${friend.user.id}`);
    const { body } = await host.delete(`/api/party/people/${friend.user.id}`);
    assert.deepEqual([body.party.peopleCount, body.party.queue], [1, []]);
    assert.equal(
      await errorOf(join(friend, party.joinCode)),
      'removed_from_party',
    );
    await startParty(friend);
  });

  it('tells an ended party from a wrong code', async () => {
    const { host, party } = await startParty();
    const hasEnded = async code =>
      (await server.nobody.get(`/api/party/ended?code=${code}`)).body.hasEnded;
    assert.equal(await hasEnded(party.joinCode), false);
    await host.delete('/api/party');
    assert.equal(await errorOf(join(host, party.joinCode)), 'party_over');
    assert.equal(await hasEnded(party.joinCode), true);
    assert.equal(await hasEnded('000000'), false);
  });

  it('is refused to someone whose own party is still on', async () => {
    const { host } = await startParty();
    const { party } = await startParty();
    assert.equal(await errorOf(join(host, party.joinCode)), 'still_hosting');
  });
});

describe("a party's queue", () => {
  it('alternates, and remembers who had the last turn', async () => {
    const [eager, late] = [await server.addUser(), await server.addUser()];
    const { tv } = await startParty(eager, late);
    for (const title of ['1', '2', '3']) {
      await add(eager, title);
    }
    await play(tv, (await partyOf(tv)).queue[0]);
    await add(late, '4');
    const { party } = (await add(late, '5')).body;
    assert.deepEqual(titlesIn(party), ['4', '2', '5', '3']);
    assert.equal(party.playing.track.title, '1');
    assert.equal(party.playing.addedBy.username, eager.user.username);
  });

  it('holds a track once, until it has played', async () => {
    const friend = await server.addUser();
    const { tv, host } = await startParty(friend);
    const codes = await Promise.all(
      [friend, host].map(person => errorOf(add(person, '1'))),
    );
    assert.deepEqual(codes.sort(), ['already_waiting', undefined]);
    await play(tv, (await partyOf(tv)).queue[0]);
    assert.equal((await add(friend, '1')).status, 200);
  });

  it('limits what one person has waiting, even sent all at once', async () => {
    const { host } = await startParty();
    const codes = await Promise.all(
      Array.from({ length: 24 }, (_, at) => errorOf(add(host, `${at + 1}`))),
    );
    assert.deepEqual(codes.filter(Boolean), Array(4).fill('too_many_waiting'));
    assert.equal((await partyOf(host)).queue.length, PARTY_WAITING_MAX.person);
  });

  it("lets people remove their own tracks, and the host anyone's", async () => {
    const [friend, other] = [await server.addUser(), await server.addUser()];
    const { tv } = await startParty(friend, other);
    await add(friend, '1');
    const { queue } = (await add(friend, '2')).body.party;
    const remove = (person, { id }) => person.delete(`/api/party/queue/${id}`);
    assert.equal((await remove(other, queue[0])).status, 403);
    assert.equal((await remove((await startParty()).tv, queue[0])).status, 404);
    assert.deepEqual(titlesIn(await partyOf(tv)), ['1', '2']);
    await remove(friend, queue[0]);
    assert.deepEqual((await remove(tv, queue[1])).body.party.queue, []);
  });

  it('gives a removed track its place back, for whoever removed it', async () => {
    const friend = await server.addUser();
    const { tv } = await startParty(friend);
    await add(friend, '1');
    const { queue } = (await add(friend, '2')).body.party;
    const first = `/api/party/queue/${queue[0].id}`;
    const restore = person => person.post(`${first}/restore`);

    for (const person of [tv, friend]) {
      assert.equal((await person.delete(first)).status, 200);
    }
    assert.equal((await restore(friend)).status, 403);
    await restore(tv);
    assert.deepEqual((await restore(tv)).body.party.queue, queue);

    await tv.delete(first);
    await add(friend, '1');
    assert.equal(await errorOf(restore(tv)), 'already_waiting');
  });

  it('counts one vote for each person, however often it is sent', async () => {
    const [friend, other] = [await server.addUser(), await server.addUser()];
    const { host, tv } = await startParty(friend, other);
    await add(friend, '1');
    const [, { id }] = (await add(host, '2')).body.party.queue;
    const vote = `/api/party/queue/${id}/vote`;
    const tablet = await server.addSession(other.user.id);
    await Promise.all([other, other, tablet].map(each => each.put(vote)));
    await (await startParty()).host.put(vote);

    const party = await partyOf(tv);
    assert.deepEqual([titlesIn(party), party.queue[0].votes], [['2', '1'], 1]);
    assert.deepEqual((await partyOf(other)).votedFor, [id]);
    assert.deepEqual((await partyOf(friend)).votedFor, []);
    await other.delete(vote);
    assert.deepEqual(titlesIn((await other.delete(vote)).body.party), [
      '1',
      '2',
    ]);

    await Promise.all([friend.put(vote), other.put(vote)]);
    await friend.post('/api/party/leave');
    await startParty(other);
    assert.equal((await partyOf(tv)).queue[0].votes, 0);
  });
});

describe('a party', () => {
  it('reaches its people in every process, and nobody else', async context => {
    const second = await startSecondServer(server);
    context.after(second.close);
    const friend = await server.addUser();
    const { tv, host } = await startParty(friend);
    const screen = await connectAs(tv, second.url);
    const phone = await connectAs(friend, server.url);
    const neighbour = await connectAs(await server.addUser(), second.url);

    await add(host, '7');
    for (const [socket, person] of [
      [screen, tv],
      [phone, friend],
    ]) {
      const news = await socket.latest('party', ({ party }) => party.queue[0]);
      assert.deepEqual(news.party, await partyOf(person));
    }
    await host.delete('/api/party');
    await screen.latest('party', ({ party }) => party === null);
    await phone.latest('party', ({ party }) => party === null);
    assert.deepEqual(neighbour.all('party'), [{ type: 'party', party: null }]);
  });

  it('ends when its TV is signed out', async () => {
    const friend = await server.addUser();
    const { tv, party: started } = await startParty(friend);
    const phone = await connectAs(friend, server.url);
    await tv.post('/api/auth/logout');
    await phone.latest('party', ({ party }) => party === null);
    assert.equal((await join(friend, started.joinCode)).status, 404);
  });

  it("moves to another of the host's devices with its code and queue", async () => {
    const { host, tv, party } = await startParty();
    await add(host, '1');
    const moved = (await host.post('/api/party')).body.party;
    assert.deepEqual(
      [moved.joinCode, moved.hostDeviceId, titlesIn(moved)],
      [party.joinCode, host.deviceId, ['1']],
    );
    assert.equal((await play(tv, moved.queue[0])).status, 403);
  });

  it('outlasts a restart, unless it was abandoned', async () => {
    const [lively, abandoned] = [await startParty(), await startParty()];
    await add(lively.host, '1');
    const before = await partyOf(lively.tv);
    await server.db.run({
      text: "update parties set changed_at = now() - interval '13 hours' where id = $1",
      values: [abandoned.party.id],
    });
    await server.restart();
    const screen = await connectAs(lively.tv, server.url);
    assert.deepEqual((await screen.latest('party')).party, before);
    assert.equal(await partyOf(abandoned.tv), null);
  });
});
