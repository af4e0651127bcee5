import { createChance } from '../chance.js';
import { isInChord } from './harmony.js';
import { readPattern } from './patterns.js';

const UP = 1;
const DOWN = -1;
const SAME = 0;
const CONTOURS = [
  [UP, UP, DOWN, DOWN, DOWN, UP],
  [DOWN, DOWN, UP, UP, UP, DOWN],
  [SAME, UP, UP, DOWN, SAME, DOWN],
  [UP, DOWN, DOWN, DOWN, UP, UP],
  [DOWN, UP, UP, UP, DOWN, DOWN],
  [SAME, DOWN, DOWN, UP, UP, SAME],
];
// Four bars: a call, its answer, the call again from higher up, and a rest.
const PHRASE = [
  { motif: 'call', liftSteps: 0 },
  { motif: 'answer', liftSteps: 1 },
  { motif: 'call', liftSteps: 2 },
  { motif: 'close', liftSteps: 1 },
];
const CLOSING_RHYTHMS = {
  3: ['X-x--.', 'X----.'],
  4: ['X-x----.', 'Xxx---..', 'X-----..'],
};
const CHORUS_LIFT_STEPS = 2;
const REACH_STEPS = 3;

/** Seeded by its name, so a motif is the same each time that it returns. */
function motifOf(bar, name, rhythms) {
  const { pick } = createChance(`${bar.seed} ${bar.theme} ${name}`);
  return name === 'close'
    ? { rhythm: pick(CLOSING_RHYTHMS[bar.beats]), contour: [DOWN, DOWN] }
    : { rhythm: pick(rhythms), contour: pick(CONTOURS) };
}

function walkUntil(degree, direction, isReached) {
  return isReached(degree)
    ? degree
    : walkUntil(degree + direction, direction, isReached);
}

/** A player of tunes that start near `homePitch` and bend to fit each chord. */
export const melody =
  ({ homePitch, rhythms }) =>
  bar => {
    const fits = degree => isInChord(degree, bar.chord);
    const home = walkUntil(0, UP, degree => bar.scale(degree) >= homePitch);
    if (bar.isLast) {
      const tonic = bar.scale(7 * Math.round(home / 7));
      return readPattern('X--.').map(hit => ({ ...hit, pitch: tonic }));
    }

    const { motif, liftSteps } = PHRASE[bar.index % PHRASE.length];
    const { rhythm, contour } = motifOf(bar, motif, rhythms);
    const themeLift = bar.theme === 'chorus' ? CHORUS_LIFT_STEPS : 0;
    const centre = home + liftSteps + themeLift;
    let degree = [centre, centre - 1, centre + 1].find(fits);

    // A leap that would stray too far from the centre goes the other way.
    function leap(direction) {
      const landing = way => walkUntil(degree + way, way || DOWN, fits);
      const strays = Math.abs(landing(direction) - centre) > REACH_STEPS;
      return landing(strays ? -direction : direction);
    }

    return readPattern(rhythm).map((hit, index, hits) => {
      const direction = contour[index - 1] ?? SAME;
      // Only a short note between two others may pass outside the chord.
      const mayPass =
        hit.sign !== 'X' &&
        hit.lengthBars * bar.beats <= 1 &&
        index < hits.length - 1 &&
        fits(degree);
      degree = mayPass ? degree + direction : leap(direction);
      return { ...hit, pitch: bar.scale(degree) };
    });
  };
