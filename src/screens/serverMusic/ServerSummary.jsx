import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RescanButton } from '../../components/library/RescanButton.jsx';
import { RunningJob } from '../../components/library/RunningJob.jsx';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import { Card, RowCard } from '../../components/ui/Card.jsx';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Text } from '../../components/ui/Text.jsx';

const COUNTED = ['tracks', 'albums', 'artists'];

export function ServerSummary() {
  const { t } = useTranslation('library');
  return (
    <QueryResult
      query={useLibrarySummary()}
      loading={<LoadingRows count={2} />}
    >
      {summary => (
        <View style={styles.cards}>
          <Card tinted style={styles.summary}>
            <View style={styles.counts}>
              {COUNTED.map(kind => (
                <View
                  key={kind}
                  accessible
                  role="group"
                  aria-label={t(`count.${kind}`, { count: summary[kind] })}
                  style={styles.count}
                >
                  <Text variant="headline">
                    {t('number', { count: summary[kind] })}
                  </Text>
                  <Text variant="label" tone="secondary">
                    {t(`tabs.${kind}`)}
                  </Text>
                </View>
              ))}
            </View>
            <RunningJob jobs={['scan']} />
            <RunningJob jobs={['analysis']} />
            <RescanButton style={styles.rescan} />
          </Card>
          {!summary.ffmpeg && (
            <RowCard>
              <Row
                icon={TriangleAlert}
                title={t('server.noFfmpeg')}
                caption={t('server.noFfmpegHint')}
              />
            </RowCard>
          )}
        </View>
      )}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12 },
  summary: { gap: 16 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  count: { flexGrow: 1 },
  rescan: { alignSelf: 'flex-start' },
});
