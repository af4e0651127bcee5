import { createStore } from '../storage/store.js';

/**
 * The `{ volume, muted }` that the controls show and change: this device's, or that of an
 * engine with a `volume` store of its own, such as a speaker. `isFixed` means that it has none.
 */
export function createOutputVolume({ soundSettings, signal }) {
  const shown = createStore(soundSettings.get());
  let source = soundSettings;
  let unsubscribe = source.subscribe(shown.set);
  signal.addEventListener('abort', () => unsubscribe());

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    merge: fields => source.merge(fields),
    follow(engine) {
      unsubscribe();
      source = engine.volume ?? soundSettings;
      unsubscribe = source.subscribe(shown.set);
      shown.set(source.get());
    },
  };
}
