import sql from 'sql-template-tag';

/** The users who have one of the roles, or the music folder. */
export const findAudience = (db, { roles = [], folderId = null }) =>
  db.rows(sql`
    select id as "userId" from users where role = any(${roles})
    union select user_id from folder_access where folder_id = ${folderId}`);
