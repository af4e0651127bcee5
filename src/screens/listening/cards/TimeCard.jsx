import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unitOf } from '../../../../protocol/calendar.js';
import { Text } from '../../../components/ui/Text.jsx';
import { TimeBars } from '../charts/TimeBars.jsx';
import { lengthName, MINUTE_MS } from '../words.js';
import { FigureCard } from './FigureCard.jsx';

function Comparison({ figures, today }) {
  const { t } = useTranslation('listening');
  const { durationMs, earlier, to } = figures;
  const unit = unitOf(figures);
  const gapMs = Math.abs(durationMs - earlier.durationMs);
  const state = to < today ? 'over' : 'underWay';
  const way = durationMs > earlier.durationMs ? 'more' : 'less';
  return (
    gapMs >= MINUTE_MS &&
    unit !== 'day' && (
      <Text variant="caption" tone="secondary">
        {t(`time.${state}.${way}`, {
          context: unit,
          length: lengthName(t, gapMs, 'shortLength'),
        })}
      </Text>
    )
  );
}

function Count({ of, count }) {
  const { t } = useTranslation('listening');
  return (
    <View accessible>
      <Text variant="sheet">{t('number', { count })}</Text>
      <Text variant="caption" tone="secondary">
        {t(`time.${of}`, { count })}
      </Text>
    </View>
  );
}

export function TimeCard({ figures, today }) {
  const { t } = useTranslation('listening');
  const { durationMs, earlier, plays, counts } = figures;
  return (
    <FigureCard title={t('time.title')} width={600}>
      <View style={styles.halves}>
        <View style={styles.sums}>
          <View>
            <Text variant="display">{lengthName(t, durationMs)}</Text>
            {earlier?.plays > 0 && (
              <Comparison figures={figures} today={today} />
            )}
          </View>
          <View style={styles.counts}>
            <Count of="plays" count={plays} />
            <Count of="artists" count={counts.artists} />
            <Count of="albums" count={counts.albums} />
          </View>
        </View>
        <TimeBars figures={figures} style={styles.chart} />
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  halves: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 16,
  },
  sums: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 235,
    justifyContent: 'space-between',
    gap: 14,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  chart: { flexGrow: 12, flexShrink: 1, flexBasis: 300 },
});
