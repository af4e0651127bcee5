import { fadeOut, gainOf } from './signal.js';

const KNEE = gainOf(-5);
// Leaves space for the peaks that a player's resampling finds between samples.
const CEILING = gainOf(-1.5);
const FULL_SCALE = 32767;
const LAST_FADE_SECONDS = 1;

function meanSquare(samples) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index] * samples[index];
  }
  return sum / samples.length;
}

/** Rounds off whatever passes the knee, so that nothing reaches the ceiling. */
function soften(sample) {
  const excess = Math.abs(sample) - KNEE;
  const span = CEILING - KNEE;
  return excess <= 0
    ? sample
    : Math.sign(sample) * (KNEE + span * Math.tanh(excess / span));
}

/** A mix as interleaved 16-bit samples whose RMS level is `levelDb`. */
export function master([left, right], levelDb) {
  const gain =
    gainOf(levelDb) / Math.sqrt((meanSquare(left) + meanSquare(right)) / 2);
  const interleaved = new Int16Array(2 * left.length);
  [left, right].forEach((channel, side) => {
    fadeOut(channel, LAST_FADE_SECONDS);
    for (let index = 0; index < channel.length; index++) {
      interleaved[2 * index + side] =
        FULL_SCALE * soften(gain * channel[index]);
    }
  });
  return interleaved;
}
