import { commonFields, loaderOf, markFields, toArtistLink } from './fields.js';
import { findArtistRows } from './itemQueries.js';

const toArtist = artist => ({
  ...toArtistLink(artist),
  albumCount: artist.albumCount,
  roles: artist.isAlbumArtist ? ['artist', 'albumartist'] : ['artist'],
  ...commonFields(artist),
});

const toArtistDirectory = artist => ({
  ...toArtistLink(artist),
  ...markFields(artist),
});

export const loadArtists = loaderOf(findArtistRows, toArtist);
export const loadArtistDirectories = loaderOf(
  findArtistRows,
  toArtistDirectory,
);
