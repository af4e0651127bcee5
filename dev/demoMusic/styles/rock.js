import {
  beat,
  beatWithFill,
  brokenChords,
  sectionOpener,
} from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { crash, kick, openHat, snare } from '../sound/drums.js';
import { bassGuitar, powerChord, synthLead } from '../sound/instruments.js';

const RHYTHM = 'bass kick snare hat';

/** Fast and loud: a guitar on each side, driving bass and a full kit. */
export const rock = {
  beatsPerBar: 4,
  levelDb: -14.5,
  roomSeconds: 1.4,
  loosenessSeconds: 0.006,
  progressions: [
    { verse: [1, 1, 6, 7], chorus: [6, 3, 7, 1], cadence: [6, 7] },
    { verse: [1, 3, 1, 7], chorus: [4, 6, 7, 1] },
    { verse: [1, 1, 4, 5], chorus: [1, 6, 7, 1], cadence: [6, 7] },
    { verse: [1, 7, 1, 4], chorus: [6, 4, 5, 1] },
  ],
  form: [
    section('verse', 4, [0.55, 0.8], 'riff hat'),
    section('verse', 8, [0.85], `${RHYTHM} riff tune crash`),
    section('chorus', 8, [1], `${RHYTHM} riff wall tune crash`),
    section('verse', 4, [0.7, 0.85], RHYTHM),
    section('verse', 4, [0.9], `${RHYTHM} riff tune`),
    section('chorus', 8, [1], `${RHYTHM} riff wall tune crash`),
    section('cadence', 4, [0.75, 0.5], 'riff wall kick hat crash'),
    section('home', 1, [0.55], 'wall bass kick crash', { slowing: 1.5 }),
  ],
  parts: {
    tune: {
      instrument: synthLead,
      gainDb: -8,
      pan: 0.15,
      room: 0.4,
      play: melody({
        homePitch: 69,
        rhythms: ['X--x--x-', 'X-xxX-x-', 'X-x-xX--', '.XxxX---', 'X---X-xx'],
      }),
    },
    riff: {
      instrument: powerChord({ drive: 4 }),
      gainDb: -3,
      pan: -0.45,
      room: 0.15,
      play: brokenChords({
        lowestPitch: 40,
        patterns: [
          '0-0.0.0-0.0.0-0.',
          '0.0.0.0.0.0.0.0.',
          '0-..0.000-..0.00',
          '0---0.0-..0.0-0.',
        ],
      }),
    },
    wall: {
      instrument: powerChord({ drive: 7, tuning: 1.002 }),
      gainDb: -8,
      pan: 0.7,
      room: 0.2,
      play: brokenChords({
        lowestPitch: 45,
        patterns: ['0--0----', '0-----0-'],
      }),
    },
    bass: {
      instrument: bassGuitar,
      gainDb: -5,
      play: brokenChords({
        lowestPitch: 28,
        patterns: ['00000000', '00000032'],
      }),
    },
    kick: { instrument: kick, gainDb: -1, play: beat('X...Xx..', 'X..x.x..') },
    snare: {
      instrument: snare,
      gainDb: -1,
      room: 0.3,
      play: beatWithFill({ patterns: ['.X.X'], fill: '....X...xoxoXxXx' }),
    },
    hat: { instrument: openHat, gainDb: -2, pan: 0.4, play: beat('XoxoXoxo') },
    crash: { instrument: crash, gainDb: -6, pan: 0.2, play: sectionOpener },
  },
};
