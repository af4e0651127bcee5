import { crc32 } from 'node:zlib';
import memoize from 'lodash/memoize.js';
import { groupBy } from '../../groupBy.js';
import {
  addCandidates,
  createCandidates,
  findCandidates,
  indexCandidates,
  removeCandidates,
} from './candidateQueries.js';

// Thousands of tracks can share a clue, as silent ones do their sound.
const SPARE_CANDIDATES = 50;

function keysOf(rules, track) {
  const valueOf = memoize(clue => clue(track));
  return rules.map(({ same }) => same.map(valueOf).join('\n'));
}

const keyOf = (rule, track) => keysOf([rule], track)[0];

const unmatched = files => files.filter(({ known }) => !known);

/**
 * Pairs files with known tracks by any of `allRules`, and sets `file.known`. Each track is
 * given out once. They wait in the database, since a whole library can move at once.
 */
export async function openMatcher(connection, allRules, pagesOfTracks) {
  let freeCount = 0;
  for await (const tracks of pagesOfTracks) {
    if (freeCount === 0) {
      await createCandidates(connection);
    }
    await addCandidates(connection, tracks, track =>
      keysOf(allRules, track).map(key => crc32(key)),
    );
    freeCount += tracks.length;
  }
  const indexOnce = memoize(index => indexCandidates(connection, index));

  /** Each file with the free tracks that have its clues. Files that are alike share one list. */
  async function withAlike(rule, files) {
    if (freeCount === 0 || files.length === 0) {
      return [];
    }
    const keys = files.map(file => keyOf(rule, file));
    const wanted = new Map();
    for (const hash of keys.map(key => crc32(key))) {
      wanted.set(hash, (wanted.get(hash) ?? SPARE_CANDIDATES) + 1);
    }
    const index = allRules.indexOf(rule);
    await indexOnce(index);
    const tracks = await findCandidates(connection, index, wanted);
    const byKey = groupBy(tracks, known => keyOf(rule, known));
    return files.map((file, at) => [file, byKey.get(keys[at]) ?? []]);
  }

  /** Resolves with whether it matched any. */
  async function match(rules, files) {
    const freeBefore = freeCount;
    for (const rule of rules) {
      const takenIds = [];
      for (const [file, alike] of await withAlike(rule, unmatched(files))) {
        const at = alike.findIndex(known => rule.when(known, file));
        if (at >= 0) {
          [file.known] = alike.splice(at, 1);
          takenIds.push(file.known.id);
        }
      }
      if (takenIds.length > 0) {
        freeCount -= await removeCandidates(connection, takenIds);
      }
    }
    return freeCount < freeBefore;
  }

  return {
    isEmpty: () => freeCount === 0,
    match,
    /** The unmatched files that a rule could match. Nothing is given out. */
    async findMatchable(rules, files) {
      const matchable = new Set();
      for (const rule of rules) {
        const others = unmatched(files).filter(file => !matchable.has(file));
        for (const [file, alike] of await withAlike(rule, others)) {
          if (alike.some(known => rule.when(known, file))) {
            matchable.add(file);
          }
        }
      }
      return matchable;
    },
    /** Matches the files in a spool. Each rule has all of them before the next has any. */
    async matchSpool(rules, spool, filesOf = item => item) {
      const unfinished = new Set(spool.pages());
      for (const rule of rules) {
        for (const page of freeCount > 0 ? unfinished : []) {
          const items = await page.read();
          const files = items.flatMap(filesOf);
          if (await match([rule], files)) {
            await page.save(items);
          }
          if (unmatched(files).length === 0) {
            unfinished.delete(page);
          }
        }
      }
    },
  };
}
