import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { openServerKey } from '../../src/startup/serverKey.js';

const scratch = await mkdtemp(path.join(tmpdir(), 'woodnote-key-'));
after(() => rm(scratch, { recursive: true }));

const fileOf = name => path.join(scratch, name);
const open = (name, warn = assert.fail) =>
  openServerKey({ keyFile: fileOf(name) }, { warn });
const keyIn = async name => (await open(name)).derive('test').toString('hex');

describe("the server's key", () => {
  it('is made once, for its owner alone, however many start together', async () => {
    const keys = await Promise.all(Array(8).fill('new/key').map(keyIn));
    assert.deepEqual(new Set(keys), new Set([await keyIn('new/key')]));
    assert.match((await stat(fileOf('new/key'))).mode.toString(8), /600$/);
  });

  it('differs by file and by purpose', async () => {
    const key = await open('one');
    assert.ok(key.isSaved);
    assert.notDeepEqual(key.derive('this'), key.derive('that'));
    assert.notEqual(await keyIn('one'), await keyIn('other'));
  });

  it('is the same after an editor has saved it', async () => {
    const key = await keyIn('edited');
    const secret = (await readFile(fileOf('edited'), 'utf8')).trim();
    for (const encoding of ['utf8', 'utf16le']) {
      await writeFile(fileOf('edited'), `\ufeff ${secret}\r\n\r\n`, encoding);
      assert.equal(await keyIn('edited'), key);
    }
  });

  it('fills an empty file, and refuses one that holds something else', async () => {
    await writeFile(fileOf('empty'), '');
    assert.equal(await keyIn('empty'), await keyIn('empty'));
    await writeFile(fileOf('notes'), 'buy milk');
    await assert.rejects(open('notes'), /KEY_FILE.*at least 32/);
  });

  it('says so where it cannot be saved', async () => {
    const warnings = [];
    await writeFile(fileOf('plain'), '');
    const key = await open('plain/key', text => warnings.push(text));
    assert.equal(key.isSaved, false);
    assert.match(warnings.join(), /until the next start.*KEY_FILE/);
  });
});
