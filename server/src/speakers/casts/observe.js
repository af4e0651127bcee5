import { REPORT_LAG_MS, observePosition } from './observePosition.js';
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
/** Its last second is given up, to stop a speaker before it goes on to a track that nobody wants. */
const LAST_MOMENT_MS = 1000;

const isNearEnd = (progress, positionMs) =>
  positionMs >= progress.loaded.durationMs - NEAR_END_MS;

const wasCut = ({ cutLinkIds, loaded }) => cutLinkIds.includes(loaded.linkId);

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
    beginPlay(progress, { index: currentPlay(progress).index + 1, ...cued });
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
  } else if (wasCut(progress)) {
    unload(progress);
  } else if (loaded.hasMoved) {
    return 'stopped';
  } else if (loaded.hasStarted || sinceToldMs > STARTS_WITHIN_MS) {
    failPlay(progress, now);
  }
  return undefined;
}

/** Play and Pause on the speaker's own remote count as the listener's. */
function observeButtons(progress, state, now) {
  const { loaded } = progress;
  if (state !== 'loading' && now - loaded.toldAt > OBEYS_WITHIN_MS) {
    loaded.isToldToPlay = state === 'playing';
    progress.wantsSound = loaded.isToldToPlay;
  }
}

function observeStall(progress, now) {
  const { loaded } = progress;
  const play = currentPlay(progress);
  if (!loaded.isToldToPlay) {
    loaded.movedAt = now;
  }
  if (now - loaded.movedAt > BUFFERING_AFTER_MS) {
    loaded.state = 'loading';
  }
  if (now - loaded.movedAt > STALLED_AFTER_MS) {
    // If only the clock ran to the end, nothing says that any of it sounded.
    if (loaded.reportedMs === null && play.positionMs >= loaded.durationMs) {
      play.positionMs = play.heardFromMs;
    }
    failPlay(progress, now);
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
    return status.hasFailed && !wasCut(progress)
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
  const isAtEnd = play.positionMs >= loaded.durationMs - LAST_MOMENT_MS;
  const mustLeave = progress.holdsUnwantedNext && loaded.hasStarted && isAtEnd;
  return (mustLeave ? leaveTrack : observeStall)(progress, now);
}
