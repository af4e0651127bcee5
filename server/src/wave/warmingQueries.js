import sql from 'sql-template-tag';
import { userFolderIds } from '../accounts/sessionQueries.js';

/** Each `{ folderIds }` that a signed-in user sees, the most shared first. */
export const findFolderSets = (db, limit) =>
  db.rows(sql`
    select ${userFolderIds} as "folderIds" from users u
    where exists(select from sessions where user_id = u.id and expires_at > now())
    group by 1 order by count(*) desc limit ${limit}`);

/** Those of the household who have a history and have lately used any app, as callers, the latest first. */
export const findRecentListeners = (db, { most, withinDays }) =>
  db.rows(sql`
    select u.id as "userId", u.role, ${userFolderIds} as "folderIds"
    from users u, greatest(
      (select max(renewed_at) from sessions where user_id = u.id),
      (select max(last_used_at) from app_secrets where user_id = u.id)) seen_at
    where u.role in ('owner', 'member') and seen_at > now() - make_interval(days => ${withinDays})
      and exists(select from play_totals where user_id = u.id)
    order by seen_at desc limit ${most}`);
