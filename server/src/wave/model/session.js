import clamp from 'lodash/clamp.js';
import { SESSION } from '../parameters.js';

const { min, threshold, max, lostPerSkip } = SESSION.passivity;

/** One spell of listening: its last `plays`, oldest first, and whether the listener is just letting it play. */
export function createSession() {
  const plays = [];
  let passivity = 0;
  // Tracks of another style finished while passive, less those skipped.
  let driftBalance = 0;
  const isPassive = () => passivity >= threshold;

  return {
    plays,
    isPassive,
    rowsOf: kind =>
      plays.filter(play => play.kind === kind).map(({ row }) => row),

    notePlay(play, probability) {
      if (plays.push(play) > SESSION.playsKept) {
        plays.shift();
      }
      const isDrift = isPassive() && probability < SESSION.offStyleProbability;
      if (play.kind === 'finish') {
        driftBalance += Number(isDrift);
        // Each drift that was turned down doubles the wait for the next.
        passivity += 2 ** Math.min(driftBalance, 0);
      } else {
        driftBalance -= Number(isDrift);
        passivity = isDrift && driftBalance < 0 ? min : passivity - lostPerSkip;
      }
      passivity = clamp(passivity, min, max);
    },

    /** A like asks for more of the same. */
    noteLike() {
      passivity = Math.min(passivity, 0);
    },

    /** A few skips in a row, from someone who had been finishing nearly everything. */
    isChangeOfTaste(streak) {
      const { skips, finishes, finishRate } = SESSION.change;
      const before = plays.slice(0, -skips);
      return (
        streak.kind === 'skip' &&
        streak.length === skips &&
        before.filter(play => play.kind === 'finish').length >=
          Math.max(finishes, finishRate * before.length)
      );
    },
  };
}
