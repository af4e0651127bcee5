import meanBy from 'lodash/meanBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { ACTIVITIES, MOODS } from '../../../../protocol/wave.js';
import { activityMisfit, moodMisfit } from '../../../../protocol/waveFit.js';
import { forEachYielding } from '../forEachYielding.js';
import { FEEL } from '../parameters.js';
import { sigmoid } from '../probability.js';
import { meanFeatures } from './embeddings.js';
import { arrayFrom } from './table.js';

/** What a track's feel rests on: nothing, its genre's name, its album's sound, or its own. */
const BASES = [null, 'genre', 'album', 'sound'];

// A bit for each mood, then for each activity.
const FIT_TESTS = [
  ...MOODS.map(mood => feel => moodMisfit(feel, mood)),
  ...ACTIVITIES.map(activity => feel => activityMisfit(feel, activity)),
];
const fitBitsOf = feel =>
  FIT_TESTS.reduce((bits, test, bit) => bits | ((test(feel) === 0) << bit), 0);

/** Each track's feel (protocol/waveFit.js), and the settings that it fits. Only the `albumIds` differ from `previous`. */
export async function assignFeels(index, albumIds, previous) {
  const { tracks, genres, featureNames, albums, projection } = index;
  // Intensity, cheer and pulse, each NaN where unknown.
  const values = arrayFrom(Float32Array, 3 * tracks.size, previous?.values);
  const bases = arrayFrom(Uint8Array, tracks.size, previous?.bases);
  const fitBits = arrayFrom(Uint16Array, tracks.size, previous?.fitBits);
  const scratch = new Float32Array(featureNames.length);
  const majorness = featureNames.indexOf('majorness');
  const pulse = featureNames.indexOf('pulse');

  const fromSound = features => [
    projection.intensityOf(features),
    sigmoid(FEEL.cheerPerMajorness * features[majorness]),
    features[pulse],
  ];
  const fromGenres = memoize(list => {
    const names = genres.lists[list].map(code => genres.names[code]);
    const words = names.join(' ').toLowerCase();
    const hints = FEEL.byGenre.filter(([pattern]) => pattern.test(words));
    return [1, 2, 3].map(column => meanBy(hints, column));
  });

  const known = value => (Number.isNaN(value) ? null : value);
  const feelOf = row => ({
    intensity: known(values[3 * row]),
    cheer: known(values[3 * row + 1]),
    pulse: known(values[3 * row + 2]),
    bpm: known(tracks.bpm[row]),
  });

  function assign(row, basis, feel) {
    values.set(feel, 3 * row);
    bases[row] = Number.isNaN(feel[0]) ? 0 : BASES.indexOf(basis);
    fitBits[row] = fitBitsOf(feelOf(row));
  }

  await forEachYielding(albumIds, albumId => {
    const rows = albums.rowsOf(albumId);
    const albumMean = once(() => meanFeatures(index, rows));
    return forEachYielding(rows, row => {
      if (tracks.analysed[row]) {
        assign(row, 'sound', fromSound(index.featuresOf(row, scratch)));
      } else if (albumMean()) {
        assign(row, 'album', fromSound(albumMean()));
      } else {
        assign(row, 'genre', fromGenres(tracks.genreList[row]));
      }
    });
  });

  return {
    values,
    bases,
    fitBits,
    feelOf,
    basisOf: row => BASES[bases[row]],
    /** A quick test of whether a track fits both the mood and the activity. */
    filter({ mood, activity }) {
      const activityBit = MOODS.length + ACTIVITIES.indexOf(activity);
      const wanted = (1 << MOODS.indexOf(mood)) | (1 << activityBit);
      return row => (fitBits[row] & wanted) === wanted;
    },
  };
}
