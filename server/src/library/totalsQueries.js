import sql from 'sql-template-tag';

/** True for a row of a totals table that counts one of the caller's folders. */
export const inOwnFolders = caller =>
  sql`folder_id = any(${caller.folderIds}::bigint[])`;

/**
 * The caller's `tracks`, their `durationMs`, and `albums`, and a `revision` that differs after any change to them.
 * The caller's `moment` differs after any commit at all, and every 10 seconds.
 */
export const findTotals = (db, caller) =>
  db.row(
    sql`
      select coalesce(sum(tracks), 0)::integer as tracks, coalesce(sum(albums), 0)::integer as albums,
        coalesce(sum(duration_ms), 0)::float8 as "durationMs",
        coalesce(string_agg(folder_id || '.' || revision, '-' order by folder_id), '') as revision,
        concat_ws(' ', ${caller.userId}::text, pg_current_snapshot(), floor(date_part('epoch', now()) / 10)) as moment
      from folder_totals where ${inOwnFolders(caller)}`,
    'library-totals',
  );

/** How many `artists`, `genres` and `composers` the caller has. */
export const countNames = (db, caller) =>
  db.row(
    sql`
      select
        (select count(distinct artist_id)::integer from artist_totals
          where tracks > 0 and ${inOwnFolders(caller)}) as artists,
        (select count(distinct genre collate "C")::integer from genre_totals
          where tracks > 0 and ${inOwnFolders(caller)}) as genres,
        (select count(distinct name collate "C")::integer from tag_totals
          where kind = 'composers' and ${inOwnFolders(caller)}) as composers`,
    'name-totals',
  );
