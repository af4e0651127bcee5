import clamp from 'lodash/clamp.js';
import find from 'lodash/find.js';
import merge from 'lodash/merge.js';
import { classifyPlay } from '../../protocol/listening.js';
import { isEndless, NOTHING_QUEUED } from './playerState.js';
import { indexOfItem, removeItems, restoreItems } from './queue.js';
import { restOfWork } from './queuedWorks.js';
import { withoutLinedUpWave } from './linedUpWave.js';
import { plannedEndMs } from './sound/transitionPlan.js';

/** Later in a track than this, Previous goes back to its start. */
const RESTART_AFTER_MS = 3000;

/** Starts, stops and moves playback. `report` is told of each finish and skip. */
export function createTransport({ state, driver, playhead, places, report }) {
  // How far past the queue's end the listener has gone, while the feed is on its way.
  let pendingSteps = 0;
  const isAwaitingFeed = () => pendingSteps > 0;
  const silentStatus = () =>
    isAwaitingFeed() && state.get().hasMore ? 'waiting' : 'paused';
  let failedItem = null;
  let skippedWork = null;

  driver.on('error', () => {
    failedItem = state.get().current;
  });
  driver.on('state', event => {
    failedItem = event.state === 'playing' ? null : failedItem;
  });

  /** Judges the current track, lets `moveOn` replace it, and then reports and returns the verdict. */
  function leave(moveOn, { pressedNext = false, hasEnded, untilMs } = {}) {
    const { current: item, context } = state.get();
    const positionMs = Math.round(playhead.positionMs());
    const plan = driver.nextPlan();
    const eventId = driver.eventId();
    const kind =
      item &&
      classifyPlay({
        listening: playhead.listening(),
        durationMs: item.track.durationMs,
        untilMs: untilMs ?? (plan ? plannedEndMs(plan) : item.track.durationMs),
        positionMs,
        // Giving up on a track that will not play says nothing about taste.
        pressedNext: pressedNext && item !== failedItem && !isAwaitingFeed(),
      });
    places.save({ hasEnded });
    moveOn(kind);
    if (kind && item.source !== 'party' && context.kind !== 'party') {
      report({ kind, item, positionMs, eventId });
    }
    return kind;
  }

  const at = item => {
    const { queue } = state.get();
    return { queue: { ...queue, index: indexOfItem(queue, item.id) } };
  };

  /** Going back to a skipped movement brings back the rest of its work. */
  function goTo(item, options) {
    if (item === skippedWork?.leftAt) {
      const { movements, earlier } = skippedWork;
      skippedWork = null;
      state.change({
        queue: restoreItems(state.get().queue, movements, earlier),
      });
    }
    return leave(() => open(at(item), options));
  }

  function load() {
    const { current, next } = state.get();
    if (!state.canPlay(current) && next && state.canPlay(next)) {
      goTo(next);
      return;
    }
    state.change({ status: 'loading', wantsSound: true });
    driver.load(current, { positionMs: playhead.positionMs(), play: true });
  }

  /** Takes on `fields`, which change the current item. Paused, it loads nothing yet. */
  function open(fields, { play = true, positionMs, listening } = {}) {
    const { items, index } = fields.queue ?? state.get().queue;
    pendingSteps = 0;
    places.save();
    if (play) {
      driver.release();
    } else {
      driver.stop();
    }
    if (positionMs === undefined) {
      places.begin(items[index]);
    } else {
      playhead.begin(positionMs, listening);
    }
    state.change({
      status: play ? 'loading' : 'paused',
      wantsSound: play,
      ...fields,
    });
    if (play) {
      load();
    }
  }

  function awaitFeed(play, steps = 1) {
    pendingSteps += steps;
    driver.release();
    driver.pause();
    playhead.begin(playhead.positionMs());
    state.change({ status: silentStatus(), wantsSound: play });
  }

  const changeFeed = fields =>
    state.change({ feed: merge({}, state.get().feed, { state: fields }) });

  /** Goes to the next item, waits for the feed to bring one, or rests: a dry wave at its end, all else at the top. */
  function advance({ play = true } = {}) {
    const { next, hasMore, feed, items } = state.get();
    if (next) {
      open(at(next), { play });
    } else if (hasMore) {
      awaitFeed(play);
    } else if (feed?.linedUp) {
      pendingSteps = 0;
      state.change(withoutLinedUpWave(state.get()));
      advance({ play });
    } else if (feed) {
      pendingSteps = 0;
      if (feed.state.isAtEnd) {
        changeFeed({ isAtEnd: false });
      }
      awaitFeed(false);
    } else {
      open(at(items[0]), { play: false });
    }
  }

  /** In a wave, a skip is of the whole work. */
  function leaveWork() {
    const { queue, current, context } = state.get();
    const movements = isEndless(context) ? restOfWork(queue) : [];
    if (movements.length > 0) {
      skippedWork = { leftAt: current, movements, earlier: queue.items };
      state.change({ queue: removeItems(queue, movements) });
    }
  }

  /** Takes the pending steps. The tracks on the way never sounded, so they are not judged. */
  function catchUp(play) {
    let steps = pendingSteps;
    pendingSteps = 0;
    playhead.begin(0);
    for (; steps > 0 && state.get().next; steps -= 1) {
      state.change(at(state.get().next));
    }
    if (steps > 0 && state.get().hasMore) {
      awaitFeed(play, steps);
    } else {
      open({}, { play });
    }
  }

  state.watch(['next', 'hasMore'], () => {
    const { next, hasMore, wantsSound } = state.get();
    if (isAwaitingFeed() && next) {
      catchUp(wantsSound);
    } else if (isAwaitingFeed() && !hasMore) {
      advance();
    }
  });

  function resume() {
    if (isAwaitingFeed()) {
      if (state.get().feed?.state.isDry) {
        changeFeed({ isDry: false });
      }
      state.change({ status: 'waiting', wantsSound: true });
    } else if (driver.isLoaded()) {
      state.change({ wantsSound: true });
      driver.play();
    } else if (state.get().current) {
      load();
    }
  }

  function pause() {
    if (state.get().current) {
      state.change({ status: silentStatus(), wantsSound: false });
      driver.pause();
    }
  }

  /** Where `item` has given way to another since a drag on it began, it comes back. */
  function seek(wantedMs, item = state.get().current) {
    const { current, items, wantsSound } = state.get();
    const sought =
      item && find(items, { id: item.id, track: { id: item.track.id } });
    if (!sought || !Number.isFinite(wantedMs)) {
      return;
    }
    const positionMs = clamp(wantedMs, 0, sought.track.durationMs);
    if (sought !== current || isAwaitingFeed()) {
      open(at(sought), { play: wantsSound, positionMs });
      return;
    }
    playhead.jumpTo(positionMs);
    places.saveSoon();
    if (driver.isLoaded()) {
      driver.seek(positionMs);
    }
  }

  const controls = {
    play: resume,
    pause,
    seek,
    stop: () => leave(() => open(NOTHING_QUEUED, { play: false })),

    next() {
      if (state.get().next || state.get().hasMore) {
        const moveOn = verdict => {
          if (verdict === 'skip') {
            leaveWork();
          }
          advance();
        };
        leave(moveOn, { pressedNext: true });
      }
    },

    /** Moves on with no skip, and starts no sound. */
    passOver() {
      if (!isAwaitingFeed()) {
        leave(() => advance({ play: state.get().wantsSound }));
      }
    },

    previous() {
      const item = state.previousItem();
      const playedMs = playhead.positionMs() - playhead.listening().fromMs;
      if (pendingSteps > 1) {
        pendingSteps -= 1;
      } else if (item && playedMs <= RESTART_AFTER_MS && !isAwaitingFeed()) {
        goTo(item);
      } else {
        seek(0);
      }
    },
  };
  return { at, open, leave, goTo, advance, controls };
}
