import { ARTWORK_SIZES } from '../../protocol/library.js';
import { parseArtworkUrl } from './artwork.js';
import { apiUrl } from './client.js';

/** URLs for players and images, which cannot send a header. They carry the media key, never the token. */
export function createMediaUrls(serverUrl, session) {
  const mediaUrl = (path, query) =>
    apiUrl(serverUrl, path, { ...query, key: session.get().mediaKey });

  function artworkUrl(given, sizePx) {
    if (!given) {
      return null;
    }
    const { path, v } = parseArtworkUrl(given);
    const size =
      ARTWORK_SIZES.find(each => each >= sizePx) ?? ARTWORK_SIZES.at(-1);
    return mediaUrl(path, { v, size });
  }

  return { mediaUrl, artworkUrl };
}
