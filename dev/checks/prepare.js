// Makes what several stages read: the built app and the demo music. What is up to date is left
// untouched, so this is safe while another stage uses it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { contentKey } from '../contentKey.js';
import { composeDemoMusic } from '../demoMusic/composeDemoMusic.js';

const SOURCES_KEY = contentKey([
  'assets',
  'patches',
  'protocol',
  'src',
  'web',
  'app.json',
  'package.json',
  'package-lock.json',
  'vite.config.js',
]);
const LAST_BUILD = 'dev/.cache/last-build';

const buildKey = () => `${SOURCES_KEY} ${contentKey(['dist'])}`;

const isBuilt = () =>
  ['dist', LAST_BUILD].every(existsSync) &&
  readFileSync(LAST_BUILD, 'utf8') === buildKey();

async function build() {
  const [code] = await once(
    spawn('npm run build', { shell: true, stdio: 'inherit' }),
    'exit',
  );
  if (code !== 0) {
    process.exit(1);
  }
  mkdirSync(path.dirname(LAST_BUILD), { recursive: true });
  writeFileSync(LAST_BUILD, buildKey());
}

await Promise.all([isBuilt() || build(), composeDemoMusic().everything]);
