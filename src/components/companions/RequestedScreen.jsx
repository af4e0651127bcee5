import { useEffect } from 'react';
import { useStore } from '../../hooks/useStore.js';

/** Draws nothing. Opens each screen that a link puts in the store `requested`, once. */
export function RequestedScreen({ requested, navigation }) {
  const screen = useStore(requested);
  useEffect(() => {
    if (screen) {
      requested.set(null);
      // A form that is already open would keep its old values.
      if (screen.params) {
        navigation.push(screen.name, screen.params);
      } else {
        navigation.navigate(screen.name, undefined, { pop: true });
      }
    }
  }, [screen, requested, navigation]);
  return null;
}
