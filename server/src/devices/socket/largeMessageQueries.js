import sql from 'sql-template-tag';

/** Also clears away earlier ones, which every process has long since read. */
export const insertLargeMessage = (db, body) =>
  db.row(sql`
    with cleared as (delete from large_messages where sent_at < now() - interval '1 minute')
    insert into large_messages (body) values (${body}) returning id as "bodyId"`);

export const findLargeMessage = (db, id) =>
  db.row(sql`select body from large_messages where id = ${id}`);
