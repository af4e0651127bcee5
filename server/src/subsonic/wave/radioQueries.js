import sql from 'sql-template-tag';

/** The app's latest radio with this track among the `last` that it handed out, unless unused for `idleMs`. */
export const findRadioThatGave = (
  db,
  { appSecretId },
  { trackId, last, idleMs },
) =>
  db.row(sql`
    select id, seed, track_ids as "trackIds", created_at as "createdAt" from app_radios
    where app_secret_id = ${appSecretId} and ${trackId}::bigint = any(track_ids[cardinality(track_ids) - ${last} + 1:])
      and used_at > now() - ${idleMs} * interval '1 millisecond'
    order by used_at desc limit 1`);

export const updateRadio = (db, id, trackIds) =>
  db.run(
    sql`update app_radios set track_ids = ${trackIds}, used_at = now() where id = ${id}`,
  );

/** Keeps only the `kept` most recently used of the app's other radios. */
export const insertRadio = (db, { appSecretId }, { seed, trackIds, kept }) =>
  db.run(sql`
    with dropped as (
      delete from app_radios where id in (
        select id from app_radios where app_secret_id = ${appSecretId} order by used_at desc offset ${kept})
    )
    insert into app_radios (app_secret_id, seed, track_ids)
    select id, ${seed}, ${trackIds} from app_secrets where id = ${appSecretId} for key share`);
