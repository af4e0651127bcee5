import sql, { empty } from 'sql-template-tag';
import { pagesOf } from '../../database/pageQueries.js';
import { trackWasVisible } from '../../library/visibilityQueries.js';

export async function saveChoices(
  tx,
  id,
  { agreed, agreeSameLength, declined, kinds },
) {
  await tx.run(sql`
    update import_items set taken = true
    where import_id = ${id} and verdict = 'unsure' and number <> all(${declined}::integer[])
      and (number = any(${agreed}::integer[]) or (same_length and ${agreeSameLength}))`);
  await tx.run(
    sql`insert into applied_imports (import_id, kinds) values (${id}, ${kinds})`,
  );
}

export const withdrawChoices = (tx, id) =>
  tx.run(sql`update applied_imports set kinds = '{}' where import_id = ${id}`);

export const findOtherApplied = (tx, { userId }, id) =>
  tx.rows(sql`
    select id, kinds from imports join applied_imports on import_id = id
    where user_id = ${userId} and id <> ${id} and kinds <> '{}' order by applied_at`);

const tracksOf = importId =>
  sql`select track_id from import_items where import_id = ${importId} and taken`;

/** The items `i` that an import takes. Of its tracks, only those of another if it is `overlapping` one. */
const isInScope = ({ id, overlapping }) => sql`
  i.import_id = ${id} and i.taken
  ${overlapping ? sql`and (i.track_id is null or exists (${tracksOf(overlapping)} and track_id = i.track_id offset 0))` : empty}`;

export const countItems = async (tx, id) =>
  (
    await tx.row(
      sql`select max(number) from import_items where import_id = ${id}`,
    )
  ).max;

export const findMarkedItems = (tx, scope) =>
  pagesOf(tx, {
    select: sql`subject, coalesce(track_id, album_id, artist_id) as "subjectId", marks`,
    from: sql`import_items i`,
    where: sql`${isInScope(scope)} and marks is not null`,
    keys: [sql`number`],
  });

export const findHeardItems = (tx, caller, scope) =>
  pagesOf(tx, {
    select: sql`
      number, t.id as "trackId", t.duration_ms as "durationMs", listens, play_count + skip_count > 0 as "hasCounts",
      (select import_id is null from likes where user_id = ${caller.userId} and track_id = t.id) as "isChosenHere"`,
    from: sql`import_items i join tracks t on t.id = i.track_id`,
    where: sql`${isInScope(scope)} and listens is not null and ${trackWasVisible(caller)}`,
    keys: [sql`number`],
  });

export const findEventsOfTracks = (tx, { userId }, trackIds) =>
  tx.rows(sql`
    select track_id as "trackId", kind, adds_play as "addsPlay", import_id is null as "isOwn",
      floor(extract(epoch from at) * 1000)::float8 as at
    from (select distinct unnest(${trackIds}::bigint[]) as id) wanted,
      -- The offset keeps the planner on the index of tracks: it knows nothing of the rows being added.
      lateral (select * from play_events where track_id = wanted.id offset 0) e
    where user_id = ${userId}`);

/** Each of `counts` is an item's `number`, with how many of its `plays` and `skips` were made in Woodnote. */
export const noteHeardHere = (tx, id, counts) =>
  counts.length > 0 &&
  tx.run(sql`
    update import_items i set plays_here = here.plays, skips_here = here.skips
    from json_to_recordset(${JSON.stringify(counts)}) as here (number integer, plays integer, skips integer)
    where i.import_id = ${id} and i.number = here.number`);

/** For the tracks of one import: the largest count that any applied import gives, less the listens that have dates. */
export async function recountUndatedPlays(tx, { userId }, id) {
  await tx.run(
    sql`delete from undated_plays where user_id = ${userId} and track_id in (${tracksOf(id)})`,
  );
  await tx.run(sql`
    with claimed as (
      select track_id, sum(play_count - plays_here) as plays, sum(skip_count - skips_here) as skips,
        max(last_played_at) as last_played_at
      from imports join applied_imports on import_id = id join import_items i using (import_id)
      where user_id = ${userId} and 'plays' = any(kinds) and taken and play_count + skip_count > 0
        and exists (${tracksOf(id)} and track_id = i.track_id offset 0)
      group by import_id, track_id
    ), largest as (
      select track_id, max(plays) as plays, max(skips) as skips, max(last_played_at) as last_played_at
      from claimed group by track_id)
    insert into undated_plays (user_id, track_id, plays, skips, last_played_at)
    select ${userId}, track_id, greatest(largest.plays - dated.plays, 0), greatest(largest.skips - dated.skips, 0),
      last_played_at
    from largest, lateral (
      select count(*) filter (where is_play(kind, adds_play)) as plays, count(*) filter (where kind = 'skip') as skips
      from play_events where track_id = largest.track_id and user_id = ${userId} and import_id is not null) dated
    where largest.plays > dated.plays or largest.skips > dated.skips or last_played_at is not null`);
  // Prepared statements would go on reading the whole table for each track, as they did while it was empty.
  await tx.run(sql`analyze (skip_locked) play_totals (user_id, track_id)`);
}

/** PostgreSQL would go on planning for a listener with no history. */
export const sampleEvents = tx =>
  tx.run(sql`analyze play_events (user_id, track_id)`);

export const deleteImportedEvents = (tx, { userId }, id) =>
  tx.run(
    sql`delete from play_events where user_id = ${userId} and import_id = ${id}`,
  );

export async function deleteItems(tx, id) {
  await tx.run(sql`delete from import_items where import_id = ${id}`);
  await tx.run(sql`delete from import_playlists where import_id = ${id}`);
}

/** Makes the wave learn this listener afresh, in every server process. */
export const noteHistoryRewritten = (tx, { userId }) =>
  tx.run(
    sql`update users set history_revision = history_revision + 1 where id = ${userId}`,
  );
