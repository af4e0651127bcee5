import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeActivity } from '../../components/downloads/downloadLabels.js';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { GUEST_DOWNLOADS_MAX } from '../../downloads/downloadSettings.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { fileSize } from '../../i18n/fileSize.js';
import { RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';

const MEASURE_EVERY_MS = 5000;

export function StorageCard({ totals }) {
  const styles = useStyles();
  const { t } = useTranslation('downloads');
  const { platform, user, downloads } = useListener();
  const activity = describeActivity(t, totals, useStore(downloads.obstacle));
  const { data: freeBytes = null } = useQuery({
    queryKey: ['free-bytes'],
    queryFn: platform.files.freeBytes ?? skipToken,
    refetchInterval: MEASURE_EVERY_MS,
  });
  const shares = Object.entries({
    chosen: totals.bytes - totals.waveBytes,
    wave: totals.waveBytes,
  });

  return (
    <Card tinted>
      <Text variant="caption">
        <Text variant="headline">{fileSize(t, totals.bytes)} </Text>
        {freeBytes === null || totals.lacksSpace
          ? t('storage.used')
          : t('storage.usedAndFree', { free: fileSize(t, freeBytes) })}
      </Text>
      <View
        aria-hidden
        style={[styles.bar, totals.bytes === 0 && styles.unused]}
      >
        {shares.map(
          ([name, bytes]) =>
            bytes > 0 && (
              <View key={name} style={[styles[name], { flex: bytes }]} />
            ),
        )}
      </View>
      <View style={styles.legend}>
        {shares.map(([name, bytes]) => (
          <View key={name} style={styles.line}>
            <View style={[styles.dot, styles[name]]} />
            <Text variant="caption" tone="secondary">
              {t(`storage.${name}`, { size: fileSize(t, bytes) })}
            </Text>
          </View>
        ))}
      </View>
      {user.role === 'guest' && (
        <Text variant="caption" tone="secondary">
          {t('storage.guest', {
            count: totals.total,
            max: GUEST_DOWNLOADS_MAX,
          })}
        </Text>
      )}
      {activity && (
        <View style={[styles.line, styles.activity]}>
          <Text variant="row" style={styles.fill}>
            {activity}
          </Text>
          {totals.failed > 0 && (
            <Button
              compact
              kind="outlined"
              title={t('retryAll')}
              onPress={downloads.retryAll}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  unused: { backgroundColor: colors.hairline },
  chosen: { backgroundColor: colors.accent },
  wave: { backgroundColor: withAlpha(colors.accent, 0.5) },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  activity: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
