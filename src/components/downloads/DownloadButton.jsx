import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { RingButton } from '../library/PlayButtons.jsx';
import { ProgressRing } from '../ui/Progress.jsx';
import { useDownloadActions } from './useDownloadActions.js';

function lookOf({ total, done, failed }) {
  return failed > 0
    ? { icon: CircleAlert, tone: 'danger' }
    : { icon: done < total ? Download : Check, tone: 'accent' };
}

/** Downloads a collection from the top of its page. Its rim fills as the tracks arrive. */
export function DownloadButton({ subject }) {
  const [action] = useDownloadActions(subject);
  const counts = useListener().downloads.countsOf(subject);
  return action ? (
    <View>
      <RingButton
        icon={action.icon}
        label={action.title}
        onPress={action.onPress}
        {...(counts && lookOf(counts))}
      />
      {counts && (
        <View style={[StyleSheet.absoluteFill, styles.rim]}>
          <ProgressRing
            value={counts.total > 0 ? counts.done / counts.total : 1}
            size={TOUCH_SIZE}
            thickness={2}
          />
        </View>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({ rim: { pointerEvents: 'none' } });
