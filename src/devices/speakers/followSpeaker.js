const TICK_MS = 250;
/** Without a report for this long, the app no longer knows where the speaker is. */
const OUT_OF_TOUCH_MS = 3000;
/** Music that ran out longer ago than this must not start again because a phone was unlocked. */
const RESUMES_WITHIN_MS = 30_000;

/**
 * Turns the server's reports into engine events. After a sleep, one report covers many tracks,
 * and the player is led through each in turn. `playback` is `{ current, next, index, wantsSound }`.
 */
export function followSpeaker({ clock, connection, playback, emit }) {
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

  function advance({ positionMs }) {
    const { current, next, index } = playback;
    Object.assign(playback, { current: next, next: null, index: index + 1 });
    emit('advanced', {
      fromKey: current.key,
      toKey: next.key,
      fromPositionMs: positionMs,
      kindUsed: 'gapless',
    });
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

  function follow(report) {
    const playAt = offset =>
      report.plays.find(({ index }) => index === playback.index + offset);
    const [play, following] = [playAt(0), playAt(1)];
    if (!play || !covers(report, ['load', 'seek'])) {
      return;
    }
    showPosition(play.positionMs);
    if (following && following.trackId === playback.next?.trackId) {
      advance(play);
      follow(report);
    } else if (covers(report, ['sound'])) {
      settleOn(report, play, following);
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
