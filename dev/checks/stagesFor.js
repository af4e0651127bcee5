import { existsSync, readdirSync } from 'node:fs';
import union from 'lodash/union.js';
import { quote } from 'shell-quote';

const AFFECTS_EVERYTHING =
  /^(package-lock\.json|patches\/|\.(eslint|prettier)|[\w-]+\.config\.c?js)/;
const READ_BY_NATIVE_CHECKS =
  /^(android|ios|assets|protocol|src|__tests__\/native)\//;
const ONLY_IN_BROWSERS = /^(web|src\/platform\/web)\//;
const CODE = /\.(jsx?|[cm]js)$/;

const withFiles = (command, files) =>
  files.length > 0 && `${command} ${quote(files)}`;

function lintStages(changed) {
  const present = changed.filter(existsSync);
  // An import of a file that is gone can be anywhere.
  if (changed.some(file => CODE.test(file) && !present.includes(file))) {
    return ['npm run lint'];
  }
  return [
    withFiles(
      'npx eslint --max-warnings 0',
      present.filter(file => CODE.test(file)),
    ),
    withFiles(
      'npx prettier --check --ignore-unknown --log-level warn',
      present,
    ),
  ];
}

function serverStage(changed, importers) {
  const folders = changed
    .map(file => /^server\/(?:src|migrations)\/([^/]+)/.exec(file)?.[1])
    .filter(Boolean)
    .map(area => `server/test/${area}/`);
  // What has no tests of its own, such as a migration, lies beneath every area.
  if (!folders.every(existsSync)) {
    return 'npm run test:server';
  }
  if (changed.some(file => /^server\/src\/.*Routes\.js$/.test(file))) {
    folders.push('server/test/access/');
  }
  const ofAreas = folders.flatMap(folder =>
    readdirSync(folder)
      .filter(name => name.endsWith('.test.js'))
      .map(name => folder + name),
  );
  return withFiles(
    'node --test --test-reporter=spec',
    union(ofAreas, importers),
  );
}

/** The commands that check the `changed` files, given the `tests` that import any of them. */
export function stagesFor(changed, tests) {
  const touches = pattern => changed.some(file => pattern.test(file));
  const testsIn = folder => tests.filter(file => file.startsWith(folder));
  if (touches(AFFECTS_EVERYTHING)) {
    return ['npm test'];
  }
  return [
    ...lintStages(changed),
    touches(READ_BY_NATIVE_CHECKS) && 'npm run test:native',
    withFiles('npx jest --runTestsByPath', testsIn('__tests__/')),
    serverStage(changed, testsIn('server/')),
    touches(ONLY_IN_BROWSERS)
      ? 'npm run test:browser'
      : withFiles('npx playwright test', testsIn('e2e/')),
  ].filter(Boolean);
}

/** Whether a stage runs a test that is served the built app. */
export const needsBuild = stage =>
  /^npm run test:(server|browser)|^npx playwright|^node .*builtApp/.test(stage);
