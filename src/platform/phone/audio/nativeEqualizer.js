import {
  EQ_BANDS_HZ,
  EQ_Q,
  eqResponseDb,
} from '../../../playback/equalizer.js';

const STEPS_PER_OCTAVE = 3;
const HIGHEST_EDGE_HZ = 20_000;
const stepHz = step => EQ_BANDS_HZ[0] * 2 ** ((step - 1) / STEPS_PER_OCTAVE);
const STEPS = [...Array(EQ_BANDS_HZ.length * STEPS_PER_OCTAVE).keys()];

/** The ten bands as each system's mixer takes them. */
export const NATIVE_EQUALIZER = {
  ios: eqDb => ({ centresHz: EQ_BANDS_HZ, gainsDb: eqDb, bandQ: EQ_Q }),
  // Android's equalizer is a staircase, so it follows the bands' summed curve in thirds of an octave.
  android: eqDb => ({
    upperEdgesHz: STEPS.map(step =>
      Math.min(stepHz(step + 0.5), HIGHEST_EDGE_HZ),
    ),
    gainsDb: eqResponseDb(eqDb, STEPS.map(stepHz)),
  }),
};
