import { notFound } from '../../errors.js';
import { findTracks } from '../../library/trackQueries.js';
import { openMap } from '../map/tasteMap.js';
import { findReasons } from './explainingQueries.js';
import { reasonText } from './reasonText.js';

const NEIGHBORS = { similar: 6, otherwise: 3 };

/** The liked tracks that are similar to a slot or, if none is, the closest few. The map plays no part. */
function likedNeighbors({ likeness, covers }, taste, slot) {
  const closest = [...taste.history.likedAt.keys()]
    .filter(liked => liked !== slot && covers(liked))
    .map(liked => ({ liked, chance: likeness.chance(liked, slot) }))
    .sort((one, other) => other.chance - one.chance)
    .slice(0, NEIGHBORS.similar)
    .map(({ liked }) => liked);
  const similar = closest.filter(liked => likeness.isSimilar(liked, slot));
  return similar.length > 0 ? similar : closest.slice(0, NEIGHBORS.otherwise);
}

export async function explainTrack(
  { db, outlookFor },
  caller,
  { trackId, waveId },
) {
  const [[track], details = [{ kind: 'notPicked' }]] = await Promise.all([
    findTracks(db, caller, [trackId]),
    findReasons(db, caller.userId, { trackId, waveId }),
  ]);
  if (!track) {
    throw notFound('Track');
  }
  const { survey, taste } = await outlookFor(caller, [trackId]);
  const map = await openMap(db, caller, survey);
  const { slotOf, idOf } = survey.catalogue;
  const neighborIds = likedNeighbors(survey, taste, slotOf(trackId)).map(idOf);
  const neighbors = await findTracks(db, caller, neighborIds);
  return {
    ...map.dotOf(slotOf(trackId)),
    neighbors: neighbors.map(neighbor => ({
      ...map.dotOf(slotOf(neighbor.id)),
      track: neighbor,
    })),
    reasons: details.map(reasonText),
    details,
  };
}
