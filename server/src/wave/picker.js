import { notFound } from '../errors.js';
import { explainPick } from './explaining/reasons.js';
import { allowedTest } from './keepOuts/allowedTest.js';
import { findKeptOutTargets } from './keepOuts/keepOutQueries.js';
import { chooseOffline } from './picking/offlineChoice.js';
import { pickBatch } from './picking/pickBatch.js';
import { findTrackIdsOf } from './picking/pickingQueries.js';
import { createPopularity } from './picking/popularity.js';
import { settingsTest } from './picking/shaping.js';

/** Gathers what the rules in picking/ need for a caller, and turns their slots back into track ids. */
export function createPicker({
  db,
  outlookFor,
  completeOutlookFor,
  promptOutlookFor,
}) {
  const popularityIn = createPopularity({ db });

  async function requestFor(caller, { survey, taste }, settings) {
    const [keptOut, popularity] = await Promise.all([
      findKeptOutTargets(db, caller.userId),
      settings?.character === 'popular-in-library'
        ? popularityIn(caller, survey.catalogue)
        : null,
    ]);
    return {
      survey,
      taste,
      settings,
      popularity,
      isAllowed: allowedTest(survey, keptOut),
      now: Date.now(),
      random: Math.random,
    };
  }

  return {
    async pick(caller, { settings, seed, createdAt, handedOut }) {
      const isOpening = handedOut.length === 0;
      const seedIds = seed ? await findTrackIdsOf(db, caller, seed) : [];
      if (seed && isOpening && seedIds.length === 0) {
        throw notFound(`That ${seed.kind} was`);
      }
      const outlook = await promptOutlookFor(caller, seedIds);
      const { slotOf, idOf } = outlook.survey.catalogue;
      const request = {
        ...(await requestFor(caller, outlook, settings)),
        seed,
        seedSlots: seedIds.map(slotOf).filter(outlook.survey.covers),
        isOpening,
        startedAt: createdAt?.getTime() ?? Infinity,
      };
      const earlier = handedOut.map(slotOf).filter(slot => slot >= 0);
      return pickBatch(request, earlier).map(pick => ({
        trackId: idOf(pick.slot),
        ...explainPick(request, pick),
      }));
    },

    async pickOffline(caller, size) {
      const request = await requestFor(caller, await outlookFor(caller));
      const { catalogue, feels } = request.survey;
      return chooseOffline(request, size).map(({ slot, score }) => ({
        trackId: catalogue.idOf(slot),
        score,
        feel: feels.feelOf(slot),
      }));
    },

    async countFitting(caller, settings) {
      const request = await requestFor(
        caller,
        await completeOutlookFor(caller),
        settings,
      );
      const { slots, analysedCount } = request.survey;
      const fitsSettings = settingsTest(request);
      const fits = slot => fitsSettings(slot) && request.isAllowed(slot);
      return {
        fitting: slots.reduce((count, slot) => count + Number(fits(slot)), 0),
        total: slots.length,
        analysed: analysedCount,
      };
    },
  };
}
