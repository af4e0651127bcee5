import sql from 'sql-template-tag';
import { userFolderIds } from '../accounts/sessionQueries.js';
import { lockUser } from '../accounts/userQueries.js';
import { isUuid } from '../http/schemas.js';

// Lines of an imported file name paths, so they show only to an owner who has that folder.
const visiblePlaylists = (
  caller,
  condition,
  isThere = sql`not p.deleted`,
) => sql`
  select p.id, p.owner_id as "ownerId", u.username as "ownerName", p.name, p.shared,
    p.comment, p.created_at as "createdAt",
    p.updated_at as "updatedAt", p.revision, p.revision - p.moves as "tallyRevision",
    case when p.owner_id = ${caller.userId} and p.source_folder_id = any(${caller.folderIds}::bigint[])
      then p.unmatched_lines else '{}' end as "unmatchedLines",
    p.rules, case when p.rules is not null then json_build_object(
      'userId', u.id, 'role', u.role, 'folderIds', ${userFolderIds}::text[]) end as owner
  from playlists p join users u on u.id = p.owner_id
  where ${isThere} and ${condition}
    and (p.owner_id = ${caller.userId} or (p.shared and ${!['guest', 'visitor'].includes(caller.role)}))`;

/** The caller's own first, then those that others share; each lot by last change. */
export const listPlaylists = (db, caller) =>
  db.rows(
    sql`${visiblePlaylists(caller, sql`true`)} order by p.owner_id <> ${caller.userId}, p.updated_at desc, p.id`,
  );

/** A subquery that gives search the caller's playlists, without a trip of its own to the database. */
export const playlistNames = caller => sql`(
  select coalesce(json_agg(json_build_object('id', id, 'name', name, 'ownerName', "ownerName") order by "updatedAt" desc), '[]')
  from (${visiblePlaylists(caller, sql`true`)}) visible)`;

export const findPlaylist = (db, caller, id) =>
  db.row(visiblePlaylists(caller, sql`p.id = ${id}`), 'playlist');

/** Also an imported one whose file the last scan missed. That may be a move under way, until it `isGone`. */
export const findPlaylistEvenIfAway = (db, caller, id) =>
  db.row(sql`
    select visible.*, (missing_since < now() - interval '1 day') is true as "isGone"
    from (${visiblePlaylists(caller, sql`p.id = ${id}`, sql`(not p.deleted or p.deleted_by_scan)`)}) visible
    join playlists using (id)`);

/** For the id in a rule, which can be any text. */
export const findIncluded = (db, caller, id) =>
  isUuid(id) ? findPlaylist(db, caller, id) : undefined;

export const listOwnRules = (db, userId) =>
  db.rows(
    sql`select rules, shared from playlists where owner_id = ${userId} and rules is not null and not deleted`,
    'own-rules',
  );

/** Edits take turns, so each sees what the one before it did. */
export const lockPlaylist = (tx, caller, id) =>
  tx.row(sql`${visiblePlaylists(caller, sql`p.id = ${id}`)} for update of p`);

/** Holds the user until the transaction ends, so that playlists made at once are all counted. */
export async function countOwnPlaylists(tx, caller) {
  await lockUser(tx, caller.userId);
  const { count } = await tx.row(sql`
    select count(*)::integer from playlists where owner_id = ${caller.userId} and source_path is null`);
  return count;
}

export const insertPlaylist = (tx, caller, { name, shared, rules = null }) =>
  tx.row(
    sql`insert into playlists (owner_id, name, shared, rules) values (${caller.userId}, ${name}, ${shared}, ${rules}) returning id`,
  );

/** `edited` stops scans from refilling an imported playlist. */
export const saveEdit = (
  tx,
  id,
  {
    name = null,
    comment = null,
    shared = null,
    rules = null,
    edited = false,
    isMove = false,
  },
) =>
  tx.row(sql`
    update playlists
    set name = coalesce(${name}, name), shared = coalesce(${shared}, shared), edited = edited or ${edited},
      comment = coalesce(${comment}, comment), rules = coalesce(${rules}, rules),
      revision = revision + 1, moves = moves + ${Number(isMove)}, updated_at = now()
    where id = ${id} returning revision`);

export const deleteEntries = (tx, id) =>
  tx.run(sql`delete from playlist_entries where playlist_id = ${id}`);

/** An imported playlist leaves a mark, or the next scan would bring it back. */
export async function deletePlaylist(tx, id) {
  await deleteEntries(tx, id);
  await tx.run(
    sql`delete from playlists where id = ${id} and source_path is null`,
  );
  await tx.run(
    sql`update playlists set deleted = true, shared = false where id = ${id}`,
  );
}
