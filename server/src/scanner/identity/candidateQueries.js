import sql, { raw } from 'sql-template-tag';
import { insertRows } from '../save/bulkQueries.js';

// The tracks that a matcher has yet to give out, each with a hash of its clues for every rule.

const hashFor = ruleIndex => raw(`(hashes[${ruleIndex + 1}])`);

export const createCandidates = connection =>
  connection.run(sql`
    drop table if exists pg_temp.candidates;
    create temporary table candidates (id bigint primary key, available boolean, hashes bigint[], track text)`);

export const addCandidates = (connection, tracks, hashesOf) =>
  insertRows(
    connection,
    'candidates',
    tracks.map(track => ({
      id: track.id,
      available: track.available,
      hashes: hashesOf(track).map(String),
      track: JSON.stringify(track),
    })),
  );

export const indexCandidates = (connection, ruleIndex) =>
  connection.run(
    sql`create index on candidates (${hashFor(ruleIndex)}, available desc, id)`,
  );

/** `wanted` maps a hash to how many tracks to give at most. Those in the library come first, then the oldest. */
export async function findCandidates(connection, ruleIndex, wanted) {
  const rows = await connection.rows(sql`
    select track
    from unnest(${[...wanted.keys()]}::bigint[], ${[...wanted.values()]}::integer[]) as wanted (hash, most),
      lateral (
        select * from candidates where ${hashFor(ruleIndex)} = hash order by available desc, id limit most
      ) found
    order by available desc, id`);
  return rows.map(({ track }) => JSON.parse(track));
}

export const removeCandidates = (connection, ids) =>
  connection.run(sql`delete from candidates where id = any(${ids}::bigint[])`);
