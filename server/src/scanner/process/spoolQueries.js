import sql, { raw } from 'sql-template-tag';

const PAGE_ROWS = raw('2000');

export async function insertPage(db, items) {
  const { id } = await db.row(
    sql`insert into scan_spool (items) values (${JSON.stringify(items)}) returning id`,
  );
  return id;
}

export async function findPage(db, id) {
  const page = await db.row(sql`select items from scan_spool where id = ${id}`);
  return JSON.parse(page.items);
}

export const updatePage = (db, id, items) =>
  db.run(
    sql`update scan_spool set items = ${JSON.stringify(items)} where id = ${id}`,
  );

export const emptySpools = db => db.run(sql`delete from scan_spool`);

/** Runs a query once, and gives its rows a page at a time. A connection can read one such query at a time. */
export async function* fetchInPages(connection, query) {
  await connection.run(sql`declare pages cursor with hold for ${query}`);
  try {
    const next = () => connection.rows(sql`fetch ${PAGE_ROWS} from pages`);
    for (let rows = await next(); rows.length > 0; rows = await next()) {
      yield rows;
    }
  } finally {
    await connection.run(sql`close pages`);
  }
}
