import groupBy from 'lodash/groupBy.js';
import { sampleOf } from '../chance.js';
import { forEachGently } from '../gently.js';
import { raiseIsland } from './islands.js';
import { chooseGenreRegions, regionFinder } from './regions.js';

const SAMPLED_TRACKS = 10_000;

/** The stored layout, unless it was drawn when less than half as much was scanned or analysed. */
function startingLayout(stored, { slots, analysedCount }) {
  const isOutgrown =
    !stored ||
    slots.length > 2 * stored.tracks ||
    analysedCount > 2 * stored.analysed;
  return isOutgrown
    ? { tracks: slots.length, analysed: analysedCount, islands: [] }
    : stored;
}

/** Extends a stored layout with an island for each region that has none. Islands never move. */
export async function extendLayout(stored, survey) {
  const layout = startingLayout(stored, survey);
  const islands = [...layout.islands];
  const sample = sampleOf(survey.slots, SAMPLED_TRACKS);
  const regionOf = regionFinder(
    survey,
    chooseGenreRegions(survey, sample, islands),
  );
  const groups = groupBy(sample, slot => regionOf(slot).key);
  // A region too small to show in the sample needs its island all the same.
  await forEachGently(survey.slots, slot => {
    groups[regionOf(slot).key] ??= [slot];
  });

  const undrawn = Object.values(groups)
    .map(slots => ({
      ...regionOf(slots[0]),
      slots,
      share: slots.length / sample.length,
    }))
    .filter(region => !islands.some(({ key }) => key === region.key))
    .sort((one, other) => other.share - one.share);
  await forEachGently(undrawn, region =>
    islands.push(raiseIsland(survey, islands, region)),
  );

  const islandsByKey = new Map(islands.map(island => [island.key, island]));
  return {
    layout: undrawn.length > 0 ? { ...layout, islands } : layout,
    inhabited: islands.filter(({ key }) => key in groups),
    islandOf: slot => islandsByKey.get(regionOf(slot).key),
  };
}
