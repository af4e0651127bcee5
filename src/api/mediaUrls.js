import { ARTWORK_SIZES } from '../../protocol/library.js';
import { apiUrl } from './client.js';

/** URLs for players and images, which cannot send a header. They carry the media key, never the token. */
export function createMediaUrls(serverUrl, session) {
  const mediaUrl = (path, query) =>
    apiUrl(serverUrl, path, { ...query, key: session.get().mediaKey });

  /** Takes an `artworkUrl` from the server, which may have been saved under an earlier address. */
  function artworkUrl(given, sizePx) {
    if (!given) {
      return null;
    }
    const [path, search] = given.split('/api').pop().split('?');
    const size =
      ARTWORK_SIZES.find(each => each >= sizePx) ?? ARTWORK_SIZES.at(-1);
    return mediaUrl(path, { v: new URLSearchParams(search).get('v'), size });
  }

  return { mediaUrl, artworkUrl };
}
