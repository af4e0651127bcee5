import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import sortedIndex from 'lodash/sortedIndex.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { ACTIVITIES, MOODS } from '../../../../protocol/wave.js';
import { activityMisfit, moodMisfit } from '../../../../protocol/waveFit.js';
import { chanceFromLogOdds, sampleOf } from '../chance.js';
import { forEachGently } from '../gently.js';
import { feelOfGenres } from './genreFeel.js';
import { typicalFeatures } from './soundVectors.js';
import { readGauge } from './vectors.js';

const RANKED_SAMPLE = 2000;
// A majorness of 0.1 is a clear major key.
const CHEER_PER_MAJORNESS = 20;

/** What a track's feel rests on: nothing, its genre's name, its album's sound, or its own. */
const BASES = [null, 'genre', 'album', 'sound'];

const moodBit = mood => 1 << MOODS.indexOf(mood);
const activityBit = activity =>
  1 << (MOODS.length + ACTIVITIES.indexOf(activity));

const FIT_TESTS = [
  ...MOODS.map(mood => feel => moodMisfit(feel, mood)),
  ...ACTIVITIES.map(activity => feel => activityMisfit(feel, activity)),
];
const fitBitsOf = feel =>
  FIT_TESTS.reduce((bits, test, bit) => bits | ((test(feel) === 0) << bit), 0);

/** Turns features into a feel. Intensity is a rank, so every library has a gentle and an intense end. */
function createFeelReader({ catalogue, slots, space }) {
  const { tracks, featureNames, featuresOf } = catalogue;
  const ladder = sampleOf(slots, RANKED_SAMPLE, slot => tracks.analysed[slot])
    .map(slot => readGauge(space.intensity, featuresOf(slot)))
    .sort((one, other) => one - other);
  const majorness = featureNames.indexOf('majorness');
  const pulse = featureNames.indexOf('pulse');
  return features => {
    const reading = readGauge(space.intensity, features);
    const rank =
      sortedIndex(ladder, reading) + sortedLastIndex(ladder, reading);
    return {
      intensity: rank / 2 / ladder.length,
      cheer: chanceFromLogOdds(CHEER_PER_MAJORNESS * features[majorness]),
      pulse: features[pulse],
    };
  };
}

/** Each track's feel (protocol/waveFit.js), and the moods and activities that it fits. */
export async function judgeFeels(survey) {
  const { catalogue, size, albums, space } = survey;
  const { tracks, genres } = catalogue;
  const [intensity, cheer, pulse] = [0, 0, 0].map(() => new Float32Array(size));
  const bases = new Uint8Array(size);
  const fitBits = new Uint16Array(size);
  const features = new Float32Array(catalogue.featureNames.length);
  const readFeel = space && createFeelReader(survey);
  const feelOfList = memoize(list =>
    feelOfGenres(genres.lists[list].map(code => genres.names[code])),
  );

  const known = value => (Number.isNaN(value) ? null : value);
  const feelOf = slot => ({
    intensity: known(intensity[slot]),
    cheer: known(cheer[slot]),
    pulse: known(pulse[slot]),
    bpm: known(tracks.bpm[slot]),
  });

  const fitBitsAt = slot => fitBitsOf(feelOf(slot));
  const fitBitsByTags = memoize(
    fitBitsAt,
    slot => `${tracks.genreList[slot]} ${tracks.bpm[slot]}`,
  );

  function assign(slot, basis, feel) {
    bases[slot] = feel ? BASES.indexOf(basis) : 0;
    intensity[slot] = feel?.intensity ?? NaN;
    cheer[slot] = feel?.cheer ?? NaN;
    pulse[slot] = feel?.pulse ?? NaN;
    fitBits[slot] = (basis === 'genre' ? fitBitsByTags : fitBitsAt)(slot);
  }

  await forEachGently(albums.keys, albumId => {
    const slots = albums.slotsOf(albumId);
    const albumFeatures = once(() => typicalFeatures(catalogue, slots));
    return forEachGently(slots, slot => {
      if (space && tracks.analysed[slot]) {
        assign(slot, 'sound', readFeel(catalogue.featuresOf(slot, features)));
      } else if (space && albumFeatures()) {
        assign(slot, 'album', readFeel(albumFeatures()));
      } else {
        assign(slot, 'genre', feelOfList(tracks.genreList[slot]));
      }
    });
  });

  return {
    feelOf,
    basisOf: slot => BASES[bases[slot]],
    /** A quick test of whether a track fits both the mood and the activity. */
    fitting({ mood, activity }) {
      const wanted = moodBit(mood) | activityBit(activity);
      return slot => (fitBits[slot] & wanted) === wanted;
    },
  };
}
