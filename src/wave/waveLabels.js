import { DEFAULT_WAVE_SETTINGS } from '../../protocol/wave.js';

export const settingKey = (name, value) => `wave:${name}.${value}`;

/** Translation keys that name the settings, as in "Calm · Work · Familiar". */
export function settingsKeys(settings) {
  const keys = Object.entries(DEFAULT_WAVE_SETTINGS)
    .filter(([name, usual]) => settings[name] !== usual)
    .map(([name]) => settingKey(name, settings[name]));
  return keys.length > 0 ? keys : ['wave:anyMood'];
}

/** What the player shows as the source of a wave's queue. */
export function waveContext({ settings, seed, offline }) {
  if (seed && !offline) {
    return { kind: 'wave', name: seed.name };
  }
  const keys = settingsKeys(settings);
  return { kind: 'wave', nameKeys: offline ? ['wave:offline', ...keys] : keys };
}
