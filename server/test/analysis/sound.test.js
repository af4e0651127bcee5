import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { BLOCK_SAMPLES } from '../../src/analysis/sound/blocks.js';
import { createExcerptKeeper } from '../../src/analysis/sound/excerpts.js';
import { msToSamples, samplesToMs } from '../../src/analysis/sound/signal.js';
import { describeSound } from '../../src/analysis/describeSound.js';
import { createSoundCollector } from '../../src/analysis/soundCollector.js';
import {
  ROCK_BEAT,
  analyse,
  asBytes,
  assertNear,
  chord,
  groove,
  noise,
  shaped,
  silence,
  tone,
} from './madeMusic.js';

const quiet = sound => shaped(sound, () => 0.1);

describe('edges', () => {
  test('a quiet intro and a fade are found, past the silence around them', () => {
    const fade = shaped(noise(6), time => 10 ** (-time / 2));
    const heard = analyse(
      silence(2),
      quiet(noise(6)),
      noise(20),
      fade,
      silence(9),
    );
    assertNear(heard.introEndMs, 8000, 50);
    assertNear(heard.outroStartMs, 28_500, 200);
    assert.deepEqual([heard.soundAtStart, heard.soundAtEnd], [false, false]);
  });

  test('most of a long quiet ending is left to be heard', () => {
    const heard = analyse(noise(40), quiet(noise(30)));
    assertNear(heard.outroStartMs, 58_000, 50);
  });

  test('sound that runs up to an edge is told from sound that stops short', () => {
    const edges = (...sounds) => {
      const { soundAtStart, soundAtEnd } = analyse(...sounds);
      return [soundAtStart, soundAtEnd];
    };
    const hiss = shaped(noise(1), () => 0.005);
    assert.deepEqual(edges(noise(3)), [true, true]);
    assert.deepEqual(edges(noise(3), silence(0.1)), [true, false]);
    assert.deepEqual(edges(hiss, noise(3), silence(0.03)), [false, true]);
  });
});

describe('features', () => {
  test('major and minor are told apart in any key and tuning', () => {
    fc.assert(
      fc.property(fc.nat(119), fc.boolean(), (tenths, major) => {
        const third = major ? 4 : 3;
        const cadence = [
          [0, third, 7],
          [5, 5 + third, 12],
          [7, 11, 14],
          [-12, third, 7],
        ].map(notes =>
          chord(
            0.6,
            notes.map(note => note + tenths / 10),
          ),
        );
        assert.equal(analyse(...cadence).features.majorness > 0, major);
      }),
      { seed: 3, numRuns: 16 },
    );
  });

  test('drums measure harder, brighter and noisier than a held chord', () => {
    const drums = analyse(
      groove({ seconds: 8, bpm: 130, hits: ROCK_BEAT }),
    ).features;
    const held = analyse(chord(8, [0, 4, 7])).features;
    for (const name of [
      'attack',
      'brightness',
      'zeroCrossings',
      'flux',
      'entropy',
      'chromaFlatness',
      'loudnessSpread',
      'pulse',
    ]) {
      assert.ok(drums[name] > held[name], name);
    }
    assert.ok(held.contrast1 > drums.contrast1);
  });

  test('a clash of notes measures more dissonant than a triad, and a sour one less in tune', () => {
    const [triad, clash, sour] = [
      [0, 4, 7],
      [0, 6, 13],
      [0, 4.3, 6.6],
    ].map(notes => analyse(chord(3, notes)).features);
    assert.ok(clash.tritones > triad.tritones);
    assert.ok(clash.semitones > triad.semitones);
    assert.ok(triad.chordClarity > clash.chordClarity);
    assert.ok(triad.inTune > 2 * sour.inTune);
  });

  test('volume changes none of them', () => {
    const music = shaped(noise(8), time => 1 - ((2 * time) % 1) * 0.8);
    const loud = analyse(music).features;
    for (const [name, value] of Object.entries(
      analyse(quiet(music)).features,
    )) {
      assertNear(value, loud[name], 0.01 * Math.max(1, Math.abs(value)));
    }
  });

  test('any scrap of sound gives numbers, and times inside it', () => {
    const stretches = fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 9000 }),
        fc.constantFrom(0, 1, -1, 1e-4, 0.01),
      ),
      { minLength: 1, maxLength: 5 },
    );
    fc.assert(
      fc.property(stretches, parts => {
        const { features, introEndMs, outroStartMs, durationMs } = analyse(
          ...parts.map(([length, level]) =>
            new Float32Array(length).fill(level),
          ),
        );
        assert.ok(Object.values(features ?? {}).every(Number.isFinite));
        assert.ok(introEndMs >= 0 && introEndMs <= outroStartMs);
        assert.ok(outroStartMs <= Math.ceil(durationMs));
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

test('the outline follows the level through the track', () => {
  const loud = tone(10, 440);
  const { outline } = analyse(quiet(loud), loud, silence(10), quiet(loud));
  assert.equal(outline.length, 160);
  [26, 255, 0, 26].forEach((level, quarter) =>
    assertNear(outline[20 + 40 * quarter], level, 1),
  );
  assert.equal(analyse(silence(1)).outline, null);
});

describe('streaming', () => {
  test('the result does not depend on how the bytes arrive', () => {
    const music = shaped(tone(1.5, 330), time => time / 2);
    const bytes = asBytes(music);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), size => {
        const collector = createSoundCollector();
        for (let at = 0; at < bytes.length; at += size) {
          collector.add(bytes.subarray(at, at + size));
        }
        assert.deepEqual(describeSound(collector.finish()), analyse(music));
      }),
      { seed: 6, numRuns: 10 },
    );
  });

  test('of a long file, only two minutes at each end of the sound are kept', () => {
    const keeper = createExcerptKeeper();
    const play = (minutes, level) => {
      const block = new Int16Array(BLOCK_SAMPLES).fill(level);
      for (
        let left = msToSamples(minutes * 60_000);
        left > 0;
        left -= BLOCK_SAMPLES
      ) {
        keeper.add(block, level ** 2);
      }
    };
    play(5, 0);
    play(1, 1000);
    play(18.5, 2000);
    play(0.5, 3000);
    play(5, 0);
    const minutes = ms => Math.round(ms / 60_000);
    assert.deepEqual(
      keeper.finish().map(({ startMs, samples }) => ({
        from: minutes(startMs),
        length: minutes(samplesToMs(samples.length)),
        levels: [samples[0], samples.at(-1)],
      })),
      [
        { from: 5, length: 2, levels: [1000, 2000] },
        { from: 23, length: 2, levels: [2000, 3000] },
      ],
    );
  });
});
