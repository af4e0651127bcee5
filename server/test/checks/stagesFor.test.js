import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { needsBuild, stagesFor } from '../../../dev/checks/stagesFor.js';

describe('the checks for a change', () => {
  it('are only Prettier for a page of the docs', () => {
    assert.match(
      stagesFor(['README.md'], []).join('\n'),
      /^npx prettier .* README\.md$/,
    );
  });

  it("are a server area's own tests and those that import it, with no build", () => {
    const stages = stagesFor(
      ['server/src/party/index.js'],
      ['server/test/faults/outages.test.js'],
    );
    const folders = stages.join(' ').match(/(?<=server\/test\/)\w+/g);
    assert.deepEqual(new Set(folders), new Set(['party', 'faults']));
    assert.ok(!stages.some(needsBuild));
  });

  it('give each test to its own runner, whatever its name', () => {
    assert.deepEqual(
      stagesFor(
        ['dev/testLogins.js'],
        ['__tests__/a b.test.js', 'e2e/c.spec.js'],
      ).slice(-2),
      [
        "npx jest --runTestsByPath '__tests__/a b.test.js'",
        'npx playwright test e2e/c.spec.js',
      ],
    );
  });

  for (const [change, file, stage] of [
    ['a migration', 'server/migrations/1_new.sql', 'npm run test:server'],
    ['a deleted module', 'src/gone.js', 'npm run lint'],
    ['code that only browsers run', 'web/index.html', 'npm run test:browser'],
    ['native code', 'android/build.gradle', 'npm run test:native'],
    ['a dependency', 'package-lock.json', 'npm test'],
  ]) {
    it(`include "${stage}" for ${change}`, () => {
      assert.ok(stagesFor([file], []).includes(stage));
    });
  }
});
