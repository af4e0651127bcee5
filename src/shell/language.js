import { addWords, i18n } from '../i18n/index.js';
import {
  AUTOMATIC,
  LANGUAGES,
  languageOf,
  localeFor,
} from '../i18n/languages.js';
import { createStore } from '../storage/store.js';

export const LANGUAGE_CHOICES = [AUTOMATIC, ...Object.keys(LANGUAGES)];

/** The device's `choice` of language, and the `locale` whose words are in use once an entry point has called `load`. */
export function createLanguage(storage, { languages, page }) {
  const choice = storage.store('language', {
    version: 1,
    initial: AUTOMATIC,
    isValid: saved => LANGUAGE_CHOICES.includes(saved),
  });
  const locale = createStore(null);
  let latest;

  /** Fails, and changes nothing, where the words cannot be fetched. */
  async function choose(chosen) {
    latest = chosen;
    const wanted = localeFor(chosen, languages);
    const language = languageOf(wanted);
    addWords(language, await LANGUAGES[language].load());
    if (chosen === latest) {
      i18n.changeLanguage(wanted);
      page?.setLanguage(wanted);
      choice.set(chosen);
      locale.set(wanted);
    }
  }

  return { choice, locale, choose, load: () => choose(choice.get()) };
}
