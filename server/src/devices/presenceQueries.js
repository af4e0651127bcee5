import sql from 'sql-template-tag';

/** Gives 0 where the connection's session has ended. */
export const saveSocket = (db, { address, caller, status }) =>
  db.run(
    sql`
      insert into sockets (address, session_id, user_id, in_front, playing)
      select ${address}, id, user_id, ${status?.inFront ?? true}, ${status?.playing}
      from sessions where id = ${caller.sessionId} and expires_at > now()
      on conflict (address) do update
        set in_front = excluded.in_front, playing = excluded.playing, seen_at = now()`,
    'save-socket',
  );

/** Gives the addresses that have a row and a live session. It writes only the time, so it undoes no change that overtakes it. */
export async function touchSockets(db, addresses) {
  const rows = await db.rows(sql`
    update sockets k set seen_at = now() from sessions s
    where k.address = any(${addresses}::uuid[]) and s.id = k.session_id and s.expires_at > now()
    returning k.address`);
  return new Set(rows.map(({ address }) => address));
}

const deleteWhere = condition => sql`
  delete from sockets where ${condition} returning address, user_id as "userId"`;

export const deleteSocket = (db, { sessionId, address }) =>
  db.rows(deleteWhere(sql`address = ${address} and session_id = ${sessionId}`));

export const deleteStaleSockets = (db, afterMs) =>
  db.rows(
    deleteWhere(sql`seen_at < now() - ${afterMs} * interval '1 millisecond'`),
  );

export const findSockets = (db, userId, addresses) =>
  db.rows(
    sql`
      select k.address, s.id, s.device_name as name
      from sockets k join sessions s on s.id = k.session_id
      where k.address = any(${addresses}::uuid[]) and k.user_id = ${userId}`,
    'find-sockets',
  );

/** Of a browser's tabs, the one that is playing speaks for it, else the one used last. */
export const findOnlineDevices = (db, userId) =>
  db.rows(
    sql`
      select distinct on (s.created_at, s.id)
        s.id, s.device_name as name, s.device_kind as kind, true as online,
        coalesce((k.playing -> 'isPlaying')::boolean, false) as "isActive", k.playing, k.address
      from sockets k join sessions s on s.id = k.session_id
      where k.user_id = ${userId}
      order by s.created_at, s.id, "isActive" desc, k.in_front desc, k.opened_at desc`,
    'online-devices',
  );

export const renameDevice = (db, { userId, sessionId }, name) =>
  db.run(sql`
    update sessions set device_name = ${name} where id = ${sessionId} and user_id = ${userId}`);
