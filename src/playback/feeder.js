import sumBy from 'lodash/sumBy.js';
import { itemSource } from './playerState.js';
import {
  indexOfItem,
  insertTracks,
  removeItems,
  shuffled,
  trimHistory,
  upcoming,
} from './queue.js';
import { retryDelayMs } from './retry.js';

const MIN_UPCOMING = 3;
/** About two hours, for an engine that plays on while the app sleeps. */
const MIN_UPCOMING_UNATTENDED = 30;
const HISTORY_KEPT = 100;

const replaceable = (queue, { keepNext }) =>
  upcoming(queue)
    .slice(keepNext ? 1 : 0)
    .filter(item => !item.pinned);

/** Whether the queue holds less than the engine needs, by its capabilities. */
function isShort({ items, index }, { tracksAhead, prefetchMs = 0 }) {
  const coming = items.slice(index + 1, index + 1 + MIN_UPCOMING_UNATTENDED);
  const needsMany =
    tracksAhead || sumBy(coming, 'track.durationMs') < prefetchMs;
  return coming.length < (needsMany ? MIN_UPCOMING_UNATTENDED : MIN_UPCOMING);
}

/** Swaps out the `replacing` items, but for those that came up or were moved since. */
function dropReplaced(queue, tracks, replacing, replacement) {
  if (!replacement || tracks.length === 0) {
    return { queue, tracks };
  }
  const stillLoose = new Set(replaceable(queue, replacement));
  const rest = removeItems(
    queue,
    replacing.filter(item => stillLoose.has(item)),
  );
  const keptTrackIds = replacing
    .filter(item => indexOfItem(rest, item.id) !== -1)
    .map(item => item.track.id);
  return {
    queue: rest,
    tracks: tracks.filter(track => !keptTrackIds.includes(track.id)),
  };
}

/**
 * Keeps the queue supplied from its feed, one request at a time. A feed is
 * `{ more(state, options) }`, which resolves with `{ tracks, state }`.
 */
export function createFeeder({
  platform: { clock, random },
  state,
  driver,
  reachability,
  signal,
}) {
  const feeds = new Map();
  let request = null;
  let running = Promise.resolve();
  let wantedReplacement = null;
  let failures = 0;
  let cancelRetry = null;

  function takeBatch(batch, replacing, replacement) {
    const { feed, context, shuffle, queue: before } = state.get();
    const { queue, tracks } = dropReplaced(
      before,
      batch.tracks,
      replacing,
      replacement,
    );
    const extended = insertTracks(
      queue,
      queue.items.length,
      shuffle ? shuffled(tracks, random) : tracks,
      { source: itemSource(context), ...batch.itemFields },
    );
    state.change({
      queue: trimHistory(extended, HISTORY_KEPT),
      feed: batch.state ? { kind: feed.kind, state: batch.state } : null,
      context: batch.context ?? context,
    });
  }

  async function fetchBatch(replacement) {
    const { feed, queue, shuffle } = state.get();
    const replacing = replacement
      ? replaceable(queue, replacement).filter(
          item => !(replacement.keepPrefetched && driver.hasPrefetched(item)),
        )
      : [];
    const own = new AbortController();
    request = own;
    const batch = await feeds
      .get(feed.kind)
      .more(feed.state, {
        signal: own.signal,
        replacing,
        queued: queue.items,
        shuffle,
      })
      .catch(() => null);
    if (request !== own) {
      return;
    }
    if (batch) {
      takeBatch(batch, replacing, replacement);
    }
    request = null;
    failures = batch?.tracks.length > 0 ? 0 : failures + 1;
    if (failures > 0) {
      cancelRetry?.();
      cancelRetry = clock.after(retryDelayMs(failures, random), retryNow);
    }
    await supply();
  }

  function supply() {
    const { feed, queue } = state.get();
    const capabilities = driver.capabilities();
    const isDue =
      wantedReplacement || (isShort(queue, capabilities) && !cancelRetry);
    // A speaker that has not been heard from may be deep in the tail already.
    const isHeld = request || capabilities.isOutOfTouch;
    if (isHeld || !isDue || !feeds.has(feed?.kind) || signal.aborted) {
      return undefined;
    }
    const replacement = wantedReplacement;
    wantedReplacement = null;
    running = fetchBatch(replacement);
    return running;
  }

  function stopWaiting() {
    cancelRetry?.();
    cancelRetry = null;
  }

  function retryNow() {
    stopWaiting();
    supply();
  }

  function abandon() {
    request?.abort();
    request = null;
    wantedReplacement = null;
    failures = 0;
    stopWaiting();
  }

  state.subscribe((now, before) => {
    if (now.queueId !== before.queueId || !now.feed) {
      abandon();
    }
    supply();
  });
  // Either way: offline, a feed may be able to draw on downloads.
  reachability.online.subscribe(retryNow);
  signal.addEventListener('abort', abandon);

  return {
    registerFeed(kind, feed) {
      feeds.set(kind, feed);
      supply();
    },
    replaceFeedTail({ keepNext = true, keepPrefetched = false } = {}) {
      if (state.get().feed) {
        wantedReplacement = {
          keepNext: keepNext && (wantedReplacement?.keepNext ?? true),
          keepPrefetched:
            keepPrefetched && (wantedReplacement?.keepPrefetched ?? true),
        };
        supply();
      }
      return running;
    },
  };
}
