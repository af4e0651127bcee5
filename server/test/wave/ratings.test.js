import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { seedRandom } from './seedRandom.js';
import { countOf, listenerOf } from './styles.js';
import { idsOf, startWave } from './waveLibrary.js';

const server = await startTestServer();
after(() => server.close());
beforeEach(seedRandom);

const rate = (user, { id }, rating) =>
  user.put(`/api/tracks/${id}/rating`, { rating });

describe('ratings in the wave', () => {
  it('keeps out a track with one star, until that is taken back', async () => {
    const user = await listenerOf(server, [{}, {}, {}]);
    const [track] = user.tracks;
    const plays = async () => idsOf(await startWave(user)).includes(track.id);
    assert.equal(await plays(), true);
    await rate(user, track, 20);
    assert.equal(await plays(), false);
    await rate(user, track, null);
    assert.equal(await plays(), true);
  });

  it('prefers five stars to none, and none to two', async () => {
    const user = await listenerOf(
      server,
      Array.from({ length: 60 }, () => ({})),
    );
    await startWave(user);
    const ratings = new Map(
      user.tracks
        .slice(0, 20)
        .map(({ id }, place) => [id, place % 2 ? 100 : 40]),
    );
    for (const [id, rating] of ratings) {
      await rate(user, { id }, rating);
    }
    const picked = idsOf(await startWave(user)).map(id => ratings.get(id));
    assert.ok(
      countOf(picked, 100) >= 4 && countOf(picked, 40) <= 1,
      `${picked}`,
    );
  });
});
