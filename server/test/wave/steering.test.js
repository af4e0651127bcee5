import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { countOf, distinct, listenerOf, styledTracks } from './styles.js';
import {
  addListener,
  addTracks,
  idsOf,
  minutesAgo,
  nextBatch,
  send,
  startWave,
} from './waveLibrary.js';

beforeEach(seedRandom);

const server = await startSharedServer();

describe('a wave from a seed', () => {
  for (const [kind, field] of Object.entries({
    track: 'id',
    album: 'albumId',
    artist: 'artistId',
  })) {
    it(`opens with the ${kind} and stays near it`, async () => {
      const user = await listenerOf(server, styledTracks({ artists: 14 }));
      const id = user.inStyle('Parade')[3][field];
      const wave = await startWave(user, { seed: { kind, id } });
      assert.equal(wave.tracks[0][field], id);
      const styles = [wave, await nextBatch(user, wave)].flatMap(user.stylesOf);
      assert.ok(countOf(styles, 'Parade') >= 18, String(styles));
    });
  }
});

describe('keeping things out', () => {
  const keepOut = async (user, kind, target) =>
    (await user.post('/api/wave/keep-outs', { kind, target })).body;
  const titlesIn = async user =>
    distinct((await startWave(user)).tracks.map(track => track.title));

  it('leaves out a track, album, artist or genre until it is let back in', async () => {
    const user = await listenerOf(server, [
      { title: 'track' },
      { title: 'album' },
      { title: 'artist' },
      { title: 'featuring' },
      { title: 'genre', genres: ['Rock', 'Hip-Hop'] },
      { title: 'stays', genres: ['Rock'] },
    ]);
    const [track, { albumId }, { artistId }, featuring] = user.tracks;
    await server.db.run(sql`
      update tracks set artist_ids = artist_ids || ${artistId}::bigint where id = ${featuring.id}`);
    await keepOut(user, 'track', track.id);
    await keepOut(user, 'album', albumId);
    await keepOut(user, 'artist', artistId);
    const genre = await keepOut(user, 'genre', 'hip hop');
    assert.deepEqual(await keepOut(user, 'genre', 'Hip-Hop'), genre);

    assert.deepEqual(await titlesIn(user), ['stays']);
    assert.equal((await user.get('/api/wave/offline')).body.items.length, 1);
    const { items } = (await user.get('/api/wave/keep-outs')).body;
    assert.deepEqual(
      items.map(item => item.name),
      ['Hip-Hop', 'Artist 2', 'Artist 1 Live', 'track'],
    );

    await user.delete(`/api/wave/keep-outs/${genre.id}`);
    assert.deepEqual(await titlesIn(user), ['genre', 'stays']);
  });

  it('takes one that arrives while its disk is away', async () => {
    const user = await listenerOf(server, [{}, { title: 'stays' }]);
    const [{ id }] = user.tracks;
    const setAvailable = available =>
      server.db.run(
        sql`update tracks set available = ${available} where id = ${id}`,
      );
    await setAvailable(false);
    await keepOut(user, 'track', id);
    await setAvailable(true);
    assert.deepEqual(await titlesIn(user), ['stays']);
  });

  it('says what keeps out the seed of a wave', async () => {
    const user = await listenerOf(server, [
      { artist: 'Kiln' },
      { artist: 'Kiln' },
      { genres: ['Hip-Hop'] },
      {},
    ]);
    const [first, , rap] = user.tracks;
    const why = async (kind, id) =>
      (await startWave(user, { seed: { kind, id } })).seedKeptOut?.by.name;

    await keepOut(user, 'track', first.id);
    assert.equal(await why('artist', first.artistId), undefined);
    await keepOut(user, 'artist', first.artistId);
    await keepOut(user, 'genre', 'hip hop');
    assert.equal(await why('artist', first.artistId), 'Kiln');
    assert.equal(await why('album', first.albumId), 'Kiln');
    assert.equal(await why('track', rap.id), 'Hip-Hop');
  });

  it('takes them from an outbox: each once, and never undone by an older choice', async () => {
    const user = await listenerOf(server, [
      { title: 'track' },
      { title: 'genre', genres: ['Hip-Hop'] },
      { title: 'stays' },
    ]);
    const [{ id }] = user.tracks;
    const mark = (subject, subjectId, value, minutes) => ({
      id: `${subject} ${minutes}`,
      kind: 'mark',
      subject,
      subjectId,
      field: 'keptOut',
      value,
      at: minutesAgo(minutes),
    });
    const marks = [
      mark('track', id, true, 9),
      mark('genre', 'hip hop', true, 8),
      mark('album', '999999', true, 7),
    ];
    assert.deepEqual(await send(user, ...marks), {
      accepted: 2,
      duplicates: 0,
      rejected: 1,
    });
    const { items } = (await user.get('/api/wave/keep-outs')).body;
    assert.deepEqual(
      items.map(item => item.target),
      ['hiphop', id],
    );

    await send(
      user,
      mark('track', id, false, 20),
      mark('genre', 'Hip-Hop', false, 1),
    );
    assert.equal((await send(user, ...marks)).duplicates, 2);
    assert.deepEqual(await titlesIn(user), ['genre', 'stays']);

    const [entry] = (await user.get('/api/wave/keep-outs')).body.items;
    await user.delete(`/api/wave/keep-outs/${entry.id}`);
    await send(user, mark('artist', user.tracks[2].artistId, false, 2));
    await send(
      user,
      mark('track', id, true, 3),
      mark('genre', 'Hip-Hop', true, 3),
      mark('artist', user.tracks[2].artistId, true, 3),
    );
    assert.deepEqual(await titlesIn(user), ['genre', 'stays', 'track']);
    assert.deepEqual((await user.get('/api/wave/keep-outs')).body.items, []);
  });

  it('refuses what the library does not hold', async () => {
    const user = await listenerOf(server, [{}]);
    for (const [kind, target] of [
      ['genre', 'Polka'],
      ['track', 'abc'],
      ['album', '999999'],
    ]) {
      assert.equal((await keepOut(user, kind, target)).error.code, 'not_found');
    }
  });
});

