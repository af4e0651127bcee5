import { memo } from 'react';
import { useLink } from '../../../hooks/useLink.js';
import { useServices } from '../../../hooks/useServices.js';
import { SelectableTile } from '../../selection/SelectableTile.jsx';

export const AlbumTile = memo(function AlbumTile({
  album,
  index,
  size,
  caption = album.artistName,
}) {
  const { sheets } = useServices();
  return (
    <SelectableTile
      item={album}
      index={index}
      title={album.title}
      caption={caption}
      artworkUrl={album.artworkUrl}
      size={size}
      {...useLink('Album', { id: album.id })}
      onLongPress={() => sheets.open('actions', { album })}
    />
  );
});
