import { useEffect, useRef, useState } from 'react';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useServices } from '../../hooks/useServices.js';

const AT_REST_AFTER_MS = 2000;

/** Whether a finger or the mouse has just been at work in a view, and the handlers by which that view tells. */
export function usePointerUse() {
  const { clock } = useServices().platform;
  const [isInUse, setInUse] = useState(false);
  const cancelRest = useRef(null);
  useEffect(() => () => cancelRest.current?.(), []);
  function noteUse() {
    setInUse(true);
    cancelRest.current?.();
    cancelRest.current = clock.after(AT_REST_AFTER_MS, () => setInUse(false));
  }
  return [
    useIsShown() && isInUse,
    { onTouchStart: noteUse, onTouchMove: noteUse, onPointerMove: noteUse },
  ];
}

/**
 * While `isHeld`, a list takes in nothing new and keeps its order, so that nothing moves
 * under a finger. Its items stay up to date, and one that is gone still leaves.
 */
export function useHeldStill(items, keyOf, isHeld) {
  const keys = items.map(keyOf);
  const [heldKeys, setHeldKeys] = useState(keys);
  if (!isHeld && keys.join() !== heldKeys.join()) {
    setHeldKeys(keys);
  }
  return heldKeys.map(key => items[keys.indexOf(key)]).filter(Boolean);
}
