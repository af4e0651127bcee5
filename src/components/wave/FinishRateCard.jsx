import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { finishRatesQuery } from '../../wave/waveApi.js';
import { Card } from '../ui/Card.jsx';
import { ProgressBar } from '../ui/Progress.jsx';
import { GroupHeading, Text } from '../ui/Text.jsx';

const playsIn = ({ finishes, skips }) => finishes + skips;

function Rate({ title, counts }) {
  const { t } = useTranslation('wave');
  const count = playsIn(counts);
  const share = count > 0 ? counts.finishes / count : 0;
  return (
    <View style={styles.rate}>
      <Text variant="row">{title}</Text>
      <Text variant="headline">
        {count > 0 ? t('rates.share', { share }) : '–'}
      </Text>
      <ProgressBar label={title} value={share} />
      <Text variant="caption" tone="secondary">
        {t('rates.plays', { count, finishes: counts.finishes })}
      </Text>
    </View>
  );
}

/** An aside, so it shows only once there is a play to count. */
export function FinishRateCard() {
  const { t } = useTranslation('wave');
  const { data } = useQuery(finishRatesQuery(useListener().api));
  if (!data || playsIn(data.wave) + playsIn(data.elsewhere) === 0) {
    return null;
  }
  return (
    <Card>
      <GroupHeading>{t('rates.title', { count: data.days })}</GroupHeading>
      <View style={styles.rates}>
        <Rate title={t('rates.wave')} counts={data.wave} />
        <Rate title={t('rates.elsewhere')} counts={data.elsewhere} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rates: { flexDirection: 'row', gap: 20 },
  rate: { flex: 1, gap: 5 },
});
