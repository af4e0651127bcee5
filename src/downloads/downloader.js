import omit from 'lodash/omit.js';
import { DAY_MS } from '../../protocol/calendar.js';
import { onAbort } from '../storage/events.js';
import { createStore } from '../storage/store.js';
import { createDownloadQueue } from './downloadQueue.js';

// A browser allows six connections to a server, and playing and browsing need the rest.
const FETCHING_AT_ONCE = 4;
// A track that is being written frees its connection, but a slow disk must not let them pile up.
const RUNNING_AT_ONCE = 8;
const RETRY_DELAYS_MS = [5000, 30_000, 120_000];
const OUTDATED_RETRY_MS = DAY_MS;
// On a fast link a track arrives in less, and redraws nothing on its way.
const PROGRESS_EVERY_MS = 250;
const REASONS = [
  'no_space',
  'private_window',
  'not_found',
  'conversion_failed',
  'server_failed',
  'not_music',
];
// Any other failure may be a proxy's, answering in the server's place.
const DEVICE_REASONS = ['no_space', 'private_window'];

export const lacksSpace = entry => entry.reason === 'no_space';

/** Works through the entries that are not done, whenever this device may download. */
export function createDownloader({
  platform,
  reachability,
  connected,
  settings,
  manifest,
  cleanup,
  fetchTrack,
  signal,
}) {
  const { clock, network, inCharge } = platform;
  const { collections, entries } = manifest;
  const { online } = reachability;
  const queue = createDownloadQueue(manifest);
  const running = new Map();
  /** From 0 to 1, by the id of each track that is downloading. */
  const progress = createStore({});
  /** Why nothing may be downloaded now: offline, savesData or metered; else null. */
  const obstacle = createStore(null);
  let isStarted = false;
  let cancelWake;

  function findObstacle() {
    if (!online.get()) {
      return 'offline';
    }
    if (network.get().savesData) {
      return 'savesData';
    }
    return settings.get().wifiOnly && network.get().metered ? 'metered' : null;
  }

  const mayDownload = () =>
    isStarted && !findObstacle() && inCharge.get() && !signal.aborted;

  function freeSlots() {
    const fetching = Object.values(progress.get()).filter(share => share < 1);
    return Math.min(
      FETCHING_AT_ONCE - fetching.length,
      RUNNING_AT_ONCE - running.size,
    );
  }

  async function noteFailure({ track }, error, attempt) {
    const reason = REASONS.includes(error.code) ? error.code : 'cut_off';
    if (!DEVICE_REASONS.includes(reason) && !attempt.aborted) {
      // Finding the server out of reach aborts the attempt, which then does not count.
      await reachability.check();
    }
    if (attempt.aborted) {
      return;
    }
    const entry = entries.get(track.id);
    const { failures = 0 } = entry;
    const delayMs = RETRY_DELAYS_MS[failures];
    if (entry.isOutdated) {
      // The old copy still plays, so nobody is shown a failure to retry.
      const retryAtMs = clock.now() + (delayMs ?? OUTDATED_RETRY_MS);
      entries.change([
        [track.id, { ...entry, failures: failures + 1, retryAtMs }],
      ]);
    } else {
      manifest.setState([track.id], {
        state: 'failed',
        reason,
        failures: failures + 1,
        retryAtMs: delayMs ? clock.now() + delayMs : null,
      });
    }
  }

  async function download(entry) {
    const { id } = entry.track;
    const attempt = new AbortController();
    let latestShare = 0;
    let cancelShowing = null;
    function showProgress() {
      cancelShowing?.();
      cancelShowing = null;
      if (running.get(id) === attempt) {
        progress.merge({ [id]: latestShare });
      }
    }
    function onProgress(share) {
      latestShare = Math.min(share, 1);
      if (latestShare < 1) {
        cancelShowing ??= clock.after(PROGRESS_EVERY_MS, showProgress);
      } else if (progress.get()[id] !== 1) {
        showProgress();
        schedule();
      }
    }
    running.set(id, attempt);
    showProgress();
    await fetchTrack(entry.track, {
      signal: attempt.signal,
      onProgress,
      onStall: reachability.check,
    }).catch(error => noteFailure(entry, error, attempt.signal));
    running.delete(id);
    progress.update(shares => omit(shares, [id]));
    if (!entries.get(id)) {
      cleanup.deleteUnlisted();
    }
    schedule();
  }

  function startWhatIsDue() {
    const failed = queue.failed();
    // While one track does not fit, fetching the others would only waste the network.
    const waiting = (
      failed.some(lacksSpace)
        ? failed.filter(lacksSpace)
        : [...failed, ...queue.firstQueued(RUNNING_AT_ONCE)]
    ).filter(
      ({ track, retryAtMs }) => retryAtMs !== null && !running.has(track.id),
    );
    const nowMs = clock.now();
    const waitMs = ({ retryAtMs = 0 }) => retryAtMs - nowMs;

    waiting
      .filter(entry => waitMs(entry) <= 0)
      .slice(0, freeSlots())
      .forEach(download);
    const waits = waiting.map(waitMs).filter(eachMs => eachMs > 0);
    if (waits.length > 0) {
      cancelWake = clock.after(Math.min(...waits), schedule);
    }
  }

  function schedule() {
    obstacle.set(findObstacle());
    cancelWake?.();
    running.forEach((attempt, id) => {
      if (!mayDownload() || !entries.get(id)) {
        attempt.abort();
      }
    });
    if (mayDownload() && freeSlots() > 0) {
      startWhatIsDue();
    }
  }

  /** Gives failed entries, or those of them that are `wanted`, a fresh set of tries. */
  function retry(wanted = () => true) {
    const failed = queue.failed().filter(entry => entry.state === 'failed');
    manifest.setState(
      failed.filter(wanted).map(({ track }) => track.id),
      { state: 'queued' },
    );
  }

  /** What failed on one connection may well arrive on the next. */
  const onConnection = isUp => isUp && mayDownload() && retry();

  const inputs = [collections, entries, online, network, inCharge, settings];
  onAbort(
    signal,
    ...inputs.map(input => input.subscribe(schedule)),
    connected.subscribe(onConnection),
    obstacle.subscribe(found => onConnection(!found)),
    schedule,
  );

  return {
    progress,
    obstacle,
    mayDownload,
    retry,
    start() {
      isStarted = true;
      onConnection(true);
      schedule();
    },
  };
}
