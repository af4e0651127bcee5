import { downloadedLibrary } from '../../src/library/downloadedLibrary.js';
import { createStore } from '../../src/storage/store.js';

/** A library that holds exactly these tracks. */
export const libraryOf = (tracks, { waveTracks = [], likedIds } = {}) =>
  downloadedLibrary({
    downloads: {
      tracks: createStore(tracks),
      playable: createStore([...tracks, ...waveTracks]),
      collectionOf: () => likedIds && { trackIds: likedIds },
    },
    marks: {
      track: {
        liked: { get: track => track.liked },
        rating: { get: track => track.rating },
      },
    },
  });
