import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import {
  EQ_BANDS_HZ,
  EQ_PRESETS,
  EQ_Q,
  eqResponseDb,
} from '../../src/playback/sound/equalizer.js';

const MIXER = 'ios/Woodnote/Mixer';
const FRAMES = 44_100;
const hasCompiler = spawnSync('cc', ['--version']).status === 0;
const skip =
  !hasCompiler && !process.env.CI && 'no C compiler (cc) is installed';

const tone = (frequencyHz, peak, sampleRate = 44_100) =>
  Float32Array.from(
    { length: FRAMES },
    (_, frame) =>
      peak * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate),
  );
const peakOf = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const settled = samples => samples.subarray(FRAMES * 0.8);
const changeDb = (input, output) =>
  20 * Math.log10(peakOf(settled(output)) / peakOf(settled(input)));
const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );

describe('the iOS sound filter', { skip }, () => {
  let folder;
  before(() => {
    folder = mkdtempSync(join(tmpdir(), 'woodnote-filter-'));
    const sources = [
      `${MIXER}/SoundFilter.c`,
      '__tests__/native/support/filterSamples.c',
    ];
    const flags = `-std=gnu99 -O2 -Wall -Wextra -Werror -I${MIXER} -lm`.split(
      ' ',
    );
    execFileSync('cc', [...sources, ...flags, '-o', join(folder, 'filter')]);
  });
  after(() => rmSync(folder, { recursive: true }));

  function filter(left, settings = {}) {
    const {
      right = left,
      sampleRate = 44_100,
      blockFrames = 512,
      eqDb = EQ_PRESETS.flat,
    } = settings;
    const { gainDb = 0, laterGainDb = gainDb } = settings;
    const bands = EQ_BANDS_HZ.flatMap((centreHz, band) => [
      centreHz,
      eqDb[band],
    ]);
    const words = [
      sampleRate,
      FRAMES,
      blockFrames,
      gainDb,
      laterGainDb,
      EQ_Q,
      ...bands,
    ];
    const input = Buffer.concat([
      Buffer.from(left.buffer),
      Buffer.from(right.buffer),
    ]);
    const output = new Float32Array(
      new Uint8Array(
        execFileSync(join(folder, 'filter'), words.map(String), { input }),
      ).buffer,
    );
    return { left: output.subarray(0, FRAMES), right: output.subarray(FRAMES) };
  }

  test('leaves sound at full scale untouched when flat', () => {
    const input = tone(997, 1);
    assert.ok(
      filter(input).left.every((sample, frame) => sample === input[frame]),
    );
  });

  test('applies gain in both directions', () => {
    const input = tone(997, 0.25);
    for (const gainDb of [-12, 6]) {
      assertNear(changeDb(input, filter(input, { gainDb }).left), gainDb, 0.01);
    }
  });

  test('gives each band its gain at its centre', () => {
    EQ_BANDS_HZ.forEach((centreHz, band) => {
      for (const [gainDb, sampleRate] of [
        [12, 44_100],
        [-12, 96_001],
      ]) {
        const input = tone(centreHz, 0.1, sampleRate);
        const { left } = filter(input, {
          sampleRate,
          eqDb: EQ_PRESETS.flat.with(band, gainDb),
        });
        assertNear(changeDb(input, left), gainDb, 0.1);
      }
    });
  });

  test('follows the same curve as the browser between the bands', () => {
    const eqDb = [9, -4, 12, 0, -12, 3, 7, -8, 5, -2];
    for (const frequencyHz of [45, 180, 700, 2900, 11_003]) {
      const input = tone(frequencyHz, 0.05);
      assertNear(
        changeDb(input, filter(input, { eqDb }).left),
        eqResponseDb(eqDb, [frequencyHz])[0],
        0.1,
      );
    }
  });

  test('never clips with everything at maximum, and keeps a tone pure', () => {
    for (const frequencyHz of [31, 440, 9001]) {
      const { left } = filter(tone(frequencyHz, 1), {
        gainDb: 6,
        eqDb: Array(10).fill(12),
      });
      assert.ok(peakOf(left) <= 1);
      // A sine's power is half its peak's, and a clipped one's is more.
      const power =
        settled(left).reduce((sum, sample) => sum + sample ** 2, 0) /
        settled(left).length;
      assertNear(power / peakOf(settled(left)) ** 2, 0.5, 0.01);
    }
  });

  test('limits both channels alike, and lets go afterwards', () => {
    const quiet = tone(440, 0.1);
    const { right } = filter(tone(440, 1).fill(0, FRAMES / 10), {
      right: quiet,
      gainDb: 6,
    });
    assertNear(peakOf(right.subarray(FRAMES / 20, FRAMES / 10)), 0.1, 0.005);
    assertNear(changeDb(quiet, right), 6, 0.1);
  });

  test('glides to a new gain without a click', () => {
    const { left } = filter(new Float32Array(FRAMES).fill(0.4), {
      gainDb: -12,
      laterGainDb: 6,
    });
    assert.ok(
      peakOf(left.subarray(1).map((sample, frame) => sample - left[frame])) <
        0.005,
    );
    assertNear(left.at(-1), 0.8, 0.01);
  });

  test('gives the same sound whatever the size of the blocks', () => {
    const settings = { gainDb: 6, eqDb: EQ_PRESETS.lively };
    assert.deepEqual(
      filter(tone(60, 0.9), { ...settings, blockFrames: 7 }),
      filter(tone(60, 0.9), settings),
    );
  });

  test('survives a damaged sample, and a band above what the sample rate holds', () => {
    const input = tone(440, 0.1, 22_050).fill(NaN, 100, 101);
    const { left } = filter(input, {
      sampleRate: 22_050,
      eqDb: EQ_PRESETS.flat.with(9, 12),
    });
    assertNear(changeDb(input, left), 0, 0.01);
  });
});
