import sql, { empty } from 'sql-template-tag';
import { EVENT_KINDS } from '../../../protocol/events.js';
import { lockUser } from '../accounts/userQueries.js';
import { trackWasVisible } from '../library/visibilityQueries.js';
import { timeOfChoice } from './markQueries.js';

/**
 * Stores events in the order given, and counts those that were `known` (the
 * caller can see their track, or once could) and `accepted` (new).
 */
export function insertEvents(db, { userId }, events, now) {
  const rows = events.map((event, place) => ({ ...event, place }));
  return db.transaction(async tx => {
    // One batch of a user at a time, so that `arrival` rises in the order of commits.
    await lockUser(tx, userId);
    return tx.row(sql`
      with known as (
        select e.place, e.id, e."trackId", e."waveSessionId", e.kind, e."positionMs", e.teaches, e."addsPlay",
          nullif(coalesce(e.mood, w.settings ->> 'mood'), 'any') as mood, w.settings ->> 'activity' as activity,
          ${timeOfChoice({ claimed: sql`e.at`, stored: sql`l.at`, now })} as at
        from json_to_recordset(${JSON.stringify(rows)}) as e (
          place integer, id text, "trackId" bigint, "waveSessionId" text,
          kind text, "positionMs" integer, at timestamptz, teaches boolean, "addsPlay" boolean, mood text
        )
        left join waves w on w.user_id = ${userId} and w.id::text = e."waveSessionId"
        left join likes l on l.user_id = ${userId} and l.track_id = e."trackId" and e.kind in ('like', 'unlike')
        join tracks t on t.id = e."trackId" and ${trackWasVisible({ userId })}
      ), stored as (
        insert into play_events (user_id, id, track_id, wave_session_id, kind, position_ms, at, adds_play, mood, teaches)
        select ${userId}, id, "trackId", "waveSessionId", kind, "positionMs", at, coalesce("addsPlay", true), mood,
          -- A sleeper finishes everything.
          teaches and (kind = 'finish' and activity = 'sleep') is not true
        from known order by place
        on conflict do nothing
        returning track_id, kind, at, arrival
      ), liked as (
        insert into likes (user_id, track_id, liked, at)
        select distinct on (track_id) ${userId}::uuid, track_id, kind = 'like', at
        from stored where kind in ('like', 'unlike')
        order by track_id, at desc, arrival desc
        on conflict (user_id, track_id) do update set liked = excluded.liked, at = excluded.at, import_id = null
        where excluded.at >= likes.at or likes.import_id is not null
      )
      select (select count(*) from known)::integer as known,
        (select count(*) from stored)::integer as accepted`);
  });
}

const isListed = sql`kind = any(${EVENT_KINDS})`;

/** Newest first. `cursor` is the `arrival` of the last event of the page before. */
export function findEventsPage(db, userId, { cursor, limit }) {
  const older = cursor
    ? sql`and (at, arrival) < (
        select at, arrival from play_events where user_id = ${userId} and arrival = ${cursor})`
    : empty;
  return db.rows(sql`
    select id, arrival, track_id as "trackId", wave_session_id as "waveSessionId",
      kind, position_ms as "positionMs", at, teaches
    from play_events
    where user_id = ${userId} and ${isListed} ${older}
    order by at desc, arrival desc
    limit ${limit}`);
}

export async function countEvents(db, userId) {
  const { total } = await db.row(
    sql`select count(*)::integer as total from play_events where user_id = ${userId} and ${isListed}`,
  );
  return total;
}
