import sql from 'sql-template-tag';

export const findBookmarks = (db, { userId }) =>
  db.rows(sql`
    select track_id as id, resume_ms as position, comment, at from resume_places
    where user_id = ${userId} and resume_ms is not null order by at desc, track_id`);

export const saveBookmarkComment = (tx, { userId }, trackId, comment) =>
  tx.run(
    sql`update resume_places set comment = ${comment} where user_id = ${userId} and track_id = ${trackId}`,
  );
