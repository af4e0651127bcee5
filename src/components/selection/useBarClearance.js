import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** The selection's bar floats over this much of a wide page's foot. On a phone it takes the dock's place. */
const BAR_CLEARANCE = 64;

/** How far something that floats must rise to clear that bar. */
export function useBarClearance() {
  const isSelecting = useStore(useServices().selection.current, Boolean);
  return useLayout().wide && isSelecting ? BAR_CLEARANCE : 0;
}
