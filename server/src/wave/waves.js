import { isDeepStrictEqual } from 'node:util';
import { lockUser } from '../accounts/userQueries.js';
import { badRequest, notFound } from '../errors.js';
import { findTracks } from '../library/trackQueries.js';
import { giveBack, handedOutUpTo } from './handedOut.js';
import {
  deleteOlderWaves,
  findBatches,
  insertBatch,
  insertWave,
  touchWave,
} from './waveQueries.js';

// For each user. Enough for every device of theirs to hold one of each sort.
const WAVES_KEPT = { prepared: 12, played: 30 };

/** Waves as stored lines of batches. `picker` chooses the tracks. */
export function createWaves({ db, picker }) {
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
    const picks = await picker.pick(caller, { settings, seed, handedOut: [] });
    const { id, batch } = await db.transaction(async tx => {
      await lockUser(tx, userId);
      const waveId = await insertWave(tx, userId, { settings, seed, prepared });
      const count = prepared ? WAVES_KEPT.prepared : WAVES_KEPT.played;
      await deleteOlderWaves(tx, userId, { prepared, count });
      const first = { parentId: null, droppedIds: [], picks };
      return { id: waveId, batch: await insertBatch(tx, waveId, first) };
    });
    return { id, ...(await describe(caller, batch)) };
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
    const handedOut = giveBack(handedOutUpTo(batches, parentId), droppedIds);
    const picks = await picker.pick(caller, { ...wave, handedOut });
    return describe(
      caller,
      await insertBatch(db, waveId, { parentId, droppedIds, picks }),
    );
  }

  async function chooseOffline(caller, size) {
    const picks = await picker.pickOffline(caller, size);
    const picksById = new Map(picks.map(pick => [pick.trackId, pick]));
    const tracks = await findTracks(db, caller, [...picksById.keys()]);
    return {
      items: tracks.map(track => ({ ...picksById.get(track.id), track })),
    };
  }

  return { create, markPlaying, next, chooseOffline };
}
