import sql from 'sql-template-tag';

const inviteColumns = sql`
  code, created_by as "createdBy", expires_at as "expiresAt", used_at as "usedAt", used_by as "usedBy",
  revoked, folder_ids as "folderIds"`;

export const insertInvite = (
  db,
  { code, role, folderIds, createdBy = null, days },
) =>
  db.row(sql`
    insert into invites (code, role, folder_ids, created_by, expires_at)
    values (${code}, ${role}, ${folderIds}, ${createdBy}, now() + make_interval(days => ${days}))
    returning ${inviteColumns}`);

/** Holds the invite until the transaction ends, so that two people cannot both use it. */
export const lockOpenInvite = (tx, code) =>
  tx.row(sql`
    select role, folder_ids as "folderIds" from invites
    where code = ${code} and used_at is null and not revoked and expires_at > now()
    for update`);

export const markInviteUsed = (tx, code, userId) =>
  tx.run(
    sql`update invites set used_at = now(), used_by = ${userId} where code = ${code}`,
  );

/** Also makes other processes wait, so that only one owner invite is ever open. */
export async function dropOpenOwnerInvites(tx) {
  await tx.run(sql`lock table invites in exclusive mode`);
  await tx.run(
    sql`delete from invites where role = 'owner' and used_at is null`,
  );
}

/** Newest first. The owner's own first invite is no business of the list. */
export const listInvites = db =>
  db.rows(
    sql`select ${inviteColumns} from invites where role = 'member' order by created_at desc, code`,
  );

export const markInviteRevoked = (db, code) =>
  db.run(
    sql`update invites set revoked = true where code = ${code} and role = 'member'`,
  );
