import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useChosenServer } from './useChosenServer.js';

/** Goes back to the music of the member who is signed in. */
export function StayButton({ name, kind }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      title={t('signedIn.stay', { name })}
      onPress={() => navigation.popTo('Tabs')}
    />
  );
}

/** For a member who reaches a way in to their own server by a bookmark or a link. */
export function AlreadySignedIn() {
  const { t } = useTranslation('account');
  const { signedInAs } = useChosenServer();
  return (
    signedInAs && (
      <>
        <FieldNote hint={t('signedIn.note')} />
        <StayButton kind="outlined" name={signedInAs} />
      </>
    )
  );
}
