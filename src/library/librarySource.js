import { downloadedLibrary } from './downloadedLibrary.js';
import { serverLibrary } from './libraryApi.js';

/** Where the library is read from: a store of the server or, while that does not answer, the downloads. */
export function librarySource({ api, downloads, likes, queryClient }) {
  const named = {
    server: serverLibrary(api),
    downloads: downloadedLibrary({ downloads, likes }),
  };
  const refresh = group =>
    queryClient.invalidateQueries({ queryKey: [group, 'downloads'] });
  downloads.tracks.subscribe(() => ['library', 'listening'].forEach(refresh));
  likes.subscribe(() => refresh('listening'));
  return {
    named,
    get: () => (downloads.fallback.get() ? named.downloads : named.server),
    subscribe: downloads.fallback.subscribe,
  };
}
