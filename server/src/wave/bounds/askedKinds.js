import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import {
  kindsNamedBy,
  soughtBy,
} from '../../../../protocol/defaultKeepOuts.js';

/** Albums weigh alike, or the chapters of one audiobook would outvote a whole playlist. */
function isMostly({ tracks }, rows, isOfKind) {
  const albums = groupBy(rows, row => tracks.albumId[row]);
  const shareOf = own => meanBy(own, row => Number(isOfKind(row)));
  return meanBy(Object.values(albums), shareOf) > 0.5;
}

/**
 * Which of the kinds that stay out by default a wave asks for: those that its rules name or
 * hold nothing else than, and those that make up most of its seed or its playlist.
 */
export function askedKinds(index, { rules, heldRows, seedRows }) {
  const rulesAsk = (kind, isOfKind) =>
    kindsNamedBy(rules).includes(kind) ||
    (heldRows.length > 0 && heldRows.every(isOfKind)) ||
    (soughtBy(rules).some(({ field }) => field === 'id') &&
      isMostly(index, heldRows, isOfKind));

  return Object.keys(index.isOfKind).filter(
    kind =>
      isMostly(index, seedRows, index.isOfKind[kind]) ||
      (rules && rulesAsk(kind, index.isOfKind[kind])),
  );
}
