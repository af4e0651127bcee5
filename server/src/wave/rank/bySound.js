import clamp from 'lodash/clamp.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';

/** Passes the analysed tracks that may play, other than the `excluded` rows. */
const eligibleFilter =
  ({ index, isAllowed }, excluded) =>
  row =>
    index.isAnalysed(row) && isAllowed(row) && !excluded.includes(row);

const cosinesTo = ({ embeddings }, row, pool) =>
  new Float32Array(pool.length).map((_, at) =>
    embeddings.cosine(row, pool[at]),
  );

const hasSound = (index, row) => index.has(row) && index.isAnalysed(row);

/** From 0 for opposite sounds to 1 for the same, or null until both are analysed. */
function similarityOf(index, one, other) {
  if (!hasSound(index, one) || !hasSound(index, other)) {
    return null;
  }
  return one === other
    ? 1
    : clamp((1 + index.embeddings.cosine(one, other)) / 2, 0, 1);
}

const toMatches = (index, fromId, trackIds) =>
  trackIds.map(trackId => ({
    trackId,
    similarity: similarityOf(index, index.rowOf(fromId), index.rowOf(trackId)),
  }));

/** The tracks that sound most like one, nearest first, as `{ trackId, similarity }`. Taste plays no part. */
export function soundAlikes(request, { fromId, count }) {
  const { index } = request;
  const from = index.rowOf(fromId);
  const isEligible = eligibleFilter(request, [from]);
  const nearest = [];
  for (const row of hasSound(index, from) ? index.rows : []) {
    const distance = 1 - index.embeddings.cosine(from, row);
    if (
      distance < (nearest[count - 1]?.distance ?? Infinity) &&
      isEligible(row)
    ) {
      const match = { trackId: index.idOf(row), distance };
      nearest.splice(sortedIndexBy(nearest, match, 'distance'), 0, match);
      nearest.splice(count);
    }
  }
  return toMatches(
    index,
    fromId,
    nearest.map(match => match.trackId),
  );
}

/** Up to `steps` rows: for each of as many points on the line between two sounds, the nearest not yet taken. */
function rowsBetween(request, [from, to], steps) {
  const pool = request.index.rows.filter(eligibleFilter(request, [from, to]));
  const toStart = cosinesTo(request.index, from, pool);
  const toEnd = cosinesTo(request.index, to, pool);
  const points = Math.min(steps, pool.length);
  const taken = new Set();
  while (taken.size < points) {
    const share = (taken.size + 1) / (points + 1);
    let best = { nearness: -Infinity };
    for (let at = 0; at < pool.length; at++) {
      const nearness = (1 - share) * toStart[at] + share * toEnd[at];
      if (nearness > best.nearness && !taken.has(at)) {
        best = { nearness, at };
      }
    }
    taken.add(best.at);
  }
  return sortBy([...taken], at => toEnd[at] - toStart[at]).map(at => pool[at]);
}

/** At most `count` tracks whose sound leads from one track to another, both included. */
export function soundPath(request, { fromId, toId, count }) {
  const { index } = request;
  if (fromId === toId) {
    return toMatches(index, fromId, [fromId]);
  }
  const ends = [fromId, toId].map(index.rowOf);
  const between = ends.every(row => hasSound(index, row))
    ? rowsBetween(request, ends, count - 2)
    : [];
  return toMatches(index, fromId, [fromId, ...between.map(index.idOf), toId]);
}
