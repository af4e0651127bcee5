import { crc32 } from 'node:zlib';
import { withoutExtension } from '../../files/fileKinds.js';
import { nameKey } from '../names.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import { isCoverFolder } from '../walk/folderNames.js';

const USUAL_NAMES = [/^cover$/, /^front$/, /^folder$/, /^album ?(art)?$/];
const LIKELY_NAMES = [/front/, /cover|folder|sleeve/, /^albumart.*large$/];
const BOTH_SIDES = /front[\W_]+(and )?back/;
const OTHER_SIDES =
  /(?<![a-z])(back|rear|inlay|inside|tray|spine|booklet|artist|fanart|backdrop|banner|logo|spectr[a-z]+)(?![a-z])|^(cd|dis[ck])(art)?[ _]?\d*$/;

function picturesNear(directory, tracks) {
  const subfolders = new Set(tracks.map(({ file }) => parentOf(file.name)));
  // Above "Title (Disc 1)" may lie the artist's folder, with the artist's picture.
  const isHome = tracks[0].home === directory.path;
  const isBeside = subfolder =>
    subfolders.has(subfolder) || (isHome && subfolder === '');
  const isNear = subfolder =>
    isBeside(subfolder) ||
    (isCoverFolder(nameOf(subfolder)) && isBeside(parentOf(subfolder)));
  const [nearest] = subfolders.size === 1 ? subfolders : [''];
  const isNearest = ({ name }) => parentOf(name) === nearest;
  return directory.pictures
    .filter(({ name }) => isNear(parentOf(name)))
    .sort((one, other) => isNearest(other) - isNearest(one))
    .map(file => ({
      file,
      stem: nameKey(withoutExtension(nameOf(file.name))),
    }));
}

const firstNamed = (pictures, patterns) =>
  patterns
    .map(pattern => pictures.find(({ stem }) => pattern.test(stem)))
    .find(Boolean);

function likeliest(pictures, { title, fillsFolder }) {
  const titleKey = nameKey(title);
  const fronts = pictures.filter(
    ({ stem }) =>
      !OTHER_SIDES.test(stem.replace(titleKey, '').replace(BOTH_SIDES, '')),
  );
  const namesake = fronts.find(
    ({ stem }) => stem === titleKey || stem.endsWith(` - ${titleKey}`),
  );
  return fillsFolder
    ? (firstNamed(fronts, LIKELY_NAMES) ?? namesake ?? fronts[0])
    : namesake;
}

export const pictureFile = (directory, { name, stamp }) => ({
  path: childPath(directory.path, name),
  embedded: false,
  revision: crc32(name + stamp).toString(36),
});

/**
 * An album's `{ path, embedded, revision }`: a picture with a usual name, the
 * one inside a track, or the likeliest other. "cover.jpg" in a folder of
 * several albums belongs only to one that fills most of it.
 */
export function chooseCover(directory, album) {
  const pictures = picturesNear(directory, album.tracks);
  const named = album.fillsFolder && firstNamed(pictures, USUAL_NAMES);
  const holder = album.tracks.find(({ file }) => file.reading.picture);
  if (holder && !named) {
    const revision = holder.file.reading.picture;
    return { path: holder.path, embedded: true, revision };
  }
  const file = (named || likeliest(pictures, album))?.file;
  return file && pictureFile(directory, file);
}
