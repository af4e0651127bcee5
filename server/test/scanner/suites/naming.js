import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { titlesOf } from '../scannedLibrary.js';

export const describeNaming = library =>
  describe('the names of tracks, artists and genres', () => {
    it('names untagged files by their paths, and takes no title for a track number', async () => {
      const expected = {
        '99 Kites': ['99 Kites', null, 'Unknown Artist', 'Unknown Album', null],
        'Demos/7-11 Blues': [
          '7-11 Blues',
          null,
          'Unknown Artist',
          'Demos',
          null,
        ],
        'Ash - Bark (2004)/Ash - 02 - Sap': ['Sap', 2, 'Ash', 'Bark', 2004],
        'Elm/1999 - Leaf/CD2/3. Vein': ['Vein', 3, 'Elm', 'Leaf', 1999],
        'Fir/Cone/Fir - 10 Seed': ['Seed', 10, 'Fir', 'Cone', null],
        'Fir/Cone/Fir - 11 Wing': ['Wing', 11, 'Fir', 'Cone', null],
        'Oak/1984/1999': ['1999', null, 'Oak', '1984', null],
        'Old_Yew/Deep_Root/04_-_Red_Berry': [
          'Red Berry',
          4,
          'Old Yew',
          'Deep Root',
          null,
        ],
        'Pine/Tar (2005) [MP3 320]/Track 05 - Resin': [
          'Resin',
          5,
          'Pine',
          'Tar',
          2005,
        ],
        'Teak/Box/CD2 - 06 - Plank': ['Plank', 6, 'Teak', 'Box', null],
        'Lime/Bast/The Limes - 07 - Rope': ['Rope', 7, 'Lime', 'Bast', null],
        'Lime/Bast/The Limes - 08 - Knot': ['Knot', 8, 'Lime', 'Bast', null],
      };
      await library.scan(
        Object.keys(expected).map(stem => ({ path: `${stem}.wav` })),
      );
      for (const wanted of Object.values(expected)) {
        const { title, trackNumber, artistName, albumTitle, year } =
          await library.track(wanted[0]);
        assert.deepEqual(
          [title, trackNumber, artistName, albumTitle, year],
          wanted,
        );
      }
    });

    it('prefers a path to what a ripper wrote for want of names', async () => {
      await library.scan([
        {
          path: 'Ash/Bark/01 Sap.wav',
          title: 'Track01',
          artist: 'no artist',
          album: 'Unknown Title',
        },
        {
          path: 'Ash/Bark/02.wav',
          title: 'Titel 2',
          artist: 'Unbekannter Interpret',
          album: 'Unbekanntes Album (03.04.2005 19:12:01)',
        },
      ]);
      const [{ artistName, title, tracks }] = await library.albums();
      assert.deepEqual(
        [artistName, title, titlesOf(tracks)],
        ['Ash', 'Bark', ['Sap', 'Titel 2']],
      );
    });

    it('finds a sampler’s artists in its titles, where every title has one', async () => {
      const tagged = (album, titles) =>
        titles.map((title, at) => ({
          path: `${album}/${at + 1}.wav`,
          title,
          artist: 'Various',
          album,
        }));
      await library.scan([
        ...tagged('Listed', ['Ash / Sap', 'HI/LO / Vein']),
        ...tagged('Medleys', ['Ebb / Flow', 'Tide']),
        { path: 'VA/Named/01 - Fir - Seed.wav' },
        { path: 'VA/Named/02 - Oak - Gall - Live.wav' },
      ]);
      assert.deepEqual(
        (await library.albums()).map(({ tracks }) =>
          tracks.map(({ artistName, title }) => `${artistName}: ${title}`),
        ),
        [
          ['Ash: Sap', 'HI/LO: Vein'],
          ['Various Artists: Ebb / Flow', 'Various Artists: Tide'],
          ['Fir: Seed', 'Oak: Gall - Live'],
        ],
      );
    });

    it('gives artists and genres their usual spelling across the library', async () => {
      const names = async kind =>
        (await library.list(kind)).map(({ name, trackCount }) => [
          name,
          trackCount,
        ]);
      await library.scan([
        { path: 'a/1.wav', artist: "ASH'S BAND", genre: 'hiphop' },
      ]);
      await library.scan(
        ['b', 'c'].map(folder => ({
          path: `${folder}/1.wav`,
          artist: 'Ash’s Band',
          genre: 'Hip-Hop',
        })),
      );
      assert.deepEqual(await names('artists'), [['Ash’s Band', 3]]);
      assert.deepEqual(await names('genres'), [['Hip-Hop', 3]]);
    });

    it('tells an album with a subtitle by the albums beside it, whichever came first', async () => {
      const shelfWith = async (...folders) => {
        await library.scan(
          folders.map(folder => ({ path: `${folder}/01 Sap.wav` })),
        );
        return (await library.list('albums'))
          .map(({ artistName, title }) => `${artistName}: ${title}`)
          .sort();
      };
      await shelfWith(
        'Ash/Root - Branch',
        'Ash/Ash & Yew - Duets',
        'Rock/Fir - Cone',
      );
      assert.deepEqual(
        await shelfWith('Ash/Bark', 'Ash/1999 - Bud/CD1', 'Rock/Elm/Leaf'),
        [
          'Ash & Yew: Duets',
          'Ash: Bark',
          'Ash: Bud',
          'Ash: Root - Branch',
          'Elm: Leaf',
          'Fir: Cone',
        ],
      );
    });

    it('tells a name that looks like a year by the folders beside it', async () => {
      const expected = {
        '1975/Rounds': '1975 | Rounds',
        'Ash/2001 Nights': 'Ash | 2001 Nights',
        'Ash/Bark': 'Ash | Bark',
        'Elm/1999 Leaf': 'Elm | Leaf | 1999',
        'Elm/2003 Twig': 'Elm | Twig | 2003',
        'Elm/2010 Moons (2005)': 'Elm | 2010 Moons | 2005',
        'Fir/1988/Cone': 'Fir | Cone',
        'Fir/Seed': 'Fir | Seed',
        'Oak/1990 - Gall': 'Oak | Gall | 1990',
        'Oak/Mast': 'Oak | Mast',
        'Pop/1927 - Tram': '1927 | Tram',
        'Pop/Lime - Bast': 'Lime | Bast',
        'Pop/Yew - Berry': 'Yew | Berry',
      };
      await library.scan(
        Object.keys(expected).map(title => ({ path: `${title}/1.wav`, title })),
      );
      const seen = (await library.list('tracks')).map(track => [
        track.title,
        [track.artistName, track.albumTitle, track.year]
          .filter(Boolean)
          .join(' | '),
      ]);
      assert.deepEqual(Object.fromEntries(seen), expected);
    });

    it('takes the letter of "2B" for a side only where every track has one', async () => {
      const albums = {
        Parts: ['1', '2A', '2B', '3'],
        Sides: ['1A', '2A', '1B', '2B'],
      };
      await library.scan(
        Object.entries(albums).flatMap(([album, places]) =>
          places.map(title => ({
            path: `${album}/take ${title}.wav`,
            album,
            title,
            number: title,
          })),
        ),
      );
      const played = (await library.albums()).map(({ title, tracks }) => [
        title,
        tracks.map(track => track.title),
      ]);
      assert.deepEqual(Object.fromEntries(played), albums);
    });

    it('spells an artist alike on every track of an album', async () => {
      await library.scan(
        ['Ash Band', 'ASH BAND', 'Ash Band'].map((artist, at) => ({
          path: `rip/${at}.wav`,
          artist,
          album: 'Bark',
        })),
      );
      const tracks = await library.list('tracks');
      assert.deepEqual(
        tracks.map(({ artistName }) => artistName),
        Array(3).fill('Ash Band'),
      );
    });

    it('stores names that mean something to COPY, to arrays or to an index as plain text', async () => {
      const odd = '\\N "NULL" {a} \\.';
      const swelling = String.fromCodePoint(
        ...Array.from(
          { length: 500 },
          (_, index) => 0x3300 + ((index * index + (index >> 3)) % 88),
        ),
      );
      await library.scan([
        {
          path: 'tab\there/line\nbreak\\.wav',
          title: odd,
          artist: odd,
          album: '__proto__',
          genre: 'NULL',
        },
        {
          path: 'long/a.wav',
          title: swelling,
          artist: swelling,
          album: swelling,
        },
      ]);
      const { id, artistName, albumTitle, genres } = await library.track(odd);
      assert.deepEqual(
        [artistName, albumTitle, genres],
        [odd, '__proto__', ['NULL']],
      );
      assert.equal(
        (await library.owner.get(`/api/tracks/${id}/stream`)).status,
        200,
      );
      assert.equal((await library.track(swelling)).artistName, swelling);
    });
  });
