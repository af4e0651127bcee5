import clamp from 'lodash/clamp.js';

// Ease is counted in finishes.
const EASE = { least: -6, enough: 6, most: 20, lostPerSkip: 4 };
// A track with less chance than this lay outside the style that was playing.
const STRAY_CHANCE = 0.2;

/** Whether a listener is letting one sitting play, whatever comes. */
export function createEase() {
  let ease = 0;
  // Stray tracks finished while at ease, less those skipped.
  let welcome = 0;
  const isAtEase = () => ease >= EASE.enough;

  return {
    isAtEase,

    notePlay({ kind }, expectedChance) {
      const isStray = isAtEase() && expectedChance < STRAY_CHANCE;
      if (kind === 'finish') {
        welcome += Number(isStray);
        // Each drift that was turned down doubles the wait for the next.
        ease += 2 ** Math.min(welcome, 0);
      } else {
        welcome -= Number(isStray);
        ease = isStray && welcome < 0 ? EASE.least : ease - EASE.lostPerSkip;
      }
      ease = clamp(ease, EASE.least, EASE.most);
    },

    /** A like asks for more of the same. */
    noteLike() {
      ease = Math.min(ease, 0);
    },
  };
}
