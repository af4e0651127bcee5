import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { checksOf } from '../libraryChecks.js';
import { makeScratchDir, removeDir } from '../scannedLibrary.js';

const ARCHIVES = ['libraries.tar.gz', 'collectors.tar.gz'];
const NEED_FFMPEG = ['mp3-vbr-no-header', 'ogg-and-opus'];

const casesDir = await makeScratchDir();
for (const name of ARCHIVES) {
  const archive = path.join(import.meta.dirname, '../fixtures', name);
  execFileSync('tar', ['-xzf', archive, '-C', casesDir]);
}

export const describeAwkwardLibraries = library =>
  describe('awkward libraries', () => {
    after(() => removeDir(casesDir));
    const checks = checksOf(library);

    for (const name of readdirSync(casesDir)) {
      const { why, ...expected } = JSON.parse(
        readFileSync(path.join(casesDir, name, 'expected.json')),
      );
      const isHeard = expected.tracks.some(({ tones }) => tones);
      const options = isHeard || NEED_FFMPEG.includes(name) ? needsFfmpeg : {};
      it(`${name}: ${why}`, options, async () => {
        await rename(path.join(casesDir, name, 'music'), library.musicDir);
        await library.scan();
        for (const [aspect, wanted] of Object.entries({
          problems: [],
          ...expected,
        })) {
          await checks[aspect](wanted, expected);
        }
      });
    }
  });
