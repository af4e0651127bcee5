import { memo } from 'react';
import { useLink } from '../../hooks/useLink.js';
import { useServices } from '../../hooks/useServices.js';
import { Tile } from './Tile.jsx';

export const AlbumTile = memo(function AlbumTile({
  album,
  size,
  caption = album.artistName,
}) {
  const { sheets } = useServices();
  return (
    <Tile
      title={album.title}
      caption={caption}
      artworkUrl={album.artworkUrl}
      size={size}
      {...useLink('Album', { id: album.id })}
      onLongPress={() => sheets.open('actions', { album })}
    />
  );
});
