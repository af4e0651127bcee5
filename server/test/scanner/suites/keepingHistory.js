import assert from 'node:assert/strict';
import { cp, rename, utimes } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { writeMusic } from '../../support/music.js';
import { encodeMusic, ffmpeg, tagOptions } from '../encodedMusic.js';
import { albumOf, titlesOf } from '../scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']).map(
  (track, index) => ({ ...track, frequency: 301 + 110 * index }),
);
const [EBB, FLOW] = TIDES;
const HEDGES = albumOf('Copper Finch', 'Hedges', ['Thorn']);

export const describeKeepingHistory = library =>
  describe('a track keeps its history', () => {
    /** All that must outlast a move: ids, the dates behind "recently added", and the key of the analysis. */
    const identities = () =>
      library.server.db.rows(sql`
      select t.id, t.added_at, t.audio_key, t.album_id, al.added_at as album_added_at
      from tracks t join albums al on al.id = album_id where t.available order by t.id`);

    it('when its file is renamed, its folder is, or it goes to another music folder', async () => {
      await library.scan([...TIDES, ...HEDGES]);
      const before = await identities();
      const moves = [
        () => library.move(EBB.path, 'Reed Signal/Tides/first.wav'),
        () => library.move('Reed Signal', 'Archive/R/Reed Signal'),
        () => rename(library.file('Archive'), path.join(library.extraDir, 'A')),
      ];
      for (const move of moves) {
        await move();
        await library.scan();
        assert.deepEqual(await identities(), before);
      }
    });

    it('when it is moved and retagged at once, and the emptied album and artist go', async () => {
      await library.scan([...TIDES, ...HEDGES]);
      const { Ebb, Flow } = await library.ids();
      await library.remove('Reed Signal');
      const renamed = albumOf('Copper Finch', 'Hedges', [
        'Thorn',
        'Low',
        'High',
      ]);
      await library.scan([
        { ...renamed[1], frequency: EBB.frequency },
        { ...renamed[2], frequency: FLOW.frequency },
      ]);
      const { Low, High } = await library.ids();
      assert.deepEqual([Low, High], [Ebb, Flow]);
      assert.deepEqual(titlesOf(await library.list('albums')), ['Hedges']);
      assert.equal((await library.get('artists')).total, 1);
    });

    it(
      'in every format, when retagging rewrites the whole file',
      needsFfmpeg,
      async () => {
        const formats = [
          'mp3',
          'flac',
          'm4a',
          'ogg',
          'opus',
          'aiff',
          'wv',
          'wma',
        ];
        await encodeMusic(
          library.musicDir,
          formats.map(format => ({
            path: `old/a.${format}`,
            tags: { title: format, album: 'Old' },
          })),
        );
        await library.scan();
        const before = await identities();
        await ffmpeg(
          formats.map(format => ['-i', library.file(`old/a.${format}`)]),
          formats.flatMap((format, index) => [
            ['-map', `${index}`, '-c', 'copy', '-map_metadata', '-1'],
            tagOptions({
              title: index,
              album: 'New',
              comment: 'x'.repeat(9000),
            }),
            library.file(`b.${format}`),
          ]),
        );
        await library.remove('old');
        await library.scan();
        assert.deepEqual(await identities(), before);
        assert.deepEqual(titlesOf(await library.list('albums')), ['New']);
      },
    );

    it('when two files swap names', async () => {
      await library.scan(TIDES);
      const before = await library.ids();
      await library.scan([
        { ...EBB, path: FLOW.path },
        { ...FLOW, path: EBB.path },
      ]);
      assert.deepEqual(await library.ids(), before);
    });

    it('but gives none of it to another song that takes its path', async () => {
      await library.scan(TIDES);
      const { Ebb } = await library.ids();
      await library.scan([{ ...HEDGES[0], path: EBB.path, seconds: 9 }]);
      assert.notEqual((await library.ids()).Thorn, Ebb);
      await library.scan([{ ...EBB, path: 'back again.wav' }]);
      assert.equal((await library.ids()).Ebb, Ebb);
    });

    it('nor to one of the same length, even where it had no album tag', async () => {
      await library.scan([EBB, { ...FLOW, album: undefined }]);
      const before = Object.values(await library.ids());
      const others = albumOf('Copper Finch', 'Hedges', ['Thorn', 'Sloe']);
      await library.scan(
        others.map((other, at) => ({ ...other, path: TIDES[at].path })),
      );
      const after = Object.values(await library.ids());
      assert.equal(new Set([...before, ...after]).size, 4);
    });

    const inbox = { path: 'Inbox/01.wav' };
    const intro = { ...inbox, title: 'Intro', artist: 'Ash', album: 'First' };
    const strangers = {
      'has the same title': [intro, { artist: 'Birch', album: 'Second' }],
      'has the same artist and album': [intro, { title: 'Outro' }],
      'has tags, where it had none': [
        { ...inbox, seconds: 9 },
        { ...intro, seconds: 1 },
      ],
      'is longer, where neither has tags': [inbox, { seconds: 9 }],
    };
    for (const [how, [first, changes]] of Object.entries(strangers)) {
      it(`nor to one that ${how}`, async () => {
        await library.add([first]);
        await utimes(library.file(inbox.path), 1e9, 1e9);
        await library.scan();
        const [before] = await library.list('tracks');
        await library.scan([{ ...first, ...changes, frequency: 150 }]);
        const [after] = await library.list('tracks');
        assert.notEqual(after.id, before.id);
      });
    }

    it('when another rip takes its path, and one of the two has no tags', async () => {
      await library.scan([{ ...EBB, title: 'Low' }, { path: FLOW.path }]);
      const before = await library.ids();
      await library.scan([{ path: EBB.path }, { ...FLOW, title: 'Flood' }]);
      assert.deepEqual(await library.ids(), {
        Ebb: before.Low,
        Flood: before.Flow,
      });
    });

    for (const [order, scansBetween] of [
      ['at once', false],
      ['after both were there for a while', true],
    ]) {
      it(`when a FLAC replaces its MP3 ${order}`, needsFfmpeg, async () => {
        const tags = {
          title: 'Ebb',
          artist: 'Reed Signal',
          album: 'Tides',
          track: 1,
        };
        await encodeMusic(library.root, [
          { path: 'music/lossy/01.mp3', tags },
          { path: 'outside/new/Ebb.flac', tags },
        ]);
        await library.write('Evening.m3u', 'lossy/01.mp3');
        await library.scan();
        const [before] = await identities();
        await library.send('like', before.id);

        await rename(path.join(library.outsideDir, 'new'), library.file('new'));
        if (scansBetween) {
          await library.scan();
        }
        await library.send('finish', (await identities()).at(-1).id);
        await library.remove('lossy');
        await library.scan();

        const [after, ...others] = await identities();
        assert.deepEqual(others, []);
        assert.deepEqual(after.album_added_at, before.album_added_at);
        assert.notEqual(after.audio_key, before.audio_key);
        const [liked] = await library.liked();
        assert.deepEqual([liked.id, liked.codec], [before.id, 'flac']);
        const events = await library.list('events');
        assert.deepEqual(
          events.map(({ trackId }) => trackId),
          [before.id, before.id],
        );
        assert.deepEqual((await library.playlists())[0].trackTitles, ['Ebb']);
      });
    }

    it('when it is copied, even as its own folder changes', async () => {
      await library.scan(TIDES);
      const before = await identities();
      await cp(library.file('Reed Signal/Tides'), library.file('A copy'), {
        recursive: true,
      });
      await library.write('Reed Signal/Tides/01 Ebb.lrc', 'Out it goes');
      await library.scan();
      assert.deepEqual((await identities()).slice(0, 2), before);
      assert.ok((await library.get(`tracks/${before[0].id}`)).hasLyrics);
      const albums = await library.albums();
      assert.deepEqual(
        albums.map(({ tracks }) => titlesOf(tracks)),
        [
          ['Ebb', 'Flow'],
          ['Ebb', 'Flow'],
        ],
      );
    });

    it('when a tagger files a copy, and the original is only later deleted', async () => {
      await library.scan([{ path: 'inbox/rip.wav', frequency: EBB.frequency }]);
      const { rip } = await library.ids();
      await library.scan([EBB]);
      await library.owner.post('/api/wave/keep-outs', {
        kind: 'track',
        target: (await library.ids()).Ebb,
      });
      await library.remove('inbox');
      await library.scan();
      assert.deepEqual(await library.ids(), { Ebb: rip });
      const keepOuts = await library.server.db.rows(
        sql`select target from wave_keep_outs`,
      );
      assert.deepEqual(
        keepOuts.map(({ target }) => target),
        [rip],
      );
    });

    it('while its file is deleted, beside the same song on another album', async () => {
      await library.scan([
        ...TIDES,
        { ...EBB, path: 'Best/01.wav', album: 'Best' },
      ]);
      const before = await identities();
      const { id } = (await library.albums()).at(-1).tracks[0];
      await library.send('like', id);
      await library.remove(EBB.path);
      await library.scan();
      assert.deepEqual(await library.liked(), []);
      assert.equal((await library.owner.get(`/api/tracks/${id}`)).status, 404);

      await library.scan([EBB]);
      assert.deepEqual(await identities(), before);
      assert.equal((await library.liked())[0].albumTitle, 'Tides');
    });

    it('when another rip with slightly other tags replaces it', async () => {
      await library.scan([{ ...EBB, title: 'Dont Ebb' }, ...HEDGES]);
      const { id } = await library.track('Dont Ebb');
      await library.remove(EBB.path);
      const title = 'Don’t Ebb (2011 Remaster)';
      await library.scan([
        {
          path: 'new/1.wav',
          title,
          artist: 'Reed Signal feat. Ash',
          album: 'Tides (Deluxe)',
          number: 1,
        },
      ]);
      assert.equal((await library.track(title)).id, id);
    });

    it('when a scan falls between its copy to another music folder and its deletion', async () => {
      await library.scan([EBB, ...HEDGES]);
      const before = await library.ids();
      await writeMusic(library.extraDir, [EBB]);
      await library.scan();
      await library.remove(EBB.path);
      await library.scan();
      assert.deepEqual(await library.ids(), before);
    });

    it('in its own music folder, whatever happens to the same song in another', async () => {
      const owners = () =>
        library.server.db.rows(
          sql`select id, folder_id from tracks order by id`,
        );
      await writeMusic(library.extraDir, [EBB]);
      await library.scan();
      await library.scan(TIDES);
      const before = await owners();
      await library.move('Reed Signal', 'R');
      await rename(
        path.join(library.extraDir, 'Reed Signal'),
        path.join(library.extraDir, 'R'),
      );
      await library.remove('R/Tides/02 Flow.wav');
      await library.scan();
      assert.deepEqual(await owners(), before);

      await writeMusic(library.extraDir, [{ ...FLOW, frequency: 777 }]);
      await library.scan();
      assert.deepEqual((await owners()).slice(0, -1), before);
    });

    it('but never takes it into the demo folder', async () => {
      await library.scan([...TIDES, ...HEDGES]);
      const { Thorn } = await library.ids();
      await rename(
        library.file('Copper Finch'),
        path.join(library.demoDir, 'C'),
      );
      await library.scan();
      const guest = await library.server.addUser('guest');
      const [track] = (await guest.get('/api/tracks')).body.items;
      assert.equal(track.title, 'Thorn');
      assert.notEqual(track.id, Thorn);
    });
  });
