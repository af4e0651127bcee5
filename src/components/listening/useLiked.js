import { useSyncExternalStore } from 'react';
import { useListener } from '../../hooks/useServices.js';

export function useLiked(track) {
  const { likes } = useListener();
  return useSyncExternalStore(likes.subscribe, () => likes.isLiked(track));
}
