import sql from 'sql-template-tag';

export const saveReset = (db, { userId, codeHash, issuedBy }) =>
  db.row(sql`
    insert into password_resets (user_id, code_hash, issued_by, expires_at)
    values (${userId}, ${codeHash}, ${issuedBy}, now() + interval '1 day')
    on conflict (user_id) do update
    set code_hash = excluded.code_hash, issued_by = excluded.issued_by, expires_at = excluded.expires_at
    returning expires_at as "expiresAt"`);

export const spendReset = (tx, codeHash) =>
  tx.row(
    sql`delete from password_resets where code_hash = ${codeHash} and expires_at > now() returning user_id as "userId"`,
  );

export const cancelReset = (tx, userId) =>
  tx.run(sql`delete from password_resets where user_id = ${userId}`);
