import sql from 'sql-template-tag';

// A guest's session ends with the guest; least() passes over a member's null.
const renewedExpiry = sql`least(now() + interval '90 days', u.expires_at)`;

export function insertSession(db, { userId, tokenHash, device, sharedScreen }) {
  return db.run(sql`
    insert into sessions (user_id, token_hash, device_name, device_kind, shared_screen, expires_at)
    select u.id, ${tokenHash}, ${device.name}, ${device.kind}, ${sharedScreen}, ${renewedExpiry}
    from users u where u.id = ${userId}`);
}

/** The ids of the music folders that the user `u` may hear. */
export const userFolderIds = sql`array(
  select f.id from folder_access a join music_folders f on f.id = a.folder_id
  where a.user_id = u.id and f.in_use and (f.kind = 'demo') = (u.role = 'guest')
  order by f.id
)`;

const callerWhere = condition => sql`
  select s.id as "sessionId", s.token_hash as "tokenHash", s.expires_at as "expiresAt",
    s.shared_screen as "sharedScreen", s.renewed_at < now() - interval '1 hour' as "renewalDue",
    u.id as "userId", u.username,
    case when s.shared_screen and u.role = 'owner' then 'member' else u.role end as role,
    ${userFolderIds} as "folderIds"
  from sessions s join users u on u.id = s.user_id
  where ${condition} and s.expires_at > now()`;

export const findCallerByTokenHash = (db, tokenHash) =>
  db.row(callerWhere(sql`s.token_hash = ${tokenHash}`), 'caller-by-token');

export const findCallerBySessionId = (db, sessionId) =>
  db.row(callerWhere(sql`s.id = ${sessionId}`), 'caller-by-session');

export const renewSession = (db, sessionId) =>
  db.row(sql`
    update sessions s set renewed_at = now(), expires_at = ${renewedExpiry}
    from users u where u.id = s.user_id and s.id = ${sessionId}
    returning s.expires_at as "expiresAt"`);

export const listSessions = (db, userId) =>
  db.rows(sql`
    select id, device_name as name, device_kind as kind, created_at as "createdAt", renewed_at as "lastUsedAt"
    from sessions where user_id = ${userId} and expires_at > now()
    order by renewed_at desc, id`);

export const deleteSession = (db, userId, sessionId) =>
  db.run(
    sql`delete from sessions where user_id = ${userId} and id = ${sessionId}`,
  );

export const deleteOtherSessions = (db, userId, sessionId) =>
  db.run(
    sql`delete from sessions where user_id = ${userId} and id <> ${sessionId}`,
  );
