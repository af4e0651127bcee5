import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { encodeMusic } from '../encodedMusic.js';

const TITLES = ['Ebb', 'Flow'];

export const describeFormatCopies = library =>
  describe('an album kept in several formats', needsFfmpeg, () => {
    const masters = () => path.join(library.root, 'masters');
    before(() =>
      encodeMusic(
        masters(),
        ['flac', 'mp3', 'opus'].flatMap(format =>
          TITLES.map((title, at) => ({
            path: `${format}/${title}.${format}`,
            options: { mp3: '-b:a 192k', opus: '-b:a 48k' }[format],
            tags: { title, artist: 'Reed', album: 'Tides', track: at + 1 },
          })),
        ),
      ),
    );

    const put = (format, folder) =>
      cp(path.join(masters(), format), library.file(folder), {
        recursive: true,
      });
    const brief = tracks =>
      tracks.map(({ title, codec }) => `${title}.${codec}`);
    const shelf = async () =>
      (await library.albums()).map(({ tracks }) => `${brief(tracks)}`).sort();

    for (const folders of [
      ['Tides', 'Tides', 'Tides'],
      ['Tides', 'Tides/mp3', 'Tides/Opus'],
      ['Tides [FLAC]', 'Reed - Tides (MP3 V0)', 'Tides [Opus]'],
      ['Lossless/Reed/Tides', 'Car/Reed/Tides', 'Phone/Reed/2019 - Tides'],
    ]) {
      it(`has each song once, in the best format left, in ${folders.join(' + ')}`, async () => {
        const [flac, mp3, opus] = folders;
        const drop = (format, folder) =>
          Promise.all(
            TITLES.map(title => library.remove(`${folder}/${title}.${format}`)),
          );
        await put('mp3', mp3);
        await library.write('Mix.m3u', `${mp3}/Flow.mp3`);
        await library.scan();
        const ids = [await library.ids(), await library.ids('albums')];
        await library.send('like', ids[0].Ebb);

        for (const [change, best] of [
          [() => put('flac', flac).then(() => put('opus', opus)), 'flac'],
          [() => drop('flac', flac), 'mp3'],
          [() => drop('mp3', mp3), 'opus'],
          [() => put('flac', flac), 'flac'],
        ]) {
          await change();
          await library.scan();
          assert.deepEqual(await shelf(), [`Ebb.${best},Flow.${best}`]);
          assert.deepEqual(
            [await library.ids(), await library.ids('albums')],
            ids,
          );
          assert.deepEqual(brief(await library.liked()), [`Ebb.${best}`]);
          assert.deepEqual((await library.playlists())[0].trackTitles, [
            'Flow',
          ]);
        }
      });
    }

    it('keeps what both copies had while they were albums of their own', async () => {
      await put('flac', 'Tides');
      await put('mp3', 'Tides (Vinyl)');
      await library.scan();
      assert.deepEqual(await shelf(), [
        'Ebb.flac,Flow.flac',
        'Ebb.mp3,Flow.mp3',
      ]);
      const [one, other] = await library.albums();
      const trackIds = [other.tracks[1].id, one.tracks[0].id];
      for (const id of trackIds) {
        await library.send('like', id);
      }
      await library.owner.post('/api/playlists', { name: 'Mine', trackIds });
      await library.owner.put(`/api/albums/${one.id}/like`);
      await library.owner.put(`/api/albums/${other.id}/rating`, { rating: 80 });

      await library.move('Tides (Vinyl)', 'Tides/MP3');
      await library.scan();
      assert.deepEqual(brief(await library.liked()).sort(), [
        'Ebb.flac',
        'Flow.flac',
      ]);
      assert.deepEqual((await library.playlists())[0].trackTitles, [
        'Flow',
        'Ebb',
      ]);
      assert.deepEqual(
        (await library.albums()).map(({ liked, rating }) => [liked, rating]),
        [[true, 80]],
      );
    });

    it('names an untagged copy by the tagged one, and takes no other cut for a copy', async () => {
      await put('mp3', 'rip');
      const tags = { title: 'Flow', artist: 'Reed', album: 'Tides', number: 2 };
      await library.scan([
        { path: 'rip/Ebb.wav', seconds: 2 },
        { path: 'rip/Flow.wav', seconds: 9, ...tags },
      ]);
      assert.deepEqual(await shelf(), ['Ebb.pcm,Flow.mp3,Flow.pcm']);
      const [{ trackCount, spareCount }] =
        await library.list('library/folders');
      assert.deepEqual([trackCount, spareCount], [3, 1]);
    });
  });
