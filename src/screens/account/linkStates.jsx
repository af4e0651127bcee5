import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Spinner } from '../../components/ui/Spinner.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { StayButton } from './AlreadySignedIn.jsx';
import { useChosenServer } from './useChosenServer.js';

export function CheckingLink() {
  const { t } = useTranslation('account');
  return (
    <Row
      role="status"
      tone="secondary"
      title={t('checkingLink')}
      trailing={<Spinner />}
    />
  );
}

/** Stands in place of the form of an invite or a reset link that no longer works. */
export function RefusedLink({ advice }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { signedInAs } = useChosenServer();
  return (
    <>
      <Text role="alert" tone="secondary">
        {advice}
      </Text>
      {signedInAs ? (
        <StayButton name={signedInAs} />
      ) : (
        <Button
          title={t('signIn.submit')}
          onPress={() => navigation.replace('SignIn')}
        />
      )}
    </>
  );
}
