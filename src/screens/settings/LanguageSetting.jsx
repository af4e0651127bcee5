import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { LANGUAGE_CHOICES } from '../../shell/language.js';

export function LanguageSetting() {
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
  return (
    <RowGroup label={t('language.label')}>
      <Row
        chevron
        icon={Languages}
        title={titleOf(value)}
        onPress={offerChoice}
      />
    </RowGroup>
  );
}
