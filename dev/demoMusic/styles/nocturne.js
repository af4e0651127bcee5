import { brokenChords, chords } from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { cello, piano, strings } from '../sound/instruments.js';

/** A slow piano waltz in a minor key, which strings join. */
export const nocturne = {
  beatsPerBar: 3,
  levelDb: -23,
  roomSeconds: 2.6,
  loosenessSeconds: 0.025,
  progressions: [
    { verse: [1, 6, 4, 1], chorus: [4, 1, 6, 5] },
    { verse: [1, 4, 5, 1], chorus: [6, 4, 1, 5] },
    { verse: [1, 5, 6, 1], chorus: [4, 7, 1, 5] },
    { verse: [1, 3, 4, 1], chorus: [6, 1, 4, 5] },
  ],
  form: [
    section('verse', 2, [0.55, 0.65], 'leftHand'),
    section('verse', 4, [0.65, 0.75], 'leftHand tune'),
    section('verse', 4, [0.75, 0.85], 'leftHand tune cello'),
    section('chorus', 8, [0.85, 1], 'leftHand tune cello strings'),
    section('verse', 4, [0.75, 0.6], 'leftHand tune'),
    section('cadence', 1, [0.55], 'leftHand', { slowing: 0.15 }),
    section('home', 1, [0.45], 'leftHand tune lastChord', { slowing: 0.5 }),
  ],
  parts: {
    tune: {
      instrument: piano,
      gainDb: 0,
      pan: 0.2,
      room: 0.45,
      play: melody({
        homePitch: 72,
        rhythms: ['X--xx-', 'X---xx', 'X-x-x-', '.XxxX-', 'X-xxx-'],
      }),
    },
    leftHand: {
      instrument: piano,
      gainDb: -4,
      pan: -0.4,
      room: 0.4,
      play: brokenChords({
        lowestPitch: 41,
        patterns: ['023432', '024342', '0234.3', '024542'],
        rings: true,
        panPerTone: 0.1,
      }),
    },
    lastChord: {
      instrument: piano,
      gainDb: -7,
      room: 0.45,
      play: chords({ lowestPitch: 55, patterns: ['x'] }),
    },
    cello: {
      instrument: cello,
      gainDb: -16,
      pan: 0.35,
      room: 0.5,
      play: brokenChords({ lowestPitch: 41, patterns: ['0', '3-2'] }),
    },
    strings: {
      instrument: strings,
      gainDb: -20,
      room: 0.7,
      play: chords({ lowestPitch: 58, patterns: ['x'] }),
    },
  },
};
