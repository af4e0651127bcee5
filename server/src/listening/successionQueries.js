import sql from 'sql-template-tag';
import { markTable } from '../library/markTableQueries.js';

// Where several are joined, or the successor has a mark already, the latest choice holds.
const followKeepOuts = (kind, described) => successions => sql`
  with copied as (
    insert into wave_keep_outs as held (user_id, kind, target, name, detail, kept_out, at, import_id)
    select distinct on (user_id, to_id) user_id, kind, to_id::text, successor.name, successor.detail, kept_out, at, import_id
    from wave_keep_outs join ${successions} on kind = ${kind} and target = from_id::text
    join (${described}) as successor (id, name, detail) on successor.id = to_id
    order by user_id, to_id, at desc
    on conflict (user_id, kind, target) do update
    set (kept_out, at, import_id) = (excluded.kept_out, excluded.at, excluded.import_id)
    where excluded.at > held.at)
  delete from wave_keep_outs using ${successions} where kind = ${kind} and target = from_id::text and is_gone`;

const followMark = (subject, field) => successions => {
  const { table, key, column } = markTable({ subject, field });
  return sql`
    with copied as (
      insert into ${table} as held (user_id, ${key}, ${column}, at, import_id)
      select distinct on (user_id, to_id) user_id, to_id, ${column}, at, import_id
      from ${table} join ${successions} on ${key} = from_id
      order by user_id, to_id, at desc
      on conflict (user_id, ${key}) do update
      set ${column} = excluded.${column}, at = excluded.at, import_id = excluded.import_id
      where excluded.at > held.at)
    delete from ${table} using ${successions} where ${key} = from_id and is_gone`;
};

/** For each table that names an artist or an album, the statement that copies its rows from `from_id` to `to_id`. */
const MARKS = {
  artist: [
    followKeepOuts('artist', sql`select id, name, null from artists`),
    followMark('artist', 'liked'),
    followMark('artist', 'rating'),
  ],
  album: [
    followKeepOuts('album', sql`select id, title, artist_name from albums`),
    followMark('album', 'liked'),
    followMark('album', 'rating'),
  ],
};

/**
 * Hands listeners' marks on to what became of an artist or album that was split, joined or
 * renamed. Each of `successions` is `{ fromId, toId, isGone }`, and any id may come in several.
 */
export async function handOnMarks(tx, kind, successions) {
  const all = field => successions.map(each => each[field]);
  const table = sql`unnest(${all('fromId')}::bigint[], ${all('toId')}::bigint[], ${all('isGone')}::boolean[])
    as successions (from_id, to_id, is_gone)`;
  for (const statementFor of MARKS[kind]) {
    await tx.run(statementFor(table));
  }
}
