import clamp from 'lodash/clamp.js';
import isEqual from 'lodash/isEqual.js';
import { QUALITIES } from '../../../protocol/media.js';
import { EQ_BANDS_HZ, EQ_LIMIT_DB, EQ_PRESETS, presetOf } from './equalizer.js';
import { NORMALIZATIONS } from '../../../protocol/loudness.js';
import { MAX_CROSSFADE_SEC, TRANSITIONS } from './transitionPlan.js';

const DEFAULTS = {
  transition: 'gapless',
  crossfadeSec: 6,
  eqBands: EQ_PRESETS.flat,
  eqPreset: 'flat',
  // The listener's own bands, kept when a preset replaces them.
  eqOwnBands: null,
  normalization: 'album',
  spatial: false,
  quality: 'original',
  meteredQuality: 'normal',
  volume: 1,
  muted: false,
  shortcuts: true,
};

const within = (value, min, max) =>
  Number.isFinite(value) && value >= min && value <= max;

const isValid = settings =>
  TRANSITIONS.includes(settings.transition) &&
  within(settings.crossfadeSec, 0, MAX_CROSSFADE_SEC) &&
  settings.eqBands.length === EQ_BANDS_HZ.length &&
  settings.eqBands.every(gainDb => within(gainDb, -EQ_LIMIT_DB, EQ_LIMIT_DB)) &&
  NORMALIZATIONS.includes(settings.normalization) &&
  QUALITIES.includes(settings.quality) &&
  QUALITIES.includes(settings.meteredQuality) &&
  within(settings.volume, 0, 1);

/** They belong to the device and its speakers, not to whoever is signed in. */
export const createSoundSettings = storage =>
  storage.store('sound', {
    version: 2,
    migrations: { 1: settings => ({ ...settings, eqOwnBands: null }) },
    initial: DEFAULTS,
    isValid,
  });

export const VOLUME_STEP = 0.05;

/** `volume` runs from 0 to 1. Choosing one also unmutes. */
export const setVolume = (output, volume) =>
  output.merge({ volume: clamp(volume, 0, 1), muted: false });

export function setEqualizer(soundSettings, eqBands) {
  if (!isEqual(eqBands, soundSettings.get().eqBands)) {
    soundSettings.merge({ eqBands, eqPreset: presetOf(eqBands) });
  }
}

/** The bands of each preset by name, with `custom` once the listener has set their own. */
export function eqPresetsOf({ eqPreset, eqBands, eqOwnBands }) {
  const custom = eqPreset === 'custom' ? eqBands : eqOwnBands;
  return custom ? { ...EQ_PRESETS, custom } : EQ_PRESETS;
}

export function chooseEqPreset(soundSettings, name) {
  const presets = eqPresetsOf(soundSettings.get());
  soundSettings.merge({ eqOwnBands: presets.custom ?? null });
  setEqualizer(soundSettings, presets[name]);
}

/** Mobile data never streams at a higher quality than Wi-Fi does. */
export const meteredQualities = ({ quality }) =>
  QUALITIES.slice(QUALITIES.indexOf(quality));

export function streamingQuality(settings, { metered, savesData }) {
  if (savesData) {
    return QUALITIES.at(-1);
  }
  const { quality, meteredQuality } = settings;
  const isLower = meteredQualities(settings).includes(meteredQuality);
  return metered && isLower ? meteredQuality : quality;
}
