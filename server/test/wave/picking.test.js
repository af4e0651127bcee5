import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { DAY_MS } from '../../../protocol/calendar.js';
import { inMemoryWave } from './inMemoryWave.js';
import { CLUES, countOf, distinct, styledTracks } from './styles.js';

function playOn(wave, length) {
  const sequence = [];
  while (sequence.length < length) {
    sequence.push(...wave.pick(sequence));
  }
  return sequence.slice(0, length);
}

describe('the order of a wave', () => {
  const anyTrack = fc.record({
    artist: fc.nat(8),
    genres: fc.subarray(['Folk', 'Indie Folk', 'Metal']),
    sound: fc.option(fc.record({ attack: fc.nat(5), mfcc1: fc.nat(5) })),
  });

  it('plays all that it may, then the longest rested, with half of the others between', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyTrack, { minLength: 4, maxLength: 60, size: 'max' }),
        fc.constantFrom(1, 2),
        async (tracks, step) => {
          const size = Math.ceil(tracks.length / step);
          const isAllowed = row => row % step === 0;
          const wave = await inMemoryWave(tracks, { isAllowed });
          while (wave.heard.length < 4 * size) {
            wave.pick().forEach(row => wave.play(row, 'finish'));
          }
          assert.ok(wave.heard.every(isAllowed));
          assert.equal(new Set(wave.heard.slice(0, size)).size, size);
          wave.heard.slice(0, 2 * size).forEach((row, place) => {
            const rest = wave.heard.indexOf(row, place + 1) - place;
            assert.ok(Math.abs(rest - size) < size / 2, `${rest} of ${size}`);
          });
        },
      ),
      { seed: 11, numRuns: 30 },
    ));

  it('rests a track that was played by hand like any other', async () => {
    const tracks = times(20, artist => ({ artist }));
    const wave = await inMemoryWave(tracks, { startedAt: 1 });
    const served = times(19);
    [...served, 19].forEach(row => wave.play(row, 'finish'));
    assert.ok(!wave.pick(served).includes(19));
  });

  it('brings a favourite artist back at no fixed interval', async () => {
    const tracks = times(300, row => ({ artist: row < 30 ? 'Loved' : row }));
    const wave = await inMemoryWave(tracks);
    times(30, row => wave.play(row, 'like'));
    const places = playOn(wave, 100).flatMap((row, place) =>
      row < 30 ? place : [],
    );
    const gaps = places.slice(1).map((place, at) => place - places[at]);
    assert.ok(distinct(gaps).length >= 3, String(places));
  });

  it('brings one new track in five, at no fixed place', async () => {
    const wave = await inMemoryWave(times(300, artist => ({ artist })));
    times(200, row => wave.play(row, 'like'));
    const places = chunk(playOn(wave, 60), 5).map(run =>
      run.findIndex(row => row >= 200),
    );
    assert.deepEqual(distinct(places), [1, 2, 3, 4]);
  });

  for (const [name, gentle] of [
    ['what fits', 'Ambient'],
    ['the nearest, where nothing fits', 'Folk'],
  ]) {
    it(`repeats ${name} in a Sleep wave, and never turns to metal`, async () => {
      const tracks = times(30, artist => ({
        artist,
        genres: [artist < 6 ? gentle : 'Metal'],
      }));
      const settings = { activity: 'sleep' };
      const wave = await inMemoryWave(tracks, { settings });
      assert.deepEqual(distinct(playOn(wave, 100)), times(6));
    });
  }

  it('keeps an artist apart to the end of the round, whatever the listener prefers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 4 }),
        fc.integer({ min: 2, max: 6 }),
        fc.nat(),
        async (artists, perArtist, seed) => {
          const tracks = styledTracks({ artists, tracks: perArtist });
          const wave = await inMemoryWave(tracks, { seed });
          while (wave.heard.length < tracks.length) {
            const rows = wave
              .pick()
              .slice(0, tracks.length - wave.heard.length);
            rows.forEach(row =>
              wave.play(
                row,
                tracks[row].artist === 'Neon 0' ? 'skip' : 'finish',
              ),
            );
          }
          const names = wave.heard.map(row => tracks[row].artist);
          assert.ok(
            names.every((name, place) => name !== names[place - 1]),
            String(names),
          );
        },
      ),
      { seed: 12, numRuns: 20 },
    ));

  it('rests an artist for ten tracks in a large library, and still repeats nothing', async () => {
    const tracks = styledTracks({ artists: 100, tracks: 10 });
    const sequence = playOn(await inMemoryWave(tracks), 200);
    assert.equal(new Set(sequence).size, 200);
    const names = sequence.map(row => tracks[row].artist);
    assert.ok(
      names.every(
        (name, place) => !names.slice(place + 1, place + 11).includes(name),
      ),
    );
  });

  it('leaves skits, hour-long sets and second copies of a song for last', async () => {
    const odd = [
      { durationMs: 8000 },
      { durationMs: 3_600_000 },
      { song: 99 },
      { song: 99 },
    ];
    const tracks = times(24, artist => ({ artist, ...odd[artist] }));
    const sequence = playOn(await inMemoryWave(tracks), 24);
    assert.ok(
      sequence.slice(-3).every(row => row < odd.length),
      String(sequence),
    );
  });

  it('finds the few tracks near a seed among many thousands', async () => {
    const tracks = times(20_000, artist => ({
      artist,
      genres: [artist % 1000 === 7 ? 'Gamelan' : 'Rock'],
    }));
    const wave = await inMemoryWave(tracks, { seedRows: [7] });
    assert.deepEqual(distinct(wave.pick().flatMap(row => tracks[row].genres)), [
      'Gamelan',
    ]);
  });
});

