import sql from 'sql-template-tag';

/** The first scan usually runs before there is an owner to import playlists for. */
export const adoptImportedPlaylists = (db, ownerId) =>
  db.run(
    sql`update playlists set owner_id = ${ownerId} where owner_id is null`,
  );

export const handOverSharedPlaylists = (tx, fromUserId, toUserId) =>
  tx.run(
    sql`update playlists set owner_id = ${toUserId} where owner_id = ${fromUserId} and shared`,
  );
