import { best, mean, steps } from '../sound/signal.js';
import { pitchChange } from './spectrogram.js';

/** Most music is in four, so three needs a little more evidence. */
const METRES = [
  { beatsPerBar: 4, trust: 1 },
  { beatsPerBar: 3, trust: 0.8 },
];
const HIT_FRAMES = 4;

const chordChangeOver =
  beats =>
  ({ pitchSums }, frame, period) =>
    pitchChange(pitchSums, frame, Math.round(beats * period)) || null;

const bassLevel = ({ ranges: [bass] }, frame, period) =>
  mean(bass.levels, frame, Math.round(frame + period / 2));

const snareHit = ({ ranges: [, , middle, high] }, frame) =>
  mean(middle.onsets, frame - HIT_FRAMES, frame + HIT_FRAMES) +
  mean(high.onsets, frame - HIT_FRAMES, frame + HIT_FRAMES);

// Chords change on the first beat of a bar and the bass is fullest there, while the snare keeps
// to the second and the fourth. Below its `floor`, or as null, a measure tells nothing.
const SIGNS_OF_A_BAR = [
  { measure: chordChangeOver(1), weight: 1, floor: 0.003 },
  { measure: chordChangeOver(2), weight: 1, floor: 0.003 },
  { measure: bassLevel, weight: 2, floor: 0.1 },
  { measure: snareHit, weight: -0.5, floor: 0.1 },
];

function barEvidence(curves, barLines, period) {
  return SIGNS_OF_A_BAR.reduce((sum, { measure, weight, floor }) => {
    const values = barLines
      .map(frame => measure(curves, Math.round(frame), period))
      .filter(value => value !== null);
    return sum + weight * Math.log(mean(values) + floor);
  }, 0);
}

/** Those of the `beats`, `period` frames apart, that begin a bar. `firstBeatBonus` is evidence for the first. */
export function findBarLines(curves, beats, { period, firstBeatBonus }) {
  const choices = METRES.flatMap(({ beatsPerBar, trust }) => {
    const groupings = steps(0, beatsPerBar - 1).map(first =>
      beats.filter((_, beat) => beat % beatsPerBar === first),
    );
    const evidence = groupings.map(each => barEvidence(curves, each, period));
    return groupings.map((barLines, first) => ({
      barLines,
      score:
        trust *
        (evidence[first] - mean(evidence) + (first === 0 ? firstBeatBonus : 0)),
    }));
  });
  return best(choices, choice => choice.score).barLines;
}