describe('how a wave answers', () => {
  for (const [name, keep] of Object.entries(CLUES)) {
    it(`opens wide, follows finishes and turns after skips, going by ${name}`, async () => {
      const tracks = styledTracks({ artists: 30, tracks: 2 }).map(keep);
      const wave = await inMemoryWave(tracks);
      const nextStyles = () => wave.pick().map(row => tracks[row].style);
      assert.ok(distinct(nextStyles()).length >= 4);

      const neon = tracks.findIndex(track => track.style === 'Neon');
      times(4, place => wave.play(neon + place, 'finish'));
      assert.equal(countOf(nextStyles(), 'Neon'), 10);

      let skips = 0;
      for (; tracks[wave.pick()[0]].style === 'Neon'; skips++) {
        wave.play(neon + 4 + skips, 'skip');
      }
      assert.equal(skips, 3);
    });
  }

  it('learns to mix genres for someone who tires of a run of one', async () => {
    const tracks = styledTracks({ artists: 100, tracks: 1 });
    const wave = await inMemoryWave(tracks);
    const stylesOf = rows => rows.map(row => tracks[row].style);
    times(150, () => {
      const [row] = wave.pick();
      const run = countOf(stylesOf(wave.heard.slice(-4)), tracks[row].style);
      wave.play(row, run < 2 ? 'finish' : 'skip');
    });
    wave.wait(40 * DAY_MS);
    const served = times(3);
    served.forEach(row => wave.play(row, 'finish'));
    const styles = stylesOf(wave.pick(served));
    assert.ok(countOf(styles, 'Meadow') <= 7, String(styles));
  });

  it('follows a like, and turns back when it is undone', async () => {
    const tracks = styledTracks({ artists: 30, tracks: 2 });
    const wave = await inMemoryWave(tracks);
    const rowIn = style => tracks.findIndex(track => track.style === style);
    const nextStyles = () =>
      distinct(wave.pick().map(row => tracks[row].style));
    wave.play(rowIn('Meadow'), 'finish');
    times(2, place => wave.play(rowIn('Neon') + place, 'like'));
    assert.deepEqual(nextStyles(), ['Neon']);
    times(2, place => wave.play(rowIn('Neon') + place, 'unlike'));
    assert.deepEqual(nextStyles(), ['Meadow']);
  });

  for (const [name, likedStyle, likes, finishesBetween] of [
    ['some plays later', 'Meadow', 3, 2],
    ['by the hundred', 'Neon', 600, 0],
  ]) {
    it(`keeps to what is finished when likes are undone ${name}`, async () => {
      const tracks = styledTracks({ artists: 60, tracks: 10 });
      const wave = await inMemoryWave(tracks);
      const playSome = (kind, style, count, from = 0) => {
        const first = tracks.findIndex(track => track.style === style) + from;
        times(count, place => wave.play(first + place, kind));
      };
      playSome('finish', 'Meadow', 2, 20);
      playSome('like', likedStyle, likes);
      playSome('finish', 'Meadow', finishesBetween, 22);
      playSome('unlike', likedStyle, likes);
      const styles = wave.pick().map(row => tracks[row].style);
      assert.deepEqual(distinct(styles), ['Meadow']);
    });
  }
});
