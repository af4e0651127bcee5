import assert from 'node:assert/strict';
import { it } from 'node:test';
import sql from 'sql-template-tag';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { apply, settled } from './bring.js';
import { listenerWithMusic } from './listener.js';

const server = await startSharedServer();

it("gives the tags of a listener's own tracks to whoever claims them", async () => {
  const person = await listenerWithMusic(server);
  const other = await listenerWithMusic(server);
  const ids = [person.tracks[0].id, other.tracks[1].id];
  await server.db.run(
    sql`update tracks set tag_rating = 70, tag_play_count = 9 where id = any(${ids})`,
  );
  assert.deepEqual(await read(person, '/imports/tags'), { tracks: 1 });

  const ready = await settled(
    person,
    await person.post('/api/imports/tags/read'),
  );
  assert.deepEqual([ready.matched, ready.missing], [1, 0]);
  await apply(person, ready);
  assert.deepEqual(await person.each('rating'), [70, null, null]);
  assert.deepEqual(await person.each('playCount'), [9, 0, 0]);
  assert.deepEqual(await person.history(), []);
  assert.deepEqual(await other.each('rating'), [null, null, null]);
});
