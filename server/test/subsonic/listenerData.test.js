import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { names, read } from '../library/libraryServer.js';
import { rescan } from '../support/music.js';
import { connectAs } from '../support/testSocket.js';
import { ownId } from './connectApp.js';
import { addListener, startSampleServer } from './sampleLibrary.js';

const server = await startSampleServer();
const {
  Glaze: glaze,
  Slip: slip,
  'Night Ferry': ferry,
} = (await addListener(server)).songs;
const idsOf = (...songs) => songs.map(({ id }) => id);

describe('stars, ratings and bookmarks', () => {
  const items = {
    id: glaze.id,
    albumId: glaze.albumId,
    artistId: glaze.artistId,
  };
  const inWoodnote = (person, field) =>
    Promise.all(
      Object.entries({
        tracks: glaze.id,
        albums: glaze.albumId,
        artists: glaze.artistId,
      }).map(
        async ([list, id]) =>
          (await read(person, `/${list}/${ownId({ id })}`))[field],
      ),
    );

  it('makes a star a like, once however often it is sent, and tells the open app', async () => {
    const { person, client } = await addListener(server);
    const socket = await connectAs(person, server.url);
    await Promise.all([client.star(items), client.star(items)]);
    await client.star({ id: idsOf(glaze, glaze) });
    await socket.latest('changed', message =>
      JSON.stringify(message).includes('likes'),
    );
    socket.close();
    assert.deepEqual(await inWoodnote(person, 'liked'), [true, true, true]);
    assert.equal((await read(person, '/account/export')).history.length, 1);
    const starred = Object.values((await client.getStarred2()).starred2).flat();
    assert.deepEqual(names(starred), ['The Kilns', 'Embers', 'Glaze']);
    assert.ok(starred.every(item => item.starred));

    await client.unstar({ id: Object.values(items) });
    assert.deepEqual(await inWoodnote(person, 'liked'), [false, false, false]);
  });

  it('stars all or nothing', async () => {
    const { person, outcome } = await addListener(server);
    assert.equal(await outcome('star', { ...items, artistId: 'ar-999' }), 70);
    assert.deepEqual(await inWoodnote(person, 'liked'), [false, false, false]);
  });

  it('rates in stars, and takes a rating back with 0', async () => {
    const { person, client, outcome } = await addListener(server);
    await client.setRating({ id: glaze.id, rating: 4 });
    await client.setRating({ id: glaze.albumId, rating: 1 });
    assert.equal((await client.getSong(items)).song.userRating, 4);
    assert.deepEqual(await inWoodnote(person, 'rating'), [80, 20, undefined]);
    await client.setRating({ id: glaze.id, rating: 0 });
    assert.ok(!('userRating' in (await client.getSong(items)).song));
    assert.equal(await outcome('setRating', { id: glaze.id, rating: 6 }), 0);
  });

  it('rates an artist, in both views of the library', async () => {
    const { person, client } = await addListener(server);
    const id = glaze.artistId;
    await client.setRating({ id, rating: 3 });
    const { index } = (await client.getIndexes()).indexes;
    const listed = index
      .flatMap(({ artist }) => artist)
      .find(artist => artist.id === id);
    const [exported] = (await read(person, '/account/export')).artistRatings;
    assert.deepEqual(
      [
        (await client.getArtist({ id })).artist.userRating,
        listed.userRating,
        exported.rating,
      ],
      [3, 3, 60],
    );
  });

  it('makes a bookmark the place that Woodnote resumes from', async () => {
    const { person, client } = await addListener(server);
    await client.createBookmark({
      id: glaze.id,
      position: 61_500,
      comment: 'Part two',
    });
    const [{ position, comment, entry }] = (await client.getBookmarks())
      .bookmarks.bookmark;
    assert.deepEqual(
      [position, comment, entry.title],
      [61_500, 'Part two', 'Glaze'],
    );
    assert.equal((await inWoodnote(person, 'resumeMs'))[0], 61_500);
    const { resumePlaces } = await read(person, '/account/export');
    assert.equal(resumePlaces[0].comment, 'Part two');
    await client.deleteBookmark(items);
    assert.deepEqual((await client.getBookmarks()).bookmarks.bookmark, []);
  });
});

