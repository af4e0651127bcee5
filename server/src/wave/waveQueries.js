import sql from 'sql-template-tag';

const batchColumns = sql`id, track_ids as "trackIds", widened`;

export async function insertWave(db, userId, { settings, seed, prepared }) {
  const { id } = await db.row(sql`
    insert into waves (user_id, settings, seed, prepared)
    values (${userId}, ${settings}, ${seed}, ${prepared})
    returning id`);
  return id;
}

/** Keeps only the user's `count` most recently used waves of one sort, prepared or played. */
export const deleteOlderWaves = (db, userId, { prepared, count }) =>
  db.run(sql`
    delete from waves where prepared = ${prepared} and id in (
      select id from waves where user_id = ${userId} and prepared = ${prepared}
      order by used_at desc offset ${count})`);

/** Marks the wave as playing, and returns it. */
export const touchWave = (db, userId, waveId) =>
  db.row(sql`
    update waves set prepared = false, used_at = now()
    where id = ${waveId} and user_id = ${userId}
    returning id, settings, seed, created_at as "createdAt"`);

/** Oldest first. */
export const findBatches = (db, waveId) =>
  db.rows(sql`
    select ${batchColumns}, parent_id as "parentId", dropped_ids as "droppedIds"
    from wave_batches where wave_id = ${waveId} order by id`);

/** Returns the batch that stands: this one, or the one that a racing request stored first. */
export const insertBatch = (db, waveId, { parentId, droppedIds, picks }) =>
  db.row(sql`
    insert into wave_batches (wave_id, parent_id, dropped_ids, track_ids, reasons, widened)
    values (${waveId}, ${parentId}, ${droppedIds}, ${picks.map(pick => pick.trackId)},
      ${JSON.stringify(picks.map(pick => pick.reasons))},
      ${JSON.stringify(picks.map(pick => pick.widened))})
    on conflict (wave_id, parent_id, dropped_ids) do update set wave_id = excluded.wave_id
    returning ${batchColumns}`);
