import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { creditOf, trackCreditIn } from '../../src/scanner/albums/credits.js';
import { genreKey } from '../../../protocol/genreKey.js';
import { tidyTags } from '../../src/tags/tidyTags.js';

const asNative = tags =>
  Object.entries(tags).map(([id, value]) => ({ id, value }));
const tidy = tags => tidyTags({ vorbis: asNative(tags) });

// A tag and the field that it fills, then its spellings with their values.
const SPELLINGS = [
  [
    'DATE',
    'year',
    {
      '℗ 1987 Label': 1987,
      12061987: 1987,
      198706: 1987,
      '１９８７年': 1987,
      '1/2/2003': 2003,
      '1969-1974': 1969,
      '0000': undefined,
      9999: undefined,
    },
  ],
  [
    'TRACKNUMBER',
    'number',
    {
      '3 of 12': 3,
      'Track 07': 7,
      '#4': 4,
      '２': 2,
      '2-03': 3,
      '3.0': 3,
      b2: 2,
      0: undefined,
      '-1': undefined,
      70000: undefined,
    },
  ],
  [
    'TRACKNUMBER',
    'side',
    {
      b2: 'B',
      A: 'A',
      'C-1': 'C',
      AA1: 'AA',
      'A1/8': 'A',
      B1a: 'B',
      'B2.': 'B',
      'Side B - 1': 'B',
      12: undefined,
    },
  ],
  [
    'DATE',
    'date',
    {
      '1966-3-7': '1966-03-07',
      '1966-11-20T08:00:00Z': '1966-11-20',
      1966.11: '1966-11',
      '20/11/1966': '1966-11-20',
      '11/20/1966': '1966-11-20',
      19661120: '1966-11-20',
      'March 7, 1966': '1966-03-07',
      '7 Mar 1966': '1966-03-07',
      '1966年3月7日': '1966-03-07',
      '1966-00-00': '1966',
      '1966-02-31': '1966-02',
      '1966-67': '1966',
    },
  ],
  [
    'RATING',
    'rating',
    { 4: 80, 80: 80, 3.5: 70, 1: 20, 0: undefined, 999: undefined },
  ],
  ['FMPS_RATING', 'rating', { 0.7: 70, 1: 100, '-1': undefined }],
  ['RATING:someone@example.com', 'rating', { 0.2: 20 }],
  [
    'WM/SharedUserRating',
    'rating',
    { 1: 20, 19: 20, 25: 40, 59: 60, 75: 80, 99: 100 },
  ],
  ['ALBUMARTIST', 'albumArtist', { 'Ash\0Elm': ['Ash', 'Elm'] }],
  ['WM/Track', 'number', { 0: 1, 11: 12 }],
  ['DISCNUMBER', 'disc', { CD2: 2, 'Disc 1': 1, '02/03': 2 }],
  ['BPM', 'bpm', { '122,5': 122.5, '128 BPM': 128, 0: undefined }],
  [
    'REPLAYGAIN_ALBUM_GAIN',
    'albumLufs',
    { '−3.5 dB': -14.5, '+ 2 DB': -20, '999 dB': undefined },
  ],
  ['R128_ALBUM_GAIN', 'albumLufs', { 0: -23, '-512': -21 }],
  [
    'TITLE',
    'title',
    {
      'Don\x92t': 'Don’t',
      Été: 'Été',
      'Odd byte\ufffd': 'Odd byte',
      'New\0ld title': 'New',
      ' two\r\nlines\0': 'two lines',
      '\ufeff ': undefined,
    },
  ],
  [
    'ALBUM',
    'album',
    { 'Unknown Album (1/2/2003 4:05 PM)': undefined, Unknown: 'Unknown' },
  ],
  [
    'GENRE',
    'genres',
    {
      'rock; Pop/ROCK': ['Rock', 'Pop'],
      'Singer/Songwriter': ['Singer/Songwriter'],
      'Rock, Folk, World, & Country': ['Rock', 'Folk, World, & Country'],
      'Jazz, Funk, and Soul': ['Jazz', 'Funk', 'Soul'],
      '民谣、摇滚，流行；爵士': ['民谣', '摇滚', '流行', '爵士'],
      'r&b': ['R&B'],
      Other: [],
      '(255)': [],
    },
  ],
];

