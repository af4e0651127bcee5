import {
  beat,
  beatWithFill,
  brokenChords,
  chords,
  sectionOpener,
} from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { closedHat, crash, kick, snare } from '../sound/drums.js';
import {
  bassGuitar,
  electricPiano,
  marimba,
  synthLead,
} from '../sound/instruments.js';

const BAND = 'keys bass kick snare hat';

/** Bright and bouncing: syncopated keys, a marimba and a light kit. */
export const pop = {
  beatsPerBar: 4,
  levelDb: -17,
  roomSeconds: 1.3,
  loosenessSeconds: 0.005,
  progressions: [
    { verse: [1, 6, 4, 5], chorus: [1, 4, 5, 1] },
    { verse: [1, 4, 1, 5], chorus: [4, 5, 1, 1] },
    { verse: [1, 2, 4, 5], chorus: [1, 5, 4, 1] },
    { verse: [1, 5, 6, 4], chorus: [4, 1, 5, 1] },
  ],
  form: [
    section('verse', 4, [0.55, 0.75], 'keys marimba hat'),
    section('verse', 8, [0.8], `${BAND} tune`),
    section('chorus', 4, [0.95], `${BAND} tune marimba crash`),
    section('verse', 4, [0.7, 0.9], 'marimba bass kick snare hat'),
    section('chorus', 8, [1], `${BAND} tune marimba crash`),
    section('cadence', 2, [0.75, 0.55], 'keys marimba hat'),
    section('home', 1, [0.5], 'keys marimba bass'),
  ],
  parts: {
    tune: {
      instrument: synthLead,
      gainDb: -8,
      room: 0.35,
      play: melody({
        homePitch: 70,
        rhythms: ['X.xX-xx.', '.XxxX-x.', 'Xx.X.xx-', 'X-.xX.x.', 'XxxX-.x.'],
      }),
    },
    keys: {
      instrument: electricPiano,
      gainDb: -12,
      room: 0.25,
      play: chords({
        lowestPitch: 56,
        patterns: ['X-.x-.x.', '.x.x.x.x', 'X-.x.x-.', 'X.x-.x-x'],
      }),
    },
    marimba: {
      instrument: marimba,
      gainDb: -9,
      pan: -0.5,
      room: 0.3,
      play: brokenChords({
        lowestPitch: 60,
        patterns: ['0.23.2.10.23.4.3', '02132432', '3.20.2.43.20.1.2'],
        panPerTone: 0.25,
      }),
    },
    bass: {
      instrument: bassGuitar,
      gainDb: -5,
      play: brokenChords({
        lowestPitch: 33,
        patterns: ['0-.0.23.', '0.2.0.23', '0-.02-3.'],
      }),
    },
    kick: { instrument: kick, gainDb: 0, play: beat('X..xX...', 'X...Xx..') },
    snare: {
      instrument: snare,
      gainDb: -3,
      room: 0.25,
      play: beatWithFill({ patterns: ['.X.X'], fill: '....X.....o.X.xx' }),
    },
    hat: {
      instrument: closedHat,
      gainDb: 3,
      pan: 0.3,
      play: beat('oxoxoxox', 'x.oox.oox.oox.oo'),
    },
    crash: { instrument: crash, gainDb: -9, pan: -0.3, play: sectionOpener },
  },
};
