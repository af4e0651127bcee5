import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { groupBy } from '../../groupBy.js';

// Other players round a start, and a sheet's times may have been mended since.
const START_TOLERANCE_SECONDS = 0.5;

/** A line as `{ file, startSecond }`. The start is in the form of a media fragment. */
export function splitLine(line) {
  const [, file, start] = /^(.*?)(?:#t=([\d.]+))?$/s.exec(line);
  return { file, startSecond: Number(start) };
}

function groupsBy(tracks, pathOf, formerPathsOf = () => []) {
  const keyOf = track => `${track.available}/${pathOf(track)}`;
  return [...groupBy(tracks.filter(pathOf), keyOf).values()].map(group => ({
    id: sortBy(group, 'position'),
    path: pathOf(group[0]),
    formerPaths: formerPathsOf(group[0]),
    available: group[0].available,
  }));
}

/** What lines can name. The `id` of a divided file, or of its cue sheet, is the list of its tracks. */
export function withDividedFiles(tracks) {
  const [whole, excerpts] = partition(tracks, { startSecond: null });
  return [
    ...whole,
    ...groupsBy(
      excerpts,
      ({ path }) => path,
      ({ formerPaths }) => formerPaths,
    ),
    ...groupsBy(tracks, ({ cuePath }) => cuePath),
  ];
}

/** The track ids in the `id` that a line matched: all of them, unless it has a start. */
export function trackIdsIn(matched, { startSecond }) {
  if (!Array.isArray(matched)) {
    return matched ? [matched] : [];
  }
  const started = matched.findLast(
    track => track.startSecond <= startSecond + START_TOLERANCE_SECONDS,
  );
  return (started ? [started] : matched).map(({ id }) => id);
}
