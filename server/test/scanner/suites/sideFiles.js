import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { encode } from 'bmp-ts';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { PLAYLIST_TRACKS_MAX } from '../../../../protocol/playlists.js';
import { REASONS } from '../../../src/scanner/reasons.js';
import { writeInto, writeMusic } from '../../support/music.js';
import { albumOf, picture } from '../scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']);
const [EBB, FLOW] = TIDES;

export const describeSideFiles = library =>
  describe('covers, lyrics and playlists beside the music', () => {
    async function coverColour({ artworkUrl }) {
      if (!artworkUrl) {
        return null;
      }
      const { body } = await library.owner.get(artworkUrl);
      const pixel = [...(await sharp(body).resize(1).raw().toBuffer())];
      return ['red', 'lime', 'blue'][pixel.indexOf(Math.max(...pixel))];
    }

    it('follows the cover as pictures come, change and go', async () => {
      const cover = 'Reed Signal/Tides/cover.jpg';
      const steps = [
        [
          async () =>
            library.add([
              { ...EBB, cover: await picture('red') },
              { ...FLOW, cover: await picture('lime') },
            ]),
          'red',
        ],
        [async () => library.write(cover, await picture('lime')), 'lime'],
        [async () => library.write(cover, await picture('blue')), 'blue'],
        [() => library.write(cover, '<html>Not found</html>'), 'red'],
        [() => library.remove(EBB.path), 'lime'],
        [() => library.add([FLOW]), null],
      ];
      for (const [change, colour] of steps) {
        await change();
        await library.scan();
        assert.equal(await coverColour(...(await library.albums())), colour);
      }
    });

    it('draws covers that were saved as BMP, TIFF or AVIF', async () => {
      const bitmap = bitPP =>
        encode({
          width: 9,
          height: 9,
          bitPP,
          data: Buffer.alloc(4 * 81, '\0\0\0\xff', 'latin1'),
        }).data;
      const red = sharp(await picture('red'));
      const covers = {
        'a.bmp': bitmap(24),
        'b.bmp': bitmap(32),
        'c.tiff': await red.clone().tiff({ compression: 'lzw' }).toBuffer(),
        'd.avif': await red.clone().avif().toBuffer(),
      };
      for (const [name, cover] of Object.entries(covers)) {
        await library.write(`beside ${name}/${name}`, cover);
        await library.add([
          { path: `beside ${name}/1.wav` },
          { path: `inside ${name}/1.wav`, cover },
        ]);
      }
      await library.scan();
      assert.deepEqual(
        await Promise.all((await library.list('albums')).map(coverColour)),
        Array(8).fill('red'),
      );
    });

    it('shows each loose song its own picture, and never a stranger’s', async () => {
      const [red, lime, blue] = await Promise.all(
        ['red', 'lime', 'blue'].map(picture),
      );
      const songs = [
        ['red', 'Saved/a', { artist: 'Ash', cover: red }],
        ['lime', 'Saved/b', { artist: 'Ash', cover: lime }],
        ['blue', 'Saved/c', { artist: 'Elm' }],
        [null, 'Saved/d', { artist: 'Fir' }],
        ['red', 'Oak/a', { artist: 'Oak', album: 'Singles', cover: red }],
        ['blue', 'Oak/b', { artist: 'Oak', album: 'Singles', cover: blue }],
        ['lime', 'Yew/Berry/01', {}],
        ['lime', 'Yew/Berry/02', { cover: lime }],
      ];
      await library.write('Saved/c.jpg', blue);
      await library.scan(
        songs.map(([, title, tags]) => ({
          path: `${title}.wav`,
          title,
          ...tags,
        })),
      );
      const tracks = await library.list('tracks');
      await library.scan([{ path: 'Saved/later.wav' }]);
      for (const [colour, title] of songs) {
        const track = tracks.find(each => each.title === title);
        assert.equal(await coverColour(track), colour, title);
      }
    });

    it('follows a lyrics file as it comes, changes and goes', async () => {
      await library.scan(TIDES);
      const file = 'Reed Signal/Tides/01 Ebb.lrc';
      const text = 'We’ll go down to the water in the light of the morning';
      const steps = [
        [() => library.write(file, text), [{ timeMs: null, text }]],
        [
          () => library.write(file, '[00:01]Out'),
          [{ timeMs: 1000, text: 'Out' }],
        ],
        [() => library.remove(file), []],
      ];
      for (const [change, lines] of steps) {
        await change();
        await library.scan();
        const { id, hasLyrics } = await library.track('Ebb');
        assert.equal(hasLyrics, lines.length > 0);
        assert.deepEqual(await library.get(`tracks/${id}/lyrics`), { lines });
      }
    });

    it('keeps one playlist for the owner as its file changes, moves and goes', async () => {
      await library.write('Evening.m3u', `${FLOW.path}\n${EBB.path}`);
      await library.scan([EBB]);
      const [first] = await library.playlists();
      assert.equal(first.ownerId, library.owner.user.id);
      assert.deepEqual(
        [first.trackTitles, first.unmatchedLines],
        [['Ebb'], [FLOW.path]],
      );

      const steps = [
        [() => library.add([FLOW]), ['Flow', 'Ebb'], 2],
        [() => library.write('Evening.m3u', FLOW.path), ['Flow'], 3],
        [() => library.move('Evening.m3u', 'Lists/Evening.m3u'), ['Flow'], 3],
        [() => library.move(FLOW.path, 'elsewhere/b.wav'), ['Flow'], 3],
      ];
      for (const [change, trackTitles, revision] of steps) {
        await change();
        await library.scan();
        assert.deepEqual(await library.playlists(), [
          { ...first, trackTitles, revision, unmatchedLines: [] },
        ]);
      }
      await library.remove('Lists');
      await library.scan();
      assert.deepEqual(await library.playlists(), []);
    });

    it('leaves a playlist alone once a person has edited or deleted it', async () => {
      const writeBoth = async content => {
        await library.write('Lists/Edited.m3u', content);
        await library.write('Lists/Deleted.m3u', content);
      };
      await writeBoth(EBB.path);
      await library.scan(TIDES);
      await library.server.db.run(
        sql`update playlists set edited = name = 'Edited', deleted = name = 'Deleted'`,
      );
      const before = await library.playlists();
      for (const change of [
        () => writeBoth(FLOW.path),
        () => library.move('Lists', 'Old lists'),
        () => library.remove('Old lists'),
      ]) {
        await change();
        await library.scan();
        assert.deepEqual(await library.playlists(), before);
      }
    });

    const playlistNames = async () =>
      (await library.playlists()).map(({ name }) => name);

    it('imports no playlist that only repeats the album it was ripped with', async () => {
      const whole = '01 Ebb.wav\n02 Flow.wav';
      for (const [name, content] of Object.entries({
        'Reed Signal/Tides/00-rs-tides.m3u': whole,
        'Reed Signal/Tides/Before tagging.m3u': 'Track01.wav\nTrack02.wav',
        'Reed Signal/Tides/Both.m3u': '01 Ebb.flac\n01 Ebb.mp3\n02 Flow.mp3',
        'Reed Signal/Tides.pls':
          '[playlist]\nFile1=Tides/01 Ebb.wav\nFile2=Tides/02 Flow.wav',
        'Lists/Reed Signal - Tides.m3u': `${EBB.path}\n${FLOW.path}`,
        'Box/CD2/Second.m3u8': '01.wav',
        'Radio.pls': '[playlist]\nFile1=http://radio.test/live.mp3',
        'Reed Signal/Tides/Again.m3u': `${whole}\n01 Ebb.wav`,
        'Reed Signal/Tides/Backwards.m3u': '02 Flow.wav\n01 Ebb.wav',
        'Reed Signal/Tides/Best.m3u': '01 Ebb.wav',
        'Lists/Sleep.m3u': `${EBB.path}\n${FLOW.path}`,
      })) {
        await library.write(name, content);
      }
      await library.scan([
        ...TIDES,
        { path: 'Box/CD1/01.wav' },
        { path: 'Box/CD2/01.wav' },
      ]);
      assert.deepEqual(await playlistNames(), [
        'Again',
        'Backwards',
        'Best',
        'Sleep',
      ]);
    });

    it('keeps such a playlist from 0.1.0 if it was edited or shared, also when it moves', async () => {
      await library.scan(TIDES);
      for (const name of ['Edited', 'Shared', 'Untouched']) {
        const path = `Reed Signal/Tides/${name}.m3u`;
        await library.write(path, '01 Ebb.wav\n02 Flow.wav');
        await library.server.db.run(sql`
          with imported as (
            insert into playlists (name, source_folder_id, source_path, edited, shared)
            select ${name}, min(folder_id), ${path}, ${name === 'Edited'}, ${name === 'Shared'} from tracks returning id)
          insert into playlist_entries (playlist_id, track_id, position)
          select imported.id, t.id, t.position from imported, tracks t`);
      }
      const ids = async () => (await library.playlists()).map(({ id }) => id);
      const kept = (await ids()).slice(0, 2);
      await library.scan();
      assert.deepEqual(await playlistNames(), ['Edited', 'Shared']);
      await library.server.db.run(sql`update playlists set shared = false`);
      await library.move('Reed Signal', 'Archive');
      await library.scan();
      assert.deepEqual(await ids(), kept);
    });

    it('reports lyrics and playlists that are too large, but not a long text', async () => {
      for (const name of ['a.lrc', 'b.txt', 'c.m3u']) {
        await library.write(name, 'Song.mp3\n'.repeat(PLAYLIST_TRACKS_MAX + 1));
      }
      await library.scan([EBB]);
      assert.deepEqual(await library.problems(), {
        'a.lrc': REASONS.hugeLyrics,
        'c.m3u': REASONS.hugePlaylist,
      });
    });

    it('imports no playlist from the demo folder, and no track from another folder', async () => {
      await writeMusic(library.demoDir, [FLOW]);
      await writeInto(library.demoDir, 'Demo.m3u', FLOW.path);
      await library.write('Mine.m3u', `../demo/${FLOW.path}`);
      await library.scan([EBB]);
      const playlists = await library.playlists();
      assert.deepEqual(
        playlists.map(({ name, trackTitles }) => [name, trackTitles]),
        [['Mine', []]],
      );
    });
  });
