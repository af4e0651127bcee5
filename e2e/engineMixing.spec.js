import { planTransition } from '../src/playback/sound/transitionPlan.js';
import {
  attackMs,
  bends,
  between,
  centsOff,
  decibels,
  eventsNamed,
  peakOf,
  rootMeanSquare,
  toneIn,
} from './support/audio/measures.js';
import { expect, test } from './support/audio/studioFixtures.js';
import { BEATS, TONE_LEVEL } from './support/audio/studioMusic.js';

const ABLE = { overlap: true, tempo: true };
const TONE = { durationMs: 20_000 };
const CROSSFADE = planTransition(
  TONE,
  TONE,
  { transition: 'crossfade', crossfadeSec: 4 },
  ABLE,
);
// The tones themselves bend by under 0.001; one that is cut off, by up to 0.25.
const CLICK = 0.005;

async function mix(studio, { from, to, plan, positionMs, forMs }) {
  studio.play(from, { positionMs });
  studio.engine.setNext(studio.item(to), plan);
  await studio.advance(forMs);
}
const TONES = { from: 'low.flac', to: 'high.flac' };

test('power holds through a crossfade', async ({ record }) => {
  const steps = { ...TONES, plan: CROSSFADE, positionMs: 15_000, forMs: 6000 };
  const { left } = await record(mix, steps);
  for (let second = 0.5; second < 5.8; second += 0.1) {
    const level = rootMeanSquare(between(left, second, second + 0.1));
    expect(Math.abs(decibels((level * Math.SQRT2) / TONE_LEVEL))).toBeLessThan(
      0.1,
    );
  }
  const halfway = between(left, 2.9, 3.1);
  for (const hz of [220, 330]) {
    expect(decibels(toneIn(halfway, hz).level / TONE_LEVEL)).toBeCloseTo(-3, 0);
  }
  expect(peakOf(bends(left))).toBeLessThan(CLICK);
});

test('a smart transition leaves at the outro', async ({ record }) => {
  const plan = planTransition(
    { ...TONE, outroStartMs: 12_000 },
    { ...TONE, introEndMs: 2000 },
    { transition: 'smart', crossfadeSec: 1 },
    ABLE,
  );
  const steps = { ...TONES, plan, positionMs: 11_000, forMs: 4000 };
  const { left, events } = await record(mix, steps);
  expect(eventsNamed(events, 'advanced')).toMatchObject([
    { kindUsed: 'smart', fromPositionMs: 12_000 },
  ]);
  expect(toneIn(between(left, 0.1, 1), 330).level).toBeLessThan(1e-4);
  expect(toneIn(between(left, 3.1, 3.9), 220).level).toBeLessThan(1e-4);
});

function djMix(from, to) {
  const [outgoing, incoming] = [from, to].map(name => ({
    durationMs: 24_000,
    bpm: BEATS[name],
    bpmConfidence: 1,
    introBeatMs: BEATS.firstMs,
    outroBeatMs: BEATS.firstMs + (28 * 60_000) / BEATS[name],
  }));
  const settings = { transition: 'djmix', crossfadeSec: 8 };
  const plan = planTransition(outgoing, incoming, settings, ABLE);
  return { from: `${from}.flac`, to: `${to}.flac`, plan };
}

const DJ_MIXES = [
  { about: 'slowing down', from: 'fast', to: 'slow', startMs: -1000 },
  { about: 'speeding up', from: 'slow', to: 'fast', startMs: -1000 },
  { about: 'joined late by a seek', from: 'fast', to: 'slow', startMs: 1300 },
];

for (const { about, from, to, startMs } of DJ_MIXES) {
  test(`a DJ mix keeps the beats together and the pitch, ${about}`, async ({
    record,
  }) => {
    const steps = djMix(from, to);
    const positionMs = steps.plan.outAtMs + startMs;
    const { left, right, events } = await record(mix, {
      ...steps,
      positionMs,
      forMs: 9000,
    });
    expect(eventsNamed(events, 'advanced')).toMatchObject([
      { kindUsed: 'djmix' },
    ]);

    const sides = { fast: left, slow: right };
    for (let beat = startMs < 0 ? 1 : 4; beat < 16; beat++) {
      const second = (beat * 60) / BEATS[to] - startMs / 1000;
      const [outMs, inMs] = [from, to].map(name =>
        attackMs(between(sides[name], second - 0.2, second + 0.2)),
      );
      expect(Math.abs(outMs - inMs), `beat ${beat}`).toBeLessThan(5);
    }
    const stretched = between(sides[from], 2, 2.5);
    expect(Math.abs(centsOff(stretched, BEATS.toneHz))).toBeLessThan(5);
  });
}

/** Each with the tone that should be all there is afterwards. */
const INTERRUPTIONS = {
  'pause and play': 330,
  seek: 330,
  skip: 220,
  'settings change': 330,
  'twenty presses of Next': 220,
};

async function interruptCrossfade(studio, { plan, action }) {
  const { engine, advance, item, play } = studio;
  play('low.flac', { positionMs: 15_500 });
  engine.setNext(item('high.flac', { key: 'replaced' }), plan);
  await advance(200);
  engine.setNext(item('high.flac'), plan);
  await advance(2003);
  const flat = {
    gainDb: 0,
    eqDb: Array(10).fill(0),
    preampDb: 0,
    spatial: false,
  };
  const actions = {
    async 'pause and play'() {
      engine.pause();
      await advance(300);
      engine.play();
    },
    seek: () => engine.seek(9001),
    skip: () => play('low.flac', { positionMs: 1001 }),
    async 'settings change'() {
      engine.setSound({
        gainDb: 6,
        eqDb: Array(10).fill(6),
        preampDb: -9,
        spatial: false,
      });
      engine.setVolume(0.2, 0);
      await advance(300);
      engine.setSound(flat);
      engine.setVolume(1, 0);
    },
    async 'twenty presses of Next'() {
      for (let press = 1; press <= 20; press++) {
        play(press % 2 ? 'high.flac' : 'low.flac', { key: `press ${press}` });
        await advance(press % 3 ? 20 : 0);
      }
    },
  };
  await actions[action]();
  await advance(3500);
}

test('nothing done in mid-transition clicks, and one track is left playing', async ({
  record,
}) => {
  for (const [action, toneHz] of Object.entries(INTERRUPTIONS)) {
    const { left } = await record(interruptCrossfade, {
      plan: CROSSFADE,
      action,
    });
    expect.soft(peakOf(bends(left)), action).toBeLessThan(CLICK);
    const afterwards = between(left, 5, 5.5);
    expect
      .soft(toneIn(afterwards, toneHz).level, action)
      .toBeCloseTo(TONE_LEVEL, 3);
    expect.soft(peakOf(afterwards), action).toBeCloseTo(TONE_LEVEL, 3);
  }
});

test('a start makes no click where the clock lags, as in Firefox', async ({
  record,
}) => {
  const { left } = await record(
    async ({ advance, play }) => {
      await advance(500);
      play('low.flac', { positionMs: 1001 });
      await advance(1500);
    },
    null,
    { lagSeconds: 0.03 },
  );
  expect(toneIn(between(left, 1, 2), 220).level).toBeCloseTo(TONE_LEVEL);
  expect(peakOf(bends(left))).toBeLessThan(CLICK);
});
