import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from '../wave/seedRandom.js';
import { startWave } from '../wave/waveLibrary.js';
import { connectApp } from './connectApp.js';
import { addTwoStyles } from './twoStyles.js';

const announce = (app, { songId }) =>
  app.call('scrobble', { id: songId, submission: false });
const report = (app, { songId }, state, positionMs, more) =>
  app.call('reportPlayback', {
    mediaId: songId,
    mediaType: 'song',
    state,
    positionMs,
    ...more,
  });
const playsOf = async (user, { id }) =>
  (await user.get(`/api/tracks/${id}`)).body.playCount;
const eventsOf = async user =>
  (await user.get('/api/events')).body.items.map(({ kind, trackId }) => [
    kind,
    trackId,
  ]);

const server = await startSharedServer();

describe('listening in another app', () => {
  beforeEach(seedRandom);

  it('counts a scrobble at once, and the finish inferred from it adds no play', async () => {
    const {
      user,
      app,
      metal: [track],
    } = await addTwoStyles(server, 1);
    await announce(app, track);
    await app.call('scrobble', { id: track.songId });
    assert.equal(await playsOf(user, track), 1);
    assert.deepEqual(await eventsOf(user), []);

    await report(app, track, 'stopped', 199_000);
    assert.equal(await playsOf(user, track), 1);
    assert.deepEqual(await eventsOf(user), [['finish', track.id]]);
  });

  it('takes offline plays once, with their times, though one of the tracks is gone', async () => {
    const {
      user,
      app,
      metal: [track],
    } = await addTwoStyles(server, 1);
    const time = [3, 2, 1].map(hours => Date.now() - hours * 3_600_000);
    const batch = { id: [track.songId, 'tr-99999999', track.songId], time };
    await Promise.all([
      app.call('scrobble', batch),
      app.call('scrobble', batch),
    ]);

    const { song } = await app.call('getSong', { id: track.songId });
    assert.deepEqual([song.playCount, Date.parse(song.played)], [2, time[2]]);
    assert.equal((await eventsOf(user)).length, 2);
  });

  it('follows each app apart, and shows what is playing only to its own listener', async () => {
    const { user, app, metal } = await addTwoStyles(server, 2);
    const desk = await connectApp(server, user, { name: 'Desk' });
    const neighbour = await server.addUser('member', {
      folderIds: [user.folderId],
    });
    const playingIn = async asking =>
      (await asking.call('getNowPlaying')).nowPlaying.entry.map(
        ({ playerName, id, state }) => [playerName, id, state],
      );

    await announce(app, metal[0]);
    await report(desk, metal[1], 'paused', 5000);
    assert.deepEqual(await playingIn(app), [
      ['Car', metal[0].songId, 'playing'],
      ['Desk', metal[1].songId, 'paused'],
    ]);
    assert.deepEqual(await playingIn(await connectApp(server, neighbour)), []);

    await report(desk, metal[1], 'stopped', 5000);
    assert.equal((await playingIn(app)).length, 1);
    assert.deepEqual(await eventsOf(user), []);
  });

  for (const [skipped, heard] of [
    ['metal', 'ambient'],
    ['ambient', 'metal'],
  ]) {
    it(`turns the next wave away from ${skipped} once it is skipped there`, async () => {
      const { user, app, ...styles } = await addTwoStyles(server, 80);
      for (let place = 0; place < 12; place++) {
        const track = styles[heard][place * 2];
        await announce(app, styles[skipped][place * 2]);
        await announce(app, track);
        // Leaving it at two thirds is a play and no finish, so only the skips can teach.
        await app.call('scrobble', { id: track.songId });
        await report(app, track, 'stopped', 140_000, { ignoreScrobble: true });
      }

      const waves = [];
      while (waves.length < 20) {
        waves.push(await startWave(user));
      }
      const unwanted = waves
        .flatMap(wave => wave.tracks)
        .filter(({ id }) => styles[skipped].some(track => track.id === id));
      assert.ok(unwanted.length <= 40, `${unwanted.length} of 200`);
    });
  }
});
