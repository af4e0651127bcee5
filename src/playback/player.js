import { createEvents } from '../storage/events.js';
import { PLAYER_COMMANDS } from './commands.js';
import { cueWhatFollows } from './cueing.js';
import { createDeck } from './deck.js';
import { createTrackDescriber } from './engineItem.js';
import { createFeeder } from './feeder.js';
import { followEngine } from './followEngine.js';
import { keepAwake } from './keepAwake.js';
import { keepSaved } from './keepSaved.js';
import { createLocalCopies } from './localCopies.js';
import { createOutputVolume } from './outputVolume.js';
import { createPlayerState } from './playerState.js';
import { createPlayhead } from './playhead.js';
import { createQueueActions } from './queueActions.js';
import { recoverFromErrors } from './recovery.js';
import { createSleepTimer } from './sleepTimer.js';
import { createSnapshots } from './snapshot.js';
import { createTransport } from './transport.js';

/** The player of one sign-in. It decides everything, and the engine only executes. */
export function createPlayer(services) {
  const {
    platform,
    soundSettings,
    outbox,
    likes,
    reachability,
    downloads,
    signal,
  } = services;
  const events = createEvents();
  const localCopies = createLocalCopies(services);
  const playhead = createPlayhead(platform.clock);
  const deck = createDeck({
    soundSettings,
    describe: createTrackDescriber({ ...services, localCopies }),
  });
  deck.attach(platform.audio);
  const state = createPlayerState({
    canPlay: item => localCopies.canPlay(item) || deck.hasPrefetched(item),
  });
  const volume = createOutputVolume(services);

  const parts = { ...services, state, playhead, deck, cueNext, report };
  const transport = createTransport(parts);
  const sleep = createSleepTimer({ ...parts, transport });
  const snapshots = createSnapshots({ ...parts, transport });
  followEngine({ ...parts, transport, sleep });
  recoverFromErrors({ ...parts, transport, localCopies });
  keepAwake(parts);
  keepSaved({ ...parts, snapshots });

  function cueNext() {
    cueWhatFollows({ state, deck, sleep, soundSettings });
  }

  /** Offline, what comes next depends on what is downloaded. */
  function reconsiderNext() {
    state.change({});
    cueNext();
  }

  function report(play) {
    const { kind, item, positionMs } = play;
    outbox.record({
      kind,
      trackId: item.track.id,
      positionMs,
      waveSessionId: item.waveSessionId,
    });
    events.emit('played', play);
  }

  function toggleLike() {
    const { current } = state.get();
    if (current) {
      likes.toggle(current.track, {
        positionMs: Math.round(playhead.positionMs()),
        waveSessionId: current.waveSessionId,
      });
    }
  }

  function showLiked() {
    if (deck.isLoaded()) {
      deck.showLiked(likes.isLiked(state.get().current.track));
    }
  }

  function applySettings(now, before) {
    const differs = names => names.some(name => now[name] !== before[name]);
    if (differs(['volume', 'muted'])) {
      deck.applyVolume();
    }
    if (differs(['normalization', 'eqBands', 'spatial'])) {
      deck.applySound();
    }
    cueNext();
  }

  const { resume: play, pause, next, previous, seek, seekBy, stop } = transport;
  deck.on('command', ({ name, value }) =>
    PLAYER_COMMANDS[name]?.(player, value),
  );
  state.watch(['items', 'next', 'repeat'], cueNext);
  sleep.state.subscribe(cueNext);

  const subscriptions = [
    soundSettings.subscribe(applySettings),
    platform.network.subscribe(cueNext),
    reachability.online.subscribe(reconsiderNext),
    downloads.playable.subscribe(reconsiderNext),
    likes.subscribe(showLiked),
  ];
  signal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    deck.detach();
  });

  const player = {
    ...createQueueActions({ ...parts, transport }),
    ...createFeeder(parts),
    ...snapshots,
    state: { get: state.get, subscribe: state.subscribe },
    position: playhead.position,
    sleep,
    volume,
    play,
    pause,
    next,
    previous,
    seek,
    seekBy,
    stop,
    toggleLike,
    toggle: () => (state.get().wantsSound ? pause() : play()),
    unlock: deck.unlock,
    prepare: deck.prepare,
    capabilities: deck.capabilities,

    on: events.on,

    /** Carries on from the same place on another output, such as a speaker. */
    switchEngine(engine, { play: keepsPlaying = state.get().wantsSound } = {}) {
      deck.detach();
      deck.attach(engine);
      volume.follow(engine);
      (keepsPlaying ? play : pause)();
    },
  };
  return player;
}
