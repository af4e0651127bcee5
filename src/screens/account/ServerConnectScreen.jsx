import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { shortAddress } from '../../account/serverAddress.js';
import { AuthForm } from '../../components/account/AuthForm.jsx';
import { ServerAddressForm } from '../../components/account/ServerAddressForm.jsx';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Spinner } from '../../components/ui/Spinner.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useNearbyServers } from './useNearbyServers.js';

export default function ServerConnectScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { servers, isLooking } = useNearbyServers();

  function choose({ server, inviteCode, resetCode }) {
    account.chosenServer.set(server);
    if (inviteCode) {
      navigation.navigate('AcceptInvite', { code: inviteCode });
    } else if (resetCode) {
      navigation.navigate('ResetPassword', { code: resetCode });
    } else {
      navigation.navigate('SignIn');
    }
  }

  return (
    <AuthForm leadIn={t('connect.leadIn')} title={t('connect.title')}>
      {(isLooking || servers.length > 0) && (
        <RowGroup label={t('connect.nearby')}>
          {servers.map(server => (
            <Row
              key={server.url}
              chevron
              icon={Server}
              lines={1}
              title={server.name}
              caption={shortAddress(server.url)}
              onPress={() => choose({ server })}
            />
          ))}
          {servers.length === 0 && (
            <Row
              role="status"
              tone="secondary"
              title={t('connect.looking')}
              trailing={<Spinner />}
            />
          )}
        </RowGroup>
      )}
      <ServerAddressForm
        key={route.params?.address}
        address={route.params?.address}
        hint={t('connect.addressHint')}
        onFound={choose}
      />
    </AuthForm>
  );
}
