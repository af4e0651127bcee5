import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../../hooks/usePlayer.js';

/** The `track` that follows and its `title`, which without one says why. */
export function useUpNext() {
  const { t } = useTranslation('player');
  const track = usePlayerState(state => state.next?.track);
  const hasMore = usePlayerState(state => state.hasMore);
  return {
    track,
    title: track?.title ?? t(hasMore ? 'findingNext' : 'nothingNext'),
  };
}
