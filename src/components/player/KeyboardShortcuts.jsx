import { useKeys } from '../../hooks/useKeys.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { SHORTCUTS } from '../../playback/shortcuts.js';
import { useOpenQueue } from './useOpenQueue.js';

/** Draws nothing. The shortcuts work for as long as it is mounted. */
export function KeyboardShortcuts({ hasSideQueue }) {
  const listener = useListener();
  const open = useOpenScreen();
  const openQueue = useOpenQueue(hasSideQueue);
  const areOn = useStore(
    listener.soundSettings,
    settings => settings.shortcuts,
  );
  const actions = SHORTCUTS.map(({ key, run }) => [
    key,
    () => run({ ...listener, open, openQueue }),
  ]);
  useKeys(Object.fromEntries(areOn ? actions : []));
  return null;
}
