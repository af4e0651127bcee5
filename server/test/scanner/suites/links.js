import assert from 'node:assert/strict';
import { rename, symlink } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { REASONS } from '../../../src/scanner/reasons.js';
import { writeInto, writeMusic } from '../../support/music.js';
import { albumOf, picture, titlesOf } from '../scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb']);
const HEDGES = albumOf('Copper Finch', 'Hedges', ['Thorn']);

export const describeLinks = library =>
  describe('links in a music folder', () => {
    const outside = name => path.join(library.outsideDir, name);
    const link = (name, target) => symlink(target, library.file(name));

    it('lead to music on other disks, and to each track only once', async () => {
      await library.add(TIDES);
      await writeMusic(library.outsideDir, [...HEDGES, { path: 'Single.wav' }]);
      await writeInto(
        outside('Copper Finch/Hedges'),
        '01 Thorn.lrc',
        'Mind it',
      );
      await link('disk', outside('Copper Finch'));
      await link('disk again', outside('Copper Finch/Hedges'));
      await link('Single.wav', outside('Single.wav'));
      await link('Favourite album', 'Reed Signal/Tides');
      await link('Favourite.wav', TIDES[0].path);
      await library.scan();
      const tracks = await library.list('tracks');
      assert.deepEqual(titlesOf(tracks), ['Ebb', 'Single', 'Thorn']);
      const { lines } = await library.get(`tracks/${tracks[2].id}/lyrics`);
      assert.equal(lines[0].text, 'Mind it');
      assert.deepEqual(await library.problems(), {});
    });

    it('never lead to private files or to another music folder', async () => {
      await library.add([{ path: 'Song.wav' }]);
      await library.write('.env', 'a secret');
      await writeMusic(library.extraDir, HEDGES);
      await writeInto(library.outsideDir, 'diary.txt', 'a secret');
      await writeInto(library.outsideDir, 'photo.jpg', await picture('red'));
      const links = {
        'Song.lrc': outside('diary.txt'),
        'Song.txt': '.env',
        'cover.jpg': outside('photo.jpg'),
        'diary.m3u': outside('diary.txt'),
        'diary.mp3': outside('diary.txt'),
        theirs: library.extraDir,
        'theirs.wav': path.join(library.extraDir, HEDGES[0].path),
      };
      for (const [name, target] of Object.entries(links)) {
        await link(name, target);
      }
      await library.scan();
      const member = await library.server.addUser();
      const [song, ...others] = (await member.get('/api/tracks')).body.items;
      assert.deepEqual(
        [song.hasLyrics, song.artworkUrl, others],
        [false, null, []],
      );
      assert.deepEqual(
        Object.entries(await library.problems()),
        Object.keys(links).map(name => [name, REASONS.foreignLink]),
      );
    });

    it('give nothing away when planted after the scan', async () => {
      await library.write('Song.lrc', 'The real words');
      await library.scan([{ path: 'Song.wav' }]);
      const { Song } = await library.ids();
      await writeInto(library.outsideDir, 'diary.txt', 'a secret');
      for (const [name, route] of [
        ['Song.lrc', 'lyrics'],
        ['Song.wav', 'stream'],
      ]) {
        await library.remove(name);
        await link(name, outside('diary.txt'));
        const answer = await library.get(`tracks/${Song}/${route}`);
        assert.ok(answer.error?.code || answer.lines.length === 0);
      }
    });

    it("give away no other folder's music, words or cover when planted after the scan", async () => {
      for (const dir of [library.demoDir, library.musicDir]) {
        await writeMusic(dir, [{ path: 'Album/Song.wav' }]);
        await writeInto(dir, 'Album/Song.lrc', 'The words');
        await writeInto(dir, 'Album/cover.jpg', await picture('red'));
      }
      await library.scan();
      const guest = await library.server.addUser('guest');
      const [{ id, artworkUrl }] = (await guest.get('/api/tracks')).body.items;
      await rename(path.join(library.demoDir, 'Album'), outside('Album'));
      await symlink(library.file('Album'), path.join(library.demoDir, 'Album'));
      assert.equal((await guest.get(`/api/tracks/${id}/stream`)).status, 404);
      assert.equal((await guest.get(artworkUrl)).status, 404);
      const lyrics = await guest.get(`/api/tracks/${id}/lyrics`);
      assert.deepEqual(lyrics.body.lines, []);
    });

    it('leave a disk to the folder that linked to it first, also after it was away', async () => {
      await writeMusic(outside('disk'), HEDGES);
      await writeMusic(library.extraDir, [{ path: 'Theirs.wav' }]);
      await symlink(outside('disk'), path.join(library.extraDir, 'disk'));
      await symlink(outside('disk'), path.join(library.demoDir, 'public'));
      await link('by way of theirs', path.join(library.extraDir, 'disk'));
      await library.scan(TIDES);
      await rename(outside('disk'), outside('away'));
      await library.scan();
      await rename(outside('away'), outside('disk'));
      await link('all', library.outsideDir);
      await link('part', outside('disk/Copper Finch'));
      await link('one.wav', outside(`disk/${HEDGES[0].path}`));
      await library.scan();
      const titlesFor = async role => {
        const user = await library.server.addUser(role);
        return titlesOf((await user.get('/api/tracks')).body.items);
      };
      assert.deepEqual(await titlesFor('member'), ['Ebb']);
      assert.deepEqual(await titlesFor('guest'), []);
      assert.ok(await library.track('Thorn'));
      assert.equal((await library.problems()).part, REASONS.foreignLink);
    });
  });
