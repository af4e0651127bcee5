import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { keepsChangeTimes } from '../../src/files/fileSystems.js';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { matchesDisk } from '../../src/scanner/snapshot/stamps.js';
import { watchFolders } from '../../src/scanner/watchFolders.js';
import { rescan, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { openDirectScan } from './directScan.js';
import { albumOf, makeScratchDir, removeDir } from './scannedLibrary.js';

const TIDES = albumOf('Reed Signal', 'Tides', ['Ebb', 'Flow']);
const EBB = TIDES[0].path;
const BOXED = { path: 'Ash/Box/CD1/01 One.wav', title: 'One', seconds: 0.1 };
const skip = !keepsChangeTimes(fs.statfsSync(tmpdir()).type);

describe('the snapshot that spares a rescan', { skip }, () => {
  const workers = createWorkers();
  let root;
  const at = name => path.join(root, 'music', name);
  beforeEach(async () => {
    root = await makeScratchDir();
    await writeMusic(at('../disk'), [...TIDES, BOXED]);
    fs.symlinkSync('disk', at(''));
    fs.mkdirSync(at('Inbox/Empty'), { recursive: true });
  });
  afterEach(() => removeDir(root));
  after(() => workers.close());

  /** Gives a scan that takes place as if at `timeOf(now)`, and resolves with its snapshot. */
  async function openScans(test, timeOf = nowMs => nowMs + 5000) {
    const { scan } = await openDirectScan(test, at(''));
    const { now } = Date;
    test.mock.method(Date, 'now', () => timeOf(now()));
    return async (threads = workers) => (await scan(threads)).snapshot;
  }

  it('holds until anything changes that a scan would see', async test => {
    const snapshotOf = await openScans(test);
    const move = (from, to) => fs.renameSync(at(from), at(to));
    const changes = [
      () => fs.utimesSync(at(EBB), 1e9, 1e9),
      () => {
        fs.writeFileSync(at(EBB), fs.readFileSync(at(EBB)));
        fs.utimesSync(at(EBB), 1e9, 1e9);
      },
      () => fs.appendFileSync(at(BOXED.path), 'x'),
      () => fs.writeFileSync(at('Ash/Box/CD1/01 One.lrc'), 'La'),
      () => fs.writeFileSync(at('Inbox/Empty/Book.aax'), 'x'),
      () => fs.writeFileSync(at('Evening.m3u'), Buffer.alloc(5 * 2 ** 20)),
      () => fs.writeFileSync(at('Evening.m3u'), EBB),
      () => fs.chmodSync(at('Ash/Box'), 0o700),
      () => move('Reed Signal/Tides', 'Inbox/Tides'),
      () => fs.rmSync(at(BOXED.path)),
      () => {
        move('../disk', '../other');
        fs.unlinkSync(at(''));
        fs.symlinkSync('other', at(''));
      },
      () => move('../other', '../away'),
    ];
    for (const change of changes) {
      const snapshot = await snapshotOf();
      assert.equal(matchesDisk(snapshot), true, `before ${change}`);
      change();
      assert.equal(matchesDisk(snapshot), false, `after ${change}`);
    }
  });

  it('is not taken while another change could still get the same time', async test => {
    const { ctimeMs } = fs.statSync(at('Inbox/Empty'));
    const snapshotOf = await openScans(test, () => ctimeMs + 900);
    assert.equal(await snapshotOf(), undefined);
  });

  it('is not taken after a failed read, with a link, or of a folder that is away', async test => {
    const snapshotOf = await openScans(test);
    const failingToRead = {
      map: (task, job) =>
        task === 'readFile'
          ? job.items.map(job.whenStalled)
          : workers.map(task, job),
    };
    assert.equal(await snapshotOf(failingToRead), undefined);
    assert.ok(await snapshotOf());
    fs.symlinkSync('../../unplugged', at('Inbox/Drive'));
    assert.equal(await snapshotOf(), undefined);
    fs.unlinkSync(at(''));
    assert.equal(await snapshotOf(), undefined);
  });

  it('answers Rescan, unless another server has scanned or a file changed unwatched', async test => {
    // Nothing tells a watcher of a change made under a file's other name.
    fs.linkSync(at(EBB), at('../twin.wav'));
    const answers = [];
    function watchMusic(options) {
      const watch = watchFolders({ ...options, onChange() {} });
      const noted = isMatch => answers.push(isMatch) && isMatch;
      return {
        ...watch,
        matchesDisk: each => watch.matchesDisk(each).then(noted),
      };
    }
    const server = await startTestServer({ MUSIC_DIR: at('') }, { watchMusic });
    test.after(() => server.close());
    const owner = await server.addUser('owner');
    const isQuick = () => rescan(server).then(() => answers.pop());

    await waitFor(isQuick);
    assert.equal(await isQuick(), true);
    const { scan } = (await owner.get('/api/library')).body;
    assert.deepEqual(scan, { state: 'idle', done: 3, total: 3 });

    await server.context.db.run(
      sql`update folder_scans set requested = requested + 1, completed = completed + 1`,
    );
    assert.deepEqual([await isQuick(), await isQuick()], [undefined, true]);

    await writeMusic(root, [{ ...TIDES[0], path: 'new.wav', title: 'Low' }]);
    fs.writeFileSync(at('../twin.wav'), fs.readFileSync(at('../new.wav')));
    assert.equal(await isQuick(), false);
    const { items } = (await owner.get('/api/tracks')).body;
    assert.deepEqual(
      items.map(({ title }) => title),
      ['Flow', 'Low', 'One'],
    );
  });

  it('replaces a watcher that does not answer in time, and leaves the work to a scan', async test => {
    let isChanged = false;
    const watch = watchFolders({
      folders: [{ path: at('') }],
      dataDir: at('../data'),
      stallMs: 1,
      log: { warn() {} },
      onChange: () => (isChanged = true),
    });
    test.after(watch.close);
    assert.equal(await watch.matchesDisk({ folders: [], pages: [] }), false);
    await waitFor(() => {
      fs.appendFileSync(at(EBB), 'x');
      return isChanged;
    });
  });
});
