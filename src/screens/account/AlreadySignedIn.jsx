import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useListener } from '../../hooks/useServices.js';

/** For a member who reaches a way in to the server at `url` by a bookmark or a link. */
export function AlreadySignedIn({ url }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const listener = useListener();
  if (listener?.server.get().url !== url || listener.user.role === 'guest') {
    return null;
  }
  return (
    <>
      <FieldNote hint={t('signedIn.note')} />
      <Button
        kind="outlined"
        title={t('signedIn.stay', { name: listener.user.username })}
        onPress={() => navigation.popTo('Tabs')}
      />
    </>
  );
}
