import { createEvents } from '../storage/events.js';
import { PLAYER_COMMANDS } from './commands.js';
import { createEngineDriver } from './engineDriver.js';
import { createTrackDescriber } from './engineItem.js';
import { createFeeder } from './feeder.js';
import { followEngine } from './followEngine.js';
import { keepAwake } from './keepAwake.js';
import { keepSaved } from './saving/keepSaved.js';
import { createLikeToggle } from './likeToggle.js';
import { createLocalCopies } from './localCopies.js';
import { createOutputVolume } from './sound/outputVolume.js';
import { createPlayerState } from './playerState.js';
import { createPlayhead } from './playhead.js';
import { createPreloader } from './preloadNext.js';
import { createQueueActions } from './queueActions.js';
import { recoverFromErrors } from './recovery.js';
import { createReplacedQueue } from './saving/replacedQueue.js';
import { createResumePlaces } from './resumePlaces.js';
import { createLinedUpWave } from './linedUpWave.js';
import { createSleepTimer } from './sleepTimer.js';
import { createSnapshots } from './saving/snapshot.js';
import { soundPathOf } from './sound/soundPath.js';
import { createTransport } from './transport.js';
import { createWinding } from './winding.js';

/** The player of one sign-in. It decides everything, and the engine only executes. */
export function createPlayer({
  platform,
  api,
  server,
  storage,
  soundSettings,
  outbox,
  marks,
  likes,
  reachability,
  downloads,
  toasts,
  signal,
}) {
  const { clock, random, network } = platform;
  const events = createEvents();
  const localCopies = createLocalCopies({ downloads, reachability });
  const playhead = createPlayhead(clock);
  const describe = createTrackDescriber({
    network,
    api,
    server,
    soundSettings,
    likes,
    downloads,
    localCopies,
  });
  const driver = createEngineDriver({ soundSettings, describe });
  driver.attach(platform.audio);
  const state = createPlayerState({
    createId: platform.createId,
    canPlay: item => localCopies.canPlay(item) || driver.hasPrefetched(item),
  });
  state.watch(['status'], () =>
    playhead.setSounding(state.get().status === 'playing'),
  );
  const volume = createOutputVolume({ soundSettings, signal });
  const places = createResumePlaces({
    clock,
    marks,
    state,
    driver,
    playhead,
    signal,
  });
  const transport = createTransport({
    state,
    driver,
    playhead,
    places,
    report,
  });
  const { play, pause, seek } = transport.controls;
  const sleep = createSleepTimer({
    clock,
    storage,
    state,
    driver,
    playhead,
    pause,
    signal,
  });
  const preloadNext = createPreloader({
    state,
    driver,
    places,
    sleep,
    soundSettings,
  });
  const snapshots = createSnapshots({ state, playhead, transport });
  const replacedQueue = createReplacedQueue({
    clock,
    state,
    snapshots,
    transport,
    toasts,
    signal,
  });
  followEngine({ state, driver, playhead, transport, sleep });
  recoverFromErrors({
    platform,
    state,
    driver,
    playhead,
    transport,
    localCopies,
    reachability,
    toasts,
    signal,
  });
  keepSaved({ platform, storage, state, playhead, snapshots, signal });
  keepAwake({ clock, state, driver, signal });

  /** Offline, what comes next depends on what is downloaded. */
  function reconsiderNext() {
    state.change({});
    preloadNext();
  }

  function report({ kind, item, positionMs, eventId }) {
    const { track, waveSessionId } = item;
    const place = outbox.record({
      ...(eventId && { id: eventId }),
      kind,
      trackId: track.id,
      positionMs,
      waveSessionId,
      ...item.eventFields?.[kind],
    });
    if (kind === 'finish') {
      marks.countPlay(track, place);
    }
    events.emit('played', { kind, item, positionMs });
  }

  function showLiked() {
    if (driver.isLoaded()) {
      driver.showLiked(likes.isLiked(state.get().current.track));
    }
  }

  function applySettings(now, before) {
    const differs = names => names.some(name => now[name] !== before[name]);
    if (differs(['volume', 'muted'])) {
      driver.applyVolume();
    }
    if (differs(['normalization', 'eqBands', 'spatial'])) {
      driver.applySound();
    }
    preloadNext();
  }

  let playerForButtons = () => player;
  driver.on('command', ({ name, value }) =>
    PLAYER_COMMANDS[name]?.(playerForButtons(), value),
  );

  const subscriptions = [
    soundSettings.subscribe(applySettings),
    network.subscribe(preloadNext),
    reachability.online.subscribe(reconsiderNext),
    downloads.playable.subscribe(reconsiderNext),
    likes.subscribe(showLiked),
  ];
  signal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    driver.detach();
  });

  const feeder = createFeeder({
    platform,
    state,
    driver,
    reachability,
    signal,
  });
  const player = {
    ...createQueueActions({
      random,
      state,
      driver,
      transport,
      feeder,
      replacedQueue,
      toasts,
      signal,
    }),
    ...feeder,
    ...createLinedUpWave({ storage, state }),
    ...snapshots,
    ...transport.controls,
    state: { get: state.get, subscribe: state.subscribe },
    position: playhead.position,
    blend: driver.blend,
    replacedQueue,
    sleep,
    volume,
    toggleLike: createLikeToggle({ state, position: playhead.position }, likes),
    exactPositionMs: () =>
      Math.min(playhead.exactMs(), state.get().current?.track.durationMs ?? 0),
    seekBy: createWinding({ clock, state, driver, playhead, seek }),
    toggle: () => (state.get().wantsSound ? pause() : play()),
    unlock: driver.unlock,
    prepare: (track, fromMs = places.placeOf(track)) =>
      driver.prepare(track, fromMs),
    capabilities: driver.capabilities,
    on: events.on,
    /** Says that the listener has used a control, here or on a remote. */
    noteUse: () => events.emit('used'),

    /** `choose` gives the player that the lock screen and media keys act on. */
    sendButtonsTo(choose) {
      playerForButtons = choose;
    },

    /** Plays tracks at once. What was queued carries on after them. */
    playNow(tracks) {
      const { current, index } = state.get();
      player.playNext(tracks);
      if (current && tracks.length > 0) {
        toasts.dismiss();
        player.jumpTo(state.get().items[index + 1].id);
      }
    },

    /** What is being done to a track's sound. Null unless it is the one that this device's own engine holds. */
    soundPath(track) {
      const engine = platform.audio;
      const delivery = engine.delivery();
      return delivery?.trackId === track.id
        ? soundPathOf({
            track,
            engine,
            delivery,
            download: downloads.entryOf(track.id),
            settings: soundSettings.get(),
          })
        : null;
    },

    /** Carries on from the same place on another output, such as a speaker. */
    switchEngine(engine, { play: keepsPlaying = state.get().wantsSound } = {}) {
      driver.detach();
      driver.attach(engine);
      volume.follow(engine);
      (keepsPlaying ? play : pause)();
      state.change({ outputName: engine.outputName ?? null });
    },
  };
  return player;
}
