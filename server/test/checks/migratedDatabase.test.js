import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { createMigratedDatabase } from '../../../dev/databases.js';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';

test('test databases made at once each have every migration, and share no rows', async t => {
  const databases = await Promise.all([1, 2, 3].map(createMigratedDatabase));
  t.after(() => Promise.all(databases.map(({ drop }) => drop())));
  const files = await readdir(new URL('../../migrations', import.meta.url));
  for (const { url } of databases) {
    const { rows } = await connectOrExplain(url, client =>
      client.query('delete from migrations returning name'),
    );
    assert.deepEqual(
      rows.map(({ name }) => `${name}.sql`).sort(),
      files.sort(),
    );
  }
});
