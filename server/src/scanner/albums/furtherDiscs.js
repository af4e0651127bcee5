import sortBy from 'lodash/sortBy.js';
import { groupBy } from '../../groupBy.js';
import { mentions, nameKey } from '../names.js';
import { nameOf, parentOf } from '../storedPaths.js';
import { isBonusFolder, withoutBonusDisc } from '../walk/discNames.js';
import { byName, haveOwnSlots } from './playOrder.js';

const NOTES = /(?<=.)(?: ?[([（【][^()[\]（【]*[)\]）】])+$/;

/** Equal for "Title", "Title (Demos)" and "Title - Bonus CD", which may be discs of one album. */
export const baseTitleKey = title =>
  nameKey(withoutBonusDisc(title).replace(NOTES, ''));

/** The "Title" of "Title/Dawn", where the tracks in `home` are tagged so. */
export function albumFolderAbove(home, { title, artist }) {
  const parent = parentOf(home);
  const base = baseTitleKey(title);
  // Above an album that is called like its artist may lie just the artist's folder.
  return mentions(nameOf(parent), base) &&
    !mentions(nameOf(home), base) &&
    (!mentions(artist.text, base) || mentions(parentOf(parent), artist.text))
    ? parent
    : undefined;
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
  return (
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

const isLaterDisc = parts => isBonusDisc(parts) || !discsOf(parts).includes(1);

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

/**
 * Among releases with one base title, each a list of parts, puts "Title (Bonus Disc)"
 * and a "Title (Demos)" that is tagged as a later disc behind the discs of "Title".
 */
export function withLaterDiscs(releases) {
  const albums = releases.filter(parts => !isLaterDisc(parts));
  const strays = [];
  for (const later of releases.filter(isLaterDisc)) {
    const title = nameKey(later[0].title);
    const hasRoom = album =>
      !discsOf(later).some(disc => discsOf(album).includes(disc));
    const isContinued = album =>
      title !== nameKey(album[0].title) &&
      title.startsWith(nameKey(album[0].title)) &&
      hasRoom(album);
    const album = nearest(
      albums.filter(each => isBonusDisc(later) || isContinued(each)),
      later,
    );
    if (album) {
      const next = !hasRoom(album) && Math.max(...discsOf(album)) + 1;
      albums[albums.indexOf(album)] = [
        ...album.map(part => withTracks(part, ({ disc = 1 }) => ({ disc }))),
        ...later.map(part => withTracks(part, () => next && { disc: next })),
      ];
    } else {
      strays.push(later);
    }
  }
  return [...albums, ...strays];
}
