import sql, { empty, join } from 'sql-template-tag';

export const PAGE_ROWS = 500;

/**
 * All rows of a query, a page at a time, in the order of its `keys`, which together must be unique.
 * No connection is held between pages, so the reader may be as slow as it likes.
 */
export async function* pagesOf(db, { select, from, where, keys }) {
  const asText = keys.map(key => sql`${key}::text`);
  let after = empty;
  let rows;
  do {
    rows = await db.rows(sql`
      select json_build_array(${join(asText)})::text as "pageKeys", ${select} from ${from}
      where (${where}) ${after} order by ${join(keys)} limit ${PAGE_ROWS}`);
    if (rows.length > 0) {
      after = sql`and (${join(keys)}) > (${join(JSON.parse(rows.at(-1).pageKeys))})`;
      yield rows.map(({ pageKeys, ...row }) => row);
    }
  } while (rows.length === PAGE_ROWS);
}
