// Lints and tests what differs from where this branch left a base, committed or not.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { runStages } from './runStages.js';
import { needsBuild, stagesFor } from './stagesFor.js';

// Jest can follow the imports of any runner's tests.
const IMPORT_GRAPH = {
  rootDir: '.',
  testRegex: '\\.(test|spec)\\.jsx?$',
  // Through this file, every server test would import every area.
  modulePathIgnorePatterns: ['<rootDir>/server/src/server.js'],
};

const output = (program, ...words) =>
  execFileSync(program, words, { encoding: 'utf8' });

const changedSince = base =>
  [
    output(
      'git',
      'diff',
      '-z',
      '--name-only',
      '--no-renames',
      '--merge-base',
      base,
      '--',
    ),
    output('git', 'ls-files', '-z', '--others', '--exclude-standard'),
  ].flatMap(names => names.split('\0').filter(Boolean));

const testsImporting = files =>
  JSON.parse(
    output(
      'npx',
      'jest',
      `--config=${JSON.stringify(IMPORT_GRAPH)}`,
      '--listTests',
      '--json',
      '--findRelatedTests',
      ...files,
    ),
  ).map(file => path.relative('.', file));

const [base = 'main'] = process.argv.slice(2);
const changed = changedSince(base);
const stages =
  changed.length > 0 ? stagesFor(changed, testsImporting(changed)) : [];
if (stages.length === 0) {
  console.log(`Nothing to check has changed since ${base}.`);
} else {
  if (stages.some(needsBuild)) {
    await import('./prepare.js');
  }
  process.exitCode = (await runStages(stages)) ? 0 : 1;
}
