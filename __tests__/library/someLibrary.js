import { downloadedLibrary } from '../../src/library/downloadedLibrary.js';
import { createStore } from '../../src/storage/store.js';

/** A library that holds exactly these tracks. */
export const libraryOf = tracks =>
  downloadedLibrary({
    downloads: { tracks: createStore(tracks) },
    likes: { isLiked: track => track.liked },
  });
