import { mean, meanSquare } from '../sound/signal.js';
import { FRAME_MS } from './spectrogram.js';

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

/** The mean product of a curve with itself, a whole number of frames later. */
export function laggedProduct(curve, lag) {
  let sum = 0;
  for (let frame = lag; frame < curve.length; frame++) {
    sum += curve[frame] * curve[frame - lag];
  }
  return sum / Math.max(1, curve.length - lag);
}

/** How alike a curve is to itself after each of these numbers of beats, on average: from -1 to 1. */
export function likenessAfter(curve, bpm, beatCounts) {
  const lags = beatCounts.map(beats => Math.round(beats * framesPerBeat(bpm)));
  const products = lags.map(lag => laggedProduct(curve, lag));
  return mean(products) / (meanSquare(curve) + Number.EPSILON);
}
