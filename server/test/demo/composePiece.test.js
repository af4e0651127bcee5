import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseBuffer } from 'music-metadata';
import { DEMO_PIECES } from '../../../dev/demoMusic/catalogue.js';
import { composePiece } from '../../../dev/demoMusic/composePiece.js';
import { writeScore } from '../../../dev/demoMusic/score/writeScore.js';
import { master } from '../../../dev/demoMusic/sound/master.js';
import { mix } from '../../../dev/demoMusic/sound/mix.js';
import { dance } from '../../../dev/demoMusic/styles/dance.js';

// The loudest style, hurried to a quarter of a second a bar.
const shortPiece = {
  ...DEMO_PIECES.find(piece => piece.title === 'Moth Hour'),
  bpm: 960,
  timedLyrics: ['First line', 'Second line'],
};
const score = writeScore(shortPiece, dance);

test('a piece’s title decides its notes, down to the bytes of its file', async () => {
  assert.deepEqual(
    await composePiece(shortPiece),
    await composePiece(shortPiece),
  );

  const tuneOf = ({ parts }) => parts[0].notes.map(note => note.pitch);
  const renamed = writeScore({ ...shortPiece, title: 'Another' }, dance);
  assert.notDeepEqual(tuneOf(renamed), tuneOf(score));
});

test('tags and length read back, and lyrics start with the tune', async () => {
  const { flac, lrc } = await composePiece(shortPiece);
  const { common, format } = await parseBuffer(flac);
  const expected = {
    title: 'Moth Hour',
    artist: 'Velvet Acre',
    albumArtist: 'Velvet Acre',
    album: 'Dusk Garden',
    trackNumber: 2,
    year: 2026,
    genres: ['Dance'],
    license: 'CC0-1.0',
    bpm: 960,
  };
  assert.deepEqual(common, { ...common, ...expected });
  assert.ok(Math.abs(format.duration - score.seconds) < 0.001);
  assert.equal(lrc, '[00:02.00]First line\n[00:02.50]Second line\n');
});

test('the sound is as loud as its score asks, and never clips', () => {
  const samples = master(mix(score, dance.roomSeconds), score.levelDb);
  const decibels = amplitude => 20 * Math.log10(amplitude / 2 ** 15);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const peak = samples.reduce(
    (most, sample) => Math.max(most, Math.abs(sample)),
    0,
  );
  const levelDb = decibels(Math.sqrt(energy / samples.length));
  assert.ok(Math.abs(levelDb - score.levelDb) < 1, `level ${levelDb} dB`);
  assert.ok(decibels(peak) < -1, `peak ${decibels(peak)} dB`);
});
