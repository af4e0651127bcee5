import { VARIOUS_ARTISTS } from '../../../../protocol/library.js';
import { groupBy } from '../../groupBy.js';
import { nameKey, usual } from '../names.js';
import { areCopies, bestCopies } from './formatCopies.js';
import { withLaterDiscs, withNamedDiscs } from './furtherDiscs.js';
import { inPlayOrder, slotOf } from './playOrder.js';

const firstDisc = ({ tracks }) => tracks[0].disc ?? 1;

// A sampler's tracks and a box's discs each carry their own year.
const yearsAgree = (one, other) =>
  !one.year ||
  !other.year ||
  one.year === other.year ||
  one.artist.text === VARIOUS_ARTISTS ||
  firstDisc(one) !== firstDisc(other);

// "Title [FLAC]" and "Title [MP3]" are one edition, but "Title (Vinyl)" is another.
const EDITION_CLUES = [
  ({ folderNames }) => nameKey(folderNames.album ?? ''),
  ({ file }) => file.reading.tags.albumMbid,
  ({ file }) => file.reading.tags.edition,
];

const isSameEdition = (one, other) =>
  EDITION_CLUES.every(
    clue => !clue(one) || !clue(other) || clue(one) === clue(other),
  );

const fitsInto = ({ parts, taken }, part) =>
  nameKey(parts[0].title) === nameKey(part.title) &&
  parts.every(other => yearsAgree(part, other)) &&
  part.tracks.every(track =>
    (taken.get(slotOf(track)) ?? []).every(
      other => areCopies(track, other) && isSameEdition(track, other),
    ),
  );

function releasesAmong(namesakes) {
  if (namesakes.length === 1) {
    return [namesakes];
  }
  const releases = [];
  const inPathOrder = namesakes.toSorted((one, other) =>
    one.tracks[0].path < other.tracks[0].path ? -1 : 1,
  );
  for (const part of withNamedDiscs(inPathOrder)) {
    let release = releases.find(each => fitsInto(each, part));
    if (!release) {
      release = { parts: [], taken: new Map() };
      releases.push(release);
    }
    release.parts.push(part);
    for (const [slot, tracks] of groupBy(part.tracks, slotOf)) {
      release.taken.set(slot, [...(release.taken.get(slot) ?? []), ...tracks]);
    }
  }
  return withLaterDiscs(releases.map(({ parts }) => parts));
}

/**
 * Joins parts with one artist and title into an album, unless their years
 * differ or their track numbers clash, as those of two editions do.
 */
export const joinParts = allParts =>
  [...groupBy(allParts, ({ key }) => key).values()]
    .flatMap(releasesAmong)
    .map(parts => ({
      ...parts[0],
      year: usual(
        parts
          .filter(({ title }) => nameKey(title) === nameKey(parts[0].title))
          .map(({ year }) => year),
      ),
      cover: parts.find(({ cover }) => cover)?.cover,
      tracks: inPlayOrder(bestCopies(parts.flatMap(({ tracks }) => tracks))),
    }));
