import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import omit from 'lodash/omit.js';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { whenBlocked } from '../support/whenBlocked.js';
import { apply, preview } from './bring.js';
import { iTunesXml } from './exports.js';
import { FERRY, listenerWithMusic } from './listener.js';

const server = await startSharedServer();

describe('an import whose work is cut off', () => {
  it('leaves nothing, and can be applied again', async () => {
    const person = await listenerWithMusic(server, [FERRY]);
    const xml = iTunesXml(
      [{ ...FERRY, keys: { Loved: true, 'Play Count': 2 } }],
      [{ Name: 'List', ids: [1] }],
    );
    const ready = await preview(person, xml);
    const failed = await server.db.transaction(async tx => {
      await tx.run({ text: 'lock undated_plays' });
      const applying = apply(person, ready);
      await whenBlocked(server.db);
      await server.db.run({
        text: `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
      });
      return applying;
    });
    assert.deepEqual(
      omit(failed, 'message'),
      omit({ ...ready, problem: 'interrupted' }, 'message'),
    );
    assert.deepEqual(
      [await person.each('liked'), await person.playlists()],
      [[false], []],
    );
    await apply(person, ready);
    assert.deepEqual(await person.each('playCount'), [2]);
  });

  it('is given up once the server that had it has gone silent', async () => {
    const person = await listenerWithMusic(server);
    await server.db.run({
      text: `
        insert into imports (user_id, name, state, alive_at)
        select $1, state, state, now() - interval '1 minute' from unnest('{reading,applying,undoing}'::text[]) state`,
      values: [person.user.id],
    });
    const { items } = await read(person, '/imports');
    assert.deepEqual(
      Object.fromEntries(items.map(({ name, state }) => [name, state])),
      {
        reading: 'failed',
        applying: 'ready',
        undoing: 'applied',
      },
    );
  });
});
