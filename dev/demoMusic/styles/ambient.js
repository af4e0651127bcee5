import { brokenChords, chords, echoed } from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { glass, haze } from '../sound/instruments.js';

/** Slow swells and glassy notes, too loosely timed to make a pulse. */
export const ambient = {
  beatsPerBar: 4,
  levelDb: -25,
  roomSeconds: 6,
  loosenessSeconds: 0.8,
  progressions: [
    { verse: [1, 4], chorus: [1, 6, 4] },
    { verse: [1, 5], chorus: [4, 1, 5] },
    { verse: [1, 6], chorus: [4, 2, 1] },
    { verse: [1, 2], chorus: [1, 5, 4] },
  ],
  form: [
    section('verse', 1, [0.5], 'haze'),
    section('verse', 2, [0.65, 0.85], 'haze drone tune'),
    section('chorus', 3, [1, 0.9], 'haze drone tune shimmer'),
    section('verse', 1, [0.8], 'haze drone tune'),
    section('cadence', 1, [0.6], 'haze drone shimmer'),
    section('home', 1, [0.35], 'haze drone tune'),
  ],
  parts: {
    tune: {
      instrument: glass,
      gainDb: -2,
      room: 0.6,
      play: echoed(
        0.07,
        melody({
          homePitch: 74,
          rhythms: ['.X-x--X-x--', '.X--x-X------', '..X-x--x-X---'],
        }),
      ),
    },
    haze: {
      instrument: haze,
      gainDb: -8,
      room: 0.4,
      play: chords({ lowestPitch: 55, patterns: ['x'] }),
    },
    shimmer: {
      instrument: haze,
      gainDb: -23,
      room: 0.9,
      play: chords({ lowestPitch: 76, patterns: ['x--.'] }),
    },
    drone: {
      instrument: haze,
      gainDb: -9,
      play: brokenChords({ lowestPitch: 38, patterns: ['0------.'] }),
    },
  },
};
