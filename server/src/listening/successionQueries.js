import sql from 'sql-template-tag';

const followKeepOuts = (kind, described) => successions => sql`
  with copied as (
    insert into wave_keep_outs (user_id, kind, target, name, detail)
    select user_id, kind, to_id::text, successor.name, successor.detail
    from wave_keep_outs join ${successions} on kind = ${kind} and target = from_id::text
    join (${described}) as successor (id, name, detail) on successor.id = to_id
    on conflict do nothing)
  delete from wave_keep_outs using ${successions} where kind = ${kind} and target = from_id::text and is_gone`;

/** For each table that names an artist or an album, the statement that copies its rows from `from_id` to `to_id`. */
const MARKS = {
  artist: [followKeepOuts('artist', sql`select id, name, null from artists`)],
  album: [
    followKeepOuts('album', sql`select id, title, artist_name from albums`),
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
