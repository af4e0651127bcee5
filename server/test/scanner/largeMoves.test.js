import assert from 'node:assert/strict';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import times from 'lodash/times.js';
import sql from 'sql-template-tag';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { writeMusic } from '../support/music.js';
import { openDirectScan } from './directScan.js';
import { makeScratchDir, removeDir } from './scannedLibrary.js';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

// Texts make a directory large without making it slow to read.
const TEXTS_PER_DIRECTORY = 150;
// Each song is there twice, byte for byte.
const TRACKS = times(20, at => ({
  path: `Shelf ${99 - at}/1.wav`,
  title: `Song ${at % 10}`,
  artist: 'Ash',
  album: `Album ${at % 10}`,
  frequency: 211 + 37 * (at % 10),
  seconds: 0.1,
}));

it('keeps every id through a large move, and little of the move in memory', async test => {
  const musicDir = await makeScratchDir();
  const workers = createWorkers();
  test.after(() => Promise.all([workers.close(), removeDir(musicDir)]));
  const { db, scan } = await openDirectScan(test, musicDir);
  const onDisk = (...steps) => path.join(musicDir, ...steps);
  const shelves = TRACKS.map(track => path.dirname(track.path));
  const places = () => db.rows(sql`select id, path from tracks order by id`);
  const within = (folder, items) =>
    items.map(item => ({ ...item, path: `${folder}/${item.path}` }));

  for (const tracks of [TRACKS.slice(0, 10), TRACKS.slice(10)]) {
    await writeMusic(musicDir, tracks);
    await scan(workers);
  }
  const before = await places();
  mkdirSync(onDisk('Music'));
  for (const shelf of shelves) {
    times(TEXTS_PER_DIRECTORY, n =>
      writeFileSync(onDisk(shelf, `${n}.txt`), ''),
    );
    renameSync(onDisk(shelf), onDisk('Music', shelf));
  }
  const listed = [];
  let heldCount;
  await scan({
    async map(task, job) {
      const results = await workers.map(task, job);
      const files = results.flatMap(result => result.files ?? []);
      listed.push(...files.map(file => new WeakRef(file)));
      if (task === 'readFile' && heldCount === undefined) {
        collectGarbage();
        heldCount = listed.filter(file => file.deref()).length;
      }
      return results;
    },
  });
  assert.deepEqual(await places(), within('Music', before));
  assert.ok(heldCount < listed.length / 3, `${heldCount} files were held`);

  renameSync(onDisk('Music'), onDisk('Tidy'));
  const retagged = TRACKS.map(track => ({ ...track, album: track.path }));
  await writeMusic(musicDir, within('Tidy', retagged));
  await scan(workers);
  assert.deepEqual(
    await db.rows(sql`select id from tracks where available order by id`),
    before.map(({ id }) => ({ id })),
  );
  assert.equal(await db.run(sql`select from scan_spool`), 0);
});
