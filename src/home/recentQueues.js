import find from 'lodash/find.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import { indexOfCopy, RECENTS_SHOWN } from '../../protocol/recentQueues.js';
import { followPlayer } from './followPlayer.js';
import { fetchQueueTracks, recentsQuery } from './homeApi.js';
import { keyOfRecent } from './recentsIn.js';
import { createUnsentRecents } from './unsentRecents.js';

/** The server's `recents`, newest first, as they will be once it has heard some `news`. */
export function withNews(recents, news) {
  const byKey = keyBy(recents, keyOfRecent);
  for (const { place, shown, ...recent } of news) {
    const key = keyOfRecent(recent);
    const { at = '', artworkUrls = shown?.artworkUrls } = byKey[key] ?? {};
    if (recent.at >= at) {
      byKey[key] = place && { ...recent, ...place, ...shown, artworkUrls };
    }
  }
  const listed = Object.values(byKey).filter(Boolean);
  return orderBy(listed, 'at', 'desc').slice(0, RECENTS_SHOWN);
}

/** The albums, playlists and hand-built queues that were left unfinished, on any of the listener's devices. */
export function createRecentQueues({
  platform: { clock },
  api,
  queryClient,
  storage,
  reachability,
  library,
  player,
  toasts,
  signal,
}) {
  const query = recentsQuery(api);
  const { queryKey } = query;
  const unsent = createUnsentRecents({
    api,
    storage,
    reachability,
    signal,
    // The server may be out of reach by the time that Home asks it.
    onSent(news) {
      queryClient.setQueryData(queryKey, had => had && withNews(had, [news]));
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
  let lastAtMs = 0;

  function report({ kind, id, place = null, shown }) {
    const replaced = find(queryClient.getQueryData(queryKey), { kind, id });
    // Later than what it replaces, whatever this device's clock says.
    const afterMs = Math.max(lastAtMs, Date.parse(replaced?.at) || 0);
    lastAtMs = Math.max(clock.now(), afterMs + 1);
    unsent.add({ kind, id, at: new Date(lastAtMs).toJSON(), place, shown });
  }
  const remove = ({ kind, id }) => report({ kind, id });
  followPlayer({ player, keep: report, drop: remove });

  async function tracksOf({ kind, id, trackIds }) {
    if (kind === 'album') {
      return library.tracksOf({ album: { id } });
    }
    if (!trackIds) {
      return fetchQueueTracks(api, id);
    }
    const found = keyBy(await library.source.get().lookUp(trackIds), 'id');
    return trackIds.map(trackId => found[trackId]).filter(Boolean);
  }

  async function resume(recent) {
    const { kind, id, name, positionMs, shuffle } = recent;
    const options = { context: { kind, id, name }, positionMs, shuffle };
    if (kind === 'playlist') {
      await library.resumePlaylist({ id }, recent, options);
      return;
    }
    const isWanted = player.expectMusic();
    const tracks = await tracksOf(recent);
    const trackIds = tracks.map(track => track.id);
    if (isWanted()) {
      const index = indexOfCopy(trackIds, recent);
      player.playTracks(tracks, { ...options, index });
    }
  }

  return {
    query,
    unsent: unsent.list,
    remove,
    resume: recent => resume(recent).catch(toasts.showFailure),
  };
}
