import fc from 'fast-check';
import {
  QUALITIES,
  QUALITY_KBPS,
  STREAM_FORMATS,
  conversionFor,
} from '../../protocol/media.js';

test('no stream exceeds its quality, and a lossy file never becomes a lossless one', () => {
  const property = fc.property(
    fc.integer({ min: 8, max: 5000 }),
    fc.boolean(),
    fc.constantFrom(...QUALITIES),
    fc.constantFrom(undefined, ...STREAM_FORMATS),
    (kbps, lossless, quality, format) => {
      const track = { lossless, sizeBytes: kbps * 1000, durationMs: 8000 };
      const conversion = conversionFor(track, { quality, format });
      const ceiling = (QUALITY_KBPS[quality] ?? Infinity) * 1.15;
      expect(conversion?.kbps ?? kbps).toBeLessThanOrEqual(ceiling);
      expect(lossless || conversion?.kbps !== null).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
