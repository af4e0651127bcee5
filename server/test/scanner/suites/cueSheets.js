import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { REASONS } from '../../../src/scanner/reasons.js';
import { cueFile } from '../../support/cueSheet.js';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { encodeMusic } from '../encodedMusic.js';
import { albumOf, titlesOf } from '../scannedLibrary.js';

const HEAD = 'PERFORMER "Ash"\r\nTITLE "Tides"\r\n';
const STARTS = { Tides: 0, Ebb: 2, Flow: 5 };
const SHEET = HEAD + cueFile('Tides.wav', STARTS);
const DIVIDED = ['1 Tides 2', '2 Ebb 3', '3 Flow 4'];
const IMAGE = { path: 'Ash/Tides/Tides.wav', seconds: 9 };

/** RFC 9639, 8.7. Each track has one index point, and the last is the lead-out. */
function flacCueBlock(samples) {
  const tracks = samples.map((sample, at) => {
    const isLeadOut = at === samples.length - 1;
    const track = Buffer.alloc(isLeadOut ? 36 : 48);
    track.writeUInt32BE(sample, 4);
    return Object.assign(
      track,
      isLeadOut ? { 8: 170 } : { 8: at + 1, 35: 1, 44: 1 },
    );
  });
  const block = Buffer.concat([
    Buffer.alloc(399),
    Buffer.of(tracks.length),
    ...tracks,
  ]);
  block.writeUInt32BE(0x05000000 + block.length - 4);
  return block;
}

