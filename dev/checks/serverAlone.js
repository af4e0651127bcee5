// Checks that the built server runs with only its own production dependencies, as docs/guide/hosting.md says.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiCaller } from '../../server/test/support/apiCaller.js';
import { spawnServer } from '../../server/test/support/serverProcess.js';
import { createTestEnvironment } from '../../server/test/support/testEnvironment.js';
import { whenIdle } from '../../server/test/support/whenIdle.js';
import { createThrowAwayDatabase } from '../databases.js';
import {
  DEMO_MUSIC_DIR,
  composeDemoMusic,
} from '../demoMusic/composeDemoMusic.js';

const SHIPPED = [
  'dist',
  'protocol',
  'server',
  'package.json',
  'package-lock.json',
];

const copy = await mkdtemp(path.join(tmpdir(), 'woodnote-alone-'));
for (const name of SHIPPED) {
  await cp(name, path.join(copy, name), {
    recursive: true,
    filter: file => !file.endsWith('node_modules'),
  });
}
execFileSync(
  'npm',
  [
    'ci',
    '--omit=dev',
    '--workspace',
    'server',
    '--ignore-scripts',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
  ],
  { cwd: copy, stdio: 'inherit' },
);
assert.ok(!existsSync(path.join(copy, 'node_modules/react-native')));
await composeDemoMusic().everything;

const environment = await createTestEnvironment(
  {
    DEMO_MUSIC_DIR,
    ANALYSIS: 'on',
  },
  { createDatabase: createThrowAwayDatabase },
);
const server = spawnServer(environment.variables, {
  script: path.join(copy, 'server/src/main.js'),
});
try {
  const url = await server.url();
  const guest = createApiCaller(
    url,
    (await createApiCaller(url).post('/api/auth/demo')).body.token,
  );
  await whenIdle(guest, 'scan');
  await whenIdle(guest, 'analysis');
  const [track] = (await guest.post('/api/wave', {})).body.tracks;
  assert.equal(typeof track.trackGain, 'number');
  for (const route of [
    '/',
    track.artworkUrl,
    `/api/tracks/${track.id}/stream?quality=normal`,
    '/api/taste-map',
  ]) {
    assert.equal((await guest.get(route)).status, 200, route);
  }
  assert.doesNotMatch(server.output(), /ERROR|WARN/);
  console.log('The server runs a demo with only its own dependencies.');
} finally {
  await server.stop();
  await Promise.all([environment.remove(), rm(copy, { recursive: true })]);
}
