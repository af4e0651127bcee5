import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { createWorkers } from '../../src/scanner/process/workers.js';
import { writeMusic } from '../support/music.js';
import { openDirectScan } from './directScan.js';
import { emptyLibrary, makeScratchDir, removeDir } from './scannedLibrary.js';

const SOUND_COUNT = 6;

const placeAndTags = fc.record({
  directory: fc.constantFrom('', 'A/X', 'A/X/CD2', 'A/Y', 'B/X'),
  artist: fc.constantFrom('Ash', 'Birch', undefined),
  album: fc.constantFrom('First', 'First', 'Second', undefined),
  number: fc.integer({ min: 1, max: 4 }),
  year: fc.constantFrom(1999, 2005, undefined),
  cover: fc.constantFrom(Buffer.from('GIF89a'), undefined),
});
const change = fc.tuple(
  fc.nat(SOUND_COUNT - 1),
  fc.option(placeAndTags, { freq: 4 }),
);
const rounds = fc.array(fc.array(change, { minLength: 1, maxLength: 8 }), {
  minLength: 3,
  maxLength: 4,
});

it('after any moves, retags and deletions, equals a fresh scan, and each sound has kept its id', async test => {
  const musicDir = await makeScratchDir();
  const workers = createWorkers();
  test.after(() => Promise.all([workers.close(), removeDir(musicDir)]));
  const kept = await openDirectScan(test, musicDir);
  const fresh = await openDirectScan(test, musicDir);

  async function apply([sound, track], paths) {
    if (paths.has(sound)) {
      await removeDir(path.join(musicDir, paths.get(sound)));
    }
    if (track) {
      paths.set(sound, path.join(track.directory, `take ${sound}.wav`));
      await writeMusic(musicDir, [
        {
          ...track,
          path: paths.get(sound),
          title: `Sound ${sound}`,
          frequency: 211 + 97 * sound,
          seconds: 0.2,
        },
      ]);
    }
  }

  const property = fc.asyncProperty(rounds, async changeRounds => {
    await Promise.all([removeDir(musicDir), emptyLibrary(kept.db)]);
    await writeMusic(musicDir, [{ path: 'Always/Here/Anchor.wav' }]);
    const paths = new Map();
    const ids = new Map();
    for (const changes of changeRounds) {
      for (const each of changes) {
        await apply(each, paths);
      }
      await emptyLibrary(fresh.db);
      await Promise.all([kept.scan(workers), fresh.scan(workers)]);
      assert.deepEqual(await kept.contents(), await fresh.contents());
      for (const { id, title } of await kept.db.rows(
        sql`select id, title from tracks`,
      )) {
        assert.equal(id, ids.get(title) ?? id);
        ids.set(title, id);
      }
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 10 });
});
