import { findTaggedTracks } from './tagQueries.js';

/** The ratings and play counts that the scanner found in the listener's files. */
export const tagReader = {
  source: 'tags',
  async read({ db, caller, add }) {
    for (const { rating, playCount, ...track } of await findTaggedTracks(
      db,
      caller,
    )) {
      add({ track, rating, playCount });
    }
  },
};
