import sql from 'sql-template-tag';

const columns = sql`id, name, settings, updated_at as "updatedAt"`;

export const findSavedWaves = (db, { userId }) =>
  db.rows(sql`select ${columns} from saved_waves where user_id = ${userId}`);

export const upsertSavedWave = (db, { userId }, { id, name, settings }) =>
  db.row(sql`
    insert into saved_waves (user_id, id, name, settings) values (${userId}, ${id}, ${name}, ${settings})
    on conflict (user_id, id) do update
    set name = excluded.name, settings = excluded.settings, updated_at = now(), import_id = null
    returning ${columns}`);

export const deleteSavedWave = (db, { userId }, id) =>
  db.run(sql`delete from saved_waves where user_id = ${userId} and id = ${id}`);
