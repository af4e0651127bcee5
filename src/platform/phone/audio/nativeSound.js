import {
  EQ_BANDS_HZ,
  EQ_Q,
  eqResponseDb,
} from '../../../playback/equalizer.js';

const STEPS_PER_OCTAVE = 3;
const HIGHEST_EDGE_HZ = 20_000;
const stepHz = step => EQ_BANDS_HZ[0] * 2 ** ((step - 1) / STEPS_PER_OCTAVE);
const STEPS = [...Array(EQ_BANDS_HZ.length * STEPS_PER_OCTAVE).keys()];

/** Android's only limiter goes by the average of a block, so it lets a boosted peak clip. */
export const MAX_GAIN_DB = { ios: Infinity, android: 0 };

const EQUALIZER = {
  ios: eqDb => ({ centresHz: EQ_BANDS_HZ, gainsDb: eqDb, bandQ: EQ_Q }),
  // Android's is a staircase that follows the bands' summed curve. With no steps, no system effect is made.
  android(eqDb) {
    const steps = eqDb.some(gainDb => gainDb !== 0) ? STEPS : [];
    return {
      upperEdgesHz: steps.map(step =>
        Math.min(stepHz(step + 0.5), HIGHEST_EDGE_HZ),
      ),
      gainsDb: eqResponseDb(eqDb, steps.map(stepHz)),
    };
  },
};

/** What each system's mixer takes. It changes to the next play's gain by itself, at the join. */
export function nativeSound(os, { eqDb, preampDb, spatial }, play, next) {
  const gainDbOf = ({ gainDb }) => Math.min(gainDb, MAX_GAIN_DB[os]) + preampDb;
  return {
    ...EQUALIZER[os](eqDb),
    gainDb: gainDbOf(play),
    nextUrl: next?.audio.url ?? '',
    nextGainDb: gainDbOf(next ?? play),
    spatial,
  };
}
