import { badRequest } from '../errors.js';
import { missingParameter } from './errors.js';
import { readId } from './ids.js';

const FLAGS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

function asNumber(text, name) {
  if (!(Math.abs(text) <= Number.MAX_SAFE_INTEGER)) {
    throw badRequest(`The parameter "${name}" must be a number`);
  }
  return Number(text);
}

const asCount = (text, name) => Math.max(0, Math.floor(asNumber(text, name)));

function asFlag(text, name) {
  const flag = FLAGS.get(text.toLowerCase());
  if (flag === undefined) {
    throw badRequest(`The parameter "${name}" must be true or false`);
  }
  return flag;
}

/**
 * A request's query and form, merged. `text`, `number`, `count` and `flag` take a name and a
 * fallback, without which the parameter is required. An empty value counts as none.
 */
export function readParams({ url, body = '' }) {
  const [, query = ''] = url.split(/\?(.*)/);
  const given = new URLSearchParams(`${query}&${body}`);
  const list = name => given.getAll(name).filter(Boolean);
  const one = convert => (name, fallback) => {
    const [value] = list(name);
    if (value === undefined && fallback === undefined) {
      throw missingParameter(name);
    }
    return value === undefined ? fallback : convert(value, name);
  };
  const text = one(String);

  return {
    has: name => given.has(name),
    text,
    number: one(asNumber),
    count: one(asCount),
    flag: one(asFlag),
    list,
    numbers: name => list(name).map(value => asNumber(value, name)),
    /** Woodnote's own id, from an app's id of that `kind`. */
    id: (name, kind) => readId(text(name), [kind]).id,
    ids: (name, kind) => list(name).map(value => readId(value, [kind]).id),
  };
}
