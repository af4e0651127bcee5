import sql from 'sql-template-tag';

export const findOffer = (db, { userId }) =>
  db.row(sql`
    select not exists (select from closed_import_offers where user_id = ${userId}) as "isOpen",
      exists (select from imports where user_id = ${userId} and state = 'ready') as "hasPreview"`);

export const closeOffer = (db, { userId }) =>
  db.run(
    sql`insert into closed_import_offers (user_id) values (${userId}) on conflict do nothing`,
  );
