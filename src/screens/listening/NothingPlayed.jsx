import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { managesAccount } from '../../account/managesAccount.js';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** For the chosen time, or else for a listener who has not played anything `ever`. */
export function NothingPlayed({ ever }) {
  const { t } = useTranslation('listening');
  const navigation = useNavigation();
  const session = useStore(useListener().session);
  const words = ever ? 'nothingYet' : 'nothingThen';
  return (
    <Notice icon={Clock} title={t(words)} caption={t(`${words}Hint`)}>
      {ever && managesAccount(session) && (
        <Button
          compact
          kind="quiet"
          title={t('imports:link.title')}
          onPress={() => navigation.navigate('BringHistory')}
        />
      )}
    </Notice>
  );
}
