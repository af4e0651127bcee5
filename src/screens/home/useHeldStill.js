import { useState } from 'react';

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
