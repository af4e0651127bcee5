import { RELEASE_TYPES } from '../../protocol/library.js';
import { WAVE_MOODS } from '../../protocol/rules/fields.js';
import {
  chipsByName,
  chipsNamedIn,
} from '../../server/src/library/chips/namedChips.js';
import { chipTitle } from '../../src/components/filters/chipWords.js';
import { addWords, i18n } from '../../src/i18n/index.js';
import { LANGUAGES } from '../../src/i18n/languages.js';

const CHIPS = Object.entries({
  decade: [1970],
  lossless: [true],
  liked: [true],
  unplayed: [true],
  rating: [4, 5],
  mood: WAVE_MOODS,
  releaseType: RELEASE_TYPES.filter(type => type !== 'other'),
}).flatMap(([kind, values]) => values.map(value => ({ kind, value })));

const search = words =>
  chipsNamedIn(words, chipsByName(CHIPS.map(chip => ({ ...chip, count: 1 }))));

test.each(Object.keys(LANGUAGES))(
  'a search finds each filter by its title in "%s"',
  async language => {
    addWords(language, await LANGUAGES[language].load());
    const titles = CHIPS.map(chip => chipTitle(i18n.getFixedT(language), chip));
    expect(titles.map(title => [title, ...search(title)])).toEqual(
      titles.map((title, at) => [title, CHIPS[at]]),
    );
  },
);

test.each(['Schlager der 70er', 'Siebziger', 'annees 70', 'rock de los 70'])(
  '"%s" names the decade',
  words => {
    expect(search(words)).toEqual([{ kind: 'decade', value: 1970 }]);
  },
);
