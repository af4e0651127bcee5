import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { BAR, SECTION_GAP } from '../../theme/metrics.js';
import { Heading, Text } from '../ui/Text.jsx';
import { QueueRow } from './QueueRow.jsx';
import { useContextLabel } from './useContextLabel.js';

const SHOWN_ITEMS = 12;

/** The start of the queue, beside the page on a roomy screen. */
export function UpNextColumn() {
  const { t } = useTranslation('player');
  const { items, index } = usePlayerState(state => state.queue);
  const hasMore = usePlayerState(state => state.hasMore);
  const { kind, name } = useContextLabel();
  if (items.length === 0) {
    return null;
  }
  const shown = items.slice(index + 1, index + 1 + SHOWN_ITEMS);
  return (
    <View role="complementary" aria-label={t('upNext')} style={styles.column}>
      <ScrollView contentContainerStyle={styles.content}>
        <Heading level={2} variant="section">
          {t('upNext')}
        </Heading>
        <Text
          variant="caption"
          tone="secondary"
          lines={1}
          style={styles.source}
        >
          {joinFacts(kind, name)}
        </Text>
        {shown.map(item => (
          <QueueRow key={item.id} item={item} />
        ))}
        {shown.length === 0 && (
          <Text tone="secondary">
            {t(hasMore ? 'findingNext' : 'nothingNext')}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 320 },
  content: {
    paddingVertical: SECTION_GAP + 8,
    paddingLeft: 12,
    paddingRight: BAR.inset,
  },
  source: { marginBottom: 10 },
});
