import groupBy from 'lodash/groupBy.js';
import { forEachYielding } from '../forEachYielding.js';
import { MAP } from '../parameters.js';
import { hashToUnit, sampleOf } from '../probability.js';
import { placeRegion, placeTrack } from './layout.js';
import { findLayout, saveLayout } from './mapQueries.js';
import { regionFinder } from './regions.js';

const toFourDecimals = value => Math.round(value * 1e4) / 1e4;

/** The stored layout, unless it was drawn when less than half as much was scanned or analysed. Its regions are stored as `islands`. */
function startingLayout(stored, { rows, analysedCount }) {
  const isOutgrown =
    !stored ||
    rows.length > 2 * stored.tracks ||
    analysedCount > 2 * stored.analysed;
  return isOutgrown
    ? { tracks: rows.length, analysed: analysedCount, islands: [] }
    : stored;
}

/** Adds to the stored layout each region that it lacks. Regions never move. */
async function drawMap(db, { folderIds }, index) {
  const layout = startingLayout(await findLayout(db, folderIds), index);
  const placed = new Map(layout.islands.map(region => [region.key, region]));
  const sample = sampleOf(index.rows, MAP.sampledTracks);
  const regionOf = regionFinder(index, sample, layout.islands);
  const groups = groupBy(sample, row => regionOf(row).key);
  // A region too small to show in the sample needs its place all the same.
  await forEachYielding(index.rows, row => {
    groups[regionOf(row).key] ??= [row];
  });

  const unplaced = Object.values(groups)
    .filter(rows => !placed.has(regionOf(rows[0]).key))
    .sort((one, other) => other.length - one.length);
  await forEachYielding(unplaced, rows => {
    const share = rows.length / sample.length;
    const region = { ...regionOf(rows[0]), rows, share };
    placed.set(region.key, placeRegion(index, [...placed.values()], region));
  });
  if (unplaced.length > 0) {
    const islands = [...placed.values()];
    await saveLayout(db, folderIds, { ...layout, islands });
  }

  const pointOf = row => placeTrack(index, placed.get(regionOf(row).key), row);
  return {
    regions: [...placed.values()].filter(({ key }) => key in groups),
    areNear(one, other) {
      const [[x, y], [otherX, otherY]] = [one, other].map(pointOf);
      return (
        regionOf(one).key === regionOf(other).key &&
        Math.hypot(x - otherX, y - otherY) <= MAP.nearby
      );
    },
    dotOf(row) {
      const [x, y] = pointOf(row).map(toFourDecimals);
      return { trackId: index.idOf(row), x, y };
    },
  };
}

// By an index's `rows`, which every update replaces.
const maps = new WeakMap();

/** The map of the index as it is now: its `regions`, and `dotOf(row)` for any of its tracks. */
export async function openMap(db, caller, { ...index }) {
  if (!maps.has(index.rows)) {
    maps.set(index.rows, await drawMap(db, caller, index));
  }
  return maps.get(index.rows);
}

/** A large library shows a sample, chosen by id so that it is the same next time. */
export async function describeMap(db, caller, index) {
  const { rows, tracks } = index;
  const { regions, dotOf } = await openMap(db, caller, index);
  const share = MAP.dots / rows.length;
  const shown = rows.filter(row => hashToUnit(tracks.id[row]) < share);
  return { dots: Array.from(shown, dotOf), regions, total: rows.length };
}
