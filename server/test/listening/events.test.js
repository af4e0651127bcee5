import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { EVENT_BATCH_MAX } from '../../../protocol/events.js';
import { findTracks } from '../../src/library/trackQueries.js';
import { startSharedServer } from '../support/sharedServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from '../wave/waveLibrary.js';

const counts = (accepted, duplicates, rejected) => ({
  accepted,
  duplicates,
  rejected,
});

const server = await startSharedServer();

describe('play events', () => {
  let user, track, other;

  async function isLiked() {
    const caller = { userId: user.user.id, folderIds: [user.folderId] };
    return (await findTracks(server.db, caller, [track.id]))[0].liked;
  }

  beforeEach(async () => {
    user = await addListener(server);
    [track, other] = await addTracks(server.db, user.folderId, [{}, {}]);
  });

  it('counts an event once: resent, twice in a batch, or racing', async () => {
    const event = eventOf('finish', track);
    assert.deepEqual(await send(user, event, event), counts(1, 1, 0));
    assert.deepEqual(await send(user, event), counts(0, 1, 0));

    const batch = Array.from({ length: 200 }, () => eventOf('like', other));
    const replies = await Promise.all(
      [batch, batch.toReversed(), batch].map(events => send(user, ...events)),
    );
    const accepted = replies.reduce((sum, reply) => sum + reply.accepted, 0);
    assert.equal(accepted, 200);
    assert.equal((await user.get('/api/events')).body.total, 201);
  });

  it("takes an unlike after the server's clock was set back, whether or not the device's was", async () => {
    for (const at of [minutesAgo(-61), minutesAgo(1)]) {
      await send(user, eventOf('like', track));
      await server.db.run(
        sql`update likes set at = ${minutesAgo(-60)} where track_id = ${track.id}`,
      );
      assert.equal(await isLiked(), true);
      await send(user, { ...eventOf('unlike', track), at });
      assert.equal(await isLiked(), false);
    }
  });

  it('rejects a bad event alone', async () => {
    const stranger = await addListener(server);
    const [unseen] = await addTracks(server.db, stranger.folderId, [{}]);
    const bad = [
      null,
      'finish',
      [],
      JSON.parse('{ "__proto__": {} }'),
      eventOf('finish', unseen),
      ...[
        { id: '' },
        { id: 'a\0b' },
        { id: '\ud800' },
        { id: 'x'.repeat(5000) },
        { trackId: '999999' },
        { trackId: '9'.repeat(30) },
        { kind: 'love' },
        { at: 'yesterday' },
        { at: '0000-01-01T00:00:00Z' },
        { at: '2026-13-45T00:00:00Z' },
        { positionMs: -1 },
        { positionMs: 1e30 },
        { waveSessionId: {} },
      ].map(fields => eventOf('finish', track, fields)),
    ];
    const good = eventOf('skip', track, { positionMs: 10_000.4 });
    assert.deepEqual(await send(user, ...bad, good), counts(1, 0, bad.length));
    assert.deepEqual((await user.get('/api/events')).body.items, [
      { ...good, positionMs: 10_000, waveSessionId: null, teaches: true },
    ]);
  });

  it('accepts a good event beside one with any value in any field', async () => {
    const fields = [...Object.keys(eventOf('skip', track)), 'waveSessionId'];
    const spoiled = fc
      .tuple(fc.constantFrom(...fields), fc.jsonValue({ stringUnit: 'binary' }))
      .map(([field, value]) => eventOf('skip', other, { [field]: value }));
    await fc.assert(
      fc.asyncProperty(fc.array(spoiled), async events => {
        const good = eventOf('finish', track);
        await send(user, ...events, good);
        assert.deepEqual(await send(user, good), counts(0, 1, 0));
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  it('keeps the history of a track whose file is missing', async () => {
    await server.db.run(
      sql`update tracks set available = false where id = ${track.id}`,
    );
    assert.deepEqual(await send(user, eventOf('like', track)), counts(1, 0, 0));
  });

  it('lets the later of a like and an unlike win, whichever arrives first', async () => {
    await send(user, eventOf('unlike', track, { at: minutesAgo(5) }));
    await send(user, eventOf('like', track, { at: minutesAgo(60) }));
    assert.equal(await isLiked(), false);
    await send(
      user,
      eventOf('like', track, { at: minutesAgo(1) }),
      eventOf('unlike', track, { at: minutesAgo(2) }),
    );
    assert.equal(await isLiked(), true);
  });

  it('does not let a clock in the future win', async () => {
    await send(
      user,
      eventOf('like', track, { at: minutesAgo(-500_001) }),
      eventOf('unlike', track, { at: minutesAgo(-500_000) }),
    );
    assert.equal(await isLiked(), true);
    await send(user, eventOf('unlike', track));
    assert.equal(await isLiked(), false);
  });

  it("pages through one's own events, newest first", async () => {
    const events = [3, 1, 2, 5, 4].map(age =>
      eventOf('finish', track, { id: `age ${age}`, at: minutesAgo(age) }),
    );
    await send(user, ...events);
    const housemate = await server.addUser('member', {
      folderIds: [user.folderId],
    });
    assert.deepEqual(await send(housemate, events[0]), counts(1, 0, 0));

    const first = (await user.get('/api/events?limit=3')).body;
    const second = (await user.get(`/api/events?cursor=${first.nextCursor}`))
      .body;
    assert.deepEqual(
      [...first.items, ...second.items].map(event => event.id),
      ['age 1', 'age 2', 'age 3', 'age 4', 'age 5'],
    );
    assert.deepEqual([second.nextCursor, second.total], [null, 5]);
  });

  it('refuses a batch past the limit', async () => {
    const events = Array(EVENT_BATCH_MAX + 1).fill(eventOf('skip', track));
    const { status, body } = await user.post('/api/events', { events });
    assert.equal(status, 400);
    assert.match(body.error.message, /1000/);
  });
});
