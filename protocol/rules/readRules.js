import { FIELDS, OPERATORS, groupOf } from './fields.js';
import { readNumber, valueReader } from './values.js';

const RULES_MAX = { depth: 6, rules: 100, chars: 8000, sortKeys: 5 };

export const AMOUNTS_MAX = { limit: 1e9, limitPercent: 100, offset: 1e9 };
const DATE_OPERATORS = { gt: 'after', lt: 'before' };
const UNSORTED_TYPES = ['choice', 'folder', 'id', 'playlist'];
// An .nsp file has these beside its rules.
const FILE_KEYS = ['name', 'comment', 'public'];

export class RuleError extends Error {
  constructor(message, code = 'bad_rules') {
    super(message);
    this.code = code;
  }
}

const quoted = name => `“${name.slice(0, 60)}”`;
const tooLarge = limit =>
  new RuleError(`Rules may ${limit}`, 'rules_too_large');

const isCalled = given => name => name.toLowerCase() === given.toLowerCase();

function fieldCalled(given) {
  const field = Object.keys(FIELDS).find(name =>
    [name, ...(FIELDS[name].also ?? [])].some(isCalled(given)),
  );
  if (!field) {
    throw new RuleError(`There is no field ${quoted(given)}`, 'unknown_field');
  }
  return field;
}

function entriesOf(value) {
  if (typeof value !== 'object' || !value || Array.isArray(value)) {
    throw new RuleError('A rule reads like {"is":{"genre":"Jazz"}}');
  }
  return Object.entries(value);
}

function onlyEntry(value) {
  const entries = entriesOf(value);
  if (entries.length !== 1) {
    const names = entries.slice(0, 3).map(([name]) => quoted(name));
    throw new RuleError(
      `A rule names one operator and one field, not ${names.join(' and ') || 'none'}`,
    );
  }
  return entries[0];
}

function readCondition(givenOperator, operand) {
  const named = Object.values(OPERATORS).flat().find(isCalled(givenOperator));
  if (!named) {
    throw new RuleError(
      `There is no operator ${quoted(givenOperator)}`,
      'unknown_operator',
    );
  }
  const [givenField, givenValue] = onlyEntry(operand);
  const field = fieldCalled(givenField);
  const { type } = FIELDS[field];
  const operator = (type === 'date' && DATE_OPERATORS[named]) || named;
  if (!OPERATORS[type].includes(operator)) {
    throw new RuleError(
      `${quoted(givenField)} takes ${OPERATORS[type].join(', ')}, not ${operator}`,
    );
  }
  const { read, wanted } = valueReader(FIELDS[field], operator);
  const value = read(givenValue);
  if (value === undefined) {
    throw new RuleError(`${operator} on ${quoted(givenField)} takes ${wanted}`);
  }
  return { [operator]: { [field]: value } };
}

function readRule(given, depth, seen) {
  const [key, members] = onlyEntry(given);
  const match = ['all', 'any'].find(isCalled(key));
  if (!match) {
    return readCondition(key, members);
  }
  if (!Array.isArray(members)) {
    throw new RuleError(`${quoted(key)} takes a list of rules`);
  }
  if (depth > RULES_MAX.depth) {
    throw tooLarge(`be nested at most ${RULES_MAX.depth} deep`);
  }
  seen.rules += members.length;
  if (seen.rules > RULES_MAX.rules) {
    throw tooLarge(`number at most ${RULES_MAX.rules}`);
  }
  return { [match]: members.map(one => readRule(one, depth + 1, seen)) };
}

function readSortKey(key) {
  const [, sign, name] = /^([+-]?)(.*)$/s.exec(key.trim());
  const field = isCalled(name)('random') ? 'random' : fieldCalled(name);
  if (UNSORTED_TYPES.includes(FIELDS[field]?.type)) {
    throw new RuleError(`Tracks cannot be sorted by ${quoted(name)}`);
  }
  return sign === '-' ? `-${field}` : field;
}

function readSort(sort) {
  const keys = typeof sort === 'string' && sort.split(',');
  if (!keys || keys.length > RULES_MAX.sortKeys) {
    throw new RuleError(
      `“sort” takes up to ${RULES_MAX.sortKeys} fields, with commas`,
    );
  }
  return keys.map(readSortKey).join();
}

function readOrder(given) {
  const order =
    typeof given === 'string' && ['asc', 'desc'].find(isCalled(given));
  if (!order) {
    throw new RuleError('“order” is asc or desc');
  }
  return order;
}

function readAmount(given, name) {
  const amount = readNumber(given);
  if (!Number.isInteger(amount) || amount < 0 || amount > AMOUNTS_MAX[name]) {
    throw new RuleError(
      `“${name}” is a whole number from 0 to ${AMOUNTS_MAX[name]}`,
    );
  }
  return amount;
}

const OPTIONS = {
  sort: readSort,
  order: readOrder,
  limit: readAmount,
  limitPercent: readAmount,
  offset: readAmount,
};

/** Checks rules as anyone wrote them, and gives them as one group with each name spelled as in FIELDS. Throws a RuleError. */
export function readRules(given) {
  const options = {};
  const others = [];
  for (const [key, value] of entriesOf(given)) {
    const option = Object.keys(OPTIONS).find(isCalled(key));
    if (option && value !== null && value !== '') {
      options[option] = OPTIONS[option](value, option);
    } else if (!option && !FILE_KEYS.some(isCalled(key))) {
      others.push([key, value]);
    }
  }
  const root = readRule(Object.fromEntries(others), 1, { rules: 0 });
  const rules = { ...(groupOf(root) ? root : { all: [root] }), ...options };
  if (JSON.stringify(rules).length > RULES_MAX.chars) {
    throw tooLarge(`take at most ${RULES_MAX.chars} characters`);
  }
  return rules;
}
