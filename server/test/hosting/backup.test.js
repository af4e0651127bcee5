import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import isMatch from 'lodash/isMatch.js';
import { createThrowAwayDatabase } from '../../../dev/databases.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createApiCaller } from '../support/apiCaller.js';
import { scanned } from '../support/music.js';
import { needsProgram } from '../support/programs.js';
import { startTestServer } from '../support/testServer.js';
import { createUsedHousehold, run } from './usedHousehold.js';

const VERSIONS_DIR = fileURLToPath(
  new URL('../../../dev/upgradeSamples/versions', import.meta.url),
);

describe(
  'a backup, restored with the music at a new path',
  needsProgram('pg_dump'),
  () => {
    let household;
    const newPaths = {};
    before(async () => {
      household = await createUsedHousehold();
      for (const name of ['MUSIC_DIR', 'EXTRA_MUSIC_DIRS']) {
        newPaths[name] = `${household.variables[name]}-new`;
        // A copy, so every file also has a new time, as on another machine.
        await cp(household.variables[name], newPaths[name], {
          recursive: true,
        });
      }
    });
    after(() => household.close());

    async function signInToRestored(t, dump) {
      const fresh = await createThrowAwayDatabase();
      await run('pg_restore', ['--no-owner', '--dbname', fresh.url, dump]);
      const restored = await startTestServer({
        DATABASE_URL: fresh.url,
        ...newPaths,
      });
      t.after(() => restored.close().then(fresh.drop));
      await scanned(restored);
      const { body } = await restored.nobody.post('/api/auth/login', {
        username: 'kitchen',
        password: TEST_PASSWORD,
      });
      return createApiCaller(restored.url, body.token);
    }

    async function assertPlaylistAndLikesPlay(kitchen) {
      const { id } = (await kitchen.get('/api/playlists')).body.items.find(
        ({ name }) => name === 'Both',
      );
      const { items } = (await kitchen.get(`/api/playlists/${id}/entries`))
        .body;
      assert.deepEqual(
        items.map(({ title, liked }) => [title, liked]),
        [
          ['private track', true],
          ['main track', true],
        ],
      );
      assert.equal((await kitchen.get('/api/tracks')).body.total, 2);
      assert.equal((await kitchen.get('/api/events')).body.total, 2);
      assert.equal((await kitchen.post('/api/wave', {})).status, 200);
      assert.equal(
        (await kitchen.get(`/api/tracks/${items[0].id}/stream`)).status,
        200,
      );
    }

    it('loses nothing', async t => {
      const dump = `${newPaths.MUSIC_DIR}.dump`;
      await household.backUp(dump);
      const kitchen = await signInToRestored(t, dump);
      const everythingOf = async person => [
        (await person.get('/api/ping')).body.id,
        (await person.get('/api/account/export')).body,
      ];
      assert.deepEqual(
        await everythingOf(kitchen),
        await everythingOf(household.kitchen),
      );
      await assertPlaylistAndLikesPlay(kitchen);
    });

    for (const version of readdirSync(VERSIONS_DIR)) {
      it(`still opens where version ${version} made it`, async t => {
        const sample = `${VERSIONS_DIR}/${version}`;
        const kitchen = await signInToRestored(t, `${sample}/database.dump`);
        await assertPlaylistAndLikesPlay(kitchen);
        // The first version's sample has none.
        if (existsSync(`${sample}/export.json`)) {
          const { body } = await kitchen.get('/api/account/export');
          const then = JSON.parse(readFileSync(`${sample}/export.json`));
          assert.ok(isMatch(body, then), JSON.stringify(body));
        }
      });
    }
  },
);
