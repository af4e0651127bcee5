import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { gradient } from '../../theme/gradient.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { BRAND, withAlpha } from '../../theme/palettes.js';
import { describeSettings } from '../../wave/waveLabels.js';
import { useContextLabel } from '../player/useContextLabel.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Heading, Text } from '../ui/Text.jsx';
import { WaveLines } from '../ui/WaveLines.jsx';
import { ComingFan, ComingRow } from './ComingUp.jsx';
import { useStartWave } from './useWaveActions.js';
import { useWavePicks } from './useWavePicks.js';

const BUTTON_SIZE = 64;
const ROW = { fromCardWidth: 660, besideWidth: 380, widthMax: 960 };
const FAN = { shareOfCard: 0.38, widthMax: 140 };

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

/** Home's one button, the covers that it will play, and the chip that shapes the next wave. */
export function WaveCard({ width, disabled = false }) {
  const { t } = useTranslation('wave');
  const { wave, player } = useListener();
  const { wide, cramped } = useLayout();
  const phoneTitle = cramped ? 'headline' : 'page';
  const hasRow = wide && width >= ROW.fromCardWidth;
  const settings = useStore(wave.settings);
  const { picks, isLoaded, sounding } = useWavePicks(settings, { disabled });
  const chosen = describeSettings(t, settings);
  const playing = useContextLabel().name;
  const isOtherWave = isLoaded && playing !== chosen;
  const status = joinFacts(
    t(sounding ? 'playingNow' : 'paused'),
    isOtherWave && playing,
  );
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
    <View style={[styles.card, wide && styles.wideCard]}>
      <WaveLines style={styles.lines} />
      <View style={styles.own}>
        <View style={styles.head}>
          <View style={styles.words}>
            <Text variant="label" tone={BRAND.cream} lines={2}>
              {isLoaded ? status : t('fromLibrary')}
            </Text>
            <Heading
              level={2}
              variant={wide ? 'display' : phoneTitle}
              tone={BRAND.cream}
            >
              {t('title')}
            </Heading>
          </View>
          {width > 0 && !hasRow && (
            <ComingFan
              picks={picks.slice(isLoaded ? 1 : 0)}
              width={Math.min(width * FAN.shareOfCard, FAN.widthMax)}
            />
          )}
        </View>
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
      </View>
      {hasRow && (
        <ComingRow
          picks={picks}
          width={Math.min(width - ROW.besideWidth, ROW.widthMax)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 226,
    padding: 18,
    flexDirection: 'row',
    gap: 18,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND.bark,
    ...gradient(BRAND.wave),
  },
  wideCard: { minHeight: 234, paddingVertical: 22, paddingHorizontal: 26 },
  lines: { position: 'absolute', top: '36%', bottom: '34%', left: 0, right: 0 },
  own: { flex: 1, gap: 16, justifyContent: 'space-between' },
  head: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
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
