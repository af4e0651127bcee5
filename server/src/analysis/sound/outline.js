import { OUTLINE } from '../../../../protocol/analysis.js';
import { mean, meanSquare } from './signal.js';

/** Follows a track's level block by block, for drawing its waveform. */
export function createOutlineMeter() {
  const powers = [];

  function finish() {
    const blocksPerPart = powers.length / OUTLINE.parts;
    const levels = Array.from({ length: OUTLINE.parts }, (_, part) => {
      const from = Math.floor(part * blocksPerPart);
      const to = Math.floor((part + 1) * blocksPerPart);
      return Math.sqrt(mean(powers, from, Math.max(to, from + 1)));
    });
    const scale = OUTLINE.loudest / Math.max(...levels);
    return Buffer.from(levels.map(level => Math.round(level * scale)));
  }

  return { add: samples => powers.push(meanSquare(samples)), finish };
}
