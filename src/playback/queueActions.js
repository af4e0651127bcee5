import isMatch from 'lodash/isMatch.js';
import takeWhile from 'lodash/takeWhile.js';
import { resumeListening } from '../../protocol/listening.js';
import { isEndless, REPEAT_MODES, toItems } from './playerState.js';
import {
  afterPinned,
  EMPTY_QUEUE,
  indexOfItem,
  insertItems,
  moveItem,
  moveNext,
  removeItems,
  restoreItems,
  upcoming,
  withShuffle,
} from './queue.js';
import { withoutLinedUpWave } from './linedUpWave.js';

const HAND_PICKED = { kind: 'queue' };
const UNDONE_IN_QUEUE = ['added', 'playingNext', 'removed', 'cleared'].map(
  name => `player:${name}`,
);

const placeIn = (track, positionMs) =>
  positionMs > 0 && positionMs < track?.durationMs
    ? { positionMs, listening: resumeListening(positionMs, track.durationMs) }
    : {};

/** What a listener can do to the queue. */
export function createQueueActions({
  random,
  state,
  driver,
  transport,
  feeder,
  replacedQueue,
  toasts,
  signal,
}) {
  let requests = 0;
  const edit = change => state.change({ queue: change(state.get().queue) });

  function playTracks(tracks, { index, shuffle, positionMs, ...options } = {}) {
    const { context = HAND_PICKED, feed = null, itemFields } = options;
    if (tracks.length === 0 || signal.aborted) {
      return;
    }
    const isOn = Boolean(shuffle) && !isEndless(context);
    const anyIndex = isOn && !feed ? Math.floor(random() * tracks.length) : 0;
    const inOrder = {
      ...insertItems(EMPTY_QUEUE, 0, toItems(tracks, context, itemFields)),
      index: tracks[index] ? index : anyIndex,
    };
    const queue = withShuffle(inOrder, isOn, { random, feed });
    const queueId = state.get().queueId + 1;
    const repeat = isEndless(context) ? 'off' : state.get().repeat;
    const place = placeIn(tracks[index], positionMs);
    replacedQueue.replace(() =>
      transport.open({ queue, queueId, context, feed, repeat }, place),
    );
  }

  function insert(tracks, itemFields, at, text) {
    if (!state.get().current) {
      playTracks(tracks, { itemFields });
    } else if (tracks.length > 0) {
      const fields = { ...itemFields, pinned: true };
      const items = toItems(tracks, HAND_PICKED, fields);
      edit(queue => insertItems(queue, at, items));
      const added = state.get().items.slice(at, at + items.length);
      const undo = () => edit(queue => removeItems(queue, added));
      toasts.show({ text, values: { count: tracks.length }, undo });
    }
  }

  state.subscribe((now, before) => {
    if (now.queueId !== before.queueId || !now.current) {
      toasts.withdraw(...UNDONE_IN_QUEUE);
    }
  });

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

  function findOthers(itemIds) {
    const { items, current } = state.get();
    const ids = new Set(itemIds);
    return items.filter(item => ids.has(item.id) && item !== current);
  }

  /** Leaves the current item. */
  function removeAll(itemIds) {
    const earlier = state.get().items;
    const removed = findOthers(itemIds);
    if (removed.length > 0) {
      edit(queue => removeItems(queue, removed));
      toasts.show({
        text: 'player:removed',
        values: { count: removed.length },
        addsUp: true,
        undo: () => edit(queue => restoreItems(queue, removed, earlier)),
      });
    }
  }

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
      const { queue, feed } = withoutLinedUpWave(state.get());
      const at = feed ? afterPinned(queue) : queue.items.length;
      insert(tracks, itemFields, at, 'player:added');
    },

    /** Nothing goes ahead of the current item, where it would not be heard. */
    addBefore(itemId, tracks) {
      const { queue, index } = state.get();
      const at = Math.max(indexOfItem(queue, itemId), index + 1);
      insert(tracks, undefined, at, 'player:added');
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
        const items = wanted.flatMap(item =>
          toItems([item.track], context, { ...item, pinned: true }),
        );
        edit(() => insertItems(rest, afterPinned(rest), items.slice(kept)));
      }
    },

    jumpTo: itemId => find(itemId) && transport.goTo(find(itemId)),

    move: (itemId, toIndex) => edit(queue => moveItem(queue, itemId, toIndex)),

    moveNext: itemIds => edit(queue => moveNext(queue, findOthers(itemIds))),

    remove(itemId) {
      if (itemId === state.get().current?.id) {
        moveOff(find(itemId));
      }
      removeAll([itemId]);
    },

    removeAll,

    /** Removes items for good, with no Undo. Returns whether there were any. */
    dropItems(isUnwanted) {
      replacedQueue.kept.update(kept =>
        kept?.items.some(isUnwanted) ? null : kept,
      );
      const unwanted = state.get().items.filter(isUnwanted);
      if (unwanted.length > 0) {
        edit(queue => removeItems(queue, unwanted));
      }
      if (unwanted.includes(state.get().current)) {
        moveOff(state.get().current);
        edit(queue => removeItems(queue, unwanted));
      }
      return unwanted.length > 0;
    },

    clearUpcoming() {
      const { queue, context, feed } = state.get();
      const removed = upcoming(queue);

      function undo() {
        const now = state.get().queue;
        const refill = upcoming(now).filter(
          item => !item.pinned && item.id >= queue.nextId,
        );
        const rest = removeItems(now, refill);
        state.change({
          queue: restoreItems(rest, removed, queue.items),
          context,
          feed,
        });
      }

      if (removed.length > 0) {
        state.change({
          queue: removeItems(queue, removed),
          feed: isEndless(context) ? feeder.feedWithout(removed) : null,
        });
        toasts.show({
          text: 'player:cleared',
          values: { count: removed.length },
          undo,
        });
      }
    },

    setShuffle(isOn) {
      const { queue, feed } = withoutLinedUpWave(state.get());
      if (state.get().canShuffle) {
        state.change({
          queue: withShuffle(queue, isOn, { random, feed }),
          feed,
        });
      }
    },

    cycleRepeat() {
      const following = REPEAT_MODES.indexOf(state.get().repeat) + 1;
      state.change({ repeat: REPEAT_MODES[following % REPEAT_MODES.length] });
    },
  };
}
