import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { gradient } from '../../theme/gradient.js';
import { RADIUS } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { describeSettings } from '../../wave/waveLabels.js';
import { useContextLabel } from '../player/useContextLabel.js';
import { Heading, Text } from '../ui/Text.jsx';
import { WaveLines } from '../ui/WaveLines.jsx';
import { ComingFan, ComingRow } from './ComingUp.jsx';
import { useWavePicks } from './useWavePicks.js';
import { WaveControls } from './WaveControls.jsx';

const ROW = { fromCardWidth: 660, besideWidth: 380, widthMax: 960 };
const FAN = { shareOfCard: 0.38, widthMax: 140 };

/** Home's one button, the covers that it will play, and the chip that shapes the next wave. */
export function WaveCard({ width, disabled = false }) {
  const { t } = useTranslation('wave');
  const { wave } = useListener();
  const { wide, cramped, low } = useLayout();
  const phoneTitle = cramped ? 'headline' : 'page';
  const hasRow = wide && width >= ROW.fromCardWidth;
  const hasFan = low ? width >= ROW.fromCardWidth : width > 0 && !hasRow;
  const turned = low ? inOneLine : {};
  const settings = useStore(wave.settings);
  const { picks, isLoaded, sounding } = useWavePicks(settings, { disabled });
  const chosen = describeSettings(t, settings);
  const playing = useContextLabel().name;
  const isOtherWave =
    isLoaded && ![chosen, joinFacts(t('offline'), chosen)].includes(playing);
  const status = joinFacts(
    t(sounding ? 'playingNow' : 'paused'),
    isOtherWave && playing,
  );

  return (
    <View style={[styles.card, wide && styles.wideCard, turned.card]}>
      <WaveLines style={[styles.lines, turned.lines]} />
      <View style={[styles.own, turned.own]}>
        <View style={[styles.head, turned.head]}>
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
          {hasFan && (
            <ComingFan
              picks={picks.slice(isLoaded ? 1 : 0)}
              width={Math.min(width * FAN.shareOfCard, FAN.widthMax)}
            />
          )}
        </View>
        <View style={turned.controls}>
          <WaveControls
            chosen={chosen}
            isLoaded={isLoaded}
            isOtherWave={isOtherWave}
            sounding={sounding}
            disabled={disabled}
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
});

/** What differs on a phone on its side, where the button would lie under the dock. */
const inOneLine = StyleSheet.create({
  card: { minHeight: 116 },
  lines: { top: '66%', bottom: '4%' },
  own: { flexDirection: 'row' },
  head: { flex: 1 },
  controls: { width: 260, justifyContent: 'center' },
});
