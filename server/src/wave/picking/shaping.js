import { misfit } from '../../../../protocol/waveFit.js';

// Both outweigh taste and spacing, so a setting gives way only when nothing fits it.
const MISFIT = { penalty: 2000, perUnit: 30 };
const OUT_OF_CHARACTER_PENALTY = 1000;
// Among the tracks that fit a mood, those deep in it come first.
const INTENSITY_PULL = {
  any: 0,
  calm: -3,
  melancholic: -2,
  upbeat: 1,
  energetic: 3,
};
const NEW_IN_EVERY = 5;

/** The test that a character sets a track. */
export function characterTest({ settings, taste: { history }, popularity }) {
  const tests = {
    mixed: () => true,
    familiar: history.isKnown,
    discover: history.isNew,
    'popular-in-library': slot => popularity.isTop(slot),
  };
  return tests[settings.character];
}

/** The test that the mood, activity and character set together. */
export function settingsTest(request) {
  const fitsFeel = request.survey.feels.fitting(request.settings);
  const isInCharacter = characterTest(request);
  return slot => fitsFeel(slot) && isInCharacter(slot);
}

/** The fewest slots that include all those in character. */
export function characterPool({ survey, settings, taste, popularity }) {
  const pools = {
    familiar: taste.history.knownSlots,
    'popular-in-library': popularity?.topSlots,
  };
  return pools[settings.character] ?? survey.slots;
}

/** Whether a mixed wave keeps this place for a track that the listener has never played. */
export const isPlaceForNew = ({ character }, place) =>
  character === 'mixed' && place % NEW_IN_EVERY === NEW_IN_EVERY - 1;

/** Gives what the mood, activity and character add to a track's score. */
export function createShaping(request) {
  const { survey, settings, popularity } = request;
  const { feelOf, fitting } = survey.feels;
  const fits = fitting(settings);
  const isInCharacter = characterTest(request);
  const pull = INTENSITY_PULL[settings.mood];

  function byFeel(slot) {
    const depth = pull && pull * ((feelOf(slot).intensity ?? 0.5) - 0.5);
    return fits(slot)
      ? depth
      : depth -
          MISFIT.penalty -
          MISFIT.perUnit * misfit(feelOf(slot), settings);
  }

  return slot =>
    byFeel(slot) +
    (popularity ? Math.log1p(popularity.finishesOf(slot)) : 0) -
    (isInCharacter(slot) ? 0 : OUT_OF_CHARACTER_PENALTY);
}
