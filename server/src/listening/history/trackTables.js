import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import { LRUCache } from 'lru-cache';
import { findTotals } from '../../library/totalsQueries.js';
import { findTrackColumns } from './figureQueries.js';

/** Ids count up from 1, so they can be places in arrays. A track that is not there has no album. */
function byTrackId({ ids, guestIds, ...numbers }) {
  const size = (max(ids) ?? 0) + 1;
  const table = mapValues(numbers, values => {
    const column = new Uint32Array(size);
    ids.forEach((id, row) => (column[id] = values[row]));
    return column;
  });
  const guests = new Map();
  guestIds.forEach((some, row) => some && guests.set(ids[row], some));
  return { ...table, guests, size, has: id => table.albumIds[id] > 0 };
}

/**
 * Returns a function that gives a table of the caller's tracks. Adding up plays against it is
 * several times faster than joining them to their tracks in PostgreSQL.
 */
export function createTrackTables(db) {
  const tables = new LRUCache({
    max: 2,
    // Long enough for a visit to the screen.
    ttl: 10 * 60_000,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    ignoreFetchAbort: true,
    fetchMethod: (revision, stale, { context: caller }) =>
      findTrackColumns(db, caller).then(byTrackId),
  });
  return async caller =>
    tables.fetch((await findTotals(db, caller)).revision, { context: caller });
}
