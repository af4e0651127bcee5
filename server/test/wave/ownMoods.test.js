import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import times from 'lodash/times.js';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { countOf, listenerOf } from './styles.js';
import {
  eventOf,
  idsOf,
  minutesAgo,
  nextBatch,
  send,
  startWave,
} from './waveLibrary.js';

const server = await startSharedServer();
beforeEach(seedRandom);

const CALM = { mood: 'calm' };
const inGenre = (style, count) =>
  times(count, () => ({ style, genres: [style] }));
const correction = (track, isWrong, minutes = 0) =>
  eventOf('correction', track, { ...CALM, isWrong, at: minutesAgo(minutes) });
const playsIn = async (user, settings, { id }) =>
  idsOf(await startWave(user, settings)).includes(id);

describe('"Not this mood"', () => {
  it('keeps a track out of that mood alone, for that listener alone, however far it widens', async () => {
    const user = await listenerOf(server, inGenre('Ambient', 4));
    const housemate = await server.addUser('member', {
      folderIds: [user.folderId],
    });
    const [track] = user.tracks;
    const wave = await startWave(user, CALM);
    await send(user, correction(track, true));

    assert.ok(!idsOf(await nextBatch(user, wave)).includes(track.id));
    assert.equal((await user.get('/api/wave/fit?mood=calm')).body.fitting, 3);
    const { reasons } = (await user.get(`/api/tracks/${track.id}/pick`)).body;
    assert.ok(!reasons.includes('Fits Calm'));
    assert.equal(await playsIn(user, {}, track), true);
    assert.equal(await playsIn(housemate, CALM, track), true);
  });

  it('counts once, and is undone by a later word even if that arrives first', async () => {
    const user = await listenerOf(server, inGenre('Ambient', 4));
    const [track] = user.tracks;
    const earlier = correction(track, true, 5);
    await send(user, correction(track, false, 4));
    await send(user, earlier);
    assert.deepEqual(await send(user, earlier), {
      accepted: 0,
      duplicates: 1,
      rejected: 0,
    });
    assert.equal(await playsIn(user, CALM, track), true);
    assert.deepEqual((await user.get('/api/marks/moods')).body.corrections, [
      { trackId: track.id, mood: 'calm', isWrong: false },
    ]);
  });

  it("is refused for no mood, and for someone else's track", async () => {
    const user = await listenerOf(server, [{}]);
    const stranger = await listenerOf(server, [{}]);
    const { rejected } = await send(
      user,
      { ...correction(user.tracks[0], true), mood: 'any' },
      correction(stranger.tracks[0], true),
    );
    assert.equal(rejected, 2);
  });
});

describe('finishes and skips in a mood', () => {
  it('let in near misses from an album that is finished in it, but no clear miss', async () => {
    // Intensity rises with the place, and Calm ends before the 19th.
    const ofAlbum = [0, 1, 2, 3, 4, 5, 19, 39];
    const user = await listenerOf(
      server,
      times(40, place => ({
        ...(ofAlbum.includes(place) && { artist: 'Lull' }),
        sound: {
          attack: 1 + place,
          majorness: ofAlbum.includes(place) || place === 20 ? 0.2 : -0.2,
          tempo: 70,
        },
      })),
    );
    const fitting = async () =>
      (await user.get('/api/wave/fit?mood=calm')).body.fitting;
    assert.equal(await fitting(), 6);
    await send(
      user,
      ...times(18, at =>
        eventOf('finish', user.tracks[at % 6], {
          ...CALM,
          at: minutesAgo(3000 - 100 * at),
        }),
      ),
    );
    assert.equal(await fitting(), 7);
    await startWave(user, CALM);
    const { details } = (
      await user.get(`/api/tracks/${user.tracks[19].id}/pick`)
    ).body;
    assert.equal(details.find(({ kind }) => kind === 'fits').basis, 'listener');
  });

  for (const [name, inCalm] of Object.entries({
    'a wave from the server': async user => ({
      waveSessionId: (await startWave(user, CALM)).id,
    }),
    'an offline wave': () => CALM,
  })) {
    it(`teach what it means to the listener, in ${name}`, async () => {
      const user = await listenerOf(server, [
        ...inGenre('Ambient', 40),
        ...inGenre('New Age', 40),
      ]);
      const [ambient, newAge] = ['Ambient', 'New Age'].map(user.inStyle);
      const calm = await inCalm(user);
      // Otherwise they prefer Ambient.
      const plays = times(10).flatMap(place => [
        ['skip', ambient[place], calm],
        ['finish', newAge[place], calm],
        ...[10, 20].flatMap(offset => [
          ['finish', ambient[offset + place]],
          ['skip', newAge[offset + place]],
        ]),
      ]);
      await send(
        user,
        ...plays.map(([kind, track, fields], place) =>
          eventOf(kind, track, { ...fields, at: minutesAgo(3000 - place) }),
        ),
      );
      await server.db.run(
        sql`delete from waves where user_id = ${user.user.id}`,
      );

      async function newAgeIn(settings) {
        const styles = [];
        while (styles.length < 60) {
          const wave = await startWave(user, {
            ...settings,
            character: 'discover',
          });
          styles.push(...user.stylesOf(wave));
        }
        return countOf(styles, 'New Age');
      }
      const counts = [await newAgeIn(CALM), await newAgeIn({})];
      assert.ok(counts[0] > 33 && counts[1] < 27, String(counts));
    });
  }
});
