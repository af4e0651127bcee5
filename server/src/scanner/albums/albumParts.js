import { hash } from 'node:crypto';
import once from 'lodash/once.js';
import {
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  VARIOUS_ARTISTS,
} from '../../../../protocol/library.js';
import { groupBy } from '../../groupBy.js';
import { countEach, nameKey, usual } from '../names.js';
import { parentOf } from '../storedPaths.js';
import { chooseCover } from './chooseCover.js';
import { soloCredit, wholeCredit } from './credits.js';
import { describeTracks } from './describeTracks.js';
import { withCopies, withoutCopies } from './formatCopies.js';
import { albumFolderAbove, baseTitleKey } from './furtherDiscs.js';
import { formOneRun, haveOwnSlots } from './playOrder.js';

const PARTNER = /, | (?:[&+x]|and|with|vs\.?) /;

const groups = (tracks, keyOf) => [...groupBy(tracks, keyOf).values()];
const ownerOf = track => track.albumArtist ?? track.artist;
const albumArtistCount = tracks =>
  countEach(tracks.map(({ albumArtist }) => albumArtist?.key)).size;

// A track that only lacks its album tag joins the one album around it.
function byTitle(tracks) {
  const titles = groupBy(tracks, ({ albumTitle }) => nameKey(albumTitle ?? ''));
  const untitled = titles.get('');
  if (titles.size !== 2 || !untitled || untitled.length > tracks.length / 2) {
    return [...titles.values()];
  }
  const artists = new Set(
    tracks.filter(track => track.albumTitle).map(track => ownerOf(track)?.key),
  );
  return groups(
    tracks,
    track => !ownerOf(track) || artists.has(ownerOf(track).key),
  );
}

/** Whether namesake tracks by several artists are one album, or each artist's own. */
function areOneAlbum(tracks, artistCount, fillsFolder) {
  if (formOneRun(tracks)) {
    return true;
  }
  const isFlagged = tracks.every(({ compilation }) => compilation);
  const albumArtists = albumArtistCount(tracks);
  if (haveOwnSlots(tracks)) {
    return (
      isFlagged || albumArtists === 1 || (albumArtists === 0 && fillsFolder)
    );
  }
  // The numbers of a sampler repeat when its discs were ripped into one folder.
  const isSampler = artistCount > Math.max(2, tracks.length / 2);
  return albumArtists <= 1 && isSampler && (isFlagged || fillsFolder);
}

// Years never split an album, unless each of them has a whole run of track numbers.
function byRelease(tracks) {
  const years = groups(tracks, ({ year }) => year);
  const areReleases =
    years.length > 1 && !haveOwnSlots(tracks) && years.every(formOneRun);
  return areReleases && years.every(({ length }) => length > 1)
    ? years
    : [tracks];
}

// Some tracks may list a credit's artists, or have their ids, and others not.
const detailOf = ({ artists }) => artists.length + (artists[0].mbid ? 0.5 : 0);

function usualCredit(credits) {
  const text = usual(credits.map(credit => credit?.text));
  return credits
    .filter(credit => credit?.text === text)
    .sort((one, other) => detailOf(other) - detailOf(one))[0];
}

function albumArtistOf(tracks) {
  if (albumArtistCount(tracks) === 1) {
    return usualCredit(tracks.map(({ albumArtist }) => albumArtist));
  }
  const credits = tracks.map(ownerOf).filter(Boolean);
  if (credits.length === 0) {
    return wholeCredit(tracks[0].folderNames.artist ?? UNKNOWN_ARTIST);
  }
  // "Ash & Elm" counts for Ash where Ash also plays alone.
  const keys = new Set(credits.map(({ key }) => key));
  function leaderOf({ key }) {
    const [first] = key.split(PARTNER);
    return keys.has(first) ? first : key;
  }
  const leadKey = usual(credits.map(leaderOf));
  const lead = credits.filter(credit => leaderOf(credit) === leadKey);
  const alone = lead.filter(({ key }) => key === leadKey);
  const isTheirs = tracks.some(({ compilation }) => compilation)
    ? lead.length === credits.length && lead.length > 1
    : lead.length > credits.length / 2;
  return isTheirs
    ? usualCredit(alone.map(({ artists }) => soloCredit(artists[0])))
    : wholeCredit(VARIOUS_ARTISTS);
}

