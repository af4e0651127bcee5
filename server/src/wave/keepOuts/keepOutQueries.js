import sql from 'sql-template-tag';

export const findKeepOuts = (db, userId) =>
  db.rows(sql`
    select id, kind, target, name, detail from wave_keep_outs where user_id = ${userId} order by id desc`);

/** Keeping something out twice gives the first entry again. */
export const insertKeepOut = (db, userId, { kind, target, name, detail, at }) =>
  db.row(sql`
    insert into wave_keep_outs (user_id, kind, target, name, detail, at)
    values (${userId}, ${kind}, ${target}, ${name}, ${detail}, ${at})
    on conflict (user_id, kind, target) do update
    set name = excluded.name, at = greatest(wave_keep_outs.at, excluded.at)
    returning id, kind, target, name, detail`);

export const deleteKeepOut = (db, userId, id) =>
  db.run(
    sql`delete from wave_keep_outs where user_id = ${userId} and id = ${id}`,
  );

export const deleteKeepOutUntil = (db, userId, { kind, target, at }) =>
  db.run(sql`
    delete from wave_keep_outs
    where user_id = ${userId} and kind = ${kind} and target = ${target} and at <= ${at}`);

/** Entries as `{ kind, target }`. An artist comes as every track that credits them, also as a guest. */
export const findKeptOutTargets = (db, userId) =>
  db.rows(
    sql`
      with own as (select kind, target from wave_keep_outs where user_id = ${userId})
      select kind, target from own where kind <> 'artist'
      union all
      select 'track', t.id::text from tracks t
      where exists(select from own where kind = 'artist') and t.available
        and t.artist_ids && array(select target::bigint from own where kind = 'artist')`,
    'kept-out-targets',
  );
