import { useSyncExternalStore } from 'react';
import { useIsShown } from './useIsShown.js';
import { useListener } from './useServices.js';
import { useStore } from './useStore.js';

const ignoreChanges = () => () => {};

export const usePlayer = () => useListener().player;

/** Redraws only when the selected part of the player's state changes. */
export const usePlayerState = select => useStore(usePlayer().state, select);

export const useCurrentTrack = () =>
  usePlayerState(state => state.current?.track);

export const useIsCurrent = track =>
  usePlayerState(
    state => Boolean(track) && state.current?.track.id === track.id,
  );

/** Selects from `{ positionMs, bufferedMs }`, and rests while nobody can see it. */
export function usePosition(select) {
  const { position } = usePlayer();
  const subscribe = useIsShown() ? position.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(position.get()));
}
