import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { countOf, listenerOf, styledTracks } from './styles.js';
import { eventOf, idsOf, nextBatch, send, startWave } from './waveLibrary.js';

beforeEach(seedRandom);

const recording = (letter, count = 4, fields = {}) =>
  Array.from({ length: count }, (_, at) => ({
    title: `${letter}${at + 1}`,
    artist: `Quartet ${letter}`,
    movementNumber: at + 1,
    ...fields,
  }));
const songs = count => Array(count).fill({ title: '-' });

async function listenerOfWorks(given) {
  const user = await listenerOf(server, given);
  await server.db.run(sql`
    update tracks set work = 'Quartet in F', movement_number = "movementNumber"
    from json_to_recordset(${JSON.stringify(user.tracks)}) as given (id bigint, "movementNumber" integer)
    where tracks.id = given.id and "movementNumber" is not null`);
  return user;
}

const titlesOf = tracks => tracks.map(track => track.title).join('');

const server = await startSharedServer();

describe('a work in a wave', () => {
  it('plays whole and in order, one recording at a time', async () => {
    const user = await listenerOfWorks([
      ...recording('a'),
      ...recording('b'),
      ...recording('c', 4, { artist: 'Quartet b' }),
      ...songs(9),
    ]);
    let batch = await startWave(user);
    for (let round = 0; round < 5; round++) {
      assert.match(titlesOf(batch.tracks), /^(-|([abc])1\2[2]\2[3]\2[4])+$/);
      assert.ok(batch.tracks.length >= 10 && batch.tracks.length < 14);
      batch = await nextBatch(user, batch);
    }
  });

  it('leaves out a movement that is kept out, and says why the others came', async () => {
    const user = await listenerOfWorks([...recording('a'), ...songs(9)]);
    const [first, second, third] = user.tracks;
    await user.post('/api/wave/keep-outs', {
      kind: 'track',
      target: second.id,
    });
    const seed = { kind: 'track', id: third.id };
    const wave = await startWave(user, { seed });
    assert.equal(titlesOf(wave.tracks), 'a1a3a4-------');
    const { body } = await user.get(`/api/tracks/${first.id}/pick`);
    assert.deepEqual(body.details, [{ kind: 'work', name: 'Quartet in F' }]);
  });

  it('leaves out a movement that is "Not this mood"', async () => {
    const user = await listenerOfWorks(recording('a'));
    const calm = { mood: 'calm' };
    await send(
      user,
      eventOf('correction', user.tracks[1], { ...calm, isWrong: true }),
    );
    assert.match(titlesOf((await startWave(user, calm)).tracks), /^(a1a3a4)+$/);
  });

  it('returns only after half of the other tracks', async () => {
    const user = await listenerOfWorks([
      ...recording('a'),
      ...recording('b', 3),
      ...songs(5),
    ]);
    let batch = await startWave(user);
    const ids = idsOf(batch);
    while (ids.length < 80) {
      batch = await nextBatch(user, batch);
      ids.push(...idsOf(batch));
    }
    const early = ids.filter((id, at) =>
      ids.slice(at + 1, at + 7).includes(id),
    );
    assert.deepEqual(early, [], titlesOf(ids.map(id => user.byId.get(id))));
  });

  it('is downloaded whole for the offline wave, or not at all', async () => {
    const user = await listenerOfWorks(
      [...'abcdefghijklmnop'].flatMap(letter => recording(letter)),
    );
    const { items } = (await user.get('/api/wave/offline?size=50')).body;
    assert.match(
      titlesOf(items.map(item => item.track)),
      /^(([a-p])1\2[2]\2[3]\2[4]){12}$/,
    );
  });
});

describe('a wave that carries on from a queue', () => {
  it('stays near what played, and does not play it again', async () => {
    const user = await listenerOf(server, styledTracks({ artists: 14 }));
    const trackIds = idsOf({ tracks: user.inStyle('Parade').slice(0, 8) });
    const wave = await startWave(user, { seed: { kind: 'queue', trackIds } });
    const batches = [wave, await nextBatch(user, wave)];
    assert.ok(!batches.flatMap(idsOf).some(id => trackIds.includes(id)));
    assert.ok(countOf(user.stylesOf(wave), 'Parade') >= 8);
  });
});
