import { EQ_PRESETS } from '../../../../playback/equalizer.js';
import { FRAMES_PER_SECOND } from '../units.js';
import { createMixer } from './mixer.js';

const REST_AFTER_MS = 30_000;
// A refusal is never reported: resume() just stays pending. After a tap, the
// likelier cause of a wait is a slow device such as Bluetooth headphones.
const BLOCKED_AFTER_MS = { untouched: 500, touched: 4000 };

/**
 * The audio device: opened on first use, and released after a silence so that
 * the machine can sleep. `onInterrupted` is called when the system takes it.
 */
export function createAudioOutput({ createContext, onInterrupted }) {
  const settings = {
    volume: 1,
    sound: { eqDb: EQ_PRESETS.flat, preampDb: 0, spatial: false },
  };
  let mixer = null;
  let restTimer;

  function open() {
    const context = createContext({
      sampleRate: FRAMES_PER_SECOND,
      latencyHint: 'balanced',
    });
    context.addEventListener('statechange', () => {
      if (context.state === 'interrupted') {
        onInterrupted();
      }
    });
    return createMixer(context, settings);
  }
  const openMixer = () => (mixer ??= open());

  /** Null where sound can start now; else a promise of that moment. */
  function wake(onBlocked = () => {}) {
    const { context } = openMixer();
    clearTimeout(restTimer);
    const resumed = context.resume();
    if (context.state === 'running') {
      return null;
    }
    const page = navigator.userActivation?.hasBeenActive
      ? 'touched'
      : 'untouched';
    const timer = setTimeout(onBlocked, BLOCKED_AFTER_MS[page]);
    return resumed.finally(() => clearTimeout(timer));
  }

  function rest() {
    clearTimeout(restTimer);
    restTimer = setTimeout(() => mixer?.context.suspend(), REST_AFTER_MS);
  }

  return {
    mixer: openMixer,
    /** Opening the device can hold the page up for a fifth of a second, so it is done before the press. */
    openAsleep() {
      if (!mixer) {
        openMixer().context.suspend();
      }
    },
    wake,
    rest,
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
