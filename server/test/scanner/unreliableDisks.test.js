import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, open, readFile, rename, symlink } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { REASONS } from '../../src/scanner/reasons.js';
import { scanned, writeMusic } from '../support/music.js';
import {
  albumOf,
  removeDir,
  setUpLibrary,
  titlesOf,
} from './scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']);
const HEDGES = albumOf('Copper Finch', 'Hedges', ['Thorn']);

describe('unreliable disks', () => {
  const library = setUpLibrary();
  const mainFolder = async () => (await library.list('library/folders'))[0];

  it('removes nothing while the share is unmounted, and warns the owner', async () => {
    await library.write('Evening.m3u', TIDES[1].path);
    await library.scan(TIDES);
    const state = async () => [await library.ids(), await library.playlists()];
    const before = await state();
    const away = path.join(library.outsideDir, 'away');

    await rename(library.musicDir, away);
    const absences = [
      [() => {}, /not found/],
      [() => mkdir(library.musicDir), /no music/],
      [() => library.write('empty/left over.m3u', 'a.mp3'), /no music/],
    ];
    for (const [arrange, warning] of absences) {
      await arrange();
      await library.scan();
      assert.deepEqual(await state(), before);
      const folder = await mainFolder();
      assert.equal(folder.unavailable, true);
      assert.match(folder.unavailableReason, warning);
    }

    await removeDir(library.musicDir);
    await rename(away, library.musicDir);
    await library.scan();
    assert.deepEqual(await state(), before);
    const { name, kind, trackCount, unavailable } = await mainFolder();
    assert.deepEqual(
      [name, kind, trackCount, unavailable],
      ['music', 'main', 2, false],
    );
  });

  it('takes a folder that never had music for empty, not for unavailable', async () => {
    await library.scan();
    assert.equal((await mainFolder()).unavailable, false);
  });

  it('hides only the tracks of a folder that it cannot read, until it can', async () => {
    await library.write('Copper Finch/Walk.m3u', 'Hedges/01 Thorn.wav');
    await library.scan([...TIDES, ...HEDGES]);
    const { Thorn } = await library.ids();
    const playlists = await library.playlists();
    await library.send('like', Thorn);

    // A link to itself cannot be read even by root.
    const away = path.join(library.outsideDir, 'away');
    await rename(library.file('Copper Finch'), away);
    await symlink('Copper Finch', library.file('Copper Finch'));
    await library.scan([{ ...HEDGES[0], path: 'a copy.wav' }]);
    assert.deepEqual(Object.keys(await library.problems()), ['Copper Finch']);
    assert.deepEqual(await library.liked(), []);
    assert.equal((await library.get('tracks')).total, 3);

    await library.remove('Copper Finch');
    await rename(away, library.file('Copper Finch'));
    await library.scan();
    assert.equal((await library.liked())[0].id, Thorn);
    assert.deepEqual(await library.playlists(), playlists);
    assert.deepEqual(await library.problems(), {});
  });

  it('reads a file again as it is copied in', async () => {
    await writeMusic(library.outsideDir, [
      { ...TIDES[0], path: 'whole.wav', seconds: 20 },
    ]);
    const whole = await readFile(path.join(library.outsideDir, 'whole.wav'));
    const copyUpTo = async bytes => {
      await library.write('arriving.wav', whole.subarray(0, bytes));
      await library.scan();
    };
    await copyUpTo(30);
    assert.equal((await library.problems())['arriving.wav'], REASONS.noAudio);
    await copyUpTo(16_044);
    const partial = await library.track('arriving');
    assert.equal(partial.durationMs, 1000);
    await copyUpTo(whole.length);
    const { id, durationMs } = await library.track('Ebb');
    assert.deepEqual([id, durationMs], [partial.id, 20_000]);
    assert.deepEqual(await library.problems(), {});
  });

  it('finishes in spite of loops, pipes and dead links, and names each, page by page', async () => {
    await library.add(TIDES);
    await symlink('..', library.file('Reed Signal/Tides/up'));
    await symlink('nowhere', library.file('gone.mp3'));
    execFileSync('mkfifo', [library.file('pipe.mp3')]);
    await library.scan();
    assert.deepEqual(titlesOf(await library.list('tracks')), ['Ebb', 'Flow']);
    assert.deepEqual(await library.problems(), {
      'Reed Signal/Tides/up': REASONS.loop,
      'gone.mp3': REASONS.brokenLink,
      'pipe.mp3': REASONS.notAFile,
    });
    const { nextCursor, total } = await library.get('library/problems?limit=2');
    const last = await library.get(`library/problems?cursor=${nextCursor}`);
    assert.deepEqual(
      [total, last.items[0].path, last.nextCursor],
      [3, 'pipe.mp3', null],
    );
    const refusal = await library.get('library/problems?cursor=nonsense');
    assert.equal(refusal.error.code, 'bad_request');
  });

  it('names audio in a format that it does not play', async () => {
    await library.write('Book.aax', 'x');
    await library.scan(HEDGES);
    assert.deepEqual(await library.problems(), {
      'Book.aax': REASONS.unplayable,
    });
  });

  it('gives up on a read that never returns, and reads the files around it', async () => {
    await library.write('cover.gif', 'GIF89a');
    execFileSync('mkfifo', [library.file('hangs.gif')]);
    const workers = createWorkers({ stallMs: 2000 });
    const readings = await workers.map('readFile', {
      folder: { realRoot: library.musicDir },
      items: ['cover.gif', 'hangs.gif', 'cover.gif'].map(name => ({
        path: name,
        kind: 'image',
        size: 6,
      })),
      whenStalled: item => `${item.path} stalled`,
    });
    await (await open(library.file('hangs.gif'), 'r+')).close();
    await workers.close();
    const cover = { isPicture: true };
    assert.deepEqual(readings, [cover, 'hangs.gif stalled', cover]);
  });

  it('keeps every id when the music folders get new paths', async () => {
    await writeMusic(library.extraDir, HEDGES);
    await library.scan(TIDES);
    const before = await library.ids();
    const [main, extra] = ['main', 'more'].map(name =>
      path.join(library.outsideDir, name),
    );
    await rename(library.musicDir, main);
    await rename(library.extraDir, extra);
    await library.server.restart({ MUSIC_DIR: main, EXTRA_MUSIC_DIRS: extra });
    await scanned(library.server);
    library.owner = await library.server.addUser('owner', {
      folderIds: (await library.list('library/folders')).map(({ id }) => id),
    });
    assert.deepEqual(await library.ids(), before);
  });
});
