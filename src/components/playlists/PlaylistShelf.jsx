import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useSize } from '../../hooks/useSize.js';
import { TILE_GAP, fitTiles } from '../library/tiles/Tile.jsx';
import { Card } from '../ui/Card.jsx';
import { Section } from '../ui/Section.jsx';
import { PlaylistRow } from './PlaylistRow.jsx';
import { usePlaylists } from './usePlaylists.js';

const MIN_CARD_WIDTH = 240;
const SWIPED = { columns: 3, size: 256 };
const ROWS = 2;

/** Home's playlists: swiped on a phone, wrapped on a wide screen, and absent while there are none. */
export function PlaylistShelf() {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const { wide, gutter } = useLayout();
  const { data: playlists = [] } = usePlaylists();
  const [{ width }, onLayout] = useSize();
  const { columns, size } =
    wide && width > 0 ? fitTiles(width - 2 * gutter, MIN_CARD_WIDTH) : SWIPED;
  const seeAll = () =>
    navigation.navigate('Tabs', {
      screen: 'Library',
      params: { tab: 'playlists' },
    });
  return (
    playlists.length > 0 && (
      <Section title={t('title')} onSeeAll={seeAll}>
        <ScrollView
          horizontal={!wide}
          onLayout={onLayout}
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -gutter }}
          contentContainerStyle={[
            styles.cards,
            wide && styles.wrapped,
            { paddingHorizontal: gutter },
          ]}
        >
          {playlists.slice(0, columns * ROWS).map(playlist => (
            <Card key={playlist.id} style={[styles.card, { width: size }]}>
              <PlaylistRow playlist={playlist} coverSize={64} />
            </Card>
          ))}
        </ScrollView>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  cards: { gap: TILE_GAP },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { paddingHorizontal: 10, paddingVertical: 3 },
});
