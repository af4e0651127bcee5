import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { toItems } from './playerState.js';
import { removeItems, replaceItems, trimHistory, upcoming } from './queue.js';
import { withoutPartialWorks } from './queuedWorks.js';
import { retryDelayMs } from './retry.js';
import { isWavePick } from './linedUpWave.js';

const MIN_UPCOMING = 3;
/** About two hours, for an engine that plays on while the app sleeps. */
const MIN_UPCOMING_UNATTENDED = 30;
const HISTORY_KEPT = 100;

/** Whether the queue holds less than the engine needs, by its capabilities. */
function isShort({ items, index }, { playsUnattended, prefetchMs = 0 }) {
  const coming = items.slice(index + 1, index + 1 + MIN_UPCOMING_UNATTENDED);
  const needsMany =
    playsUnattended || sumBy(coming, 'track.durationMs') < prefetchMs;
  return coming.length < (needsMany ? MIN_UPCOMING_UNATTENDED : MIN_UPCOMING);
}

/**
 * Keeps the queue supplied from its feed, one request at a time. A feed is
 * `{ more(state, options), takeBack?(state, items) }`, and `more` resolves with `{ tracks, state }`.
 * A null state ends it for good, one that `isAtEnd` goes on only to repeat, and one that `isDry` is
 * asked again only for a new tail.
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

  function replaceable({ keepNext, keepPrefetched }) {
    const { queue, feed } = state.get();
    const loose = upcoming(queue)
      .slice(keepNext ? 1 : 0)
      .filter(feed.linedUp ? isWavePick : item => !item.pinned)
      .filter(item => !(keepPrefetched && driver.hasPrefetched(item)));
    return withoutPartialWorks(loose, queue.items);
  }

  function addBatch(batch, dropped, keptIds = []) {
    const { feed, queue } = state.get();
    const { context } = feed?.linedUp ?? state.get();
    const added = toItems(batch.tracks, context, batch.itemFields).filter(
      item => !keptIds.includes(item.track.id),
    );
    const extended = replaceItems(queue, dropped, added);
    const fed = batch.state ? { ...feed, state: batch.state } : null;
    const named = { context: batch.context ?? context };
    // Until a lined-up wave begins, the queue keeps its name and all of its own tracks.
    state.change(
      fed?.linedUp
        ? {
            queue: extended,
            feed: { ...fed, linedUp: { ...fed.linedUp, ...named } },
          }
        : { queue: trimHistory(extended, HISTORY_KEPT), feed: fed, ...named },
    );
  }

  /** Swaps out the `replacing` items, but for those that came up or were moved since. */
  function takeBatch(batch, replacing, replacement) {
    const isSwap = replacement && batch.tracks.length > 0;
    const loose = isSwap ? replaceable({ keepNext: replacement.keepNext }) : [];
    const [dropped, kept] = partition(replacing, item => loose.includes(item));
    const keptIds = kept.map(item => item.track.id);
    addBatch(batch, dropped, keptIds);
  }

  async function fetchBatch(replacement) {
    const { feed, items: queued, repeat } = state.get();
    const replacing = replacement ? replaceable(replacement) : [];
    const own = new AbortController();
    request = own;
    const options = { signal: own.signal, replacing, queued, repeat };
    const { more } = feeds.get(feed.kind);
    const batch = await more(feed.state, options).catch(() => null);
    if (request !== own) {
      return;
    }
    // An Undo may have put the feed back to an earlier state.
    if (batch && state.get().feed.state === feed.state) {
      takeBatch(batch, replacing, replacement);
    }
    request = null;
    const foundEnd =
      batch?.state?.isDry || (batch?.state?.isAtEnd && !feed.state.isAtEnd);
    failures = batch?.tracks.length > 0 || foundEnd ? 0 : failures + 1;
    if (failures > 0) {
      cancelRetry?.();
      cancelRetry = clock.after(retryDelayMs(failures, random), retryNow);
    }
    await supply();
  }

  function supply({ isAsked = false } = {}) {
    const { feed, hasMore, queue } = state.get();
    const capabilities = driver.capabilities();
    const isLow = isShort(queue, capabilities) && !cancelRetry;
    const isDue = hasMore
      ? isAsked || wantedReplacement || isLow
      : wantedReplacement && feed?.state.isDry;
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
    /** The feed, once it has taken back items that leave the queue unheard. */
    feedWithout(unheard) {
      const { feed, items } = state.get();
      const takeBack = feeds.get(feed?.kind)?.takeBack;
      // A part of a work would bring all of it back.
      return takeBack
        ? {
            ...feed,
            state: takeBack(feed.state, withoutPartialWorks(unheard, items)),
          }
        : feed;
    },
    /** Goes on from another state of the feed, without the `dropped` items. */
    resetFeed(feed, dropped) {
      abandon();
      state.change({ feed, queue: removeItems(state.get().queue, dropped) });
      supply({ isAsked: dropped.length > 0 });
    },
    /** Puts a batch that the feed has fetched by itself in place of the `dropped` items. */
    swapInBatch(batch, dropped) {
      abandon();
      addBatch(batch, dropped);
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
