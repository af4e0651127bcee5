import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { forEachYielding } from '../forEachYielding.js';
import { EMBEDDING, PROJECTION } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { arrayFrom } from './table.js';
import { dot, meanOf, projectAll } from './vectors.js';

const { dimensions } = PROJECTION;
const { blend, tracksPerMean, neighbours } = EMBEDDING;
const INT8_UNIT = 127;

/** The mean features of the analysed ones among `rows`, or null. */
export function meanFeatures({ isAnalysed, featuresOf }, rows, accept) {
  const counts = row => isAnalysed(row) && (accept?.(row) ?? true);
  const sample = sampleOf(rows, tracksPerMean, counts);
  return meanOf(sample.map(row => featuresOf(row)));
}

function normalised(vector) {
  const length = Math.sqrt(dot(vector, vector)) + 1e-3;
  return vector.map(value => value / length);
}

function withNeighbours(row, vector, others) {
  const cosines = others.map(other =>
    other.row === row ? 0 : dot(vector, other.vector),
  );
  const least = Float64Array.from(cosines).sort().at(-neighbours.count);
  const nearest = others.filter(
    (_, at) => cosines[at] > 0 && cosines[at] >= least,
  );
  const share = neighbours.weight / neighbours.count;
  return normalised(
    vector.map((value, axis) =>
      nearest.reduce((sum, other) => sum + share * other.vector[axis], value),
    ),
  );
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
  const directionOf = sound => normalised(projectAll(projection.axes, sound));
  const others = once(() =>
    sampleOf(index.rows, neighbours.sampled, index.isAnalysed).map(row => ({
      row,
      vector: directionOf(featuresOf(row)),
    })),
  );

  function embed(row, albumMean, artistMean) {
    const own = tracks.analysed[row] ? featuresOf(row, features) : albumMean;
    for (let feature = 0; feature < features.length; feature++) {
      features[feature] =
        blend.track * own[feature] +
        blend.album * albumMean[feature] +
        blend.artist * artistMean[feature];
    }
    const alone = directionOf(features);
    const hasCompany = artists.rowsOf(tracks.artistId[row]).length > 1;
    const vector = hasCompany ? alone : withNeighbours(row, alone, others());
    for (let axis = 0; axis < vector.length; axis++) {
      packed[row * dimensions + axis] = Math.round(vector[axis] * INT8_UNIT);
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
