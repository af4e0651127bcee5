import { sampleOf } from '../chance.js';
import {
  blendGauges,
  centred,
  covarianceOf,
  meanOf,
  principalAxes,
  readGauge,
} from './vectors.js';

export const SOUND_AXES = 20;

const SAMPLED_ARTISTS = 800;
const SAMPLED_TRACKS = 2400;
// Keeps a direction that barely varies in the sample from being blown up.
const SPARE_VARIANCE = 0.1;

// Hard, steady, noisy sound is intense. The weights are for standard scores.
const INTENSITY_WEIGHTS = {
  attack: 1,
  loudnessSpread: -1,
  loudness: 0.5,
  zeroCrossings: 0.5,
  flux: 0.5,
  entropy: 0.5,
  pulse: 0.5,
};

function sampleByArtist({ tracks, featuresOf }, artists) {
  const isAnalysed = slot => tracks.analysed[slot];
  const chosen = sampleOf(artists.keys, SAMPLED_ARTISTS, key =>
    artists.slotsOf(key).some(isAnalysed),
  );
  const share = Math.ceil(SAMPLED_TRACKS / chosen.length) + 1;
  return chosen.map(key =>
    sampleOf(artists.slotsOf(key), share, isAnalysed).map(slot =>
      featuresOf(slot),
    ),
  );
}

function standardGauges(sample) {
  const means = meanOf(sample);
  const variances = meanOf(
    centred(sample).map(row => row.map(gap => gap ** 2)),
  );
  return means.map((mean, feature) => {
    const spread = Math.sqrt(variances[feature]);
    // What is left of a feature that never varies is rounding.
    const scale = spread > 1e-6 * Math.abs(mean) ? 1 / spread : 0;
    const weights = means.map((_, other) => (other === feature ? scale : 0));
    return { weights, zero: mean * scale };
  });
}

/** New gauges along the principal axes of the spread within `groups`, each scaled by its variance. */
function alongPrincipalAxes(gauges, groups, scaleOf) {
  const readings = features => gauges.map(gauge => readGauge(gauge, features));
  const offsets = groups.flatMap(group => centred(group.map(readings)));
  return principalAxes(covarianceOf(offsets)).map(({ direction, variance }) =>
    blendGauges(
      gauges,
      direction.map(share => share * scaleOf(variance)),
    ),
  );
}

/**
 * Learns from the library itself which differences in sound matter: those that
 * part artists from each other, and not those among one artist's own tracks.
 * Gives gauges for `intensity` and the `axes`, or null before any analysis.
 */
export function fitSoundSpace(catalogue, artists) {
  const groups = sampleByArtist(catalogue, artists);
  const sample = groups.flat();
  if (sample.length === 0) {
    return null;
  }
  const standard = standardGauges(sample);
  const withSeveral = groups.filter(group => group.length > 1);
  // With few tracks the measured spread is mostly chance, and counts for less.
  const spare = SPARE_VARIANCE + standard.length / sample.length;
  const whitened = alongPrincipalAxes(
    standard,
    withSeveral.length > 0 ? withSeveral : groups,
    variance => (variance + spare) ** -0.5,
  );
  return {
    axes: alongPrincipalAxes(whitened, [sample], () => 1).slice(0, SOUND_AXES),
    intensity: blendGauges(
      standard,
      catalogue.featureNames.map(name => INTENSITY_WEIGHTS[name] ?? 0),
    ),
  };
}
