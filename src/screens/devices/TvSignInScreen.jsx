import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/devices/CodeForm.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { approveTv } from '../../devices/devicesApi.js';
import { useListener } from '../../hooks/useServices.js';
import { useTvAddress } from '../tv/tvAddress.js';

export default function TvSignInScreen({ navigation, route }) {
  const { t } = useTranslation('devices', { keyPrefix: 'tvSignIn' });
  const { api, toasts } = useListener();
  async function approve(code) {
    await approveTv(api, code);
    toasts.show({ text: 'devices:tvSignIn.done' });
    navigation.popTo('Devices');
  }
  return (
    <Page narrow title={t('title')}>
      <Text tone="secondary">{t('steps', { address: useTvAddress() })}</Text>
      <CodeForm
        label={t('label')}
        hint={t('care')}
        verb={t('submit')}
        initialCode={route.params?.code}
        onSubmit={approve}
      />
    </Page>
  );
}
