import sql from 'sql-template-tag';

/** Also clears away earlier parcels, which every process has long since read. */
export const insertParcel = (db, body) =>
  db.row(sql`
    with cleared as (delete from parcels where sent_at < now() - interval '1 minute')
    insert into parcels (body) values (${body}) returning id as "parcelId"`);

export const findParcel = (db, parcelId) =>
  db.row(sql`select body from parcels where id = ${parcelId}`);
