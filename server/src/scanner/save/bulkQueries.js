import { finished } from 'node:stream/promises';
import chunk from 'lodash/chunk.js';
import copyStreams from 'pg-copy-streams';
import sql, { empty, raw } from 'sql-template-tag';

// Rows are objects whose keys, the same in each, are column names written in our own code.

const COPY_ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const ROWS_PER_WRITE = 100;

const arrayLiteral = items =>
  `{${items.map(item => `"${item.replace(/["\\]/g, char => `\\${char}`)}"`)}}`;

function copyField(value) {
  if (typeof value === 'string') {
    return value.replace(/[\\\t\n\r]/g, char => COPY_ESCAPES[char]);
  }
  if (Array.isArray(value)) {
    return value.length > 0 ? copyField(arrayLiteral(value)) : '{}';
  }
  return value ?? '\\N';
}

const copyLine = row => `${Object.values(row).map(copyField).join('\t')}\n`;

/** With `rowOf`, PostgreSQL stores the first items' rows while the later ones are being made. */
export async function insertRows(tx, table, items, rowOf = row => row) {
  if (items.length === 0) {
    return;
  }
  const columns = Object.keys(rowOf(items[0]));
  const copy = tx.client.query(
    copyStreams.from(`copy ${table} (${columns}) from stdin`),
  );
  const copied = tx.watch(finished(copy));
  try {
    for (const some of chunk(items, ROWS_PER_WRITE)) {
      const lines = some.map(item => copyLine(rowOf(item))).join('');
      await Promise.race([
        copied,
        new Promise(sent => copy.write(lines, sent)),
      ]);
    }
  } finally {
    copy.end();
  }
  await copied;
}

/** Rewrites those rows, found by id, that differ. `alsoSet` sees them as `old` and `given`. */
export async function updateRows(tx, table, rows, alsoSet = empty) {
  if (rows.length > 0) {
    const columns = prefix =>
      raw(`${Object.keys(rows[0]).map(column => prefix + column)}`);
    await tx.run(sql`
      update ${raw(table)} old set (${columns('')}) = (${columns('given.')}) ${alsoSet}
      from json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)}) given
      where old.id = given.id and old.id = any(${rows.map(({ id }) => id)}::bigint[])
        and (${columns('old.')}) is distinct from (${columns('given.')})`);
  }
}

/** Gives an unused `id` of the table to each item that has none. */
export async function assignIds(tx, table, items) {
  const waiting = items.filter(({ id }) => !id);
  if (waiting.length > 0) {
    const { ids } = await tx.row(sql`
      select array(
        select nextval(${`${table}_id_seq`}::regclass) from generate_series(1, ${waiting.length}::integer)
      ) as ids`);
    waiting.forEach((item, index) => (item.id = ids[index]));
  }
}
