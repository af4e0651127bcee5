import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_BATCH_SIZE,
} from '../../../../protocol/wave.js';
import { findRadioThatGave, insertRadio, updateRadio } from './radioQueries.js';

const RADIOS_KEPT = 20;
const TRACKS_REMEMBERED = 1000;
// Long enough to hear out the longest answer that apps ask for.
const IDLE_MS = 12 * 60 * 60_000;

/**
 * Gives `playRadio(caller, seed, count)`: the ids of a wave from a track, album or artist. An app plays
 * on by asking again with one of the last tracks it was given, so such a seed continues that radio.
 */
export function createRadios({ db, recommender }) {
  const pick = (caller, { seed, createdAt, trackIds = [] }, count) =>
    recommender.pickMany(
      caller,
      { settings: DEFAULT_WAVE_SETTINGS, seed, createdAt },
      // The app has queued the track that it asks about by itself.
      {
        servedIds: seed.kind === 'track' ? [seed.id, ...trackIds] : trackIds,
        count,
      },
    );

  return async (caller, seed, count) => {
    const trackId = seed.kind === 'track' ? seed.id : null;
    const radio = await findRadioThatGave(db, caller, {
      trackId,
      last: WAVE_BATCH_SIZE,
      idleMs: IDLE_MS,
    });
    const picked = await pick(caller, radio ?? { seed }, count);
    const trackIds = picked.filter(id => id !== trackId);
    await (radio
      ? updateRadio(
          db,
          radio.id,
          [...radio.trackIds, ...trackIds].slice(-TRACKS_REMEMBERED),
        )
      : insertRadio(db, caller, { seed, trackIds, kept: RADIOS_KEPT }));
    return trackIds;
  };
}
