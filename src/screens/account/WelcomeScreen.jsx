import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enterDemo } from '../../account/accountApi.js';
import { AuthLayout } from '../../components/account/AuthLayout.jsx';
import { ServerRow } from '../../components/account/ServerRow.jsx';
import { Wordmark } from '../../components/account/Wordmark.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { FailureNote } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useServerAt } from './useChosenServer.js';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { account, platform } = useServices();
  const { list: servers } = useStore(account.servers);
  const demoServer = useServerAt(platform.demoServerUrl);
  const demo = useMutation({
    mutationFn: () => account.signIn(demoServer.url, enterDemo),
  });

  // Beneath an invite or a reset link, Sign In would cover that.
  const [openedOnTop] = useState(useIsFocused());
  useEffect(() => {
    const expired = account.servers
      .get()
      .list.find(({ id }) => id === account.expiredServerId.get());
    if (expired && openedOnTop) {
      account.chosenServer.set(expired);
      navigation.navigate('SignIn');
    }
  }, [account, navigation, openedOnTop]);

  function signInHere() {
    account.chosenServer.set({ url: platform.ownServerUrl });
    navigation.navigate('SignIn');
  }

  return (
    <AuthLayout header={<Wordmark />}>
      {servers.length > 0 && (
        <View>
          {servers.map(server => (
            <ServerRow key={server.id} server={server} />
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        {platform.ownServerUrl && (
          <Button title={t('signIn.submit')} onPress={signInHere} />
        )}
        <Button
          kind={platform.ownServerUrl ? 'outlined' : 'filled'}
          title={t('welcome.addServer')}
          onPress={() => navigation.navigate('ServerConnect')}
        />
        {demoServer?.hasDemo && (
          <Button
            kind="outlined"
            title={t('welcome.tryDemo')}
            busy={demo.isPending}
            onPress={() => demo.mutate()}
          />
        )}
        <FailureNote error={demo.error} />
      </View>
      <Text variant="caption" tone="secondary" style={styles.privacy}>
        {t('welcome.privacy')}
      </Text>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  privacy: { textAlign: 'center', marginHorizontal: -8 },
});
