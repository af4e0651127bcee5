import {
  DEFAULT_WAVE_SETTINGS,
  SEED_TRACKS_MAX,
} from '../../../../protocol/wave.js';
import { findTracks } from '../../library/trackQueries.js';

/** The `list` feed, which hands over to the `wave` at its end if it `carriesOn`. As in the app, none follows spoken word. */
export function withCarryOn({ db }, caller, { list, wave }) {
  return async function more(state, earlier) {
    if (!state.isAtEnd || !state.carriesOn) {
      return list(state, earlier);
    }
    const trackIds = earlier
      .slice(-SEED_TRACKS_MAX)
      .map(({ trackId }) => trackId);
    const [last] = await findTracks(db, caller, trackIds.slice(-1));
    const seed = { kind: 'queue', trackIds };
    return last?.spoken && !state.waveId
      ? null
      : wave({ ...state, settings: DEFAULT_WAVE_SETTINGS, seed });
  };
}
