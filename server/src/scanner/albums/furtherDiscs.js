import sortBy from 'lodash/sortBy.js';
import { VARIOUS_ARTISTS } from '../../../../protocol/library.js';
import { groupBy } from '../../groupBy.js';
import { countEach, mentions, nameKey } from '../names.js';
import { nameOf, parentOf } from '../storedPaths.js';
import {
  isBonusFolder,
  mentionsBonus,
  withoutBonusDisc,
} from '../walk/discNames.js';
import { namesInFolders } from './namesInFolders.js';
import { byName, haveOwnSlots, slotOf } from './playOrder.js';

const NOTES = /(?<=.)(?: ?[([（【][^()[\]（【]*[)\]）】])+$/;

/** Equal for "Title", "Title (Demos)" and "Title - Bonus CD", which may be discs of one album. */
export const baseTitleKey = title =>
  nameKey(withoutBonusDisc(title).replace(NOTES, ''));

/** The "Title" of "Title/Dawn", where the tracks in `home` are tagged so. */
export function albumFolderAbove(home, { title, artist }) {
  const parent = parentOf(home);
  const base = baseTitleKey(title);
  if (!mentions(nameOf(parent), base)) {
    return undefined;
  }
  // Not "Live Albums/1999 Live", nor the artist's folder above an album of that name.
  const isShelf =
    mentions(nameOf(home), base) &&
    !mentions(base, baseTitleKey(namesInFolders(parent).album ?? ''));
  const isArtists =
    mentions(artist.text, base) && !mentions(parentOf(parent), artist.text);
  return isShelf || isArtists ? undefined : parent;
}

const tracksOf = parts => parts.flatMap(({ tracks }) => tracks);
const discsOf = parts => [
  ...new Set(tracksOf(parts).map(({ disc }) => disc ?? 1)),
];
const folderNameOf = ({ tracks }) => nameOf(tracks[0].home);

const withTracks = (part, change) => ({
  ...part,
  tracks: part.tracks.map(track => ({ ...track, ...change(track) })),
});

// "Mono" and "Stereo" have the same songs, and "Dawn" and "Dusk" have not.
function areUnnumberedDiscs(parts) {
  const titleCount = tracks =>
    new Set(tracks.map(({ title }) => baseTitleKey(title))).size;
  const counts = parts.map(({ tracks }) => titleCount(tracks));
  const repeats =
    counts.reduce((sum, count) => sum + count) - titleCount(tracksOf(parts));
  const years = countEach(parts.map(({ year }) => year));
  return (
    (years.size <= 1 || parts[0].artist.text === VARIOUS_ARTISTS) &&
    discsOf(parts).length === 1 &&
    !haveOwnSlots(tracksOf(parts)) &&
    repeats <= Math.min(...counts) / 2
  );
}

/** Numbers the discs that only have names, in the order of those names. */
export function withNamedDiscs(namesakes) {
  const inAlbumFolders = groupBy(
    namesakes.filter(({ albumFolder }) => albumFolder),
    ({ albumFolder, title }) => `${albumFolder}/${nameKey(title)}`,
  );
  const sets = [...inAlbumFolders.values()]
    .filter(parts => parts.length > 1 && areUnnumberedDiscs(parts))
    .map(parts =>
      parts.sort((...pair) => {
        const [one, other] = pair.map(folderNameOf);
        return isBonusFolder(one) - isBonusFolder(other) || byName(one, other);
      }),
    );
  return namesakes.map(part => {
    const disc = sets.find(set => set.includes(part))?.indexOf(part) + 1;
    return disc
      ? withTracks(part, () => ({ disc, discName: folderNameOf(part) }))
      : part;
  });
}

const isBonusDisc = parts =>
  withoutBonusDisc(parts[0].title) !== parts[0].title &&
  discsOf(parts).length === 1;

const areBonusTracks = parts =>
  mentionsBonus(parts[0].title) &&
  tracksOf(parts).every(({ number }) => number > 1);

const isLaterDisc = parts =>
  isBonusDisc(parts) || areBonusTracks(parts) || !discsOf(parts).includes(1);

function sharedStart(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) {
    length += 1;
  }
  return length;
}

/** Of several editions, a disc goes to the one that its title names, and then to the one filed nearest. */
function nearest(albums, [disc]) {
  const named = nameKey(withoutBonusDisc(disc.title));
  return sortBy(albums, [
    ([{ title }]) => nameKey(title) !== named,
    ([{ tracks }]) => -sharedStart(tracks[0].home, disc.tracks[0].home),
  ])[0];
}

function followedBy(album, later) {
  const discs = discsOf(album);
  const needsNumber = isBonusDisc(later) && discs.includes(discsOf(later)[0]);
  return [...album, ...later].map(part =>
    withTracks(part, ({ disc = 1 }) => ({
      disc: needsNumber && later.includes(part) ? Math.max(...discs) + 1 : disc,
    })),
  );
}

/**
 * Among releases with one base title, each a list of parts, puts "Title (Bonus Disc)"
 * and a "Title (Demos)" that is tagged as a later disc behind the discs of "Title".
 */
export function withLaterDiscs(releases) {
  const albums = releases.filter(parts => !isLaterDisc(parts));
  const strays = [];
  for (const later of releases.filter(isLaterDisc)) {
    const title = nameKey(later[0].title);
    const slots = new Set(tracksOf(later).map(slotOf));
    const isContinued = album =>
      title !== nameKey(album[0].title) &&
      title.startsWith(nameKey(album[0].title)) &&
      !tracksOf(album).some(track => slots.has(slotOf(track)));
    const album = nearest(
      albums.filter(each => isBonusDisc(later) || isContinued(each)),
      later,
    );
    if (album) {
      albums[albums.indexOf(album)] = followedBy(album, later);
    } else {
      strays.push(later);
    }
  }
  return [...albums, ...strays];
}
