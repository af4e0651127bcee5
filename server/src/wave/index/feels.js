import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { ACTIVITIES, MOODS } from '../../../../protocol/wave.js';
import {
  activityMisfit,
  moodDepth,
  moodMisfit,
} from '../../../../protocol/waveFit.js';
import { forEachYielding } from '../forEachYielding.js';
import { FEEL } from '../parameters.js';
import { meanFeatures } from './embeddings.js';
import { feelOfGenres, feelOfMoodTags } from './feelHints.js';
import { arrayFrom } from './table.js';

/** What a track's feel rests on most: nothing, its genre's name, its album's sound, its own, or a mood tag. */
const BASES = [null, 'genre', 'album', 'sound', 'tag'];
const UNKNOWN = [NaN, NaN, NaN];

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
  const fromGenres = memoize(list =>
    feelOfGenres(genres.lists[list].map(code => genres.names[code])),
  );
  const fromMoodTags = memoize(feelOfMoodTags);

  const known = value => (Number.isNaN(value) ? null : value);
  const feelOf = row => ({
    intensity: known(values[3 * row]),
    cheer: known(values[3 * row + 1]),
    pulse: known(values[3 * row + 2]),
    bpm: known(tracks.bpm[row]),
  });

  /** Draws a track's feel towards a `hint`, which alone decides what was unknown. */
  function pull(row, hint, shares) {
    hint.forEach((hinted, part) => {
      const value = known(values[3 * row + part]) ?? hinted;
      values[3 * row + part] =
        value + shares[part] * ((known(hinted) ?? value) - value);
    });
  }

  function assign(row, albumFeel) {
    const heard = tracks.analysed[row]
      ? projection.feelOfSound(index.featuresOf(row, scratch))
      : albumFeel();
    const byGenre = fromGenres(tracks.genreList[row]);
    values.set(heard ?? UNKNOWN, 3 * row);
    pull(row, byGenre, FEEL.genrePull);
    pull(row, fromMoodTags(tracks.moodTags[row]), FEEL.moodTagPull);
    const clues = [
      true,
      byGenre[0],
      heard,
      tracks.analysed[row],
      tracks.moodTags[row],
    ];
    bases[row] = clues.findLastIndex(Boolean);
    fitBits[row] = fitBitsOf(feelOf(row));
  }

  await forEachYielding(albumIds, albumId => {
    const rows = albums.rowsOf(albumId);
    const albumFeel = once(() => {
      const features = meanFeatures(index, rows);
      return features && projection.feelOfSound(features);
    });
    return forEachYielding(rows, row => assign(row, albumFeel));
  });

  return {
    values,
    bases,
    fitBits,
    feelOf,
    basisOf: row => BASES[bases[row]],
    depthIn: (row, mood) => (mood === 'any' ? 0 : moodDepth(feelOf(row), mood)),
    /** A quick test of whether a track fits both the mood and the activity. */
    filter({ mood, activity }) {
      const activityBit = MOODS.length + ACTIVITIES.indexOf(activity);
      const wanted = (1 << MOODS.indexOf(mood)) | (1 << activityBit);
      return row => (fitBits[row] & wanted) === wanted;
    },
  };
}