describe('tidying tags', () => {
  for (const [tag, field, values] of SPELLINGS) {
    it(`finds the ${field} however ${tag} is written`, () => {
      for (const [written, value] of Object.entries(values)) {
        assert.deepEqual(tidy({ [tag]: written })[field], value, written);
      }
    });
  }

  it('takes each field from the best kind of tag that makes sense', () => {
    const { title, year, album } = tidyTags({
      ID3v1: asNative({ title: 'Short', year: '1990', album: 'Only here' }),
      APEv2: asNative({ Title: 'Stale', Year: '1991' }),
      'ID3v2.3': asNative({ TIT2: 'Current', TYER: 'soon', TALB: ' ' }),
    });
    assert.deepEqual([title, year, album], ['Current', 1991, 'Only here']);
  });

  it('completes a year from another tag, if that agrees', () => {
    const dateWith = RELEASEDATE => tidy({ DATE: '2004', RELEASEDATE }).date;
    assert.deepEqual(['2004-11-02', '2013-01-05'].map(dateWith), [
      '2004-11-02',
      '2004',
    ]);
  });

  it('parts a duo on a track where the album lists them one by one', () => {
    const names = tags =>
      trackCreditIn(tidy(tags)).artists.map(({ name }) => name);
    for (const tag of ['ALBUMARTIST', 'ALBUMARTISTS']) {
      const namesIn = ARTIST => names({ ARTIST, [tag]: 'Ash\0Elm' });
      assert.deepEqual(namesIn('Elm & Ash feat. Oak'), ['Elm', 'Ash', 'Oak']);
      assert.deepEqual(namesIn('Ash & Sons'), ['Ash & Sons']);
    }
  });

  it('finds the artists in a credit, and keeps band names whole', () => {
    const names = credit => creditOf([credit]).artists.map(({ name }) => name);
    for (const credit of [
      'Ash feat. Birch',
      'Ash (Ft. Birch)',
      'Ash [featuring Birch]',
      'Ash;Birch',
      'Ash、Birch',
      'Ash，Birch',
      'Ash／Birch',
      'Ash Ft. Birch',
      'Ash feat Birch',
    ]) {
      assert.deepEqual(names(credit), ['Ash', 'Birch']);
    }
    for (const credit of [
      'Ash, Birch & Cedar',
      'No Mean Feat Band',
      'The Ft. Alder Symphony',
      'Ash & Ft. Alder Brass',
      '50 Ft. Fern',
      '森の音、',
      'アッシュ・バーチ',
      'アッシュ&白樺',
      ';',
    ]) {
      assert.deepEqual(names(credit), [credit]);
    }
    assert.deepEqual(names('白桦/青松'), ['白桦', '青松']);
    assert.deepEqual(names('白桦＆青松'), ['白桦', '青松']);
    assert.deepEqual(names('Ash; Ft. Alder Brass'), ['Ash', 'Ft. Alder Brass']);
  });

  it('takes names for one across any language’s capitals and unseen marks', () => {
    for (const [one, other] of [
      ['Große Straße', 'GROSSE STRASSE'],
      ['Işık İzi', 'IŞIK İZİ'],
      ['Ash', 'Ash \u200e'],
    ]) {
      assert.equal(creditOf([one]).key, creditOf([other]).key);
    }
  });

  it('knows the spellings of one genre', () => {
    const keyCount = genres => new Set(genres.map(genreKey)).size;
    assert.equal(keyCount(['Drum & Bass', "drum'n'bass", 'Drum and Bass']), 1);
    assert.equal(keyCount(['Hip-Hop', 'Trip-Hop', 'ポップ', 'ホップ']), 4);
  });

  it('makes storable text and numbers of anything', () => {
    const anything = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 700, size: 'max' }),
      fc.double().map(String),
      fc.constant('\ud83d'),
    );
    const property = fc.property(anything, value => {
      const {
        title = '',
        genres,
        number = 1,
        year = 2000,
        bpm = 60,
        trackLufs = 0,
      } = tidy({
        TITLE: value,
        GENRE: value,
        TRACKNUMBER: value,
        DATE: value,
        BPM: value,
        R128_TRACK_GAIN: value,
      });
      for (const text of [title, ...genres]) {
        assert.ok(text.isWellFormed() && !/\p{Cc}/u.test(text));
      }
      assert.ok(
        [number, year, bpm, trackLufs].every(each => Math.abs(each) < 10_000),
      );
    });
    fc.assert(property, { seed: 5 });
  });
});
