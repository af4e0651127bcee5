import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Logger, runMigrations } from 'graphile-worker';
import sql from 'sql-template-tag';
import { ANALYSIS_VERSION } from '../../src/analysis/analysisVersion.js';
import { queueWaitingTracks } from '../../src/analysis/queue/jobQueries.js';
import { shareCores } from '../../src/analysis/queue/shareCores.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { waitFor } from '../support/waitFor.js';
import { albumOf, startWithMusic } from './analysisServer.js';
import { assertNear } from './madeMusic.js';

test('every core is used, as far as memory allows', () => {
  assert.deepEqual(shareCores({ cores: 1, memoryGb: 8 }), [1]);
  assert.deepEqual(shareCores({ cores: 4, memoryGb: 8 }), [4]);
  assert.deepEqual(shareCores({ cores: 10, memoryGb: 16 }), [3, 3, 4]);
  assert.deepEqual(shareCores({ cores: 8, memoryGb: 1 }), [2]);
  assert.deepEqual(shareCores({ cores: 4, memoryGb: 0.4 }), [1]);
});

test(
  'favourites are queued first, and older analyses last',
  needsFfmpeg,
  async t => {
    const { server } = await startWithMusic(t, [
      ...albumOf('A', 5),
      ...albumOf('B', 1),
    ]);
    const { db } = server;
    await server.addUser('member');
    await db.run(sql`
    insert into likes (user_id, track_id, liked, at)
    select users.id, tracks.id, true, now() from users, tracks where title in ('A2', 'A5')`);
    await db.run(sql`
    insert into play_totals (user_id, track_id, plays, finishes, skips, teaching_finishes, teaching_skips)
    select users.id, tracks.id, 1, 1, 0, 1, 0 from users, tracks where title = 'A4'`);
    await db.run(sql`
    insert into track_analysis (track_id, audio_key, version, features)
    select id, audio_key, 1, ${Buffer.alloc(4 * 38)} from tracks where title in ('A1', 'A2')`);

    await runMigrations({
      pgPool: db.pool,
      logger: new Logger(() => () => {}),
    });
    await queueWaitingTracks(db, server.context.folders[0].id, 10);
    const queued = await db.rows(sql`
    select title from graphile_worker.jobs job join tracks t on key = 'track-' || t.id
    order by priority, run_at, job.id`);
    assert.deepEqual(
      queued.map(({ title }) => title),
      ['A5', 'A4', 'B1', 'A3', 'A2', 'A1'],
    );
  },
);

test(
  'the time left follows the pace of the last minutes',
  needsFfmpeg,
  async t => {
    const { server } = await startWithMusic(t, [
      ...albumOf('A', 20),
      ...albumOf('B', 10),
    ]);
    const owner = await server.addUser('owner');
    const remainingMs = async () =>
      (await owner.get('/api/library')).body.analysis.remainingMs;
    await server.db.run(sql`
    insert into track_analysis (track_id, audio_key, version, analysed_at)
    select id, audio_key, ${ANALYSIS_VERSION}, now() - track_number * interval '10 s'
    from tracks where title like 'A%'`);
    assertNear(await waitFor(remainingMs), 100_000, 20_000);

    await server.db.run(
      sql`update track_analysis set analysed_at = now() - interval '1 hour'`,
    );
    await waitFor(async () => (await remainingMs()) === undefined);
  },
);
