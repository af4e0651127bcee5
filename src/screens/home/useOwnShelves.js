import { useEffect } from 'react';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { usePlaylists } from '../../components/playlists/usePlaylists.js';
import { suggestionsQuery } from '../../home/homeApi.js';
import { withNews } from '../../home/recentQueues.js';
import { useNow } from '../../hooks/useNow.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { localDay } from '../../listening/periods.js';
import { useOwnQuery } from './useOwnQuery.js';

const NO_SUGGESTIONS = { mixes: [], forgotten: [] };

function useRecents() {
  const { recentQueues, downloads } = useListener();
  const { data = [], isAwaited } = useOwnQuery(recentQueues.query);
  const unsent = useStore(recentQueues.unsent);
  const playingId = usePlayerState(state => state.musicId);
  const onlyDownloads = useOnlyDownloads();
  const downloaded = useStore(downloads.playable, all => onlyDownloads && all);
  const { data: playlists = [] } = usePlaylists();

  const isOnDevice = ({ kind, id, trackId, trackIds }) =>
    downloaded.some(track => track.id === trackId) &&
    (kind === 'album' || trackIds || playlists.some(each => each.id === id));
  // A queue is listed only once other music has replaced it.
  const recents = withNews(data, unsent).filter(
    recent => recent.id !== playingId && (!onlyDownloads || isOnDevice(recent)),
  );
  return { recents, isAwaited };
}

function useSuggestions() {
  const { api, queryClient } = useListener();
  const { data, canAsk, isAwaited } = useOwnQuery(suggestionsQuery(api));
  const today = localDay(useNow());
  useEffect(() => {
    const { queryKey } = suggestionsQuery(api);
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [api, queryClient, today]);
  return { ...((canAsk && data) || NO_SUGGESTIONS), isAwaited };
}

/** The listener's `recents`, `mixes` and `forgotten` favourites. Offline, only what plays from the downloads. */
export function useOwnShelves() {
  const left = useRecents();
  const suggested = useSuggestions();
  return {
    ...left,
    ...suggested,
    isAwaited: left.isAwaited || suggested.isAwaited,
  };
}
