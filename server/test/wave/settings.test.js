import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import { ACTIVITIES, CHARACTERS, MOODS } from '../../../protocol/wave.js';
import { misfit } from '../../../protocol/waveFit.js';
import { startTestServer } from '../support/testServer.js';
import { seedRandom } from './seedRandom.js';
import { distinct, listenerOf, styledTracks } from './styles.js';
import {
  analyse,
  eventOf,
  idsOf,
  minutesAgo,
  nextBatch,
  send,
  startWave,
} from './waveLibrary.js';

beforeEach(seedRandom);

const LAST_WEEK = { at: minutesAgo(10_000) };

const assertWithin = (values, allowed) =>
  assert.deepEqual(
    values.filter(value => !allowed.includes(value)),
    [],
  );

describe('the moods', () => {
  const moodsOf = feel =>
    MOODS.filter(
      mood => mood !== 'any' && misfit(feel, { mood, activity: 'any' }) === 0,
    );
  // Never exactly on a border, which belongs to both sides.
  const share = fc.nat(99).map(percent => (percent + 0.5) / 100);

  it('share no track', () =>
    fc.assert(
      fc.property(
        fc.record({
          intensity: share,
          cheer: share,
          pulse: share,
          bpm: fc.option(fc.integer({ min: 60, max: 210 })),
        }),
        feel => moodsOf(feel).length <= 1,
      ),
      { seed: 13, numRuns: 500 },
    ));

  it('count the fiercest music as energetic, however bright', () =>
    assert.deepEqual(
      moodsOf({ intensity: 0.95, cheer: 0.9, pulse: 0.4, bpm: 90 }),
      ['energetic'],
    ));

  it('let a steady beat be calm only when it is slow', () => {
    const gentle = { intensity: 0.2, cheer: 0.9, pulse: 0.7 };
    assert.deepEqual(moodsOf({ ...gentle, bpm: 72 }), ['calm']);
    assert.deepEqual(moodsOf({ ...gentle, bpm: 124 }), []);
  });
});

