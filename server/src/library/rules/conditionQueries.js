import sql, { join } from 'sql-template-tag';
import { DAY_MS } from '../../../../protocol/calendar.js';
import {
  FIELDS,
  OPPOSITES,
  groupOf,
  partsOf,
} from '../../../../protocol/rules/fields.js';
import { spanOf } from '../../../../protocol/rules/values.js';
import { likeAny } from './caselessQueries.js';
import { columnOf, moodBit } from './fieldQueries.js';

const listOf = wanted => [wanted].flat();
const some = (column, test) => column.some?.(test) ?? test(column.value);
const like = pattern => (column, wanted) =>
  some(column, likeAny(listOf(wanted), pattern));

/** `compare(value, bound)` is written for numbers in the rule's unit. */
const numeric = compare => (column, wanted) => {
  const { value, unset, scale = 1 } = column;
  // A whole bound leaves a column uncast, for its index. Fractions are stored in 32 bits.
  const bound = number =>
    Number.isInteger(number * scale)
      ? sql`${number * scale}::bigint`
      : sql`${Math.fround(number * scale)}::float8`;
  const test = one => compare(one, bound, wanted, column);
  // The planner drops the second half where it cannot hold, and then starts from the marks.
  return unset === undefined
    ? test(value)
    : sql`${test(value)} or ${value} is null and ${test(sql`${unset}::integer`)}`;
};

const localDay = date =>
  new Date(date - date.getTimezoneOffset() * 60_000).toJSON().slice(0, 10);
const moment = ({ isDay }, date) =>
  isDay ? localDay(date) : sql`${date}::timestamptz`;
const since = (column, date) => sql`${column.value} >= ${moment(column, date)}`;
const before = (column, date) => sql`${column.value} < ${moment(column, date)}`;
const during = (column, [first, last]) =>
  sql`${since(column, spanOf(first).from)} and ${before(column, spanOf(last).until)}`;

function inPlaylist(column, id, { playlists }) {
  const { trackIds } = playlists.get(id);
  return trackIds
    ? sql`t.id = any(${trackIds}::bigint[])`
    : sql`t.id in (select track_id from playlist_entries where playlist_id = ${id})`;
}

/** For each type and operator, `(column, wanted, scope)` gives a condition. OPPOSITES has the others. */
const TESTS = {
  text: {
    is: like(text => text),
    contains: like(text => `%${text}%`),
    startsWith: like(text => `${text}%`),
    endsWith: like(text => `%${text}`),
    isPresent: column => some(column, value => sql`${value} <> ''`),
    // For the server's own filters, whose names come from the library. A partial index needs the `<>`.
    isExactly: ({ value, values }, name) =>
      values
        ? sql`${values} <> '{}' and ${values} @> array[${name}::text]`
        : sql`${value} = ${name}`,
  },
  folder: {
    is: like(path => `${path}/%`.replace(/\/+/g, '/').replace(/^\//, '')),
  },
  number: {
    is: numeric((value, bound, wanted, { isRounded }) =>
      isRounded
        ? sql`${value} >= ${bound(wanted - 0.5)} and ${value} < ${bound(wanted + 0.5)}`
        : sql`${value} = ${bound(wanted)}`,
    ),
    gt: numeric((value, bound, wanted) => sql`${value} > ${bound(wanted)}`),
    lt: numeric((value, bound, wanted) => sql`${value} < ${bound(wanted)}`),
    inTheRange: numeric(
      (value, bound, [least, most]) =>
        sql`${value} between ${bound(least)} and ${bound(most)}`,
    ),
    isPresent: ({ value, unset }) =>
      unset === undefined ? sql`${value} is not null` : sql`${value} > 0`,
  },
  date: {
    is: (column, date) => during(column, [date, date]),
    inTheRange: during,
    before: (column, date) => before(column, spanOf(date).from),
    after: (column, date) => since(column, spanOf(date).until),
    inTheLast: (column, days) =>
      since(column, new Date(Date.now() - days * DAY_MS)),
    isPresent: ({ value }) => sql`${value} is not null`,
  },
  boolean: { is: ({ value }) => value },
  choice: {
    is: ({ value }, moods) =>
      sql`${value} & ${listOf(moods).reduce((bits, mood) => bits | moodBit(mood), 0)} > 0`,
  },
  id: {
    is: ({ value, values }, ids) =>
      values
        ? sql`${values} && ${listOf(ids)}::bigint[]`
        : sql`${value} = any(${listOf(ids)}::bigint[])`,
  },
  playlist: { inPlaylist },
};

function compileCondition({ operator, field, value }, scope) {
  // In .nsp files, a tag that is not there is the empty text.
  if (value === '' && FIELDS[field].type === 'text' && /^is/.test(operator)) {
    const missing = { operator: 'isMissing', value: operator === 'is' };
    return compileCondition({ field, ...missing }, scope);
  }
  const test = TESTS[FIELDS[field].type][OPPOSITES[operator] ?? operator];
  const condition = test(columnOf(field, scope), value, scope);
  const isNegated = operator in OPPOSITES !== (value === false);
  return isNegated ? sql`((${condition}) is not true)` : sql`(${condition})`;
}

/**
 * The condition that a rule sets on tracks `t`, followed by its `joinsOf`. The scope holds
 * the `caller` whose marks count, and the `feels` and `playlists` that the rule names.
 */
export function compileRule(rule, scope) {
  const group = groupOf(rule);
  if (!group) {
    return compileCondition(partsOf(rule), scope);
  }
  const members = group.members.map(member => compileRule(member, scope));
  return group.match === 'all'
    ? sql`(${join([sql`true`, ...members], ' and ')})`
    : sql`(${join([sql`false`, ...members], ' or ')})`;
}
