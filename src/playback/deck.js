import isEqual from 'lodash/isEqual.js';
import { createEvents } from '../storage/events.js';
import { preampDb } from './equalizer.js';
import { gainDb, volumeGain, withSteadyAlbumGain } from './loudness.js';

const VOLUME_RAMP_MS = 40;

/**
 * The one writer to the audio engine. It knows which queue item is loaded and
 * which is cued behind it, and passes on only the events that concern them.
 */
export function createDeck({ soundSettings, describe }) {
  const events = createEvents();
  let engine;
  let subscriptions = [];
  let loaded = null;
  let cued = null;
  let lastTrack = null;
  let foretold = { trackIds: [], quality: undefined };
  let plays = 0;
  let isFadedOut = false;
  let isAwake = false;

  function newKey(track) {
    plays += 1;
    return `${track.id}/${plays}`;
  }

  function takeOver({ fromKey, toKey, fromPositionMs, kindUsed }) {
    if (fromKey !== loaded?.key) {
      return;
    }
    if (toKey !== cued?.key) {
      // The engine set off towards an item just as the queue replaced it.
      events.emit('ended', { positionMs: fromPositionMs });
      return;
    }
    const { item, plan } = cued;
    lastTrack = withSteadyAlbumGain(item.track, lastTrack);
    loaded = cued;
    cued = null;
    events.emit('advanced', { item, plan, fromPositionMs, kindUsed });
  }

  const passOn = name =>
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
    cued = null;
  }

  const withNewKey = track => ({ ...describe(track), key: newKey(track) });

  function foretell(items) {
    const wanted = {
      trackIds: items.map(item => item.track.id),
      quality: cued?.origin.quality,
    };
    if (!isEqual(wanted, foretold)) {
      foretold = wanted;
      engine.setLater?.(items.map(item => withNewKey(item.track)));
    }
  }

  function stop() {
    release();
    foretell([]);
    engine.stop();
  }

  return {
    on: events.on,
    release,
    foretell,
    stop,
    applySound,
    applyVolume,
    isLoaded: () => loaded !== null,
    cuedPlan: () => cued?.plan ?? null,
    capabilities: () => engine.capabilities(),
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
        ...['state', 'progress', 'ended', 'error'].map(passOn),
        engine.on('advanced', takeOver),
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
      loaded = { key: newKey(item.track), item };
      cued = null;
      lastTrack = withSteadyAlbumGain(item.track, lastTrack);
      engine.load({ ...describe(lastTrack), key: loaded.key }, options);
    },

    cue(item, plan) {
      const described = describe(withSteadyAlbumGain(item.track, lastTrack));
      const { quality, localFiles } = described.source;
      const origin = { itemId: item.id, quality, localFiles };
      // Under the same key the engine can keep what it has already fetched.
      const key = isEqual(origin, cued?.origin) ? cued.key : newKey(item.track);
      const wanted = { key, item, plan, origin, gainDb: described.gainDb };
      if (!isEqual(wanted, cued)) {
        cued = wanted;
        engine.setNext({ ...described, key }, plan);
      }
    },

    clearCue() {
      if (cued) {
        cued = null;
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
