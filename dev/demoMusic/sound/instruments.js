import { harmonics, ring, sustain } from './oscillators.js';
import { fadeIn, highPass, lowPass } from './signal.js';

// An instrument is { sound(frequencyHz, seconds) → samples, releaseSeconds }.

const struck = ({ partials, releaseSeconds }) => ({
  releaseSeconds,
  sound: (frequencyHz, seconds) =>
    fadeIn(ring(frequencyHz, seconds, partials), 0.004),
});

const held = ({ attackSeconds, releaseSeconds, ...timbre }) => ({
  releaseSeconds,
  sound: (frequencyHz, seconds) =>
    fadeIn(sustain(frequencyHz, seconds, timbre), attackSeconds),
});

/** A string lacks the harmonics that have a node where it is plucked. */
const string = ({ count, pluckPoint, dullness, decaySeconds }) =>
  harmonics(count, number => ({
    level:
      Math.sin(Math.PI * number * pluckPoint) /
      Math.sin(Math.PI * pluckPoint) /
      number ** dullness,
    decaySeconds: decaySeconds / number ** 0.75,
  }));

const sawtooth = (count, dullness) =>
  harmonics(count, number => ({ level: 1 / number ** dullness }));

export const guitar = struck({
  partials: string({
    count: 20,
    pluckPoint: 0.18,
    dullness: 1.7,
    decaySeconds: 1.1,
  }),
  releaseSeconds: 0.3,
});

export const bassGuitar = struck({
  partials: string({
    count: 10,
    pluckPoint: 0.22,
    dullness: 1.8,
    decaySeconds: 1.2,
  }),
  releaseSeconds: 0.05,
});

export const synthPluck = struck({
  partials: string({
    count: 24,
    pluckPoint: 0.3,
    dullness: 1,
    decaySeconds: 0.35,
  }),
  releaseSeconds: 0.08,
});

// Stiff strings stretch the harmonics, and a second string, barely out of
// tune with the first, rings on after it.
export const piano = struck({
  partials: string({
    count: 10,
    pluckPoint: 0.125,
    dullness: 2.1,
    decaySeconds: 0.7,
  }).flatMap(({ ratio, level, decaySeconds }) => {
    const stretched = ratio * Math.sqrt(1 + 0.0003 * ratio ** 2);
    return [
      { ratio: stretched, level: 0.7 * level, decaySeconds },
      {
        ratio: stretched * 1.0005,
        level: 0.3 * level,
        decaySeconds: 4 * decaySeconds,
      },
    ];
  }),
  releaseSeconds: 0.35,
});

export const electricPiano = struck({
  partials: [
    { ratio: 1, level: 1, decaySeconds: 1.2 },
    { ratio: 2, level: 0.5, decaySeconds: 0.6 },
    { ratio: 3, level: 0.3, decaySeconds: 0.3 },
    { ratio: 5, level: 0.15, decaySeconds: 0.15 },
    { ratio: 14, level: 0.06, decaySeconds: 0.05 },
  ],
  releaseSeconds: 0.08,
});

export const marimba = struck({
  partials: [
    { ratio: 1, level: 1, decaySeconds: 0.25 },
    { ratio: 4, level: 0.4, decaySeconds: 0.06 },
    { ratio: 9.9, level: 0.15, decaySeconds: 0.02 },
  ],
  releaseSeconds: 0.4,
});

export const glass = {
  releaseSeconds: 3,
  sound: (frequencyHz, seconds) =>
    fadeIn(
      ring(frequencyHz, seconds, [
        { ratio: 1, level: 1, decaySeconds: 1.6 },
        { ratio: 2.003, level: 0.25, decaySeconds: 1 },
        { ratio: 4.01, level: 0.06, decaySeconds: 0.5 },
      ]),
      0.08,
    ),
};

export const flute = held({
  partials: sawtooth(6, 2.3),
  vibratoCents: 12,
  attackSeconds: 0.07,
  releaseSeconds: 0.14,
});

export const cello = held({
  partials: sawtooth(16, 1.5),
  vibratoCents: 10,
  attackSeconds: 0.5,
  releaseSeconds: 0.5,
});

export const strings = held({
  partials: sawtooth(14, 1.5),
  doublesCents: [-8, 6],
  attackSeconds: 0.4,
  releaseSeconds: 0.5,
});

export const haze = held({
  partials: sawtooth(8, 2),
  doublesCents: [-5, 3],
  attackSeconds: 3,
  releaseSeconds: 4,
});

export const synthLead = held({
  partials: harmonics(14, number => ({
    level: (number % 2 ? 1 : 0.4) / number ** 1.3,
  })),
  doublesCents: [7],
  vibratoCents: 14,
  attackSeconds: 0.012,
  releaseSeconds: 0.07,
});

const STEEL_STRING = string({
  count: 8,
  pluckPoint: 0.13,
  dullness: 1.6,
  decaySeconds: 0.6,
});

/** Root and fifth through an overdriven amplifier. `tuning` sets two takes apart. */
export const powerChord = ({ drive, tuning = 1 }) => ({
  releaseSeconds: 0.05,
  sound(frequencyHz, seconds) {
    const partials = STEEL_STRING.flatMap(partial => [
      partial,
      { ...partial, ratio: partial.ratio * 2 ** (7 / 12) },
    ]);
    const driven = ring(frequencyHz * tuning, seconds, partials).map(sample =>
      Math.tanh(drive * sample),
    );
    return fadeIn(highPass(lowPass(lowPass(driven, 4000), 4000), 250), 0.003);
  },
});
