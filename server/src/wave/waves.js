import { isDeepStrictEqual } from 'node:util';
import { lockUser } from '../accounts/userQueries.js';
import { badRequest, notFound } from '../errors.js';
import { findTracks } from '../library/trackQueries.js';
import { whySeedIsOut } from './keptOutSeed.js';
import {
  deleteOlderWaves,
  findBatches,
  insertBatch,
  insertWave,
  touchWave,
} from './waveQueries.js';

// For each user. Enough for every device of theirs to hold one of each sort.
const WAVES_KEPT = { prepared: 12, played: 30 };

/** The track ids that a device was served up to the batch `parentId`, less those it gave back, in order. */
function servedBefore(batches, { parentId, droppedIds }) {
  const batchesById = new Map(batches.map(batch => [batch.id, batch]));
  const chain = [{ droppedIds, trackIds: [] }];
  for (let id = parentId; id !== null; id = batchesById.get(id).parentId) {
    chain.push(batchesById.get(id));
  }
  const served = [];
  for (const batch of chain.reverse()) {
    for (const id of batch.droppedIds) {
      const place = served.lastIndexOf(id);
      served.splice(place, place >= 0 ? 1 : 0);
    }
    served.push(...batch.trackIds);
  }
  return served;
}

/** Waves as stored chains of batches. The `recommender` chooses the tracks. */
export function createWaves({ db, recommender }) {
  async function describe(caller, { id, trackIds, widened }) {
    const tracks = await findTracks(db, caller, trackIds);
    const visible = new Set(tracks.map(track => track.id));
    return {
      tracks,
      nextCursor: id,
      widened: widened.filter((_, place) => visible.has(trackIds[place])),
    };
  }

  async function create(caller, { settings, seed, prepared }) {
    const { userId } = caller;
    const picks = await recommender.pick(caller, { settings, seed }, []);
    const { id, batch } = await db.transaction(async tx => {
      await lockUser(tx, userId);
      const waveId = await insertWave(tx, userId, { settings, seed, prepared });
      const count = prepared ? WAVES_KEPT.prepared : WAVES_KEPT.played;
      await deleteOlderWaves(tx, userId, { prepared, count });
      const first = { parentId: null, droppedIds: [], picks };
      return { id: waveId, batch: await insertBatch(tx, waveId, first) };
    });
    const seedKeptOut = await whySeedIsOut(db, caller, seed, batch.trackIds);
    return { id, seedKeptOut, ...(await describe(caller, batch)) };
  }

  async function markPlaying(caller, waveId) {
    const wave = await touchWave(db, caller.userId, waveId);
    if (!wave) {
      throw notFound('Wave');
    }
    return wave;
  }

  async function next(caller, waveId, { cursor, droppedIds }) {
    const wave = await markPlaying(caller, waveId);
    const batches = await findBatches(db, waveId);
    const parentId = cursor ?? batches.at(-1).id;
    if (!batches.some(batch => batch.id === parentId)) {
      throw badRequest('That cursor belongs to another wave', 'bad_cursor');
    }
    const answered = batches.find(
      batch =>
        batch.parentId === parentId &&
        isDeepStrictEqual(batch.droppedIds, droppedIds),
    );
    if (answered) {
      return describe(caller, answered);
    }
    const served = servedBefore(batches, { parentId, droppedIds });
    const picks = await recommender.pick(caller, wave, served);
    return describe(
      caller,
      await insertBatch(db, waveId, { parentId, droppedIds, picks }),
    );
  }

  return { create, markPlaying, next };
}
