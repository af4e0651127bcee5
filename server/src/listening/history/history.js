import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { findTracks } from '../../library/trackQueries.js';
import { countListens, findListens } from './historyQueries.js';
import { calendarIn } from './periods.js';

/** A page of the caller's plays, newest first. The first page of a period that has a start also counts them. */
export async function readHistory(
  db,
  caller,
  { timeZone, from, to, cursor, limit, withTotal, ...filter },
) {
  const period = calendarIn(timeZone).read({ from, to });
  const [rows, plays, total] = await Promise.all([
    findListens(db, caller, period, {
      ...filter,
      after: cursor?.split('_'),
      limit: limit + 1,
    }),
    from && !cursor
      ? countListens(db, caller, period, { ...filter, skips: false })
      : null,
    withTotal ? countListens(db, caller, period, filter) : null,
  ]);
  const listens = rows.slice(0, limit);
  const trackIds = uniq(listens.map(({ trackId }) => trackId));
  const tracks = keyBy(await findTracks(db, caller, trackIds), 'id');
  return {
    tracks: listens
      .filter(({ trackId }) => tracks[trackId])
      .map(({ trackId, arrival, at, skipped }) => ({
        ...tracks[trackId],
        entryId: arrival,
        playedAt: at,
        skipped,
      })),
    nextCursor: rows.length > limit ? listens.at(-1).place.join('_') : null,
    plays,
    total,
  };
}
