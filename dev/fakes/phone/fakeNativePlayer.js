const TICK_MS = 50;

/**
 * The player under track-player: SwiftAudioEx on iOS, KotlinAudio on Android.
 * `faultAt(url, positionMs)` gives an error code, `stall`, or nothing.
 */
export function createFakeNativePlayer({ os, clock, emit, faultAt, loadMs }) {
  let readyAt = 0;
  const mayPlay = () => player.playWhenReady && !player.isRefused;

  const player = {
    queue: [],
    index: 0,
    state: 'none',
    error: undefined,
    playWhenReady: false,
    positionMs: 0,
    volume: 1,
    /** Android holds playback through a call without pausing. */
    isSuppressed: false,
    /** iOS has refused to start it, and it stays still until it is asked again. */
    isRefused: false,
    track: () => player.queue[player.index],
    isSounding: () => player.state === 'playing' && !player.isSuppressed,

    setState(state) {
      if (player.state !== state) {
        player.state = state;
        emit('playback-state', { state });
      }
    },

    setSuppressed(isSuppressed) {
      if (player.isSuppressed !== isSuppressed) {
        player.isSuppressed = isSuppressed;
        emit('playback-state', { state: player.state });
      }
    },

    setPlayWhenReady(playWhenReady) {
      if (player.playWhenReady === playWhenReady) {
        return;
      }
      player.playWhenReady = playWhenReady;
      emit('playback-play-when-ready-changed', { playWhenReady });
      if (['playing', 'paused', 'ready'].includes(player.state)) {
        player.setState(mayPlay() ? 'playing' : 'paused');
      }
    },

    open(index, waitMs = loadMs) {
      // After a failure SwiftAudioEx makes a new player, and seeks it to where the old one broke off.
      const isRebuilt = os === 'ios' && player.state === 'error';
      player.volume = isRebuilt ? 1 : player.volume;
      player.positionMs =
        isRebuilt && player.playWhenReady ? player.positionMs : 0;
      player.index = index;
      readyAt = clock.now() + waitMs;
      emit('playback-active-track-changed', { index, track: player.track() });
      player.setState('loading');
      if (waitMs === 0) {
        player.setState('playing');
      }
    },

    fail(code) {
      player.error = { code };
      player.setState('error');
    },
  };

  function reachEnd() {
    if (player.index + 1 < player.queue.length) {
      player.open(player.index + 1, os === 'android' ? 0 : undefined);
    } else {
      player.setState('ended');
    }
  }

  function tick() {
    clock.after(TICK_MS, tick);
    if (
      ['none', 'error', 'ended'].includes(player.state) ||
      clock.now() < readyAt
    ) {
      return;
    }
    const fault = faultAt(player.track().url, player.positionMs);
    if (fault === 'stall') {
      player.setState('buffering');
    } else if (fault) {
      player.fail(fault);
    } else if (player.isSounding()) {
      player.positionMs += TICK_MS;
      if (player.positionMs >= player.track().duration * 1000) {
        reachEnd();
      }
    } else if (player.state !== 'paused') {
      player.setState(mayPlay() ? 'playing' : 'ready');
    }
  }

  tick();
  return player;
}
