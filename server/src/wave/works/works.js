import { WAVE_BATCH_SIZE } from '../../../../protocol/wave.js';
import {
  groupIntoWorks,
  movementComesAlong,
} from '../../../../protocol/works.js';
import { uncorrectedFilter } from '../rank/ownFit.js';
import { findTracksOfSameWorks } from './workQueries.js';

/**
 * Each of the `picks` (`{ trackId }`) with the `trackIds` that play for it: the allowed movements of its
 * work in order, or itself alone. A pick that has just come along with an earlier one is left out.
 */
async function withMovements(db, request, picks) {
  const { index, settings } = request;
  const mayPlay = uncorrectedFilter(request);
  const tracks = await findTracksOfSameWorks(
    db,
    picks.map(pick => pick.trackId),
  );
  const workOf = new Map(
    groupIntoWorks(tracks.map(track => ({ track }))).flatMap(work =>
      work.map(({ track }) => [track.id, work]),
    ),
  );
  const feelOf = id => index.feels.feelOf(index.rowOf(id));
  const cameAlong = new Set();
  return picks.flatMap(pick => {
    const { trackId } = pick;
    if (cameAlong.delete(trackId)) {
      return [];
    }
    const work = workOf.get(trackId) ?? [{ track: { id: trackId } }];
    const trackIds = work
      .map(({ track }) => track.id)
      .filter(id => mayPlay(index.rowOf(id)))
      .filter(id => movementComesAlong(feelOf(id), feelOf(trackId), settings));
    trackIds.forEach(id => id !== trackId && cameAlong.add(id));
    return { pick, trackIds, name: work[0].track.work };
  });
}

/** A batch in which every work is whole. It ends with the pick that fills it, so it may run over. */
export async function batchOfWholeWorks(db, request, picks) {
  const batch = [];
  for (const { pick, trackIds, name } of await withMovements(
    db,
    request,
    picks,
  )) {
    if (batch.length < WAVE_BATCH_SIZE) {
      const cameAlong = { reasons: [{ kind: 'work', name }], widened: [] };
      batch.push(
        ...trackIds.map(trackId =>
          trackId === pick.trackId ? pick : { trackId, ...cameAlong },
        ),
      );
    }
  }
  return batch;
}

/** At most `size` picks to download, with each work whole or not at all. Its movements share the pick's score. */
export async function downloadsOfWholeWorks(db, request, picks, size) {
  const chosen = [];
  for (const { pick, trackIds } of await withMovements(db, request, picks)) {
    if (chosen.length + trackIds.length <= size) {
      chosen.push(...trackIds.map(trackId => ({ ...pick, trackId })));
    }
  }
  return chosen;
}
