import { beat, brokenChords, chords } from '../score/accompaniment.js';
import { melody } from '../score/melody.js';
import { section } from '../score/section.js';
import { shaker } from '../sound/drums.js';
import { bassGuitar, flute, guitar, strings } from '../sound/instruments.js';

/** A flute over a finger-picked guitar. */
export const folk = {
  beatsPerBar: 4,
  levelDb: -21,
  roomSeconds: 1.8,
  loosenessSeconds: 0.014,
  progressions: [
    { verse: [1, 4, 1, 5], chorus: [4, 1, 5, 1] },
    { verse: [1, 6, 4, 5], chorus: [4, 5, 4, 1] },
    { verse: [1, 5, 4, 1], chorus: [6, 4, 5, 1] },
    { verse: [1, 3, 4, 5], chorus: [4, 2, 5, 1] },
  ],
  form: [
    section('verse', 2, [0.55, 0.7], 'guitar'),
    section('verse', 4, [0.75], 'guitar tune'),
    section('chorus', 4, [0.9], 'guitar tune bass strings'),
    section('verse', 4, [0.8], 'guitar tune bass shaker'),
    section('chorus', 4, [1, 0.9], 'guitar tune bass strings shaker'),
    section('cadence', 2, [0.7, 0.5], 'guitar strings', { slowing: 0.04 }),
    section('home', 1, [0.5], 'guitar strum bass'),
  ],
  parts: {
    tune: {
      instrument: flute,
      gainDb: -1,
      pan: 0.2,
      room: 0.4,
      play: melody({
        homePitch: 69,
        rhythms: ['X--xX-x-', 'X-xxX---', 'X-x-X--.', '.XxxX-x-', 'X---Xxx-'],
      }),
    },
    guitar: {
      instrument: guitar,
      gainDb: -1,
      pan: -0.45,
      room: 0.3,
      play: brokenChords({
        lowestPitch: 45,
        patterns: ['02342534', '03242343', '0.342435', '02435432'],
        rings: true,
        panPerTone: 0.1,
      }),
    },
    strum: {
      instrument: guitar,
      gainDb: -2,
      room: 0.3,
      play: chords({ lowestPitch: 57, patterns: ['x'] }),
    },
    strings: {
      instrument: strings,
      gainDb: -14,
      room: 0.6,
      play: chords({ lowestPitch: 57, patterns: ['x'] }),
    },
    bass: {
      instrument: bassGuitar,
      gainDb: -1,
      play: brokenChords({ lowestPitch: 33, patterns: ['0--0', '0-2-'] }),
    },
    shaker: {
      instrument: shaker,
      gainDb: 6,
      pan: 0.5,
      room: 0.2,
      play: beat('ooxoooxo'),
    },
  },
};
