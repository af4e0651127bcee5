import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { RELEASE_TYPES } from '../../protocol/library.js';

/** When an album or a track first came out. */
export const firstYear = ({ originalYear, year }) => originalYear ?? year;

/** How an artist's page groups their releases, in order. */
export const SHELVES = [...RELEASE_TYPES, 'appearance'];

/** In place of a shelf: all but their appearances. */
export const OWN_RELEASES = 'own';

// Downloads know only an album's first artist, and not its type.
export const isOwnRelease = (album, artistId) =>
  album.own ?? album.artistId === artistId;

export const shelfOf = (album, artistId) =>
  isOwnRelease(album, artistId) ? (album.releaseType ?? 'album') : 'appearance';

/** The options by which the list of an artist's albums holds just one shelf. */
export const filterOfShelf = shelf =>
  shelf && {
    own: shelf !== 'appearance',
    ...(RELEASE_TYPES.includes(shelf) && { releaseType: shelf }),
  };

/** The genres of some tracks, the commonest first. */
export function mainGenres(tracks) {
  const tagged = tracks.flatMap(track => track.genres);
  const counts = countBy(tagged);
  return sortBy(uniq(tagged), genre => -counts[genre]);
}
