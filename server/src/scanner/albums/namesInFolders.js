import { VARIOUS_ARTISTS } from '../../../../protocol/library.js';
import { extensionOf } from '../../files/fileKinds.js';
import { mentions, nameKey } from '../names.js';
import { isShelf } from '../walk/folderNames.js';
import { creditOf } from './credits.js';
import { aroundDash, readable, withoutPrefixes } from './pathNames.js';

const YEAR = String.raw`(?<year>19\d\d|20[0-3]\d)`;
const DATE = String.raw`${YEAR}(?:[-.]\d\d){0,2}`;
const YEAR_FIRST = [
  String.raw`^[([]${DATE}[)\]](?: [-–])? `,
  String.raw`^${DATE}(?: [-–] |\. |[-. ](?=\p{L}))`,
].map(pattern => new RegExp(pattern, 'u'));
const YEAR_LATER = [
  String.raw` [([]${YEAR}(?:, [^()[\]]*)?[)\]](?=$| [([])`,
  String.raw`(?<!\d{4}) [-–] ${YEAR}$`,
].map(pattern => new RegExp(pattern));
const YEAR_ALONE = new RegExp(`^${YEAR}$`);

const FORMAT = String.raw`flac|alac|mp3|aac|m4a|ogg|vorbis|wav|aiff|wma|wavpack|\d+ ?kbps`;
const DETAIL = String.raw`lossless|320|v0|(?:16|24)(?:[- ]?bits?|-(?:44|48|88|96|176|192))|\d+ ?cds?`;
const FORMAT_ALONE = new RegExp(
  `^(?:${FORMAT})s?(?:[ -](?:${FORMAT}|${DETAIL}))?$`,
  'i',
);
const FORMAT_NOTES = new RegExp(
  String.raw` [([](?!\d{4}, )[^()[\]]*\b(?:${FORMAT}|${DETAIL})\b[^()[\]]*[)\]]| [([](?:opus|ape|wv|dsd)[)\]]| \{[^{}]*\}|(?: -)? (?:${FORMAT})$`,
  'gi',
);

const DISCOGRAPHY = /( [-–])? discography\b.*/i;
// What no artist is called, and what no album is.
const TITLE_START =
  /^(live|\d\d?)$|\b(live (at|in)|hits|best of|anthology|collection|(vol|volume|no)\.? ?\d+)\b|[([][^)\]]*$/i;
const TITLE_END =
  /^(ep|single|live|ost|deluxe|remaster(ed)?|.* (edition|version|soundtrack)|(vol|volume|part)\.? ?[\divx]+|[\d -]{4,})$/i;

const isUndated = (name, { undatedNames = [] }) =>
  undatedNames.some(undated => readable(undated).startsWith(name));

// "1975 Bark (2011)" is a reissue, which "2001 Nights (1998)" cannot be.
const startsWithYear = (name, clues) =>
  YEAR_FIRST.some(pattern => pattern.test(name)) &&
  !isUndated(name, clues) &&
  !(/^\d{4} \p{L}/u.test(name) && yearAtEnd(name) < name.slice(0, 4));

const yearAtEnd = name =>
  YEAR_LATER.map(pattern => pattern.exec(name)?.groups.year).find(Boolean);

function splitYear(name, clues) {
  const match = (startsWithYear(name, clues) ? YEAR_FIRST : YEAR_LATER)
    .find(pattern => pattern.test(name))
    ?.exec(name);
  return match
    ? { album: name.replace(match[0], ''), year: Number(match.groups.year) }
    : { album: name };
}

/** Tells "Genre/Artist - Album" from the rarer "Artist/Album - Subtitle". */
function startsWithArtist(name, parent, clues) {
  const { artist, fileName = '', inSubtitledAlbum } = clues;
  const [first, rest] = aroundDash(
    parent ? splitYear(name, clues).album : name,
  );
  if (!first || !parent) {
    return Boolean(first);
  }
  if (artist) {
    return mentions(artist, first) || mentions(first, artist);
  }
  // "Ash/Ash & Elm - Duets" and "Pines, The/The Pines - Tar" name their artist again.
  const repeatsParent = mentions(first, parent.replace(/^the |, the$/i, ''));
  const parentIsArtist =
    (inSubtitledAlbum && !repeatsParent) ||
    creditOf([parent]).text === VARIOUS_ARTISTS ||
    nameKey(fileName).includes(`${nameKey(parent)} - `);
  const isAllTitle =
    startsWithYear(name, clues) ||
    TITLE_START.test(first) ||
    TITLE_END.test(rest) ||
    nameKey(rest).endsWith(` of ${nameKey(parent)}`);
  return !parentIsArtist && !isAllTitle;
}

function namesInAlbumFolder(name, parent, clues) {
  if (mentions(clues.album ?? '', name)) {
    return { artist: parent, album: name };
  }
  if (!parent && startsWithYear(name, clues)) {
    const { album, year } = splitYear(name, clues);
    return { ...namesInAlbumFolder(album, parent, clues), year };
  }
  const own = withoutPrefixes(name, [parent]);
  const [artist, title] =
    own === name && startsWithArtist(name, parent, clues)
      ? aroundDash(name)
      : [parent, own];
  return { artist, ...splitYear(title, clues) };
}

/**
 * The `{ artist, album, year }` in "Artist/1999 - Album" or "Genre/Artist - Album (1999) [FLAC]",
 * and a `shelf`, which is equal for albums side by side, in whichever format's folder.
 * `clues` are the `artist` and `album` tags and a `fileName` from within, where known,
 * and the hints that the folders beside it give.
 */
export function namesInFolders(home, clues = {}) {
  const format = clues.fileName && extensionOf(clues.fileName);
  const [name = '', ...above] = home
    .split('/')
    .map(step => readable(step).replace(FORMAT_NOTES, ''))
    .filter(step => !FORMAT_ALONE.test(step) && step.toLowerCase() !== format)
    .reverse();
  const isYear = step => YEAR_ALONE.test(step) && !isUndated(step, clues);
  const parent = above.find(step => !isShelf(step) && !isYear(step)) ?? '';
  const { artist, album, year } = namesInAlbumFolder(
    name,
    parent.replace(DISCOGRAPHY, ''),
    clues,
  );
  const isSampler = above.some(step => /^compilations?$/i.test(step));
  return {
    artist: artist || (isSampler ? VARIOUS_ARTISTS : undefined),
    album: album || undefined,
    year,
    shelf: above.join('/'),
  };
}
