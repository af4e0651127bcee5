import { DAY_MS } from '../../protocol/calendar.js';
import { isUnreachable } from '../api/ApiError.js';
import { onAbort } from '../storage/events.js';
import { isDone } from './manifest.js';
import { subjectOf } from './subjects.js';

// Lets the app start, and lets a tab that was in charge finish its last write.
const SETTLE_MS = 3000;
const SYNC_EVERY_MS = 15 * 60 * 1000;
const DETAILS_LAST_MS = DAY_MS;
const WAVE_LASTS_MS = 7 * DAY_MS;

/** Keeps downloads current without being asked: playlists, Liked, the wave, and each track's details. */
export function startBackgroundSync({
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
}) {
  const { clock, inCharge } = platform;
  const { collections, entries } = manifest;
  const detailsCheckedAtMs = storage.store('downloads-checked', {
    version: 1,
    initial: 0,
  });
  let hasComparedFiles = false;
  let cancelSync;

  const isOlderThan = (ageMs, sinceMs) =>
    Math.abs(clock.now() - sinceMs) >= ageMs;

  /** One item that the server stumbles over does not hold up the others. */
  async function forEachWhileAllowed(items, work) {
    for (const item of items) {
      if (!downloader.mayDownload()) {
        return;
      }
      await work(item).catch(
        error => isUnreachable(error) && Promise.reject(error),
      );
    }
  }

  const refreshAll = isDue =>
    forEachWhileAllowed(collections.rows().filter(isDue), collection =>
      actions.refresh(subjectOf(collection)),
    );

  /** Picks up new tags, covers and lyrics, and the analysis that transitions need. */
  async function refreshDetails() {
    await refreshAll(({ kind }) => ['track', 'album', 'artist'].includes(kind));
    await forEachWhileAllowed(
      entries.rows().filter(isDone),
      async ({ track }) => {
        await extras.saveIfMissing(track, signal);
        await covers.save(track.artworkUrl, { signal });
      },
    );
    if (downloader.mayDownload()) {
      detailsCheckedAtMs.set(clock.now());
    }
  }

  async function sync() {
    if (inCharge.get() && !hasComparedFiles) {
      hasComparedFiles = true;
      await cleanup.compareWithFiles();
    }
    await refreshAll(({ kind, refreshedAtMs }) =>
      kind === 'wave'
        ? isOlderThan(WAVE_LASTS_MS, refreshedAtMs) &&
          !platform.network.get().metered
        : ['playlist', 'liked'].includes(kind),
    );
    if (isOlderThan(DETAILS_LAST_MS, detailsCheckedAtMs.get())) {
      await refreshDetails();
    }
  }

  function scheduleSync(delayMs) {
    cancelSync?.();
    cancelSync = clock.after(delayMs, () => {
      scheduleSync(SYNC_EVERY_MS);
      // Nobody asked for this sync, so the next one tries again in silence.
      sync().catch(() => null);
    });
  }

  /** Stored tracks carry their marks through a restart offline. */
  const followMark = ([field, { get, subscribe }]) =>
    subscribe(trackIds =>
      entries.change(
        trackIds
          .map(entries.get)
          .filter(entry => entry && entry.track[field] !== get(entry.track))
          .map(({ track, ...entry }) => [
            track.id,
            { ...entry, track: { ...track, [field]: get(track) } },
          ]),
      ),
    );

  changes.on(['likes'], () => refreshAll(({ kind }) => kind === 'liked'));
  changes.on(['smartPlaylists'], () => refreshAll(({ isSmart }) => isSmart));
  changes.on(['playlists', 'scan', 'account'], () => scheduleSync(SETTLE_MS));
  onAbort(
    signal,
    ...Object.entries(marks.track).map(followMark),
    downloader.obstacle.subscribe(
      obstacle => obstacle || scheduleSync(SETTLE_MS),
    ),
    inCharge.subscribe(isInCharge => isInCharge && scheduleSync(SETTLE_MS)),
    () => cancelSync(),
  );
  scheduleSync(SETTLE_MS);
}
