import clamp from 'lodash/clamp.js';
import { createStore } from '../storage/store.js';
import { hear, startListening } from '../../protocol/listening.js';

/** Reports arrive unevenly, so a position may run this far ahead of the clock. */
const REPORT_SLACK_MS = 2000;

/** Engines report their position at least this often. */
const REPORT_AGE_MAX_MS = 1000;

/** How far through a track a position is, from 0 to 1. */
export const shareOf = ({ durationMs }, positionMs) =>
  durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;

/** Where the current track is, and which parts of it were really heard. */
export function createPlayhead(clock) {
  const position = createStore({ positionMs: 0, bufferedMs: 0 });
  let listening = startListening();
  let movedAt = clock.now();
  let soundsSince = Infinity;

  function jumpTo(positionMs, bufferedMs = position.get().bufferedMs) {
    movedAt = clock.now();
    position.set({ positionMs, bufferedMs });
  }

  return {
    position,
    positionMs: () => position.get().positionMs,
    listening: () => listening,
    jumpTo,

    setSounding(isSounding) {
      soundsSince = isSounding ? clock.now() : Infinity;
    },

    /** With what has sounded since the engine's last report. */
    exactMs() {
      const sinceMs = clock.now() - Math.max(movedAt, soundsSince);
      return position.get().positionMs + clamp(sinceMs, 0, REPORT_AGE_MAX_MS);
    },

    /** Starts on a track, with what was heard of it before a reload or on another device. */
    begin(positionMs, heardBefore = startListening()) {
      listening = heardBefore;
      jumpTo(positionMs, 0);
    },

    /** Follows the engine. A leap that no time was spent on counts as a jump. */
    playTo(positionMs, bufferedMs) {
      const fromMs = position.get().positionMs;
      if (positionMs - fromMs <= clock.now() - movedAt + REPORT_SLACK_MS) {
        listening = hear(listening, fromMs, positionMs);
      }
      jumpTo(positionMs, bufferedMs);
    },

    /** Counts the stretch that is about to sound under the next track. */
    countTail(untilMs) {
      listening = hear(listening, position.get().positionMs, untilMs);
    },
  };
}
