import sql from 'sql-template-tag';
import { tidyUsername, usernameKey } from '../../../protocol/accounts.js';

/** Returns the new user's id, or undefined where the username is taken. */
export async function insertUser(
  db,
  { username, passwordHash = null, role, folderIds, expiresAt = null },
) {
  const user = await db.row(sql`
    with created as (
      insert into users (username, username_key, password_hash, role, expires_at)
      values (${tidyUsername(username)}, ${usernameKey(username)}, ${passwordHash}, ${role}, ${expiresAt})
      on conflict (username_key) do nothing
      returning id
    ), granted as (
      insert into folder_access (user_id, folder_id)
      select id, unnest(${folderIds}::bigint[]) from created
    )
    select id from created`);
  return user?.id;
}

export const findUserByName = (db, username) =>
  db.row(sql`
    select id, password_hash as "passwordHash" from users
    where username_key = ${usernameKey(username)}`);

/** Keeps the password as it is until the transaction ends. Gives 0 where it has changed already. */
export const holdPassword = (tx, { id, passwordHash }) =>
  tx.run(
    sql`select from users where id = ${id} and password_hash = ${passwordHash} for share`,
  );

/** Makes one user's transactions take turns. */
export const lockUser = (tx, userId) =>
  tx.run(sql`select from users where id = ${userId} for no key update`);

export const ownerExists = async db =>
  Boolean(await db.row(sql`select 1 from users where role = 'owner' limit 1`));

export const setPasswordHash = (db, userId, passwordHash) =>
  db.run(
    sql`update users set password_hash = ${passwordHash} where id = ${userId}`,
  );

export const keepNewestGuests = (db, count) =>
  db.run(sql`
    delete from users where id in (select id from users where role = 'guest' order by created_at desc offset ${count})`);

/** Guests and visitors whose time is over go, with all that they made; so do sessions that ran out. */
export async function deleteExpired(db) {
  await db.run(
    sql`delete from users where role in ('guest', 'visitor') and expires_at < now()`,
  );
  await db.run(sql`delete from sessions where expires_at < now()`);
}

export const saveReset = (db, { userId, codeHash, issuedBy }) =>
  db.row(sql`
    insert into password_resets (user_id, code_hash, issued_by, expires_at)
    values (${userId}, ${codeHash}, ${issuedBy}, now() + interval '1 day')
    on conflict (user_id) do update
    set code_hash = excluded.code_hash, issued_by = excluded.issued_by, expires_at = excluded.expires_at
    returning expires_at as "expiresAt"`);

export const findReset = (db, codeHash) =>
  db.row(sql`
    select u.username from password_resets r join users u on u.id = r.user_id
    where r.code_hash = ${codeHash} and r.expires_at > now()`);

export const spendReset = (tx, codeHash) =>
  tx.row(
    sql`delete from password_resets where code_hash = ${codeHash} and expires_at > now() returning user_id as "userId"`,
  );

export const cancelReset = (tx, userId) =>
  tx.run(sql`delete from password_resets where user_id = ${userId}`);
