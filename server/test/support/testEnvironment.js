import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMigratedDatabase } from '../../../dev/databases.js';

/** The variables of a server on loopback, with a database, a data folder and a key of its own. */
export async function createTestEnvironment(
  variables = {},
  { createDatabase = createMigratedDatabase } = {},
) {
  const database = await createDatabase();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'woodnote-data-'));
  const keyFile = `${dataDir}.key`;
  return {
    variables: {
      DATABASE_URL: database.url,
      DATA_DIR: dataDir,
      KEY_FILE: keyFile,
      HOST: '127.0.0.1',
      PORT: '0',
      DISCOVERY: 'off',
      ANALYSIS: 'off',
      ...variables,
    },
    remove: () =>
      Promise.all([
        database.drop(),
        rm(dataDir, { recursive: true, force: true }),
        rm(keyFile, { force: true }),
      ]),
  };
}
