import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../../hooks/useLink.js';
import { useServices } from '../../../hooks/useServices.js';
import { Tile } from './Tile.jsx';

export const ArtistTile = memo(function ArtistTile({ artist, size }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  return (
    <Tile
      round
      title={artist.name}
      caption={t('count.tracks', { count: artist.trackCount })}
      artworkUrl={artist.artworkUrl}
      artworkUrls={artist.artworkUrls}
      size={size}
      {...useLink('Artist', { id: artist.id })}
      onLongPress={() => sheets.open('actions', { artist })}
    />
  );
});
