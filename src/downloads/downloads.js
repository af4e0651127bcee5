import { createStore } from '../storage/store.js';
import { derivedFrom } from '../storage/table.js';
import { createCollecting } from './collectionActions.js';
import { createCovers } from './covers.js';
import {
  GUEST_DOWNLOADS_MAX,
  openDownloadSettings,
} from './downloadSettings.js';
import { createFolders } from './folders.js';
import { createHoldings, isDone } from './manifest.js';
import { createOverview } from './downloadStatus.js';
import { createSavedLyrics } from './savedLyrics.js';
import { createTidy } from './cleanup.js';
import { createTransfers, lacksSpace } from './downloader.js';
import { startUpkeep } from './backgroundSync.js';

// In order: each is handed the listener and those before it.
const PARTS = {
  settings: ({ storage }) => openDownloadSettings(storage),
  holdings: createHoldings,
  folders: createFolders,
  covers: createCovers,
  lyrics: createSavedLyrics,
  tidy: createTidy,
  transfers: createTransfers,
  collecting: createCollecting,
  overview: createOverview,
};

/** The downloads of one user of one server. docs/guide/offline.md gives the rules. */
export function createDownloads(listener) {
  const parts = { ...listener };
  for (const [name, create] of Object.entries(PARTS)) {
    parts[name] = create(parts);
  }
  const { toasts, holdings, folders, covers, transfers, collecting, overview } =
    parts;
  const { entries } = holdings;

  const revision = createStore(0);
  [holdings.collections, entries, covers.stored].forEach(table =>
    table.subscribe(() => revision.update(count => count + 1)),
  );

  // With part of the list unread, tidying up would take good files for strays.
  const ready = Promise.all([holdings.loaded, covers.stored.loaded]).then(
    loaded => {
      const isWhole = loaded.every(Boolean);
      if (isWhole && !listener.signal.aborted) {
        // Room may have been made since the app last ran.
        transfers.retry(lacksSpace);
        transfers.start();
        startUpkeep(parts);
      }
      return isWhole;
    },
  );

  const whenReady = action => subject =>
    ready
      .then(isWhole =>
        isWhole
          ? action(subject)
          : toasts.show({ text: 'downloads:unreadable' }),
      )
      .catch(toasts.showFailure);

  async function add(subject) {
    const counts = await collecting.add(subject);
    if (counts?.kept < counts?.wanted) {
      const values = { max: GUEST_DOWNLOADS_MAX };
      toasts.show({ text: 'downloads:guestLimit', values });
    } else if (counts && transfers.obstacle.get()) {
      toasts.show({
        text: `downloads:startsLater.${transfers.obstacle.get()}`,
      });
    }
  }

  const doneTracks = derivedFrom([holdings.collections, entries], () =>
    overview
      .chosenEntries()
      .filter(isDone)
      .map(({ track }) => track),
  );

  return {
    ...overview,
    ready,
    covers,
    revision,
    settings: parts.settings,
    progress: transfers.progress,
    obstacle: transfers.obstacle,
    /** The Tracks that the listener chose and that have arrived. */
    tracks: { get: doneTracks, subscribe: holdings.watchStock },
    /** The same with those of the offline wave. */
    playable: {
      get: () =>
        entries
          .rows()
          .filter(isDone)
          .map(({ track }) => track),
      subscribe: holdings.watchStock,
    },
    fetchLyrics: parts.lyrics.fetch,
    add: whenReady(add),
    refresh: whenReady(collecting.refresh),
    remove: whenReady(collecting.remove),
    removeAll: whenReady(collecting.removeAll),
    retry: trackId => transfers.retry(({ track }) => track.id === trackId),
    retryAll: () => transfers.retry(),

    localFiles(trackId) {
      const entry = entries.get(trackId);
      return isDone(entry)
        ? entry.fileNames.map(name => folders.pathOf(entry.folder, name))
        : null;
    },
  };
}
