import sql from 'sql-template-tag';
import { latestMoodCorrections } from '../library/markTableQueries.js';
import { trackWasVisible } from '../library/visibilityQueries.js';

/** Stores corrections in the order given, and counts those that were `known` and `accepted` (new). */
export function insertMoodCorrections(db, caller, corrections) {
  const rows = corrections.map((each, place) => ({ ...each, place }));
  return db.row(sql`
    with known as (
      select c.* from json_to_recordset(${JSON.stringify(rows)})
        as c (place integer, id text, "trackId" bigint, mood text, "isWrong" boolean, at timestamptz)
      join tracks t on t.id = c."trackId" and ${trackWasVisible(caller)}
    ), stored as (
      insert into mood_corrections (user_id, id, track_id, mood, is_wrong, at)
      select ${caller.userId}, id, "trackId", mood, "isWrong", at from known order by place
      on conflict do nothing returning id
    )
    select (select count(*) from known)::integer as known, (select count(*) from stored)::integer as accepted`);
}

export const findMoodCorrections = (db, { userId }) =>
  db.rows(sql`
    select track_id as "trackId", mood, is_wrong as "isWrong" from ${latestMoodCorrections(userId)}`);
