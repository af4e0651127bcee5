import isEqual from 'lodash/isEqual.js';
import { EQ_PRESETS } from '../../../playback/sound/equalizer.js';
import { allowedGainDb, nativeSound } from './nativeSound.js';

const RAMP_STEP_MS = 50;
const NO_EQUALIZER = { eqDb: EQ_PRESETS.flat, preampDb: 0 };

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
  let equalizerWorks = mixerWorks;
  let effects = { ...NO_EQUALIZER, spatial: false };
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

  /** The equalizer is a system effect that some phones refuse. Only Android's boost depends on it too. */
  async function sendSound(play, next) {
    const send = chosen =>
      succeeds(mixer.setSound(nativeSound(os, chosen, play, next)));
    equalizerWorks = await send({ ...effects, canUseEffect: true });
    mixerWorks =
      equalizerWorks ||
      (await send({ ...effects, ...NO_EQUALIZER, canUseEffect: false }));
  }

  return {
    capabilities: () => ({
      overlap: mixerWorks,
      tempo: mixerWorks,
      eq: mixerWorks && equalizerWorks,
      spatial: mixerWorks && mixer.canSpatialize(),
    }),
    appliedGainDb: play =>
      mixerWorks
        ? allowedGainDb(os, play, equalizerWorks)
        : Math.min(play.gainDb, 0),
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

    /** Sends everything again for each play: a failed mixer gets another try, and iOS may have a new player. */
    async apply(play, next) {
      const sound = {
        ...effects,
        plays: [play, next].map(each => each && [each.audio.url, each.gainDb]),
      };
      const volume = level();
      const isNewSound =
        play !== applied.play || !isEqual(sound, applied.sound);
      if (isNewSound && mixer) {
        await sendSound(play, next);
      }
      if (isNewSound || volume !== applied.volume) {
        mixerWorks &&= await succeeds(mixer.setVolume(volume));
        if (!mixerWorks) {
          await trackPlayer.setVolume(
            volume * Math.min(1, 10 ** (play.gainDb / 20)),
          );
        }
      }
      applied = { play, sound, volume };
    },
  };
}
