import { EQ_PRESETS } from '../../../../playback/sound/equalizer.js';
import { createEvents } from '../../../../storage/events.js';
import { FRAMES_PER_SECOND } from '../units.js';
import { createMixer } from './mixer.js';

const REST_AFTER_MS = 30_000;
// A refusal is seldom reported: resume() just stays pending. After a tap, the
// likelier cause of a wait is a slow device such as Bluetooth headphones.
const BLOCKED_AFTER_MS = { untouched: 500, touched: 4000 };
const STALLED_AFTER_MS = 2000;

/**
 * The audio device: opened on first use, and released after a silence so that the
 * machine can sleep. It tells when the system has `stopped` or `resumed` it, and
 * when it has `stalled`, after which `mixer()` is a new one.
 */
export function createAudioOutput({ createContext, clock }) {
  const events = createEvents();
  const settings = {
    volume: 1,
    sound: { eqDb: EQ_PRESETS.flat, preampDb: 0, spatial: false },
  };
  let mixer = null;
  let isResting = true;
  let cancelTimer = null;
  let stallsInRow = 0;

  function open() {
    if (navigator.audioSession) {
      // With any other type, iOS stops the context when the screen locks.
      navigator.audioSession.type = 'playback';
    }
    const context = createContext({
      sampleRate: FRAMES_PER_SECOND,
      latencyHint: 'balanced',
    });
    let wasInterrupted = false;
    context.onstatechange = () => {
      const { state } = context;
      if (state === 'running' && wasInterrupted) {
        events.emit('resumed');
      } else if (state !== 'running' && !isResting) {
        events.emit('stopped', { mayResume: state === 'interrupted' });
      }
      wasInterrupted = state === 'interrupted';
    };
    return createMixer(context, settings);
  }
  const openMixer = () => (mixer ??= open());

  function setTimer(delayMs, callback) {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, callback);
  }

  function restart(context) {
    isResting = true;
    context.suspend().catch(() => {});
    wake();
  }

  function discard(context) {
    context.onstatechange = null;
    mixer = null;
    isResting = true;
    events.emit('stalled');
    context.close();
  }

  /**
   * After an interruption, WebKit's context can stand still for good, whatever its
   * state says. A restart is tried first, since a new context may need a tap.
   */
  function watchForStall(context) {
    const { currentTime } = context;
    // The wait grows, so that a device that is only slow to start gets its time.
    setTimer(STALLED_AFTER_MS * 2 ** stallsInRow, () => {
      const awaitsTap = context.state === 'suspended' && currentTime === 0;
      if (context.currentTime > currentTime || awaitsTap) {
        stallsInRow = 0;
        watchForStall(context);
      } else {
        stallsInRow += 1;
        (stallsInRow === 1 ? restart : discard)(context);
      }
    });
  }

  /** Null where sound can start now; else a promise of that moment. */
  function wake(onBlocked = () => {}) {
    const { context } = openMixer();
    watchForStall(context);
    const resumed = new Promise(resolve => {
      context.resume().then(resolve, onBlocked);
    }).then(() => {
      isResting = false;
    });
    if (context.state === 'running') {
      return null;
    }
    const page = navigator.userActivation?.hasBeenActive
      ? 'touched'
      : 'untouched';
    return resumed.then(clock.after(BLOCKED_AFTER_MS[page], onBlocked));
  }

  function release() {
    // A context that the page suspends during a call is not resumed after it.
    if (mixer && mixer.context.state !== 'interrupted') {
      isResting = true;
      mixer.context.suspend();
    }
  }

  return {
    on: events.on,
    mixer: openMixer,
    /** Opening the device can hold the page up for a fifth of a second, so it is done before the press. */
    openAsleep() {
      if (!mixer) {
        openMixer();
        release();
      }
    },
    wake,
    rest: () => setTimer(REST_AFTER_MS, release),
    setVolume(level, rampMs) {
      settings.volume = level;
      mixer?.setVolume(level, rampMs);
    },
    setSound(sound) {
      settings.sound = sound;
      mixer?.setSound(sound);
    },
  };
}
