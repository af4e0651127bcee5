import sql from 'sql-template-tag';

export const findFormerServer = db =>
  db.row(sql`select id, kind, url from former_server`);

/** Another address gets another id. */
export const saveFormerServer = (db, { kind, url }) =>
  db.run(sql`
    insert into former_server as old (kind, url) values (${kind}, ${url})
    on conflict ((true)) do update set id = excluded.id, kind = excluded.kind, url = excluded.url
    where (old.kind, old.url) <> (excluded.kind, excluded.url)`);

export const deleteFormerServer = db => db.run(sql`delete from former_server`);
