import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import {
  addListener,
  addTracks,
  eventOf,
  idsOf,
  nextBatch,
  send,
  startWave,
} from './waveLibrary.js';

beforeEach(seedRandom);

const server = await startSharedServer();

describe('wave batches', () => {
  async function listenerWith(trackCount) {
    const user = await addListener(server);
    await addTracks(server.db, user.folderId, Array(trackCount).fill({}));
    return user;
  }

  it('gives no track twice before the library is used up, and never ends', async () => {
    const user = await listenerWith(25);
    const wave = await startWave(user);
    const second = await nextBatch(user, wave);
    const third = await nextBatch(user, second);
    const played = [wave, second, third].flatMap(idsOf);
    assert.equal(played.length, 30);
    assert.equal(new Set(played.slice(0, 25)).size, 25);
  });

  it('works with libraries of 0, 1 and 5 tracks', async () => {
    assert.deepEqual(idsOf(await startWave(await listenerWith(0))), []);
    assert.equal(idsOf(await startWave(await listenerWith(1))).length, 10);
    const played = idsOf(await startWave(await listenerWith(5)));
    assert.equal(new Set(played.slice(0, 5)).size, 5);
    assert.equal(new Set(played.slice(5)).size, 5);
    assert.notEqual(played[4], played[5]);
  });

  it('gives the same tracks for a retried cursor, even racing or after a restart', async () => {
    const user = await listenerWith(60);
    const wave = await startWave(user);
    const racing = await Promise.all(
      [1, 2, 3].map(() => nextBatch(user, wave)),
    );
    await server.restart();
    await server.db.run(sql`update music_folders set in_use = true`);
    for (const batch of [...racing, await nextBatch(user, wave)]) {
      assert.deepEqual(batch, racing[0]);
    }
  });

  it('returns dropped tracks to the pool', async () => {
    const user = await listenerWith(12);
    const wave = await startWave(user);
    const kept = idsOf(wave).slice(0, 2);
    const tail = await nextBatch(user, wave, idsOf(wave).slice(2));
    assert.equal(new Set([...kept, ...idsOf(tail)]).size, 12);
  });

  it('does not return a dropped track that was heard after all', async () => {
    const user = await addListener(server);
    const calm = { genres: ['Ambient'] };
    await addTracks(server.db, user.folderId, [calm, ...Array(20).fill({})]);
    const wave = await startWave(user, { mood: 'calm' });
    await send(user, eventOf('skip', wave.tracks[0]));
    const tail = await nextBatch(user, wave, idsOf(wave));
    assert.ok(!idsOf(tail).includes(wave.tracks[0].id));
  });

  it('does not repeat the old tail when the reply that replaced it was lost', async () => {
    const user = await listenerWith(20);
    const wave = await startWave(user);
    await nextBatch(user, wave, idsOf(wave).slice(2));
    const refill = await nextBatch(user, wave);
    assert.equal(new Set([wave, refill].flatMap(idsOf)).size, 20);
  });

  it("refuses another user's wave and another wave's cursor", async () => {
    const user = await listenerWith(3);
    const [wave, otherWave] = [await startWave(user), await startWave(user)];
    const path = `/api/wave/${wave.id}/next?cursor=`;
    const stranger = await addListener(server);
    assert.equal((await stranger.get(path + wave.nextCursor)).status, 404);
    assert.equal((await user.get(path + otherWave.nextCursor)).status, 400);
  });

  it('does not let prepared waves pile up or push out a playing one', async () => {
    const user = await listenerWith(3);
    const playing = await startWave(user, { prepared: true });
    await user.post(`/api/wave/${playing.id}/start`);
    await Promise.all(
      Array.from({ length: 35 }, () => startWave(user, { prepared: true })),
    );
    const kept = await server.db.rows(
      sql`select from waves where user_id = ${user.user.id}`,
    );
    assert.equal(kept.length, 13);
    assert.equal(idsOf(await nextBatch(user, playing)).length, 10);
  });
});
