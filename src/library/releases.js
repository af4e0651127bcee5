import { RELEASE_TYPES } from '../../protocol/library.js';

/** When an album or a track first came out. */
export const firstYear = ({ originalYear, year }) => originalYear ?? year;

/** How an artist's page groups their releases, in order. */
export const SHELVES = [...RELEASE_TYPES, 'appearance'];

// Downloads know only an album's first artist, and not its type.
export const shelfOf = (album, artistId) =>
  (album.own ?? album.artistId === artistId)
    ? (album.releaseType ?? 'album')
    : 'appearance';

export const filterOfShelf = shelf =>
  shelf === 'appearance'
    ? { own: false }
    : shelf && { own: true, releaseType: shelf };
