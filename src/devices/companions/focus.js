import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { createStore } from '../../storage/store.js';
import { feelIn } from './moodAndActivity.js';

const isFeel = fields => isEqual(feelIn(fields), fields);

const PRESET = {
  version: 1,
  initial: { isOn: false, mood: 'calm', activity: 'any' },
  isValid: ({ isOn, ...feel }) => isFeel(feel),
};
// Saved, because a focus often ends after the app has.
const TAKEOVER = {
  version: 1,
  initial: { applied: {}, before: {} },
  isValid: ({ applied, before }) => [applied, before].every(isFeel),
};

/** Gives back what the last focus replaced, unless the listener has chosen something else since. */
function applyFeel({ wave: { settings }, storage }, wanted) {
  const takeover = storage.store('focus', TAKEOVER);
  const { applied, before } = takeover.get();
  if (!isEqual(wanted, applied)) {
    const now = settings.get();
    const own = {
      ...now,
      ...pickBy(before, (value, name) => now[name] === applied[name]),
    };
    takeover.set({ applied: wanted, before: pick(own, Object.keys(wanted)) });
    settings.set({ ...own, ...wanted });
  }
}

/**
 * Sets the wave's mood and activity for as long as a focus lasts. iOS reports the
 * two as its filter has them; Android reports only `{ mode: 'doNotDisturb' }`.
 */
export function createFocus({ platform: { companions }, account, storage }) {
  const preset = storage.store('do-not-disturb', PRESET);
  const reported = createStore(null);

  function wantedFeel() {
    const usesPreset =
      reported.get().mode === 'doNotDisturb' && preset.get().isOn;
    return feelIn(usesPreset ? preset.get() : reported.get());
  }

  function apply() {
    if (account.listener.get() && reported.get()) {
      applyFeel(account.listener.get(), wantedFeel());
    }
  }

  [preset, reported, account.listener].forEach(store => store.subscribe(apply));
  return {
    catchUp: companions.watchFocus(reported.set),
    follow: reported.set,
    doNotDisturb: companions.followsDoNotDisturb ? preset : null,
  };
}
