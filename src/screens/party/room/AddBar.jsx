import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { waitingMaxFor } from '../../../../protocol/party.js';
import { Button } from '../../../components/ui/Button.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { waitMsOf } from '../../../devices/party/partyPosition.js';
import { useNow } from '../../../hooks/useNow.js';
import { useListener, useOnline } from '../../../hooks/useServices.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { READABLE_WIDTH } from '../../../theme/metrics.js';

const TICK_MS = 10_000;
/** A limit that is further off than this is not worth a word. */
const FEW_LEFT = 4;

function useOutlook(party) {
  const { t } = useTranslation('party', { keyPrefix: 'outlook' });
  const { user } = useListener();
  const waitMs = waitMsOf(party, user.id, useNow(TICK_MS));
  const own = party.queue.filter(({ addedBy }) => addedBy.id === user.id);
  const left = Math.max(0, waitingMaxFor(user) - own.length);
  const wait =
    own[0] === party.queue[0]
      ? t('next')
      : t('wait', { count: Math.max(1, Math.round(waitMs / 60_000)) });
  const outlook = joinFacts(
    waitMs !== null && wait,
    left <= FEW_LEFT && t('room', { count: left }),
  );
  return useOnline() ? outlook || t('turns') : t('offline');
}

export function AddBar({ party, onAdd, style }) {
  const { t } = useTranslation('party');
  return (
    <View style={[styles.bar, style]}>
      <Text variant="caption" tone="secondary" style={styles.outlook}>
        {useOutlook(party)}
      </Text>
      <Button icon={Search} title={t('addTracks')} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: READABLE_WIDTH, paddingTop: 10, gap: 10 },
  outlook: { textAlign: 'center' },
});
