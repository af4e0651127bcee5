import { Mosaic } from '../ui/Mosaic.jsx';

export const PlaylistCover = ({ playlist: { name, artworkUrls }, ...look }) => (
  <Mosaic name={name} artworkUrls={artworkUrls} {...look} />
);
