import assert from 'node:assert/strict';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { albumOf } from '../scannedLibrary.js';

/** Each shelf has its own encoding of the album, and so its own sounds. */
const tidesOn = shelf =>
  albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']).map(track => ({
    ...track,
    path: `${shelf}/${track.title}.wav`,
  }));

export const describeReturningFiles = library =>
  describe('files that go and return', () => {
    const away = shelf => path.join(library.outsideDir, shelf);
    async function unmount(shelf) {
      await rename(library.file(shelf), away(shelf));
      await mkdir(library.file(shelf));
      await library.scan();
    }
    async function mount(shelf, at = shelf) {
      await rename(away(shelf), library.file(at));
      await library.scan();
    }
    async function like(storedPath) {
      const { id } = await library.server.db.row(
        sql`select id from tracks where path = ${storedPath}`,
      );
      await library.send('like', id);
      return id;
    }
    const liked = () =>
      library.server.db.rows(sql`
        select id, path from tracks join likes on track_id = id where liked and available`);

    it('take back their likes, and bring back a shared playlist as it was', async () => {
      await library.write('flac/Family.m3u', 'Flow.wav\nEbb.wav');
      await library.scan([...tidesOn('flac'), ...tidesOn('mp3')]);
      const id = await like('flac/Ebb.wav');
      const [playlist] = await library.list('playlists');
      await library.owner.patch(`/api/playlists/${playlist.id}`, {
        shared: true,
      });
      const member = await library.server.addUser();
      const shared = async () =>
        (await member.get('/api/playlists')).body.items;
      const before = await shared();
      assert.equal(before.length, 1);

      await unmount('flac');
      assert.equal((await liked())[0].path, 'mp3/Ebb.wav');
      await library.write('mp3/Family.m3u', 'Ebb.wav');
      await library.scan();
      assert.deepEqual(await shared(), []);

      await mount('flac');
      assert.deepEqual(await liked(), [{ id, path: 'flac/Ebb.wav' }]);
      assert.deepEqual(await shared(), before);
    });

    it('do so at another path, and from files that came only while they were away', async () => {
      await library.scan([...tidesOn('flac'), { path: 'Anchor.wav' }]);
      const id = await like('flac/Ebb.wav');
      const { albumId } = await library.track('Ebb');
      await unmount('flac');
      await library.scan(tidesOn('mp3'));
      assert.deepEqual(await liked(), [{ id, path: 'mp3/Ebb.wav' }]);
      await mount('flac', 'usb');
      assert.deepEqual(await liked(), [{ id, path: 'usb/Ebb.wav' }]);
      assert.equal((await library.get(`tracks/${id}`)).albumId, albumId);
    });

    it('are not confused with later copies of the file that replaced them', async () => {
      const [ebb] = tidesOn('inbox');
      const copy = shelf => ({
        ...ebb,
        path: `${shelf}/1.wav`,
        frequency: 301,
      });
      await library.scan([copy('inbox')]);
      const id = await like('inbox/1.wav');
      await library.scan([copy('filed')]);
      await library.remove('inbox');
      await library.scan();
      for (const later of [copy('car'), { ...copy('phone'), frequency: 555 }]) {
        await library.scan([later]);
        assert.deepEqual(await liked(), [{ id, path: 'filed/1.wav' }]);
      }
    });
  });
