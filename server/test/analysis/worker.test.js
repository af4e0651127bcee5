import assert from 'node:assert/strict';
import { cp, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { writeMusic } from '../support/music.js';
import { spawnServer } from '../support/serverProcess.js';
import { waitFor } from '../support/waitFor.js';
import { albumOf, startWithMusic, temporaryFolder } from './analysisServer.js';

const script = fileURLToPath(new URL('../../src/worker.js', import.meta.url));

function startWorker(t, { server }, variables) {
  const worker = spawnServer({ ...server.variables, ...variables }, { script });
  t.after(() => worker.stop('SIGKILL'));
  return worker;
}

async function mountElsewhere(t, folder) {
  const copy = await temporaryFolder(t);
  await cp(folder, copy, { recursive: true });
  return copy;
}

test(
  'a worker finds each folder at its own path, and leaves alone one that it lacks',
  needsFfmpeg,
  async t => {
    const extras = [await temporaryFolder(t), await temporaryFolder(t)];
    await writeMusic(extras[0], albumOf('X', 1));
    await writeMusic(extras[1], albumOf('Y', 1));
    const library = await startWithMusic(t, albumOf('A', 1), {
      EXTRA_MUSIC_DIRS: extras.join(path.delimiter),
    });
    const mounts = await Promise.all(
      extras.map(extra => mountElsewhere(t, extra)),
    );
    const worker = startWorker(t, library, {
      MUSIC_DIR: await temporaryFolder(t),
      EXTRA_MUSIC_DIRS: mounts.reverse().join(path.delimiter),
    });

    await worker.printed(/finished a batch of 2/);
    assert.match(worker.output(), /cannot find the music.*MUSIC_DIR/);
    assert.ok((await library.rowOf('X1')).features);
    assert.ok((await library.rowOf('Y1')).features);
    assert.equal(await library.rowOf('A1'), undefined);
    assert.equal(await worker.stop(), 0);
  },
);

test(
  'the jobs of a killed worker are taken up at the next start',
  needsFfmpeg,
  async t => {
    const library = await startWithMusic(t, albumOf('A', 2));
    await library.ffmpeg.hold(true);
    const worker = startWorker(t, library);
    await waitFor(async () => (await library.ffmpeg.names()).length > 0);
    await worker.stop('SIGKILL');
    await library.ffmpeg.hold(false);

    await library.startAnalysis();
    await library.analysed();
    assert.ok((await library.rowOf('A1')).features);
    assert.ok((await library.rowOf('A2')).features);
  },
);

test(
  'failing files hold nothing up, and only lasting damage is final',
  needsFfmpeg,
  async t => {
    const tracks = albumOf('A', 5);
    const library = await startWithMusic(t, tracks);
    const mount = await mountElsewhere(t, library.musicDir);
    const [, damaged, missing, cutOff, returning] = tracks.map(track =>
      path.join(mount, track.path),
    );
    await writeFile(damaged, 'not music');
    await Promise.all([rm(missing), rm(returning), truncate(cutOff, 200)]);

    async function outcomesOfBatch(size) {
      const worker = startWorker(t, library, { MUSIC_DIR: mount });
      await worker.printed(new RegExp(`finished a batch of ${size}`));
      await worker.stop();
      const rows = await Promise.all(
        tracks.map(({ title }) => library.rowOf(title)),
      );
      return rows.map(
        row =>
          `${row.failure ? 'failed' : 'measured'}${row.retry_at ? ' for now' : ''}`,
      );
    }

    assert.deepEqual(await outcomesOfBatch(5), [
      'measured',
      'failed for now',
      'failed for now',
      'measured for now',
      'failed for now',
    ]);
    await writeMusic(mount, tracks.slice(3));
    await library.server.db.run(sql`
    update track_analysis set retry_at = now() where retry_at is not null`);
    assert.deepEqual(await outcomesOfBatch(4), [
      'measured',
      'failed',
      'failed for now',
      'measured',
      'measured',
    ]);
    assert.equal((await library.rowOf('A4')).frame_count, '8000');
  },
);

test('a worker that cannot work says what it lacks', async () => {
  const DATABASE_URL = 'postgres://127.0.0.1:0/unused';
  const lacks = [
    [{}, /MUSIC_DIR is not set/],
    [{ MUSIC_DIR: '.', FFMPEG_PATH: './none' }, /needs ffmpeg.*FFMPEG_PATH/],
  ];
  for (const [variables, message] of lacks) {
    const worker = spawnServer({ DATABASE_URL, ...variables }, { script });
    assert.equal(await worker.exited, 1);
    assert.match(worker.output(), message);
  }
});
