import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tool } from '../../../components/library/ListToolbar.jsx';
import { Card } from '../../../components/ui/Card.jsx';
import { Blank, Loading } from '../../../components/ui/Loading.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { RADIUS } from '../../../theme/metrics.js';

export const CARD_GAP = 16;

// The widths that each row's cards ask for, and its height.
const BLANK_ROWS = [
  [[600, 280], 230],
  [[280, 280, 280], 340],
  [[420, 420], 250],
];

/** Asks for a width, and takes a like share of what its row has left. */
const asking = width => ({ flexBasis: width, flexGrow: width, flexShrink: 1 });

/** Cards side by side, as far as they fit. */
export const CardRow = row => <View style={styles.row} {...row} />;

export function FigureCard({
  title,
  note,
  width,
  tone,
  onSeeAll,
  style,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Card style={[asking(width), useLayout().wide && styles.roomy, style]}>
      <View style={styles.head}>
        <View style={styles.title}>
          <Heading level={2} variant="block" tone={tone}>
            {title}
          </Heading>
          {note && (
            <Text variant="caption" tone="secondary">
              {note}
            </Text>
          )}
        </View>
        {onSeeAll && (
          <View style={styles.seeAll}>
            <Tool
              title={t('seeAll')}
              label={t('seeAllOf', { title })}
              onPress={onSeeAll}
            />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

export const LoadingCards = () => (
  <Loading style={styles.rows}>
    {BLANK_ROWS.map(([widths, height]) => (
      <CardRow key={height}>
        {widths.map((width, place) => (
          <View key={place} style={asking(width)}>
            <Blank height={height} radius={RADIUS.card} />
          </View>
        ))}
      </CardRow>
    ))}
  </Loading>
);

const styles = StyleSheet.create({
  rows: { gap: CARD_GAP },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  roomy: { padding: 20 },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  seeAll: { marginVertical: -11, marginRight: -10 },
});
