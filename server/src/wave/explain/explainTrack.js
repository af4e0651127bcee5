import sortBy from 'lodash/sortBy.js';
import { DEFAULT_WAVE_SETTINGS } from '../../../../protocol/wave.js';
import { notFound } from '../../errors.js';
import { findTracks } from '../../library/trackQueries.js';
import { openMap } from '../map/tasteMap.js';
import { EXPLAIN } from '../parameters.js';
import { similarAmong } from './claims.js';
import { findPick } from './explainQueries.js';
import { restate } from './reasons.js';
import { reasonText } from './reasonText.js';

const NOT_PICKED = {
  reasons: [{ kind: 'notPicked' }],
  settings: DEFAULT_WAVE_SETTINGS,
};

/** The liked tracks that are similar to a row and lie near it on the map, most similar first. */
function likedNearby({ index, model }, map, row) {
  const similar = similarAmong(index, row, [...model.history.likedAt.keys()]);
  return sortBy(similar, liked => -index.similarity.likelihood(liked, row))
    .slice(0, EXPLAIN.likesPlaced)
    .filter(liked => map.areNear(liked, row))
    .slice(0, EXPLAIN.likesLinked);
}

export async function explainTrack(
  { db, recommender },
  caller,
  trackId,
  waveId,
) {
  const [[track], { reasons, settings } = NOT_PICKED] = await Promise.all([
    findTracks(db, caller, [trackId]),
    findPick(db, caller.userId, { trackId, waveId }),
  ]);
  if (!track) {
    throw notFound('Track');
  }
  const { mood, activity, character } = settings;
  const request = await recommender.requestFor(caller, {
    mood,
    activity,
    character,
  });
  const { rowOf, idOf } = request.index;
  const row = rowOf(trackId);
  const details = restate(request, row, reasons);
  const map = await openMap(db, caller, request.index);
  const neighborIds = likedNearby(request, map, row).map(idOf);
  const neighbors = await findTracks(db, caller, neighborIds);
  return {
    ...map.dotOf(row),
    neighbors: neighbors.map(neighbor => ({
      ...map.dotOf(rowOf(neighbor.id)),
      track: neighbor,
    })),
    reasons: details.map(reasonText),
    details,
  };
}
