import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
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

  it('goes through any library in whole rounds, never playing a track twice running', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyTrack, { minLength: 2, maxLength: 35, size: 'max' }),
        async tracks => {
          const sequence = playOn(
            await inMemoryWave(tracks),
            3 * tracks.length,
          );
          for (const round of chunk(sequence, tracks.length)) {
            assert.equal(new Set(round).size, tracks.length);
          }
          assert.ok(
            sequence.every((row, place) => row !== sequence[place - 1]),
          );
        },
      ),
      { seed: 11, numRuns: 30 },
    ));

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
