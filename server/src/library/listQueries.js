import sql, { join, raw } from 'sql-template-tag';

// Looking this many up is quicker than walking an order's index until a page of them has turned up.
const FEW_ROWS = 1500;

// A list is `{ id, from, conditions, keys }`. Its keys ascend unless it is `reversed`, and together they are unique.
// A row's `place` is the values of its keys, as text.
export const textKey = value => ({ value, type: 'text' });
export const numberKey = value => ({ value, type: 'bigint' });

const withoutAccents = name =>
  sql`regexp_replace(normalize(${name}, nfd) collate "C", '[\\u0300-\\u036f]', '', 'g')`;

/** Sorts a name without regard to case or accents, and "No. 2" before "No. 10". Too slow for every track. */
export const naturalKey = name => sql`regexp_replace(regexp_replace(
  lower(${withoutAccents(name)}), '[0-9]+', '00000\\&', 'g'), '0*([0-9]{6,})', '\\1', 'g')`;

/** The rows `wanted (id, place)`. The subquery hides their number, for which PostgreSQL would plan each call anew. */
export const wantedIds = ids =>
  sql`unnest((select ${ids}::bigint[])) with ordinality as wanted (id, place)`;

const valuesOf = keys => join(keys.map(key => key.value));
const ordered = (list, values) =>
  join(values.map(value => (list.reversed ? sql`${value} desc` : value)));
const orderOf = list =>
  ordered(
    list,
    list.keys.map(key => key.value),
  );
const keyName = (key, at) => raw(`key${at}`);
const namedKeys = keys =>
  join(keys.map((key, at) => sql`${key.value} as ${keyName(key, at)}`));
const placeOf = keys => sql`array[${join(keys.map(keyName))}]::text[]`;
const rowsOf = (list, more = []) =>
  sql`from ${list.from} where ${join([...list.conditions, ...more].filter(Boolean), ' and ')}`;

function beyond({ keys, indexedKeys, reversed }, place) {
  const past = raw(reversed ? '<' : '>');
  const bounds = keys.map((key, at) => sql`${place[at]}::${raw(key.type)}`);
  return [
    sql`(${valuesOf(keys)}) ${past} (${join(bounds)})`,
    // Keys of two tables reach an index only when the first table's are compared alone.
    indexedKeys &&
      sql`(${valuesOf(keys.slice(0, indexedKeys))}) ${past}= (${join(bounds.slice(0, indexedKeys))})`,
  ];
}

/**
 * The `{ id, place }` of the rows that follow the place `after`, or of the first ones. Where no one index
 * has a list's order, it names `parts` that follow each other, each with its `condition` and the `keys` that vary in it.
 */
export function findPlaces(db, list, { after, skip, limit, fewIds }) {
  const conditions = [
    ...(after ? beyond(list, after) : []),
    fewIds && sql`${list.id} = any(${fewIds})`,
  ];
  const parts = ((!fewIds && list.parts) || [list]).map(
    ({ condition, keys }) => sql`(
      select ${list.id} as id, ${namedKeys(list.keys)} ${rowsOf(list, [...conditions, condition])}
      order by ${orderOf({ ...list, keys })} limit ${limit && skip + limit})`,
  );
  return db.rows(sql`
    select id, ${placeOf(list.keys)} as place from (
      select * from (${join(list.reversed ? parts.toReversed() : parts, ' union all ')}) parts
      offset ${skip} limit ${limit}
    ) page
    order by ${ordered(list, list.keys.map(keyName))}`);
}

/** The `total` of rows, their `durationMs` where a row has a `length`, and their `ids` if they are few. */
export const tallyRows = (db, list) =>
  db.row(sql`
    select count(*)::integer as total, coalesce(sum(${list.length ?? sql`0`}), 0)::float8 as "durationMs",
      case when count(*) <= ${FEW_ROWS} then coalesce(array_agg(${list.id}), '{}') end as ids
    ${rowsOf(list)}`);

/** The place of every `stride`th row. */
export async function findMilestones(db, list, stride) {
  const rows = await db.rows(sql`
    select ${placeOf(list.keys)} as place from (
      select ${namedKeys(list.keys)}, row_number() over (order by ${orderOf(list)}) as number
      ${rowsOf(list)}
    ) numbered
    where number % ${stride} = 0 order by number`);
  return rows.map(row => row.place);
}

/** The label of the A to Z index that a sort key falls under. */
export const initialOf = name =>
  sql`case when ${name} < 'a' then '#' when ${name} >= '{' then '…' else upper(left(${name}, 1)) end`;

/** How many rows fall under each label of the A to Z index. */
export function countByInitial(db, list) {
  const [{ value: name }] = list.keys;
  return db.rows(sql`
    select ${initialOf(name)} as label, count(*)::integer as count
    ${rowsOf(list)} group by 1 order by ${ordered(list, [sql`1`])}`);
}
