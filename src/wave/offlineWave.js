import without from 'lodash/without.js';
import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { WAVE } from '../downloads/subjects.js';
import { pickOffline } from './offlinePicker.js';

const UNSCORED = { score: 0.3, feel: {} };

/** The wave without a server, drawn from what is on the device. */
export function createOfflineWave({
  platform,
  storage,
  downloads,
  player,
  keepOuts,
  withinBounds,
}) {
  // The downloads in the order that they last played. A queue forgets too soon.
  const heardIds = storage.store('heard-downloads', {
    version: 1,
    initial: [],
    isValid: Array.isArray,
  });
  player.state.subscribe(({ current }, before) => {
    const id = current?.track.id;
    if (current !== before.current && downloads.entryOf(id)) {
      heardIds.update(ids => [
        ...without(ids, id).filter(downloads.entryOf),
        id,
      ]);
    }
  });

  async function draw(wave, { count, recent }) {
    await Promise.all([downloads.ready, keepOuts.loaded]);
    const { settings, seed } = wave;
    const picks = downloads.collectionOf(WAVE)?.picks ?? {};
    const playable = withinBounds(settings, downloads.playable.get());
    const allowed = playable.filter(track => !keepOuts.rulesOut(track, wave));
    // Other downloads have no score and no feel, so they only fill a lack.
    const picked = allowed.filter(({ id }) => id in picks);
    const tracks = picked.length >= WAVE_BATCH_SIZE ? picked : allowed;
    return pickOffline(
      tracks.map(track => ({ track, ...(picks[track.id] ?? UNSCORED) })),
      {
        settings,
        count,
        recent: [...heardIds.get().map(id => ({ id })), ...recent],
        seedTracks: recent.filter(({ id }) => seed?.trackIds?.includes(id)),
        random: platform.random,
      },
    );
  }

  return { draw };
}
