import sql from 'sql-template-tag';

const membersWhere = condition => sql`
  select u.id, u.username, u.role, u.created_at as "createdAt",
    array(select folder_id from folder_access where user_id = u.id order by folder_id) as "folderIds",
    (select count(*)::integer from playlists where owner_id = u.id and shared) as "sharedPlaylists"
  from users u where u.role in ('owner', 'member') and ${condition}
  order by u.created_at, u.id`;

/** Owners and members, oldest first; never guests or visitors. */
export const listMembers = db => db.rows(membersWhere(sql`true`));

export const findMember = (db, id) => db.row(membersWhere(sql`u.id = ${id}`));

/** Holds the owners until the transaction ends, so that two cannot remove each other at once. */
export const lockOwners = tx =>
  tx.rows(
    sql`select id from users where role = 'owner' order by created_at for no key update`,
  );

export const findGivableFolders = (db, ids) =>
  db.rows(
    sql`select id from music_folders where id = any(${ids}::bigint[]) and kind <> 'demo'`,
  );

/** Also remembers the tracks of each folder that this takes away. */
export async function setFolders(tx, userId, folderIds) {
  await tx.run(sql`
    with withdrawn as (
      delete from folder_access where user_id = ${userId} and folder_id <> all(${folderIds}::bigint[])
      returning folder_id
    )
    insert into once_visible_tracks (user_id, track_id, withdrawn)
    select ${userId}::uuid, t.id, true from tracks t join withdrawn using (folder_id)
    on conflict (user_id, track_id) do update set withdrawn = true`);
  await tx.run(sql`
    with given as (
      insert into folder_access (user_id, folder_id) select ${userId}::uuid, unnest(${folderIds}::bigint[])
      on conflict do nothing returning folder_id
    )
    delete from once_visible_tracks using tracks t join given using (folder_id)
    where user_id = ${userId} and track_id = t.id`);
}

export const setRole = (tx, userId, role) =>
  tx.run(sql`update users set role = ${role} where id = ${userId}`);

/** Links made with an owner's powers end with those powers. */
export async function cancelLinksIssuedBy(tx, userId) {
  await tx.run(
    sql`update invites set revoked = true where created_by = ${userId} and used_at is null`,
  );
  await tx.run(sql`delete from password_resets where issued_by = ${userId}`);
}

export const deleteUser = (tx, id) =>
  tx.run(sql`delete from users where id = ${id}`);

/** The first scan usually runs before there is an owner to import playlists for. */
export const adoptImportedPlaylists = (db, ownerId) =>
  db.run(
    sql`update playlists set owner_id = ${ownerId} where owner_id is null`,
  );

export const handOverSharedPlaylists = (tx, fromUserId, toUserId) =>
  tx.run(
    sql`update playlists set owner_id = ${toUserId} where owner_id = ${fromUserId} and shared`,
  );
