const FOLDERS_CHECKED = 3;
const TWO_NAMES = /^(?![([]?\d{4})(.+?)[ _][-–][ _]/;

/**
 * Those of a directory's folders "A - B" that are an album and its subtitle, and
 * no artist and album: most folders beside them are albums that name no other artist.
 */
export function subtitledAlbums(parent, names, isAlbum) {
  const isPlain = name => (TWO_NAMES.exec(name)?.[1] ?? parent) === parent;
  const plain = names.filter(isPlain);
  const doubtful = names.filter(name => !isPlain(name));
  const areFew = doubtful.length > 0 && doubtful.length <= plain.length;
  return areFew && plain.slice(0, FOLDERS_CHECKED).every(isAlbum)
    ? doubtful
    : [];
}
