import { notFound } from '../../errors.js';
import { findTracks } from '../../library/trackQueries.js';
import { openMap } from '../map/tasteMap.js';
import { EXPLAIN } from '../parameters.js';
import { findReasons } from './explainQueries.js';
import { reasonText } from './reasonText.js';

/** The liked tracks that are similar to a row or, if none is, the closest few. The map plays no part. */
function likedNeighbors({ similarity, has }, model, row) {
  const closest = [...model.history.likedAt.keys()]
    .filter(liked => liked !== row && has(liked))
    .map(liked => ({ liked, score: similarity.likelihood(liked, row) }))
    .sort((one, other) => other.score - one.score)
    .slice(0, EXPLAIN.similarLikes)
    .map(({ liked }) => liked);
  const similar = closest.filter(liked => similarity.isSimilar(liked, row));
  return similar.length > 0 ? similar : closest.slice(0, EXPLAIN.closestLikes);
}

export async function explainTrack(
  { db, indexFor, modelFor },
  caller,
  trackId,
  waveId,
) {
  const [[track], details = [{ kind: 'notPicked' }]] = await Promise.all([
    findTracks(db, caller, [trackId]),
    findReasons(db, caller.userId, { trackId, waveId }),
  ]);
  if (!track) {
    throw notFound('Track');
  }
  const index = await indexFor(caller);
  const model = await modelFor(caller, index);
  const { rowOf, idOf } = index;
  const neighborIds = likedNeighbors(index, model, rowOf(trackId)).map(idOf);
  const map = await openMap(db, caller, index);
  const neighbors = await findTracks(db, caller, neighborIds);
  return {
    ...map.dotOf(rowOf(trackId)),
    neighbors: neighbors.map(neighbor => ({
      ...map.dotOf(rowOf(neighbor.id)),
      track: neighbor,
    })),
    reasons: details.map(reasonText),
    details,
  };
}
