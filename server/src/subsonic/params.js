import { INTEGER_MAX } from '../../../protocol/server.js';
import { badRequest } from '../errors.js';
import { missingParameter } from './errors.js';
import { readId } from './ids.js';

const COMMENT_MAX_CHARS = 2000;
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

/** The `comment`: undefined where none is sent, and empty where it is to be cleared. */
export function commentIn(params) {
  const comment = params.text('comment', '');
  if (comment.length > COMMENT_MAX_CHARS) {
    throw badRequest(`A comment has at most ${COMMENT_MAX_CHARS} characters`);
  }
  return params.has('comment') ? comment : undefined;
}

export function positionIn(params, fallback) {
  const positionMs = params.count('position', fallback);
  if (positionMs > INTEGER_MAX) {
    throw badRequest('That position lies beyond the end of any track');
  }
  return positionMs;
}
