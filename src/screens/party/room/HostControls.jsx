import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { managesAccount } from '../../../account/managesAccount.js';
import { Button } from '../../../components/ui/Button.jsx';
import { RowCard } from '../../../components/ui/Card.jsx';
import { Row } from '../../../components/ui/Row.jsx';
import { useListener, useOnline } from '../../../hooks/useServices.js';
import { useStore } from '../../../hooks/useStore.js';
import { HostHereButton } from '../HostHereButton.jsx';

function VisitorsLink({ visitors, onPress }) {
  const { t } = useTranslation('party', { keyPrefix: 'visitors' });
  const count = visitors?.waiting.length;
  return (
    <RowCard tinted={count > 0} style={styles.visitors}>
      <Row
        chevron
        compact
        lines={1}
        icon={UserRoundPlus}
        title={t('title')}
        caption={
          count > 0 ? t('waiting', { count }) : t(visitors ? 'on' : 'off')
        }
        onPress={onPress}
      />
    </RowCard>
  );
}

export function HostControls({ party, onPeople }) {
  const { t } = useTranslation('party');
  const { party: hosted, session } = useListener();
  const canSkip = useOnline() && party.canSkip;
  return (
    <View style={styles.controls}>
      {useStore(session, managesAccount) && (
        <VisitorsLink visitors={party.visitors} onPress={onPeople} />
      )}
      <Button
        compact
        kind="quiet"
        icon={SkipForward}
        title={t('skip')}
        disabled={!canSkip}
        onPress={() => hosted.skip(party.playing.track)}
      />
      <HostHereButton
        title={t(hosted.isHost(party) ? 'host.open' : 'host.move')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  visitors: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '55%',
    paddingHorizontal: 12,
  },
});
