import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { coverArtOf, writeId } from '../ids.js';

/** Apps take a length of 0 for a broken file. */
export const toSeconds = ms =>
  ms > 0 ? Math.max(1, Math.round(ms / 1000)) : 0;

export const toNamed = name => ({ name });

export const genreFields = names => ({
  genre: names[0],
  genres: names.map(toNamed),
});

export const toArtistLink = ({ id, name }) => ({
  id: writeId('artist', id),
  name,
});

export const markFields = ({ likedAt, rating }) => ({
  starred: likedAt,
  userRating: rating && rating / RATING_PER_STAR,
});

/** What songs, albums and artists share. OpenSubsonic's own fields must be sent even when empty. */
export const commonFields = row => ({
  coverArt: coverArtOf(row),
  created: row.addedAt,
  ...markFields(row),
  playCount: row.playCount,
  played: row.lastPlayedAt,
  musicBrainzId: row.musicBrainzId ?? '',
  sortName: row.sortName ?? '',
});

/** Makes `load(db, caller, ids)`, which leaves out what the caller may not see. */
export const loaderOf = (findRows, translate) => async (db, caller, ids) =>
  ids.length > 0 ? (await findRows(db, caller, ids)).map(translate) : [];
