import { useLayout } from '../../hooks/useLayout.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';

/** Starts the wave, from a seed if given one, and shows it unless the player bar already does. */
export function useStartWave() {
  const { wave } = useListener();
  const open = useOpenScreen();
  const { wide } = useLayout();
  return async seed => {
    const began = await (seed ? wave.startFrom(seed) : wave.start());
    if (began && !wide) {
      open('NowPlaying');
    }
  };
}
