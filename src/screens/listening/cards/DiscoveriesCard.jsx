import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlbumTile } from '../../../components/library/tiles/AlbumTile.jsx';
import { fitTiles, TILE_GAP } from '../../../components/library/tiles/Tile.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSize } from '../../../hooks/useSize.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { playsName } from '../words.js';
import { FigureCard } from './FigureCard.jsx';

/** The albums that were heard for the first time. */
export function DiscoveriesCard({ figures: { newAlbums, counts }, onSeeAll }) {
  const { t } = useTranslation('listening');
  const [{ width }, onLayout] = useSize();
  const { columns, size } = fitTiles(width, useLayout().wide ? 112 : 88);
  return (
    <FigureCard
      title={t('rankings.newAlbums')}
      width={newAlbums.length > 2 ? 420 : 220}
      onSeeAll={onSeeAll}
      note={joinFacts(
        t('discoveries.albums', { count: counts.newAlbums }),
        counts.newArtists &&
          t('discoveries.artists', { count: counts.newArtists }),
      )}
    >
      <View onLayout={onLayout} style={styles.tiles}>
        {width > 0 &&
          newAlbums
            .slice(0, columns)
            .map(({ album, plays }) => (
              <AlbumTile
                key={album.id}
                album={album}
                size={size}
                caption={playsName(t, plays)}
              />
            ))}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP },
});
