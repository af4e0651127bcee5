import sql from 'sql-template-tag';
import { trackIsVisible } from '../library/visibilityQueries.js';

/** Counts a track whose file is away too, so that a queue holding one can still be saved. */
export async function allInOwnFolders(db, caller, trackIds) {
  const { count } = await db.row(sql`
    select count(*)::integer from tracks
    where id = any(${trackIds}::bigint[]) and folder_id = any(${caller.folderIds}::bigint[])`);
  return count === new Set(trackIds).size;
}

export const measurePlaylist = (tx, playlistId) =>
  tx.row(sql`
    select count(*)::integer, coalesce(max(position), 0) as "lastPosition"
    from playlist_entries where playlist_id = ${playlistId}`);

/** The free positions `{ from, to }` after an entry, or at the start for null. Undefined for an unknown entry. */
export function findGapAfter(tx, playlistId, entryId) {
  const others = sql`playlist_entries where playlist_id = ${playlistId}`;
  return tx.row(
    entryId === null
      ? sql`select coalesce(min(position), 1) - 1 as "from", coalesce(min(position), 1) as "to" from ${others}`
      : sql`
          select e.position as "from",
            coalesce((select min(position) from ${others} and position > e.position), e.position + 1) as "to"
          from playlist_entries e where e.id = ${entryId} and e.playlist_id = ${playlistId}`,
  );
}

export const renumberEntries = (tx, playlistId) =>
  tx.run(sql`
    update playlist_entries e set position = ranked.place
    from (
      select id, row_number() over (order by position) as place
      from playlist_entries where playlist_id = ${playlistId}
    ) ranked
    where e.id = ranked.id`);

/** Places them `step` apart, starting one step after `from`. */
export async function insertEntries(tx, playlistId, trackIds, { from, step }) {
  const entries = await tx.rows(sql`
    insert into playlist_entries (playlist_id, track_id, position)
    select ${playlistId}::uuid, id, ${from}::float8 + place * ${step}::float8
    from unnest(${trackIds}::bigint[]) with ordinality as added (id, place)
    returning id`);
  return entries.map(({ id }) => id);
}

export const placeEntry = (tx, playlistId, entryId, position) =>
  tx.run(
    sql`update playlist_entries set position = ${position} where id = ${entryId} and playlist_id = ${playlistId}`,
  );

export const deleteEntry = (tx, playlistId, entryId) =>
  tx.run(
    sql`delete from playlist_entries where id = ${entryId} and playlist_id = ${playlistId}`,
  );

/** Returns them in order, each with the nearest entry before it that stays. */
export const deleteChosenEntries = (tx, playlistId, entryIds) =>
  tx.rows(sql`
    with gone as (
      delete from playlist_entries
      where playlist_id = ${playlistId} and id = any(${entryIds}::bigint[])
      returning id
    ), runs as (
      select id, e.track_id, e.position, gone.id is not null as is_gone,
        count(*) filter (where gone.id is null) over (order by e.position) as run
      from playlist_entries e left join gone using (id) where e.playlist_id = ${playlistId}
    )
    select id as "entryId", track_id as "trackId", after as "afterEntryId"
    from (select *, min(id) filter (where not is_gone) over (partition by run) as after from runs) placed
    where is_gone order by position`);

export const deleteVisibleEntries = (tx, caller, playlistId) =>
  tx.run(sql`
    delete from playlist_entries e using tracks t
    where e.playlist_id = ${playlistId} and t.id = e.track_id and ${trackIsVisible(caller)}`);

export const deleteEntriesAt = (tx, caller, playlistId, indexes) =>
  tx.run(sql`
    delete from playlist_entries where id in (
      select id from (
        select e.id, row_number() over (order by e.position) - 1 as index
        from playlist_entries e join tracks t on t.id = e.track_id
        where e.playlist_id = ${playlistId} and ${trackIsVisible(caller)}
      ) seen where index = any(${indexes}::float8[]))`);
