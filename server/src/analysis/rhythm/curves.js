import {
  SAMPLE_RATE,
  createSpectrum,
  mean,
  samplesToMs,
  steps,
} from '../sound/signal.js';

const WINDOW_SAMPLES = 1024;
const HOP_SAMPLES = 256;
export const FRAME_MS = samplesToMs(HOP_SAMPLES);
/** A note raises the spectrum most as it nears the middle of the window. */
const ONSET_DELAY_MS = samplesToMs(WINDOW_SAMPLES / 2);

const binAt = hz => Math.round((hz * WINDOW_SAMPLES) / SAMPLE_RATE);
const BAND_EDGES = [
  ...new Set(steps(0, 1, 1 / 40).map(at => binAt(30 * (10_000 / 30) ** at))),
];
const BASS_BANDS = BAND_EDGES.findIndex(edge => edge >= binAt(150));
const LOWEST_PITCH_BIN = binAt(40);
const PITCH_BINS = binAt(2100) - LOWEST_PITCH_BIN;
const HARMONY_FRAMES = Math.round(1000 / FRAME_MS);
const SURROUNDING_FRAMES = Math.round(190 / FRAME_MS);

/** Takes one spectrum after another, and gives its bands' level and how much they rose. */
function createOnsetMeter() {
  const levels = new Float64Array(BAND_EDGES.length - 1);
  return power => {
    let level = 0;
    let rise = 0;
    let bassRise = 0;
    for (let band = 0; band < levels.length; band++) {
      let bandPower = 0;
      for (let bin = BAND_EDGES[band]; bin < BAND_EDGES[band + 1]; bin++) {
        bandPower += power[bin];
      }
      // The fourth root keeps the bass from drowning every other instrument.
      const bandLevel = Math.sqrt(Math.sqrt(bandPower));
      const change = bandLevel - levels[band];
      level += bandLevel;
      rise += (change + Math.abs(change)) / 2;
      bassRise = band < BASS_BANDS ? rise : bassRise;
      levels[band] = bandLevel;
    }
    return { level, rise, bassRise };
  };
}

/** How much two spectra differ in their narrow peaks. A drum lifts its neighbouring bins too, so it drops out. */
function pitchDistance(earlier, later) {
  let difference = 0;
  let total = Number.EPSILON;
  let below = later[0] - earlier[0];
  let change = later[1] - earlier[1];
  for (let bin = 2; bin < PITCH_BINS; bin++) {
    const above = later[bin] - earlier[bin];
    const narrowChange = change - (below + above) / 2;
    difference += narrowChange * narrowChange;
    total += earlier[bin] * earlier[bin] + later[bin] * later[bin];
    below = change;
    change = above;
  }
  return difference / total;
}

/** Takes one spectrum after another, and compares the last second's pitches with the second before. */
function createHarmonyMeter() {
  const history = Array.from(
    { length: 2 * HARMONY_FRAMES },
    () => new Float64Array(PITCH_BINS),
  );
  const earlier = new Float64Array(PITCH_BINS);
  const later = new Float64Array(PITCH_BINS);
  return (power, frame) => {
    const oldest = history[frame % history.length];
    const middle = history[(frame + HARMONY_FRAMES) % history.length];
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      earlier[bin] += middle[bin] - oldest[bin];
      oldest[bin] = Math.sqrt(Math.sqrt(power[LOWEST_PITCH_BIN + bin]));
      later[bin] += oldest[bin] - middle[bin];
    }
    return pitchDistance(earlier, later);
  };
}

/**
 * What happens in an excerpt, frame by frame from `startMs`:
 * - `onsets`: how much new sound begins, as a share of the usual level
 * - `bassOnsets`: how much new sound begins in the bass
 * - `accents`: onsets above or below those around them
 * - `chordChanges`: how much the pitches after this moment differ from those before
 */
export function measureCurves({ startMs, samples }) {
  const length = Math.max(
    0,
    Math.floor((samples.length - WINDOW_SAMPLES) / HOP_SAMPLES),
  );
  const spectrumOf = createSpectrum(WINDOW_SAMPLES);
  const measureOnset = createOnsetMeter();
  const measureHarmony = createHarmonyMeter();
  const rises = new Float64Array(length);
  const bassOnsets = new Float64Array(length);
  const chordChanges = new Float64Array(length);
  let usualLevel = Number.EPSILON;

  for (let frame = 0; frame < length; frame++) {
    const power = spectrumOf(samples, frame * HOP_SAMPLES);
    const { level, rise, bassRise } = measureOnset(power);
    const harmonyChange = measureHarmony(power, frame);
    usualLevel += level / length;
    if (frame > 0) {
      rises[frame] = rise;
      bassOnsets[frame] = bassRise;
    }
    if (frame >= 2 * HARMONY_FRAMES) {
      // Squared, so that one new chord outweighs many passing notes.
      chordChanges[frame - HARMONY_FRAMES] = harmonyChange ** 2;
    }
  }

  const onsets = rises.map(rise => rise / usualLevel);
  const accents = onsets.map(
    (onset, frame) =>
      onset -
      mean(onsets, frame - SURROUNDING_FRAMES, frame + SURROUNDING_FRAMES + 1),
  );
  return {
    startMs: startMs + ONSET_DELAY_MS,
    onsets,
    bassOnsets,
    accents,
    chordChanges,
  };
}
