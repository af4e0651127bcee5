import memoize from 'lodash/memoize.js';
import { forEachYielding } from '../forEachYielding.js';
import { EMBEDDING, PROJECTION } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { arrayFrom } from './table.js';
import { dot, meanOf, projectAll } from './vectors.js';

const { dimensions } = PROJECTION;
const { blend, tracksPerMean } = EMBEDDING;
const INT8_UNIT = 127;

/** The mean features of the analysed ones among `rows`, or null. */
export function meanFeatures({ isAnalysed, featuresOf }, rows, accept) {
  const counts = row => isAnalysed(row) && (accept?.(row) ?? true);
  const sample = sampleOf(rows, tracksPerMean, counts);
  return meanOf(sample.map(row => featuresOf(row)));
}

/**
 * Each track's sound as a unit vector. Until a track is analysed its album or artist stands
 * in; with neither, the vector is zero. Only the `artistIds` differ from `previous`.
 */
export async function embedTracks(index, artistIds, previous) {
  const { tracks, featuresOf, albums, artists, projection } = index;
  const length = tracks.size * dimensions;
  const packed = arrayFrom(Int8Array, length, previous?.packed);
  const features = new Float32Array(index.featureNames.length);

  function embed(row, albumMean, artistMean) {
    const own = tracks.analysed[row] ? featuresOf(row, features) : albumMean;
    for (let feature = 0; feature < features.length; feature++) {
      features[feature] =
        blend.track * own[feature] +
        blend.album * albumMean[feature] +
        blend.artist * artistMean[feature];
    }
    const vector = projectAll(projection.axes, features);
    const scale = INT8_UNIT / (Math.sqrt(dot(vector, vector)) + 1e-3);
    for (let axis = 0; axis < vector.length; axis++) {
      packed[row * dimensions + axis] = Math.round(vector[axis] * scale);
    }
  }

  await forEachYielding(projection ? artistIds : [], artistId => {
    const artistMean = meanFeatures(index, artists.rowsOf(artistId));
    const isTheirs = row => tracks.artistId[row] === artistId;
    const albumMeanOf = memoize(
      id => meanFeatures(index, albums.rowsOf(id), isTheirs) ?? artistMean,
    );
    return forEachYielding(artistMean ? artists.rowsOf(artistId) : [], row =>
      embed(row, albumMeanOf(tracks.albumId[row]), artistMean),
    );
  });

  return {
    packed,
    /** 1 for the same sound, about 0 for unrelated tracks. */
    cosine(one, other) {
      const end = (one + 1) * dimensions;
      const toOther = (other - one) * dimensions;
      let sum = 0;
      for (let at = one * dimensions; at < end; at++) {
        sum += Math.imul(packed[at], packed[at + toOther]);
      }
      return sum / INT8_UNIT ** 2;
    },
  };
}
