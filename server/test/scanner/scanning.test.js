import assert from 'node:assert/strict';
import { chmod, utimes } from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { LIBRARY_CHANGED } from '../../src/database/bus.js';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { watchFolders } from '../../src/scanner/watchFolders.js';
import { createApiCaller } from '../support/apiCaller.js';
import { scanned, writeInto, writeMusic } from '../support/music.js';
import { spawnServer } from '../support/serverProcess.js';
import { createTestPeople } from '../support/testPeople.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { whenIdle } from '../support/whenIdle.js';
import { openDirectScan } from './directScan.js';
import { albumOf, makeScratchDir, removeDir } from './scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']);
const TITLES = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];
const SHELF = [...'ABCDEFGH'].flatMap(letter =>
  albumOf(`Band ${letter}`, `Album ${letter}`, TITLES, { seconds: 0.2 }),
);

// Keeps a scan at the one damaged file for as long as a file named "hold" lies beside it.
const SLOW_FFMPEG = `#!/bin/sh
[ "$1" = -version ] && exit 0
while [ -e "$(dirname "$0")/hold" ]; do sleep 0.1; done
exit 1`;

describe('running scans', () => {
  const workers = createWorkers();
  let root;
  let musicDir;
  beforeEach(async () => {
    root = await makeScratchDir();
    musicDir = path.join(root, 'music');
  });
  afterEach(() => removeDir(root));
  after(() => workers.close());

  it('opens only changed files, even one whose size and date were kept', async test => {
    const opened = [];
    const observed = {
      map(task, job) {
        opened.push(...(task === 'readFile' ? job.items : []));
        return workers.map(task, job);
      },
    };
    const library = await openDirectScan(test, musicDir);
    async function openedAfterWriting(tracks) {
      await writeMusic(musicDir, tracks);
      for (const track of tracks) {
        await utimes(path.join(musicDir, track.path), 1e9, 1e9);
      }
      await library.scan(observed);
      return opened.splice(0).map(item => item.path);
    }
    assert.equal((await openedAfterWriting(TIDES)).length, 2);
    assert.deepEqual(await openedAfterWriting([]), []);
    const retagged = { ...TIDES[0], title: 'Low' };
    assert.deepEqual(await openedAfterWriting([retagged]), [retagged.path]);
    assert.match((await library.contents())[0].tracks[0], /\| Low \|/);
  });

  it('notices new files unasked, and answers Rescan pressed twice with one library', async test => {
    await writeMusic(musicDir, [TIDES[0]]);
    const server = await startTestServer(
      { MUSIC_DIR: musicDir },
      { watchMusic: watchFolders },
    );
    test.after(() => server.close());
    const owner = await server.addUser('owner');
    const trackCount = async () => (await owner.get('/api/tracks')).body.total;
    await scanned(server);
    const notices = [];
    server.context.bus.subscribe(LIBRARY_CHANGED, notice =>
      notices.push(notice),
    );
    await writeMusic(musicDir, [TIDES[1]]);
    await waitFor(async () => notices.length > 0 && (await trackCount()) === 2);
    assert.deepEqual(notices[0], { folderId: server.context.folders[0].id });

    await writeMusic(musicDir, SHELF);
    const press = () => owner.post('/api/library/scan');
    for (const { status, body } of await Promise.all([press(), press()])) {
      assert.deepEqual([status, body.scan.state], [202, 'running']);
    }
    await scanned(server);
    assert.equal(await trackCount(), 2 + SHELF.length);
  });

  it('asks for a scan at regular times, for disks that report no changes', async () => {
    let asked = 0;
    const watch = watchFolders({
      folders: [],
      intervalMs: 5,
      onChange: async () => (asked += 1),
    });
    assert.ok(await waitFor(() => asked >= 2));
    await watch.close();
  });

  it('plays tracks during the first scan, which another process shows, and finishes after a kill', async test => {
    await writeMusic(musicDir, SHELF);
    await writeInto(musicDir, 'deep/down/last/damaged.mp3', 'not audio');
    await writeInto(root, 'hold', '');
    await writeInto(root, 'ffmpeg', SLOW_FFMPEG);
    await chmod(path.join(root, 'ffmpeg'), 0o755);
    const library = await openDirectScan(test, musicDir);
    function launch() {
      const server = spawnServer({
        ...library.variables,
        FFMPEG_PATH: path.join(root, 'ffmpeg'),
      });
      test.after(() => server.stop('SIGKILL'));
      return server;
    }
    const summaryFor = async caller => (await caller.get('/api/library')).body;

    const first = launch();
    const people = createTestPeople(await first.url(), () => library.db);
    const owner = await people.addUser('owner');
    assert.equal((await summaryFor(owner)).scan.state, 'running');
    await waitFor(async () => {
      const { done, total } = (await summaryFor(owner)).scan;
      return done > 0 && total > SHELF.length;
    });
    const [track] = (await owner.get('/api/tracks')).body.items;
    const sound = await owner.get(`/api/tracks/${track.id}/stream`);
    assert.equal(sound.body.toString('latin1', 0, 4), 'RIFF');

    const elsewhere = createApiCaller(await launch().url(), owner.token);
    const { tracks, scan } = await summaryFor(elsewhere);
    assert.ok(tracks < SHELF.length);
    assert.deepEqual(scan, {
      state: 'running',
      done: tracks,
      total: SHELF.length + 1,
    });

    await first.stop('SIGKILL');
    await removeDir(path.join(root, 'hold'));
    await whenIdle(elsewhere, 'scan');
    const unbroken = await openDirectScan(test, musicDir);
    await unbroken.scan(workers);
    assert.equal((await unbroken.contents()).length, 8);
    assert.deepEqual(await library.contents(), await unbroken.contents());
  });
});
