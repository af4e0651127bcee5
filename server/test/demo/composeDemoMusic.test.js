import assert from 'node:assert/strict';
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parseFile } from 'music-metadata';
import sharp from 'sharp';
import {
  DEMO_ARTISTS,
  DEMO_FILES,
  DEMO_PIECES,
} from '../../../dev/demoMusic/catalogue.js';
import { composeDemoMusic } from '../../../dev/demoMusic/composeDemoMusic.js';
// The dev server composes in a process where this has restricted sharp.
import '../../src/library/artwork/openPicture.js';
import { parseArtistNfo } from '../../src/scanner/artistFolders/artistNfo.js';

test('two runs at once add what an interrupted run left out, and nothing else', async t => {
  const dir = await mkdtemp(path.join(tmpdir(), 'woodnote-demo-'));
  t.after(() => rm(dir, { recursive: true }));
  const inDir = file => path.join(dir, file);
  const [missing] = DEMO_PIECES;
  const [{ picturePath, biographyPath }] = DEMO_ARTISTS;
  const lacking = [
    missing.path,
    missing.coverPath,
    missing.lyricsPath,
    picturePath,
    biographyPath,
  ];
  const kept = DEMO_FILES.filter(file => !lacking.includes(file)).map(inDir);
  for (const file of kept) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, 'from before');
  }

  await Promise.all([
    composeDemoMusic(dir).everything,
    composeDemoMusic(dir).everything,
  ]);

  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  assert.equal(
    entries.filter(entry => entry.isFile()).length,
    DEMO_FILES.length,
  );
  for (const file of kept) {
    assert.equal(await readFile(file, 'utf8'), 'from before');
  }
  const { common } = await parseFile(inDir(missing.path));
  const cover = await sharp(inDir(missing.coverPath)).metadata();
  assert.equal(common.title, missing.title);
  assert.deepEqual([cover.width, cover.height], [1200, 1200]);
  assert.match(
    parseArtistNfo(await readFile(inDir(biographyPath))).biography,
    /^A made-up folk band/,
  );
  assert.match(
    await readFile(inDir(missing.lyricsPath), 'utf8'),
    /^\[00:06\.66\]The sea/,
  );
});
