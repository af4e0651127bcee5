import { useQuery } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useOnline, useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { gradient } from '../../theme/gradient.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { BRAND, withAlpha } from '../../theme/palettes.js';
import { playingWave } from '../../wave/playingWave.js';
import { describeSettings } from '../../wave/waveLabels.js';
import { useRemoteDevice } from '../devices/useRemoteDevice.js';
import { useLibrarySummary } from '../library/useLibrary.js';
import { useContextLabel } from '../player/useContextLabel.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Heading, Text } from '../ui/Text.jsx';
import { WaveLines } from '../ui/WaveLines.jsx';
import { useStartWave } from './useWaveActions.js';

const BUTTON_SIZE = 72;

const isSounding = state => state.wantsSound && playingWave(state) !== null;

/** Home's one button, with the chip that shapes the wave which it will start. */
export function WaveCard({ disabled = false }) {
  const { t } = useTranslation('wave');
  const { wave, sheets } = useListener();
  const { wide } = useLayout();
  const startWave = useStartWave();
  const settings = useStore(wave.settings);
  const starting = useStore(wave.starting);
  const online = useOnline();
  const sounding = usePlayerState(isSounding);
  // During a scan a prepared wave would be out of date within seconds.
  const isSettled = useLibrarySummary().data?.scan.state === 'idle';
  useQuery({
    ...wave.preparedQuery(settings),
    enabled: useIsShown() && online && isSettled && !disabled && !sounding,
  });
  const chosen = describeSettings(t, settings);
  const playing = useContextLabel().name;
  const isOtherWave = sounding && playing !== chosen;
  // Beside a device that is only followed, the button starts a second wave here.
  const replacesIt = useRemoteDevice()?.isChosen ?? true;
  const restarts = sounding && !isOtherWave && replacesIt;

  return (
    <View style={[styles.card, wide && styles.wideCard]}>
      <WaveLines style={styles.lines} />
      <View>
        <Text variant="label" tone={BRAND.cream} lines={2}>
          {sounding ? joinFacts(t('playingNow'), playing) : t('fromLibrary')}
        </Text>
        <Heading level={2} tone={BRAND.cream}>
          {t('title')}
        </Heading>
      </View>
      <View style={styles.controls}>
        <Tappable
          label={t('shapeWith', { summary: chosen })}
          feedback="shrink"
          disabled={disabled}
          onPress={() => sheets.open('waveSetup')}
          style={styles.chip}
        >
          <Icon glyph={SlidersHorizontal} size={16} tone={BRAND.cream} />
          <Text
            variant="row"
            tone={BRAND.cream}
            lines={3}
            style={styles.summary}
          >
            {isOtherWave ? t('nextWave', { summary: chosen }) : chosen}
          </Text>
        </Tappable>
        <Tappable
          label={t('startWave')}
          feedback="shrink"
          disabled={disabled}
          aria-busy={starting}
          onPress={() => starting || startWave()}
          style={styles.start}
        >
          {starting ? (
            <ActivityIndicator aria-hidden color={BRAND.bark} />
          ) : (
            <Icon
              glyph={restarts ? RefreshCw : Play}
              size={28}
              tone={BRAND.bark}
              filled={!restarts}
            />
          )}
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 216,
    padding: 20,
    paddingRight: 18,
    gap: 24,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND.bark,
    ...gradient(BRAND.wave),
  },
  wideCard: { minHeight: 250 },
  lines: { position: 'absolute', top: '32%', bottom: '30%', left: 0, right: 0 },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 12,
  },
  chip: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: withAlpha(BRAND.cream, 0.35),
    backgroundColor: BRAND.bark,
    outlineColor: BRAND.cream,
  },
  summary: { flexShrink: 1 },
  start: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.cream,
    outlineColor: BRAND.cream,
  },
});
