import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** False under another screen, in a hidden tab, and with a phone's screen off. */
export function useIsShown() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(watchAppState, isInForeground) && isFocused;
}
