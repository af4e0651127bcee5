import { createEvents } from '../../src/storage/events.js';

const TICK_MS = 250;
const EVERYTHING = { overlap: true, tempo: true, eq: true, spatial: true };

/**
 * A silent audio engine that keeps time by the given clock. Besides the engine
 * interface it shows what it was told, and can be made to fail.
 */
export function createFakeEngine({ clock, capabilities = EVERYTHING }) {
  const events = createEvents();
  const failures = new Map();
  const played = [];
  let item = null;
  let next = null;
  let later = [];
  let state = 'idle';
  let positionMs = 0;
  let sound = null;
  let isAwake = false;
  let ramp = { from: 1, to: 1, startedAt: 0, lengthMs: 0 };
  let cancelTick;

  function volume() {
    const elapsedMs = clock.now() - ramp.startedAt;
    const share = elapsedMs >= ramp.lengthMs ? 1 : elapsedMs / ramp.lengthMs;
    return ramp.from * (1 - share) + ramp.to * share;
  }

  function enter(newState) {
    state = newState;
    cancelTick?.();
    if (state === 'playing') {
      cancelTick = clock.after(TICK_MS, tick);
    }
    events.emit('state', { key: item?.key, state });
  }

  function fallSilent(name, fields) {
    const { key } = item;
    enter('idle');
    events.emit(name, { key, ...fields });
  }

  function advance() {
    const change = {
      fromKey: item.key,
      toKey: next.item.key,
      fromPositionMs: positionMs,
      kindUsed: next.plan.kind,
    };
    ({ item } = next);
    positionMs = next.plan.inAtMs;
    next = null;
    played.push({ trackId: item.trackId, by: change.kindUsed });
    events.emit('advanced', change);
  }

  function tick() {
    if (failures.has(item.trackId)) {
      fallSilent('error', { kind: failures.get(item.trackId) });
      return;
    }
    cancelTick = clock.after(TICK_MS, tick);
    const endMs = Math.max(positionMs, next?.plan.outAtMs ?? item.durationMs);
    positionMs = Math.min(positionMs + TICK_MS, endMs);
    if (positionMs < endMs) {
      events.emit('progress', {
        key: item.key,
        positionMs,
        bufferedMs: item.durationMs,
      });
    } else if (next) {
      advance();
    } else {
      fallSilent('ended');
    }
  }

  return {
    on: events.on,
    load(newItem, options) {
      item = newItem;
      next = null;
      ({ positionMs } = options);
      played.push({ trackId: item.trackId, by: 'load' });
      enter(options.play ? 'playing' : 'paused');
    },
    setNext(nextItem, plan) {
      next = nextItem && { item: nextItem, plan };
    },
    setLater(items) {
      later = items;
    },
    play: () => state === 'paused' && enter('playing'),
    pause: () => state === 'playing' && enter('paused'),
    seek(toMs) {
      positionMs = toMs;
    },
    stop() {
      item = null;
      next = null;
      enter('idle');
    },
    setVolume(level, rampMs) {
      ramp = {
        from: volume(),
        to: level,
        startedAt: clock.now(),
        lengthMs: rampMs,
      };
    },
    setSound(newSound) {
      sound = newSound;
      item &&= { ...item, gainDb: sound.gainDb };
    },
    setAwake(isNeeded) {
      isAwake = isNeeded;
    },
    capabilities: () => capabilities,
    delivery: () =>
      item && {
        trackId: item.trackId,
        isDownload: Boolean(item.source.localFiles),
        query: { quality: item.source.quality },
        gainDb: item.gainDb,
      },
    prepare() {},
    unlock() {},
    downloadParts: (track, { quality }) => [
      { subPath: '/stream', query: { quality }, extension: track.container },
    ],

    /** What it holds now, and in `played` each track that it has started. */
    inspect: () => ({
      item,
      next,
      later,
      state,
      positionMs,
      sound,
      isAwake,
      volume: volume(),
      played,
    }),
    /** Makes a track fail with an error of this kind; without a kind, mends it. */
    fail: (trackId, kind) =>
      kind ? failures.set(trackId, kind) : failures.delete(trackId),
    /** A press on the lock screen or a media key. */
    command: (name, value) => events.emit('command', { name, value }),
  };
}
