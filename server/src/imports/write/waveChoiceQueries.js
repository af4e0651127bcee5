import sql, { raw } from 'sql-template-tag';
import { SAVED_WAVES_MAX } from '../../../../protocol/savedWaves.js';
import { trackWasVisible } from '../../library/visibilityQueries.js';

/** An import's `choices`, and by former id the `playlistIds` of the playlists that it brought. */
export const findWaveChoices = (tx, importId) =>
  tx.row(sql`
    select coalesce(wave_choices, '{}') as choices, (
      select coalesce(json_object_agg(former_id, playlist_id), '{}') from import_playlists
      where import_id = imports.id and former_id is not null) as "playlistIds"
    from imports where id = ${importId}`);

/** Adds each mood of a mark's `value` where the listener has said nothing of that track and mood. */
export const insertImportedCorrections = (tx, caller, importId, marks) =>
  tx.run(sql`
    insert into mood_corrections (user_id, id, track_id, mood, is_wrong, at, import_id)
    select ${caller.userId}::uuid, gen_random_uuid(), t.id, wrong.mood, true, least(coalesce(m.at, 'epoch'), now()), ${importId}::uuid
    from json_to_recordset(${JSON.stringify(marks)}) as m ("subjectId" bigint, value text[], at timestamptz)
    join tracks t on t.id = m."subjectId" and ${trackWasVisible(caller)}, unnest(m.value) as wrong (mood)
    where not exists (
      select from mood_corrections c where (c.user_id, c.track_id, c.mood) = (${caller.userId}, t.id, wrong.mood))`);

export const insertImportedLetIns = (tx, { userId }, importId, kinds) =>
  tx.run(sql`
    insert into wave_let_ins (user_id, kind, import_id)
    select ${userId}::uuid, unnest(${kinds}::text[]), ${importId}::uuid on conflict do nothing`);

/** Adds none if the listener has a wave of that name, or the most that they can save. */
export const insertImportedWave = (
  tx,
  { userId },
  importId,
  { name, settings },
) =>
  tx.run(sql`
    insert into saved_waves (user_id, id, name, settings, import_id)
    select ${userId}::uuid, gen_random_uuid(), ${name}, ${settings}::json, ${importId}::uuid
    from saved_waves where user_id = ${userId}
    having count(*) < ${SAVED_WAVES_MAX} and bool_or(lower(name) = lower(${name})) is not true`);

/** Gives the rows of that `table` that were still the import's. */
export const deleteImportedFrom = (tx, { userId }, importId, table) =>
  tx.rows(
    sql`delete from ${raw(table)} where user_id = ${userId} and import_id = ${importId} returning *`,
  );
