import sql, { raw } from 'sql-template-tag';
import { markTable } from '../library/markTableQueries.js';
import { SUBJECTS } from '../library/subjectQueries.js';

// Batches overtake each other, and the clocks of processes differ.
const CLOCK_SLACK = '5 seconds';
const REMEMBER_IDS = '30 days';

/**
 * When a choice counts as made, given the time of the one that is `stored`. One stored as made in
 * the future was made before the clock was set back, and one made `now` is the latest of all.
 */
export const timeOfChoice = ({ claimed, stored, now }) => sql`
  case when ${stored} > ${now}::timestamptz + ${CLOCK_SLACK}::interval or ${claimed} = ${now}
    then greatest(${claimed}, ${stored}) else ${claimed} end`;

/**
 * Those of `marks` whose subject the caller can see or once could, as rows `m`. One that
 * arrives after its album or artist was split, joined or renamed counts for what became of that.
 */
export function knownMarks(caller, { subject, type }, marks) {
  const { from, id, isVisible, wasVisible } = SUBJECTS[subject];
  const rows = marks.map((mark, place) => ({ ...mark, place }));
  return sql`
    with recursive m as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as given (place integer, id text, "subjectId" bigint, value ${raw(type)}, at timestamptz)
      union
      select place, id, to_id, value, at from m join successors on kind = ${subject} and from_id = "subjectId"
      where not exists (select from ${from} where ${id} = from_id and ${isVisible(caller)}))
    select m.* from m join ${from} on ${id} = m."subjectId" and ${wasVisible(caller)}`;
}

/**
 * Runs `store` on the `known` marks, of which those that come for the first time are `received`.
 * Counts both, as `known` and `accepted`.
 */
export const receiveMarks = (db, caller, { known, store }) =>
  db.row(sql`
    with known as (${known}
    ), received as (
      insert into received_marks (user_id, id) select ${caller.userId}, id from known
      on conflict do nothing returning id
    ), stored as (${store})
    select (select count(distinct place) from known)::integer as known, (select count(*) from received)::integer as accepted`);

/** Stores and counts marks of one subject and field, oldest first. */
export function upsertMarks(db, caller, marks, now) {
  const mark = markTable(marks[0]);
  const { table, key, column } = mark;
  const at = timeOfChoice({ claimed: sql`m.at`, stored: sql`old.at`, now });
  return receiveMarks(db, caller, {
    known: knownMarks(caller, mark, marks),
    store: sql`
      insert into ${table} as held (user_id, ${key}, ${column}, at)
      select distinct on (m."subjectId") ${caller.userId}::uuid, m."subjectId", m.value, ${at}
      from known m join received using (id)
      left join ${table} old on old.user_id = ${caller.userId} and old.${key} = m."subjectId"
      order by m."subjectId", m.place desc
      on conflict (user_id, ${key}) do update set ${column} = excluded.${column}, at = excluded.at, import_id = null
      where excluded.at >= held.at or held.import_id is not null`,
  });
}

/** Makes the wave read this listener's marks again, in every server process. */
export const noteTasteMarked = (db, { userId }) =>
  db.run(
    sql`update users set ratings_revision = ratings_revision + 1 where id = ${userId}`,
  );

export const forgetOldMarkIds = (db, { userId }) =>
  db.run(sql`
    delete from received_marks where user_id = ${userId} and received_at < now() - ${REMEMBER_IDS}::interval`);

/** Adds marks of one subject and field where the listener has none, and counts them. */
export function insertImportedMarks(db, caller, importId, marks) {
  const mark = markTable(marks[0]);
  return db.run(sql`
    insert into ${mark.table} (user_id, ${mark.key}, ${mark.column}, at, import_id)
    select ${caller.userId}::uuid, "subjectId", value, least(coalesce(at, 'epoch'), now()), ${importId}::uuid
    from (${knownMarks(caller, mark, marks)}) known order by place
    on conflict do nothing`);
}

export const deleteImportedMarks = (db, { userId }, importId, kind) =>
  db.run(
    sql`delete from ${markTable(kind).table} where user_id = ${userId} and import_id = ${importId}`,
  );

/** The `{ id, value, at }` of the caller's marks on what they can see, newest first, also those taken back. */
export function findRecentMarks(db, caller, kind, limit) {
  const { table, key, column } = markTable(kind);
  const { from, id, isVisible } = SUBJECTS[kind.subject];
  return db.rows(sql`
    select ${id}, m.${column} as value, m.at
    from (select * from ${table} where user_id = ${caller.userId} order by at desc limit ${limit}) m
    join ${from} on ${id} = m.${key} and ${isVisible(caller)}
    order by m.at desc`);
}
