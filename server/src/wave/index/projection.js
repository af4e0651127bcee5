import { forEachYielding } from '../forEachYielding.js';
import { PROJECTION } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { fitSoundFeel } from './soundFeel.js';
import {
  centred,
  combineAxes,
  meanOf,
  principalAxes,
  projectAll,
} from './vectors.js';

function sampleByArtist({ artists, isAnalysed, featuresOf }) {
  const artistIds = sampleOf(artists.keys, PROJECTION.sampledArtists, id =>
    artists.rowsOf(id).some(isAnalysed),
  );
  const share = Math.ceil(PROJECTION.sampledTracks / artistIds.length) + 1;
  return artistIds.map(id =>
    sampleOf(artists.rowsOf(id), share, isAnalysed).map(row => featuresOf(row)),
  );
}

function zScoreAxes(sample) {
  const means = meanOf(sample);
  const variances = meanOf(
    centred(sample).map(gaps => gaps.map(gap => gap ** 2)),
  );
  return means.map((mean, feature) => {
    const spread = Math.sqrt(variances[feature]);
    // What is left of a feature that never varies is rounding.
    const scale = spread > 1e-6 * Math.abs(mean) ? 1 / spread : 0;
    const weights = means.map((_, other) => (other === feature ? scale : 0));
    return { weights, zero: mean * scale };
  });
}

/** Rotates `axes` to the principal components of the spread within `groups`, each scaled by its variance. */
async function rotate(axes, groups, scaleOf) {
  const offsets = [];
  await forEachYielding(groups, group => {
    offsets.push(...centred(group.map(track => projectAll(axes, track))));
  });
  return principalAxes(offsets).map(({ direction, variance }) =>
    combineAxes(
      axes,
      direction.map(share => share * scaleOf(variance)),
    ),
  );
}

/**
 * Fits the `axes` that turn audio features into an embedding, or gives null before any analysis.
 * Whitening by the spread within artists, then PCA, keeps what parts one artist from another.
 */
export async function fitProjection(library) {
  const groups = sampleByArtist(library);
  const sample = groups.flat();
  if (sample.length === 0) {
    return null;
  }
  const zScores = zScoreAxes(sample);
  const withSeveral = groups.filter(group => group.length > 1);
  // With few tracks the measured spread is mostly noise, and counts for less.
  const ridge = PROJECTION.ridge + zScores.length / sample.length;
  const whitened = await rotate(
    zScores,
    withSeveral.length > 0 ? withSeveral : groups,
    variance => (variance + ridge) ** -0.5,
  );
  const axes = await rotate(whitened, [sample], () => 1);
  return {
    axes: axes.slice(0, PROJECTION.dimensions),
    feelOfSound: fitSoundFeel(library, zScores),
  };
}
