import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { shortAddress } from '../../account/serverAddress.js';
import { useListener, useServices } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { IconButton } from '../ui/IconButton.jsx';
import { Row, RowButton } from '../ui/Row.jsx';

/** A server that this device knows: press to use it, or remove it. */
export function ServerRow({ server }) {
  const { t } = useTranslation('settings');
  const { account, sheets } = useServices();
  const navigation = useNavigation();
  const inUse = useListener()?.server.get().id === server.id;
  const user = account.signedInUser(server.id);
  const names = { name: server.name, address: shortAddress(server.url) };

  async function open() {
    if (!(await account.switchServer(server.id))) {
      account.chosenServer.set(server);
      navigation.navigate('SignIn');
    }
  }

  const askToRemove = () =>
    sheets.open('question', {
      question: t('servers.removeQuestion', names),
      detail: t('servers.removeDetail'),
      verb: t('common:remove'),
      onConfirm: () => account.removeServer(server.id),
    });

  const standing = inUse
    ? t('servers.inUse')
    : (user?.username ?? t('servers.signedOut'));
  return (
    <Row
      icon={Server}
      title={server.name}
      caption={joinFacts(standing, names.address)}
      lines={1}
      {...(!inUse && { label: t('servers.switchTo', names), onPress: open })}
      action={
        <>
          <IconButton
            icon={Pencil}
            iconSize={18}
            tone="secondary"
            label={t('servers.edit', names)}
            onPress={() => sheets.open('serverAddress', { server })}
          />
          <RowButton
            icon={Trash}
            label={t('servers.remove', names)}
            onPress={askToRemove}
          />
        </>
      }
    />
  );
}
