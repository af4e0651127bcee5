import once from 'lodash/once.js';
import upperFirst from 'lodash/upperFirst.js';
import {
  DEFAULT_WAVE_SETTINGS,
  MOODS,
  WAVE_BATCH_SIZE,
} from '../../../../protocol/wave.js';
import { rowsThatFit } from '../../wave/fit.js';
import { listSavedWaves } from '../../wave/saved/savedWaves.js';
import { findWavePlaylist, saveWavePlaylist } from './wavePlaylistQueries.js';

// About three hours: a long drive, for an app that keeps the list offline.
const LENGTH = 50;

const MOOD_WAVES = MOODS.map(mood => ({
  id: mood,
  name: mood === 'any' ? 'My Wave' : `My Wave: ${upperFirst(mood)}`,
  settings: { ...DEFAULT_WAVE_SETTINGS, mood },
  updatedAt: 0,
}));

/** The waves that other apps see as playlists: one for each mood, then the saved ones. */
export async function listWaves(db, caller) {
  const saved = await listSavedWaves(db, caller);
  return [
    ...MOOD_WAVES,
    ...saved.map(wave => ({ ...wave, savedWaveId: wave.id })),
  ];
}

/**
 * The next tracks of one of those waves. Apps download a list again whenever it
 * changes, so it stays as it is until it is listened to or the library outdates it.
 */
export async function currentWavePlaylist({ db, recommender }, caller, wave) {
  const { id, settings, updatedAt } = wave;
  const request = await recommender.requestFor(caller, settings);
  const countFitting = once(() => rowsThatFit(request).fitting.length);
  const stored = await findWavePlaylist(db, caller, id);
  const isCurrent =
    stored?.heardIds.length === 0 &&
    stored.trackIds.length > 0 &&
    stored.changedAt >= updatedAt &&
    stored.trackIds.map(request.index.rowOf).every(request.isAllowed) &&
    (stored.fitting >= LENGTH || stored.fitting === countFitting());
  if (isCurrent) {
    return stored;
  }

  const fitting = countFitting();
  const trackIds = await recommender.pickMany(
    caller,
    { settings },
    {
      // Where few tracks fit, the heard ones come again before any that do not.
      servedIds: stored && fitting >= 2 * LENGTH ? stored.heardIds : [],
      // Where none fits, it is one batch of the nearest, as in any wave.
      count: Math.min(fitting || WAVE_BATCH_SIZE, LENGTH),
    },
  );
  await saveWavePlaylist(db, caller, { ...wave, trackIds, fitting }, stored);
  return findWavePlaylist(db, caller, id);
}
