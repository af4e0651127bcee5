import sql, { raw } from 'sql-template-tag';

const PAGE_ROWS = 1000;

/**
 * Within a transaction, hands a query's rows to `onRows` a page at a time, so that a long answer
 * is never in memory whole. PostgreSQL makes the next page while this one is being used.
 */
export async function forEachPage(tx, query, onRows) {
  await tx.run(sql`declare pages no scroll cursor for ${query}`);
  const nextPage = () => tx.rows(raw(`fetch ${PAGE_ROWS} from pages`));
  const use = async rows => onRows(rows);
  let rows = await nextPage();
  while (rows.length === PAGE_ROWS) {
    [rows] = await Promise.all([nextPage(), use(rows)]);
  }
  await Promise.all([tx.run(sql`close pages`), use(rows)]);
}
