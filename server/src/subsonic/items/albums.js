import upperFirst from 'lodash/upperFirst.js';
import { countEach } from '../../scanner/names.js';
import { writeId } from '../ids.js';
import {
  commonFields,
  genreFields,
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

const commonestFirst = lists =>
  [...countEach(lists?.flat() ?? [])]
    .sort(
      ([one, oneCount], [other, otherCount]) =>
        otherCount - oneCount || one.localeCompare(other),
    )
    .map(([name]) => name);

const albumFields = album => ({
  id: writeId('album', album.id),
  artist: album.artistName,
  artistId: writeId('artist', album.artistId),
  artists: album.artists.map(toArtistLink),
  displayArtist: album.artistName,
  duration: toSeconds(album.durationMs),
  year: album.originalYear ?? album.year,
  moods: commonestFirst(album.moods),
  ...genreFields(commonestFirst(album.genres)),
  ...commonFields(album),
});

function toAlbum(album) {
  const types = new Set([...album.taggedReleaseTypes, album.releaseType]);
  return {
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
    ...albumFields(album),
  };
}

const toAlbumDirectory = album => ({
  parent: writeId('artist', album.artistId),
  isDir: true,
  mediaType: 'album',
  title: album.title,
  album: album.title,
  ...albumFields(album),
});

export const loadAlbums = loaderOf(findAlbumRows, toAlbum);
export const loadAlbumDirectories = loaderOf(findAlbumRows, toAlbumDirectory);
