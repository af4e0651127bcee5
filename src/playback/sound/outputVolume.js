import { createStore } from '../../storage/store.js';
import { createSwitchingStore } from '../../storage/switchingStore.js';

/**
 * The `{ volume, muted }` that the controls show and change: this device's, or that of an
 * engine with a `volume` store of its own, such as a speaker. `isFixed` means that it has none.
 */
export function createOutputVolume({ soundSettings, signal }) {
  const output = createStore(null);
  const volumeOf = engine => engine?.volume ?? soundSettings;
  return {
    ...createSwitchingStore(output, volumeOf, signal),
    follow: output.set,
  };
}
