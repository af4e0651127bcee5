import isEqual from 'lodash/isEqual.js';
import uniqueId from 'lodash/uniqueId.js';
import { createEvents } from '../storage/events.js';
import { createStore } from '../storage/store.js';
import { preampDb } from './sound/equalizer.js';
import { blendOf } from './sound/transitionPlan.js';
import {
  gainDb,
  volumeGain,
  withSteadyAlbumGain,
} from '../../protocol/loudness.js';

const VOLUME_RAMP_MS = 40;

const originOf = (item, { source: { quality, localFiles } }) => ({
  itemId: item.id,
  quality,
  localFiles,
});

/**
 * The one writer to the audio engine. It knows which queue item is loaded and
 * which is preloaded behind it, and passes on only the events that concern them.
 */
export function createEngineDriver({ soundSettings, describe }) {
  const events = createEvents();
  const blend = createStore(null);
  let engine;
  let subscriptions = [];
  let loaded = null;
  let next = null;
  let lastTrack = null;
  let later = { trackIds: [], quality: undefined };
  let isFadedOut = false;
  let isAwake = false;

  const newKey = track => uniqueId(`${track.id}/`);

  function showBlend() {
    const coming =
      next && engine.canBlend?.() !== false ? blendOf(next.plan) : null;
    if (!isEqual(coming, blend.get())) {
      blend.set(coming);
    }
  }
  events.on('progress', showBlend);

  function noteNext(preloaded) {
    next = preloaded;
    showBlend();
  }

  function onAdvanced({ fromKey, toKey, fromPositionMs, kindUsed }) {
    if (fromKey !== loaded?.key) {
      return;
    }
    if (toKey !== next?.key) {
      // The engine set off towards an item just as the queue replaced it.
      events.emit('ended', { positionMs: fromPositionMs });
      return;
    }
    const { item, plan } = next;
    lastTrack = withSteadyAlbumGain(item.track, lastTrack);
    loaded = next;
    noteNext(null);
    events.emit('advanced', { item, plan, fromPositionMs, kindUsed });
    events.emit('loaded');
  }

  const forward = name =>
    engine.on(name, event => {
      if (loaded && event.key === loaded.key) {
        events.emit(name, event);
      }
    });

  function applySound() {
    const { normalization, eqBands, spatial } = soundSettings.get();
    engine.setSound({
      gainDb: loaded ? gainDb(lastTrack, normalization) : 0,
      eqDb: eqBands,
      preampDb: preampDb(eqBands),
      spatial,
    });
  }

  function applyVolume() {
    const level = volumeGain(soundSettings.get());
    if (!isFadedOut || level === 0) {
      engine.setVolume(level, VOLUME_RAMP_MS);
    }
  }

  /** Stops listening to what is loaded, ahead of loading something else. */
  function release() {
    loaded = null;
    noteNext(null);
  }

  const withNewKey = track => ({ ...describe(track), key: newKey(track) });

  function setLater(items) {
    const wanted = {
      trackIds: items.map(item => item.track.id),
      quality: next?.origin.quality,
    };
    if (!isEqual(wanted, later)) {
      later = wanted;
      engine.setLater?.(items.map(item => withNewKey(item.track)));
    }
  }

  function stop() {
    release();
    setLater([]);
    engine.stop();
  }

  return {
    on: events.on,
    /** A store of the blend that the engine will make into the next item. */
    blend,
    release,
    setLater,
    stop,
    applySound,
    applyVolume,
    isLoaded: () => loaded !== null,
    /** The download that the loaded item is read from, or null for a stream. */
    localFiles: () => loaded.origin.localFiles,
    nextPlan: () => next?.plan ?? null,
    capabilities: () => engine.capabilities(),
    eventId: () => engine.eventId?.(),
    hasPrefetched: ({ track }) => Boolean(engine.hasPrefetched?.(track.id)),
    play: () => engine.play(),
    pause: () => engine.pause(),
    seek: positionMs => engine.seek(positionMs),
    unlock: () => engine.unlock(),
    prepare: (track, fromMs) => engine.prepare(withNewKey(track), fromMs),
    showLiked: liked => engine.setLiked?.(liked),

    attach(newEngine) {
      engine = newEngine;
      subscriptions = [
        ...['state', 'progress', 'ended', 'error'].map(forward),
        engine.on('advanced', onAdvanced),
        engine.on('command', command => events.emit('command', command)),
      ];
      applySound();
      applyVolume();
      engine.setAwake?.(isAwake);
    },

    detach() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stop();
      engine.setAwake?.(false);
    },

    setAwake(isNeeded) {
      if (isNeeded !== isAwake) {
        isAwake = isNeeded;
        engine.setAwake?.(isAwake);
      }
    },

    load(item, options) {
      lastTrack = withSteadyAlbumGain(item.track, lastTrack);
      const described = withNewKey(lastTrack);
      loaded = { key: described.key, item, origin: originOf(item, described) };
      noteNext(null);
      engine.load(described, options);
      events.emit('loaded');
    },

    setNext(item, plan) {
      const described = describe(withSteadyAlbumGain(item.track, lastTrack));
      const origin = originOf(item, described);
      // Under the same key the engine can keep what it has already fetched.
      const key = isEqual(origin, next?.origin) ? next.key : newKey(item.track);
      const wanted = { key, item, plan, origin, gainDb: described.gainDb };
      if (!isEqual(wanted, next)) {
        noteNext(wanted);
        engine.setNext({ ...described, key }, plan);
      }
    },

    clearNext() {
      if (next) {
        noteNext(null);
        engine.setNext(null, null);
      }
    },

    fadeOut(rampMs) {
      if (!isFadedOut) {
        isFadedOut = true;
        engine.setVolume(0, rampMs);
      }
    },

    endFade() {
      if (isFadedOut) {
        isFadedOut = false;
        applyVolume();
      }
    },
  };
}
