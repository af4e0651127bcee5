import { useSyncExternalStore } from 'react';
import { PixelRatio } from 'react-native';
import { useListener } from './useServices.js';
import { useStore } from './useStore.js';

/** Where to load a cover drawn `size` points wide: the device if it is downloaded, else the server. Null without one. */
export function useArtworkUrl(artworkUrl, size) {
  const { api, session, downloads } = useListener();
  const sizePx = size * Math.min(PixelRatio.get(), 2);
  const onDevice = useSyncExternalStore(downloads.covers.subscribe, () =>
    downloads.covers.urlOf(artworkUrl, sizePx),
  );
  // The URL holds the session's media key, which is renewed now and then.
  const onServer = useStore(session, () => api.artworkUrl(artworkUrl, sizePx));
  return onDevice === undefined ? onServer : onDevice;
}
