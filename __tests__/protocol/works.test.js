import { groupIntoWorks } from '../../protocol/works.js';

const grouped = given =>
  groupIntoWorks(
    given
      .map(([title, movementNumber, fields], albumPosition) => ({
        track: {
          title,
          movementNumber,
          albumPosition,
          albumId: '1',
          work: 'Tide',
          ...fields,
        },
      }))
      .reverse(),
  ).map(work => work.map(({ track }) => track.title).join('+'));

test.each([
  [
    'numbered movements',
    [
      ['I', 1],
      ['II', 2],
      ['III', 3],
    ],
    ['I+II+III'],
  ],
  [
    'movements without numbers',
    [['Tide: I'], ['Tide: II']],
    ['Tide: I+Tide: II'],
  ],
  [
    'movements that are all named after it',
    [
      ['Tide', 1],
      ['Tide', 2],
    ],
    ['Tide+Tide'],
  ],
  [
    'a movement in two tracks',
    [
      ['I', 1],
      ['IIa', 2],
      ['IIb', 2],
    ],
    ['I+IIa+IIb'],
  ],
  [
    'two recordings on one album',
    [
      ['I', 1],
      ['II', 2],
      ['i', 1],
      ['ii', 2],
    ],
    ['I+II', 'i+ii'],
  ],
  [
    'two recordings without numbers',
    [['I'], ['II'], ['I'], ['II']],
    ['I+II', 'I+II'],
  ],
  [
    'recordings on two albums',
    [
      ['I', 1],
      ['II', 2, { albumId: '2' }],
    ],
    ['I', 'II'],
  ],
  [
    'versions of a song',
    [['Tide'], ['TIDE (Live)'], ['Tide [Demo]']],
    ['Tide', 'TIDE (Live)', 'Tide [Demo]'],
  ],
])('a work with %s', (_, tracks, works) => {
  expect(grouped(tracks)).toEqual(works);
});
