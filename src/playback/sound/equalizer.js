export const EQ_BANDS_HZ = [
  31.25, 62.5, 125, 250, 500, 1000, 2000, 4000, 8000, 16000,
];
/** One octave wide. */
export const EQ_Q = 1.41;
export const EQ_LIMIT_DB = 12;

export const EQ_PRESETS = {
  flat: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  warm: [3, 3, 2, 1, 0, 0, -1, -1, -2, -2],
  bass: [5, 5, 3, 1, 0, 0, 0, 0, 0, 0],
  voice: [-3, -2, -1, 0, 1, 3, 3, 2, 0, -1],
  bright: [0, 0, 0, 0, 0, 0, 1, 3, 4, 4],
};

/** The name of the preset with exactly these bands, or `custom`. */
export const presetOf = eqDb =>
  Object.keys(EQ_PRESETS).find(name =>
    EQ_PRESETS[name].every((gainDb, band) => gainDb === eqDb[band]),
  ) ?? 'custom';

/** A peaking filter from the Audio EQ Cookbook, scaled so that a0 is 1. */
function eqCoefficients(centreHz, gainDb, sampleRate) {
  const amplitude = 10 ** (gainDb / 40);
  const angle = (2 * Math.PI * centreHz) / sampleRate;
  const width = Math.sin(angle) / (2 * EQ_Q);
  const scale = 1 + width / amplitude;
  return {
    b0: (1 + width * amplitude) / scale,
    b1: (-2 * Math.cos(angle)) / scale,
    b2: (1 - width * amplitude) / scale,
    a1: (-2 * Math.cos(angle)) / scale,
    a2: (1 - width / amplitude) / scale,
  };
}

const PROBE_SAMPLE_RATE = 44100;
const PROBES_PER_OCTAVE = 12;
const PROBES_HZ = Array.from(
  { length: (EQ_BANDS_HZ.length - 1) * PROBES_PER_OCTAVE + 1 },
  (_, step) => EQ_BANDS_HZ[0] * 2 ** (step / PROBES_PER_OCTAVE),
);

function responseDb({ b0, b1, b2, a1, a2 }, frequencyHz) {
  const angle = (2 * Math.PI * frequencyHz) / PROBE_SAMPLE_RATE;
  const power = (first, second, third) =>
    (first + second * Math.cos(angle) + third * Math.cos(2 * angle)) ** 2 +
    (second * Math.sin(angle) + third * Math.sin(2 * angle)) ** 2;
  return 10 * Math.log10(power(b0, b1, b2) / power(1, a1, a2));
}

/** What all the bands together do at each of the given frequencies. */
export function eqResponseDb(eqDb, frequenciesHz) {
  const filters = EQ_BANDS_HZ.map((centreHz, band) =>
    eqCoefficients(centreHz, eqDb[band], PROBE_SAMPLE_RATE),
  );
  return frequenciesHz.map(frequencyHz =>
    filters.reduce((sum, filter) => sum + responseDb(filter, frequencyHz), 0),
  );
}

/**
 * The cut that keeps the equalizer from lifting anything above full scale.
 * Neighbouring bands add up, so it follows their summed response.
 */
export function preampDb(eqDb) {
  if (eqDb.every(gainDb => gainDb <= 0)) {
    return 0;
  }
  return Math.min(0, -Math.max(...eqResponseDb(eqDb, PROBES_HZ)));
}
