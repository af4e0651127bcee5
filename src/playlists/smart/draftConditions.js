import findLastKey from 'lodash/findLastKey.js';
import uniqueId from 'lodash/uniqueId.js';
import { STARS } from '../../../protocol/marks.js';
import { FIELDS, partsOf } from '../../../protocol/rules/fields.js';
import { valueReader } from '../../../protocol/rules/values.js';
import { DAYS_IN, controlOf, hasStars, operatorsOf } from './choices.js';
import {
  readAmount,
  typedDate,
  typedNumber,
  writeAmount,
} from './typedValues.js';

/** A condition as it is being written. It has a value for every control, so another operator loses nothing. */
export const newCondition = (field, key = uniqueId()) => ({
  key,
  field,
  operator: operatorsOf(field)[0],
  names: FIELDS[field].choices?.slice(0, 1) ?? [],
  typed: '',
  upTo: '',
  unit: 'days',
  stars: 4,
  truth: true,
});

const oneOrAll = values => (values.length > 1 ? values : values[0]);

const chosen = {
  read: ({ names, typed }) =>
    oneOrAll([...names, typed.trim()].filter(Boolean)),
  write: value => ({ names: [value].flat() }),
};

const oneOrRange = read => ({
  read: ({ field, operator, typed, upTo }) =>
    operator === 'inTheRange'
      ? [read(field, typed), read(field, upTo)].sort((a, b) => (a < b ? -1 : 1))
      : read(field, typed),
  write(value, field) {
    const [typed, upTo = ''] = [value]
      .flat()
      .map(one => writeAmount(field, one));
    return { typed, upTo };
  },
});

/** For each control, how to `read` a rule's value from a draft, and to `write` one into it. */
const CONTROLS = {
  none: { read: () => true, write: () => ({}) },
  truth: { read: ({ truth }) => truth, write: truth => ({ truth }) },
  stars: { read: ({ stars }) => stars, write: stars => ({ stars }) },
  names: chosen,
  choice: chosen,
  playlist: chosen,
  number: oneOrRange(readAmount),
  date: oneOrRange((field, typed) => typedDate(typed)),
  days: {
    read: ({ typed, unit }) => typedNumber(typed) * DAYS_IN[unit],
    write(days) {
      const unit = findLastKey(DAYS_IN, count => days % count === 0) ?? 'days';
      return { unit, typed: `${days / DAYS_IN[unit]}` };
    },
  },
};

/** The rule that a draft stands for, or undefined while its value is missing or unreadable. */
export function ruleOfCondition(draft) {
  const { field, stars } = draft;
  const [operator, given] =
    draft.operator === 'atLeast'
      ? ['inTheRange', [stars, STARS]]
      : [draft.operator, CONTROLS[controlOf(draft)].read(draft)];
  const value = valueReader(FIELDS[field], operator).read(given);
  return value === undefined ? undefined : { [operator]: { [field]: value } };
}

/** Rules have several ways to say some things, and the editor one. */
function asOffered({ operator, field, value }) {
  if (hasStars(field) && operator === 'inTheRange' && value[1] === STARS) {
    return ['atLeast', value[0]];
  }
  const isMissing = {
    isMissing: value,
    isPresent: !value,
    ...(value === '' &&
      FIELDS[field].type === 'text' && { is: true, isNot: false }),
  }[operator];
  if (isMissing !== undefined) {
    return [isMissing ? 'isMissing' : 'isPresent'];
  }
  return FIELDS[field].type === 'boolean'
    ? ['is', value === (operator === 'is')]
    : [operator, value];
}

export function draftOfCondition(rule) {
  const { field } = partsOf(rule);
  const [operator, value] = asOffered(partsOf(rule));
  const { write } = CONTROLS[controlOf({ field, operator })];
  return { ...newCondition(field), operator, ...write(value, field) };
}
