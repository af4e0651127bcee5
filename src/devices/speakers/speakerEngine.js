import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { castEventId } from '../../../protocol/speakers.js';
import { createEvents } from '../../storage/events.js';
import { openCastConnection } from './castConnection.js';
import { describeRun, runOf } from './castQueue.js';
import { followSpeaker } from './followSpeaker.js';
import { createSpeakerVolume } from './speakerVolume.js';

const NO_EFFECTS = { overlap: false, tempo: false, eq: false, spatial: false };

/**
 * An audio engine whose sound comes from a speaker that the server drives. It `rejoinsAt` an index
 * of the run that is already playing there. `onMoved` is sent each place that it follows the speaker
 * to, and `onOver` why the cast has ended.
 */
export function createSpeakerEngine(
  { platform: { clock, createId }, api, player, soundSettings },
  { name: outputName, cast, rejoinsAt, onMoved, onOver },
) {
  const { on, emit } = createEvents();
  const playback = {
    current: null,
    next: null,
    index: rejoinsAt ?? 0,
    // Of the track before, while the player judges it at a join.
    leavingIndex: null,
    wantsSound: false,
    // The next `load` names what is already playing there.
    isRejoining: rejoinsAt !== undefined,
  };
  const connection = openCastConnection(
    { clock, api, sleep: player.sleep },
    { cast, onReport, onLost: onOver },
  );
  const volume = createSpeakerVolume(connection);
  const follower = followSpeaker({ clock, player, connection, playback, emit });
  const subscriptions = [player.state, player.sleep.state, soundSettings].map(
    store => store.subscribe(shareQueue),
  );

  function onReport(report) {
    const { index } = playback;
    volume.onReport(report);
    follower.onReport(report);
    if (playback.index > index) {
      onMoved({
        run: report.run,
        index: playback.index,
        trackId: playback.current.trackId,
      });
    }
    if (report.ending) {
      onOver(report.ending);
    } else {
      shareQueue();
    }
  }

  function shareQueue() {
    const isLoaded = playback.current && player.state.get().current;
    const wanted = {
      ...describeRun(isLoaded ? runOf(player) : { items: [] }),
      fromIndex: playback.index,
      normalization: soundSettings.get().normalization,
    };
    if (!isEqual(wanted, pick(connection.desired(), Object.keys(wanted)))) {
      connection.change(wanted);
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

  /** What the server needs to record finishes. A party's tracks say nothing of its host's taste. */
  function recording() {
    const { context, listening } = player.snapshot();
    return context.kind !== 'party' && { runId: createId(), listening };
  }

  function load(item, { positionMs = 0, play = false } = {}) {
    Object.assign(playback, { current: item, next: null });
    if (playback.isRejoining) {
      Object.assign(playback, { isRejoining: false, wantsSound: play });
      // Said at once, or another device that plays this music would give way.
      if (!connection.desired().sound?.wanted) {
        emit('state', { key: item?.key, state: 'paused' });
      }
    } else {
      playback.index = 0;
      command('load', {
        positionMs: Math.round(positionMs),
        ...(item && recording()),
      });
      wantSound(play);
    }
    shareQueue();
  }

  return {
    outputName,
    volume,
    load,
    stop: () => load(null),
    setNext: next => Object.assign(playback, { next }),
    eventId() {
      const { runId } = connection.desired().load ?? {};
      return runId && playback.current
        ? castEventId(runId, playback.leavingIndex ?? playback.index)
        : undefined;
    },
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
      playsUnattended: true,
      isOutOfTouch: follower.isOutOfTouch(),
    }),
    on,
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      follower.stopTicking();
      connection.close();
    },
  };
}
