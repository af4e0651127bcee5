import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { read } from '../library/libraryServer.js';
import { addSpeaker, castTrack } from '../support/testSpeaker.js';
import { partyOf, startPartyServer } from './partyServer.js';

const { server, collector, track, startParty, add } = await startPartyServer();
const ALL = ['sound', 'lyrics', 'cover', 'waveform'];

/** Which parts of a track a device is given. */
async function reach(device, title) {
  const { id, albumId, artworkUrl } = track(title);
  const key = `key=${device.mediaKey}`;
  const answers = {
    sound: await server.nobody.get(`/api/tracks/${id}/stream?${key}`),
    lyrics: await device.get(`/api/tracks/${id}/lyrics`),
    cover: await server.nobody.get(`${artworkUrl}&${key}`),
    waveform: await device.get(`/api/tracks/${id}/outline`),
    details: await device.get(`/api/tracks/${id}`),
    album: await device.get(`/api/albums/${albumId}`),
  };
  return Object.keys(answers).filter(part => answers[part].status === 200);
}

async function lendTrack() {
  const [lender, friend] = [await collector(), await server.addUser()];
  const started = await startParty(lender, friend);
  const [entry] = (await add(lender, 'Lent')).body.party.queue;
  return { ...started, lender, friend, entry };
}

describe("a track from a participant's private folder", () => {
  it("plays on the host's device, with its cover and lyrics", async () => {
    const { tv } = await lendTrack();
    assert.deepEqual(await reach(tv, 'Lent'), ALL);
    assert.deepEqual((await partyOf(tv)).tracks, [track('Lent')]);
  });

  it("plays on the host's speaker, until the party ends", async context => {
    const { tv } = await lendTrack();
    const speaker = await addSpeaker(server);
    context.after(speaker.switchOff);
    const { url } = await castTrack(tv, speaker, track('Lent'));
    const statuses = () =>
      Promise.all(
        [url, new URL('cover.jpg', url)].map(
          async link => (await fetch(link, { method: 'HEAD' })).status,
        ),
      );
    assert.deepEqual(await statuses(), [200, 200]);
    await tv.delete('/api/party');
    assert.deepEqual(await statuses(), [404, 404]);
  });

  it('shows the others at the party only what is on the screen', async () => {
    const { host, friend } = await lendTrack();
    for (const device of [host, friend]) {
      assert.deepEqual(await reach(device, 'Lent'), ['cover', 'waveform']);
      assert.deepEqual((await partyOf(device)).tracks, []);
    }
    assert.deepEqual(await reach((await startParty()).tv, 'Lent'), []);
  });

  it('opens nothing else of its folder', async () => {
    const { tv } = await lendTrack();
    assert.deepEqual(await reach(tv, 'Elsewhere'), []);
    assert.deepEqual(await reach(tv, 'Beside it'), ['cover']);
    assert.deepEqual((await read(tv, '/search', { q: 'Lent' })).tracks, []);
  });

  it('cannot be got at by naming it', async () => {
    const { tv, host, entry } = await lendTrack();
    assert.equal((await add(host, 'Elsewhere')).status, 404);
    const { body } = await tv.put('/api/party/playing', {
      trackId: track('Elsewhere').id,
      entryId: entry.id,
      playedEntryIds: [],
    });
    assert.equal(body.party.playing, null);
    assert.deepEqual(await reach(tv, 'Elsewhere'), []);
  });

  it('plays to its end if its lender leaves meanwhile', async () => {
    const { tv, lender, entry } = await lendTrack();
    await tv.put('/api/party/playing', {
      trackId: entry.track.id,
      entryId: entry.id,
      playedEntryIds: [entry.id],
    });
    await lender.post('/api/party/leave');
    assert.deepEqual(await reach(tv, 'Lent'), ALL);
  });

  const endings = {
    'the party ends': ({ tv }) => tv.delete('/api/party'),
    'it is removed': ({ lender, entry }) =>
      lender.delete(`/api/party/queue/${entry.id}`),
    'its lender leaves': ({ lender }) => lender.post('/api/party/leave'),
    'its lender loses the folder': ({ lender }) =>
      server.db.run({
        text: 'delete from folder_access where user_id = $1',
        values: [lender.user.id],
      }),
  };
  for (const [cause, end] of Object.entries(endings)) {
    it(`is private again once ${cause}`, async () => {
      const added = await lendTrack();
      await end(added);
      assert.deepEqual(await reach(added.tv, 'Lent'), []);
      assert.deepEqual((await partyOf(added.tv))?.queue ?? [], []);
    });
  }
});
