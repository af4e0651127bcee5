import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OpenInAppButton } from '../../components/companions/OpenInAppButton.jsx';
import { CodeForm } from '../../components/devices/CodeForm.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useTvAddress } from '../tv/tvAddress.js';
import { HostHereButton } from './HostHereButton.jsx';
import { useHasEnded } from './useHasEnded.js';

export function JoinParty({ code }) {
  const { t } = useTranslation('party');
  const navigation = useNavigation();
  const { party, api, server, platform } = useListener();
  // Until Join is pressed, a code goes only to the server whose link held it.
  const isFromHere = server.get().url === platform.ownServerUrl;
  const hasEnded = useHasEnded(api, isFromHere && code).data;
  const liveCode = hasEnded ? undefined : code;
  async function join(typed) {
    await party.join(typed);
    navigation.setParams({ code: undefined });
  }
  return (
    <>
      {hasEnded && (
        <Card tinted role="status">
          <Text variant="block">{t('joining.party_over.title')}</Text>
        </Card>
      )}
      <Text tone="secondary">{t('join.steps')}</Text>
      <CodeForm
        key={liveCode}
        label={t('join.label')}
        verb={t('join.submit')}
        initialCode={liveCode}
        onSubmit={join}
      />
      <OpenInAppButton place="party" code={liveCode} />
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
