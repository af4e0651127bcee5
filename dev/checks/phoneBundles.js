// Bundles the phone app as a release does, compiles it to Hermes bytecode, and fails if tooling got in.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const TOOLING = /^(dev|e2e|bench|__tests__|server)[\\/]/;
const HERMES_BUILD = {
  // The compiler is not published for Linux on Arm.
  linux: process.arch === 'x64' && 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

const run = (program, words) =>
  execFileSync(program, words, { stdio: ['ignore', 'ignore', 'inherit'] });

function checkBundle(os, folder) {
  const [bundle, sourceMap, bytecode] = ['js', 'map', 'hbc'].map(extension =>
    join(folder, `${os}.${extension}`),
  );
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${os}`,
    '--dev=false',
    '--minify=false',
    // Metro's default would leave one of two cores idle.
    `--max-workers=${availableParallelism()}`,
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  const strays = JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => relative('.', source))
    .filter(source => TOOLING.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${os} bundle holds ${strays.join(', ')}`);
  }
  if (!HERMES_BUILD) {
    console.log(`${os}: bundled, but this machine has no Hermes compiler`);
    return;
  }
  run(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log(
    `${os}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

const folder = mkdtempSync(join(tmpdir(), 'woodnote-bundles-'));
try {
  checkBundle('ios', folder);
  checkBundle('android', folder);
} finally {
  rmSync(folder, { recursive: true });
}
