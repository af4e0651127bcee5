import clamp from 'lodash/clamp.js';
import { logOddsOf } from '../chance.js';

// Log-odds of a track that is neither wanted nor unwanted.
const MIDDLE = -1.5;
const TRUST = { least: 0.15, step: 0.01 };
const WANTED_PLAYS = 10;
// The chances in likeness.js are those of a choosy listener, who finishes this share.
const CHOOSY_FINISH_RATE = 0.45;
const FINISH_RATE_PLAYS = 100;
const MOST_PATIENCE = 2;

/** How one listener differs from another, whatever music they like. */
export function createTemperament() {
  let trust = 1;
  let usualWanted = MIDDLE;
  let finishRate = CHOOSY_FINISH_RATE;

  return {
    /** Intent counts as far as it has foretold finishes: little, for someone who enjoys a jumble of styles. */
    weighWant: (wanted = MIDDLE) => MIDDLE + trust * (wanted - MIDDLE),

    /** In log-odds. A skip says more from someone who rarely skips. */
    patience: () =>
      clamp(
        logOddsOf(finishRate) - logOddsOf(CHOOSY_FINISH_RATE),
        0,
        MOST_PATIENCE,
      ),

    learn({ finished, surprise, wanted = usualWanted }) {
      trust = clamp(
        trust + TRUST.step * surprise * (wanted - usualWanted),
        TRUST.least,
        1,
      );
      usualWanted += (wanted - usualWanted) / WANTED_PLAYS;
      finishRate += (finished - finishRate) / FINISH_RATE_PLAYS;
    },
  };
}
