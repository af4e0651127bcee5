import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError.js';
import { ServerAddressForm } from '../components/account/ServerAddressForm.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { useServices } from '../hooks/useServices.js';

/** A token goes only to the address that issued it, so a new address needs a new sign-in. */
export function ServerAddressSheet({ server, close }) {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const navigation = useNavigation();

  function moveTo({ server: found }) {
    if (found.id !== server.id) {
      throw new ApiError('another_server');
    }
    close();
    if (found.url !== server.url) {
      account.chosenServer.set(found);
      navigation.navigate('SignIn');
    }
  }

  return (
    <>
      <SheetTitle
        title={t('servers.addressTitle', { name: server.name })}
        caption={t('servers.addressHint')}
      />
      <ServerAddressForm address={server.url} onFound={moveTo} />
    </>
  );
}
