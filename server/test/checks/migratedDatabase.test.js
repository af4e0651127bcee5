import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { createMigratedDatabase } from '../../../dev/databases.js';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';

const SUMMARY = `
  select id, array(select name || '.sql' from migrations m order by m.id) as migrations
  from server_identity`;

test('test databases made at once each have every migration, and a server id of their own', async t => {
  const databases = await Promise.all([1, 2, 3].map(createMigratedDatabase));
  t.after(() => Promise.all(databases.map(({ drop }) => drop())));
  const files = await readdir(new URL('../../migrations', import.meta.url));
  const ids = new Set();
  for (const { url } of databases) {
    const { rows } = await connectOrExplain(url, own => own.query(SUMMARY));
    assert.deepEqual(rows[0].migrations, files.sort());
    ids.add(rows[0].id);
  }
  assert.equal(ids.size, databases.length);
});
