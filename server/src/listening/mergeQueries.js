import sql, { join, raw } from 'sql-template-tag';
import { REFERENCES } from './references.js';

const columnsOf = (alias, names) =>
  raw(names.map(name => `${alias}.${name}`).join());

/** The columns that hold the history of tracks, or of albums. */
const historyOf = kind =>
  Object.entries(REFERENCES[kind])
    .filter(([, reference]) => reference)
    .map(([name, { idType = 'bigint', only = {}, ...reference }]) => {
      const [table, column] = name.split('.');
      const names = (alias, id) =>
        join(
          Object.entries({ ...only, [column]: raw(`${id}::${idType}`) }).map(
            ([field, value]) => sql`${columnsOf(alias, [field])} = ${value}`,
          ),
          ' and ',
        );
      return { ...reference, name, table: raw(table), column, names };
    });

const moveEveryRow = ({ name, table, column, names, key }, mergeIds) => sql`
  with moved as (
    update ${table} r set ${raw(column)} = m.to_id from merges m
    where m.id = any(${mergeIds}::bigint[]) and ${names('r', 'm.from_id')}
    returning m.id, (select to_jsonb(k) from (select ${columnsOf('r', key)}) k) as result)
  insert into merged_rows (merge_id, reference, result) select id, ${name}, result from moved`;

const returnEveryRow = ({ name, table, column, key }, mergeIds) => sql`
  update ${table} r set ${raw(column)} = m.from_id
  from merges m join merged_rows j on j.merge_id = m.id, jsonb_populate_record(null::${table}, j.result) k
  where m.id = any(${mergeIds}::bigint[]) and j.reference = ${name}
    and (${columnsOf('r', key)}) = (${columnsOf('k', key)})`;

const keepOneRow = ({ name, table, column, names, latest }, mergeIds) => sql`
  with taken as (
    delete from ${table} r using merges m, ${table} lost, unnest(array[m.from_id, m.to_id]) side
    where m.id = any(${mergeIds}::bigint[]) and ${names('lost', 'm.from_id')}
      and r.user_id = lost.user_id and ${names('r', 'side')}
    returning m.id, m.to_id, side, r.user_id, to_jsonb(r) as original,
      ${latest ? columnsOf('r', [latest]) : raw('0')} as latest
  ), ranked as (
    select id, to_id, jsonb_agg(original order by latest desc, side = to_id desc) as originals
    from taken group by id, to_id, user_id
  ), noted as (
    insert into merged_rows (merge_id, reference, result, originals)
    select id, ${name}, originals -> 0 || jsonb_build_object(${column}::text, to_id), originals from ranked
    returning result)
  insert into ${table} overriding system value
  select r.* from noted, jsonb_populate_record(null::${table}, result) r
  on conflict do nothing`;

// What the listener has said since, such as an unlike, holds for each row that it stood for.
const restoreBothRows = ({ name, table, column, names }, mergeIds) => sql`
  with taken as (
    delete from ${table} r using merges m join merged_rows j on j.merge_id = m.id
    where m.id = any(${mergeIds}::bigint[]) and j.reference = ${name}
      and r.user_id = j.user_id and ${names('r', 'm.to_id')}
    returning r as held, j.originals, jsonb_populate_record(r, j.result) is distinct from r as is_changed)
  insert into ${table} overriding system value
  select r.* from taken, jsonb_array_elements(originals) original, jsonb_populate_record(held,
    case when is_changed then jsonb_build_object(${column}::text, original -> ${column}::text) else original end) r
  on conflict do nothing`;

/** Runs a statement on each column of history, and gives the topics of those that changed. */
async function changeHistory(tx, kind, mergeIds, { everyRow, onePerListener }) {
  const topics = new Set();
  for (const reference of historyOf(kind)) {
    const statementFor = reference.key ? everyRow : onePerListener;
    if (await tx.run(statementFor(reference, mergeIds))) {
      topics.add(reference.topic);
    }
  }
  await tx.run(sql`
    update playlists set revision = revision + 1 where id in (
      select (result ->> 'playlist_id')::uuid from merged_rows where merge_id = any(${mergeIds}::bigint[]))`);
  return topics;
}

/**
 * Hands on the history of tracks or albums, for each of `{ fromId, toId, swapped? }`,
 * and notes how to undo that. No id may come twice. Gives the topics that changed.
 */
export async function mergeHistory(tx, kind, merges) {
  const rows = await tx.rows(sql`
    insert into merges (kind, from_id, to_id, swapped)
    select ${kind}, "fromId", "toId", swapped is true
    from json_to_recordset(${JSON.stringify(merges)}) as given ("fromId" bigint, "toId" bigint, swapped boolean)
    returning id`);
  const mergeIds = rows.map(({ id }) => id);
  return changeHistory(tx, kind, mergeIds, {
    everyRow: moveEveryRow,
    onePerListener: keepOneRow,
  });
}

/** Each merge must be the latest of both its sides. Gives the topics that changed. */
export async function unmergeHistory(tx, kind, merges) {
  const mergeIds = merges.map(({ id }) => id);
  const topics = await changeHistory(tx, kind, mergeIds, {
    everyRow: returnEveryRow,
    onePerListener: restoreBothRows,
  });
  await tx.run(sql`delete from merges where id = any(${mergeIds}::bigint[])`);
  return topics;
}

/** One disk can bring a hundred thousand at once, and PostgreSQL would go on planning for none. */
export const sampleMerges = db =>
  db.run(sql`analyze (skip_locked) merges, merged_rows`);

const MERGES_AT_ONCE = 1000;

/** Some merges whose lost side is back, with all that were made on top of them, latest first. */
export const findMergesToUndo = (db, kind) =>
  db.rows(sql`
    with recursive undone as (
      (select m.* from merges m join ${raw(`${kind}s`)} lost on lost.id = m.from_id
       where m.kind = ${kind} and lost.available limit ${MERGES_AT_ONCE})
      union
      select later.* from undone, unnest(array[undone.from_id, undone.to_id]) side,
        -- The offset keeps the planner on the indexes.
        lateral (select * from merges where side in (from_id, to_id) offset 0) later
      where later.kind = undone.kind and later.id > undone.id)
    select id, from_id as "fromId", to_id as "toId", swapped from undone order by id desc`);

/** Some merges whose lost side has history again, as from a device that was offline. */
export function findMergesToRepeat(db, kind) {
  const withHistory = historyOf(kind).map(
    ({ table, names }) => sql`
      select from_id as "fromId", to_id as "toId" from merges m
      where m.kind = ${kind} and exists (select from ${table} r where ${names('r', 'm.from_id')})`,
  );
  return db.rows(sql`${join(withHistory, ' union ')} limit ${MERGES_AT_ONCE}`);
}
