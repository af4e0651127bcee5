import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';

const isCallers = ({ sessionId }, handle) =>
  sql`c.handle = ${handle} and c.session_id = ${sessionId}`;

const castColumns = sql`
  c.handle, c.speaker_id as "speakerId", c.progress, c.ending,
  (extract(epoch from now() - c.reported_at) * 1000)::float8 as "ageMs"`;

/** Ends whatever cast the speaker had, and begins this one. */
export const insertCast = (db, { speakerId, sessionId, command, progress }) =>
  db.transaction(async transaction => {
    await transaction.run(
      sql`select from speakers where id = ${speakerId} for update`,
    );
    await transaction.run(sql`
      delete from casts where speaker_id = ${speakerId}
        and (ending = 'left' or reported_at < now() - interval '30 days')`);
    await transaction.run(
      sql`update casts set ending = 'taken' where speaker_id = ${speakerId} and ending is null`,
    );
    const id = randomUUID();
    return transaction.row(sql`
      insert into casts (id, handle, speaker_id, session_id, command, progress)
      values (${id}, ${id}, ${speakerId}, ${sessionId}, ${command}, ${progress})
      returning handle as id, command`);
  });

export const findCast = (db, caller, handle) =>
  db.row(
    sql`select ${castColumns} from casts c where ${isCallers(caller, handle)}`,
  );

/** A command that was overtaken on its way changes nothing. */
export const saveCommand = (
  db,
  caller,
  handle,
  { pauseInMs = null, ...command },
) =>
  db.run(sql`
    update casts c set command = ${command}, pause_at = now() + ${pauseInMs}::int * interval '1 millisecond'
    where ${isCallers(caller, handle)} and (c.command -> 'revision')::int < ${command.revision}`);

/** A cast's first handle always serves here, since the answer that held a later one may have been lost. */
export const renewHandle = (db, { sessionId }, handle) =>
  db.row(sql`
    update casts c set handle = gen_random_uuid()
    where ${handle} in (c.id, c.handle) and c.session_id = ${sessionId}
    returning c.handle as id, c.command`);

export const leaveCast = (db, caller, handle) =>
  db.row(sql`
    update casts c set ending = 'left' where ${isCallers(caller, handle)}
    returning c.speaker_id as "speakerId"`);

export async function listSpeakersInUse(db) {
  const casts = await db.rows(
    sql`select speaker_id as id from casts where ending is null`,
  );
  return casts.map(({ id }) => id);
}

export const findLiveCast = (db, speakerId) =>
  db.row(sql`
    select id, session_id as "sessionId", command, progress, coalesce(pause_at <= now(), false) as "isPauseDue"
    from casts where speaker_id = ${speakerId} and ending is null`);

export const saveProgress = (db, { id, progress }, ending = null) =>
  db.run(sql`
    update casts set progress = ${progress}, reported_at = now(), ending = coalesce(ending, ${ending})
    where id = ${id}`);
