import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AlbumShelf } from '../../components/library/tiles/AlbumShelf.jsx';
import { describeEdition } from '../../components/library/facts.js';
import { OWN_RELEASES } from '../../library/releases.js';

export function MoreByArtist({ album, minTileSize }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { artistId: id, artistName, artists, moreByArtist } = album;
  // Of several artists, it is the first whose releases these are.
  const name = artists?.length > 1 ? artists[0].name : artistName;
  return (
    moreByArtist?.length > 0 && (
      <AlbumShelf
        small
        title={t('moreBy', { name })}
        albums={moreByArtist}
        minTileSize={minTileSize}
        captionOf={describeEdition}
        onSeeAll={() =>
          navigation.navigate('ArtistAlbums', { id, shelf: OWN_RELEASES })
        }
      />
    )
  );
}
