import fc from 'fast-check';
import {
  plannedEndMs,
  planTransition,
  TRANSITIONS,
} from '../../src/playback/sound/transitionPlan.js';
import { aTrack } from './support/testPlayer.js';

const ABLE = { overlap: true, tempo: true };
const DANCE = {
  bpm: 120,
  bpmConfidence: 0.9,
  introEndMs: 8000,
  introBeatMs: 250,
  outroStartMs: 184_000,
  outroBeatMs: 184_250,
};

function plan(
  transition,
  { outgoing, incoming, crossfadeSec = 6, capabilities = ABLE } = {},
) {
  return planTransition(
    aTrack(1, { ...DANCE, ...outgoing }),
    aTrack(2, { ...DANCE, ...incoming }),
    { transition, crossfadeSec },
    capabilities,
  );
}

const RUNS_ON = {
  outgoing: { soundAtEnd: true },
  incoming: { soundAtStart: true },
};

test.each([
  ['tempos exactly 8% apart', 'djmix', { incoming: { bpm: 129.6 } }],
  ['tempos over 8% apart', 'smart', { incoming: { bpm: 129.7 } }],
  ['a track without a tempo', 'smart', { incoming: { bpm: null } }],
  ['a doubtful tempo', 'smart', { outgoing: { bpmConfidence: 0.1 } }],
  [
    'a tempo known only from a tag',
    'smart',
    { incoming: { bpmConfidence: null } },
  ],
  ['an outro without a beat', 'smart', { outgoing: { outroBeatMs: null } }],
  [
    'a beat that sets in after a minute',
    'smart',
    { incoming: { introBeatMs: 60_000 } },
  ],
  [
    'an engine that cannot stretch',
    'smart',
    { capabilities: { overlap: true } },
  ],
  [
    'neither tempo nor intro',
    'crossfade',
    { incoming: { bpm: null, introEndMs: null } },
  ],
  ['an engine that cannot overlap', 'gapless', { capabilities: {} }],
  ['album neighbours that run on', 'gapless', RUNS_ON],
])('a DJ mix with %s is planned as %s', (name, kind, circumstances) => {
  expect(plan('djmix', circumstances).kind).toBe(kind);
});

test('only album neighbours in order stay gapless, and only in smart modes', () => {
  const apart = {
    ...RUNS_ON,
    incoming: { soundAtStart: true, albumPosition: 5 },
  };
  expect(plan('smart', RUNS_ON).kind).toBe('gapless');
  expect(plan('smart', apart).kind).toBe('smart');
  expect(plan('crossfade', RUNS_ON).kind).toBe('crossfade');
});

test('gapless ignores the length, and a crossfade of no length is gapless', () => {
  expect(plan('gapless', { crossfadeSec: 12 }).overlapMs).toBe(0);
  expect(plan('crossfade', { crossfadeSec: 0 }).kind).toBe('gapless');
});

test('a crossfade fills the last seconds, or half of a shorter track', () => {
  expect(plan('crossfade')).toMatchObject({
    outAtMs: 194_000,
    overlapMs: 6000,
  });
  expect(plan('crossfade', { incoming: { durationMs: 4000 } }).overlapMs).toBe(
    2000,
  );
});

test('a smart transition lays the intro under the outro', () => {
  expect(plan('smart')).toMatchObject({
    outAtMs: 184_000,
    inAtMs: 0,
    overlapMs: 8000,
  });
});

const sometimes = arbitrary => fc.option(arbitrary, { freq: 12 });
const tracks = fc.integer({ min: 0, max: 400_000 }).chain(durationMs => {
  const edgeMs = Math.min(durationMs, 40_000);
  const nearStart = sometimes(fc.nat(edgeMs));
  const nearEnd = sometimes(fc.nat(edgeMs).map(leftMs => durationMs - leftMs));
  return fc.record({
    durationMs: fc.constant(durationMs),
    bpm: sometimes(
      fc.integer({ min: 1150, max: 1300 }).map(tenths => tenths / 10),
    ),
    bpmConfidence: fc.constant(0.8),
    introEndMs: nearStart,
    introBeatMs: nearStart,
    outroStartMs: nearEnd,
    outroBeatMs: nearEnd,
  });
});
const settings = fc.record({
  transition: fc.constantFrom(...TRANSITIONS),
  crossfadeSec: fc.nat(12),
});
const cases = fc
  .sample(fc.tuple(tracks, tracks, settings), { seed: 11, numRuns: 1000 })
  .map(([outgoing, incoming, chosen]) => ({
    outgoing,
    incoming,
    planned: planTransition(outgoing, incoming, chosen, ABLE),
  }));

test('every plan keeps to the second half of one track and the first of the other', () => {
  for (const { outgoing, incoming, planned } of cases) {
    expect(planned.overlapMs > 0).toBe(planned.kind !== 'gapless');
    expect(planned.outAtMs).toBeGreaterThanOrEqual(outgoing.durationMs / 2);
    expect(Math.round(plannedEndMs(planned))).toBeLessThanOrEqual(
      outgoing.durationMs,
    );
    expect(planned.inAtMs + planned.overlapMs).toBeLessThanOrEqual(
      incoming.durationMs / 2,
    );
  }
});

test('every DJ mix starts on a beat of both tracks, at one tempo', () => {
  const mixes = cases.filter(({ planned }) => planned.kind === 'djmix');
  expect(mixes.length).toBeGreaterThan(30);
  for (const { outgoing, incoming, planned } of mixes) {
    const beats =
      ((planned.outAtMs - outgoing.outroBeatMs) * outgoing.bpm) / 60_000;
    expect(beats).toBeCloseTo(Math.round(beats), 6);
    expect(planned.inAtMs).toBe(incoming.introBeatMs);
    expect(outgoing.bpm * planned.outRate).toBeCloseTo(incoming.bpm, 6);
  }
});

test('the curves hold the power steady from one track to the other', () => {
  const { outCurve, inCurve } = plan('crossfade');
  expect([inCurve[0], inCurve.at(-1)]).toEqual([0, 1]);
  inCurve.forEach((gain, step) =>
    expect(gain ** 2 + outCurve[step] ** 2).toBeCloseTo(1, 9),
  );
});
