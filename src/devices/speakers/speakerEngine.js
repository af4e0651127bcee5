import isEqual from 'lodash/isEqual.js';
import { CAST_TRACKS_MAX } from '../../../protocol/speakers.js';
import { createEvents } from '../../storage/events.js';
import { openCastConnection } from './castConnection.js';
import { followSpeaker } from './followSpeaker.js';
import { createSpeakerVolume } from './speakerVolume.js';

const NO_EFFECTS = { overlap: false, tempo: false, eq: false, spatial: false };

/**
 * An audio engine whose sound comes from a speaker that the server drives. With `rejoins`, the
 * first `load` names what is already playing there. `onOver` is sent why the cast has ended.
 */
export function createSpeakerEngine(
  { clock, api, sleep },
  { cast, rejoins, onOver },
) {
  const { on, emit } = createEvents();
  const playback = {
    current: null,
    next: null,
    later: [],
    index: cast.wish.fromIndex,
    wantsSound: false,
  };
  const connection = openCastConnection(
    { clock, api, sleep },
    { cast, onReport, onLost: onOver },
  );
  const volume = createSpeakerVolume(connection);
  const follower = followSpeaker({ clock, connection, playback, emit });
  let isRejoining = rejoins;

  function onReport(report) {
    volume.onReport(report);
    follower.onReport(report);
    if (report.ending) {
      onOver(report.ending);
    } else {
      queue({});
    }
  }

  function queue(changes) {
    const {
      current,
      next,
      later,
      index: fromIndex,
    } = Object.assign(playback, changes);
    const trackIds = (current && next ? [current, next, ...later] : [current])
      .filter(Boolean)
      .map(item => item.trackId);
    const sent = connection.desired();
    if (fromIndex !== sent.fromIndex || !isEqual(trackIds, sent.trackIds)) {
      connection.change({ fromIndex, trackIds });
    }
  }

  function command(name, fields) {
    follower.stopTicking();
    connection.command(name, fields);
  }

  function wantSound(wanted) {
    playback.wantsSound = wanted;
    command('sound', { wanted });
    emit('state', {
      key: playback.current?.key,
      state: wanted ? 'loading' : 'paused',
    });
  }

  function load(item, { positionMs = 0, play = false } = {}) {
    if (isRejoining) {
      isRejoining = false;
      queue({ current: item, wantsSound: play });
    } else {
      command('load', { positionMs: Math.round(positionMs) });
      queue({ current: item, next: null, index: 0 });
      wantSound(play);
    }
  }

  return {
    volume,
    load,
    stop: () => load(null),
    setNext: next => queue({ next }),
    setLater: later => queue({ later }),
    play: () => wantSound(true),
    pause: () => wantSound(false),
    seek: positionMs =>
      command('seek', {
        index: playback.index,
        positionMs: Math.round(positionMs),
      }),
    // This device's level, often the highest, must never reach an amplifier.
    setVolume() {},
    setSound() {},
    prepare() {},
    unlock() {},
    capabilities: () => ({
      ...NO_EFFECTS,
      tracksAhead: CAST_TRACKS_MAX - 1,
      isOutOfTouch: follower.isOutOfTouch(),
    }),
    on,
    close() {
      follower.stopTicking();
      connection.close();
    },
  };
}
