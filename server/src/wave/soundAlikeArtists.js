import sortBy from 'lodash/sortBy.js';
import { namesNobody } from '../../../protocol/library.js';
import { orNotFound } from '../errors.js';
import { findListedArtists } from '../library/artistQueries.js';
import { sampleOf } from './probability.js';
import { findTrackIdsOf } from './rank/rankQueries.js';

const ARTISTS_MAX = 12;
// A track's vector already blends in its album and artist, so a few stand for them all.
const SAMPLED = { own: 8, others: 4 };
// Unrelated music has a cosine of about 0.
const MIN_LIKENESS = 0.15;

function meanCosine({ embeddings }, rows, otherRows) {
  let sum = 0;
  for (const row of rows) {
    for (const other of otherRows) {
      sum += embeddings.cosine(row, other);
    }
  }
  return sum / (rows.length * otherRows.length || 1);
}

/** The ids of the artists who sound most like these rows, nearest first, by their other tracks. */
function nearestArtists(index, rows) {
  const { artists, isAnalysed } = index;
  const sample = sampleOf(rows, SAMPLED.own, isAnalysed);
  const own = new Set(rows);
  const isOther = row => isAnalysed(row) && !own.has(row);
  const alike = [];
  for (const id of artists.keys) {
    const theirs = sampleOf(artists.rowsOf(id), SAMPLED.others, isOther);
    const likeness = meanCosine(index, sample, theirs);
    if (likeness >= MIN_LIKENESS) {
      // One track on a compilation says less of an artist than an album does.
      const certainty = theirs.length / (theirs.length + 0.5);
      alike.push({ id: String(id), score: likeness * certainty });
    }
  }
  return sortBy(alike, ({ score }) => -score)
    .slice(0, ARTISTS_MAX)
    .map(({ id }) => id);
}

/** Artists in the caller's library who sound like this one. Tags and taste play no part. */
export async function findSoundAlikeArtists({ db, indexFor }, caller, id) {
  const trackIds = await findTrackIdsOf(db, caller, { kind: 'artist', id });
  orNotFound(trackIds[0], 'Artist');
  const index = await indexFor(caller);
  const rows = trackIds.map(index.rowOf).filter(index.has);
  const alike = await findListedArtists(
    db,
    caller,
    nearestArtists(index, rows),
  );
  return alike.filter(({ name }) => !namesNobody(name));
}
