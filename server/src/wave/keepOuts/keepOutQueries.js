import sql from 'sql-template-tag';

export const findKeepOuts = (db, userId) =>
  db.rows(sql`
    select id, kind, target, name, detail from wave_keep_outs
    where user_id = ${userId} and kept_out order by at desc, id desc`);

/** Entries as `{ kind, target }`. An artist comes as every track that credits them, also as a guest. */
export const findKeptOutTargets = (db, userId) =>
  db.rows(
    sql`
      with own as (select kind, target from wave_keep_outs where user_id = ${userId} and kept_out)
      select kind, target from own where kind <> 'artist'
      union all
      select 'track', t.id::text from tracks t
      where exists(select from own where kind = 'artist') and t.available
        and t.artist_ids && array(select target::bigint from own where kind = 'artist')`,
    'kept-out-targets',
  );
