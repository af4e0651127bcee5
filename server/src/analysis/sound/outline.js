import { OUTLINE } from '../../../../protocol/analysis.js';
import { mean } from './signal.js';

/** The levels for a track's waveform, from the power of each of its blocks. */
export function outlineOf(powers) {
  const blocksPerPart = powers.length / OUTLINE.parts;
  const levels = Array.from({ length: OUTLINE.parts }, (_, part) => {
    const from = Math.floor(part * blocksPerPart);
    const to = Math.floor((part + 1) * blocksPerPart);
    return Math.sqrt(mean(powers, from, Math.max(to, from + 1)));
  });
  const scale = OUTLINE.loudest / Math.max(...levels);
  return Uint8Array.from(levels, level => Math.round(level * scale));
}
