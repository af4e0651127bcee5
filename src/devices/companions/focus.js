import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { createStore } from '../../storage/store.js';
import { moodAndActivityIn } from './moodAndActivity.js';

const isValidChoice = fields => isEqual(moodAndActivityIn(fields), fields);

const PRESET = {
  version: 1,
  initial: { isOn: false, mood: 'calm', activity: 'any' },
  isValid: ({ isOn, ...feel }) => isValidChoice(feel),
};
// Saved, because a focus often ends after the app has.
const OVERRIDE = {
  version: 1,
  initial: { applied: {}, before: {} },
  isValid: ({ applied, before }) => [applied, before].every(isValidChoice),
};

/** Gives back what the last focus replaced, unless the listener has chosen something else since. */
function applySettings({ wave: { settings }, storage }, wanted) {
  const override = storage.store('focus', OVERRIDE);
  const { applied, before } = override.get();
  if (!isEqual(wanted, applied)) {
    const now = settings.get();
    const own = {
      ...now,
      ...pickBy(before, (value, name) => now[name] === applied[name]),
    };
    override.set({ applied: wanted, before: pick(own, Object.keys(wanted)) });
    settings.set({ ...own, ...wanted });
  }
}

/**
 * Sets the wave's mood and activity for as long as a focus lasts. iOS reports the
 * two as its filter has them; Android reports only `{ mode: 'doNotDisturb' }`.
 */
export function createFocus({ companions, account, storage }) {
  const preset = storage.store('do-not-disturb', PRESET);
  const reported = createStore(null);

  function wantedSettings() {
    const usesPreset =
      reported.get().mode === 'doNotDisturb' && preset.get().isOn;
    return moodAndActivityIn(usesPreset ? preset.get() : reported.get());
  }

  function apply() {
    if (account.listener.get() && reported.get()) {
      applySettings(account.listener.get(), wantedSettings());
    }
  }

  [preset, reported, account.listener].forEach(store => store.subscribe(apply));
  return {
    catchUp: companions.watchFocus(reported.set),
    follow: reported.set,
    doNotDisturb: companions.followsDoNotDisturb ? preset : null,
  };
}
