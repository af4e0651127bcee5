import { MARKS } from '../../protocol/marks.js';
import { downloadedLibrary } from './downloadedLibrary.js';
import { serverLibrary } from './libraryApi.js';

export const SUBJECT_OF = {
  tracks: 'track',
  albums: 'album',
  artists: 'artist',
};

/** Where the library is read from: a store of the server or, while that does not answer, the downloads. */
export function librarySource({ api, downloads, marks, queryClient }) {
  const server = serverLibrary(api);
  const named = {
    server: {
      ...server,
      one(kind, id, signal) {
        downloads.fallback.noteOpening({ [SUBJECT_OF[kind]]: { id } });
        return server.one(kind, id, signal);
      },
    },
    downloads: downloadedLibrary({ downloads, marks }),
  };
  const refresh = group =>
    queryClient.invalidateQueries({ queryKey: [group, 'downloads'] });
  downloads.tracks.subscribe(() => ['library', 'listening'].forEach(refresh));
  for (const subject of MARKS.liked.subjects) {
    marks[subject].liked.subscribe(() => refresh('listening'));
  }
  return {
    named,
    get: () => (downloads.fallback.get() ? named.downloads : named.server),
    subscribe: downloads.fallback.subscribe,
  };
}
