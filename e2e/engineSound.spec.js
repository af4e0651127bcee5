import {
  EQ_BANDS_HZ,
  EQ_PRESETS,
  preampDb,
} from '../src/playback/sound/equalizer.js';
import { planTransition } from '../src/playback/sound/transitionPlan.js';
import {
  between,
  decibels,
  peakOf,
  rootMeanSquare,
  toneIn,
} from './support/audio/measures.js';
import { expect, test } from './support/audio/studioFixtures.js';
import { BAND_LEVEL, TONE_LEVEL } from './support/audio/studioMusic.js';

const soundWith = ({ eqDb = EQ_PRESETS.flat, ...rest }) => ({
  gainDb: 0,
  spatial: false,
  eqDb,
  preampDb: preampDb(eqDb),
  ...rest,
});

/** Plays a file, with each of `sounds` in force for one second. */
async function playThrough(studio, { file, sounds }) {
  studio.play(file);
  for (const sound of sounds) {
    studio.engine.setSound(sound);
    await studio.advance(1000);
  }
}

const settledIn = (samples, second) =>
  between(samples, second + 0.4, second + 0.95);

test('each band lifts and cuts by what it says', async ({ record }) => {
  const changes = EQ_BANDS_HZ.flatMap((hz, band) =>
    [12, -12].map(changeDb => ({
      hz,
      changeDb,
      eqDb: EQ_PRESETS.flat.with(band, changeDb),
    })),
  );
  const sounds = changes.map(({ eqDb }) => soundWith({ eqDb }));
  const { left } = await record(playThrough, { file: 'bands.flac', sounds });
  changes.forEach(({ hz, changeDb }, second) => {
    const heardDb = decibels(
      toneIn(settledIn(left, second), hz).level / BAND_LEVEL,
    );
    const errorDb = heardDb - changeDb - sounds[second].preampDb;
    expect.soft(Math.abs(errorDb), `${hz} Hz`).toBeLessThan(0.2);
  });
});

test('normalization sets each track’s level, right up to the join', async ({
  record,
}) => {
  const { left } = await record(async studio => {
    studio.play('low.flac', { positionMs: 19_000, gainDb: -9 });
    const plan = { kind: 'gapless', outAtMs: 20_000, overlapMs: 0, outRate: 1 };
    studio.engine.setNext(studio.item('high.flac', { gainDb: 6 }), plan);
    await studio.advance(2000);
  });
  const gainDb = (second, hz) =>
    decibels(
      toneIn(between(left, second, second + 0.1), hz).level / TONE_LEVEL,
    );
  expect(gainDb(0.89, 220)).toBeCloseTo(-9, 1);
  expect(gainDb(1.02, 330)).toBeCloseTo(6, 1);
});

test('nothing clips with everything at its maximum', async ({ record }) => {
  const loud = { durationMs: 6000 };
  const settings = { transition: 'crossfade', crossfadeSec: 3 };
  const plan = planTransition(loud, loud, settings, { overlap: true });
  for (const effects of [
    {},
    { eqDb: EQ_BANDS_HZ.map(() => 12), spatial: true },
    { spatial: true },
  ]) {
    const { left, right } = await record(
      async (studio, steps) => {
        studio.engine.setSound(steps.sound);
        studio.play('loud.flac', { gainDb: 6 });
        studio.engine.setNext(
          studio.item('loud.flac', { key: 'again', gainDb: 6 }),
          steps.plan,
        );
        await studio.advance(7000);
      },
      { plan, sound: soundWith({ gainDb: 6, ...effects }) },
    );
    const peak = Math.max(peakOf(left), peakOf(right));
    expect.soft(peak).toBeLessThan(1);
    expect.soft(peak).toBeGreaterThan(0.5);
  }
});

test('a loud master played as it is keeps its peaks', async ({ record }) => {
  const sounds = [soundWith({})];
  const { left } = await record(playThrough, { file: 'loud.flac', sounds });
  expect(peakOf(between(left, 0.6, 0.7))).toBeCloseTo(0.999, 3);
});

test('spatial audio lets the far ear hear a channel, more softly', async ({
  record,
}) => {
  const sounds = [true, false].map(spatial => soundWith({ spatial }));
  const { left, right } = await record(playThrough, {
    file: 'fast.flac',
    sounds,
  });
  const farEarDb = second =>
    decibels(
      rootMeanSquare(settledIn(right, second)) /
        rootMeanSquare(settledIn(left, second)),
    );
  expect(farEarDb(0)).toBeGreaterThan(-15);
  expect(farEarDb(0)).toBeLessThan(-1);
  expect(farEarDb(1)).toBeLessThan(-60);
});

test('spatial audio keeps the balance of bass and treble', async ({
  record,
}) => {
  const sounds = [soundWith({ spatial: true })];
  const { left } = await record(playThrough, { file: 'bands.flac', sounds });
  // The outer ear's notch near 8 kHz is a cue of direction, so it stays.
  for (const hz of EQ_BANDS_HZ.filter(band => band !== 8000)) {
    const changeDb = decibels(
      toneIn(settledIn(left, 0), hz).level / BAND_LEVEL,
    );
    expect.soft(Math.abs(changeDb), `${hz} Hz`).toBeLessThan(5);
  }
});

test('the volume ramps evenly to silence, and comes back', async ({
  record,
}) => {
  const { left } = await record(async ({ engine, play, advance }) => {
    engine.setVolume(0.8, 0);
    play('low.flac');
    await advance(1000);
    engine.setVolume(0, 2000);
    await advance(2500);
    engine.setVolume(0.8, 40);
    await advance(500);
  });
  const volumeAt = second =>
    toneIn(between(left, second - 0.05, second + 0.05), 220).level / TONE_LEVEL;
  expect([0.1, 2, 3.2, 3.8].map(volumeAt)).toEqual(
    [0.8, 0.4, 0, 0.8].map(volume => expect.closeTo(volume, 2)),
  );
});
