import isEqual from 'lodash/isEqual.js';
import { createEvents } from '../../../storage/events.js';
import { createEngineState } from './engineState.js';
import { followInterruptions } from './interruptions.js';
import { createLockScreen } from './lockScreen.js';
import { isPositionRough } from './overlapTiming.js';
import { createPlayerSync } from './playerSync.js';
import { PREFETCH_MS } from './prefetchList.js';
import { createPrefetcher } from './prefetcher.js';
import { stayAwakeInSilence } from './stayAwake.js';
import { downloadParts } from './streams.js';

/**
 * The audio engine of phones. `platform` is `{ os, trackPlayer, mixer, commands, files,
 * cacheFiles, network, fetch, clock }`, where our native modules may be absent. Each method
 * only changes its state, and `sync` then catches the native players up with it.
 */
export function createPhoneEngine(platform) {
  const events = createEvents();
  const sendCommand = (name, value) => events.emit('command', { name, value });
  const prefetcher = createPrefetcher(platform, () => sync());
  const engineState = createEngineState(platform, {
    prefetcher,
    emit: events.emit,
  });
  const interruptions = followInterruptions(platform, {
    wantsSound: () => engineState.wantsSound,
    pause() {
      pause();
      // The player may be between two tries of a track, and must not start the next one.
      if (engineState.current?.isOver) {
        sendCommand('pause');
      }
    },
    resume() {
      askAgain();
      return engineState.current?.isOver ? sendCommand('play') : play();
    },
  });
  // iOS does not report the end of every interruption.
  events.on(
    'progress',
    () => engineState.current.state === 'playing' && interruptions.end(),
  );
  const { sync, askAgain, warm, output, overlap } = createPlayerSync(platform, {
    engineState,
    prefetcher,
    lockScreen: createLockScreen(platform, {
      sendCommand,
      isLiked: () => Boolean(engineState.current?.liked),
    }),
    onSystemPause: interruptions.pauseForSystem,
  });

  function seek(positionMs) {
    const { current, next } = engineState;
    if (current) {
      overlap.abandon();
      current.needsReload ||= current.isOver;
      Object.assign(current, { seekToMs: positionMs, isOver: false });
      if (next) {
        next.wasAttempted = false;
      }
      sync();
      engineState.reportPosition(positionMs, positionMs);
    }
  }

  function setWantsSound(wantsSound) {
    interruptions.noteCommand(wantsSound);
    engineState.wantsSound = wantsSound;
    sync();
  }

  function play() {
    if (engineState.current) {
      // Whatever comes of it is reported, also a refusal that leaves it paused.
      engineState.current.state = null;
      setWantsSound(true);
      if (engineState.current.isOver) {
        seek(engineState.current.positionMs);
      }
    }
  }

  function pause() {
    if (engineState.current) {
      overlap.abandon();
      setWantsSound(false);
      engineState.reportState('paused');
    }
  }

  return {
    play,
    pause,
    seek,
    unlock: sync,
    setVolume: output.setVolume,
    setAwake: stayAwakeInSilence(platform),
    capabilities: () => ({ ...output.capabilities(), prefetchMs: PREFETCH_MS }),
    canBlend: () =>
      !(engineState.current && isPositionRough(engineState.current)),
    hasPrefetched: trackId => Boolean(prefetcher.audioOf(trackId)),
    prepare: item => warm(engineState.locate(item)),
    downloadParts: (track, options) =>
      downloadParts(platform.os, track, options),

    on: events.on,

    delivery() {
      const { current } = engineState;
      return (
        current && {
          trackId: current.item.trackId,
          isDownload: Boolean(current.item.source.localFiles),
          query: current.audio.query,
          gainDb: output.appliedGainDb(current),
        }
      );
    },

    load(item, { positionMs = 0, play: wantsSound = true } = {}) {
      overlap.abandon();
      engineState.begin(item, positionMs);
      setWantsSound(wantsSound);
      engineState.reportState(wantsSound ? 'loading' : 'paused');
    },

    setNext(item, plan) {
      const { current, next } = engineState;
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
      engineState.setNext(item, plan);
      sync();
    },

    setLater(items) {
      engineState.later = items;
    },

    stop() {
      if (engineState.current) {
        overlap.abandon();
        setWantsSound(false);
        engineState.reportState('idle');
        engineState.begin(null);
      }
    },

    setSound({ gainDb, ...effects }) {
      if (engineState.current) {
        engineState.current.gainDb = gainDb;
      }
      output.setEffects(effects);
    },

    setLiked(liked) {
      if (engineState.current) {
        engineState.current.liked = liked;
        sync();
      }
    },
  };
}
