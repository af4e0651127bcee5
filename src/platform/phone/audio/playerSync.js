import { failureKind, streamStatus } from './failureKind.js';
import { createMainPlayer } from './mainPlayer.js';
import { createOutput } from './output.js';
import { createOverlap } from './overlap.js';

/** A next track that has no file this long before it is due will be streamed. */
const WARM_AHEAD_MS = 60_000;

/**
 * Brings the native players into line with the engine's state, one call at a time.
 * track-player's events name no track and can arrive late or out of order, so
 * they only prompt `sync`, which reads the truth for itself.
 */
export function createPlayerSync(
  platform,
  { engineState, prefetcher, lockScreen, onSystemPause },
) {
  const { trackPlayer } = platform;
  const { Event, State } = trackPlayer;
  const main = createMainPlayer(platform);
  const output = createOutput(platform, () => main.isSetUp() && sync());
  const overlap = createOverlap(platform, {
    engineState,
    main,
    inTurn,
    onChange: sync,
  });
  let lastTurn = Promise.resolve();
  let isSyncWaiting = false;

  const isLive = play => Boolean(play) && !play.isOver;
  /** True where what track-player reports is about the current play as it now stands. */
  const isSettled = ({ current } = engineState) =>
    isLive(current) && main.holds(current) && current.seekToMs === null;

  function inTurn(task) {
    const turn = lastTurn.then(task);
    lastTurn = turn.catch(
      () => isLive(engineState.current) && engineState.fail('decode'),
    );
    return turn;
  }

  async function observe() {
    const ended = await main.followAdvance();
    if (ended && ended === engineState.current && ended.seekToMs === null) {
      overlap.abandon();
      engineState.finish();
    }
    if (await main.hasPausedItself()) {
      // iOS also pauses when a stream breaks off, and then sound is still wanted.
      const { state } = await trackPlayer.getPlaybackState();
      if (engineState.wantsSound && !(state === State.Error && isSettled())) {
        onSystemPause();
      }
    }
  }

  async function place(play) {
    const { seekToMs, needsReload } = play;
    const positionMs = seekToMs ?? play.positionMs;
    if (main.holds(play) && !needsReload) {
      if (seekToMs === null) {
        return;
      }
      await main.seek(positionMs);
      // The track may have ended while the seek was on its way.
      await main.followAdvance();
    }
    if (needsReload || !main.holds(play)) {
      play.needsReload = false;
      await main.load(play, positionMs);
    }
    play.hasSought = positionMs > 0;
    if (play.seekToMs === seekToMs) {
      play.seekToMs = null;
    }
  }

  async function apply() {
    if (!overlap.stage()) {
      engineState.relocateNext();
    }
    const play =
      overlap.stage() === 'cued' ? engineState.next : engineState.current;
    if (!engineState.wantsSound || (!isLive(play) && !main.holds(play))) {
      await main.setPlaying(false);
    }
    if (isLive(play)) {
      await lockScreen.show(play.liked);
      await place(play);
      await output.apply(play, engineState.next);
    } else if (!play) {
      await main.clear();
    }
    // Only now, so that track-player is never heard on the wrong track.
    await overlap.closeTail();
    if (isSettled()) {
      await main.setPlaying(engineState.wantsSound);
      await main.setNext(engineState.next);
    }
  }

  /** True if a stream that has stuck or failed goes on from its file, or a failed file from its stream. */
  function changeSource(state) {
    const { audio, item } = engineState.current;
    if (state === State.Error && audio.isLocal) {
      prefetcher.distrust(item.trackId);
    }
    const isStuck = state === State.Error || state === State.Buffering;
    return isStuck && engineState.relocateCurrent();
  }

  function reportActivity({ state, isInterrupted }) {
    if (isInterrupted) {
      // Android holds the music through a call, and resumes it by itself.
      engineState.reportState('paused');
    } else if (state === State.Playing) {
      engineState.reportState('playing');
    } else if (state === State.Loading || state === State.Buffering) {
      const { hasSounded } = engineState.current;
      engineState.reportState(hasSounded ? 'buffering' : 'loading');
    }
  }

  async function report() {
    const playback = await trackPlayer.getPlaybackState();
    const { state, error } = playback;
    const { current, wantsSound } = engineState;
    if (current?.isOver && state === State.Playing) {
      // It came back after being given up on, and nobody follows it any more.
      await main.setPlaying(false);
    }
    if (!isSettled()) {
      return;
    }
    const hasNewSource = changeSource(state);
    if (hasNewSource || state === State.Error || state === State.Ended) {
      overlap.abandon();
      sync();
    }
    if (hasNewSource) {
      return;
    }
    if (state === State.Error) {
      engineState.fail(failureKind(platform, current.audio, error));
    } else if (state === State.Ended) {
      engineState.finish();
    } else if (wantsSound) {
      reportActivity(playback);
    }
  }

  function sync() {
    if (isSyncWaiting) {
      return;
    }
    isSyncWaiting = true;
    inTurn(async () => {
      isSyncWaiting = false;
      if (!main.isSetUp()) {
        await main.setUp();
      }
      await observe();
      await apply();
      // Android refuses to play during a call, and sends no event to say so.
      await observe();
      await report();
      prefetcher.update(engineState);
    });
  }

  function warm({ aheadUrl }) {
    if (aheadUrl) {
      streamStatus(platform, aheadUrl);
    }
  }

  function warmNextIfDue({ current, next } = engineState) {
    const leftMs = current.item.durationMs - current.positionMs;
    if (!next.isWarm && leftMs < WARM_AHEAD_MS) {
      next.isWarm = true;
      warm(next.audio);
    }
  }

  function followProgress({ track: index, position, buffered }) {
    const { current, wantsSound } = engineState;
    if (
      wantsSound &&
      isSettled() &&
      index === 0 &&
      current.state === 'playing'
    ) {
      engineState.reportPosition(position * 1000, buffered * 1000);
      prefetcher.update(engineState);
      if (isSettled() && main.hasNext(engineState.next)) {
        warmNextIfDue();
        if (output.canOverlap()) {
          overlap.beginIfDue(current, engineState.next);
        }
      }
    }
  }

  trackPlayer.addEventListener(Event.PlaybackProgressUpdated, followProgress);
  for (const event of [
    Event.PlaybackState,
    Event.PlaybackActiveTrackChanged,
    Event.PlaybackPlayWhenReadyChanged,
  ]) {
    trackPlayer.addEventListener(event, sync);
  }

  /** A start that iOS refused at the top of a track goes unreported, and is never retried. */
  function askAgain() {
    inTurn(() => main.setPlaying(false).then(sync));
  }

  return { sync, askAgain, warm, output, overlap };
}
