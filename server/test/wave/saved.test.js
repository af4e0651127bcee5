import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { SAVED_WAVES_MAX } from '../../../protocol/savedWaves.js';
import { startSharedServer } from '../support/sharedServer.js';

const save = (user, name, { id = randomUUID(), settings = {} } = {}) =>
  user.put(`/api/wave/saved/${id}`, { name, settings });
const namesOf = async user =>
  (await user.get('/api/wave/saved')).body.items.map(({ name }) => name);

const server = await startSharedServer();

describe('saved waves', () => {
  it('are made, renamed and deleted once, however often that is sent', async () => {
    const user = await server.addUser();
    const id = randomUUID();
    await Promise.all([
      save(user, ' Night ', { id }),
      save(user, ' Night ', { id }),
      save(user, 'Élan'),
    ]);
    assert.deepEqual(await namesOf(user), ['Élan', 'Night']);
    await save(user, 'Dusk', { id });
    assert.deepEqual(await namesOf(user), ['Dusk', 'Élan']);
    await user.delete(`/api/wave/saved/${id}`);
    assert.equal((await user.delete(`/api/wave/saved/${id}`)).status, 204);
    assert.deepEqual(await namesOf(user), ['Élan']);
  });

  it('are private, and in the export', async () => {
    const [user, other] = [await server.addUser(), await server.addUser()];
    const id = randomUUID();
    const rules = { all: [{ is: { genre: 'Jazz' } }] };
    await save(user, 'Mine', { id, settings: { mood: 'calm', rules } });
    await save(other, 'Theirs', { id });
    await other.delete(`/api/wave/saved/${id}`);
    assert.deepEqual(await namesOf(other), []);
    assert.deepEqual((await user.get('/api/account/export')).body.savedWaves, [
      {
        name: 'Mine',
        settings: { mood: 'calm', activity: 'any', character: 'mixed', rules },
      },
    ]);
  });

  it('need a name of their own, sound rules and room', async () => {
    const user = await server.addUser();
    const refusal = async (...given) =>
      (await save(user, ...given)).body.error.code;
    await Promise.all(
      Array.from({ length: SAVED_WAVES_MAX }, (_, at) =>
        save(user, `Wave ${at}`),
      ),
    );
    assert.equal((await namesOf(user)).length, SAVED_WAVES_MAX);
    assert.equal(await refusal(' '), 'name_missing');
    assert.equal(await refusal('WAVE 1'), 'wave_name_taken');
    assert.equal(
      await refusal('More', { settings: { rules: { all: 1 } } }),
      'bad_rules',
    );
    assert.equal(await refusal('More'), 'too_many_waves');
  });
});
