import isEqual from 'lodash/isEqual.js';
import { createEvents } from '../../../storage/events.js';
import { createConductor } from './conductor.js';
import { followInterruptions } from './interruptions.js';
import { createLockScreen } from './lockScreen.js';
import { createProgramme } from './programme.js';
import { downloadParts } from './streams.js';

/**
 * The audio engine of phones. `platform` is `{ os, trackPlayer, mixer, files, fetch, clock }`,
 * where `mixer` is our native module and may be absent. Each method only changes
 * the programme; the conductor then catches the native players up with it.
 */
export function createPhoneEngine(platform) {
  const events = createEvents();
  const sendCommand = (name, value) => events.emit('command', { name, value });
  const programme = createProgramme(platform, events.emit);
  const interruptions = followInterruptions(platform, {
    wantsSound: () => programme.wantsSound,
    pause() {
      pause();
      // The player may be between two tries of a track, and must not start the next one.
      if (programme.current?.isOver) {
        sendCommand('pause');
      }
    },
    resume() {
      askAgain();
      return programme.current?.isOver ? sendCommand('play') : play();
    },
  });
  // iOS does not report the end of every interruption.
  events.on(
    'progress',
    () => programme.current.state === 'playing' && interruptions.end(),
  );
  const { sync, askAgain, warm, output, overlap } = createConductor(platform, {
    programme,
    lockScreen: createLockScreen(platform, {
      sendCommand,
      isLiked: () => Boolean(programme.current?.liked),
    }),
    onSystemPause: interruptions.pauseForSystem,
  });

  function seek(positionMs) {
    const { current, next } = programme;
    if (current) {
      overlap.abandon();
      current.needsReload ||= current.isOver;
      Object.assign(current, { seekToMs: positionMs, isOver: false });
      if (next) {
        next.wasAttempted = false;
      }
      sync();
      programme.reportPosition(positionMs, positionMs);
    }
  }

  function setWantsSound(wantsSound) {
    interruptions.noteWish(wantsSound);
    programme.wantsSound = wantsSound;
    sync();
  }

  function play() {
    if (programme.current) {
      // Whatever comes of it is reported, also a refusal that leaves it paused.
      programme.current.state = null;
      setWantsSound(true);
      if (programme.current.isOver) {
        seek(programme.current.positionMs);
      }
    }
  }

  function pause() {
    if (programme.current) {
      overlap.abandon();
      setWantsSound(false);
      programme.reportState('paused');
    }
  }

  return {
    play,
    pause,
    seek,
    unlock: sync,
    setVolume: output.setVolume,
    capabilities: output.capabilities,
    prepare: item => warm(programme.locate(item)),
    downloadParts: (track, options) =>
      downloadParts(platform.os, track, options),

    on: events.on,

    load(item, { positionMs = 0, play: wantsSound = true } = {}) {
      overlap.abandon();
      programme.begin(item, positionMs);
      setWantsSound(wantsSound);
      programme.reportState(wantsSound ? 'loading' : 'paused');
    },

    setNext(item, plan) {
      const { current, next } = programme;
      if (!current) {
        return;
      }
      const isSameItem = item?.key === next?.item.key;
      const isSpoilt = {
        opening: !isSameItem || !isEqual(plan, next?.plan),
        cued: !isSameItem,
      };
      if (isSpoilt[overlap.stage()]) {
        overlap.abandon();
      }
      programme.setNext(item, plan);
      sync();
    },

    stop() {
      if (programme.current) {
        overlap.abandon();
        setWantsSound(false);
        programme.reportState('idle');
        programme.begin(null);
      }
    },

    setSound({ gainDb, ...effects }) {
      if (programme.current) {
        programme.current.gainDb = gainDb;
      }
      output.setEffects(effects);
    },

    setLiked(liked) {
      if (programme.current) {
        programme.current.liked = liked;
        sync();
      }
    },
  };
}
