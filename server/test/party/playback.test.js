import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { connectAs } from '../support/testSocket.js';
import { partyOf, startPartyServer, titlesIn } from './partyServer.js';

const { server, track, startParty, add } = await startPartyServer();
await server.db.run({ text: 'update tracks set duration_ms = 600000' });

const trackId = track('1').id;
const skip = person => person.post('/api/party/skip', { trackId });
const minutesIn = ({ playing }) => Math.floor(playing.positionMs / 60_000);
const passMinute = ({ id }, column = 'reported_at') =>
  server.db.run({
    text: `update parties set ${column} = ${column} - interval '1 minute' where id = $1`,
    values: [id],
  });

/** A TV that is a minute into a friend's track, and that friend's phone. */
async function startPlaying() {
  const friend = await server.addUser();
  const { tv, host, party } = await startParty(friend);
  const [{ id }] = (await add(friend, '1')).body.party.queue;
  await tv.put('/api/party/playing', {
    trackId,
    entryId: id,
    playedEntryIds: [id],
    positionMs: 60_000,
  });
  const phone = await connectAs(friend, server.url);
  const heard = async state =>
    (await phone.latest('party', news => news.party.hostState === state)).party;
  return { friend, tv, host, party, heard };
}

async function connectTv(tv) {
  const screen = await connectAs(tv, server.url);
  const shown = { title: '1', artistName: '', artworkUrl: null };
  screen.send({
    type: 'status',
    inFront: true,
    playing: { ...shown, isPlaying: true, isParty: true },
  });
  await screen.latest('devices', ({ devices }) => devices[0].isActive);
  return screen;
}

describe("what a party's phones are told", () => {
  it('follows the TV as it plays, pauses and turns to other music', async () => {
    const { tv, host, party, heard } = await startPlaying();
    await connectTv(tv);
    await heard('playing');
    await passMinute(party);
    await tv.put('/api/party/playing', { state: 'otherMusic' });
    await passMinute(party);
    await heard('otherMusic');
    const busy = await partyOf(host);
    assert.deepEqual([minutesIn(busy), busy.canSkip], [2, false]);
    assert.equal((await skip(host)).body.error.code, 'party_not_playing');

    await tv.put('/api/party/playing', { state: 'paused', positionMs: 5000 });
    assert.equal((await heard('paused')).playing.positionMs, 5000);
    assert.equal((await partyOf(host)).canSkip, true);
  });

  it('says that the TV has closed, and that it is paused once it is back', async () => {
    const { tv, host, party, heard } = await startPlaying();
    const screen = await connectTv(tv);
    await passMinute(party);
    screen.close();
    await heard('away');
    assert.equal((await skip(host)).status, 409);
    await passMinute(party);
    await connectAs(tv, server.url);
    assert.equal(minutesIn(await heard('paused')), 2);
  });

  it('counts a TV without a socket as there for as long as it keeps asking', async () => {
    const { tv, host, party, heard } = await startPlaying();
    await passMinute(party, 'polled_at');
    assert.equal((await partyOf(host)).hostState, 'away');
    assert.equal((await partyOf(tv)).canSkip, false);
    await heard('playing');
  });
});

describe("a party's playing track", () => {
  it("is skipped by the host's word to the device that plays", async () => {
    const { tv, host, friend } = await startPlaying();
    const screen = await connectTv(tv);
    assert.equal((await skip(friend)).status, 403);
    await skip(host);
    await screen.latest('partySkip');
    assert.deepEqual(screen.all('partySkip'), [{ type: 'partySkip', trackId }]);
  });

  it('moves with the party, whole and at its place', async () => {
    const { tv, host, friend, party } = await startPlaying();
    await connectTv(tv);
    await add(friend, '2');
    await passMinute(party);
    const moved = (await host.post('/api/party')).body.party;
    assert.deepEqual(
      [moved.playing.addedBy.id, minutesIn(moved), titlesIn(moved)],
      [friend.user.id, 2, ['2']],
    );
    assert.deepEqual(moved.tracks.map(({ title }) => title).sort(), ['1', '2']);
  });
});
