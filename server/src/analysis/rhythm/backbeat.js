import { best, meanSquare } from '../sound/signal.js';
import { likenessAfter } from './periods.js';

const BPM = { slowest: 55, usual: 120, fastest: 220 };
// How much clearer a backbeat must be to change the octave, and more so towards an unusual tempo.
const MARGIN = 0.15;
const COST_PER_OCTAVE_SQUARED = 0.4;

/** Above zero where the bass strikes, and below it where snare and cymbals do. */
function bassAgainstTreble([bass, , middle, high]) {
  const [toBass, toMiddle, toHigh] = [bass, middle, high].map(
    ({ accents }) => 1 / Math.sqrt(meanSquare(accents) + Number.EPSILON),
  );
  return bass.accents.map(
    (accent, frame) =>
      accent * toBass -
      (middle.accents[frame] * toMiddle + high.accents[frame] * toHigh) / 2,
  );
}

/** Bass drum and snare take turns beat by beat, which tells a tempo from its half and its double. */
export function inBackbeatOctave(ranges, foundBpm) {
  const turns = bassAgainstTreble(ranges);
  const octaves = [foundBpm, foundBpm / 2, foundBpm * 2].filter(
    bpm => bpm >= BPM.slowest && bpm <= BPM.fastest,
  );
  return best(
    octaves,
    bpm =>
      likenessAfter(turns, bpm, [2, 4]) -
      likenessAfter(turns, bpm, [1, 3]) -
      COST_PER_OCTAVE_SQUARED * Math.log2(bpm / BPM.usual) ** 2 +
      (bpm === foundBpm ? MARGIN : 0),
  );
}
