import sql from 'sql-template-tag';
import { forEachPage } from '../cursorQueries.js';

const inOrder = events => sql`
  select track_id::integer as "trackId", kind, teaches, arrival::float8,
    round(date_part('epoch', at) * 1000) as at
  from (${events}) e order by e.at, e.arrival`;

const eventsOf = userId =>
  sql`select * from play_events where user_id = ${userId}`;

/** The first `most` events to arrive `after` an arrival, in the order they happened. */
export const findEventsAfter = (db, userId, { after, most }) =>
  db.rows(
    inOrder(
      sql`${eventsOf(userId)} and arrival > ${after} order by arrival limit ${most}`,
    ),
  );

/** All of the user's events, in the order they happened. */
export const forEachEventPage = (db, userId, onRows) =>
  forEachPage(db, inOrder(eventsOf(userId)), onRows);

/** The time of the user's `count`th latest event, in milliseconds, or 0 if there are fewer. */
export async function findTimeOfLatest(db, userId, count) {
  const event = await db.row(sql`
    select at from play_events where user_id = ${userId} order by at desc offset ${count} limit 1`);
  return event?.at.getTime() ?? 0;
}
