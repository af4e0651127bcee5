import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_BATCH_SIZE,
} from '../../../protocol/wave.js';
import { notFound } from '../errors.js';
import { findTracks } from '../library/trackQueries.js';
import { explainPick } from './explain/reasons.js';
import { findKeptOutTargets } from './keepOuts/keepOutQueries.js';
import { soundAlikes, soundPath } from './rank/bySound.js';
import { allowedFilter } from './rank/filters.js';
import { pickBatch } from './rank/pickBatch.js';
import { pickOffline } from './rank/pickOffline.js';
import { createPopularity } from './rank/popularity.js';
import { findTrackIdsOf } from './rank/rankQueries.js';
import { batchOfWholeWorks, downloadsOfWholeWorks } from './works/works.js';

/** Gathers what the pure functions in rank/ need for a caller, and turns their rows back into tracks. */
export function createRecommender({ db, indexFor, modelFor, bounds }) {
  const popularityIn = createPopularity({ db });

  async function requestFor(caller, settings = DEFAULT_WAVE_SETTINGS, seedIds) {
    const index = await indexFor(caller);
    const isPopular = settings.character === 'popular-in-library';
    const [model, keptOut, popularity, { held, includes }] = await Promise.all([
      modelFor(caller, index),
      findKeptOutTargets(db, caller.userId),
      isPopular ? popularityIn(caller, index) : null,
      bounds.of(caller, index, { rules: settings.rules, seedIds }),
    ]);
    const isWelcome = allowedFilter(index, model.history, keptOut);
    return {
      index,
      model,
      settings,
      popularity,
      heldRows: held.rows,
      isWelcome,
      isAllowed: row => includes(row) && isWelcome(row),
      now: Date.now(),
      random: Math.random,
    };
  }

  const recommender = {
    requestFor,

    async pick(caller, { settings, seed, createdAt }, servedIds) {
      const isOpening = servedIds.length === 0;
      const seedIds = seed ? await findTrackIdsOf(db, caller, seed) : [];
      if (seed && isOpening && seedIds.length === 0) {
        throw notFound(`That ${seed.kind} was`);
      }
      // Only a seed that was chosen asks for its kind: no chapters follow an audiobook's end.
      const general = await requestFor(caller, settings, seed?.id && seedIds);
      const { rowOf, idOf, has } = general.index;
      const request = {
        ...general,
        seed,
        seedRows: seedIds.map(rowOf).filter(has),
        isOpening,
        startedAt: createdAt?.getTime() ?? Infinity,
      };
      // The queue that a wave carries on from has just been heard.
      const served = [...(seed?.trackIds ?? []), ...servedIds]
        .map(rowOf)
        .filter(row => row >= 0);
      const picks = pickBatch(request, served).map(pick => ({
        trackId: idOf(pick.row),
        ...explainPick(request, pick),
      }));
      return batchOfWholeWorks(db, request, picks);
    },

    /** The ids of a wave's next `count` tracks in one go, or fewer where they would begin to repeat. */
    async pickMany(caller, wave, { servedIds, count }) {
      const picked = new Set();
      for (
        let asked = 0;
        picked.size >= asked && picked.size < count;
        asked += WAVE_BATCH_SIZE
      ) {
        const picks = await recommender.pick(caller, wave, [
          ...servedIds,
          ...picked,
        ]);
        picks.forEach(({ trackId }) => picked.add(trackId));
      }
      return [...picked].slice(0, count);
    },

    soundAlikes: async (caller, wanted) =>
      soundAlikes(await requestFor(caller), wanted),
    soundPath: async (caller, wanted) =>
      soundPath(await requestFor(caller), wanted),

    async pickOffline(caller, size) {
      const request = await requestFor(caller);
      const { idOf, rowOf, feels } = request.index;
      const best = pickOffline(request, size).map(({ row, score }) => ({
        trackId: idOf(row),
        score,
      }));
      const chosen = await downloadsOfWholeWorks(db, request, best, size);
      const picks = new Map(
        chosen.map(({ trackId, score }) => [
          trackId,
          { score, feel: feels.feelOf(rowOf(trackId)) },
        ]),
      );
      const tracks = await findTracks(db, caller, [...picks.keys()]);
      const items = tracks.map(track => ({ ...picks.get(track.id), track }));
      return { items };
    },
  };
  return recommender;
}
