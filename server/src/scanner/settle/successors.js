import { mergeHistory } from '../../listening/mergeQueries.js';
import { updateTracks } from '../save/libraryQueries.js';
import { SAME_RECORDING_MS } from '../save/trackIdentity.js';
import { backdateAlbums, findSurvivingCopies } from './successorQueries.js';

function eachTrackOnce(pairs) {
  const used = new Set();
  return pairs.filter(({ lost, survivor }) => {
    const isFree = !used.has(lost.id) && !used.has(survivor.id);
    if (isFree) {
      used.add(lost.id).add(survivor.id);
    }
    return isFree;
  });
}

const withFileOf = ({ id, added_at }, { former_paths, ...other }) => ({
  ...other,
  id,
  added_at,
});

/**
 * People add the new file first and delete the old one later, so a scan in
 * between sees two tracks. Once one is gone, the older id takes the file that
 * is left, and the history of both.
 */
export async function passOnToSurvivors(tx) {
  const pairs = eachTrackOnce(await findSurvivingCopies(tx, SAME_RECORDING_MS));
  if (pairs.length === 0) {
    return;
  }
  const traded = pairs
    .filter(({ lost, survivor }) => lost.id < survivor.id)
    .flatMap(({ lost, survivor }) => [
      withFileOf(lost, survivor),
      withFileOf(survivor, lost),
    ]);
  await updateTracks(tx, traded);
  await backdateAlbums(
    tx,
    traded.map(({ id }) => id),
  );
  await mergeHistory(tx, {
    fromIds: pairs.map(({ lost, survivor }) => Math.max(lost.id, survivor.id)),
    toIds: pairs.map(({ lost, survivor }) => Math.min(lost.id, survivor.id)),
  });
}
