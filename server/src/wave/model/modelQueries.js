import sql from 'sql-template-tag';
import {
  latestMoodCorrections,
  markTable,
} from '../../library/markTableQueries.js';
import { forEachPage } from '../cursorQueries.js';

const inMs = time =>
  sql`coalesce(round(date_part('epoch', ${time}) * 1000), 0)`;
const eventColumns = sql`e.track_id::integer as "trackId", e.kind, e.teaches, e.mood, ${inMs(sql`e.at`)} as at`;
const tasteEventsOf = userId =>
  sql`play_events where user_id = ${userId} and kind <> 'play'`;

/** The first `most` events to arrive `after` an arrival, in the order they happened, and whether each track `isLiked` now. */
export const findEventsAfter = (db, userId, { after, most }) =>
  db.rows(sql`
    select ${eventColumns}, e.arrival::float8, lk.liked as "isLiked"
    from (
      select * from ${tasteEventsOf(userId)} and arrival > ${after} order by arrival limit ${most}
    ) e left join likes lk using (user_id, track_id)
    order by e.at, e.arrival`);

const latestEvents = (userId, count) => sql`
  select track_id, kind, teaches, mood, at, row_number() over (order by at desc, arrival desc)::integer as age
  from ${tasteEventsOf(userId)} order by at desc, arrival desc limit ${count}`;

// When a track was heard before the `latest` events is not kept, so its first time stands in until they are replayed.
const lastHeard = sql`case when since.heard > 0 then first_heard_at else greatest(last_finished_at, last_skipped_at) end`;

// Imported counts may have no time at all. They teach as of now, since what is taught decays.
const totalsWithout = (userId, latest) => sql`
  select track_id::integer as "trackId", pt.finishes - coalesce(since.finishes, 0) as finishes,
    pt.skips - coalesce(since.heard - since.finishes, 0)::integer as skips,
    pt.teaching_finishes - coalesce(since.teaching_finishes, 0) as "teachingFinishes",
    pt.teaching_skips - coalesce(since.teaching_skips, 0) as "teachingSkips",
    ${inMs(sql`first_heard_at`)} as "firstPlayedAt",
    ${inMs(lastHeard)} as "playedAt", ${inMs(sql`coalesce(${lastHeard}, now())`)} as "taughtAt",
    ${inMs(sql`case when since.finishes = pt.finishes then null when since.finishes > 0 then first_heard_at else last_finished_at end`)} as "finishedAt"
  from play_totals pt left join (
    select track_id, count(*) as heard,
      count(*) filter (where kind = 'finish')::integer as finishes,
      count(*) filter (where kind = 'finish' and teaches)::integer as teaching_finishes,
      count(*) filter (where kind = 'skip' and teaches)::integer as teaching_skips
    from (${latest}) e where kind in ('finish', 'skip') group by track_id
  ) since using (track_id)
  where user_id = ${userId} and pt.finishes + skips > coalesce(since.heard, 0)
  order by track_id`;

const likesWithout = (userId, latest) => sql`
  select track_id::integer as "trackId", 'like' as kind, false as teaches, ${inMs(sql`at`)} as at from likes
  where user_id = ${userId} and liked and track_id not in (select track_id from (${latest}) e where kind = 'like')
  order by likes.at`;

/** `history` rises when an import is applied or undone, and `marks` with anything that `readMarks` gives. */
export const findRevisions = (db, userId) =>
  db.row(
    sql`select history_revision as history, ratings_revision as marks from users where id = ${userId}`,
    'taste-revisions',
  );

const ratingsOf = userId =>
  sql`select track_id::integer as "trackId", rating from track_ratings where user_id = ${userId}`;

function fondnessOf(userId, subject) {
  const { table: likes, key } = markTable({ subject, field: 'liked' });
  const { table: ratings } = markTable({ subject, field: 'rating' });
  return sql`
    select ${subject}::text as subject, ${key}::integer as id, liked is true as liked, rating
    from ${likes} full join ${ratings} using (user_id, ${key}) where user_id = ${userId}`;
}

const correctionsOf = userId =>
  sql`select track_id::integer as "trackId", mood, is_wrong as "isWrong" from ${latestMoodCorrections(userId)}`;

/** Tracks' ratings and corrected moods, and the likes and ratings of albums and artists, with those taken back. */
export const readMarks = (
  db,
  userId,
  { onRatings, onFondness, onCorrections, afterMarks },
) =>
  db.transaction(async tx => {
    await forEachPage(tx, ratingsOf(userId), onRatings);
    await forEachPage(
      tx,
      sql`${fondnessOf(userId, 'album')} union all ${fondnessOf(userId, 'artist')}`,
      onFondness,
    );
    await forEachPage(tx, correctionsOf(userId), onCorrections);
    afterMarks();
  });

/**
 * Hands over the user's whole history as of one moment: marks, and totals and standing likes from before their last
 * `count` events, then those events in order, each with its `age` in events. Returns the last arrival.
 */
export const readHistory = (
  db,
  userId,
  count,
  { onTotals, onEvents, beforeReplay, ...markHandlers },
) =>
  db.transaction(async tx => {
    await tx.run(sql`set transaction isolation level repeatable read`);
    const latest = latestEvents(userId, count);
    await forEachPage(tx, totalsWithout(userId, latest), onTotals);
    await forEachPage(tx, likesWithout(userId, latest), onEvents);
    await readMarks(tx, userId, markHandlers);
    beforeReplay();
    await forEachPage(
      tx,
      sql`select ${eventColumns}, age from (${latest}) e order by age desc`,
      onEvents,
    );
    const { arrival } = await tx.row(sql`
      select coalesce(max(arrival), 0)::float8 as arrival from play_events where user_id = ${userId}`);
    return arrival;
  });
