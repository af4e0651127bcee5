import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { countOf, listenerOf } from './styles.js';
import { idsOf, scoresOf, startWave } from './waveLibrary.js';

const server = await startSharedServer();
beforeEach(seedRandom);

const rate = (user, { id }, rating) =>
  user.put(`/api/tracks/${id}/rating`, { rating });

describe('ratings, liked albums and artists, and counts in the wave', () => {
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

  for (const [name, mark] of Object.entries({
    'a liked album': (user, { albumId }, isSet) =>
      user[isSet ? 'put' : 'delete'](`/api/albums/${albumId}/like`),
    'a liked artist': (user, { artistId }, isSet) =>
      user[isSet ? 'put' : 'delete'](`/api/artists/${artistId}/like`),
    'an album with five stars': (user, { albumId }, isSet) =>
      user.put(`/api/albums/${albumId}/rating`, { rating: isSet ? 100 : null }),
    'a track with five stars': (user, track, isSet) =>
      rate(user, track, isSet ? 100 : null),
  })) {
    it(`leans at once to ${name} and its style, until that is taken back`, async () => {
      const user = await listenerOf(server);
      const [marked, inStyle] = user.inStyle('Neon');
      const untaught = await scoresOf(user);
      await mark(user, marked, true);
      const scores = await scoresOf(user);
      const gainOf = ({ id }) => scores[id] / untaught[id];
      assert.ok(gainOf(marked) > 1.3 * gainOf(inStyle));
      assert.ok(gainOf(inStyle) > 1.2);
      await mark(user, marked, false);
      assert.deepEqual(await scoresOf(user), untaught);
    });
  }

  it('opens with the style of counts that came without dates', async () => {
    const user = await listenerOf(server);
    const ids = user.inStyle('Neon').map(({ id }) => id);
    await server.db.run(sql`
      insert into undated_plays (user_id, track_id, plays, skips)
      select ${user.user.id}, id, 20, 0 from unnest(${ids.slice(0, 8)}::bigint[]) id`);
    const styles = user.stylesOf(await startWave(user));
    assert.ok(countOf(styles, 'Neon') >= 6, String(styles));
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
