import { createInstance } from 'i18next';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import { MADE_UP_NAMES } from './madeUpNames.js';

export const i18n = createInstance();

/** A made-up name in the language in use, once its words are loaded, and anything else as it is. */
export const shownName = name =>
  MADE_UP_NAMES.has(name) && i18n.resolvedLanguage
    ? i18n.getResource(
        i18n.resolvedLanguage,
        'library',
        MADE_UP_NAMES.get(name),
      )
    : name;

i18n.init({
  lng: 'en',
  // A test holds every language to every key, so no second one is loaded to fill gaps.
  fallbackLng: false,
  resources: {},
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup, so a value needs no other escaping.
  interpolation: { escape: shownName },
});

export function addWords(language, namespaces) {
  for (const [name, words] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, name, words);
  }
}

// i18next's own builds a formatter for each new value and keeps them all, and on a phone each is a native object.
function addFormat(name, create, optionNames) {
  const formatterFor = memoize(create, (...given) => JSON.stringify(given));
  i18n.services.formatter.add(name, (value, locale, options) =>
    formatterFor(locale, pick(options, optionNames.split(' '))).format(value),
  );
}
addFormat(
  'number',
  (locale, options) => new Intl.NumberFormat(locale, options),
  'style minimumFractionDigits maximumFractionDigits',
);
addFormat(
  'datetime',
  (locale, options) => new Intl.DateTimeFormat(locale, options),
  'dateStyle timeStyle timeZone year month weekday day hour minute',
);
