import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { RECENTS_SHOWN } from '../../../protocol/recentQueues.js';
import { addListenerWith } from '../listening/listeningCases.js';
import { startSharedServer } from '../support/sharedServer.js';
import { minutesAgo } from '../wave/waveLibrary.js';

const ALBUM = ['One', 'Two', 'Three'].map(title => ({
  title,
  artist: 'Kiln',
  album: 'Arcades',
}));

const leave = (user, recent, minutes, place) =>
  user.post('/api/recent-queues', {
    ...recent,
    at: minutesAgo(minutes),
    place: place && { positionMs: 5000, ...place },
  });
const listed = async user =>
  (await user.get('/api/recent-queues')).body.recents.map(
    ({ name, leftIn, index, total, positionMs }) =>
      `${name}: ${leftIn.title}, ${index + 1}/${total} at ${positionMs}`,
  );
const takeAway = id =>
  server.db.run(sql`update tracks set available = false where id = ${id}`);

async function addListener() {
  const user = await addListenerWith(server, ALBUM);
  return {
    user,
    ids: user.tracks.map(({ id }) => id),
    album: { kind: 'album', id: user.tracks[0].albumId },
    queue: { kind: 'queue', id: randomUUID() },
  };
}

const server = await startSharedServer();

describe('recent queues', () => {
  it('keep the latest place, in whatever order the news comes', async () => {
    const { user, ids, album } = await addListener();
    await leave(user, album, 5, { trackId: ids[1] });
    await leave(user, album, 9, { trackId: ids[0] });
    await leave(user, album, 8, null);
    assert.deepEqual(await listed(user), ['Arcades: Two, 2/3 at 5000']);
    await leave(user, album, 2, null);
    await leave(user, album, 5, { trackId: ids[1] });
    assert.deepEqual(await listed(user), []);
  });

  it('are not held by a device whose clock runs ahead', async () => {
    const { user, ids, album } = await addListener();
    await leave(user, album, -600, { trackId: ids[0] });
    await leave(user, album, 0, null);
    assert.deepEqual(await listed(user), []);
  });

  it('follow a playlist through edits, until it is deleted', async () => {
    const { user, ids } = await addListener();
    const [one, two, three] = ids;
    const { id } = (
      await user.post('/api/playlists', {
        name: 'Drive',
        trackIds: [one, two, one],
      })
    ).body;
    await leave(user, { kind: 'playlist', id }, 1, { trackId: one, copy: 1 });
    await user.patch(`/api/playlists/${id}`, {
      name: 'Road',
      trackIds: [three, one, two, one, two],
    });
    assert.deepEqual(await listed(user), ['Road: One, 4/5 at 5000']);
    await user.delete(`/api/playlists/${id}`);
    assert.deepEqual(await listed(user), []);
  });

  it('go on past a track that is gone, and leave with the last', async () => {
    const { user, ids, queue } = await addListener();
    await leave(user, queue, 1, { trackId: ids[1], trackIds: ids });
    await takeAway(ids[1]);
    assert.deepEqual(await listed(user), ['null: Three, 2/2 at 0']);
    const { body } = await user.get(`/api/recent-queues/${queue.id}/tracks`);
    assert.deepEqual(
      body.tracks.map(({ title }) => title),
      ['One', 'Three'],
    );
    await takeAway(ids[2]);
    assert.deepEqual(await listed(user), []);
  });

  it('show nothing of another listener, or of their music', async () => {
    const { user, ids, album, queue } = await addListener();
    const { user: other } = await addListener();
    await leave(other, album, 1, { trackId: ids[0] });
    await leave(other, queue, 1, { trackId: ids[0], trackIds: ids });
    assert.deepEqual([await listed(user), await listed(other)], [[], []]);
  });

  it('are bounded, newest first', async () => {
    const { user, ids } = await addListener();
    for (let age = 0; age < 25; age++) {
      await leave(user, { kind: 'queue', id: randomUUID() }, age, {
        trackId: ids[0],
        trackIds: ids,
        positionMs: age,
      });
    }
    const shown = await listed(user);
    assert.equal(shown.length, RECENTS_SHOWN);
    assert.equal(shown[0], 'null: One, 1/3 at 0');
    const kept = await server.db.rows(
      sql`select id from recent_queues where user_id = ${user.user.id}`,
    );
    assert.equal(kept.length, 20);
  });

  it('refuse what could not be taken up', async () => {
    const { user, ids, queue } = await addListener();
    for (const recent of [
      queue,
      { ...queue, kind: 'album' },
      { kind: 'playlist', id: '7' },
    ]) {
      assert.equal(
        (await leave(user, recent, 1, { trackId: ids[0] })).status,
        400,
      );
    }
  });
});
