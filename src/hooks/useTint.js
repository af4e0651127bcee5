import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { fetchArtworkColour } from '../api/artwork.js';
import { useTheme } from '../theme/theme.js';
import { tintOf } from '../theme/tint.js';
import { useListener, useOnline } from './useServices.js';

/** A ground in a picture's main colour, as `#RRGGBB`: see theme/tint.js. Null until that is known, and without a picture. */
export function useTint(artworkUrl) {
  const { api, downloads } = useListener();
  const theme = useTheme();
  const online = useOnline();
  const stored = useSyncExternalStore(downloads.covers.subscribe, () =>
    downloads.covers.colourOf(artworkUrl),
  );
  const fetched = useQuery({
    queryKey: ['artwork-colour', artworkUrl],
    queryFn: ({ signal }) => fetchArtworkColour(api, artworkUrl, signal),
    enabled: Boolean(artworkUrl) && !stored && online,
    // The URL changes with the picture.
    staleTime: Infinity,
  }).data;
  const colour = stored ?? fetched;
  return useMemo(
    () => (colour ? tintOf(colour, theme) : null),
    [colour, theme],
  );
}
