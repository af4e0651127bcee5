import once from 'lodash/once.js';
import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_BATCH_SIZE,
} from '../../../../protocol/wave.js';
import { findWavePlaylist, saveWavePlaylist } from './wavePlaylistQueries.js';

// About three hours: a long drive, for an app that keeps the list offline.
const LENGTH = 50;

/**
 * The next tracks of the caller's wave in one mood. Apps download a list again whenever it
 * changes, so it stays as it is until it is listened to or the library outdates it.
 */
export async function currentWavePlaylist({ db, recommender }, caller, mood) {
  const settings = { ...DEFAULT_WAVE_SETTINGS, mood };
  const countFitting = once(
    async () => (await recommender.countFitting(caller, settings)).fitting,
  );
  const stored = await findWavePlaylist(db, caller, mood);
  const isCurrent =
    stored?.heardIds.length === 0 &&
    stored.trackIds.length > 0 &&
    (await recommender.allows(caller, stored.trackIds)) &&
    (stored.fitting >= LENGTH || stored.fitting === (await countFitting()));
  if (isCurrent) {
    return stored;
  }

  const fitting = await countFitting();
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
  await saveWavePlaylist(db, caller, { mood, trackIds, fitting }, stored);
  return findWavePlaylist(db, caller, mood);
}
