import { chordDegree, intoOctave } from './harmony.js';
import { readPattern } from './patterns.js';

// Each export makes a player: a function from a bar to the notes played in it.

/** Pieces and their choruses take the patterns in turn. All end on one long note. */
function hitsOf(bar, patterns) {
  return readPattern(bar.isLast ? '0' : patterns[bar.turn % patterns.length]);
}

export const beat =
  (...patterns) =>
  bar =>
    hitsOf(bar, patterns);

/** A beat that gives way to `fill` in the last bar of a section. */
export const beatWithFill =
  ({ patterns, fill }) =>
  bar =>
    hitsOf(bar, bar.endsSection ? [fill] : patterns);

export const sectionOpener = bar => (bar.index === 0 ? readPattern('X') : []);

/** Keeping every voice within one octave makes the chords move by small steps. */
export const chords =
  ({ lowestPitch, patterns }) =>
  bar =>
    hitsOf(bar, patterns).flatMap(hit =>
      [0, 1, 2].map(tone => ({
        ...hit,
        pitch: intoOctave(bar.scale(chordDegree(bar.chord, tone)), lowestPitch),
        pan: [0, -0.55, 0.55][tone],
      })),
    );

/** A bass line or an arpeggio. With `rings`, notes sound until the bar ends. */
export const brokenChords =
  ({ lowestPitch, patterns, rings = false, panPerTone = 0 }) =>
  bar => {
    const root = bar.scale(bar.chord);
    const shift = intoOctave(root, lowestPitch) - root;
    return hitsOf(bar, patterns).map(hit => {
      const tone = Number(hit.sign);
      return {
        ...hit,
        pitch: shift + bar.scale(chordDegree(bar.chord, tone)),
        lengthBars: rings ? 1 - hit.startBars : hit.lengthBars,
        pan: tone * panPerTone,
      };
    });
  };

/** Repeats each note more softly on the left, then on the right. */
export const echoed = (delayBars, play) => bar =>
  play(bar).flatMap(note =>
    [0, -0.8, 0.8].map((pan, repeat) => ({
      ...note,
      startBars: note.startBars + repeat * delayBars,
      strength: note.strength * 0.35 ** repeat,
      pan,
    })),
  );
