import sql from 'sql-template-tag';

export const takeRegroupings = (tx, kind) =>
  tx.rows(sql`
    delete from regroupings where kind = ${kind}
    returning from_ids as "fromIds", to_ids as "toIds", is_certain as "isCertain"`);

const NAMED = {
  artist: sql`
    select id, name, not exists (select from artist_totals where artist_id = id and tracks > 0) as "isGone"
    from artists`,
  album: sql`select id, title as name, not available as "isGone" from albums`,
};

export const findNamed = (tx, kind, ids) =>
  tx.rows(sql`${NAMED[kind]} where id = any(${ids}::bigint[])`);

export const saveSuccessors = (tx, kind, successions) =>
  tx.run(sql`
    insert into successors
    select ${kind}, * from json_to_recordset(${JSON.stringify(successions)}) as given ("fromId" bigint, "toId" bigint)
    on conflict do nothing`);
