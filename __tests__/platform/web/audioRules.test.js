import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { createDecodedSpans } from '../../../src/platform/web/audio/tracks/decodedSpans.js';
import { resample } from '../../../src/platform/web/audio/tracks/resample.js';
import { msToFrames } from '../../../src/platform/web/audio/units.js';
import { chooseJoin } from '../../../src/platform/web/audio/voices/chooseJoin.js';

const toneAt = (hz, second) => Math.sin(2 * Math.PI * hz * second + 1);

function worstResamplingError({ sampleRate, hz, fromFrame }) {
  const samples = new Float32Array(sampleRate / 20).map((_, index) =>
    toneAt(hz, index / sampleRate),
  );
  const output = new Float32Array(100);
  resample({ samples, sampleRate, origin: 0 }, fromFrame, output);
  const errors = output.map((sample, index) =>
    Math.abs(sample - toneAt(hz, (fromFrame + index) / 44_100)),
  );
  return Math.max(...errors);
}

test('resampling keeps any tone within -80 dB, wherever it starts', () => {
  const cases = fc.record({
    sampleRate: fc.constantFrom(8000, 22_050, 32_000, 48_000),
    share: fc.double({ min: 0.001, max: 0.38, noNaN: true }),
    fromFrame: fc.integer({ min: 200, max: 1800 }),
  });
  const property = fc.property(cases, ({ share, ...rest }) => {
    const hz = share * rest.sampleRate;
    expect(worstResamplingError({ hz, ...rest })).toBeLessThan(1e-4);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('resampling adds no click at the start of a track', () => {
  const start = { sampleRate: 48_000, hz: 1000, fromFrame: 0 };
  expect(worstResamplingError(start)).toBeLessThan(0.005);
});

test('a DJ mix lies ahead, ends as planned and keeps its beats, however late it is joined', () => {
  const plans = fc.record({
    kind: fc.constant('djmix'),
    outAtMs: fc.integer({ min: 10_000, max: 300_000 }),
    inAtMs: fc.nat(5000),
    overlapMs: fc.integer({ min: 4000, max: 12_000 }),
    outRate: fc.double({ min: 0.92, max: 1.08, noNaN: true }),
  });
  const lateness = fc.integer({ min: -5000, max: 2500 });
  const property = fc.property(plans, lateness, (plan, lateMs) => {
    const positionFrame = msToFrames(plan.outAtMs + lateMs);
    const join = chooseJoin(plan, { positionFrame, lengthFrames: null });
    const outMissed = join.outAtFrame - msToFrames(plan.outAtMs);
    const inMissed = join.inAtFrame - msToFrames(plan.inAtMs);
    expect(join.outAtFrame).toBeGreaterThan(positionFrame);
    expect(Math.abs(outMissed / plan.outRate - inMissed)).toBeLessThan(1);
    expect(inMissed + join.overlapFrames).toBe(msToFrames(plan.overlapMs));
  });
  fc.assert(property, { seed: 1 });
});

test('a track that ends before its planned fade joins gaplessly at its true end', () => {
  const plan = {
    kind: 'crossfade',
    outAtMs: 60_000,
    inAtMs: 0,
    overlapMs: 6000,
    outRate: 1,
  };
  const lengthFrames = msToFrames(30_000);
  expect(
    chooseJoin(plan, { positionFrame: lengthFrames - 1000, lengthFrames }),
  ).toEqual({
    kind: 'gapless',
    outAtFrame: lengthFrames,
    inAtFrame: 0,
    overlapFrames: 0,
  });
});

test('decoded sound stays within its bound, and keeps the spans used last', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 9e6 }), { minLength: 20 });
  const uses = fc.array(fc.nat(19), { minLength: 30 });
  const property = fc.property(sizes, uses, (sizesBytes, indexes) => {
    const decodedSpans = createDecodedSpans();
    const spans = sizesBytes.map(() => ({}));
    indexes.forEach((index, turn) => {
      spans[index].piece = { sizeBytes: sizesBytes[index] };
      decodedSpans.use(spans[index]);
      expect(sumBy(spans, 'piece.sizeBytes')).toBeLessThanOrEqual(40e6);
      for (const recent of indexes.slice(Math.max(0, turn - 3), turn + 1)) {
        expect(spans[recent].piece).not.toBeNull();
      }
    });
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