describe('playlists', () => {
  it('removes by the places before the call, and adds at the end', async () => {
    const { person, client, call } = await addListener(server);
    const { playlist } = await client.createPlaylist({
      name: 'Road',
      songId: idsOf(glaze, slip, glaze, ferry),
    });
    await call('updatePlaylist', {
      playlistId: playlist.id,
      name: 'Long road',
      comment: 'For the coast',
      public: 'False',
      songIndexToRemove: [0, 1, 4],
      songIdToAdd: slip.id,
    });
    const ours = await read(person, `/playlists/${ownId(playlist)}`);
    assert.deepEqual(
      [ours.name, ours.shared, ours.trackIds],
      ['Long road', false, [glaze, ferry, slip].map(ownId)],
    );
    const listed = (await client.getPlaylists()).playlists.playlist.at(-1);
    assert.deepEqual([listed.comment, listed.songCount], ['For the coast', 3]);
    assert.ok(listed.changed > listed.created);
    const { playlists } = await read(person, '/account/export');
    assert.equal(playlists[0].comment, 'For the coast');
  });

  it('makes one playlist of a request that is sent twice', async () => {
    const { call } = await addListener(server);
    const create = async (...songs) =>
      (
        await call('createPlaylist', {
          name: ' Road ',
          songId: idsOf(...songs),
        })
      ).playlist.id;
    const [id, again] = await Promise.all([
      create(glaze, slip),
      create(glaze, slip),
    ]);
    assert.equal(again, id);
    assert.notEqual(await create(slip, glaze), id);
    await call('deletePlaylist', { id });
    assert.notEqual(await create(glaze, slip), id);
  });

  for (const post of [false, true]) {
    it(`replaces the songs with 3,000 others by ${post ? 'POST' : 'GET'}`, async () => {
      const { client } = await addListener(server, { post });
      const { id } = (
        await client.createPlaylist({ name: 'Road', songId: [ferry.id] })
      ).playlist;
      const songId = Array(1500).fill(idsOf(slip, glaze)).flat();
      await client.createPlaylist({ playlistId: id, songId });
      const { playlist } = await client.getPlaylist({ id });
      assert.deepEqual(
        [playlist.name, idsOf(...playlist.entry)],
        ['Road', songId],
      );
      await client.deletePlaylist({ id });
      assert.equal((await client.getPlaylist({ id })).error.code, 70);
    });
  }
});

describe('the saved queue', () => {
  const queueOf = async ({ call }) => {
    const { entry, currentIndex, position } = (
      await call('getPlayQueueByIndex')
    ).playQueueByIndex;
    return [names(entry).join(), currentIndex, position];
  };

  it('is one queue in both forms, and is cleared by saving no songs', async () => {
    const app = await addListener(server);
    await app.client.savePlayQueue({
      id: idsOf(glaze, slip, ferry, slip),
      current: slip.id,
      position: 70,
    });
    assert.deepEqual(await queueOf(app), [
      'Glaze,Slip,Night Ferry,Slip',
      1,
      70,
    ]);

    const id = idsOf(glaze, ferry, glaze);
    await app.call('savePlayQueueByIndex', { id, currentIndex: 2 });
    assert.equal(
      await app.outcome('savePlayQueueByIndex', { id, currentIndex: 3 }),
      10,
    );
    assert.deepEqual(await queueOf(app), ['Glaze,Night Ferry,Glaze', 2, 0]);
    const { playQueue } = await app.client.getPlayQueue();
    assert.deepEqual(
      [playQueue.current, playQueue.changedBy],
      [glaze.id, 'subsonic-api'],
    );
    assert.equal(
      (await read(app.person, '/account/export')).savedQueue.length,
      3,
    );

    await app.call('savePlayQueue');
    assert.deepEqual(await queueOf(app), ['', undefined, undefined]);
  });

  it('carries on with the next song when the current one has gone, and playlists count without it', async () => {
    const app = await addListener(server);
    const id = idsOf(slip, glaze, ferry);
    await app.call('savePlayQueue', { id, current: glaze.id, position: 70 });
    const { playlist } = await app.call('createPlaylist', {
      name: 'Road',
      songId: id,
    });
    await rm(path.join(server.variables.MUSIC_DIR, glaze.path));
    await rescan(server);
    assert.deepEqual(await queueOf(app), ['Slip,Night Ferry', 1, 0]);

    await app.call('updatePlaylist', {
      playlistId: playlist.id,
      songIndexToRemove: 1,
    });
    const { entry } = (await app.call('getPlaylist', { id: playlist.id }))
      .playlist;
    assert.deepEqual(names(entry), ['Slip']);
  });
});

it('counts an offline play of a song whose file has gone since', async () => {
  const { person, call } = await addListener(server);
  await rm(path.join(server.variables.MUSIC_DIR, ferry.path));
  await rescan(server);
  await call('scrobble', { id: ferry.id, time: Date.now() - 60_000 });
  const { history } = await read(person, '/account/export');
  assert.deepEqual(names(history), ['Night Ferry']);
});