function withSettledPlaces(tracks) {
  const discCount = discOf =>
    new Set(tracks.map(track => discOf(track) ?? 1)).size;
  // Discs ripped one at a time are often all tagged as the first.
  const namesWin =
    discCount(({ namedDisc, disc }) => namedDisc ?? disc) >
    discCount(({ disc }) => disc);
  for (const track of tracks) {
    track.disc = namesWin
      ? (track.namedDisc ?? track.disc ?? 1)
      : (track.disc ?? track.namedDisc);
  }
  // The letter of a file "B2 Title" or a number "2B" is a side where all have one and numbers repeat.
  if (tracks.every(({ namedSide }) => namedSide) && !haveOwnSlots(tracks)) {
    tracks.forEach(track => (track.side = track.namedSide));
  }
  return tracks;
}

function createPart(directory, tracks, fillsFolder) {
  const [{ home, folderNames }] = tracks;
  const taggedTitle = usual(tracks.map(({ albumTitle }) => albumTitle));
  const title = taggedTitle ?? folderNames.album ?? UNKNOWN_ALBUM;
  const artist = albumArtistOf(tracks);
  const stranger =
    artist.text === VARIOUS_ARTISTS ? wholeCredit(UNKNOWN_ARTIST) : artist;
  for (const track of tracks) {
    track.artist ??= stranger;
    if (nameKey(track.artist.text) === nameKey(artist.text)) {
      track.artist = { ...track.artist, text: artist.text };
    }
    track.albumTitle = title;
  }
  // An album that only its folder names goes on only in the folders beside it.
  const shelf = taggedTitle ? '' : `/${folderNames.shelf}`;
  const identity = [artist.key, baseTitleKey(title), shelf];
  const part = {
    key: hash('md5', [directory.folder.id, ...identity].join('\n'), 'base64'),
    title,
    artist,
    year: usual(tracks.map(({ year }) => year)),
    albumFolder: taggedTitle && albumFolderAbove(home, { title, artist }),
    tracks: withCopies(tracks),
  };
  return { ...part, cover: chooseCover(directory, { ...part, fillsFolder }) };
}

/** Sorts a directory's tracks into albums, each of which may go on in other directories. */
export function albumParts(directory) {
  const all = withoutCopies(describeTracks(directory));
  const folderSizes = countEach(all.map(({ path }) => `/${parentOf(path)}`));
  function fillsFolder(tracks) {
    const folders = new Set(tracks.map(({ path }) => `/${parentOf(path)}`));
    const room = [...folders].reduce((sum, at) => sum + folderSizes.get(at), 0);
    return tracks.length > room / 2;
  }
  // "Title" and "Title (Bonus Disc)" may fill a folder between them.
  const baseOf = track =>
    `${track.home}\n${ownerOf(track)?.key}\n${baseTitleKey(track.albumTitle ?? '')}`;
  const byBase = once(() => groupBy(all, baseOf));
  const ownsPictures = tracks =>
    fillsFolder(tracks) ||
    fillsFolder(
      (tracks[0].albumTitle && byBase().get(baseOf(tracks[0]))) || [],
    );
  function byArtist(tracks) {
    const owners = groups(tracks, track => ownerOf(track)?.key);
    const isWhole =
      owners.length === 1 ||
      areOneAlbum(tracks, owners.length, fillsFolder(tracks));
    return isWhole ? [tracks] : owners;
  }
  const place = {
    folder: directory.folder,
    path: directory.path,
    pictures: directory.files.filter(({ reading }) => reading?.isPicture),
  };
  return groups(all, ({ home }) => home)
    .flatMap(byTitle)
    .map(withSettledPlaces)
    .flatMap(byArtist)
    .flatMap(byRelease)
    .map(tracks => createPart(place, tracks, ownsPictures(tracks)));
}

/** The tracks of a directory that has its `parts`. */
export const tracksIn = ({ parts }) => parts.flatMap(({ tracks }) => tracks);
