import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../i18n/languages.js';
import { LANGUAGE_CHOICES } from '../shell/language.js';
import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** The setting's `label`, the `title` of this device's choice, and the function that offers the others. */
export function useLanguageChoice() {
  const { t } = useTranslation('settings');
  const { language, sheets, toasts } = useServices();
  const value = useStore(language.choice);
  const titleOf = choice => LANGUAGES[choice]?.name ?? t('language.automatic');
  const offerChoice = () =>
    sheets.open('choice', {
      title: t('language.label'),
      options: LANGUAGE_CHOICES.map(each => ({
        value: each,
        title: titleOf(each),
      })),
      value,
      onChoose: chosen =>
        language
          .choose(chosen)
          .catch(() => toasts.show({ text: 'settings:language.notLoaded' })),
    });
  return { label: t('language.label'), title: titleOf(value), offerChoice };
}
