import { readdirSync, readFileSync } from 'node:fs';
import uniq from 'lodash/uniq.js';
import * as english from '../../src/i18n/en/index.js';
import { LANGUAGES } from '../../src/i18n/languages.js';

const PLURAL_FORM = /_(one|two|few|many|other)$/;

/** `[key, text]` for each text, such as `['library.count.tracks_one', '1 track']`. */
const textsIn = (words, path = []) =>
  Object.entries(words).flatMap(([name, inner]) =>
    typeof inner === 'string'
      ? [[[...path, name].join('.'), inner]]
      : textsIn(inner, [...path, name]),
  );
const ENGLISH = new Map(textsIn(english));

// A language may write "a track" for "1 track".
const placeholdersIn = (key, text) =>
  uniq(text.match(/{{.*?}}|\$t\(.*?\)|<\/?\w+>/g))
    .filter(found => !(key.endsWith('_one') && /^{{count\b/.test(found)))
    .sort();

describe.each(Object.keys(LANGUAGES))('the words of "%s"', language => {
  let texts;
  beforeAll(async () => {
    texts = textsIn(await LANGUAGES[language].load());
  });

  test('have every key, in each plural form of the language, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const wanted = [...ENGLISH.keys()].flatMap(key =>
      forms.map(form => key.replace(PLURAL_FORM, `_${form}`)),
    );
    expect(texts.map(([key]) => key).sort()).toEqual(uniq(wanted).sort());
  });

  test('have the placeholders of the English', () => {
    const unlike = texts.filter(([key, text]) => {
      const original =
        ENGLISH.get(key) ?? ENGLISH.get(key.replace(PLURAL_FORM, '_other'));
      return (
        `${placeholdersIn(key, text)}` !==
        `${placeholdersIn(key, original ?? text)}`
      );
    });
    expect(unlike).toEqual([]);
  });
});

test('every key that the code spells out has words', () => {
  // A key's start may come from useTranslation, and its end from a count or a context.
  const known = [...ENGLISH.keys()].map(key => `.${key}_`).join(' ');
  const missing = readdirSync('src', { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file => [
      ...readFileSync(`src/${file}`, 'utf8').matchAll(
        /(?:\bt\(\s*|\btext: )'([\w:.]+)'/g,
      ),
    ])
    .map(([, key]) => key.replace(':', '.'))
    .filter(key => !known.includes(`.${key}_`));
  expect(missing).toEqual([]);
});
