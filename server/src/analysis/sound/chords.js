import { PITCH_CLASSES, bestFit, correlation, standardised } from './chroma.js';
import { createTallies } from './tallies.js';

/** A little over half a second. */
const BLOCKS_PER_CHORD = 3;
// Notes count most around the A of 440 Hz. Lower ones blur, and higher ones are mostly overtones.
const MIDDLE_NOTE = 48;
const NOTE_REACH = 42;
// Each triad with the strongest overtones of its notes.
const MAJOR = standardised([4, 0, 1, 0, 3, 0, 0, 4, 0, 0, 0, 1]);
const MINOR = standardised([4, 0, 1, 3, 0, 0, 0, 4, 0, 0, 1, 0]);

/** Takes each block's partials, and describes which notes sound together and how they change. */
export function createChordMeter() {
  const [clarity, lean, change, semitones, tritones, fifths] = createTallies(6);
  const overall = createTallies(PITCH_CLASSES.length);
  const chroma = new Float64Array(PITCH_CLASSES.length);
  let blockCount = 0;
  let before = null;

  function endChord() {
    const chord = standardised(chroma);
    const [major, minor] = [bestFit(chord, MAJOR), bestFit(chord, MINOR)];
    clarity.add(Math.max(major, minor));
    lean.add(major - minor);
    semitones.add(correlation(chord, chord, 1));
    tritones.add(correlation(chord, chord, 6));
    fifths.add(correlation(chord, chord, 7));
    overall.forEach((tally, pitch) => tally.add(chord[pitch]));
    if (before) {
      change.add(1 - correlation(chord, before));
    }
    before = chord;
    chroma.fill(0);
  }

  /** `tuning` is how far the recording lies above concert pitch, in semitones. */
  function add(partials, tuning) {
    for (const { pitch, strength } of partials) {
      const note = Math.round(pitch - tuning);
      const purity = 1 - Math.abs(pitch - tuning - note);
      const reach = Math.abs(note - MIDDLE_NOTE) / NOTE_REACH;
      chroma[note % 12] += strength * purity * Math.max(0, 1 - reach);
    }
    if (++blockCount % BLOCKS_PER_CHORD === 0) {
      endChord();
    }
  }

  const finish = () => ({
    chordClarity: clarity.mean(),
    majorChords: lean.mean(),
    chordChange: change.mean(),
    keyFocus: Math.hypot(...overall.map(tally => tally.mean())),
    semitones: semitones.mean(),
    tritones: tritones.mean(),
    fifths: fifths.mean(),
  });

  return { add, finish };
}
