import {
  beat,
  beatWithFill,
  brokenChords,
  chords,
  echoed,
  sectionOpener,
} from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { clap, crash, kick, openHat, shaker } from '../sound/drums.js';
import {
  bassGuitar,
  piano,
  strings,
  synthPluck,
} from '../sound/instruments.js';

const GROOVE = 'kick hat clap bass';

/** House. The kick never leaves the grid, so that any two pieces can be mixed. */
export const dance = {
  beatsPerBar: 4,
  levelDb: -14.5,
  roomSeconds: 1.6,
  loosenessSeconds: 0,
  progressions: [
    { verse: [1, 1, 6, 7], chorus: [1, 6, 3, 7] },
    { verse: [1, 1, 4, 5], chorus: [6, 7, 1, 1] },
    { verse: [1, 3, 1, 7], chorus: [4, 6, 1, 5] },
    { verse: [1, 5, 1, 4], chorus: [1, 7, 6, 4] },
  ],
  form: [
    section('verse', 4, [0.7, 0.8], 'kick hat'),
    section('verse', 4, [0.85], GROOVE),
    section('verse', 8, [0.95], `${GROOVE} stabs tune crash`),
    section('chorus', 4, [0.7, 0.95], 'kick strings tune shaker'),
    section('chorus', 8, [1], `${GROOVE} stabs strings tune shaker crash`),
    section('verse', 4, [0.9, 0.8], `${GROOVE} stabs`),
    section('verse', 4, [0.8, 0.6], 'kick hat'),
    section('home', 1, [0.55], 'kick stabs crash'),
  ],
  parts: {
    tune: {
      instrument: synthPluck,
      gainDb: -9,
      room: 0.4,
      play: echoed(
        3 / 16,
        melody({
          homePitch: 70,
          rhythms: [
            'X-.x-.X-..x-X-..',
            '..X-.xX-..x-.x-.',
            'X-.x-.x-X-.x-.x-',
            'X-..x-.X-.x-x-..',
          ],
        }),
      ),
    },
    stabs: {
      instrument: piano,
      gainDb: -14,
      room: 0.35,
      play: chords({
        lowestPitch: 57,
        patterns: ['X-.x-.x-...x-...', '..x-..x-.x-..x-.', 'X-..x-.x-.x-..x.'],
      }),
    },
    strings: {
      instrument: strings,
      gainDb: -21,
      room: 0.6,
      play: chords({ lowestPitch: 60, patterns: ['x'] }),
    },
    bass: {
      instrument: bassGuitar,
      gainDb: -4,
      play: brokenChords({
        lowestPitch: 33,
        patterns: ['.0.0.0.0', '..0-..03..0-..23', '..0-..3-..0-.03.'],
      }),
    },
    kick: { instrument: kick, gainDb: 1, play: beat('X.X.X.X.') },
    clap: {
      instrument: clap,
      gainDb: 2,
      room: 0.4,
      play: beatWithFill({ patterns: ['.X.X'], fill: '....X....o.oX.xx' }),
    },
    hat: { instrument: openHat, gainDb: -2, pan: 0.2, play: beat('.x.x.x.x') },
    shaker: {
      instrument: shaker,
      gainDb: -5,
      pan: -0.5,
      play: beat('xoxoxoxoxoxoxoxo'),
    },
    crash: { instrument: crash, gainDb: -12, pan: -0.2, play: sectionOpener },
  },
};
