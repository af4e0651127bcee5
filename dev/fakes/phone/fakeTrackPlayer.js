import mapValues from 'lodash/mapValues.js';
import mitt from 'mitt';
import { Event } from 'react-native-track-player/lib/src/constants/Event.js';
import { State } from 'react-native-track-player/lib/src/constants/State.js';
import { createFakeNativePlayer } from './fakeNativePlayer.js';

const CAPABILITIES = [
  'Play',
  'Pause',
  'SkipToNext',
  'SkipToPrevious',
  'SeekTo',
  'JumpForward',
];
const BUFFER_SEC = 30;

/**
 * react-native-track-player 4.1.2 with our patch, as its source reads for each
 * system. Calls and events cross a bridge that takes `bridgeDelayMs()`.
 * `device` is the phone around it.
 */
export function createFakeTrackPlayer({
  os,
  clock,
  loadMs = os === 'ios' ? 400 : 100,
  faultAt = () => null,
  bridgeDelayMs = () => 0,
}) {
  const events = mitt();
  let lastCrossing = Promise.resolve();

  function crossBridge() {
    const delayMs = bridgeDelayMs();
    const arrival =
      delayMs > 0 && new Promise(resolve => clock.after(delayMs, resolve));
    lastCrossing = lastCrossing.then(() => arrival);
    return lastCrossing;
  }

  const emit = (name, event) =>
    crossBridge().then(() => events.emit(name, event));
  const player = createFakeNativePlayer({ os, clock, emit, faultAt, loadMs });

  const device = {
    player,
    setUpOptions: null,
    options: null,
    nowPlaying: null,
    isInCall: false,
    press: emit,
    unplug: () => player.setPlayWhenReady(false),
    startCall() {
      device.isInCall = true;
      player.setSuppressed(os === 'android');
      if (os === 'ios') {
        player.setPlayWhenReady(false);
        clock.after(20, () => emit(Event.RemoteDuck, { paused: true }));
      }
    },
    endCall() {
      device.isInCall = false;
      player.setSuppressed(false);
      if (os === 'ios') {
        player.setPlayWhenReady(
          player.playWhenReady ||
            Boolean(device.setUpOptions.autoHandleInterruptions),
        );
        emit(Event.RemoteDuck, { paused: false });
      }
    },
  };

  const progress = () => ({
    position: player.positionMs / 1000,
    duration: player.track()?.duration ?? 0,
    buffered: Math.min(
      player.positionMs / 1000 + BUFFER_SEC,
      player.track()?.duration ?? 0,
    ),
  });

  function sendProgress() {
    clock.after(
      (device.options?.progressUpdateEventInterval ?? 0.05) * 1000,
      sendProgress,
    );
    if (device.options?.progressUpdateEventInterval && player.isSounding()) {
      emit(Event.PlaybackProgressUpdated, {
        ...progress(),
        track: player.index,
      });
    }
  }

  function checked(track) {
    if (typeof track.url !== 'string' || track.artwork === null) {
      throw new Error('invalid_track_object');
    }
    return track;
  }

  const seekTo = seconds => {
    player.positionMs = seconds * 1000;
    if (player.state === 'ended') {
      player.setState('buffering');
    }
  };

  const methods = {
    seekTo,
    setupPlayer(options) {
      device.setUpOptions = options;
      sendProgress();
    },
    updateOptions: options => Object.assign(device, { options }),
    updateNowPlayingMetadata: nowPlaying =>
      Object.assign(device, { nowPlaying }),
    add: track => player.queue.push(checked(track)) - 1,
    load(track) {
      player.queue[player.index] = checked(track);
      player.open(player.index);
    },
    remove(index) {
      if (index >= player.index) {
        throw new Error('The fake removes only tracks that have been played');
      }
      player.queue.splice(index, 1);
      player.index -= 1;
    },
    removeUpcomingTracks: () => player.queue.splice(player.index + 1),
    skipToNext(seconds) {
      if (player.index + 1 < player.queue.length) {
        player.open(player.index + 1);
      }
      seekTo(seconds);
    },
    reset() {
      player.setPlayWhenReady(false);
      Object.assign(player, { queue: [], index: 0 });
      player.setState('none');
    },
    setPlayWhenReady(wanted) {
      // SwiftAudioEx notices a refusal only in the middle of a track.
      player.isRefused =
        os === 'ios' && device.isInCall && player.positionMs === 0;
      player.setPlayWhenReady(wanted && (!device.isInCall || player.isRefused));
    },
    setVolume: volume => Object.assign(player, { volume }),
    getPlayWhenReady: () => player.playWhenReady,
    getActiveTrackIndex: () => (player.track() ? player.index : undefined),
    getPlaybackState: () => ({
      state: player.state,
      error: player.error,
      isInterrupted: player.isSuppressed && player.playWhenReady,
    }),
    getProgress: progress,
  };

  const overBridge = (method, name) => async argument => {
    await crossBridge();
    if (Boolean(device.setUpOptions) === (name === 'setupPlayer')) {
      throw new Error(`${name}: the player must be set up, once`);
    }
    const answer = method(argument);
    await crossBridge();
    return answer;
  };

  const capabilities = os === 'ios' ? [...CAPABILITIES, 'Like'] : CAPABILITIES;
  const trackPlayer = {
    ...mapValues(methods, overBridge),
    Event,
    State,
    Capability: Object.fromEntries(capabilities.map(name => [name, name])),
    RatingType: os === 'ios' ? {} : { Heart: 'Heart' },
    addEventListener: events.on,
  };
  return { trackPlayer, device };
}
