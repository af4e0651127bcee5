import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OpenInAppButton } from '../../components/companions/OpenInAppButton.jsx';
import { CodeForm } from '../../components/devices/CodeForm.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useTvAddress } from '../tv/tvAddress.js';
import { HostHereButton } from './HostHereButton.jsx';

export function JoinParty({ code }) {
  const { t } = useTranslation('party');
  const navigation = useNavigation();
  const { party } = useListener();
  async function join(typed) {
    await party.join(typed);
    navigation.setParams({ code: undefined });
  }
  return (
    <>
      <Text tone="secondary">{t('join.steps')}</Text>
      <CodeForm
        label={t('join.label')}
        verb={t('join.submit')}
        initialCode={code}
        onSubmit={join}
      />
      <OpenInAppButton place="party" code={code} />
      <Card>
        <Heading level={2} variant="block">
          {t('host.title')}
        </Heading>
        <Text tone="secondary">
          {t('host.onTv', { address: useTvAddress() })}
        </Text>
        <HostHereButton title={t('host.here')} />
      </Card>
    </>
  );
}
