import without from 'lodash/without.js';
import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { misfit } from '../../protocol/waveFit.js';
import { WAVE } from '../downloads/subjects.js';
import { pickOffline } from './offlinePicker.js';

const UNSCORED = 0.3;

/** The wave without a server, drawn from what is on the device. */
export function createOfflineWave({
  platform,
  storage,
  downloads,
  player,
  keepOuts,
  withinBounds,
  feels,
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
    await Promise.all([downloads.ready, keepOuts.loaded, feels.loaded]);
    const { settings, seed } = wave;
    const picks = downloads.collectionOf(WAVE)?.picks ?? {};
    const playable = withinBounds(settings, downloads.playable.get());
    const allowed = playable
      .filter(track => !keepOuts.rulesOut(track, wave))
      .map(track => ({
        track,
        score: UNSCORED,
        feel: feels.of(track),
        ...picks[track.id],
      }));
    // Other downloads have no score, so they only fill a lack.
    const picked = allowed.filter(({ track }) => track.id in picks);
    const fitting = picked.filter(({ feel }) => misfit(feel, settings) === 0);
    return pickOffline(fitting.length >= WAVE_BATCH_SIZE ? picked : allowed, {
      settings,
      count,
      recent: [...heardIds.get().map(id => ({ id })), ...recent],
      seedTracks: recent.filter(({ id }) => seed?.trackIds?.includes(id)),
      random: platform.random,
    });
  }

  return { draw };
}
