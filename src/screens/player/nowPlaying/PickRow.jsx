import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon.jsx';
import { TappableOver } from '../../../components/ui/TappableOver.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { wordReasons } from '../../../components/wave/Reasons.jsx';
import { useIsShown } from '../../../hooks/useIsShown.js';
import { useOpenScreen } from '../../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../../hooks/usePlayer.js';
import { useListener, useOnline } from '../../../hooks/useServices.js';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';
import { pickQuery } from '../../../wave/waveApi.js';

function MainReason({ item: { track, waveSessionId }, style }) {
  const { t } = useTranslation('wave');
  const [online, isShown] = [useOnline(), useIsShown()];
  const { data } = useQuery({
    ...pickQuery(useListener().api, track.id, waveSessionId),
    enabled: Boolean(waveSessionId) && online && isShown,
  });
  // Only a track that the server picked has reasons there.
  const details = waveSessionId ? data?.details : [{ kind: 'offline' }];
  return (
    <Text variant="caption" tone="secondary" lines={1} style={style}>
      {details && wordReasons(t, details)[0].title}
    </Text>
  );
}

/** Leads to How It Was Picked, and gives its first reason. Shown while a track of the wave plays. */
export function PickRow({ style }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const open = useOpenScreen();
  const item = usePlayerState(state => state.current);
  return (
    item?.source === 'wave' && (
      <View style={[styles.ruled, style]}>
        <TappableOver
          label={t('picked.title')}
          onPress={() => open('HowPicked')}
          style={styles.row}
        >
          <Icon glyph={Waypoints} size={20} tone="accent" />
          <View style={styles.words}>
            <Text variant="row">{t('picked.title')}</Text>
            <MainReason item={item} style={styles.reason} />
          </View>
          <Icon glyph={ChevronRight} size={18} tone="secondary" />
        </TappableOver>
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  ruled: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    margin: -8,
    marginTop: 0,
    padding: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADIUS.input,
  },
  words: { flex: 1 },
  reason: { minHeight: 18 },
}));
