import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { inOrderOfDay } from '../../src/home/dailyChoice.js';
import { addListenerWith } from '../listening/listeningCases.js';
import { startSharedServer } from '../support/sharedServer.js';
import { eventOf, minutesAgo, send, startWave } from '../wave/waveLibrary.js';

// Where it is about noon, so that no test meets midnight.
const hoursWest = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

const daysAgo = (days, count = 6) =>
  Array.from({ length: count }, (_, at) => minutesAgo(days * 1440 + at * 5));
const suggested = async user =>
  (await user.get(`/api/suggestions?${new URLSearchParams({ timeZone })}`))
    .body;
const mixNames = async user =>
  (await suggested(user)).mixes.map(({ name }) => name);
const forgottenTitles = async user =>
  (await suggested(user)).forgotten.map(({ title }) => title).sort();

const server = await startSharedServer();

describe('mixes', () => {
  const LIBRARY = [
    { artist: 'Kiln', genres: ['Jazz', 'Bebop'] },
    { artist: 'Understory', genres: ['Jazz', 'Bebop'] },
    { artist: 'Paper Suns', genres: ['Folk'] },
    { artist: 'Velvet Acre', genres: ['Pop'] },
    { artist: 'Blue Meridian' },
  ];

  it('are the styles that were played, each once, and play what they name', async () => {
    const user = await addListenerWith(server, LIBRARY);
    assert.deepEqual(await suggested(user), { mixes: [], forgotten: [] });
    const [kiln, understory, folk, , untagged] = user.tracks;
    await user.play(kiln, ...daysAgo(2, 4));
    await user.play(understory, ...daysAgo(3, 4));
    await user.play(folk, ...daysAgo(4));
    await user.play(untagged, ...daysAgo(5));
    assert.deepEqual(await mixNames(user), ['Jazz', 'Folk', 'Blue Meridian']);

    const [jazz] = (await suggested(user)).mixes;
    const { tracks } = await startWave(user, {
      rules: { all: [{ is: { genre: jazz.id } }] },
    });
    assert.deepEqual(
      new Set(tracks.map(({ artistName }) => artistName)),
      new Set(jazz.artistNames),
    );
  });

  it('stay the same through a day, but for what is kept out', async () => {
    const user = await addListenerWith(server, LIBRARY);
    const [jazz, , folk, pop] = user.tracks;
    await user.play(jazz, ...daysAgo(2, 9));
    await user.play(folk, ...daysAgo(3));
    await user.play(pop, ...daysAgo(0, 30));
    await user.play(folk, ...daysAgo(0.2, 30));
    assert.deepEqual(await mixNames(user), ['Jazz', 'Folk']);
    await user.post('/api/wave/keep-outs', {
      kind: 'artist',
      target: jazz.artistId,
    });
    assert.deepEqual(await mixNames(user), ['Folk']);
  });

  it('are drawn afresh each day', () => {
    const albums = Array.from({ length: 20 }, (_, albumId) => ({
      albumId,
      weight: 1,
    }));
    assert.deepEqual(
      inOrderOfDay(albums, '2026-03-01'),
      inOrderOfDay(albums.toReversed(), '2026-03-01'),
    );
    assert.notDeepEqual(
      inOrderOfDay(albums, '2026-03-01'),
      inOrderOfDay(albums, '2026-03-02'),
    );
  });
});

describe('forgotten favourites', () => {
  it('were loved and then left, and leave once they are played', async () => {
    const user = await addListenerWith(
      server,
      ['Worn', 'Liked', 'Tried', 'Current'].map(album => ({ album })),
    );
    const [worn, liked, tried, current] = user.tracks;
    const [longAgo] = daysAgo(120);
    await user.play(worn, ...daysAgo(200));
    await user.play(liked, longAgo);
    await send(user, eventOf('like', liked, { at: longAgo }));
    await user.play(tried, ...daysAgo(150, 1));
    await user.play(current, ...daysAgo(210), ...daysAgo(80, 1));
    assert.deepEqual(await forgottenTitles(user), ['Liked', 'Worn']);

    await user.play(worn, minutesAgo(1));
    const { forgotten } = await suggested(user);
    assert.deepEqual(
      forgotten.map(({ title, lastPlayedAt }) => [title, lastPlayedAt]),
      [['Liked', longAgo]],
    );
  });
});
