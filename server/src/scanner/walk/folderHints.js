import { childPath, nameOf } from '../storedPaths.js';
import { isShelf } from './folderNames.js';

const FOLDERS_CHECKED = 3;
const TWO_NAMES = /^(?![([]?\d{4})(.+?)[ _][-–][ _]/;
const STARTS_WITH_YEAR = /^[([]?(19|20)\d\d(?!\d)/;
const YEAR_ALONE = /^\d{4}$/;
const YEAR_AND_WORDS = /^\d{4}[ _]\p{L}/u;
const YEAR_AND_ONE_DASH = /^\d{4}[ _][-–][ _](?!.*[ _][-–][ _])/;

/**
 * What the folders beside each of a directory's folders tell of its name:
 * - `inSubtitledAlbum`: "A - B" names no artist, since the albums beside it name none.
 * - `undatedNames`: "2001 Nights" or "1975" is a name, since the folders beside it are not dated.
 */
export function hintsFor({ path, hints: inherited }, names, { isAlbum }) {
  const parent = nameOf(path);
  const isPlain = name => (TWO_NAMES.exec(name)?.[1] ?? parent) === parent;
  const albumsAmong = some =>
    some.slice(0, FOLDERS_CHECKED).map(name => isAlbum(childPath(path, name)));

  const plain = names.filter(isPlain);
  const haveSubtitles =
    path !== '' &&
    plain.length < names.length &&
    plain.length >= names.length / 2 &&
    albumsAmong(plain).every(Boolean);

  const datedCount = names.filter(name => STARTS_WITH_YEAR.test(name)).length;
  const undated = names.filter(
    name => !STARTS_WITH_YEAR.test(name) && !isShelf(name),
  );
  function isNoDate(name) {
    if (YEAR_ALONE.test(name)) {
      const areFew = datedCount <= (undated.length + 1) / 2;
      return areFew && !albumsAmong(undated).every(Boolean);
    }
    if (datedCount !== 1) {
      return false;
    }
    return YEAR_AND_ONE_DASH.test(name)
      ? undated.length > 1 && plain.length - 1 <= undated.length / 4
      : undated.length > 0 && YEAR_AND_WORDS.test(name);
  }

  return names.map(name => {
    const above = inherited?.undatedNames;
    const undatedNames = isNoDate(name) ? [...(above ?? []), name] : above;
    const inSubtitledAlbum = (haveSubtitles && !isPlain(name)) || undefined;
    return (
      (undatedNames ?? inSubtitledAlbum) && { undatedNames, inSubtitledAlbum }
    );
  });
}
