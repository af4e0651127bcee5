import orderBy from 'lodash/orderBy.js';
import { nameKey } from './downloadedLists.js';
import { firstYear } from './releases.js';

const mostFirst = value => -(value || 0);
const newestFirst = time => mostFirst(Date.parse(time));

const SORT_KEYS = {
  title: track => nameKey(track.title),
  trackArtist: track => nameKey(track.artistName),
  album: track => nameKey(track.albumTitle),
  year: track => mostFirst(firstYear(track)),
  added: track => newestFirst(track.addedAt),
  time: track => newestFirst(track.playedAt),
  length: track => mostFirst(track.durationMs),
  played: (track, marks) => newestFirst(marks.lastPlayedAt.get(track)),
  plays: (track, marks) => mostFirst(marks.playCount.get(track)),
  rating: (track, marks) => mostFirst(marks.rating.get(track)),
};

/** `own` is the order that an album, a playlist or a search came in. */
export const LOADED_SORTS = ['own', ...Object.keys(SORT_KEYS)];

/** Sorts tracks that are all on this device. Equals keep their own order. */
export function sortTracks(tracks, { sort, reverse }, marks) {
  if (sort === 'own') {
    return reverse ? [...tracks].reverse() : tracks;
  }
  const keyOf = track => SORT_KEYS[sort](track, marks.track);
  return orderBy(tracks, keyOf, reverse ? 'desc' : 'asc');
}
