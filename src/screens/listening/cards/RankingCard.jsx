import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RankedRow } from '../RankedRow.jsx';
import { FigureCard } from './FigureCard.jsx';

export function RankingCard({ list, figures, onSeeAll }) {
  const { t } = useTranslation('listening');
  const entries = figures[list];
  return (
    <FigureCard title={t(`rankings.${list}`)} width={280} onSeeAll={onSeeAll}>
      <View style={styles.rows}>
        {entries.map((_, place) => (
          <RankedRow
            key={place}
            list={list}
            entries={entries}
            place={place}
            coverSize={40}
            action={null}
          />
        ))}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -7 } });
