import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { distinct, listenerOf } from './styles.js';
import {
  eventOf,
  idsOf,
  minutesAgo,
  nextBatch,
  send,
  startWave,
} from './waveLibrary.js';

beforeEach(seedRandom);

const DAY = 24 * 60;

const explain = async (user, track, query = '') =>
  (await user.get(`/api/tracks/${track.id}/pick${query}`)).body;

/** Each count that a reason can quote, worked out again from the events alone. */
function recount(user, events, track) {
  const others = events.filter(event => event.trackId !== track.id);
  const sharing = (field, kind, since = '') =>
    others.filter(
      event =>
        event.kind === kind &&
        event.at >= since &&
        user.byId.get(event.trackId)[field] === track[field],
    );
  const stillLiked = like =>
    like ===
    events.find(
      event => event.trackId === like.trackId && event.kind.endsWith('like'),
    );
  const ownFinishes = events.filter(
    event => event.trackId === track.id && event.kind === 'finish',
  );
  const justFinished = sharing('style', 'finish', minutesAgo(60));
  return {
    nearRecentLikes: sharing('style', 'like', minutesAgo(7 * DAY)).filter(
      stillLiked,
    ).length,
    nearLikes: sharing('style', 'like').filter(stillLiked).length,
    nearFinishes: distinct(justFinished.map(event => event.trackId)).length,
    afterSkips: events.findIndex(event => event.kind !== 'skip'),
    finished: ownFinishes.length,
    lastAt: ownFinishes[0]?.at,
    album: sharing('albumId', 'finish').length,
    artist: sharing('artistId', 'finish').length,
    genre: sharing('style', 'finish').length,
  };
}

const server = await startSharedServer();

