import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { namesNobody } from '../../../protocol/library.js';
import { AlbumShelf } from '../../components/library/tiles/AlbumShelf.jsx';
import { ArtistTile } from '../../components/library/tiles/ArtistTile.jsx';
import { describeEdition } from '../../components/library/facts.js';
import { Shelf, useShelfFit } from '../../components/library/tiles/Shelf.jsx';
import { TILE_GAP } from '../../components/library/tiles/Tile.jsx';
import { useLibraryQuery } from '../../components/library/useLibrary.js';
import { useLayout } from '../../hooks/useLayout.js';
import { shelfOf, SHELVES } from '../../library/releases.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { TopTracks } from './TopTracks.jsx';

const TILE = { shareOfPage: 0.105, min: 136, max: 220 };
// A longer shelf starts a new line rather than show fewer.
const TILES_WANTED = 4;

function useSoundAlikes({ id, name }) {
  return useLibraryQuery({
    key: ['sound-alikes', id],
    ask: (source, signal) => source.soundAlikes(id, signal),
    enabled: !namesNobody(name),
    meta: { changesWith: ['library'] },
  }).data;
}

function SoundAlikes({ artists, minTileSize }) {
  const { t } = useTranslation('library');
  const fit = useShelfFit(minTileSize);
  return (
    <Shelf title={t('soundsLike')} fit={fit}>
      {artists.slice(0, fit.columns).map(artist => (
        <ArtistTile key={artist.id} artist={artist} size={fit.size} />
      ))}
    </Shelf>
  );
}

/**
 * All below an artist's name. On a wide page, short sections share a line. Those who sound alike
 * take longest to find, so they come last, where their arrival moves nothing.
 */
export function ArtistSections({ artist, topTracks, pageWidth }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { wide } = useLayout();
  const { id, albums } = artist;
  const alike = useSoundAlikes(artist);
  const byShelf = useMemo(
    () => groupBy(albums, album => shelfOf(album, id)),
    [albums, id],
  );
  const tileSize = Math.round(
    clamp(pageWidth * TILE.shareOfPage, TILE.min, TILE.max),
  );
  const widthOf = tiles => tiles * (tileSize + TILE_GAP) - TILE_GAP;
  const roomFor = (tiles, upTo = tiles) =>
    wide &&
    // One tile is left to itself, since its heading may be wider.
    tiles > 1 && {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: widthOf(Math.min(tiles, TILES_WANTED)),
      maxWidth: widthOf(upTo),
    };
  return (
    <View style={[styles.sections, wide && styles.sharingLines]}>
      <View style={roomFor(3, 4)}>
        <TopTracks artist={artist} query={topTracks} />
      </View>
      {SHELVES.filter(shelf => byShelf[shelf]).map(shelf => (
        <View key={shelf} style={roomFor(byShelf[shelf].length)}>
          <AlbumShelf
            title={t(`releases.${shelf}`)}
            count={byShelf[shelf].length}
            albums={byShelf[shelf]}
            minTileSize={tileSize}
            captionOf={shelf === 'appearance' ? undefined : describeEdition}
            onSeeAll={() => navigation.navigate('ArtistAlbums', { id, shelf })}
          />
        </View>
      ))}
      {alike?.length > 0 && (
        <View style={styles.ownLine}>
          <SoundAlikes artists={alike} minTileSize={tileSize} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { paddingTop: 14, rowGap: SECTION_GAP },
  ownLine: { width: '100%' },
  sharingLines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 44 },
});
