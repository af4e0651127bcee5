import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { createThrowAwayDatabase } from '../../../dev/databases.js';
import { EVENT_KINDS } from '../../../protocol/events.js';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';
import { migrate } from '../../src/database/migrate.js';
import { recordEvents } from '../../src/listening/events.js';
import { mergeHistory } from '../../src/listening/mergeQueries.js';
import { createLog } from '../../src/startup/log.js';
import { run } from '../hosting/usedHousehold.js';
import { needsProgram } from '../support/programs.js';
import { startSharedServer } from '../support/sharedServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from '../wave/waveLibrary.js';

const server = await startSharedServer();

describe('the totals of each user and track', () => {
  it('counts a play once, and keeps the latest time when an older play comes late', async () => {
    const user = await addListener(server);
    const [track] = await addTracks(server.db, user.folderId, [{}]);
    const [first, skipped, last] = [30, 20, 10].map(minutesAgo);
    const play = eventOf('finish', track, { at: last });
    await send(user, play, eventOf('like', track));
    await user.post('/api/events', { events: [play] });
    await send(
      user,
      eventOf('finish', track, { at: first, teaches: false }),
      eventOf('skip', track, { at: skipped }),
    );

    assert.deepEqual(
      await server.db.rows(sql`
        select plays, skips, teaching_finishes, teaching_skips, last_played_at, last_skipped_at, first_heard_at
        from play_totals where track_id = ${track.id}`),
      [
        {
          plays: 2,
          skips: 1,
          teaching_finishes: 1,
          teaching_skips: 1,
          last_played_at: new Date(last),
          last_skipped_at: new Date(skipped),
          first_heard_at: new Date(first),
        },
      ],
    );
  });

  it('equals a fresh count after any additions, removals and merges', async () => {
    const { db } = server;
    const user = await addListener(server);
    const tracks = await addTracks(db, user.folderId, [{}, {}, {}]);
    const anyKind = fc.constantFrom(...EVENT_KINDS, 'play');
    const anyEvent = fc.tuple(
      anyKind,
      fc.constantFrom(...tracks),
      fc.record({
        at: fc.nat(1000).map(minutes => new Date(minutesAgo(minutes))),
        teaches: fc.boolean(),
        addsPlay: fc.boolean(),
      }),
    );
    const add = events => () =>
      recordEvents(
        db,
        { userId: user.user.id },
        events.map(event => eventOf(...event)),
      );
    const remove = kind => () =>
      db.run(
        sql`delete from play_events where kind = ${kind} and arrival % 2 = 0`,
      );
    const merge =
      ([from, to]) =>
      () =>
        db.transaction(tx =>
          mergeHistory(tx, 'track', [{ fromId: from.id, toId: to.id }]),
        );
    const anyStep = fc.oneof(
      fc.array(anyEvent, { minLength: 1 }).map(add),
      anyKind.map(remove),
      fc.shuffledSubarray(tracks, { minLength: 2 }).map(merge),
    );
    const rowsOf = table =>
      db.rows(sql`select * from ${table} order by user_id, track_id`);

    for (const step of [
      ...fc.sample(anyStep, { seed: 1, numRuns: 40 }),
      () => db.run(sql`delete from tracks where id = ${tracks[0].id}`),
      () => db.run(sql`delete from users`),
    ]) {
      await step();
      assert.deepEqual(
        await rowsOf(sql`play_totals`),
        await rowsOf(sql`recounted_play_totals`),
      );
    }
  });
});

it(
  'totals the plays of a database from version 0.1.0',
  needsProgram('pg_restore'),
  async t => {
    const dump = new URL(
      '../../../dev/upgradeSamples/versions/0.1.0/database.dump',
      import.meta.url,
    );
    const { url, drop } = await createThrowAwayDatabase();
    t.after(drop);
    const query = text => connectOrExplain(url, client => client.query(text));
    await run('pg_restore', [
      '--no-owner',
      '--dbname',
      url,
      fileURLToPath(dump),
    ]);
    await query("update play_events set kind = 'finish'");
    const { rows } = await query(
      'select user_id, track_id, count(*)::integer as plays from play_events group by 1, 2 order by 1, 2',
    );

    await migrate(url, createLog('error'));

    const totals = await query(
      'select user_id, track_id, plays from play_totals order by 1, 2',
    );
    assert.ok(rows.length > 0);
    assert.deepEqual(totals.rows, rows);
  },
);
