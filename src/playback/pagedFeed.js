import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import findLast from 'lodash/findLast.js';
import noop from 'lodash/noop.js';
import { endOf, nextBatch, toBatch } from '../../protocol/listBatches.js';
import { SHUFFLE_SEED } from '../../protocol/shuffle.js';
import { indexOfItem, upcoming } from './queue.js';

const KIND = 'paged';
const KINDS_OF_0_1_0 = ['track-list', 'playlist'];
const UNKNOWN_TOTAL = Number.MAX_SAFE_INTEGER;

const isFromList = item => !item.pinned;
const keyOf = item => item?.key ?? item?.track.id ?? null;
const placeOf = item => ({ round: item?.round ?? 0, after: keyOf(item) });

/** Whether shuffle has been switched, and the list has yet to follow. */
export const awaitsNewOrder = ({ feed, shuffle }) =>
  feed?.kind === KIND && shuffle !== (feed.state.seed !== null);

/** The state that goes on behind the items that are `kept`. */
const rewound = (state, kept) => ({
  ...state,
  ...placeOf(findLast(kept, isFromList)),
  isAtEnd: false,
});

/** What the listener has taken out of the list: for good by removing it, for one round by moving it. */
function omittedAfterEdit(omitted, now, before) {
  const [listed, earlier] = [now, before].map(({ items }) =>
    items.filter(isFromList),
  );
  const restored = differenceBy(listed, earlier, 'id').map(keyOf);
  const takenOut = differenceBy(earlier, listed, 'id').map(item => ({
    key: keyOf(item),
    ...(indexOfItem(now, item.id) >= 0 && { round: placeOf(item).round }),
  }));
  return [...omitted.filter(({ key }) => !restored.includes(key)), ...takenOut];
}

/**
 * Plays a list of any length, a page at a time, in its own order or shuffled by `seed`. Its place
 * is a `round` of the list and the entry that it goes on `after`, which hold in either order,
 * on any device and offline. `first` is the place that was playing when shuffle came on.
 */
export function createPagedFeed({
  random,
  player,
  readPage,
  onlyDownloads,
  toasts,
}) {
  let reordering = null;
  let isShuffleUnanswered = false;

  const seedFor = shuffle =>
    shuffle ? Math.floor(random() * SHUFFLE_SEED.max) : null;

  function more(state, { signal, repeat, queued }) {
    const earlierKeys = queued
      .filter(item => isFromList(item) && placeOf(item).round === state.round)
      .map(keyOf);
    const isOnline = !onlyDownloads.get();
    return nextBatch(readPage, state, {
      earlierKeys,
      isOnline,
      repeat,
      signal,
    });
  }

  /** Takes `dropped` out of the queue, and goes on behind what stays. */
  function rewind(state, dropped, changes) {
    const kept = difference(player.state.get().items, dropped);
    const feed = { kind: KIND, state: { ...rewound(state, kept), ...changes } };
    player.resetFeed(feed, dropped);
  }

  /** What is `coming` stays until a page in the new order is here, since the server may be gone. */
  async function reorder({ feed, items, shuffle, repeat }, playing, coming) {
    reordering?.abort();
    reordering = new AbortController();
    const { signal } = reordering;
    const queued = difference(items, coming);
    const state = {
      ...rewound(feed.state, queued),
      seed: seedFor(shuffle),
      first: shuffle ? placeOf(playing) : null,
    };
    const batch = await more(state, { signal, repeat, queued }).catch(noop);
    if (signal.aborted) {
      return;
    }
    if (batch && (batch.tracks.length > 0 || !batch.state?.isPartial)) {
      player.swapInBatch(batch, coming);
    } else if (isShuffleUnanswered) {
      toasts.show({ text: 'player:orderWaitsForServer' });
    }
    isShuffleUnanswered = false;
  }

  /** The shuffles of 0.1.0 had another order, so they start afresh rather than miss tracks. */
  function migrate({ feed, shuffle }) {
    const { id: playlistId, query: list = { playlistId }, seed } = feed.state;
    const place = (shuffle || seed) && placeOf();
    const state = { list, seed: seedFor(shuffle), total: UNKNOWN_TOTAL };
    rewind({ ...state, omitted: [] }, [], place);
  }

  /** Keeps what is upcoming true to shuffle, repeat and the server's reach. */
  function reviseUpcoming(now) {
    const { state } = now.feed;
    const coming = upcoming(now).filter(isFromList);
    const playing = findLast(now.items, isFromList, now.index);
    const { round } = placeOf(playing ?? coming[0]);
    const nextRounds = coming.filter(item => item.round > round);
    if (now.repeat !== 'all' && nextRounds.length > 0) {
      rewind(state, nextRounds, !state.isPartial && endOf(round));
    } else if (awaitsNewOrder(now)) {
      reorder(now, playing, coming);
    } else if (state.isPartial && !onlyDownloads.get()) {
      const withGaps = coming.filter(item => item.isPartial);
      rewind({ ...state, isPartial: false }, withGaps);
    }
  }

  /** A list that fits its first page needs no feed. */
  function playFrom(list, page, { seed = null, ...options }) {
    const start = { list, seed, total: page.total, round: 0, omitted: [] };
    const { tracks, state, itemFields } = toBatch(start, page, {});
    const feed = tracks.length < page.total ? { kind: KIND, state } : null;
    const { index } = page;
    player.playTracks(tracks, { ...options, index, feed, itemFields });
  }

  async function playAll(list, { context, shuffle }) {
    const isWanted = player.expectMusic();
    const seed = seedFor(shuffle);
    const [inOrder, mixed] = await Promise.all([
      readPage(list, { seed: null }),
      shuffle && readPage(list, { seed }),
    ]);
    if (inOrder.total === 0) {
      toasts.show({ text: 'library:nothingToPlay' });
    } else if (isWanted()) {
      const page = shuffle && !inOrder.isLast ? mixed : inOrder;
      playFrom(list, page, { context, shuffle, seed });
    }
  }

  function noteEdits(now, before) {
    const { state } = now.feed;
    const omitted = omittedAfterEdit(state.omitted, now, before);
    if (omitted.length !== state.omitted.length) {
      player.resetFeed({ kind: KIND, state: { ...state, omitted } }, []);
    }
  }

  function followPlayer(now, before = now) {
    reordering?.abort();
    if (now.feed?.kind === KIND) {
      // The feed's own changes to the queue come with a new state.
      if (now.feed === before.feed && now.items !== before.items) {
        noteEdits(now, before);
      }
      isShuffleUnanswered ||= now.shuffle !== before.shuffle;
      reviseUpcoming(player.state.get());
    } else if (KINDS_OF_0_1_0.includes(now.feed?.kind)) {
      migrate(now);
    }
  }
  player.state.subscribe((now, before) => {
    if (['queue', 'feed', 'repeat'].some(name => now[name] !== before[name])) {
      followPlayer(now, before);
    }
  });
  onlyDownloads.subscribe(() => followPlayer(player.state.get()));
  followPlayer(player.state.get());
  player.registerFeed(KIND, { more });
  return { playFrom, playAll };
}
