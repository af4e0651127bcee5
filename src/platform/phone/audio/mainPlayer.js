const SET_UP = {
  // Interruptions are ours on iOS: track-player would resume after a call even if it was paused before.
  ios: { iosCategoryPolicy: 'longFormAudio' },
  // Buffers are in seconds, and long enough for a tunnel.
  android: {
    autoHandleInterruptions: true,
    autoUpdateMetadata: false,
    playBuffer: 1,
    minBuffer: 180,
    maxBuffer: 300,
  },
};

const asTrack = ({ item, audio }) => ({
  id: String(item.key),
  url: audio.url,
  title: item.title,
  artist: item.artist,
  album: item.album,
  duration: item.durationMs / 1000,
  // A null crashes the iOS side.
  artwork: item.artwork ?? undefined,
});

/**
 * track-player, holding at most two plays: the current one and the one behind it.
 * A play is `{ item, audio }`. Calls must not overlap.
 */
export function createMainPlayer({ os, trackPlayer }) {
  let isSetUp = false;
  let current = null;
  let next = null;
  let playsWhenReady = false;

  // Left to itself, Android's player decodes the file's own cover at full size, on the main thread, at every change.
  async function nameOnLockScreen(play) {
    if (os === 'android') {
      await trackPlayer.updateNowPlayingMetadata(asTrack(play));
    }
  }

  async function dropPrevious() {
    [current, next] = [next, null];
    await trackPlayer.remove(0);
    await nameOnLockScreen(current);
  }

  return {
    isSetUp: () => isSetUp,
    holds: play => current === play,
    hasNext: play => play !== null && next === play,

    async setUp() {
      await trackPlayer.setupPlayer(SET_UP[os]);
      isSetUp = true;
    },

    async load(play, positionMs) {
      [current, next] = [null, null];
      await trackPlayer.removeUpcomingTracks();
      await trackPlayer.load(asTrack(play));
      // Also to zero: after a failure, iOS would start at the failed track's position.
      await trackPlayer.seekTo(positionMs / 1000);
      if ((await trackPlayer.getActiveTrackIndex()) > 0) {
        await trackPlayer.remove(0);
      }
      await nameOnLockScreen(play);
      current = play;
    },

    async setNext(play) {
      if (next && next !== play) {
        await trackPlayer.removeUpcomingTracks();
        // Too late, if it has just moved on: `followAdvance` then reports that.
        next = (await trackPlayer.getActiveTrackIndex()) > 0 ? next : null;
      }
      if (play && !next) {
        await trackPlayer.add(asTrack(play));
        next = play;
      }
    },

    async skipToNext(positionMs) {
      await trackPlayer.skipToNext(positionMs / 1000);
      await dropPrevious();
    },

    /** Returns the play that ended, if track-player has moved on by itself. */
    async followAdvance() {
      const ended = current;
      if (!next || !((await trackPlayer.getActiveTrackIndex()) > 0)) {
        return null;
      }
      await dropPrevious();
      return ended;
    },

    async setPlaying(shouldPlay) {
      if (playsWhenReady !== shouldPlay) {
        playsWhenReady = shouldPlay;
        await trackPlayer.setPlayWhenReady(shouldPlay);
      }
    },

    /** True, once, after it paused unasked or was refused leave to play. */
    async hasPausedItself() {
      if (!playsWhenReady || (await trackPlayer.getPlayWhenReady())) {
        return false;
      }
      playsWhenReady = false;
      return true;
    },

    async clear() {
      if (current) {
        [current, next, playsWhenReady] = [null, null, false];
        await trackPlayer.reset();
      }
    },

    seek: positionMs => trackPlayer.seekTo(positionMs / 1000),

    /** iOS counts the lock screen's time from when a track loaded, which in an overlap is too early. */
    async correctLockScreenTime() {
      if (os === 'ios' && current) {
        const { position } = await trackPlayer.getProgress();
        await trackPlayer.updateNowPlayingMetadata({
          ...asTrack(current),
          elapsedTime: position,
        });
      }
    },
  };
}
