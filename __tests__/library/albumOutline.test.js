import fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { layOutLines } from '../../src/components/table/layOutLines.js';
import { i18n } from '../../src/i18n/index.js';
import {
  discsOf,
  movementTitle,
  worksOf,
} from '../../src/library/albumOutline.js';
import { describeFormat } from '../../src/components/library/facts.js';

const of = (work, ...titles) => titles.map(title => ({ work, title }));
const outline = tracks =>
  worksOf(
    tracks.map((track, albumPosition) => ({ ...track, albumPosition })),
  ).map(work => [work.position, work.name, ...work.tracks.map(movementTitle)]);

describe('an album’s works', () => {
  it('are runs of movements, named without their work', () => {
    expect(
      outline([
        ...of(
          'Suite (No. 1)',
          'Suite (No. 1): I. Air',
          'Suite (No. 1) - II. Jig',
        ),
        ...of(null, 'Interlude'),
        ...of('Mass', 'Kyrie', 'Massed Bells'),
        ...of('Rondo', 'Rondo: Allegro'),
      ]),
    ).toEqual([
      [0, 'Suite (No. 1)', 'I. Air', 'II. Jig'],
      [3, 'Mass', 'Kyrie', 'Massed Bells'],
    ]);
  });

  it('are not the takes of one song', () => {
    expect(outline(of('Thaw', 'Thaw', 'Thaw (live)', 'Thaw (dub)'))).toEqual(
      [],
    );
  });

  it('say a movement’s number once', () => {
    const track = { work: 'Trio', title: 'Trio: II. Largo', movementNumber: 2 };
    expect(movementTitle(track)).toBe('Largo');
    expect(movementTitle({ ...track, movement: '2. Lento' })).toBe('Lento');
  });
});

it('names an album’s discs where there are several, or one has a subtitle', () => {
  const tracks = [null, 1, 3].map(discNumber => ({ discNumber }));
  const discSubtitles = [{ number: 3, subtitle: 'Dusk' }];
  expect(discsOf({ tracks: tracks.slice(0, 2) })).toEqual([]);
  expect(discsOf({ tracks: tracks.slice(2), discSubtitles })).toHaveLength(1);
  expect(discsOf({ tracks, discSubtitles })).toEqual([
    { position: 0, number: 1 },
    { position: 2, number: 3, subtitle: 'Dusk' },
  ]);
});

describe('an album’s format', () => {
  const flac = {
    codec: 'flac',
    lossless: true,
    bitDepth: 16,
    sampleRate: 44_100,
  };
  const mp3 = { codec: 'mp3', lossless: false, bitRate: 320 };
  it.each([
    ['FLAC 16/44.1', flac, flac],
    ['FLAC', flac, { ...flac, bitDepth: 24 }],
    ['MP3 320', mp3, mp3],
    ['MP3', mp3, { ...mp3, bitRate: 245 }],
    ['FLAC · MP3', flac, mp3],
  ])('is %s, claiming only what every track has', (words, ...tracks) => {
    expect(describeFormat(i18n.t, tracks)).toBe(words);
  });
});

it('lays out a table’s tracks and headings one under the other, numbered in turn', () => {
  const TRACKS = 12;
  const anyGroup = fc.record({
    position: fc.nat(TRACKS - 1),
    lines: fc.constantFrom(0.75, 1.25, 1.75),
    heading: fc.constantFrom('Disc 1', undefined),
  });
  function followOn(given) {
    const groups = sortBy(given, 'position');
    const layout = layOutLines(groups);
    let line = 0;
    let rowIndex = 2;
    for (const position of range(TRACKS)) {
      const headings = [];
      for (const group of groups.filter(each => each.position === position)) {
        if (group.heading) {
          headings.push({ line, rowIndex: rowIndex++ });
        }
        line += group.lines;
      }
      expect(layout.headingsAt(position)).toMatchObject(headings);
      expect(layout.positionAt(line)).toBe(position);
      expect(layout.lineOf(position)).toBe(line++);
      expect(layout.rowIndexOf(position)).toBe(rowIndex++);
    }
  }
  fc.assert(fc.property(fc.array(anyGroup), followOn), {
    seed: 22,
    numRuns: 40,
  });
});
