/** Each language has its own `name`, and `load` gives its words. */
export const LANGUAGES = {
  en: { name: 'English', load: () => import('./en/index.js') },
  de: { name: 'Deutsch', load: () => import('./de/index.js') },
  es: { name: 'Español', load: () => import('./es/index.js') },
  fr: { name: 'Français', load: () => import('./fr/index.js') },
};

export const AUTOMATIC = 'automatic';

export const languageOf = locale => locale.split('-')[0];

// Some systems report a tag that Intl refuses, such as "en-US@posix" or "de_AT".
const wellFormed = tag =>
  /^[a-z]*(-[A-Z]{2}\b|-\d{3})?/.exec(tag.replace('_', '-'))[0];

/**
 * The chosen language, or else the device's first that Woodnote speaks. It keeps the
 * device's region, as in "de-CH", by which dates and numbers are written.
 */
export function localeFor(choice, deviceTags) {
  const fits = locale =>
    choice === AUTOMATIC
      ? languageOf(locale) in LANGUAGES
      : languageOf(locale) === choice;
  return (
    deviceTags.map(wellFormed).find(fits) ??
    (choice === AUTOMATIC ? 'en' : choice)
  );
}
