import clamp from 'lodash/clamp.js';
import {
  beginPlay,
  currentPlay,
  endPlay,
  failPlay,
  noteLoaded,
  stateOf,
  unload,
} from './progress.js';

/** A track that stops this close to its end has ended. */
const NEAR_END_MS = 5000;
/** For this long, a speaker may still report how things were before a command. */
const OBEYS_WITHIN_MS = 2500;
const STARTS_WITHIN_MS = 8000;
const BUFFERING_AFTER_MS = 4000;
const STALLED_AFTER_MS = 20_000;
/** Speakers report whole seconds, and some of them late. */
const REPORT_LAG_MS = 1500;
const SEEK_MISS_MS = 2000;
const SEEK_TRIES = 4;
export const SEEK_RETRY_MS = 1000;

const isNearEnd = (progress, positionMs) =>
  positionMs >= progress.loaded.durationMs - NEAR_END_MS;

function leaveTrack(progress, now) {
  const play = currentPlay(progress);
  if (isNearEnd(progress, play.positionMs)) {
    play.positionMs = progress.loaded.durationMs;
  }
  endPlay(progress, now);
}

function observeOtherLink(progress, status, now) {
  const { loaded, cued } = progress;
  if (status.linkId === cued?.linkId) {
    leaveTrack(progress, now);
    beginPlay(progress, cued.trackId);
    noteLoaded(progress, cued, now);
    Object.assign(progress.loaded, {
      state: 'playing',
      hasStarted: true,
      oldTail: {
        fromMs: Math.max(loaded.reportedMs, REPORT_LAG_MS),
        untilMs: loaded.durationMs + REPORT_LAG_MS,
      },
    });
    Object.assign(progress, { cued: null, mustStop: false });
  } else if (loaded.hasStarted || now - loaded.toldAt > STARTS_WITHIN_MS) {
    if (!status.isOwnLink) {
      return 'taken';
    }
    // It has gone on to a track that was withdrawn, or never left the one before.
    (loaded.hasStarted ? leaveTrack : failPlay)(progress, now);
  }
  return undefined;
}

function observeStop(progress, now) {
  const { loaded } = progress;
  const sinceToldMs = now - loaded.toldAt;
  const wasPaused = !loaded.isToldToPlay;
  loaded.state = 'stopped';
  if (wasPaused) {
    // Many speakers drop a track after some minutes of pause.
    unload(progress);
  } else if (isNearEnd(progress, currentPlay(progress).positionMs)) {
    // A very short track can begin and end between two polls.
    if (loaded.hasStarted || sinceToldMs > OBEYS_WITHIN_MS) {
      leaveTrack(progress, now);
    }
  } else if (loaded.hasMoved) {
    return 'stopped';
  } else if (loaded.hasStarted || sinceToldMs > STARTS_WITHIN_MS) {
    failPlay(progress, now);
  }
  return undefined;
}

/** A speaker may report a seek's target without going there, so it has arrived only once it moves on from it. */
function observeSeek(loaded, reportedMs, now) {
  const { seek } = loaded;
  const offMs = (reportedMs ?? seek.targetMs) - seek.targetMs;
  const sinceMs = now - seek.sentAt;
  seek.isNear =
    seek.sentAt > 0 &&
    offMs >= -SEEK_MISS_MS &&
    offMs <= sinceMs + SEEK_MISS_MS;
  const hasArrived = seek.isNear && reportedMs !== seek.targetMs;
  const isHopeless =
    !seek.isNear && seek.tries >= SEEK_TRIES && sinceMs > SEEK_RETRY_MS;
  if (hasArrived || isHopeless) {
    loaded.seek = null;
  }
}

/** After a gapless join some speakers still count the old track: for a moment, or for good if they cannot play the new one. */
function countsOldTrack(loaded, reportedMs) {
  const { fromMs, untilMs } = loaded.oldTail ?? {};
  if (!(reportedMs >= fromMs && reportedMs <= untilMs)) {
    loaded.oldTail = null;
  }
  return loaded.oldTail !== null;
}

function observePosition(progress, reportedMs, now) {
  const { loaded } = progress;
  const play = currentPlay(progress);
  if (loaded.seek) {
    observeSeek(loaded, reportedMs, now);
  }
  if (reportedMs === null || reportedMs !== loaded.reportedMs) {
    loaded.hasMoved = loaded.hasStarted;
    Object.assign(loaded, { reportedMs, movedAt: now });
  }
  if (loaded.seek?.isNear === false) {
    play.positionMs = loaded.seek.targetMs;
  } else if (countsOldTrack(loaded, reportedMs)) {
    play.positionMs = 0;
  } else if (reportedMs !== null) {
    // Counting on by the clock is smoother than the reports, for as long as the two agree.
    const hasJumped = play.positionMs - reportedMs > 2 * REPORT_LAG_MS;
    play.positionMs = hasJumped
      ? reportedMs
      : clamp(play.positionMs, reportedMs, reportedMs + REPORT_LAG_MS);
  }
}

/** Play and Pause on the speaker's own remote count as the listener's. */
function observeButtons(progress, state, now) {
  const { loaded } = progress;
  if (state !== 'loading' && now - loaded.toldAt > OBEYS_WITHIN_MS) {
    loaded.isToldToPlay = state === 'playing';
    progress.wantsSound = loaded.isToldToPlay;
  }
}

/** Brings `progress` in line with what the speaker reports. Returns the cast's ending, if this is one. */
export function observe(progress, status, now) {
  const { loaded } = progress;
  const play = currentPlay(progress);
  if (stateOf(progress) === 'playing') {
    play.positionMs = Math.min(
      loaded.durationMs,
      play.positionMs + now - progress.seenAt,
    );
    progress.usedAt = now;
  }
  if (status.linkId && status.linkId !== loaded.linkId) {
    return observeOtherLink(progress, status, now);
  }
  if (status.state === 'stopped') {
    return status.hasFailed
      ? failPlay(progress, now)
      : observeStop(progress, now);
  }

  Object.assign(loaded, {
    state: status.state,
    isNamed: Boolean(status.linkId),
  });
  if (loaded.isToldToPlay === progress.wantsSound) {
    observeButtons(progress, status.state, now);
  }
  if (status.state === 'playing') {
    observePosition(progress, status.positionMs, now);
    loaded.hasStarted = true;
  }
  if (!loaded.isToldToPlay) {
    loaded.movedAt = now;
  }
  if (now - loaded.movedAt > BUFFERING_AFTER_MS) {
    loaded.state = 'loading';
  }
  return now - loaded.movedAt > STALLED_AFTER_MS
    ? failPlay(progress, now)
    : undefined;
}
