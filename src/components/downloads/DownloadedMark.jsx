import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useTheme } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { ProgressRing } from '../ui/Progress.jsx';
import { useDownloadState } from './useDownloads.js';

const ICONS = {
  queued: { glyph: CircleDashed, tone: 'tertiary' },
  done: { glyph: CircleArrowDown, tone: 'secondary' },
  failed: { glyph: CircleAlert, tone: 'danger' },
};

/** It spins until the first byte, which waits for the server's conversion. */
function TrackProgress({ trackId, size }) {
  const { colors } = useTheme();
  const { progress } = useListener().downloads;
  const share = useStore(progress, shares => shares[trackId] ?? 0);
  return share > 0 ? (
    <ProgressRing value={share} size={size} thickness={2} />
  ) : (
    <ActivityIndicator aria-hidden size={size} color={colors.accent} />
  );
}

function StateIcon({ trackId, state, size }) {
  const { t } = useTranslation('downloads');
  return (
    <View role="img" aria-label={t(`states.${state}`)}>
      {state === 'downloading' ? (
        <TrackProgress trackId={trackId} size={size} />
      ) : (
        <Icon {...ICONS[state]} size={size} />
      )}
    </View>
  );
}

/** In a track's row: that it is on this device, or on its way. */
export function DownloadedMark({ trackId, size = 16 }) {
  const state = useDownloadState(trackId);
  return state && <StateIcon trackId={trackId} state={state} size={size} />;
}
