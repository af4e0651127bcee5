import { crc32 } from 'node:zlib';
import sumBy from 'lodash/sumBy.js';
import sql, { empty, join } from 'sql-template-tag';
import {
  FIELDS,
  groupOf,
  sortKeysOf,
} from '../../../../protocol/rules/fields.js';
import { trackIsVisible } from '../visibilityQueries.js';
import { compileRule } from './conditionQueries.js';
import { columnOf, joinsNamed, joinsOf } from './fieldQueries.js';

// Artist by artist and album by album, as on a shelf.
const SHELF_ORDER = sql`al.sort_artist, coalesce(al.original_year, al.year, 0), al.id, t.position, t.id`;

/** A random order lasts for the day, so that pages, downloads and other devices agree on it. */
const seedOfToday = rules =>
  crc32(new Date().toDateString() + JSON.stringify(rules));

function sortValue(field, rules, scope) {
  if (field === 'random') {
    return sql`hashint8extended(t.id, ${seedOfToday(rules)})`;
  }
  const { sort, value, unset } = columnOf(field, scope);
  if (unset !== undefined) {
    return sql`coalesce(${value}, ${unset})`;
  }
  return sort ?? (FIELDS[field].type === 'text' ? sql`lower(${value})` : value);
}

/** The ids of the tracks that fit, in the rules' order and within their limit. */
export async function selectTrackIds(db, rules, scope) {
  const { limit, limitPercent, offset = 0 } = rules;
  const keys = sortKeysOf(rules).map(
    ({ field, descending }) =>
      sql`${sortValue(field, rules, scope)} ${descending ? sql`desc nulls last` : empty}`,
  );
  const fitting = sql`
    from tracks t ${joinsNamed(['album', ...joinsOf(rules)], scope.caller)}
    where ${trackIsVisible(scope.caller)} and ${compileRule(rules, scope)}`;
  const share = sql`(select greatest(count(*) * ${limitPercent} / 100, 1) ${fitting})`;
  const { ids } = await db.row(sql`
    select to_json(array(
      select t.id::text as track_id ${fitting} order by ${join([...keys, SHELF_ORDER])}
      offset ${offset} limit ${limit || (limitPercent ? share : null)})) as ids`);
  return ids;
}

/** How many tracks fit the first member of the rules, the first two, and so on. */
export async function findRunningCounts(db, rules, scope) {
  const { match, members } = groupOf(rules);
  const verdict = match === 'all' ? sql`is not true` : sql`is true`;
  const tests = members.map(
    (member, at) =>
      sql`when ${compileRule(member, scope)} ${verdict} then ${at}::integer`,
  );
  // A track is decided by the first member that leaves it out of `all`, or takes it into `any`.
  const decided = await db.rows(sql`
    select case ${join([...tests, sql`when true then ${members.length}::integer`], ' ')} end as "decidedBy",
      count(*)::integer as count
    from tracks t ${joinsNamed(joinsOf(rules), scope.caller)}
    where ${trackIsVisible(scope.caller)} group by 1`);
  return members.map((member, at) =>
    sumBy(
      decided.filter(({ decidedBy }) => decidedBy > at === (match === 'all')),
      'count',
    ),
  );
}
