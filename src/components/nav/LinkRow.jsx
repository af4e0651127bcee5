import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row.jsx';

/** A Row that leads to a `screen`. `words` is a translation key that holds a title and a caption. */
export function LinkRow({ screen, icon, words, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`${words}.title`);
  return (
    <Row
      chevron={!action}
      action={action}
      icon={icon}
      label={title}
      title={title}
      caption={t(`${words}.caption`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
