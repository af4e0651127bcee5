import { FRAME_MS } from './curves.js';

export const framesPerBeat = bpm => 60_000 / bpm / FRAME_MS;

/** A curve's value between two frames; 0 outside it. */
export function valueAt(curve, position) {
  const frame = Math.floor(position);
  return frame >= 0 && frame + 1 < curve.length
    ? curve[frame] + (curve[frame + 1] - curve[frame]) * (position - frame)
    : 0;
}

/** A curve's mean at `count` points, `period` apart. By default they span all of it. */
export function meanOnGrid(
  curve,
  first,
  period,
  count = Math.ceil(curve.length / period),
) {
  let sum = 0;
  for (let point = 0; point < count; point++) {
    sum += valueAt(curve, first + point * period);
  }
  return sum / Math.max(1, count);
}
