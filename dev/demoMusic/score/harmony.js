// A pitch is a MIDI note number. A degree counts scale steps from the tonic,
// and a chord is the degree of its root.
const NOTE_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');
const SCALE_SEMITONES = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};
const TRIAD_STEPS = [0, 2, 4];

const wrap = (value, size) => ((value % size) + size) % size;

/** For a key such as "Bb major", the function from a degree to its pitch. */
export function scaleOf(key) {
  const [tonic, mode] = key.split(' ');
  return degree =>
    NOTE_NAMES.indexOf(tonic) +
    12 * Math.floor(degree / 7) +
    SCALE_SEMITONES[mode][wrap(degree, 7)];
}

/** Counts up a chord: 0 is its root, 1 its third, 2 its fifth, 3 the octave. */
export const chordDegree = (chord, tone) =>
  chord + 7 * Math.floor(tone / 3) + TRIAD_STEPS[tone % 3];

export const isInChord = (degree, chord) =>
  TRIAD_STEPS.includes(wrap(degree - chord, 7));

export const intoOctave = (pitch, lowestPitch) =>
  lowestPitch + wrap(pitch - lowestPitch, 12);

export const frequencyHzOf = pitch => 440 * 2 ** ((pitch - 69) / 12);
