// The first `npm run dev` bundles the app's libraries and composes the demo while its server
// runs, which takes over a gigabyte. A small machine does them beforehand, one at a time.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { MEMORY_GB } from './machineMemory.js';

const ROOMY_FROM_GB = 2;

function runSparingly(script, ...args) {
  const heap = ['--max-old-space-size=256', '--max-semi-space-size=4'];
  const file = path.join(import.meta.dirname, script);
  // If it fails, the dev server tries again and reports why.
  spawnSync(process.execPath, [...heap, file, ...args], {
    stdio: 'inherit',
    // The bundler's allocator then hands freed memory back at once.
    env: { ...process.env, MIMALLOC_PURGE_DELAY: '0' },
  });
}

if (MEMORY_GB < ROOMY_FROM_GB) {
  console.log('Preparing the app and the demo. The first time takes a while.');
  runSparingly('bundleDependencies.js');
  const { DEMO_MUSIC_DIR } = await import('./demoMusic/composeDemoMusic.js');
  runSparingly('demoMusic/main.js', DEMO_MUSIC_DIR);
}
