import {
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
  tidyPlaylistName,
} from '../../../../protocol/playlists.js';
import {
  SAVED_WAVES_MAX,
  byWaveName,
} from '../../../../protocol/savedWaves.js';
import { lockUser } from '../../accounts/userQueries.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { badRequest, conflict } from '../../errors.js';
import {
  deleteSavedWave,
  findSavedWaves,
  upsertSavedWave,
} from './savedWaveQueries.js';

/** Other apps show a saved wave as a playlist, so it is named like one. */
function acceptName(typed) {
  const problem = playlistNameProblem(typed);
  if (problem) {
    throw badRequest(
      `A wave's name has 1 to ${PLAYLIST_NAME_MAX} characters`,
      problem,
    );
  }
  return tidyPlaylistName(typed);
}

export const listSavedWaves = async (db, caller) =>
  (await findSavedWaves(db, caller)).sort(byWaveName);

/** The caller chooses the id, so this makes, changes and brings back a wave alike, and is safe to repeat. */
export function saveWave(db, caller, { id, name: typed, settings }) {
  const name = acceptName(typed);
  return db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    const others = (await findSavedWaves(tx, caller)).filter(
      wave => wave.id !== id,
    );
    if (others.some(wave => wave.name.toLowerCase() === name.toLowerCase())) {
      throw conflict('You already have a wave of that name', 'wave_name_taken');
    }
    if (others.length >= SAVED_WAVES_MAX) {
      throw conflict(
        `You can save up to ${SAVED_WAVES_MAX} waves`,
        'too_many_waves',
      );
    }
    await notifyDevices(tx, 'savedWaves', caller);
    return upsertSavedWave(tx, caller, { id, name, settings });
  });
}

export async function removeSavedWave(db, caller, id) {
  if (await deleteSavedWave(db, caller, id)) {
    await notifyDevices(db, 'savedWaves', caller);
  }
}
