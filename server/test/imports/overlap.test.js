import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from '../wave/seedRandom.js';
import { countOf, listenerOf } from '../wave/styles.js';
import { eventOf, idsOf, send, startWave } from '../wave/waveLibrary.js';
import { apply, bring, preview, undo } from './bring.js';
import { iTunesXml, lastFmCsv, spotifyRow } from './exports.js';
import {
  ABSENT,
  CAFE,
  FERRY,
  PLUM,
  listenerWithMusic,
  march,
} from './listener.js';

const server = await startSharedServer();

const rate = (person, { id }, rating) =>
  person.put(`/api/tracks/${id}/rating`, { rating });
const ferryAt = (...times) => times.map(at => ({ ...FERRY, at }));

describe('repeating and undoing imports', { concurrency: 2 }, () => {
  it('counts a listen once across sources and Woodnote, and leaves what another import brought too', async () => {
    const person = await listenerWithMusic(server, [FERRY]);
    const plays = async () => (await person.each('playCount'))[0];
    await send(
      person,
      eventOf('finish', person.tracks[0], { at: march(9, '18:43:21') }),
    );
    const scrobbles = await bring(
      person,
      lastFmCsv(ferryAt(march(1), march(1, '18:43:20'), march(9))),
    );
    assert.equal(await plays(), 3);
    await bring(
      person,
      ferryAt(march(1, '18:40:02'), march(2)).map(spotifyRow),
    );
    assert.equal(await plays(), 4);
    const counts = await bring(
      person,
      iTunesXml([{ ...FERRY, keys: { 'Play Count': 10 } }]),
    );
    assert.equal(await plays(), 11);
    await undo(person, scrobbles);
    assert.equal(await plays(), 11);
    assert.equal((await undo(person, counts)).state, 'undone');
    assert.equal(await plays(), 3);
    assert.deepEqual(
      (await person.history()).map(([, , at]) => at),
      [march(1, '18:40:02'), march(2), march(9, '18:43:21')],
    );
  });

  it('lets choices made here win, before or after, and takes back only its own', async () => {
    const person = await listenerWithMusic(server);
    const [ferry, cafe] = person.tracks;
    await send(person, eventOf('unlike', ferry, { at: march(1) }));
    await rate(person, ferry, 40);
    const xml = iTunesXml(
      [FERRY, CAFE, PLUM].map(track => ({
        ...track,
        keys: { Loved: true, Rating: 100 },
      })),
      [
        { Name: 'Edited', ids: [1] },
        { Name: 'Untouched', ids: [2] },
      ],
    );
    const state = async () => [
      await person.each('liked'),
      await person.each('rating'),
      await person.playlists(),
    ];
    const first = await bring(person, xml);
    await rate(person, cafe, 60);
    const edited = (await read(person, '/playlists')).items.find(
      ({ name }) => name === 'Edited',
    );
    await person.patch(`/api/playlists/${edited.id}`, { name: 'Mine' });
    const second = await bring(person, xml);
    const brought = [
      [false, true, true],
      [40, 60, 100],
      [
        ['Mine', FERRY.title],
        ['Untouched', CAFE.title],
      ],
    ];
    assert.deepEqual(await state(), brought);
    await undo(person, first);
    assert.deepEqual(await state(), brought);
    await undo(person, second);
    assert.deepEqual(await state(), [
      [false, false, false],
      [40, 60, null],
      [['Mine', FERRY.title]],
    ]);
  });

  it("writes nothing until asked, then the chosen kinds of the agreed tracks, and never matches another's music", async () => {
    await listenerWithMusic(server, [ABSENT]);
    const person = await listenerWithMusic(server);
    const live = track => ({ ...track, title: `${track.title} - Live` });
    const xml = iTunesXml(
      [FERRY, live(CAFE), live(PLUM), ABSENT].map((track, index) => ({
        ...track,
        keys: { 'Play Count': index + 1, Loved: true },
      })),
    );
    const ready = await preview(person, xml);
    assert.deepEqual([ready.matched, ready.unsure, ready.missing], [1, 2, 1]);
    assert.deepEqual(await person.each('playCount'), [0, 0, 0]);
    const [mostPlayed] = (
      await read(person, `/imports/${ready.id}/tracks`, { verdict: 'unsure' })
    ).items;
    assert.deepEqual(
      [mostPlayed.track.title, mostPlayed.doubt],
      [PLUM.title, 'title'],
    );
    const choices = { agreed: [mostPlayed.id], kinds: ['plays'] };
    await Promise.all([
      apply(person, ready, choices),
      apply(person, ready, choices),
    ]);
    assert.deepEqual(await person.each('playCount'), [1, 0, 3]);
    assert.deepEqual(await person.each('liked'), [false, false, false]);
  });

  it("gives another library all that is in Woodnote's export, and its own library nothing twice", async () => {
    const [leaver, arriver] = [
      await listenerWithMusic(server),
      await listenerWithMusic(server),
    ];
    const [ferry, cafe, plum] = leaver.tracks;
    await bring(
      leaver,
      iTunesXml([{ ...FERRY, keys: { 'Play Count': 7, Loved: true } }]),
    );
    await send(
      leaver,
      eventOf('finish', ferry, { at: march(1) }),
      eventOf('finish', ferry, { at: march(1) }),
      eventOf('skip', cafe, { at: march(2), teaches: false }),
      eventOf('like', cafe, { at: march(3) }),
      eventOf('like', plum, { at: march(4) }),
      eventOf('unlike', plum, { at: march(5) }),
    );
    await rate(leaver, plum, 80);
    await leaver.put(`/api/albums/${cafe.albumId}/like`);
    await leaver.put(`/api/artists/${cafe.artistId}/like`);
    for (const playlist of [
      { name: 'Twice', trackIds: [plum.id, ferry.id, plum.id] },
      { name: 'Empty' },
      { name: 'Loved', rules: { all: [{ is: { loved: true } }] } },
    ]) {
      await leaver.post('/api/playlists', playlist);
    }
    const inWords = async person =>
      JSON.parse(
        JSON.stringify(await read(person, '/account/export')),
        (key, value) =>
          /^(username|path|(track|album|artist|playlist)Id)$/.test(key)
            ? undefined
            : value,
      );
    const before = await inWords(leaver);
    const file = await read(leaver, '/account/export');
    for (const person of [arriver, leaver]) {
      await bring(person, file);
      assert.deepEqual(await inWords(person), before);
      assert.deepEqual(await person.each('playCount'), [9, 0, 0]);
    }
  });

  it('reads the export of version 0.1.0', async () => {
    const person = await listenerWithMusic(server);
    const track = { trackId: '1', ...CAFE, path: 'Arcades/01.flac' };
    await bring(person, {
      username: 'mira',
      likes: [{ at: march(2), ...track }],
      history: [
        { at: march(1), kind: 'finish', positionMs: 200_000, ...track },
      ],
      playlists: [{ name: 'Old', shared: false, tracks: [track] }],
    });
    assert.deepEqual(await person.each('playCount'), [0, 1, 0]);
    assert.deepEqual(await person.each('liked'), [false, true, false]);
    assert.deepEqual(await person.playlists(), [['Old', CAFE.title]]);
  });
});

describe('imported counts', () => {
  it('teach a wave that has already played at once, until they are undone', async () => {
    seedRandom();
    const person = await listenerOf(server);
    const familiar = async () =>
      (await read(person, '/wave/fit', { character: 'familiar' })).fitting;
    assert.equal(await familiar(), 0);
    const played = person.inStyle('Neon').slice(0, 12);
    const counts = await bring(
      person,
      iTunesXml(
        played.map(track => ({ ...track, keys: { 'Play Count': 30 } })),
      ),
    );
    assert.equal(await familiar(), 12);
    const wave = await startWave(person);
    assert.ok(
      countOf(person.stylesOf(wave), 'Neon') >= 6,
      `${person.stylesOf(wave)}`,
    );
    const picked = idsOf(wave).find(id =>
      played.some(track => track.id === id),
    );
    const { details } = await read(person, `/tracks/${picked}/pick`);
    assert.deepEqual(details[0], { kind: 'finished', count: 30 });
    await undo(person, counts);
    assert.equal(await familiar(), 0);
  });
});