describe('wave settings', () => {
  let server, user;
  const fitOf = async (listener, settings) =>
    (await listener.get(`/api/wave/fit?${new URLSearchParams(settings)}`)).body;

  before(async () => {
    server = await startTestServer();
    user = await listenerOf(server);
  });
  after(() => server.close());

  for (const [settings, styles] of [
    [{ mood: 'calm' }, ['Meadow', 'Harbour']],
    [{ mood: 'melancholic' }, ['Ember']],
    [{ mood: 'upbeat' }, ['Harbour', 'Parade']],
    [{ mood: 'energetic' }, ['Neon', 'Furnace']],
    [{ activity: 'sleep' }, ['Meadow', 'Ember']],
    [{ activity: 'work' }, ['Meadow', 'Ember', 'Harbour', 'Parade']],
    [{ activity: 'road' }, ['Harbour', 'Parade', 'Neon', 'Furnace']],
    [{ activity: 'workout' }, ['Furnace']],
    [{ activity: 'party' }, ['Neon']],
  ]) {
    it(`plays only what fits ${Object.values(settings)}`, async () => {
      const wave = await startWave(user, settings);
      assertWithin(user.stylesOf(wave), styles);
      assert.deepEqual(wave.widened, Array(10).fill([]));
      const { fitting, total } = await fitOf(user, settings);
      assert.ok(fitting >= 20 && fitting <= total / 2, `${fitting} fit`);
    });
  }

  it('keeps to the tracks of each character', async () => {
    const listener = await listenerOf(server);
    const housemate = await server.addUser('member', {
      folderIds: [listener.folderId],
    });
    const [known, skipped, popular] = ['Meadow', 'Ember', 'Neon'].map(
      listener.inStyle,
    );
    const plays = (kind, tracks) =>
      tracks.map(track => eventOf(kind, track, LAST_WEEK));
    await send(listener, ...plays('finish', known), ...plays('skip', skipped));
    await send(housemate, ...plays('finish', [...popular, ...popular]));
    const overnight = [...skipped, ...skipped, ...skipped];
    await send(
      housemate,
      ...overnight.map(track => eventOf('finish', track, { teaches: false })),
    );

    const stylesFor = async character =>
      distinct(listener.stylesOf(await startWave(listener, { character })));
    assert.deepEqual(await stylesFor('familiar'), ['Meadow']);
    assert.deepEqual(await stylesFor('popular-in-library'), ['Neon']);
    assertWithin(await stylesFor('discover'), [
      'Harbour',
      'Parade',
      'Neon',
      'Furnace',
    ]);
    assert.equal(
      (await fitOf(listener, { character: 'discover' })).fitting,
      96,
    );
  });

  it("tells a device the feel of its downloads, and of no one else's music", async () => {
    const listener = await listenerOf(server);
    const stranger = await listenerOf(server, [{}]);
    const asked = [
      listener.tracks[0],
      listener.tracks.at(-1),
      stranger.tracks[0],
    ];
    const { body } = await listener.post('/api/wave/feels', {
      trackIds: asked.map(({ id }) => id),
    });
    assert.deepEqual(
      body.items.map(({ feel }) => feel.intensity < 0.2),
      [true, false],
    );
  });

  it('widens only when all that fits is used up, and says so', async () => {
    const listener = await listenerOf(
      server,
      styledTracks({ artists: 1, tracks: 4 }),
    );
    const wave = await startWave(listener, { activity: 'party' });
    assert.deepEqual(
      listener.stylesOf(wave).slice(0, 4),
      Array(4).fill('Neon'),
    );
    assert.deepEqual(wave.widened, [
      ...Array(4).fill([]),
      ...Array(6).fill(['activity']),
    ]);
    const { body } = await listener.get(
      `/api/tracks/${wave.tracks[4].id}/pick`,
    );
    assert.equal(
      body.reasons.at(-1),
      'Party tracks ran out, so the wave widened',
    );
  });

  it('spaces artists among the few tracks that fit', async () => {
    const fitting = [...'AAABC'].map(artist => ({
      artist,
      genres: ['Ambient'],
    }));
    const listener = await listenerOf(server, [
      ...fitting,
      ...Array(20).fill({}),
    ]);
    const { tracks } = await startWave(listener, { mood: 'calm' });
    assert.match(
      tracks.map(track => track.artistName).join(),
      /^A,[BC],A,[BC],A,/,
    );
  });

  it('never runs dry, whatever is combined', async () => {
    const listener = await listenerOf(
      server,
      styledTracks({ artists: 2, tracks: 2 }),
    );
    for (const [place, mood] of MOODS.entries()) {
      for (const [step, activity] of ACTIVITIES.entries()) {
        const character = CHARACTERS[(place + step) % CHARACTERS.length];
        const wave = await startWave(listener, { mood, activity, character });
        const played = [wave, await nextBatch(listener, wave)].flatMap(idsOf);
        assert.equal(played.length, 20);
        assert.ok(activity === 'sleep' || new Set(played).size === 20);
      }
    }
  });

  it('goes by genre names before analysis, then by one track an album', async () => {
    const styled = styledTracks({ artists: 4 });
    const genres = { Meadow: ['Heavy Metal'], Furnace: ['Dark Ambient'] };
    const listener = await listenerOf(
      server,
      styled.map(({ style, artist }) => ({
        style,
        artist,
        genres: genres[style] ?? [],
      })),
    );
    const stylesForSleep = async () =>
      listener.stylesOf(await startWave(listener, { activity: 'sleep' }));
    assertWithin(await stylesForSleep(), ['Furnace']);

    await analyse(
      server.db,
      listener.tracks
        .map((track, place) => ({ ...track, sound: styled[place].sound }))
        .filter((_, place) => place % 12 < 4),
    );
    assertWithin(await stylesForSleep(), ['Meadow', 'Ember']);
  });

  it('chooses varied offline tracks that a device can match to a mood', async () => {
    const offline = async () =>
      (await user.get('/api/wave/offline?size=50')).body.items;
    const items = await offline();
    assert.equal(distinct(items.map(item => item.track.id)).length, 50);
    assert.ok(distinct(items.map(item => item.track.artistId)).length >= 30);
    assert.ok(items.every(({ score }) => score > 0 && score <= 1));
    const tracks = items
      .filter(
        ({ feel }) =>
          misfit(feel, { mood: 'melancholic', activity: 'any' }) === 0,
      )
      .map(item => item.track);
    assert.deepEqual(distinct(user.stylesOf({ tracks })), ['Ember']);
    assert.deepEqual(await offline(), items);
  });

  it('refuses settings and sizes that do not exist', async () => {
    assert.equal((await user.post('/api/wave', { mood: 'glad' })).status, 400);
    assert.equal((await user.get('/api/wave/offline?size=501')).status, 400);
  });
});
