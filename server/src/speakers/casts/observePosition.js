import clamp from 'lodash/clamp.js';
import { currentPlay } from './progress.js';

/** Speakers report whole seconds, and some of them late. */
export const REPORT_LAG_MS = 1500;
const SEEK_MISS_MS = 2000;
const SEEK_TRIES = 4;
export const SEEK_RETRY_MS = 1000;
/** Shorter than it takes to give up on a seek, or to show a track as buffering. */
const STUCK_AT_ZERO_MS = 3000;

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

/** Some speakers say 0:00:00 throughout. From one that has never said more, that is no position at all. */
function believedPosition(progress, positionMs, now) {
  const { loaded } = progress;
  loaded.playingMs += loaded.hasStarted ? now - progress.seenAt : 0;
  if (positionMs > 0) {
    progress.tellsPosition = true;
  } else if (
    progress.tellsPosition === null &&
    loaded.playingMs >= STUCK_AT_ZERO_MS
  ) {
    const play = currentPlay(progress);
    progress.tellsPosition = false;
    play.positionMs = Math.max(play.positionMs, loaded.playingMs);
  }
  return progress.tellsPosition === false ? null : positionMs;
}

/** Moves the current play to where a playing speaker is. */
export function observePosition(progress, positionMs, now) {
  const { loaded } = progress;
  const play = currentPlay(progress);
  const reportedMs = believedPosition(progress, positionMs, now);
  // Going by the clock alone, a speaker that plays on past the track's end has hung.
  const isMoving =
    reportedMs === null
      ? play.positionMs < loaded.durationMs
      : reportedMs !== loaded.reportedMs;
  if (loaded.seek) {
    observeSeek(loaded, reportedMs, now);
  }
  if (isMoving) {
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
  // A speaker that cannot seek plays from further back than it was told.
  play.heardFromMs = Math.min(play.heardFromMs, play.positionMs);
}
