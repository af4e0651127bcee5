import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { closeSync, constants, openSync, statSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';
import times from 'lodash/times.js';
import { createFileReader } from '../../src/scanner/read/fileReader.js';
import { createReadAhead } from '../../src/scanner/read/readAhead.js';
import { writeMusic } from '../support/music.js';
import { albumOf, makeScratchDir, removeDir } from './scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow', 'Neap', 'Slack']);

describe('reading ahead on a slow disk', () => {
  let folder;
  const onDisk = name => path.join(folder.realRoot, name);
  const itemsOf = tracks =>
    tracks.map(({ path: name }) => ({
      path: name,
      kind: 'audio',
      size: statSync(onDisk(name)).size,
    }));
  beforeEach(async () => {
    folder = { realRoot: await makeScratchDir() };
    await writeMusic(folder.realRoot, TIDES);
  });
  afterEach(() => removeDir(folder.realRoot));

  function afterWaits(waitsMs, items, freeFetches) {
    const whileSilent = answer => answer;
    const ahead = createReadAhead({ items, folder, freeFetches, whileSilent });
    waitsMs.forEach(ms => ahead.noteWait({}, ms));
    return ahead;
  }
  const onSlowDisk = (...job) =>
    afterWaits(
      times(20, () => 4),
      ...job,
    );

  async function readAll(items, readAhead) {
    const read = createFileReader(readAhead);
    const readings = [];
    for (const item of items) {
      readings.push(await read(item, folder));
    }
    return readings;
  }

  it('fetches nothing from a disk that is only held up now and then', () => {
    const items = itemsOf(TIDES);
    const waitsMs = times(60, turn => (turn % 3 ? 50 : 0.02));
    const readAhead = afterWaits(waitsMs, items, Int32Array.of(16));
    assert.deepEqual(items.filter(readAhead.take), []);
  });

  it('stops once a file that it did not fetch comes quickly', () => {
    const items = itemsOf(TIDES);
    const readAhead = onSlowDisk(items, Int32Array.of(16));
    readAhead.noteWait(items[0], 0.02);
    assert.deepEqual(items.filter(readAhead.take), []);
  });

  it('gives the same readings and problems, however few file threads are free', async () => {
    const gone = { path: 'gone.mp3', kind: 'audio', size: 9 };
    const items = itemsOf(TIDES).toSpliced(2, 0, gone);
    const expected = await readAll(items);
    for (const free of [0, 1, 16]) {
      const freeFetches = Int32Array.of(free);
      const readAhead = onSlowDisk(items, freeFetches);
      assert.deepEqual(await readAll(items, readAhead), expected);
      assert.equal(freeFetches[0], free);
    }
  });

  it('opens later files while one hangs, and counts its file thread as taken', async () => {
    execFileSync('mkfifo', [onDisk('hangs.mp3')]);
    const items = itemsOf([TIDES[0], { path: 'hangs.mp3' }, TIDES[1]]);
    const freeFetches = Int32Array.of(2);
    const readAhead = onSlowDisk(items, freeFetches);
    readAhead.take(items[0]);
    const hung = readAhead.take(items[1]);
    const free = [freeFetches[0]];
    closeSync(await readAhead.take(items[2]));
    free.push(freeFetches[0]);
    const writer = openSync(onDisk('hangs.mp3'), constants.O_RDWR);
    [await hung, writer].forEach(descriptor => closeSync(descriptor));
    assert.deepEqual([...free, freeFetches[0]], [0, 1, 2]);
  });
});
