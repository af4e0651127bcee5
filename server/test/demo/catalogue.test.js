import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_ALBUMS, DEMO_PIECES } from '../../../dev/demoMusic/catalogue.js';
import { writeScore } from '../../../dev/demoMusic/score/writeScore.js';
import { STYLE_OF_GENRE } from '../../../dev/demoMusic/styles/index.js';

const scoreOf = piece => writeScore(piece, STYLE_OF_GENRE[piece.genre]);
const distinct = (items, field) => new Set(items.map(item => item[field]));

test('26 pieces in six styles cover every mood', () => {
  assert.equal(distinct(DEMO_PIECES, 'path').size, 26);
  assert.equal(distinct(DEMO_ALBUMS, 'genre').size, 6);
  assert.deepEqual(
    distinct(DEMO_ALBUMS, 'mood'),
    new Set(['calm', 'upbeat', 'melancholic', 'energetic']),
  );
});

test('only the dance pieces have BPM tags, and their tempos lie within 8%', () => {
  const tagged = DEMO_PIECES.filter(piece => piece.hasBpmTag);
  const tempos = tagged.map(piece => piece.bpm);
  assert.deepEqual(distinct(tagged, 'genre'), new Set(['Dance']));
  assert.ok(Math.max(...tempos) <= 1.08 * Math.min(...tempos));
});

test('every piece lasts a minute or more', () => {
  for (const piece of DEMO_PIECES) {
    assert.ok(scoreOf(piece).seconds >= 60, piece.title);
  }
});

test('timed lyrics have a line for every phrase of the tune', () => {
  const songs = DEMO_PIECES.filter(piece => piece.timedLyrics);
  assert.equal(songs.length, 4);
  for (const song of songs) {
    assert.equal(
      song.timedLyrics.length,
      scoreOf(song).lineSeconds.length,
      song.title,
    );
  }
});
