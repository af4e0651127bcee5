import sql from 'sql-template-tag';
import { usernameKey } from '../../../protocol/accounts.js';
import { userFolderIds } from './sessionQueries.js';

const listed = sql`id, name, created_at as "createdAt", last_used_at as "lastUsedAt"`;

export const listAppSecrets = (db, { userId }) =>
  db.rows(
    sql`select ${listed} from app_secrets where user_id = ${userId} order by created_at desc, id`,
  );

/** Undefined where the caller's session has ended meanwhile. */
export const insertAppSecret = (tx, { sessionId }, { name, hash, encrypted }) =>
  tx.row(sql`
    insert into app_secrets (user_id, name, secret_hash, encrypted_secret)
    select user_id, ${name}, ${hash}, ${encrypted} from sessions where id = ${sessionId}
    returning ${listed}`);

export const deleteAppSecret = (db, { userId }, id) =>
  db.run(sql`delete from app_secrets where user_id = ${userId} and id = ${id}`);

export const deleteAppSecrets = (db, userId) =>
  db.run(sql`delete from app_secrets where user_id = ${userId}`);

export const saveLastUse = (db, id) =>
  db.run(sql`update app_secrets set last_used_at = now() where id = ${id}`);

const callersWhere = condition => sql`
  select u.id as "userId", u.username, u.role, ${userFolderIds} as "folderIds",
    null as "sessionId", false as "sharedScreen", s.id as "appSecretId", s.name as "appName",
    s.encrypted_secret as encrypted, coalesce(s.last_used_at < now() - interval '1 minute', true) as "lastUseDue"
  from app_secrets s join users u on u.id = s.user_id
  where ${condition}`;

export const findCallerBySecretHash = (db, hash) =>
  db.row(callersWhere(sql`s.secret_hash = ${hash}`), 'caller-by-app-secret');

export const findCallerBySecretId = (db, id) =>
  db.row(callersWhere(sql`s.id = ${id}`));

/** One caller for each of the user's secrets, the likeliest first. */
export const findCallersByUsername = (db, username) =>
  db.rows(
    sql`${callersWhere(sql`u.username_key = ${usernameKey(username)}`)} order by s.last_used_at desc`,
    'app-callers-by-username',
  );
