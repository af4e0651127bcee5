import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { watchFolder } from '../../src/scanner/watch/watchFolder.js';
import { watchTree } from '../../src/scanner/watch/watchTree.js';
import { waitFor } from '../support/waitFor.js';
import { makeScratchDir, removeDir } from './scannedLibrary.js';

describe(
  'watching a music folder',
  { skip: process.platform !== 'linux' },
  () => {
    let scratch;
    const at = name => path.join(scratch, name);
    const make = name => mkdir(at(name), { recursive: true });
    const move = (from, to) => rename(at(from), at(to));
    beforeEach(async () => {
      scratch = await makeScratchDir();
      await make('music');
    });
    afterEach(() => removeDir(scratch));

    it('sees changes deep in folders that were just made, moved in, renamed or replaced', async test => {
      let isChanged;
      const onChange = () => (isChanged = true);
      const tree = watchTree({ root: at('music'), onChange });
      test.after(tree.close);
      await Promise.all([make('in/Box/CD1'), make('again/Box/CD1')]);
      const steps = [
        () => make('music/Artist/Album'),
        () => writeFile(at('music/Artist/Album/1.mp3'), 'a'),
        () => move('in', 'music/in'),
        () => writeFile(at('music/in/Box/CD1/1.mp3'), 'a'),
        () => move('music/in', 'music/Artist/in'),
        () => writeFile(at('music/Artist/in/Box/CD1/1.mp3'), 'b'),
        () =>
          move('music/Artist/in', 'out').then(() =>
            move('again', 'music/Artist/in'),
          ),
        () => writeFile(at('music/Artist/in/Box/CD1/2.mp3'), 'a'),
      ];
      for (const step of steps) {
        // By now the system has delivered all that the step before caused.
        await nextTurn();
        await tree.refresh();
        await nextTurn();
        isChanged = false;
        await step();
        await waitFor(
          () => isChanged,
          () => String(step),
        );
      }
    });

    async function watchOnce(test) {
      const warnings = [];
      const folder = watchFolder({
        root: at('music'),
        dataDir: at('music/data'),
        onChange() {},
        onWarning: warning => warnings.push(warning),
      });
      test.after(folder.close);
      await folder.watchAll();
      return warnings;
    }

    it('spends no watch on clutter or on its own data', async test => {
      await Promise.all(
        ['Album/@eaDir/1.mp3', 'data/covers'].map(name =>
          make(`music/${name}`),
        ),
      );
      const watch = test.mock.method(fs, 'watch');
      assert.deepEqual(await watchOnce(test), []);
      assert.deepEqual(
        watch.mock.calls.map(call => call.arguments[0]),
        [at('music'), at('music/Album')],
      );
    });

    it('names the setting to raise when the system has no watch left', async test => {
      test.mock.method(fs, 'watch', () => {
        throw Object.assign(new Error(), { code: 'ENOSPC', syscall: 'watch' });
      });
      const [warning] = await watchOnce(test);
      assert.match(warning, /fs\.inotify\.max_user_watches/);
    });
  },
);
