import assert from 'node:assert/strict';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import once from 'lodash/once.js';
import times from 'lodash/times.js';
import sql from 'sql-template-tag';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { writeMusic } from '../support/music.js';
import { waitFor } from '../support/waitFor.js';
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

async function openLibrary(test) {
  const musicDir = await makeScratchDir();
  const workers = createWorkers();
  test.after(() => Promise.all([workers.close(), removeDir(musicDir)]));
  const { db, scan } = await openDirectScan(test, musicDir);
  const onDisk = (...steps) => path.join(musicDir, ...steps);
  const addTexts = (directory, count) =>
    times(count, n => writeFileSync(onDisk(directory, `${n}.txt`), ''));

  /** Scans, and reads no file before all `fileCount` are listed and most of them are let go. */
  function scanHoldingLittle(fileCount) {
    const listed = [];
    function holdsLittle() {
      collectGarbage();
      return listed.filter(file => file.deref()).length < fileCount / 2;
    }
    const whenLetGo = once(() =>
      waitFor(() => listed.length === fileCount && holdsLittle()),
    );
    return scan({
      async map(task, job) {
        if (task === 'readFile') {
          await whenLetGo();
        }
        const results = await workers.map(task, job);
        const files = results.flatMap(result => result.files ?? []);
        listed.push(...files.map(file => new WeakRef(file)));
        return results;
      },
    });
  }
  return {
    musicDir,
    db,
    onDisk,
    addTexts,
    scan: () => scan(workers),
    scanHoldingLittle,
  };
}

it('keeps little in memory of what a first scan has yet to read', async test => {
  const { musicDir, db, addTexts, scanHoldingLittle } = await openLibrary(test);
  const shelves = times(160, String);
  await writeMusic(
    musicDir,
    shelves.map(album => ({ path: `${album}/1.wav`, album, seconds: 0.1 })),
  );
  shelves.forEach(shelf => addTexts(shelf, 24));
  await scanHoldingLittle(shelves.length * 25);
  assert.equal(
    await db.run(sql`select from tracks where available`),
    shelves.length,
  );
});

it('keeps every id through a large move, and little of the move in memory', async test => {
  const { musicDir, db, onDisk, addTexts, scan, scanHoldingLittle } =
    await openLibrary(test);
  const shelves = TRACKS.map(track => path.dirname(track.path));
  const places = () => db.rows(sql`select id, path from tracks order by id`);
  const within = (folder, items) =>
    items.map(item => ({ ...item, path: `${folder}/${item.path}` }));

  for (const tracks of [TRACKS.slice(0, 10), TRACKS.slice(10)]) {
    await writeMusic(musicDir, tracks);
    await scan();
  }
  const before = await places();
  mkdirSync(onDisk('Music'));
  for (const shelf of shelves) {
    addTexts(shelf, TEXTS_PER_DIRECTORY);
    renameSync(onDisk(shelf), onDisk('Music', shelf));
  }
  await scanHoldingLittle(shelves.length * (TEXTS_PER_DIRECTORY + 1));
  assert.deepEqual(await places(), within('Music', before));

  renameSync(onDisk('Music'), onDisk('Tidy'));
  const retagged = TRACKS.map(track => ({ ...track, album: track.path }));
  await writeMusic(musicDir, within('Tidy', retagged));
  await scan();
  assert.deepEqual(
    await db.rows(sql`select id from tracks where available order by id`),
    before.map(({ id }) => ({ id })),
  );
  assert.equal(await db.run(sql`select from scan_spool`), 0);
});
