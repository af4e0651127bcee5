import { adoptAdditions, findMeeting } from './catchUp.js';

const TICK_MS = 250;
/** Without a report for this long, the app no longer knows where the speaker is. */
const OUT_OF_TOUCH_MS = 3000;
/** Music that ran out longer ago than this must not start again because a phone was unlocked. */
const RESUMES_WITHIN_MS = 30_000;
/** In place of a play that the server no longer keeps. */
const LONG_OVER = { outcome: 'ended', positionMs: 0 };

/**
 * Turns the server's reports into engine events. After a sleep, one report covers many tracks,
 * and the player is led through each in turn. `playback` is the engine's own state.
 */
export function followSpeaker({ clock, player, connection, playback, emit }) {
  let reportedAt = clock.now();
  let cancelTick;
  const isOutOfTouch = () => clock.now() - reportedAt > OUT_OF_TOUCH_MS;
  const stopTicking = () => cancelTick?.();

  function showPosition(positionMs) {
    const { key, durationMs } = playback.current;
    emit('progress', {
      key,
      positionMs: Math.min(positionMs, durationMs),
      bufferedMs: 0,
      playedThrough: true,
    });
  }

  function tickFrom(positionMs) {
    cancelTick = clock.after(TICK_MS, () => {
      if (!isOutOfTouch()) {
        tickFrom(positionMs);
        showPosition(positionMs + clock.now() - reportedAt);
      }
    });
  }

  function advance({ positionMs }, { index }) {
    const { current, next, index: leavingIndex } = playback;
    Object.assign(playback, { current: next, next: null, index, leavingIndex });
    emit('advanced', {
      fromKey: current.key,
      toKey: next.key,
      fromPositionMs: positionMs,
      kindUsed: 'gapless',
    });
    playback.leavingIndex = null;
  }

  function finish({ outcome, positionMs }, goesOn) {
    const { key } = playback.current;
    if (!goesOn) {
      emit('state', { key, state: 'paused' });
    }
    if (outcome === 'failed') {
      emit('error', { key, kind: 'decode' });
    } else {
      emit('ended', { key, positionMs });
    }
    if (!goesOn) {
      emit('command', { name: 'pause' });
    }
  }

  // Any event may make the player give a new command, which outdates the rest of the report.
  const covers = (report, commands) =>
    playback.current && report.revision >= connection.revisionOf(commands);

  function skipTo({ index, item }) {
    Object.assign(playback, { index, isRejoining: true });
    player.forgetHeard();
    player.jumpTo(item.id);
  }

  function show(play) {
    showPosition(play.positionMs);
    if (play.isRecorded) {
      player.forgetHeard();
    }
  }

  /** Takes the player one step nearer to the speaker, and returns whether it could. */
  function moveOn({ plays }, play, following) {
    if (play && following.trackId === playback.next?.trackId) {
      advance(play, following);
      return true;
    }
    const meeting = findMeeting(player, plays, playback.index);
    if (meeting) {
      skipTo(meeting);
    }
    return Boolean(meeting);
  }

  function follow(report) {
    const { plays, added } = report;
    const play = plays.find(({ index }) => index === playback.index);
    const following = plays.find(({ index }) => index > playback.index);
    if (!(play ?? following) || !covers(report, ['load', 'seek'])) {
      return;
    }
    if (play) {
      show(play);
    }
    if (following?.index >= added?.fromIndex) {
      adoptAdditions(player, added, following.index);
      follow({ ...report, added: undefined });
    } else if (following && moveOn(report, play, following)) {
      follow(report);
    } else if (covers(report, ['sound'])) {
      settleOn(report, play ?? LONG_OVER, following);
    }
  }

  function settleOn({ state, silentMs }, play, following) {
    if (play.outcome) {
      // With a `following`, the queue was changed here after the speaker had gone on. The queue wins.
      const wasSounding = following
        ? state !== 'paused'
        : silentMs < RESUMES_WITHIN_MS;
      finish(play, wasSounding && playback.wantsSound);
      return;
    }
    playback.wantsSound = state !== 'paused';
    if (state === 'playing') {
      tickFrom(play.positionMs);
    }
    emit('state', { key: playback.current.key, state });
  }

  return {
    isOutOfTouch,
    stopTicking,
    onReport(report) {
      stopTicking();
      reportedAt = clock.now();
      follow(report);
    },
  };
}
