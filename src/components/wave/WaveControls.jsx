import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { BRAND, withAlpha } from '../../theme/palettes.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import { useStartWave } from './useWaveActions.js';

const BUTTON_SIZE = 64;

function SettingsChip({ summary, isNext, bare, disabled }) {
  const { t } = useTranslation('wave');
  const { sheets } = useListener();
  return (
    <Tappable
      label={t('shapeWith', { summary })}
      feedback="shrink"
      disabled={disabled}
      onPress={() => sheets.open('waveSetup')}
      style={[styles.outlined, styles.chip]}
    >
      {!bare && <Icon glyph={SlidersHorizontal} size={16} tone={BRAND.cream} />}
      <Text variant="row" tone={BRAND.cream} lines={3} style={styles.summary}>
        {isNext ? t('nextWave', { summary }) : summary}
      </Text>
    </Tappable>
  );
}

function RoundButton({ icon, small, busy, onPress, ...press }) {
  const tone = small ? BRAND.cream : BRAND.bark;
  return (
    <Tappable
      feedback="shrink"
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.round, small ? styles.outlined : styles.main]}
      {...press}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tone} />
      ) : (
        <Icon glyph={icon} size={small ? 18 : 26} tone={tone} filled={!small} />
      )}
    </Tappable>
  );
}

/** Once a wave `isLoaded` in the player, the big button pauses it, and a small one starts another. */
export function WaveControls({
  chosen,
  isLoaded,
  isOtherWave,
  sounding,
  disabled,
}) {
  const { t } = useTranslation('wave');
  const { wave, player } = useListener();
  const { wide, cramped } = useLayout();
  const start = {
    label: t('startWave'),
    disabled,
    busy: useStore(wave.starting),
    onPress: useStartWave(),
  };
  const toggle = {
    label: t(sounding ? 'pauseWave' : 'resumeWave'),
    onPress: player.toggle,
  };

  return (
    <View style={[styles.controls, wide && styles.wideControls]}>
      <View style={styles.settings}>
        <SettingsChip
          summary={chosen}
          isNext={isOtherWave}
          bare={cramped && isLoaded}
          disabled={disabled}
        />
        {isLoaded && <RoundButton small icon={RefreshCw} {...start} />}
      </View>
      <RoundButton
        icon={sounding ? Pause : Play}
        {...(isLoaded ? toggle : start)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
  },
  wideControls: { flexDirection: 'row-reverse', alignItems: 'center', gap: 12 },
  settings: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  outlined: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: withAlpha(BRAND.cream, 0.35),
    backgroundColor: BRAND.bark,
    outlineColor: BRAND.cream,
  },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 2,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
  },
  summary: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center' },
  main: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.cream,
    outlineColor: BRAND.cream,
  },
});
