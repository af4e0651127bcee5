import { mergeHistory } from '../../listening/mergeQueries.js';
import { countEach } from '../names.js';
import { updateTracks } from '../save/libraryQueries.js';
import {
  backdateAlbums,
  findCandidateTracks,
  findPossibleSuccessors,
  findRowsWithOtherFile,
} from './identityQueries.js';
import { createMatcher } from './matcher.js';
import { SUCCESSOR } from './rules.js';

const soundOf = ({ folderId, fingerprint }) => `${folderId} ${fingerprint}`;

/** Pairs of a track that is gone and its successor, each as `[older, newer]`. */
async function findPairs(tx) {
  const lost = await findCandidateTracks(tx);
  const copies = lost.length > 0 ? await findPossibleSuccessors(tx) : [];
  const counts = countEach([...lost, ...copies].map(soundOf));
  copies.forEach(copy => (copy.isOnlyCopy = counts.get(soundOf(copy)) === 2));
  return [...createMatcher(lost).match(SUCCESSOR, copies)].map(pair =>
    pair.sort((one, other) => one.id - other.id),
  );
}

async function swapFiles(tx, pairs) {
  const ids = pairs.flatMap(([one, other]) => [one.id, other.id]);
  const otherIds = pairs.flatMap(([one, other]) => [other.id, one.id]);
  await updateTracks(tx, await findRowsWithOtherFile(tx, ids, otherIds));
  await backdateAlbums(tx, ids);
}

/**
 * People add the new file first and delete the old one later, so a scan in
 * between sees two tracks. Once one is gone, the older id takes the file that
 * is left, and the history of both.
 */
export async function mergeWithSuccessors(tx) {
  const pairs = await findPairs(tx);
  if (pairs.length > 0) {
    await swapFiles(
      tx,
      pairs.filter(([older]) => !older.available),
    );
    await mergeHistory(tx, {
      fromIds: pairs.map(([, newer]) => newer.id),
      toIds: pairs.map(([older]) => older.id),
    });
  }
}
