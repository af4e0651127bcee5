import { locateAudio } from './streams.js';

/** AVPlayer can wait for ever on a dead connection without reporting it. */
const LONGEST_WAIT_MS = 60_000;

/**
 * What should be sounding, and the events that tell of it. A play is one pass
 * through an item. It is `isOver` once it has ended or failed.
 */
export function createEngineState(platform, { prefetcher, emit }) {
  let cancelWait = null;
  const locate = item =>
    (!item.source.localFiles && prefetcher.audioOf(item.trackId)) ||
    locateAudio(platform, item, engineState.withOverlaps);

  function newPlay(item, fields) {
    let audio;
    return {
      item,
      gainDb: item.gainDb,
      liked: Boolean(item.liked),
      positionMs: 0,
      bufferedMs: 0,
      seekToMs: null,
      // Chosen on first use, by when the `setNext` that follows a `load` has told of overlaps.
      get audio() {
        return (audio ??= locate(item));
      },
      set audio(chosen) {
        audio = chosen;
      },
      ...fields,
    };
  }

  function limitWait(play) {
    cancelWait?.();
    if (['loading', 'buffering'].includes(play.state)) {
      cancelWait = platform.clock.after(LONGEST_WAIT_MS, () => {
        if (play === engineState.current && !play.isOver) {
          engineState.fail('network');
        }
      });
    }
  }

  const engineState = {
    previous: null,
    current: null,
    next: null,
    /** The items behind `next`. */
    later: [],
    loadedAt: 0,
    wantsSound: false,
    withOverlaps: false,
    locate,

    begin(item, positionMs) {
      engineState.loadedAt = platform.clock.now();
      engineState.previous = item && engineState.current;
      engineState.current =
        item && newPlay(item, { positionMs, seekToMs: positionMs });
      engineState.next = null;
    },

    setNext(item, plan) {
      // Album neighbours may be joined gaplessly while overlaps are on.
      if (
        plan &&
        (plan.overlapMs > 0 || item.album !== engineState.current?.item.album)
      ) {
        engineState.withOverlaps = plan.overlapMs > 0;
      }
      if (item && item.key === engineState.next?.item.key) {
        Object.assign(engineState.next, { plan, gainDb: item.gainDb });
      } else {
        engineState.next = item && newPlay(item, { plan });
      }
    },

    /** Has the next play use a file that has arrived since it was queued. */
    relocateNext() {
      const { item, audio, plan, gainDb } = engineState.next ?? {};
      if (item && locate(item).url !== audio.url) {
        engineState.next = newPlay(item, { plan, gainDb });
      }
    },

    /** Moves the current play from its stream to its file, or back. False if it has only one. */
    relocateCurrent() {
      const play = engineState.current;
      const audio = locate(play.item);
      const hasOther = audio.isLocal !== play.audio.isLocal;
      if (hasOther) {
        const seekToMs = play.positionMs;
        Object.assign(play, { audio, seekToMs, needsReload: true });
      }
      return hasOther;
    },

    reportState(state) {
      const play = engineState.current;
      if (play && play.state !== state) {
        play.state = state;
        play.hasSounded ||= state === 'playing';
        limitWait(play);
        emit('state', { key: play.item.key, state });
      }
    },

    reportPosition(positionMs, bufferedMs) {
      Object.assign(engineState.current, { positionMs, bufferedMs });
      emit('progress', {
        key: engineState.current.item.key,
        positionMs,
        bufferedMs,
      });
    },

    advance(kindUsed, fromPositionMs) {
      const { current: from, next: to } = engineState;
      Object.assign(engineState, { previous: from, current: to, next: null });
      emit('advanced', {
        fromKey: from.item.key,
        toKey: to.item.key,
        fromPositionMs,
        kindUsed,
      });
    },

    /** The current play has reached its true end. */
    finish() {
      const { current, next } = engineState;
      if (next) {
        next.positionMs = 0;
        engineState.advance('gapless', current.item.durationMs);
      } else {
        Object.assign(current, { isOver: true, positionMs: 0, state: null });
        emit('ended', { key: current.item.key });
      }
    },

    /** Takes a kind or a promise of one. */
    async fail(finding) {
      const play = engineState.current;
      play.isOver = true;
      const kind = await finding;
      if (play === engineState.current && play.isOver) {
        emit('error', { key: play.item.key, kind });
      }
    },
  };
  return engineState;
}
