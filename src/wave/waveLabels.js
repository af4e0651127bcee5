import { DEFAULT_WAVE_SETTINGS } from '../../protocol/wave.js';
import { joinFacts } from '../i18n/joinFacts.js';

export const settingKey = (name, value) => `wave:${name}.${value}`;

/** Translation keys that name the settings, as in "Calm · Work · Familiar". Their `rulesName` follows these. */
function settingsKeys(settings) {
  const keys = Object.entries(DEFAULT_WAVE_SETTINGS)
    .filter(([name, usual]) => settings[name] !== usual)
    .map(([name]) => settingKey(name, settings[name]));
  return keys.length > 0 || settings.rulesName ? keys : ['wave:anyMood'];
}

/** "Calm · Jazz · 1970s" */
export const describeSettings = (t, settings) =>
  joinFacts(...settingsKeys(settings).map(key => t(key)), settings.rulesName);

/** What the player shows as the source of a wave's queue. */
export function waveContext({ settings, seed, offline }) {
  if (seed && !offline) {
    return { kind: 'wave', name: seed.name };
  }
  const keys = settings.name ? [] : settingsKeys(settings);
  return {
    kind: 'wave',
    nameKeys: offline ? ['wave:offline', ...keys] : keys,
    name: settings.name ?? settings.rulesName,
  };
}
