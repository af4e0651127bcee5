import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { managesAccount } from '../../account/managesAccount.js';
import { ServerRow } from '../../components/account/ServerRow.jsx';
import { DoNotDisturbSetting } from '../../components/companions/DoNotDisturbSetting.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { PillGroup } from '../../components/ui/PillGroup.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useListener, useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { THEME_CHOICES } from '../../shell/appearance.js';
import { LanguageSetting } from './LanguageSetting.jsx';
import { SettingsLinks } from './SettingsLinks.jsx';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { account, appearance, companions, toasts } = useServices();
  const { session, server } = useListener();
  const { user, sharedScreen } = useStore(session);
  const opensAccount = managesAccount({ user, sharedScreen }) && {
    chevron: true,
    onPress: () => navigation.navigate('Account'),
  };
  const { name: serverName } = useStore(server);
  const { list: servers } = useStore(account.servers);
  const { theme } = useStore(appearance);
  const signOut = useMutation({
    mutationFn: account.signOut,
    onError: toasts.showFailure,
  });

  return (
    <Page tab narrow title={t('title')}>
      <RowGroup label={t('account.label')}>
        <Row
          icon={UserRound}
          title={user.role === 'guest' ? t('account.guestName') : user.username}
          caption={t(`account.role.${user.role}`, { server: serverName })}
          {...opensAccount}
        />
      </RowGroup>
      <SettingsLinks />
      {companions?.doNotDisturb && (
        <DoNotDisturbSetting preset={companions.doNotDisturb} />
      )}
      <PillGroup
        fill
        label={t('theme.label')}
        options={THEME_CHOICES.map(value => ({
          value,
          title: t(`theme.${value}`),
        }))}
        value={theme}
        onChange={chosen => appearance.merge({ theme: chosen })}
      />
      <LanguageSetting />
      <RowGroup label={t('servers.label')}>
        {servers.map(each => (
          <ServerRow key={each.id} server={each} />
        ))}
        <Row
          icon={Plus}
          title={t('servers.add')}
          onPress={() => navigation.navigate('ServerConnect')}
        />
      </RowGroup>
      <Button
        kind="outlined"
        title={t('account.signOut')}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Page>
  );
}