describe('how a track was picked', () => {
  it('quotes only counts that the events bear out', async () => {
    const user = await listenerOf(server);
    const [meadow, ember, parade, neon] = [
      'Meadow',
      'Ember',
      'Parade',
      'Neon',
    ].map(user.inStyle);
    const play = (kind, tracks, minutes) =>
      send(
        user,
        ...tracks.map((track, place) =>
          eventOf(kind, track, { at: minutesAgo(minutes - place) }),
        ),
      );
    const seen = [];
    async function checkFiveBatches(settings) {
      const events = (await user.get('/api/events?limit=1000')).body.items;
      let batch = await startWave(user, settings);
      for (let number = 0; number < 5; number++) {
        for (const id of idsOf(batch)) {
          const { reasons, details } = await explain(user, { id });
          const counts = recount(user, events, user.byId.get(id));
          assert.ok(reasons.length > 0);
          details.forEach(({ kind, count, lastAt = counts.lastAt }, place) => {
            assert.deepEqual(
              [kind, count, lastAt],
              [kind, counts[kind], counts.lastAt],
            );
            assert.equal(reasons[place].match(/\d+/)?.[0], count?.toString());
            seen.push(kind);
          });
        }
        batch = await nextBatch(user, batch);
      }
    }

    for (const days of [40, 30, 20]) {
      await play('finish', meadow.slice(0, 5), days * DAY);
      await play('finish', ember.slice(0, 5), days * DAY - 600);
    }
    await play('like', ember.slice(0, 3), 20 * DAY);
    await play('like', meadow.slice(0, 4), 2 * DAY);
    await play('unlike', meadow.slice(0, 1), DAY);
    await checkFiveBatches({ character: 'familiar' });
    await play('finish', parade.slice(0, 3), 20);
    await play('skip', neon.slice(0, 3), 10);
    await checkFiveBatches({});

    const counted = [
      'afterSkips',
      'artist',
      'finished',
      'genre',
      'nearFinishes',
      'nearLikes',
      'nearRecentLikes',
    ];
    assert.deepEqual(
      counted.filter(kind => !seen.includes(kind)),
      [],
    );
  });

  it('gives a new listener an honest reason, and says nothing of a sound it has not heard', async () => {
    const user = await listenerOf(server, [{}]);
    const [track] = user.tracks;
    assert.deepEqual((await explain(user, track)).reasons, [
      'Your wave has not picked this track lately',
    ]);
    await startWave(user, { mood: 'calm' });
    assert.deepEqual((await explain(user, track)).reasons, [
      'Trying something out, to learn what you like',
      'Not analysed, so it may not fit Calm',
    ]);
  });

  it('does not call a skipped track or its artist something different', async () => {
    const user = await listenerOf(
      server,
      [...'AABC'].map(artist => ({ artist })),
    );
    await send(
      user,
      ...user.tracks.slice(1, 3).map(track => eventOf('skip', track)),
    );
    await startWave(user);
    for (const track of user.tracks) {
      const { details } = await explain(user, track);
      assert.equal(details[0].kind === 'afterSkips', track.artist === 'C');
    }
  });

  it('says that it drifted, and then gives no credit to what was just finished', async () => {
    const user = await listenerOf(server);
    const wave = await startWave(user);
    await send(user, ...wave.tracks.map(track => eventOf('finish', track)));
    const kinds = [];
    for (const track of (await nextBatch(user, wave)).tracks) {
      const { details } = await explain(user, track);
      kinds.push(...details.map(({ kind }) => kind));
    }
    assert.ok(kinds.includes('drifting'), String(kinds));
    assert.ok(!kinds.includes('nearFinishes'), String(kinds));
  });

  it('credits the seed, and not old likes, with what is near the seed', async () => {
    const user = await listenerOf(server);
    const [{ id }, liked] = user.inStyle('Parade');
    await send(user, eventOf('like', liked, { at: minutesAgo(20 * DAY) }));
    const wave = await startWave(user, { seed: { kind: 'track', id } });
    const near = wave.tracks.slice(1).find(track => track.id !== liked.id);
    assert.deepEqual((await explain(user, near)).reasons, [
      'Similar to the track you started from',
    ]);
  });

  it('takes the reasons from the wave that is asked about, or else one that has played', async () => {
    const user = await listenerOf(server, [{}]);
    const [track] = user.tracks;
    const seed = { kind: 'track', id: track.id };
    const firstKind = async query =>
      (await explain(user, track, query)).details[0].kind;
    const wave = await startWave(user, { character: 'discover' });
    await startWave(user, { seed, prepared: true });
    assert.equal(await firstKind(), 'unheard');
    await startWave(user, { seed });
    assert.equal(await firstKind(), 'seed');
    assert.equal(await firstKind(`?waveId=${wave.id}`), 'unheard');
  });

  it('says only what holds when it is read', async () => {
    const user = await listenerOf(server, [{}, {}, {}]);
    const [liked, finished, unheard] = user.tracks;
    const reasonsOf = async track => (await explain(user, track)).reasons;
    await send(user, eventOf('like', liked), eventOf('finish', finished));
    await startWave(user, { character: 'familiar' });
    assert.deepEqual(await reasonsOf(liked), ['You liked this track']);
    await send(user, eventOf('unlike', liked), eventOf('finish', finished));
    assert.deepEqual(await reasonsOf(liked), ['Its reason no longer holds']);
    assert.deepEqual(await reasonsOf(finished), ['You finished it 2 times']);

    await startWave(user, { character: 'discover' });
    assert.deepEqual(await reasonsOf(unheard), ['New to you']);
    await send(user, eventOf('skip', unheard));
    assert.deepEqual(await reasonsOf(unheard), ['Its reason no longer holds']);
  });

  it('says that a track is back after a rest only once it has had its turn', async () => {
    const user = await listenerOf(server, Array(10).fill({}));
    const wave = await startWave(user, { character: 'discover' });
    const [track] = (await nextBatch(user, wave)).tracks;
    assert.deepEqual((await explain(user, track)).reasons, ['New to you']);
    await send(user, eventOf('skip', track));
    assert.deepEqual((await explain(user, track)).details, [
      { kind: 'rested' },
    ]);
  });

  it('says that someone stays with an album only while they mostly finish it', async () => {
    const user = await listenerOf(server, Array(9).fill({ artist: 'Kiln' }));
    const [track, ...others] = user.tracks;
    const play = (kind, tracks) =>
      send(user, ...tracks.map(each => eventOf(kind, each)));
    const isCredited = async () =>
      (await explain(user, track)).details.some(({ kind }) => kind === 'album');
    await play('finish', others.slice(0, 1));
    await startWave(user);
    assert.equal(await isCredited(), false);
    await play('finish', others.slice(1, 3));
    await startWave(user);
    assert.equal(await isCredited(), true);
    await play('skip', others.slice(3));
    assert.equal(await isCredited(), false);
  });

  it('links no like from across the map, even if there is no other', async () => {
    const user = await listenerOf(server);
    await send(user, eventOf('like', user.inStyle('Neon')[0]));
    const { neighbors } = await explain(user, user.inStyle('Ember')[0]);
    assert.deepEqual(neighbors, []);
  });

  it('links the liked tracks that are really near', async () => {
    const user = await listenerOf(server);
    const [track, ...near] = user.inStyle('Ember').slice(0, 3);
    const far = user.inStyle('Neon').slice(0, 3);
    await send(
      user,
      ...[track, ...near, ...far].map(each => eventOf('like', each)),
    );
    const { neighbors } = await explain(user, track);
    assert.deepEqual(
      distinct(neighbors.map(neighbor => neighbor.trackId)),
      distinct(near.map(each => each.id)),
    );
  });

  it('counts recent finishes and skips, in the wave and outside it', async () => {
    const user = await listenerOf(server, [{}]);
    const [track] = user.tracks;
    const inWave = { waveSessionId: (await startWave(user)).id };
    await send(
      user,
      ...['finish', 'finish', 'skip', 'like'].map(kind =>
        eventOf(kind, track, inWave),
      ),
      eventOf('skip', track),
      eventOf('finish', track, { at: minutesAgo(31 * DAY) }),
    );
    assert.deepEqual((await user.get('/api/wave/finish-rates')).body, {
      days: 30,
      wave: { finishes: 2, skips: 1 },
      elsewhere: { finishes: 0, skips: 1 },
    });
  });
});
