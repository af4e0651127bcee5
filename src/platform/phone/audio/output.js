import isEqual from 'lodash/isEqual.js';
import { EQ_PRESETS } from '../../../playback/equalizer.js';
import { NATIVE_EQUALIZER } from './nativeEqualizer.js';

const RAMP_STEP_MS = 50;

const succeeds = call =>
  call.then(
    () => true,
    () => false,
  );

/**
 * Volume, gain and equalizer. Where the mixer is absent or fails, track-player's
 * own volume stands in, which can turn a loud track down but nothing up.
 * `onChange` asks for `apply` to be called.
 */
export function createOutput({ os, trackPlayer, mixer, clock }, onChange) {
  let mixerWorks = Boolean(mixer);
  let effects = { eqDb: EQ_PRESETS.flat, preampDb: 0, spatial: false };
  let ramp = { from: 1, to: 1, startedAt: 0, lengthMs: 0 };
  let cancelStep = null;
  let applied = {};

  function level() {
    const { from, to, startedAt, lengthMs } = ramp;
    const elapsedMs = Math.max(0, clock.now() - startedAt);
    return elapsedMs >= lengthMs
      ? to
      : from + ((to - from) * elapsedMs) / lengthMs;
  }

  function stepRamp() {
    cancelStep?.();
    onChange();
    cancelStep =
      level() === ramp.to ? null : clock.after(RAMP_STEP_MS, stepRamp);
  }

  const sendSound = ({ gainDb, eqDb, preampDb, spatial }) =>
    mixer.setSound({
      ...NATIVE_EQUALIZER[os](eqDb),
      gainDb: gainDb + preampDb,
      spatial,
    });

  return {
    capabilities: () => ({
      overlap: mixerWorks,
      tempo: mixerWorks,
      eq: mixerWorks,
      spatial: mixerWorks && mixer.canSpatialize(),
    }),
    canOverlap: () => mixerWorks,

    setEffects(wanted) {
      effects = wanted;
      onChange();
    },

    setVolume(to, lengthMs = 0) {
      // Before anything has sounded, a ramp would start the music louder than asked.
      const from = applied.play ? level() : to;
      ramp = { from, to, startedAt: clock.now(), lengthMs };
      stepRamp();
    },

    /** Timers can stall while the screen is off, so progress reports move a ramp on too. */
    keepRamping: () => cancelStep && stepRamp(),

    /** Sends everything again for each play: a failed mixer gets another try, and iOS may have a new player. */
    async apply(play) {
      const sound = { ...effects, gainDb: play.gainDb };
      const volume = level();
      const isNewSound =
        play !== applied.play || !isEqual(sound, applied.sound);
      if (isNewSound && mixer) {
        mixerWorks = await succeeds(sendSound(sound));
      }
      if (isNewSound || volume !== applied.volume) {
        mixerWorks &&= await succeeds(mixer.setVolume(volume));
        if (!mixerWorks) {
          await trackPlayer.setVolume(
            volume * Math.min(1, 10 ** (sound.gainDb / 20)),
          );
        }
      }
      applied = { play, sound, volume };
    },
  };
}
