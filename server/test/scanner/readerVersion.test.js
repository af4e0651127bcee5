import assert from 'node:assert/strict';
import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { createThrowAwayDatabase } from '../../../dev/databases.js';
import { openDatabase } from '../../src/database/database.js';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { REASONS } from '../../src/scanner/reasons.js';
import { listDirectory } from '../../src/scanner/walk/listDirectory.js';
import { createLog } from '../../src/startup/log.js';
import { run } from '../hosting/usedHousehold.js';
import { scanned, writeInto, writeMusic } from '../support/music.js';
import { needsProgram } from '../support/programs.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { openDirectScan } from './directScan.js';
import { albumOf, makeScratchDir, removeDir } from './scannedLibrary.js';

const SAMPLE = path.join(
  import.meta.dirname,
  '../../../dev/upgradeSamples/versions/0.1.0/database.dump',
);
const TITLES = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];
const SHELF = [...'ABCDEFGH'].flatMap(letter =>
  albumOf(`Band ${letter}`, `Album ${letter}`, TITLES, { seconds: 0.2 }),
);

const findIdsAndHistory = db =>
  Promise.all(
    [
      sql`select id, path, album_id, audio_key, added_at from tracks where available order by id`,
      sql`select id, added_at from albums where available order by id`,
      sql`select user_id, track_id, liked from likes order by user_id, track_id`,
      sql`select id, track_id from play_events order by id`,
      sql`select id, revision from playlists order by id`,
      sql`select id, track_id from playlist_entries order by id`,
      sql`select track_id, bpm from track_analysis a join tracks t on (t.id, t.audio_key) = (track_id, a.audio_key) order by 1`,
    ].map(query => db.rows(query)),
  );

describe('a library that an older reader saved', () => {
  const workers = createWorkers();
  let root;
  beforeEach(async () => (root = await makeScratchDir()));
  afterEach(() => removeDir(root));
  after(() => workers.close());

  /** Workers whose every reading goes through `change(reading, storedPath)`. */
  const reader = change => ({
    async map(task, job) {
      const results = await workers.map(task, job);
      return task === 'readFile'
        ? Promise.all(
            results.map((each, at) => change(each, job.items[at].path)),
          )
        : results;
    },
  });
  const garble = reading => ({
    ...reading,
    tags: reading.tags && { ...reading.tags, title: '???', artist: ['??'] },
  });

  async function scanWithOlderReader(test, change = garble) {
    await writeMusic(root, SHELF);
    await utimes(path.join(root, SHELF[0].path), 1e9, 1e9);
    await writeInto(root, 'Evening.m3u', SHELF[1].path);
    const library = await openDirectScan(test, root);
    await library.scan(reader(change));
    await library.db.run(
      sql`update scanned_directories set reader_version = reader_version - 1`,
    );
    return library;
  }
  const garbledPaths = async ({ db }) =>
    (await db.rows(sql`select path from tracks where title = '???'`)).map(
      row => row.path,
    );

  it('stays whole while it is read again, and goes on where it was stopped', async test => {
    const library = await scanWithOlderReader(test);
    const before = await findIdsAndHistory(library.db);
    // Batches are saved in order, but may be read in any.
    const isFirstBatch = ({ items }) => items[0].path === 'Evening.m3u';
    const stoppedHalfway = {
      async map(task, job) {
        if (task === 'readFile' && !isFirstBatch(job)) {
          await waitFor(
            async () => (await garbledPaths(library)).length < SHELF.length,
          );
          throw new Error('Stopped');
        }
        return workers.map(task, job);
      },
    };
    await assert.rejects(library.scan(stoppedHalfway), /Stopped/);
    assert.deepEqual(await findIdsAndHistory(library.db), before);

    const unread = await garbledPaths(library);
    const opened = [];
    const observed = reader((reading, name) => opened.push(name) && reading);
    await library.scan(observed);
    await library.scan(observed);
    assert.deepEqual(opened.sort(), unread.sort());
    assert.deepEqual(await findIdsAndHistory(library.db), before);
    const fresh = await openDirectScan(test, root);
    await fresh.scan(workers);
    assert.deepEqual(await library.contents(), await fresh.contents());
  });

  it('loses nothing to a disk that fails meanwhile, and is read by the next scan', async test => {
    const library = await scanWithOlderReader(test);
    const before = await findIdsAndHistory(library.db);
    await library.scan(
      reader(() => ({ problem: REASONS.stalled, tryAgain: true })),
    );
    assert.deepEqual(await findIdsAndHistory(library.db), before);
    await library.scan(workers);
    assert.deepEqual(await garbledPaths(library), []);
  });

  it('does not count a file that can now be read as recently added', async test => {
    const library = await scanWithOlderReader(test, (reading, name) =>
      name === SHELF[0].path ? { problem: REASONS.noAudio } : reading,
    );
    await library.scan(workers);
    const { year } = await library.db.row(
      sql`select extract(year from added_at)::integer as year from tracks where path = ${SHELF[0].path}`,
    );
    assert.equal(year, 2001);
  });

  it(
    'is read again at the first start after 0.1.0',
    needsProgram('pg_restore'),
    async test => {
      const database = await createThrowAwayDatabase();
      const db = openDatabase(database.url, createLog('error'));
      let server = null;
      test.after(() =>
        Promise.all([server?.close(), db.close()]).then(database.drop),
      );
      await run('pg_restore', ['--no-owner', '--dbname', database.url, SAMPLE]);
      // The sample's music, with a year that it lacks, made to look untouched since its last scan.
      for (const [name, frequency] of Object.entries({
        main: 330,
        private: 440,
        demo: 550,
      })) {
        const realRoot = path.join(root, name);
        const [title, artist, album] = ['track', 'artist', 'album'].map(
          word => `${name} ${word}`,
        );
        await writeMusic(realRoot, [
          { path: 'album/01.wav', frequency, title, artist, album, year: 1959 },
        ]);
        const { signature, files } = listDirectory(
          { path: 'album' },
          { realRoot },
          () => {},
        );
        await db.run(sql`
        with folder as (update music_folders set path = ${realRoot} where path like ${`%/${name}`} returning id)
        update scanned_directories
        set signature = ${signature}, files = jsonb_build_array((files::jsonb -> 0) || ${JSON.stringify(files[0])}::jsonb)
        where folder_id = (select id from folder)`);
      }
      await db.run(
        sql`insert into track_analysis (track_id, audio_key, bpm) select id, audio_key, 120 from tracks`,
      );
      const before = await findIdsAndHistory(db);
      assert.ok(before.every(rows => rows.length > 0));

      server = await startTestServer({
        DATABASE_URL: database.url,
        MUSIC_DIR: path.join(root, 'main'),
        EXTRA_MUSIC_DIRS: path.join(root, 'private'),
        DEMO_MUSIC_DIR: path.join(root, 'demo'),
        FFMPEG_PATH: path.join(root, 'no ffmpeg'),
      });
      await scanned(server);
      assert.deepEqual(await findIdsAndHistory(db), before);
      assert.deepEqual(await db.rows(sql`select distinct year from tracks`), [
        { year: 1959 },
      ]);
    },
  );
});
