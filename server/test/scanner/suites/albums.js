import assert from 'node:assert/strict';
import { appendFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { id3v1Tag } from '../olderFormats.js';
import { picture, titlesOf } from '../scannedLibrary.js';

/** Four tracks titled a to d: two halves of two. `describeTrack(half, number)` gives the rest. */
const twoByTwo = describeTrack =>
  [...'abcd'].map((title, index) => {
    const [half, number] = [1 + (index >> 1), 1 + (index % 2)];
    const { folder, ...tags } = describeTrack(half, number);
    return {
      path: `${folder}/${title}.wav`,
      title,
      number,
      artist: 'Ash',
      album: 'Set',
      ...tags,
    };
  });

const WHOLE = ['Ash: Set: abcd'];
const SAMPLER = ['Various Artists: Set: abcd'];
const APART = ['Ash: Set: ab', 'Ash: Set: cd'];

const LAYOUTS = {
  'discs named in their folders and titles': [
    WHOLE,
    half => ({ folder: `Ash/Set (Disc ${half})`, album: `Set [CD${half}]` }),
  ],
  'disc folders that are all tagged as the first': [
    WHOLE,
    half => ({ folder: `Set/CD ${half} - Live`, disc: 1 }),
  ],
  'disc folders with a credit each and no disc tags': [
    WHOLE,
    half => ({
      folder: `Set/CD${half}`,
      artist: ['Ash', 'Ash & Elm'][half - 1],
    }),
  ],
  'a tagged disc and an untagged one': [
    WHOLE,
    half => ({
      folder: `rip/CD${half}`,
      ...(half === 2 && { artist: '', album: '' }),
    }),
  ],
  'a box whose discs differ in year': [
    WHOLE,
    half => ({ folder: `Set/${half}`, disc: half, year: 1990 + half }),
  ],
  'a folder for each side of a record': [
    WHOLE,
    half => ({ folder: `Set/Side ${'AB'[half - 1]}` }),
  ],
  'discs named before an edition': [
    ['Ash: Set [Live]: abcd'],
    half => ({
      folder: `Ash/Set CD${half} (1999)`,
      album: `Set (Disc ${half}) [Live]`,
    }),
  ],
  'sides that only the files’ names tell apart': [
    WHOLE,
    (half, number) => ({ path: `Set/${'AB'[half - 1]}${number} Song.wav` }),
  ],
  'discs that only the files’ names tell apart': [
    WHOLE,
    (half, number) => ({ path: `Set/d${half}t0${number}.wav` }),
  ],
  'an artist with a different partner on most tracks': [
    WHOLE,
    (disc, number) => ({
      folder: 'rip',
      disc,
      artist: [
        ['Ash', 'Ash & Elm'],
        ['Ash with Fir', 'Ash, Oak'],
      ][disc - 1][number - 1],
    }),
  ],
  'one track without its album tag': [
    WHOLE,
    (disc, number) => ({
      folder: 'rip',
      disc,
      album: disc + number < 4 && 'Set',
    }),
  ],
  'one guest on an album without an album artist': [
    WHOLE,
    (disc, number) => ({
      folder: 'rip',
      disc,
      artist: disc + number < 4 ? 'Ash' : 'Elm',
    }),
  ],
  'a sampler filed under each of its artists': [
    SAMPLER,
    (disc, number) => ({
      folder: `Band ${disc}${number}/Set`,
      artist: `Band ${disc}${number}`,
      albumArtist: 'VA',
      disc,
      year: 1990 + number,
    }),
  ],
  'a sampler whose album artist repeats each track’s artist': [
    SAMPLER,
    (disc, number) => ({
      folder: 'rip',
      disc,
      artist: `Band ${disc}${number}`,
      albumArtist: `Band ${disc}${number}`,
    }),
  ],
  'a disc named inside an edition’s brackets': [
    ['Ash: Set (Deluxe): abcd'],
    half => ({ folder: `rip ${half}`, album: `Set (Deluxe CD${half})` }),
  ],
  'a second disc with a note in its title': [
    WHOLE,
    disc => ({
      folder: `rip ${3 - disc}`,
      album: ['Set', 'Set (Demos)'][disc - 1],
      disc,
    }),
  ],
  'bonus tracks that count on, under a title of their own': [
    WHOLE,
    (half, number) => ({
      folder: 'rip',
      album: ['Set', 'Set [Bonus Tracks]'][half - 1],
      number: 2 * (half - 1) + number,
    }),
  ],
  'discs that add a name to their album’s': [
    WHOLE,
    half => ({ folder: `Ash/Set/Set - ${['Dawn', 'Dusk'][half - 1]}` }),
  ],
  'namesakes of two years in a folder of that name': [
    APART,
    half => ({
      folder: `Ash/Set/${['Oslo', 'Rome'][half - 1]}`,
      year: 1990 + half,
    }),
  ],
  'two first discs, one with a note in its title': [
    ['Ash: Set (Demos): cd', 'Ash: Set: ab'],
    half => ({
      folder: `rip ${half}`,
      album: ['Set', 'Set (Demos)'][half - 1],
    }),
  ],
  'two albums called like their artist, in the artist’s folder': [
    ['Ash: Ash: ab', 'Ash: Ash: cd'],
    half => ({ folder: `Ash/${['Blue', 'Green'][half - 1]}`, album: 'Ash' }),
  ],
  'two editions of one year': [
    APART,
    half => ({ folder: `Ash/Edition ${half}`, year: 1990 }),
  ],
  'two namesake releases in one folder': [
    APART,
    half => ({ folder: 'Ash', year: 1990 + half }),
  ],
  'two artists’ namesakes in one folder': [
    ['Ash: Set: ab', 'Elm: Set: cd'],
    half => ({ folder: 'all', artist: ['Ash', 'Elm'][half - 1] }),
  ],
};

export const describeAlbums = library =>
  describe('albums', () => {
    for (const [layout, [expected, describeTrack]] of Object.entries(LAYOUTS)) {
      it(`makes ${expected.length} of ${layout}`, async () => {
        await library.scan(twoByTwo(describeTrack));
        const albums = (await library.albums()).map(
          ({ artistName, title, tracks }) =>
            `${artistName}: ${title}: ${titlesOf(tracks).join('')}`,
        );
        assert.deepEqual(albums.sort(), expected);
      });
    }

    it('knows disc folders however they are called, but not an album of such a name', async () => {
      const namings = [
        ['Disc I', 'Disc II'],
        ['CD A', 'CD B'],
        ['Disco 1', 'Disco 2'],
        ['Digital Media 01', 'Digital Media 02'],
        ['Seite A', 'Seite B'],
        ['LP1', 'LP2'],
        ['Vol. 1', 'Vol. 2'],
        ['ディスク1', 'ディスク2'.normalize('NFD')],
      ];
      await library.scan([
        ...namings.flatMap((names, at) =>
          twoByTwo(half => ({
            folder: `Set ${at}/${names[half - 1]}`,
            album: `Set ${at}`,
          })),
        ),
        { path: 'Elm/LP2/abcd.wav', album: 'LP2' },
      ]);
      const [namesake, ...sets] = (await library.albums()).map(({ tracks }) =>
        tracks.map(({ discNumber }) => discNumber),
      );
      assert.deepEqual(namesake, [null]);
      assert.deepEqual(
        sets,
        namings.map(() => [1, 1, 2, 2]),
      );
    });

    it('keeps a track on its album when an old tag cut the title short', async () => {
      const album = 'A Long Winter in the Northern Provinces';
      await library.add([
        { path: 'rip/1.wav', title: 'Frost', album },
        { path: 'rip/2.wav' },
      ]);
      await appendFile(
        library.file('rip/2.wav'),
        id3v1Tag({ title: 'Thaw', album }),
      );
      await library.scan();
      assert.deepEqual(
        (await library.albums()).map(({ title, tracks }) => [
          title,
          titlesOf(tracks),
        ]),
        [[album, ['Frost', 'Thaw']]],
      );
    });

    it('finds a cover among scans, and borrows none from an artist or a mixed folder', async () => {
      for (const name of [
        'Scanned/Scans/01 front.jpg',
        'Spread/Artwork & Scans/Front & Back.jpg',
        'Twin/CD1/Scans/front.jpg',
        'Backed/back.jpg',
        'Ash/folder.jpg',
        'mixed/cover.jpg',
        'mixed/Named.jpg',
      ]) {
        await library.write(name, await picture('tan'));
      }
      const albums = {
        Scanned: 'Scanned',
        Spread: 'Spread',
        Twin: 'Twin/CD1',
        Backed: 'Backed',
        Set: 'Ash/Set (Disc 1)',
        Named: 'mixed',
        Bare: 'mixed',
      };
      await library.scan(
        Object.entries(albums).map(([album, folder]) => ({
          path: `${folder}/${album} song.wav`,
          album,
        })),
      );
      const covered = (await library.list('albums')).filter(
        album => album.artworkUrl,
      );
      assert.deepEqual(titlesOf(covered), [
        'Named',
        'Scanned',
        'Spread',
        'Twin',
      ]);
    });
  });
