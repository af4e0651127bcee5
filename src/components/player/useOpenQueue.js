import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useServices } from '../../hooks/useServices.js';

/** Shows or hides the queue `beside` the page where there is room for it, and otherwise opens its screen. */
export function useOpenQueue(beside) {
  const { isSideQueueOpen } = useServices();
  const open = useOpenScreen();
  return () =>
    beside ? isSideQueueOpen.update(isOpen => !isOpen) : open('Queue');
}
