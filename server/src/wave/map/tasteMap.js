import { luckOf } from '../chance.js';
import { placeOn } from './islands.js';
import { extendLayout } from './layout.js';
import { findLayout, saveLayout } from './mapQueries.js';

const DOTS_SHOWN = 2000;

const toFourDecimals = value => Math.round(value * 1e4) / 1e4;

const mapsBySurvey = new WeakMap();

async function drawMap(db, { folderIds }, survey) {
  const stored = await findLayout(db, folderIds);
  const { layout, inhabited, islandOf } = await extendLayout(stored, survey);
  if (layout !== stored) {
    await saveLayout(db, folderIds, layout);
  }
  return {
    regions: inhabited,
    dotOf(slot) {
      const { x, y } = placeOn(islandOf(slot), survey.catalogue, slot);
      return {
        trackId: survey.catalogue.idOf(slot),
        x: toFourDecimals(x),
        y: toFourDecimals(y),
      };
    },
  };
}

/** The map of the caller's folders: its `regions`, and `dotOf(slot)` for any of their tracks. */
export async function openMap(db, caller, survey) {
  if (!mapsBySurvey.has(survey)) {
    mapsBySurvey.set(survey, await drawMap(db, caller, survey));
  }
  return mapsBySurvey.get(survey);
}

/** A large library shows a sample, chosen by id so that it is the same next time. */
export async function describeMap(db, caller, survey) {
  const { regions, dotOf } = await openMap(db, caller, survey);
  const { slots, catalogue } = survey;
  const share = DOTS_SHOWN / slots.length;
  const shown = slots.filter(slot => luckOf(catalogue.tracks.id[slot]) < share);
  return { dots: Array.from(shown, dotOf), regions, total: slots.length };
}
