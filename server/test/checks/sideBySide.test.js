import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { spawnServer } from '../support/serverProcess.js';

const script = path.join(
  import.meta.dirname,
  '../../../dev/checks/sideBySide.js',
);
const run = (args, cwd) => spawnServer({}, { script, args, cwd });

describe('stages run side by side', () => {
  it(
    'overlap, and print their output in one piece each',
    { skip: availableParallelism() < 2 },
    async t => {
      const folder = await mkdtemp(path.join(tmpdir(), 'woodnote-stages-'));
      t.after(() => rm(folder, { recursive: true }));
      const meet = (own, other) =>
        `echo ${own} 1; touch ${own}; until [ -e ${other} ]; do sleep 0.05; done; echo ${own} 2`;
      const stages = run([meet('a', 'b'), meet('b', 'a')], folder);
      t.after(() => stages.stop());
      await stages.printed(/^a 1\na 2\n[^]*^b 1\nb 2\n/m);
      assert.equal(await stages.exited, 0);
    },
  );

  it('fail if any one fails, after all have run', async () => {
    const stages = run([
      'exit 3',
      ...Array.from({ length: 5 }, () => 'echo passed'),
    ]);
    assert.equal(await stages.exited, 1);
    assert.equal(stages.output().match(/^passed$/gm).length, 5);
  });

  it('fail when they are interrupted', async () => {
    const stages = run(['echo begun; exec sleep 600']);
    await stages.printed(/^begun$/m);
    assert.equal(await stages.stop('SIGINT'), 1);
  });
});
