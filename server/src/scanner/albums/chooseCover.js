import { crc32 } from 'node:zlib';
import { withoutExtension } from '../../files/fileKinds.js';
import { isLoose } from '../../tags/placeholders.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import {
  likeliestFront,
  namedAfter,
  withUsualName,
} from '../walk/coverNames.js';
import { isCoverFolder } from '../walk/folderNames.js';

const liesIn = (subfolder, isWanted) =>
  isWanted(subfolder) ||
  (isCoverFolder(nameOf(subfolder)) && isWanted(parentOf(subfolder)));

function picturesNear(directory, { tracks, albumFolder }) {
  const subfolders = new Set(tracks.map(({ file }) => parentOf(file.name)));
  // Above "Title (Disc 1)" may lie the artist's folder, with the artist's picture.
  const [{ isAtHome }] = tracks;
  const isBeside = subfolder =>
    subfolders.has(subfolder) ||
    (isAtHome && (subfolder === '' || (subfolder === '..' && albumFolder)));
  const [nearest] = subfolders.size === 1 ? subfolders : [''];
  const isNearest = ({ name }) => parentOf(name) === nearest;
  return directory.pictures
    .filter(({ name }) => liesIn(parentOf(name), isBeside))
    .sort((one, other) => isNearest(other) - isNearest(one));
}

export const pictureFile = (directory, { name, stamp }) => ({
  path: childPath(directory.path, name),
  embedded: false,
  revision: crc32(name + stamp).toString(36),
});

const pictureInside = ({ path, file: { reading } }) =>
  reading.picture
    ? { path, embedded: true, revision: reading.picture }
    : undefined;

const haveSeveralArtists = tracks =>
  tracks.some(({ artist }) => artist.key !== tracks[0].artist.key);

/**
 * Songs that only share a folder each get the picture inside them, or the one named like
 * them, as their own `cover`. Gives the picture files that are taken in this way.
 */
function giveOwnCovers(directory, tracks, pictures) {
  const areAllRead = tracks.every(({ file }) => file.reading.picture);
  const songs =
    areAllRead && haveSeveralArtists(tracks)
      ? tracks
      : tracks.filter(({ file }) => isLoose(file.reading.tags));
  if (songs.length === 0) {
    return [];
  }
  const stemOf = ({ name }) => withoutExtension(name);
  const byStem = new Map(pictures.map(file => [stemOf(file), file]));
  const files = songs.map(({ file }) => byStem.get(stemOf(file)));
  const covers = songs.map(
    (song, at) =>
      pictureInside(song) ?? (files[at] && pictureFile(directory, files[at])),
  );
  if (covers.every(cover => cover?.revision === covers[0]?.revision)) {
    return [];
  }
  songs.forEach((song, at) => (song.cover = covers[at]));
  return files;
}

/**
 * An album's `{ path, embedded, revision }`: a picture with a usual name, the
 * one inside a track, or the likeliest other. "cover.jpg" in a folder of
 * several albums belongs only to one that fills most of it.
 */
export function chooseCover(directory, album) {
  const { title, tracks, fillsFolder } = album;
  const near = picturesNear(directory, album);
  const taken = new Set(giveOwnCovers(directory, tracks, near));
  // A song without a picture shows its album's, which must not be a stranger's.
  const mayBorrow =
    tracks.every(({ cover, file }) => cover || file.reading.tags.album) ||
    !haveSeveralArtists(tracks);
  const pictures = near.filter(file => mayBorrow || !taken.has(file));
  const named = fillsFolder && withUsualName(pictures);
  const holder = tracks.find(
    ({ cover, file }) => file.reading.picture && (mayBorrow || !cover),
  );
  if (holder && !named) {
    return pictureInside(holder);
  }
  const file =
    named || (fillsFolder ? likeliestFront : namedAfter)(pictures, title);
  return file && pictureFile(directory, file);
}
