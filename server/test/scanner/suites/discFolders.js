import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { picture } from '../scannedLibrary.js';

// "." is the album's own folder.
const NAMINGS = [
  ['1', '2'],
  ['01', '02', 'Bonus'],
  ['CD1', 'Bonus CD - Live'],
  ['.', 'Bonus Tracks'],
  ['.', 'CD2'],
  ['CD001', 'CD002'],
  ['Disc 1', 'Disc 2', 'Extras'],
  ['Part 1', 'Part 2'],
  ['I', 'II', 'III'],
  ['1st Disc', '2nd Disc'],
  ['Side A - Dawn', 'Side B - Dusk'],
  ['Ash - Set - CD1', 'Ash - Set - CD2'],
];

export const describeDiscFolders = library =>
  describe('disc folders', () => {
    const shelf = async () =>
      (await library.albums())
        .map(
          ({ artistName, title, tracks, artworkUrl }) =>
            `${artistName}: ${title}: ${tracks.map(({ discNumber }) => discNumber ?? '-')}${artworkUrl ? ', cover' : ''}`,
        )
        .sort();

    for (const isTagged of [false, true]) {
      it(`joins ${isTagged ? 'tagged' : 'untagged'} discs under the cover above them`, async () => {
        for (const [at, names] of NAMINGS.entries()) {
          await library.write(`Ash/Set ${at}/cover.jpg`, await picture('tan'));
          await library.add(
            names.map(name => ({
              path: `Ash/Set ${at}/${name}/01 Sap.wav`,
              ...(isTagged && { artist: 'Ash', album: `Set: ${at}`, disc: 1 }),
            })),
          );
        }
        await library.scan();
        assert.deepEqual(
          await shelf(),
          NAMINGS.map(
            (names, at) =>
              `Ash: Set${isTagged ? ':' : ''} ${at}: ${names.map((_, disc) => disc + 1)}, cover`,
          ).sort(),
        );
      });
    }

    it('leaves albums with such names apart, and without their artist’s picture', async () => {
      for (const folder of ['Ash', 'Elm', 'Fir', 'Oak', 'Pop/Yew/Vol. 2']) {
        await library.write(`${folder}/folder.jpg`, await picture('tan'));
      }
      await library.scan([
        ...[
          'Ash/19',
          'Ash/21',
          'Elm/1',
          'Elm/Bonus Tracks',
          'Fir/Vol. 1',
          'Fir/Vol. 2',
          'Pop/Yew/Vol. 1/CD1',
          'Pop/Yew/Vol. 2/CD1',
        ].map(folder => ({ path: `${folder}/01 Sap.wav` })),
        { path: 'Oak/1/a.wav', album: 'Gall' },
        { path: 'Oak/2/a.wav', album: 'Mast' },
      ]);
      assert.deepEqual(await shelf(), [
        'Ash: 19: -',
        'Ash: 21: -',
        'Elm: 1: -',
        'Elm: Bonus Tracks: -',
        'Fir: Vol. 1: -',
        'Fir: Vol. 2: -',
        'Oak: Gall: -',
        'Oak: Mast: -',
        'Yew: Vol. 1: 1',
        'Yew: Vol. 2: 1, cover',
      ]);
    });

    it('takes numbered folders for albums where their parent lies among artists', async () => {
      await library.scan(
        [
          ...['I', 'II'].map(name => `Rock/Ash/${name}`),
          ...['1', '2'].map(name => `Rock/Elm/${name}`),
          ...['1', '2'].map(name => `Rock/Fir - Set/${name}`),
          ...['LP1', 'LP2'].map(name => `Jazz/Oak/${name}`),
          'Rock/Yew/Berry',
        ].map(folder => ({ path: `${folder}/01 Sap.wav` })),
      );
      assert.deepEqual(await shelf(), [
        'Ash: I: -',
        'Ash: II: -',
        'Elm: 1: -',
        'Elm: 2: -',
        'Fir: Set: 1,2',
        'Oak: LP1: -',
        'Oak: LP2: -',
        'Yew: Berry: -',
      ]);
    });

    it('joins discs that have only names, but not two mixes of the same songs', async () => {
      const songs = (album, titles) =>
        Object.entries(titles).map(([folder, title]) => ({
          path: `Ash/${album}/${folder}/1.wav`,
          artist: 'Ash',
          number: 1,
          album,
          title,
        }));
      for (const folder of ['Ash', 'Ash/Day', 'Ash/Mixes']) {
        await library.write(`${folder}/folder.jpg`, await picture('tan'));
      }
      await library.scan([
        ...songs('Day', { Dusk: 'Moths' }),
        ...songs('Mixes', { Mono: 'Sap (Mono)', Stereo: 'Sap' }),
        ...songs('Plain', { '.': 'Bud' }),
      ]);
      await library.scan(songs('Day', { Dawn: 'Dew' }));
      assert.deepEqual(await shelf(), [
        'Ash: Day: 1,2, cover',
        'Ash: Mixes: -, cover',
        'Ash: Mixes: -, cover',
        'Ash: Plain: -',
      ]);
      const { id, discNumber } = await library.track('Moths');
      const { discSubtitle } = await library.get(`tracks/${id}`);
      assert.deepEqual([discNumber, discSubtitle], [2, 'Dusk']);
    });

    for (const isTagged of [false, true]) {
      it(`puts ${isTagged ? 'a tagged' : 'an untagged'} bonus disc behind its album, however it is worded`, async () => {
        const notes = [
          '(Bonus Disc)',
          '[Bonus-CD]',
          '- Bonus CD',
          '(bonus disc - Remixes)',
          '(Limited Edition Extra Disc)',
          '(Disque bonus)',
          '(Бонус-диск)',
          '(特典ディスク)',
        ];
        const albums = [
          ...notes.flatMap((note, at) => [`Set ${at}`, `Set ${at} ${note}`]),
          'Set 0 (Bonus Track Version)',
          'Stray (Bonus Disc)',
        ];
        await library.scan(
          albums.map(album => ({
            path: `Ash/${album}/01 Sap.wav`,
            ...(isTagged && { artist: 'Ash', album }),
          })),
        );
        assert.deepEqual(await shelf(), [
          'Ash: Set 0 (Bonus Track Version): -',
          ...notes.map((_, at) => `Ash: Set ${at}: 1,2`),
          'Ash: Stray (Bonus Disc): -',
        ]);
      });
    }

    it('keeps a track’s id when a second folder shows its own to be a disc', async () => {
      await library.scan([{ path: 'Rock/Ash - Set/1/01 Sap.wav' }]);
      const { Sap } = await library.ids();
      await library.scan([{ path: 'Rock/Ash - Set/2/01 Vein.wav' }]);
      assert.deepEqual(await shelf(), ['Ash: Set: 1,2']);
      assert.equal((await library.ids()).Sap, Sap);
    });
  });
