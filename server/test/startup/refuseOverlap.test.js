import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { refuseOverlap } from '../../src/files/refuseOverlap.js';
import { createLog } from '../../src/startup/log.js';

test('music folders may not overlap, also through a link', async t => {
  const scratch = await mkdtemp(path.join(tmpdir(), 'woodnote-overlap-'));
  t.after(() => rm(scratch, { recursive: true }));
  const musicDir = path.join(scratch, 'music');
  const link = path.join(scratch, 'link');
  await mkdir(path.join(musicDir, 'inner'), { recursive: true });
  await symlink(path.join(musicDir, 'inner'), link);
  const check = others =>
    refuseOverlap(
      { musicDir, extraMusicDirs: [], ...others },
      createLog('error'),
    );

  for (const other of [musicDir, link, scratch]) {
    await assert.rejects(check({ extraMusicDirs: [other] }), /may not overlap/);
  }
  await assert.rejects(check({ demoMusicDir: link }), /may not overlap/);
  await check({ extraMusicDirs: [`${musicDir}-2`] });
});