export const describeCueSheets = library =>
  describe('cue sheets', needsFfmpeg, () => {
    /** Scans the album's folder with these sheets and images, by name. */
    async function scan(files) {
      for (const [name, content] of Object.entries(files)) {
        const path = `Ash/Tides/${name}`;
        await (/wav$/i.test(name)
          ? library.add([{ ...IMAGE, ...content, path }])
          : library.write(path, content));
      }
      await library.scan();
    }
    const row = ({ discNumber, trackNumber, title, durationMs }) =>
      `${discNumber ? `${discNumber}-` : ''}${trackNumber} ${title} ${durationMs / 1000}`;
    const albums = async () =>
      (await library.albums()).map(({ tracks }) => tracks.map(row));

    const SAME_ALBUM = {
      'a FILE in another case, on another computer': {
        'x.CUE': HEAD + cueFile('C:\\Rips\\TIDES.APE', STARTS),
      },
      'an image that was renamed': {
        'rip.cue': HEAD + cueFile('CDImage.wav', STARTS),
      },
      'UTF-16': { 'Tides.cue': iconv.encode(SHEET, 'utf16') },
      'a byte-order mark and bare returns': {
        'Tides.wav.cue': `\ufeff${SHEET.replaceAll('\n', '')}`,
      },
      'a second sheet without names': {
        'a.cue': cueFile('Tides.wav', { 'Track 01': 0, 'Track 02': 3 }),
        'b.cue': SHEET,
      },
      'a data track that was not ripped': {
        'Tides.cue': `${SHEET}TRACK 04 MODE1/2352\nINDEX 01 02:41:00`,
      },
      'a sheet in an ID3 tag': { 'Tides.wav': { tags: { CUESHEET: SHEET } } },
      'a sheet beside one in a tag': {
        'Tides.wav': { tags: { CUESHEET: SHEET.replace('Ebb', 'Eb') } },
        'Tides.cue': SHEET,
      },
    };
    for (const [variant, files] of Object.entries(SAME_ALBUM)) {
      it(`divide an image, given ${variant}`, async () => {
        await scan({ 'Tides.wav': {}, ...files });
        assert.deepEqual(await albums(), [DIVIDED]);
        assert.deepEqual(await library.problems(), {});
      });
    }

    it('are read in the code page that they were saved in', async () => {
      const titles = {
        'windows-1252': ['Déjà Vu', 'Don’t'],
        'windows-1250': ['Żółte liście', 'Piosenka o świcie'],
        'koi8-r': ['Дорога на север', 'Старая мельница'],
        gbk: ['月光下的城市', '春天的故事'],
        shift_jis: ['夜の表', 'ソーダ水'],
      };
      for (const [codePage, [first, second]] of Object.entries(titles)) {
        await library.add([{ ...IMAGE, path: `${codePage}/a.wav` }]);
        const sheet = cueFile('a.wav', { [first]: 0, [second]: 2 });
        await library.write(`${codePage}/a.cue`, iconv.encode(sheet, codePage));
      }
      await library.scan();
      assert.deepEqual(
        titlesOf(await library.list('tracks')).sort(),
        Object.values(titles).flat().sort(),
      );
    });

    it('play each song once where an image lies beside its split files', async () => {
      await library.add(
        albumOf('Ash', 'Tides', Object.keys(STARTS), { seconds: 3 }),
      );
      await scan({ 'Image.wav': {} });
      const { Image: whole } = await library.ids();
      await library.owner.post('/api/playlists', {
        name: 'Walk',
        trackIds: [whole],
      });
      await scan({ 'Image.cue': HEAD + cueFile('Image.wav', STARTS) });
      assert.deepEqual(await albums(), [['1 Tides 3', '2 Ebb 3', '3 Flow 3']]);
      assert.deepEqual(
        (await library.playlists())[0].trackTitles,
        Object.keys(STARTS),
      );
    });

    it('are read from a FLAC’s own block', async () => {
      await encodeMusic(library.musicDir, [{ path: 'Tides.flac' }], {
        seconds: 3,
      });
      const flac = await readFile(library.file('Tides.flac'));
      const rate = flac.readUIntBE(18, 3) >> 4;
      const block = flacCueBlock([0, rate, 3 * rate]);
      await library.write(
        'Tides.flac',
        Buffer.concat([flac.subarray(0, 42), block, flac.subarray(42)]),
      );
      await library.scan();
      assert.deepEqual(await albums(), [['1 Track 01 1', '2 Track 02 2']]);
    });

    it('give each entry its own tags, then the sheet’s, then the file’s', async () => {
      await scan({
        'Tides.wav': {
          title: 'All',
          year: '1996-05-04',
          bpm: 90,
          lyrics: 'La',
          tags: { LABEL: 'Quay' },
        },
        'Tides.cue': `REM GENRE "Dream Pop"\nREM DATE 1996\n${SHEET}PERFORMER "Elm"\nREM COMPOSER "Oak"\nREM REPLAYGAIN_TRACK_GAIN -6.00 dB`,
      });
      const details = async title => {
        const track = await library.get(
          `tracks/${(await library.track(title)).id}`,
        );
        const { albumArtistName, genres, date, labels, hasLyrics } = track;
        assert.deepEqual(
          [albumArtistName, genres, date, labels, hasLyrics],
          ['Ash', ['Dream Pop'], '1996-05-04', ['Quay'], false],
        );
        return [track.artistName, track.composers, track.trackGain === -12];
      };
      assert.deepEqual(await details('Ebb'), ['Ash', [], false]);
      assert.deepEqual(await details('Flow'), ['Elm', ['Oak'], true]);
    });

    const LAYOUTS = {
      'keep a hidden first track, and each gap with the track before it': [
        {
          'Tides.wav': {},
          'Tides.cue': cueFile('Tides.wav', { Ebb: 4, Flow: 7 }).replace(
            '"Flow"',
            '"Flow"\nINDEX 00 00:06:00',
          ),
        },
        ['0 Hidden Track 4', '1 Ebb 3', '2 Flow 2'],
      ],
      'never play a data track': [
        {
          'Tides.wav': {},
          'Tides.cue': cueFile('Tides.wav', {
            Game: 0,
            Ebb: 5,
            Flow: 7,
          }).replace('AUDIO', 'MODE1/2352'),
        },
        ['2 Ebb 2', '3 Flow 2'],
      ],
      'run through several files': [
        {
          'Side A.wav': {},
          'Side B.wav': {},
          'Tides.cue':
            HEAD +
            cueFile('Side A.wav', { Ebb: 0, Flow: 2 }) +
            cueFile('Side B.wav', { Neap: 0 }, 3),
        },
        ['1 Ebb 2', '2 Flow 7', '3 Neap 9'],
      ],
      'of one album are its discs': [
        {
          'Dawn.wav': {},
          'Dawn.cue': HEAD + cueFile('CDImage.wav', { Ebb: 0, Flow: 2 }),
          'Dusk.wav': {},
          'Dusk.cue': HEAD + cueFile('CDImage.wav', { Neap: 0, Surge: 3 }),
        },
        ['1-1 Ebb 2', '1-2 Flow 7', '2-1 Neap 3', '2-2 Surge 6'],
      ],
    };
    for (const [behaviour, [files, tracks]] of Object.entries(LAYOUTS)) {
      it(behaviour, async () => {
        await scan(files);
        assert.deepEqual(await albums(), [tracks]);
      });
    }

    it('add nothing to an album that has since been split', async () => {
      await library.add(
        albumOf('Ash', 'Tides', Object.keys(STARTS), {
          tags: { CUESHEET: SHEET },
        }),
      );
      await scan({ 'Tides.cue': SHEET });
      assert.deepEqual(await albums(), [['1 Tides 1', '2 Ebb 1', '3 Flow 1']]);
      assert.deepEqual(await library.problems(), {});
    });

    it('are reported where they are of no use, and the file plays whole', async () => {
      await scan({
        'Tides.wav': {},
        'backwards.cue': cueFile('Tides.wav', { Ebb: 3, Flow: 1 }),
        'longer.cue': cueFile('Tides.wav', { Ebb: 0, Flow: 60 }),
      });
      assert.deepEqual(await albums(), [['null Tides 9']]);
      assert.deepEqual(await library.problems(), {
        'Ash/Tides/backwards.cue': REASONS.brokenCueSheet,
        'Ash/Tides/longer.cue': REASONS.unfitCueSheet,
      });
    });

    it('keep each entry’s id through a move, an edit, a slip and a new rip', async () => {
      await scan({ 'Tides.wav': {}, 'Tides.cue': SHEET });
      const before = await library.ids();
      const edited =
        HEAD +
        cueFile('Tides.wav', { Tides: 0, Lull: 1.6, Ebbing: 2.4, Flood: 5 });
      await scan({ 'Tides.cue': edited });
      const ids = await library.ids();
      assert.deepEqual(
        [ids.Tides, ids.Ebbing, ids.Flood],
        [before.Tides, before.Ebb, before.Flow],
      );
      await scan({ 'Tides.cue': 'half saved' });
      await scan({ 'Tides.cue': edited });
      await scan({ 'Tides.wav': { sampleRate: 11_025 } });
      await library.move('Ash', 'Shelf/Ash');
      await library.scan();
      assert.deepEqual(await library.ids(), ids);
    });

    it('hand what was said of one long track to the album and its entries', async () => {
      await library.add(albumOf('Elm', 'Bark', ['Ring']));
      await scan({
        'Tides.wav': { title: 'Tides', artist: 'Ash', album: 'Tides' },
      });
      const { Tides: whole, Ring: other } = await library.ids();
      const albumIds = await library.ids('albums');
      await library.send('like', whole);
      await library.send('finish', whole);
      await library.send('finish', whole);
      await library.owner.put(`/api/tracks/${whole}/rating`, { rating: 80 });
      await library.owner.post('/api/playlists', {
        name: 'Walk',
        trackIds: [whole, other, whole],
      });

      await scan({ 'Tides.cue': SHEET });
      assert.deepEqual(await library.ids('albums'), albumIds);
      const { liked, rating } = await library.get(`albums/${albumIds.Tides}`);
      assert.deepEqual([liked, rating, await library.liked()], [true, 80, []]);
      const titles = Object.keys(STARTS);
      assert.deepEqual((await library.playlists())[0].trackTitles, [
        ...titles,
        'Ring',
        ...titles,
      ]);
      await scan({ 'Tides.cue': `REM edited\r\n${SHEET}` });
      for (const title of titles) {
        assert.equal((await library.track(title)).playCount, 2);
      }
    });

    it('give each entry its stretch of the file’s timed lyrics', async () => {
      await scan({
        'Tides.wav': {},
        'Tides.cue': SHEET,
        'Tides.lrc': '[00:01]In\n[00:02.5]Out\n[00:05]In again',
      });
      const { id, hasLyrics } = await library.track('Ebb');
      assert.deepEqual(
        [hasLyrics, await library.get(`tracks/${id}/lyrics`)],
        [true, { lines: [{ timeMs: 500, text: 'Out' }] }],
      );
    });

    it('are followed in playlist files, our own exports too', async () => {
      await scan({ 'Tides.wav': {}, 'rip.cue': SHEET });
      const { Ebb, Tides } = await library.ids();
      const { body } = await library.owner.post('/api/playlists', {
        name: 'Own',
        trackIds: [Ebb, Tides],
      });
      await library.write(
        'Exported.m3u8',
        await library.get(`playlists/${body.id}/m3u8`),
      );
      await library.write(
        'Twice.m3u',
        'Ash/Tides/Tides.wav\nAsh/Tides/rip.cue',
      );
      await library.scan();
      const [exported, own, twice] = await library.playlists();
      assert.deepEqual(exported.trackTitles, own.trackTitles);
      const [{ tracks }] = await library.albums();
      assert.deepEqual(twice.trackTitles, titlesOf([...tracks, ...tracks]));
    });
  });