describe('a library that changes', () => {
  it('takes in new tracks, and drops those that are lost or moved to another folder', async () => {
    const user = await listenerOf(server, [{}, {}, {}]);
    const [lost, moved, kept] = user.tracks;
    const wave = await startWave(user);
    const [added] = await addTracks(server.db, user.folderId, [{}]);
    const { folderId } = await addListener(server);
    await server.db.run(
      sql`update tracks set available = false where id = ${lost.id}`,
    );
    await server.db.run(
      sql`update tracks set folder_id = ${folderId} where id = ${moved.id}`,
    );

    const played = idsOf(await nextBatch(user, wave));
    assert.equal(played.length, 10);
    assert.deepEqual(distinct(played), distinct([kept.id, added.id]));
  });

  it('seeds and counts a track as soon as it is added', async () => {
    const user = await listenerOf(server, Array(100).fill({}));
    await startWave(user);
    const [{ id }] = await addTracks(server.db, user.folderId, [
      { artist: 'New' },
    ]);
    const wave = await startWave(user, { seed: { kind: 'track', id } });
    assert.equal(wave.tracks[0].id, id);
    await addTracks(server.db, user.folderId, [{ artist: 'Newer' }]);
    assert.equal((await user.get('/api/wave/fit')).body.fitting, 102);
  });

  it('does not miss tracks from a transaction that was slow to commit', async () => {
    const user = await listenerOf(server, [{}]);
    await server.db.transaction(async tx => {
      await addTracks(tx, user.folderId, [{ artist: 'Latecomer' }]);
      await startWave(user);
      assert.equal(distinct(idsOf(await startWave(user))).length, 1);
    });
    assert.equal(distinct(idsOf(await startWave(user))).length, 2);
  });
});
