import {
  readClockTime,
  writeClockTime,
} from '../../server/src/speakers/upnp/clockTime.js';

const NOTHING = { url: '', description: '' };

const lengthOf = ({ description }) =>
  readClockTime(/ duration="(.+?)"/.exec(description)?.[1]) ?? Infinity;

/** What `act` returns for a refusal, with UPnP's code for its cause. */
export const refusal = (errorCode = 701) => ({ errorCode });

/**
 * A silent DLNA renderer that keeps time by the given clock. `act` takes a UPnP action and returns
 * its outputs or a refusal, as for all those that it `lacks`. It can have the quirks of real ones: it
 * `reportsZero` as its position, `keepsNext` tracks that are withdrawn, or `wakesAfterMs` from the first one sent.
 */
export function createFakeSpeaker({
  clock = Date,
  mediaTypes = ['audio/mpeg', 'audio/x-wav'],
  lacks = [],
  volumeMax = 100,
  reportsZero = false,
  keepsNext = false,
  wakesAfterMs = 0,
} = {}) {
  const device = {
    state: 'NO_MEDIA_PRESENT',
    track: NOTHING,
    next: NOTHING,
    positionMs: 0,
    volume: 20,
    muted: false,
  };
  const played = [];
  const actionsSeen = [];
  let isUnplayable = () => false;
  let isRefused = () => false;
  let awakeAt;
  let countedAt = clock.now();

  function begin(track) {
    const isPlayed = track.url && !isUnplayable(track);
    Object.assign(device, { track, state: isPlayed ? 'PLAYING' : 'STOPPED' });
    if (isPlayed) {
      played.push(track);
    }
  }

  const isMoving = () => device.state === 'PLAYING' && !device.isHung;

  function goOn() {
    const { next, track, positionMs } = device;
    device.next = NOTHING;
    if (next.url && isUnplayable(next)) {
      // As gmediarender does: it names the new track, and stays at the old one's end.
      Object.assign(device, { track: next, isHung: true });
    } else {
      device.positionMs = next.url ? positionMs - lengthOf(track) : 0;
      begin(next);
    }
  }

  function catchUp() {
    device.positionMs += isMoving() ? clock.now() - countedAt : 0;
    countedAt = clock.now();
    while (isMoving() && device.positionMs >= lengthOf(device.track)) {
      goOn();
    }
  }

  const change = (fields, isAllowed = true) =>
    isAllowed ? Object.assign(device, fields) && {} : refusal();
  const isPlaying = () => device.state === 'PLAYING';

  function load(track) {
    awakeAt ??= clock.now() + wakesAfterMs;
    return isRefused(track)
      ? refusal(714)
      : change(
          { track, state: 'STOPPED', positionMs: 0 },
          !isPlaying() && clock.now() >= awakeAt,
        );
  }

  const actions = {
    GetProtocolInfo: () => ({
      Sink: mediaTypes.map(type => `http-get:*:${type}:*`).join(),
    }),
    GetTransportInfo: () => ({
      CurrentTransportState: device.state,
      CurrentTransportStatus: 'OK',
    }),
    GetPositionInfo: () => ({
      TrackURI: device.track.url,
      RelTime: writeClockTime(reportsZero ? 0 : device.positionMs),
    }),
    SetAVTransportURI: ({
      CurrentURI: url,
      CurrentURIMetaData: description = '',
    }) => load({ url, description }),
    SetNextAVTransportURI: ({ NextURI: url, NextURIMetaData: description }) =>
      change({ next: { url, description } }, Boolean(url) || !keepsNext),
    Play: () =>
      device.state === 'STOPPED'
        ? change(begin(device.track))
        : change({ state: 'PLAYING' }, device.track.url),
    Pause: () => change({ state: 'PAUSED_PLAYBACK' }, isPlaying()),
    Stop: () =>
      change(
        { state: 'STOPPED', positionMs: 0, isHung: false },
        device.state !== 'NO_MEDIA_PRESENT',
      ),
    Seek: ({ Target }) =>
      change({ positionMs: readClockTime(Target) }, isPlaying()),
    GetVolume: () => ({ CurrentVolume: device.volume }),
    SetVolume: ({ DesiredVolume }) =>
      change({ volume: Number(DesiredVolume) }, DesiredVolume <= volumeMax),
    GetMute: () => ({ CurrentMute: Number(device.muted) }),
    SetMute: ({ DesiredMute }) => change({ muted: DesiredMute === '1' }),
  };

  function act(action, inputs = {}) {
    catchUp();
    actionsSeen.push(action);
    return lacks.includes(action) ? refusal(401) : actions[action](inputs);
  }

  return {
    act,
    volumeMax,
    inspect() {
      catchUp();
      return { ...device, played, actionsSeen };
    },
    /** It cannot play a track that passes `test`. */
    failOn(test) {
      isUnplayable = test;
    },
    /** It will not even take a track that passes `test`. */
    refuse(test) {
      isRefused = test;
    },
    /** It waits for sound that never comes. */
    stall() {
      catchUp();
      device.state = 'TRANSITIONING';
    },
    /** What another app does to use it. */
    playSomethingElse() {
      act('Stop');
      act('SetAVTransportURI', { CurrentURI: 'http://radio.test/live' });
      act('Play');
    },
  };
}
