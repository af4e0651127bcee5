import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { namesInFolders } from '../../src/scanner/albums/namesInFolders.js';
import {
  namesInFile,
  numberingOf,
} from '../../src/scanner/albums/pathNames.js';
import { splitDisc } from '../../src/scanner/walk/discNames.js';
import { isClutter } from '../../src/scanner/walk/folderNames.js';

const brief = ({ artist, album, year }) =>
  [artist, album, year].filter(Boolean).join(' | ');

describe('names in paths', () => {
  it('finds the artist, album and year however the folders are laid out', () => {
    const layouts = [
      'ARTIST/YEAR - ALBUM',
      'ARTIST/YEAR ALBUM',
      'ARTIST/YEAR-ALBUM',
      'ARTIST/[YEAR] ALBUM',
      'ARTIST/YEAR-05-12 - ALBUM',
      'ARTIST/ALBUM (YEAR)',
      'ARTIST/ALBUM (YEAR, FLAC)',
      'ARTIST/ALBUM - YEAR',
      'ARTIST/ARTIST - YEAR - ALBUM',
      'ARTIST/Studio Albums/YEAR. ALBUM',
      'ARTIST - Discography (1960-2020)/YEAR - ALBUM',
      'ARTIST - ALBUM (YEAR)',
      'ARTIST – ALBUM [YEAR]',
      'ARTIST - (YEAR) ALBUM',
    ];
    const property = fc.property(
      fc.constantFrom('', 'Rock/', 'Music/Jazz/Cool/'),
      fc.constantFrom(...layouts),
      fc.constantFrom(
        '',
        ' [FLAC]',
        ' [WEB FLAC] [24-96] {CAT-01}',
        ' 320kbps',
        ' (2CD)',
        '/MP3',
      ),
      fc.record({
        artist: fc.constantFrom(
          'Ash',
          'The Elm-Fir Trio',
          '40 Larches',
          '白樺',
        ),
        album: fc.constantFrom('Bark', 'Room (101)', 'Live at the Mill', 'Été'),
        year: fc.integer({ min: 1950, max: 2030 }),
      }),
      (above, layout, note, names) => {
        const home = layout.replace(
          /ARTIST|ALBUM|YEAR/g,
          field => names[field.toLowerCase()],
        );
        assert.equal(brief(namesInFolders(above + home + note)), brief(names));
      },
    );
    fc.assert(property, { seed: 4, numRuns: 1000 });
  });

  it('takes no part of an album’s title for its artist or year', () => {
    for (const [home, names] of Object.entries({
      'Oak/Shade - EP': 'Oak | Shade - EP',
      'Oak/Hits - Volume 2': 'Oak | Hits - Volume 2',
      'Oak/Gold - The Best of Oak': 'Oak | Gold - The Best of Oak',
      'Oak/2009 - Live - Berlin': 'Oak | Live - Berlin | 2009',
      'Oak/Greatest Hits - Early Years': 'Oak | Greatest Hits - Early Years',
      'Oak/Tour (Oslo - Bergen)': 'Oak | Tour (Oslo - Bergen)',
      'Oak/Years 1990 - 1999': 'Oak | Years 1990 - 1999',
      'Oak/03 - Third': 'Oak | 03 - Third',
      'Oak/1967-1970': 'Oak | 1967-1970',
      'Oak/Crown (2008) (Deluxe)': 'Oak | Crown (Deluxe) | 2008',
      'Oak/Mast (Live 16-05-1999)': 'Oak | Mast (Live 16-05-1999)',
      'Various Artists/Sun - Moon': 'Various Artists | Sun - Moon',
      'Oak - 1984': 'Oak | 1984',
      '1999 - Oak - Mast': 'Oak | Mast | 1999',
      'Compilations/Summer': 'Various Artists | Summer',
      'Oak/Compilations/Summer': 'Oak | Summer',
    })) {
      assert.equal(brief(namesInFolders(home)), names);
    }
  });

  it('lets a tag or a file’s name settle what a folder’s name means', () => {
    for (const [home, clues, names] of [
      ['Fir/Sun - Moon', { artist: 'Fir' }, 'Fir | Sun - Moon'],
      ['Fir/Sun - Moon', { album: 'Sun: Moon' }, 'Fir | Sun - Moon'],
      [
        'Fir/Sun - Moon',
        { fileName: '01 - Fir - Sap.mp3' },
        'Fir | Sun - Moon',
      ],
      ['Fir/2001 Nights', { album: '2001 Nights' }, 'Fir | 2001 Nights'],
      ['Pop/Firs - EP', { artist: 'The Firs' }, 'Firs | EP'],
      ['HILO - Sun', { artist: 'HI/LO' }, 'HILO | Sun'],
      ['Pop/The Firs - Sun', { artist: 'Firs' }, 'The Firs | Sun'],
    ]) {
      assert.equal(brief(namesInFolders(home, clues)), names);
    }
  });

  it('finds the number and title however files are named', () => {
    for (const style of [
      '0N . Sap',
      '0N.- Sap',
      '#0N Sap',
      'Ash – 0N – Sap',
      '10N Sap',
    ]) {
      const paths = [1, 2].map(number => `${style.replace('N', number)}.mp3`);
      const { number, title } = namesInFile(paths[1], {
        numbering: numberingOf(paths),
      });
      assert.deepEqual([number, title], [2, 'Sap'], style);
    }
  });

  it('tells a catalogue number from a disc', () => {
    for (const code of [
      '[LTR CD06]',
      '[4LT CD 3]',
      '(LTR-CD-6)',
      '(Loft CD21)',
      '{LTR CD 06}',
      '(1999, LTR CD06)',
      'LTR-CD06',
      '- LTR CD06',
    ]) {
      const title = `Dub ${code}`;
      assert.deepEqual(splitDisc(title), { title });
      assert.deepEqual(splitDisc(`${title} (CD2)`), { title, disc: 2 });
    }
    for (const name of [
      'Live in NYC CD02',
      'Dub [CD02]',
      'Dub (Live, CD 02)',
      'Dub (Remastered CD02)',
      'DUB (BONUS CD2)',
      'Dub - OST CD02',
    ]) {
      assert.equal(splitDisc(name).disc, 2, name);
    }
  });

  it('tells an old bin from an album of its name', () => {
    const bins = ['RECYCLER', 'RECYCLED', 'Recycle Bin'];
    assert.deepEqual([...bins, 'Recycler', 'Recycled'].filter(isClutter), bins);
  });
});
