import sumBy from 'lodash/sumBy.js';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { RingButton } from '../library/PlayButtons.jsx';
import { ProgressRing } from '../ui/Progress.jsx';
import { Text } from '../ui/Text.jsx';
import { describeCounts } from './downloadLabels.js';
import { useDownloadActions } from './useDownloadActions.js';

function lookOf({ total, done, failed }) {
  return failed > 0
    ? { icon: CircleAlert, tone: 'danger' }
    : { icon: done < total ? Download : Check, tone: 'accent' };
}

function Rim({ subject, counts: { done, total } }) {
  const { downloads } = useListener();
  const trackIds = downloads.collectionOf(subject)?.trackIds;
  const arriving = useStore(downloads.progress, shares =>
    sumBy(Object.keys(shares), id => (trackIds?.includes(id) ? shares[id] : 0)),
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.rim]}>
      <ProgressRing
        value={total > 0 ? (done + arriving) / total : 1}
        size={TOUCH_SIZE}
        thickness={2}
      />
    </View>
  );
}

/** Downloads a collection from the top of its page, last in a row that wraps. Its rim fills as the tracks arrive. */
export function DownloadButton({ subject }) {
  const { t } = useTranslation('downloads');
  const [action] = useDownloadActions(subject);
  const counts = useListener().downloads.countsOf(subject);
  return action ? (
    <>
      <View>
        <RingButton
          icon={action.icon}
          label={action.title}
          onPress={action.onPress}
          {...(counts && lookOf(counts))}
        />
        {counts && <Rim subject={subject} counts={counts} />}
      </View>
      {counts?.leftOut > 0 && (
        <Text variant="caption" tone="secondary" style={styles.counts}>
          {describeCounts(t, counts)}
        </Text>
      )}
    </>
  ) : null;
}

const styles = StyleSheet.create({
  rim: { pointerEvents: 'none' },
  counts: { width: '100%' },
});
