import { createStore } from '../storage/store.js';
import { derivedFrom } from '../storage/table.js';
import { startBackgroundSync } from './backgroundSync.js';
import { createCleanup } from './cleanup.js';
import { createCollectionActions } from './collectionActions.js';
import { createCovers } from './covers.js';
import { createDownloader } from './downloader.js';
import {
  collectionFetchers,
  fetchArtistSuccessors,
  fetchTrackStates,
} from './downloadsApi.js';
import {
  GUEST_DOWNLOADS_MAX,
  openDownloadSettings,
} from './downloadSettings.js';
import { createDownloadStatus } from './downloadStatus.js';
import { createFallback } from './fallback.js';
import { createTrackFetcher } from './fetchTrack.js';
import { createFolders } from './folders.js';
import { createManifest, isDone } from './manifest.js';
import { createSavedExtras } from './savedExtras.js';

/** The downloads of one user of one server. docs/internals/offline.md gives the rules. */
export function createDownloads({
  platform,
  api,
  server,
  user,
  storage,
  tables,
  reachability,
  messages,
  changes,
  outbox,
  marks,
  toasts,
  signal,
}) {
  const { clock } = platform;
  const settings = openDownloadSettings(storage);
  const manifest = createManifest({ clock, tables });
  const fallback = createFallback({ reachability, manifest });
  const folders = createFolders({ platform, root: tables.path });
  const covers = createCovers({ platform, api, tables, folders });
  const extras = createSavedExtras({ api, tables, fallback, manifest, signal });
  const cleanup = createCleanup({ manifest, folders, covers, extras, signal });
  const fetchTrack = createTrackFetcher({
    platform,
    api,
    server,
    settings,
    manifest,
    folders,
    covers,
    extras,
  });
  const downloader = createDownloader({
    platform,
    reachability,
    connected: messages.connected,
    settings,
    manifest,
    cleanup,
    fetchTrack,
    signal,
  });
  const actions = createCollectionActions({
    clock,
    isGuest: user.role === 'guest',
    fetchers: collectionFetchers({ api, outbox, settings }),
    fetchStates: (...question) => fetchTrackStates(api, ...question),
    fetchSuccessors: id => fetchArtistSuccessors(api, id),
    manifest,
    downloader,
    cleanup,
    signal,
  });
  const status = createDownloadStatus({ manifest, covers, downloader });
  const { entries } = manifest;

  const revision = createStore(0);
  [manifest.collections, entries, covers.stored].forEach(table =>
    table.subscribe(() => revision.update(count => count + 1)),
  );

  // With part of the list unread, the cleanup would take good files for orphans.
  const ready = Promise.all([manifest.loaded, covers.stored.loaded]).then(
    loaded => {
      const isWhole = loaded.every(Boolean);
      if (isWhole && !signal.aborted) {
        downloader.start();
        startBackgroundSync({
          platform,
          storage,
          changes,
          marks,
          manifest,
          covers,
          extras,
          cleanup,
          downloader,
          actions,
          signal,
        });
      }
      return isWhole;
    },
  );

  const whenReady =
    action =>
    (...given) =>
      ready
        .then(isWhole =>
          isWhole
            ? action(...given)
            : toasts.show({ text: 'downloads:unreadable' }),
        )
        .catch(toasts.showFailure);

  async function add(...wanted) {
    const counts = await actions.add(...wanted);
    if (counts?.kept < counts?.wanted) {
      const values = { max: GUEST_DOWNLOADS_MAX };
      toasts.show({ text: 'downloads:guestLimit', values });
    } else if (counts && downloader.obstacle.get()) {
      toasts.show({
        text: `downloads:startsLater.${downloader.obstacle.get()}`,
      });
    }
  }

  const doneTracks = derivedFrom([manifest.collections, entries], () =>
    status
      .chosenEntries()
      .filter(isDone)
      .map(({ track }) => track),
  );

  const playableTracks = derivedFrom([entries], () =>
    entries
      .rows()
      .filter(isDone)
      .map(({ track }) => track),
  );

  return {
    ...status,
    ready,
    fallback,
    covers,
    revision,
    settings,
    progress: downloader.progress,
    obstacle: downloader.obstacle,
    /** The Tracks that the listener chose and that have arrived. */
    tracks: { get: doneTracks, subscribe: manifest.onFilesChange },
    /** The same with those of the offline wave. */
    playable: { get: playableTracks, subscribe: manifest.onFilesChange },
    fetchLyrics: extras.fetchLyrics,
    fetchOutline: extras.fetchOutline,
    add: whenReady(add),
    refresh: whenReady(actions.refresh),
    remove: whenReady(actions.remove),
    dropTracks: whenReady(actions.dropTracks),
    removeAll: whenReady(actions.removeAll),
    retry(subject) {
      const trackIds = status.collectionOf(subject)?.trackIds ?? [
        subject.track?.id,
      ];
      downloader.retry(({ track }) => trackIds.includes(track.id));
    },
    retryAll: () => downloader.retry(),

    localFiles(trackId) {
      const entry = entries.get(trackId);
      return isDone(entry)
        ? entry.fileNames.map(name => folders.pathOf(entry.folder, name))
        : null;
    },
  };
}
