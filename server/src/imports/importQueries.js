import sql from 'sql-template-tag';

const SILENT_FOR = '15 seconds';
const UNAPPLIED_KEPT_FOR = '7 days';

const isAtWork = sql`state in ('reading', 'applying', 'undoing')`;

// To other programs, an import that is being undone is `applying`.
const importsOf = ({ userId }) => sql`
  select id, name, source, replace(state, 'undoing', 'applying') as state, state = 'undoing' as undoing,
    progress, problem, message, problem_values as "values", notes, coalesce(kinds, '{}') as kinds,
    matched, unsure, missing, same_length as "sameLength",
    json_build_object('plays', plays, 'likes', likes, 'ratings', ratings, 'playlists', playlists) as totals,
    created_at as "createdAt", applied_at as "appliedAt"
  from imports left join applied_imports on import_id = id where user_id = ${userId}`;

export const findImports = (db, caller) =>
  db.rows(sql`${importsOf(caller)} order by created_at desc`);

export const findImport = (db, caller, id) =>
  db.row(sql`${importsOf(caller)} and id = ${id}`);

/** Gives nothing if the caller has the `most` imports being read already. */
export const insertImport = (db, { userId }, { name, source, most }) =>
  db.row(sql`
    insert into imports (user_id, name, source) select ${userId}, ${name}, ${source}
    where (select count(*) from imports where user_id = ${userId} and state = 'reading') < ${most}
    returning id`);

export const changeState = (db, { userId }, id, { from, to }) =>
  db.run(sql`
    update imports set state = ${to}, progress = 0, problem = null, message = null, problem_values = null,
      alive_at = now()
    where id = ${id} and user_id = ${userId} and state = ${from}`);

// Skipping a locked row keeps a job's own last step from holding up the server.
export const noteProgress = (db, id, progress) =>
  db.run(sql`
    update imports set progress = ${progress}, alive_at = now()
    where id = (select id from imports where id = ${id} and ${isAtWork} for no key update skip locked)`);

const giveUpWhere = (db, condition, { code, message, values }) =>
  db.rows(sql`
    update imports set problem = ${code}, message = ${message}, problem_values = ${values}, progress = 0,
      state = case state when 'reading' then 'failed' when 'applying' then 'ready' else 'applied' end
    where ${isAtWork} and ${condition} returning user_id as "userId"`);

/** Work is one transaction, so an import whose work failed is as it was before. */
export const giveUp = (db, id, problem) =>
  giveUpWhere(db, sql`id = ${id}`, problem);

/** Gives up the work of servers that have crashed. */
export const giveUpSilent = (db, problem) =>
  giveUpWhere(db, sql`alive_at < now() - ${SILENT_FOR}::interval`, problem);

const isUnapplied = sql`state in ('reading', 'ready', 'failed', 'undone')`;

export const deleteUnapplied = (db, { userId }, id) =>
  db.run(
    sql`delete from imports where id = ${id} and user_id = ${userId} and ${isUnapplied}`,
  );

export const deleteForgotten = db =>
  db.run(
    sql`delete from imports where ${isUnapplied} and alive_at < now() - ${UNAPPLIED_KEPT_FOR}::interval`,
  );

export const findIdsBeingRead = async db =>
  (await db.rows(sql`select id from imports where state = 'reading'`)).map(
    ({ id }) => id,
  );
