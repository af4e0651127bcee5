import sql from 'sql-template-tag';

const placesInUse = sql`folder_places join music_folders f on f.id = folder_id and f.in_use`;

export const findPlaces = db =>
  db.rows(
    sql`select folder_id as "folderId", link, target from ${placesInUse}`,
  );

/** The music folder that has the deepest of these places. */
export const findFolderAt = (db, targets) =>
  db.row(sql`
    select f.path from ${placesInUse} where target = any(${targets}::text[])
    order by length(target) desc, link limit 1`);

export const replacePlaces = (db, folderId, places) =>
  db.run(sql`
    with cleared as (delete from folder_places where folder_id = ${folderId})
    insert into folder_places
    select ${folderId}::bigint, * from json_to_recordset(${JSON.stringify(places)}) as given (link text, target text)`);
