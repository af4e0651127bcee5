import sql from 'sql-template-tag';
import { trackWasVisible } from '../../library/visibilityQueries.js';

/** As with Woodnote's own events, a play counts although its file has gone since. */
export const findPlayedTracks = (db, caller, ids) =>
  db.rows(sql`
    select t.id, t.duration_ms as "durationMs" from tracks t
    where t.id = any(${ids}::bigint[]) and ${trackWasVisible(caller)}`);

export async function findListens(db, { appSecretId }) {
  const row = await db.row(
    sql`select listens from app_listens where app_secret_id = ${appSecretId}`,
  );
  return row?.listens ?? [];
}

export const saveListens = (db, { appSecretId }, listens) =>
  db.run(sql`
    insert into app_listens (app_secret_id, listens)
    select id, ${JSON.stringify(listens)} from app_secrets where id = ${appSecretId} for key share
    on conflict (app_secret_id) do update set listens = excluded.listens`);

/** The last listen in each of the user's apps. */
export const findLastListens = (db, { userId }) =>
  db.rows(sql`
    select s.id as "appSecretId", s.name as "appName", l.listens -> -1 as listen
    from app_secrets s join app_listens l on l.app_secret_id = s.id
    where s.user_id = ${userId} and l.listens <> '[]'
    order by s.created_at`);
