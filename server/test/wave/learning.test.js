import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import meanBy from 'lodash/meanBy.js';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { listenerOf } from './styles.js';
import {
  eventOf,
  minutesAgo,
  scoresOf,
  send,
  startWave,
} from './waveLibrary.js';

beforeEach(seedRandom);

const plays = (kind, tracks, fields) =>
  tracks.map(track => eventOf(kind, track, fields));

const server = await startSharedServer();

describe('what the wave learns', () => {
  it('keeps a lasting taste for each user separately', async () => {
    const user = await listenerOf(server);
    const housemate = await server.addUser('member', {
      folderIds: [user.folderId],
    });
    const untaught = await scoresOf(housemate);
    const [meadow, neon] = ['Meadow', 'Neon'].map(user.inStyle);
    await send(
      user,
      ...plays('skip', neon.slice(0, 8), { at: minutesAgo(20_001) }),
      ...plays('finish', meadow.slice(0, 8), { at: minutesAgo(20_000) }),
    );
    const scores = await scoresOf(user);
    const unheardScore = tracks =>
      meanBy(tracks.slice(8), ({ id }) => scores[id]);
    assert.ok(unheardScore(meadow) > 1.5 * unheardScore(neon));
    assert.deepEqual(await scoresOf(housemate), untaught);
  });

  it('forgets a like that is taken back', async () => {
    const user = await listenerOf(server);
    const [track] = user.tracks;
    const untaught = await scoresOf(user);
    await send(user, eventOf('like', track, { at: minutesAgo(1) }));
    assert.ok((await scoresOf(user))[track.id] > 1.5 * untaught[track.id]);
    await send(user, eventOf('unlike', track));
    assert.deepEqual(await scoresOf(user), untaught);
  });

  it('ends up the same whether events came in order or late', async () => {
    const user = await listenerOf(server);
    const twin = await server.addUser('member', { folderIds: [user.folderId] });
    const kinds = ['finish', 'finish', 'skip', 'like', 'skip'];
    const events = Array.from({ length: 90 }, (_, place) =>
      eventOf(kinds[place % 5], user.tracks[(place * 7) % 100], {
        at: minutesAgo(5000 - place * 40),
      }),
    );
    // Likes are taken back at once, in the next batch, and two batches on.
    for (const [place, liked] of [
      [9, 8],
      [31, 28],
      [70, 3],
    ]) {
      Object.assign(events[place], {
        kind: 'unlike',
        trackId: events[liked].trackId,
      });
    }
    for (const [listener, starts] of [
      [user, [0, 30, 60]],
      [twin, [60, 0, 30]],
    ]) {
      for (const start of starts) {
        await send(listener, ...events.slice(start, start + 30));
        await scoresOf(listener);
      }
    }
    const [inOrder, late] = await Promise.all([user, twin].map(scoresOf));
    for (const { id } of user.tracks) {
      assert.ok(Math.abs(inOrder[id] - late[id]) < 1e-4);
    }
  });

  it('learns nothing from a party or from a sleeper', async () => {
    const user = await listenerOf(server);
    const untaught = await scoresOf(user);
    const wave = await startWave(user, { activity: 'sleep' });
    await send(
      user,
      ...plays('skip', user.inStyle('Neon'), { teaches: false }),
      ...plays('finish', wave.tracks, { waveSessionId: wave.id }),
    );
    assert.deepEqual(await scoresOf(user), untaught);
  });
});
