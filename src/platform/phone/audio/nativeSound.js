import {
  EQ_BANDS_HZ,
  EQ_Q,
  eqResponseDb,
} from '../../../playback/sound/equalizer.js';

const STEPS_PER_OCTAVE = 3;
const HIGHEST_EDGE_HZ = 20_000;
const stepHz = step => EQ_BANDS_HZ[0] * 2 ** ((step - 1) / STEPS_PER_OCTAVE);
const STEPS = [...Array(EQ_BANDS_HZ.length * STEPS_PER_OCTAVE).keys()];

/** Android's only limiter goes by the average of a block, so an unknown peak could clip if boosted. */
export function allowedGainDb(os, { gainDb, item }, canUseEffect) {
  const canBoost = os === 'ios' || (canUseEffect && item.isPeakKnown);
  return canBoost ? gainDb : Math.min(gainDb, 0);
}

const MIXER_SOUND = {
  ios: (eqDb, gains) => ({
    centresHz: EQ_BANDS_HZ,
    gainsDb: eqDb,
    bandQ: EQ_Q,
    ...gains,
  }),
  // Android's equalizer is a staircase that follows the bands' summed curve. A player's volume
  // cannot go above full, so a boost lifts all the steps. With no steps, no system effect is made.
  android(eqDb, { gainDb, nextGainDb }) {
    const boostDb = Math.max(gainDb, 0);
    const steps = [boostDb, ...eqDb].some(each => each !== 0) ? STEPS : [];
    return {
      upperEdgesHz: steps.map(step =>
        Math.min(stepHz(step + 0.5), HIGHEST_EDGE_HZ),
      ),
      gainsDb: eqResponseDb(eqDb, steps.map(stepHz)).map(
        stepDb => stepDb + boostDb,
      ),
      gainDb: gainDb - boostDb,
      nextGainDb: Math.min(nextGainDb - boostDb, 0),
    };
  },
};

/** What each system's mixer takes. It changes to the next play's gain by itself, at the join. */
export function nativeSound(os, effects, play, next) {
  const { eqDb, preampDb, spatial, canUseEffect } = effects;
  const gainDbOf = each => allowedGainDb(os, each, canUseEffect) + preampDb;
  return {
    ...MIXER_SOUND[os](eqDb, {
      gainDb: gainDbOf(play),
      nextGainDb: gainDbOf(next ?? play),
    }),
    nextUrl: next?.audio.url ?? '',
    spatial,
  };
}
