import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { MOSAIC_COVERS } from '../../protocol/browsing.js';
import { shuffleRank } from '../../protocol/shuffle.js';
import { sortKey } from '../../protocol/textKeys.js';
import { firstYear } from './releases.js';

export const nameKey = memoize(sortKey);
const ownName = item => nameKey(item.title ?? item.name);
const albumTitle = item => nameKey(item.albumTitle ?? item.title);
const albumArtist = item => nameKey(item.albumArtistName ?? item.artistName);
const IN_ALBUM = ['albumId', 'albumPosition'];

const ORDERS = {
  title: [ownName],
  name: [ownName],
  // Liked tracks are handed over in this order.
  liked: [() => 0],
  artist: [albumArtist, item => firstYear(item) ?? 0, ...IN_ALBUM],
  album: [albumTitle, ...IN_ALBUM],
  year: [item => -firstYear(item), albumTitle, ...IN_ALBUM],
  length: [item => -item.durationMs],
  size: [item => -item.trackCount, ownName],
};
export const hasOrder = sort => sort in ORDERS;
/** A queue that was playing by the server's dates or counts goes on by name. */
export const orderOf = sort => ORDERS[sort] ?? [ownName];

const creditsOf = track =>
  track.credits ??
  uniqBy(
    [
      { id: track.albumArtistId, name: track.albumArtistName },
      { id: track.artistId, name: track.artistName },
    ],
    'id',
  );

const coversOf = items =>
  uniq(items.flatMap(item => item.artworkUrl ?? [])).slice(0, MOSAIC_COVERS);

const GROUP_INTO = {
  tracks: tracks => tracks,
  albums: tracks =>
    uniqBy(tracks, 'albumId').map(track => ({
      id: track.albumId,
      title: track.albumTitle,
      artistId: track.albumArtistId,
      artistName: track.albumArtistName,
      year: track.year,
      originalYear: track.originalYear,
      artworkUrl: track.artworkUrl,
    })),
  artists(tracks) {
    const credits = tracks.flatMap(track =>
      creditsOf(track).map(artist => ({
        ...artist,
        artworkUrl: track.artworkUrl,
      })),
    );
    return Object.values(groupBy(credits, 'id')).map(own => ({
      ...own[0],
      trackCount: own.length,
      artworkUrls: coversOf(own),
    }));
  },
  genres(tracks) {
    const tagged = tracks.flatMap(({ genres, artworkUrl }) =>
      genres.map(name => ({ name, artworkUrl })),
    );
    return Object.entries(groupBy(tagged, 'name')).map(([name, own]) => ({
      name,
      trackCount: own.length,
      artworkUrls: coversOf(own),
    }));
  },
};

/** The list of `kind` that these tracks make, filtered and sorted as the server would. */
export function listOf(
  kind,
  tracks,
  { sort, reverse, seed, genre, artistId, own } = {},
) {
  const passing = tracks.filter(
    track =>
      (!genre || track.genres.includes(genre)) &&
      (!artistId || creditsOf(track).some(({ id }) => id === artistId)) &&
      (own === undefined || own === (track.albumArtistId === artistId)),
  );
  const keys =
    sort === 'shuffle' ? [({ id }) => shuffleRank(id, seed)] : orderOf(sort);
  const items = GROUP_INTO[kind](passing);
  // An album plays from its first track, whichever way the list runs.
  const turned = keys.map(key => (key === 'albumPosition' ? 'asc' : 'desc'));
  return reverse ? orderBy(items.reverse(), keys, turned) : sortBy(items, keys);
}
