import upperFirst from 'lodash/upperFirst.js';
import { writeId } from '../ids.js';
import {
  commonFields,
  loaderOf,
  toArtistLink,
  toNamed,
  toSeconds,
} from './fields.js';
import { findAlbumRows } from './itemQueries.js';

function toItemDate(date) {
  const [year, month, day] = date ? String(date).split('-').map(Number) : [];
  return { year, month, day };
}

// As MusicBrainz spells them.
const toReleaseType = type => (type === 'ep' ? 'EP' : upperFirst(type));

const albumFields = album => ({
  id: writeId('album', album.id),
  artist: album.artistName,
  artistId: writeId('artist', album.artistId),
  artists: album.artists.map(toArtistLink),
  displayArtist: album.artistName,
  duration: toSeconds(album.durationMs),
  year: album.originalYear ?? album.year,
  genre: album.genres[0],
  genres: album.genres.map(toNamed),
  moods: album.moods,
  ...commonFields(album),
});

function toAlbum(album) {
  const types = new Set([...album.taggedReleaseTypes, album.releaseType]);
  return {
    ...albumFields(album),
    name: album.title,
    version: album.edition ?? '',
    songCount: album.trackCount,
    recordLabels: album.labels.map(toNamed),
    releaseTypes: [...types].map(toReleaseType),
    isCompilation: types.has('compilation'),
    releaseDate: toItemDate(album.date ?? album.year),
    originalReleaseDate: toItemDate(album.originalDate),
    discTitles: album.discSubtitles.map(({ number, subtitle }) => ({
      disc: number,
      title: subtitle,
    })),
  };
}

const toAlbumDirectory = album => ({
  ...albumFields(album),
  parent: writeId('artist', album.artistId),
  isDir: true,
  mediaType: 'album',
  title: album.title,
  album: album.title,
});

export const loadAlbums = loaderOf(findAlbumRows, toAlbum);
export const loadAlbumDirectories = loaderOf(findAlbumRows, toAlbumDirectory);
