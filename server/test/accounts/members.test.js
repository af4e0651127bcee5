import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { rename, truncate } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { GUEST_LIMITS } from '../../../protocol/accounts.js';
import { createHousehold } from '../access/household.js';
import { rescan, scanned, writeMusic } from '../support/music.js';
import { addSpeaker, castTrack } from '../support/testSpeaker.js';
import { waitFor } from '../support/waitFor.js';
import { like, reachOf, titlesFor } from './householdSteps.js';

// Far more than the sockets between server and listener can hold.
const LONG_FILE_BYTES = 48 * 1024 * 1024;

let household;
let server;
let owner;
let tracks;
before(async () => {
  household = await createHousehold();
  ({ server, owner, tracks } = household);
});
after(() => household.close());

describe('members', () => {
  it('lose a folder at once, and find their likes again when it is given back', async () => {
    const member = await server.addUser();
    const path = `/api/members/${member.user.id}`;
    const { folderIds } = (await owner.patch(path, {})).body;
    await like(member, tracks.main);
    assert.deepEqual(await reachOf(household, member), [200, 200, 200]);
    await owner.patch(path, { folderIds: [] });
    assert.deepEqual(await reachOf(household, member), [200, 404, 404]);
    await owner.patch(path, { folderIds });
    assert.equal((await member.get('/api/tracks?liked=true')).body.total, 1);
  });

  it('keep every one of several folder switches that are sent at once', async () => {
    const [main, extra] = ['main', 'extra'].map(
      kind => server.context.folders.find(folder => folder.kind === kind).id,
    );
    const path = `/api/members/${(await server.addUser()).user.id}`;
    await Promise.all([
      owner.patch(path, { withdrawFolderIds: [main] }),
      owner.patch(path, { giveFolderIds: [extra] }),
      owner.patch(path, { giveFolderIds: [extra] }),
    ]);
    assert.deepEqual((await owner.patch(path, {})).body.folderIds, [extra]);
  });

  it('find no trace of a folder that is not theirs', async () => {
    const { member, otherMember } = household;
    const { id } = (
      await member.post('/api/playlists', {
        name: 'Mixed',
        shared: true,
        trackIds: [tracks.private.id, tracks.main.id],
      })
    ).body;
    const paths = [
      'tracks',
      'albums',
      'artists',
      'search?q=track',
      'taste-map',
      'wave/offline',
      'playlists',
      `playlists/${id}/entries`,
      `playlists/${id}/m3u8`,
    ];
    for (const path of paths) {
      const { status, body } = await otherMember.get(`/api/${path}`);
      const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
      assert.equal(status, 200, path);
      assert.ok(
        !text.includes('private') && !text.includes(tracks.private.artworkUrl),
        path,
      );
    }
    const { body: counts } = await otherMember.get('/api/library');
    assert.deepEqual([counts.tracks, counts.albums, counts.artists], [1, 1, 1]);
  });

  for (const [choice, kept] of [
    ['keep', ['Shared']],
    ['delete', []],
  ]) {
    it(`are cut off at once when removed, and the owner can ${choice} their shared playlists`, async () => {
      const [member, remover] = [
        await server.addUser(),
        await server.addUser('owner'),
      ];
      await member.post('/api/playlists', { name: 'Shared', shared: true });
      await member.post('/api/playlists', { name: 'Not shared' });
      assert.deepEqual(await reachOf(household, member), [200, 200, 200]);
      await remover.delete(
        `/api/members/${member.user.id}?sharedPlaylists=${choice}`,
      );
      assert.deepEqual(await reachOf(household, member), [401, 401, 401]);
      const { items } = (await remover.get('/api/playlists')).body;
      assert.deepEqual(
        items
          .filter(({ ownerId }) => ownerId === remover.user.id)
          .map(({ name }) => name),
        kept,
      );
      await owner.delete(`/api/members/${remover.user.id}`);
    });
  }

  it('always keep an owner, even when two step down at once', async () => {
    const own = `/api/members/${owner.user.id}`;
    assert.equal((await owner.delete(own)).body.error.code, 'last_owner');
    const second = await server.addUser('owner');
    const answers = await Promise.all(
      [owner, second].map(each =>
        each.patch(`/api/members/${each.user.id}`, { role: 'member' }),
      ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    await second.patch(own, { role: 'owner' });
  });
});

describe('guests', () => {
  it('can be made only so fast', async () => {
    const answers = await Promise.all(
      Array.from({ length: 32 }, () => server.nobody.post('/api/auth/demo')),
    );
    assert.equal(answers.filter(({ status }) => status === 429).length, 2);
  });

  it('can send only so much, which holds no member back', async () => {
    const [guest, member] = [await server.addUser('guest'), household.member];
    const quarter = (GUEST_LIMITS.requests * GUEST_LIMITS.bytesPerRequest) / 4;
    const events = [{ id: 'x'.repeat(quarter) }];
    const statuses = [];
    for (const person of Array(4).fill([guest, member]).flat()) {
      statuses.push((await person.post('/api/events', { events })).status);
    }
    assert.deepEqual(statuses, [...Array(6).fill(200), 429, 200]);
    const stream = `/api/tracks/${tracks.demo.id}/stream`;
    assert.match((await guest.get(stream)).body.error.message, /used up/);
    assert.equal((await household.guest.get(stream)).status, 200);
  });

  it('are cleaned up with all they made, once their day is over', async () => {
    const guest = await server.addUser('guest');
    await like(guest, tracks.demo);
    await guest.post('/api/wave', {});
    await guest.post('/api/playlists', {
      name: 'For a day',
      trackIds: [tracks.demo.id],
    });
    await server.db.run(
      sql`update users set expires_at = now() where id = ${guest.user.id}`,
    );
    await server.restart();
    assert.equal(
      await server.db.row(sql`select from playlists where name = 'For a day'`),
      undefined,
    );
    assert.equal((await guest.get('/api/tracks')).status, 401);
    assert.deepEqual(await titlesFor(household.guest), ['demo track']);
  });

  it('make way for a new one, oldest first, on a full server', async () => {
    await server.db.run(sql`delete from attempts`);
    await server.db.run(sql`
      insert into users (username, username_key, role)
      select n, n, 'guest' from generate_series(1, ${GUEST_LIMITS.atOnce}) n`);
    assert.equal((await server.nobody.post('/api/auth/demo')).status, 200);
    assert.equal(
      await server.db.run(sql`select from users where role = 'guest'`),
      GUEST_LIMITS.atOnce,
    );
    assert.equal((await household.guest.get('/api/tracks')).status, 401);
  });
});

describe('an extra folder at a new path', () => {
  it('keeps its members and their likes, and never passes them to other music', async () => {
    const { member } = household;
    const oldDir = server.variables.EXTRA_MUSIC_DIRS;
    await like(member, tracks.private);
    await writeMusic(`${oldDir}-other/private`, [
      { path: 'album/01.wav', title: 'other track', seconds: 2 },
    ]);
    await server.restart({ EXTRA_MUSIC_DIRS: `${oldDir}-other/private` });
    await scanned(server);
    assert.deepEqual(await titlesFor(member), ['main track']);

    await rename(oldDir, `${oldDir}-moved`);
    await server.restart({ EXTRA_MUSIC_DIRS: `${oldDir}-moved` });
    await scanned(server);
    assert.equal(
      (await member.get(`/api/tracks/${tracks.private.id}`)).body.liked,
      true,
    );
    assert.equal(
      (await member.get(`/api/tracks/${tracks.private.id}/stream`)).status,
      200,
    );
  });
});

describe('a stream that is already flowing', () => {
  let track;
  // A listener who has stopped reading cannot tell when the server hangs up.
  const serversEnds = new Map();
  const noteRequest = ({ request, response }) =>
    serversEnds.set(server.url + request.url, response);

  before(async () => {
    subscribe('http.server.request.start', noteRequest);
    await writeMusic(server.variables.MUSIC_DIR, [
      { path: 'long.wav', title: 'long track', seconds: 2 },
    ]);
    await truncate(`${server.variables.MUSIC_DIR}/long.wav`, LONG_FILE_BYTES);
    await rescan(server);
    [track] = (await owner.get('/api/search?q=long')).body.tracks;
  });
  after(() => unsubscribe('http.server.request.start', noteRequest));

  const streamUrl = ({ mediaKey }) =>
    `${server.url}/api/tracks/${track.id}/stream?key=${mediaKey}`;

  const losses = {
    'is removed': path => owner.delete(path),
    'loses the folder': path => owner.patch(path, { folderIds: [] }),
  };
  for (const [loss, bringAbout] of Object.entries(losses)) {
    it(`is cut, also to a speaker, when its member ${loss}, while another's flows on`, async t => {
      const [leaving, staying] = [
        await server.addUser(),
        await server.addUser(),
      ];
      const speaker = await addSpeaker(server, { name: loss });
      t.after(speaker.switchOff);
      const urls = [
        streamUrl(leaving),
        (await castTrack(leaving, speaker, track)).url,
      ];
      const [whole, ...cut] = await Promise.all(
        [streamUrl(staying), ...urls].map(url => fetch(url)),
      );

      await bringAbout(`/api/members/${leaving.user.id}`);
      await waitFor(() => urls.every(url => serversEnds.get(url).destroyed));
      for (const response of cut) {
        await assert.rejects(response.arrayBuffer());
      }
      assert.equal((await whole.arrayBuffer()).byteLength, LONG_FILE_BYTES);
    });
  }
});
