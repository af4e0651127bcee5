import { useEffect, useEffectEvent } from 'react';
import { useIsShown } from '../../hooks/useIsShown.js';

/** Draws nothing. Refreshes an outdated list once nobody is looking at it. */
export function RefreshUnseen({ onRefresh }) {
  const isShown = useIsShown();
  const refresh = useEffectEvent(onRefresh);
  useEffect(() => {
    if (!isShown) {
      refresh();
    }
  }, [isShown]);
  return null;
}
