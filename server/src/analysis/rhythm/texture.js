import { mean, meanSquare } from '../sound/signal.js';
import { likenessAfter } from './periods.js';

/** A level that moves by less than this share of itself stands still. */
const STILL = 0.001;

/** How far the bands' mean levels move from each stretch of `frames` to the next, added up. */
function movement(bands, frames) {
  const count = Math.floor(bands[0].length / frames);
  let sum = 0;
  for (const band of bands) {
    for (let stretch = 1; stretch < count; stretch++) {
      let change = 0;
      for (let at = stretch * frames; at < (stretch + 1) * frames; at++) {
        change += band[at] - band[at - frames];
      }
      sum += Math.abs(change);
    }
  }
  return sum / frames / Math.max(1, count - 1);
}

function describeRange({ bands, levels, onsets, accents }, bpm) {
  const level = mean(levels) + Number.EPSILON;
  const [fast, medium, slow] = [1, 4, 16].map(frames =>
    Math.log(movement(bands, frames) / level + STILL),
  );
  const swings = levels.map(each => each - level);
  const accent = Math.sqrt(meanSquare(accents));
  return {
    flutter: fast,
    throb: medium - fast,
    swell: slow - medium,
    punch: Math.log((accent + STILL * level) / (mean(onsets) + STILL * level)),
    loop: likenessAfter(swings, bpm, [4, 8, 16]),
  };
}

/** How an excerpt moves in each range of pitch, and how it divides and groups its beats. */
export function measureTexture({ ranges, accents }, bpm) {
  const after = (...beatCounts) => likenessAfter(accents, bpm, beatCounts);
  const byRange = ranges.flatMap((range, number) =>
    Object.entries(describeRange(range, bpm)).map(([name, value]) => [
      `${name}${number}`,
      value,
    ]),
  );
  return {
    ...Object.fromEntries(byRange),
    halfBeats: after(1 / 2),
    triplets: after(1 / 3, 2 / 3),
    barPattern: after(4) - after(1),
  };
}
