import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { createFakePlatform } from '../../../dev/fakes/fakePlatform.js';
import { LIKED } from '../../../src/downloads/subjects.js';
import { createServices } from '../../../src/services.js';
import { rescan, scanned, writeInto, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { eventOf, send } from '../wave/waveLibrary.js';

// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

const titlesOf = tracks => tracks.map(({ title }) => title).join(' ');

describe('a phone, when music leaves its listener', () => {
  let root, server, owner, folderIds, tracks;
  let member, platform, phone;

  async function addMusic(...paths) {
    await writeMusic(
      root,
      paths.map(each => ({
        path: `${each}/1.wav`,
        title: path.basename(each),
        album: path.basename(each),
      })),
    );
  }
  async function readTracks() {
    const { items } = (await owner.get('/api/tracks')).body;
    tracks = Object.fromEntries(items.map(track => [track.title, track]));
  }
  async function move(from, to) {
    await rename(path.join(root, from), path.join(root, to));
    await rescan(server);
  }
  const giveFolders = count =>
    owner.patch(`/api/members/${member.user.id}`, {
      folderIds: folderIds.slice(0, count),
    });
  const stored = subject => titlesOf(phone.downloads.tracksOf(subject));
  async function download(subject, titles) {
    await phone.downloads.add(subject);
    await waitFor(() => stored(subject) === titles);
  }
  /** Resolves once `isDone`, after the phone has connected again. */
  function reconnect(isDone) {
    platform.push.reconnect();
    return waitFor(isDone);
  }

  before(async () => {
    root = await mkdtemp(path.join(tmpdir(), 'woodnote-music-'));
    await addMusic(
      'main/Porch',
      'main/Attic',
      'main/Cellar',
      'extra/Shed',
      'private/Safe',
    );
    await writeInto(root, 'main/Attic/Upstairs.m3u', '1.wav\n');
    server = await startTestServer({
      MUSIC_DIR: path.join(root, 'main'),
      EXTRA_MUSIC_DIRS: ['extra', 'private']
        .map(name => path.join(root, name))
        .join(path.delimiter),
    });
    await scanned(server);
    folderIds = server.context.folders.map(({ id }) => id);
    owner = await server.addUser('owner', { folderIds });
    await readTracks();
  });
  beforeEach(async () => {
    member = await server.addUser('member', {
      folderIds: folderIds.slice(0, 2),
    });
    platform = createFakePlatform({ fetch });
    const { account } = createServices(platform);
    const session = (await member.get('/api/auth/session')).body;
    await account.signIn(server.url, () => ({
      ...session,
      token: member.token,
    }));
    phone = account.listener.get();
  });
  afterEach(() => phone.close());
  after(async () => {
    await server.close();
    await rm(root, { recursive: true });
  });

  it('drops a withdrawn folder from its queue and its downloads', async () => {
    const { Porch, Shed } = tracks;
    await download({ album: { id: Shed.albumId } }, 'Shed');
    await download({ track: Porch }, 'Porch');
    phone.player.playTracks([Shed, Shed, Porch, Shed]);
    await giveFolders(1);

    await reconnect(
      () => phone.toasts.current.get()?.text === 'library:withdrawn',
    );
    const { items, current } = phone.player.state.get();
    assert.deepEqual([items, current.track.title], [[current], 'Porch']);
    assert.equal(titlesOf(phone.downloads.playable.get()), 'Porch');
    assert.deepEqual(phone.downloads.collections('album'), []);
    assert.equal(platform.files.paths().length, 1);
    await phone.outbox.flush();
    assert.equal((await member.get('/api/events')).body.total, 0);

    await giveFolders(2);
    assert.deepEqual(
      (await member.get('/api/tracks/withdrawn')).body.ranges,
      [],
    );
  });

  it('keeps the downloads of a playlist and of Liked while their files are away', async () => {
    const { Porch, Attic, Cellar } = tracks;
    const trackIds = [Porch.id, Attic.id, Cellar.id];
    const { body: playlist } = await member.post('/api/playlists', {
      name: 'House',
      trackIds,
    });
    await send(member, eventOf('like', Attic));
    await download({ playlist }, 'Porch Attic Cellar');
    await download(LIKED, 'Attic');
    async function sync() {
      await phone.downloads.refresh({ playlist });
      await phone.downloads.refresh(LIKED);
      return [stored({ playlist }), stored(LIKED)];
    }

    await move('main/Attic', 'away');
    assert.deepEqual(await sync(), ['Porch Attic Cellar', 'Attic']);
    await member.patch(`/api/playlists/${playlist.id}`, {
      trackIds: [Porch.id],
    });
    await send(member, eventOf('unlike', Attic));
    assert.deepEqual(await sync(), ['Porch Attic', '']);
    await move('away', 'main/Attic');
    assert.deepEqual(await sync(), ['Porch Attic', '']);
    await member.delete(`/api/playlists/${playlist.id}`);
    await sync();
    assert.deepEqual(platform.files.paths(), []);
  });

  it('keeps an imported playlist that goes and returns with its files', async () => {
    await writeInto(root, 'main/Attic/Upstairs.m3u', '1.wav\n\n');
    await rescan(server);
    const [playlist] = (await owner.get('/api/playlists')).body.items;
    await owner.patch(`/api/playlists/${playlist.id}`, { shared: true });
    await download({ playlist }, 'Attic');

    for (const part of ['main/Attic', 'main/Attic/Upstairs.m3u']) {
      await move(part, 'away');
      await phone.downloads.refresh({ playlist });
      assert.equal(stored({ playlist }), 'Attic');
      await move('away', part);
    }
    const url = `/api/playlists/${playlist.id}`;
    assert.equal((await owner.delete(url)).status, 204);
    await phone.downloads.refresh({ playlist });
    assert.equal(stored({ playlist }), '');
  });

  it('drops an imported playlist a day after its file went, but not the tracks that went with it', async () => {
    await writeInto(root, 'main/Stairs.m3u', 'Porch/1.wav\nAttic/1.wav\n');
    await rescan(server);
    const [playlist] = (await owner.get('/api/playlists')).body.items;
    await owner.patch(`/api/playlists/${playlist.id}`, { shared: true });
    await download({ playlist }, 'Porch Attic');
    async function storedNextDay() {
      await server.db.run(
        sql`update playlists set missing_since = missing_since - interval '1 day'`,
      );
      await phone.downloads.refresh({ playlist });
      return stored({ playlist });
    }

    await move('main/Stairs.m3u', 'Stairs.m3u');
    await move('Stairs.m3u', 'main/Stairs.m3u');
    assert.equal(await storedNextDay(), 'Porch Attic');
    await rm(path.join(root, 'main/Stairs.m3u'));
    await move('main/Attic', 'away');
    assert.equal(await storedNextDay(), 'Attic');
    await move('away', 'main/Attic');
    assert.equal(await storedNextDay(), '');
    assert.deepEqual(phone.downloads.collections('playlist'), []);
  });

  it('shows a like made elsewhere on a track that it already holds', async () => {
    await send(member, eventOf('like', tracks.Porch));
    assert.equal(phone.likes.isLiked(tracks.Porch), false);
    await reconnect(() => phone.likes.isLiked(tracks.Porch));
  });

  it('has its likes accepted and exported for the tracks that it could once see, and no others', async () => {
    await giveFolders(1);
    await addMusic('extra/Later', 'private/Vault');
    await move('main/Cellar', 'private/Cellar');
    await move('private/Safe', 'extra/Safe');
    await readTracks();

    const { Shed, Cellar, Later, Safe, Vault } = tracks;
    const all = [Shed, Cellar, Later, Safe, Vault];
    phone.likes.toggleAll(all);
    await phone.outbox.flush();
    const { likes, history } = (await member.get('/api/account/export')).body;
    assert.deepEqual([titlesOf(history), likes.length], ['Shed Cellar', 2]);

    const ids = all.map(({ id }) => id);
    const { states } = (await member.post('/api/tracks/states', { ids })).body;
    assert.deepEqual(
      states.map(({ id }) => id).sort(),
      [Shed.id, Cellar.id].sort(),
    );
    assert.deepEqual((await member.get('/api/tracks/withdrawn')).body.ranges, [
      { firstId: Shed.id, lastId: Shed.id },
    ]);
  });
});
