import mean from 'lodash/mean.js';
import times from 'lodash/times.js';
import { OUTLINE } from '../../../protocol/analysis.js';

/** Silence still ripples, so that the line never looks broken. */
const LEAST_SWING = 0.04;
/** With its handles this far along, a cubic curve from crest to trough is half a sine. */
const HANDLE = 0.3642;

/** The loudness of each of `count` equal stretches of a track, from 0 to 1. */
function swingsOf(levels, count) {
  const partsEach = levels.length / count;
  return times(count, at => {
    const parts = levels.slice(
      Math.floor(at * partsEach),
      Math.ceil((at + 1) * partsEach),
    );
    return Math.max(LEAST_SWING, mean(parts) / OUTLINE.loudest);
  });
}

/** One SVG path that turns about every `spacing` points, and swings round `middle` as far as the track is loud there. */
export function loudnessPath({ levels, length, middle, amplitude, spacing }) {
  const count = Math.max(1, Math.round(length / spacing));
  const turns = swingsOf(levels, count).map((swing, at) => ({
    x: ((at + 0.5) * length) / count,
    y: middle + amplitude * swing * (at % 2 ? 1 : -1),
  }));
  const points = [{ x: 0, y: middle }, ...turns, { x: length, y: middle }];
  const curves = points.slice(1).map((to, at) => {
    const from = points[at];
    const reach = HANDLE * (to.x - from.x);
    return [from.x + reach, from.y, to.x - reach, to.y, to.x, to.y]
      .map(value => value.toFixed(1))
      .join(' ');
  });
  return `M0 ${middle}C${curves.join('C')}`;
}
