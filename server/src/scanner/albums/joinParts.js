import { groupBy } from '../../groupBy.js';
import { usual } from '../names.js';
import { VARIOUS_ARTISTS } from './credits.js';
import { inPlayOrder, slotOf } from './playOrder.js';

const firstDisc = ({ tracks }) => tracks[0].disc ?? 1;

// A sampler's tracks and a box's discs each carry their own year.
const yearsAgree = (one, other) =>
  !one.year ||
  !other.year ||
  one.year === other.year ||
  one.artist.text === VARIOUS_ARTISTS ||
  firstDisc(one) !== firstDisc(other);

function releasesAmong(namesakes) {
  if (namesakes.length === 1) {
    return [namesakes];
  }
  const releases = [];
  const inPathOrder = namesakes.toSorted((one, other) =>
    one.tracks[0].path < other.tracks[0].path ? -1 : 1,
  );
  for (const part of inPathOrder) {
    const slots = part.tracks.map(slotOf);
    let release = releases.find(
      ({ parts, taken }) =>
        !slots.some(slot => taken.has(slot)) &&
        parts.every(other => yearsAgree(part, other)),
    );
    if (!release) {
      release = { parts: [], taken: new Set() };
      releases.push(release);
    }
    release.parts.push(part);
    slots.forEach(slot => release.taken.add(slot));
  }
  return releases.map(({ parts }) => parts);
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
      year: usual(parts.map(({ year }) => year)),
      cover: parts.find(({ cover }) => cover)?.cover,
      tracks: inPlayOrder(parts.flatMap(({ tracks }) => tracks)),
    }));
