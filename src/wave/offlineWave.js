import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { WAVE } from '../downloads/subjects.js';
import { pickOffline } from './offlinePicker.js';

const UNSCORED = { score: 0.3, feel: {} };

/** The wave without a server, drawn from what is on the device. */
export const createOfflineWave = ({ platform, downloads, withinBounds }) => ({
  async draw({ settings, count, recent }) {
    await downloads.ready;
    const picks = downloads.collectionOf(WAVE)?.picks ?? {};
    const playable = withinBounds(settings, downloads.playable.get());
    // Other downloads may be what the listener keeps out of the wave, so they only fill a lack.
    const picked = playable.filter(({ id }) => id in picks);
    const tracks = picked.length >= WAVE_BATCH_SIZE ? picked : playable;
    return pickOffline(
      tracks.map(track => ({ track, ...(picks[track.id] ?? UNSCORED) })),
      { settings, count, recent, random: platform.random },
    );
  },
});
