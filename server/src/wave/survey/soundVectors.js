import { sampleOf } from '../chance.js';
import { forEachGently } from '../gently.js';
import { SOUND_AXES } from './soundSpace.js';
import { dot, meanOf, readGauge } from './vectors.js';

const UNIT = 127;
const MEAN_SAMPLE = 12;

// One track's measurements are noisy; its album and artist say as much of its style.
const SHARES = { track: 0.25, album: 0.45, artist: 0.3 };

/** The mean features of the analysed ones among `slots`, or null. */
export function typicalFeatures({ tracks, featuresOf }, slots, accept) {
  const sample = sampleOf(
    slots,
    MEAN_SAMPLE,
    slot => tracks.analysed[slot] && (accept?.(slot) ?? true),
  );
  return meanOf(sample.map(slot => featuresOf(slot)));
}

/**
 * Each track's direction in the sound space. Until a track is analysed its
 * album or artist stands in; with neither, it is alike and unlike nothing.
 */
export async function placeInSoundSpace({
  catalogue,
  size,
  albums,
  artists,
  space,
}) {
  const { tracks, featuresOf } = catalogue;
  const packed = new Int8Array(size * SOUND_AXES);
  const features = new Float32Array(catalogue.featureNames.length);

  function place(slot, albumMean, artistMean) {
    const own = tracks.analysed[slot] ? featuresOf(slot, features) : albumMean;
    for (let feature = 0; feature < features.length; feature++) {
      features[feature] =
        SHARES.track * own[feature] +
        SHARES.album * albumMean[feature] +
        SHARES.artist * artistMean[feature];
    }
    const vector = space.axes.map(gauge => readGauge(gauge, features));
    const scale = UNIT / (Math.sqrt(dot(vector, vector)) + 1e-3);
    for (let axis = 0; axis < vector.length; axis++) {
      packed[slot * SOUND_AXES + axis] = Math.round(vector[axis] * scale);
    }
  }

  await forEachGently(space ? artists.keys : [], artistId => {
    const artistMean = typicalFeatures(catalogue, artists.slotsOf(artistId));
    const isTheirs = slot => tracks.artistId[slot] === artistId;
    const albumMeans = new Map();
    return forEachGently(artistMean ? artists.slotsOf(artistId) : [], slot => {
      const albumId = tracks.albumId[slot];
      if (!albumMeans.has(albumId)) {
        const mean = typicalFeatures(
          catalogue,
          albums.slotsOf(albumId),
          isTheirs,
        );
        albumMeans.set(albumId, mean ?? artistMean);
      }
      place(slot, albumMeans.get(albumId), artistMean);
    });
  });

  return {
    /** The cosine between two tracks: 1 for the same sound, about 0 for unrelated ones. */
    alike(one, other) {
      const end = (one + 1) * SOUND_AXES;
      const toOther = (other - one) * SOUND_AXES;
      let sum = 0;
      for (let at = one * SOUND_AXES; at < end; at++) {
        sum += Math.imul(packed[at], packed[at + toOther]);
      }
      return sum / UNIT ** 2;
    },
  };
}
