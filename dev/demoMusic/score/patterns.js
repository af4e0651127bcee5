const STRENGTH_OF_SIGN = { X: 1, x: 0.8, o: 0.45 };

/**
 * A pattern divides one bar into equal steps. "X", "x" and "o" are loud, plain
 * and soft notes, a digit is a tone of the chord, "-" holds and "." rests.
 */
export const readPattern = pattern =>
  [...pattern.matchAll(/(\w)-*/g)].map(({ 0: steps, 1: sign, index }) => ({
    sign,
    startBars: index / pattern.length,
    lengthBars: steps.length / pattern.length,
    strength: STRENGTH_OF_SIGN[sign] ?? (index === 0 ? 1 : 0.75),
  }));
