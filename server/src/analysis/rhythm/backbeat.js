import { meanSquare } from '../sound/signal.js';
import { likenessAfter } from './periods.js';

const SLOWEST_BPM = 55;
const USUAL_BPM = 120;
/** The further from the usual tempo, the clearer a backbeat must be. */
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

/** Busy cymbals make a slow song seem twice as fast, but its bass drum and snare take turns by the true beat. */
export function hasBackbeatAtHalf(ranges, bpm) {
  const turns = bassAgainstTreble(ranges);
  const onOddBeats = tempo => likenessAfter(turns, tempo, [1, 3]);
  const clarity = tempo =>
    Math.min(...[2, 4].map(beats => likenessAfter(turns, tempo, [beats]))) -
    onOddBeats(tempo) -
    COST_PER_OCTAVE_SQUARED * Math.log2(tempo / USUAL_BPM) ** 2;
  const half = bpm / 2;
  return (
    half >= SLOWEST_BPM && onOddBeats(half) < 0 && clarity(half) > clarity(bpm)
  );
}
