import sql from 'sql-template-tag';
import { compileRule } from '../../library/rules/conditionQueries.js';
import { joinsNamed, joinsOf } from '../../library/rules/fieldQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';

/** In no order, which spares a sort of what may be most of the library. */
export async function findIdsWithin(db, rules, scope) {
  const { ids } = await db.row(sql`
    select to_json(array(
      select t.id from tracks t ${joinsNamed(joinsOf(rules), scope.caller)}
      where ${trackIsVisible(scope.caller)} and ${compileRule(rules, scope)})) as ids`);
  return ids;
}

export async function findLetIn(db, { userId }) {
  const rows = await db.rows(
    sql`select kind from wave_let_ins where user_id = ${userId}`,
    'wave-let-ins',
  );
  return rows.map(row => row.kind);
}

export const insertLetIn = (db, { userId }, kind) =>
  db.run(
    sql`insert into wave_let_ins (user_id, kind) values (${userId}, ${kind}) on conflict (user_id, kind) do update set import_id = null`,
  );

export const deleteLetIn = (db, { userId }, kind) =>
  db.run(
    sql`delete from wave_let_ins where user_id = ${userId} and kind = ${kind}`,
  );
