import {
  SAMPLE_RATE,
  createSpectrum,
  samplesToMs,
  steps,
} from '../sound/signal.js';

const WINDOW_SAMPLES = 1024;
const HOP_SAMPLES = 256;
export const FRAME_MS = samplesToMs(HOP_SAMPLES);
/** A note raises the spectrum most as it nears the middle of the window. */
export const ONSET_DELAY_MS = samplesToMs(WINDOW_SAMPLES / 2);

const binAt = hz => Math.round((hz * WINDOW_SAMPLES) / SAMPLE_RATE);
const BAND_EDGES = [
  ...new Set(steps(0, 1, 1 / 40).map(at => binAt(30 * (10_000 / 30) ** at))),
];
const LOWEST_PITCH_BIN = binAt(40);
const PITCH_BINS = binAt(2100) - LOWEST_PITCH_BIN;

export const bandsBelow = hz => BAND_EDGES.findIndex(edge => edge >= binAt(hz));

/**
 * How much the narrow peaks in the `reach` frames after a moment differ from those before.
 * A drum lifts its neighbouring bins too, so it drops out. 0 where the excerpt ends too near.
 */
export function pitchChange(pitchSums, frame, reach) {
  const [at, step] = [frame * PITCH_BINS, reach * PITCH_BINS];
  if (at < step || at + step >= pitchSums.length) {
    return 0;
  }
  let difference = 0;
  let total = Number.EPSILON;
  let below = 0;
  let change = 0;
  for (let bin = 0; bin < PITCH_BINS; bin++) {
    const earlier = pitchSums[at + bin] - pitchSums[at + bin - step];
    const later = pitchSums[at + bin + step] - pitchSums[at + bin];
    const above = later - earlier;
    if (bin >= 2) {
      const narrowChange = change - (below + above) / 2;
      difference += narrowChange * narrowChange;
      total += earlier * earlier + later * later;
    }
    below = change;
    change = above;
  }
  return difference / total;
}

/** The level of each of the `bands`, frame by frame, and running `pitchSums` of the spectrum where notes lie. */
export function measureSpectrogram(samples) {
  const length = Math.max(
    0,
    Math.floor((samples.length - WINDOW_SAMPLES) / HOP_SAMPLES),
  );
  const spectrumOf = createSpectrum(WINDOW_SAMPLES);
  const bands = BAND_EDGES.slice(1).map(() => new Float32Array(length));
  const pitchSums = new Float32Array((length + 1) * PITCH_BINS);

  for (let frame = 0; frame < length; frame++) {
    const power = spectrumOf(samples, frame * HOP_SAMPLES);
    for (let band = 0; band < bands.length; band++) {
      let bandPower = 0;
      for (let bin = BAND_EDGES[band]; bin < BAND_EDGES[band + 1]; bin++) {
        bandPower += power[bin];
      }
      // The fourth root keeps the bass from drowning every other instrument.
      bands[band][frame] = Math.sqrt(Math.sqrt(bandPower));
    }
    const at = frame * PITCH_BINS;
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      const level = Math.sqrt(Math.sqrt(power[LOWEST_PITCH_BIN + bin]));
      pitchSums[at + PITCH_BINS + bin] = pitchSums[at + bin] + level;
    }
  }
  return { bands, pitchSums };
}
