import sql from 'sql-template-tag';
import { userFolderIds } from '../../accounts/sessionQueries.js';

const KEPT_FOR = '1 day';

export const insertFormerUser = (tx, name) =>
  tx.row(
    sql`insert into former_users (name) values (${name}) returning id, name`,
  );

export const insertRecords = (tx, id, { records, plays, likes, playlists }) =>
  tx.run(sql`
    insert into former_user_records (former_user_id, records, plays, likes, playlists)
    values (${id}, ${JSON.stringify(records)}, ${plays}, ${likes}, ${playlists})`);

export const findRecordsAfter = (db, id, part) =>
  db.row(sql`
    select part, records from former_user_records where former_user_id = ${id} and part > ${part}
    order by part limit 1`);

/** `memberId` is whoever has an import of this user's data. */
export const findFormerUsers = db =>
  db.rows(sql`
    select u.id, u.name, i.id as "importId", i.user_id as "memberId",
      coalesce(i.state not in ('reading', 'ready'), false) as "isBrought",
      (select json_build_object('plays', sum(plays), 'likes', sum(likes), 'playlists', sum(playlists))
        from former_user_records where former_user_id = u.id) as totals
    from former_users u left join imports i on i.id = u.import_id and i.state not in ('failed', 'undone')
    order by lower(u.name)`);

export const linkImport = (db, id, importId) =>
  db.run(sql`update former_users set import_id = ${importId} where id = ${id}`);

export const deleteFormerUsers = db => db.run(sql`delete from former_users`);

export const deleteOldFormerUsers = db =>
  db.run(
    sql`delete from former_users where created_at < now() - ${KEPT_FOR}::interval`,
  );

/** A member as a caller, for work that is done for them. */
export const findListener = (db, id) =>
  db.row(sql`
    select u.id as "userId", u.username, u.role, ${userFolderIds} as "folderIds"
    from users u where u.id = ${id} and u.role in ('owner', 'member')`);
