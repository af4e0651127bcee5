import { QUALITIES } from '../../protocol/media.js';

export const GUEST_DOWNLOADS_MAX = 20;
export const WAVE_SIZES = [50, 100, 150, 200, 300, 500];

export const openDownloadSettings = storage =>
  storage.store('download-settings', {
    version: 1,
    initial: { quality: 'high', wifiOnly: true, waveSize: 100 },
    isValid: ({ quality, waveSize }) =>
      QUALITIES.includes(quality) && WAVE_SIZES.includes(waveSize),
  });
