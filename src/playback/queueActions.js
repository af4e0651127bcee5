import isMatch from 'lodash/isMatch.js';
import takeWhile from 'lodash/takeWhile.js';
import { isEndless, itemSource, REPEAT_MODES } from './playerState.js';
import {
  afterPinned,
  EMPTY_QUEUE,
  indexOfItem,
  insertTracks,
  moveItem,
  removeItems,
  restoreItems,
  shuffleQueue,
  unshuffleQueue,
  upcoming,
} from './queue.js';

const HAND_PICKED = { kind: 'queue' };

/** What a listener can do to the queue. */
export function createQueueActions({
  random,
  state,
  driver,
  transport,
  toasts,
  signal,
}) {
  let requests = 0;
  const edit = change => state.change({ queue: change(state.get().queue) });

  function playTracks(
    tracks,
    {
      index,
      context = HAND_PICKED,
      shuffle = false,
      feed = null,
      itemFields,
    } = {},
  ) {
    if (tracks.length === 0 || signal.aborted) {
      return;
    }
    const isShuffled = shuffle && !isEndless(context);
    const anyIndex = isShuffled ? Math.floor(random() * tracks.length) : 0;
    const inOrder = {
      ...insertTracks(EMPTY_QUEUE, 0, tracks, {
        source: itemSource(context),
        ...itemFields,
      }),
      index: tracks[index] ? index : anyIndex,
    };
    const queue = isShuffled ? shuffleQueue(inOrder, random) : inOrder;
    const queueId = state.get().queueId + 1;
    transport.leave(() => transport.open({ queue, queueId, context, feed }));
  }

  function insert(tracks, itemFields, at, text) {
    if (!state.get().current) {
      playTracks(tracks, { itemFields });
    } else if (tracks.length > 0) {
      const fields = { source: 'manual', ...itemFields, pinned: true };
      edit(queue => insertTracks(queue, at, tracks, fields));
      toasts.show({ text, values: { count: tracks.length } });
    }
  }

  function removeWithUndo(removed, text, { endsFeed = false } = {}) {
    const { queue, queueId, feed } = state.get();
    const preceding = queue.items.slice(0, indexOfItem(queue, removed[0].id));
    state.change({
      queue: removeItems(queue, removed),
      feed: endsFeed ? null : feed,
    });

    function undo() {
      const now = state.get();
      if (now.queueId === queueId && now.current) {
        state.change({
          queue: restoreItems(now.queue, removed, preceding),
          feed: endsFeed ? feed : now.feed,
        });
      }
    }
    toasts.show({ text, undo });
  }

  /** Playback moves off an item before it can be removed. */
  function moveOff(item) {
    const { next, items, index, wantsSound } = state.get();
    const hasNext = next && next !== item;
    const other = hasNext ? next : items[index - 1];
    if (other) {
      transport.goTo(other, { play: wantsSound && Boolean(hasNext) });
    } else {
      transport.controls.stop();
    }
  }

  const find = itemId => state.get().items.find(item => item.id === itemId);

  return {
    playTracks,

    /**
     * Call this at the press, for music that has yet to be fetched. It returns the
     * function that says whether nothing else has been played or asked for since.
     */
    expectMusic() {
      const { queueId } = state.get();
      requests += 1;
      const own = requests;
      driver.unlock();
      return () =>
        own === requests && queueId === state.get().queueId && !signal.aborted;
    },

    playNext: (tracks, itemFields) =>
      insert(tracks, itemFields, state.get().index + 1, 'player:playingNext'),

    /** A feed has no end to wait for, so there additions go ahead of its tracks. */
    add(tracks, itemFields) {
      const { queue, feed } = state.get();
      const at = feed ? afterPinned(queue) : queue.items.length;
      insert(tracks, itemFields, at, 'player:added');
    },

    /**
     * Replaces what is lined up ahead of the feed by `wanted`, each `{ track, …itemFields }`.
     * Leading items that already match stay, so the engine keeps what it preloaded.
     */
    lineUp(wanted) {
      const { queue, context } = state.get();
      const linedUp = queue.items.slice(queue.index + 1, afterPinned(queue));
      const kept = takeWhile(wanted, ({ track, ...fields }, place) =>
        isMatch(linedUp[place], { ...fields, track: { id: track.id } }),
      ).length;
      if (context && kept < Math.max(linedUp.length, wanted.length)) {
        const rest = removeItems(queue, linedUp.slice(kept));
        const added = wanted.slice(kept);
        const tracks = added.map(item => item.track);
        const source = itemSource(context);
        const fields = added.map(item => ({ source, ...item, pinned: true }));
        edit(() => insertTracks(rest, afterPinned(rest), tracks, fields));
      }
    },

    jumpTo: itemId => find(itemId) && transport.goTo(find(itemId)),

    move: (itemId, toIndex) => edit(queue => moveItem(queue, itemId, toIndex)),

    remove(itemId) {
      if (itemId === state.get().current?.id) {
        moveOff(find(itemId));
      }
      const item = find(itemId);
      if (item) {
        removeWithUndo([item], 'player:removed');
      }
    },

    clearUpcoming() {
      const { queue, context } = state.get();
      const removed = upcoming(queue);
      if (removed.length > 0) {
        removeWithUndo(removed, 'player:cleared', {
          endsFeed: !isEndless(context),
        });
      }
    },

    setShuffle(isOn) {
      if (state.get().canShuffle) {
        edit(queue =>
          isOn ? shuffleQueue(queue, random) : unshuffleQueue(queue),
        );
      }
    },

    setRepeat: repeat => state.change({ repeat }),

    cycleRepeat() {
      const following = REPEAT_MODES.indexOf(state.get().repeat) + 1;
      state.change({ repeat: REPEAT_MODES[following % REPEAT_MODES.length] });
    },
  };
}
