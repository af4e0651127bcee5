import { fileURLToPath } from 'node:url';
import { dropDatabase } from '../../../dev/databases.js';
import { createTestEnvironment } from './testEnvironment.js';

export const DEV_SERVER = fileURLToPath(
  new URL('../../../dev/devServer.js', import.meta.url),
);

/** The variables of a 1 GB machine that has no development database and no demo music yet. */
export async function createFirstDevEnvironment() {
  const { variables, remove } = await createTestEnvironment();
  const [name] = /woodnote_test_\w+/.exec(variables.DATABASE_URL);
  return {
    variables: {
      ...variables,
      HOME: variables.DATA_DIR,
      NODE_OPTIONS: '--max-old-space-size=512',
    },
    remove: () => Promise.all([remove(), dropDatabase(`${name}_dev`)]),
  };
}
