import pickBy from 'lodash/pickBy.js';
import uniqueId from 'lodash/uniqueId.js';
import { groupOf, sortKeysOf } from '../../../protocol/rules/fields.js';
import { AMOUNTS_MAX } from '../../../protocol/rules/readRules.js';
import {
  draftOfCondition,
  newCondition,
  ruleOfCondition,
} from './draftConditions.js';
import { typedNumber } from './typedValues.js';

export const newGroup = (match, members = [newCondition('genre')]) => ({
  key: uniqueId(),
  match,
  members,
});

function draftOfRule(rule) {
  const group = groupOf(rule);
  return group
    ? newGroup(group.match, group.members.map(draftOfRule))
    : draftOfCondition(rule);
}

/** Rules as the editor holds them: a `root` group whose members have keys, and values as they were typed. */
export function draftOf(rules) {
  const { limit, limitPercent, offset } = rules ?? {};
  const keys = sortKeysOf(rules ?? {}).map(({ field, descending }) =>
    descending && field !== 'random' ? `-${field}` : field,
  );
  return {
    root: rules ? draftOfRule(rules) : newGroup('all'),
    sort: keys.join() || 'shelf',
    limit: `${limit || limitPercent || ''}`,
    limitUnit: limitPercent && !limit ? 'limitPercent' : 'limit',
    offset,
  };
}

/** The rule of a group or a condition. What is unfinished is left out, so it may be undefined. */
export function ruleOfNode(node) {
  if (!node.members) {
    return ruleOfCondition(node);
  }
  const members = node.members.map(ruleOfNode).filter(Boolean);
  return members.length > 0 ? { [node.match]: members } : undefined;
}

function limitOf({ limit, limitUnit }) {
  const amount = typedNumber(limit);
  return (
    Number.isInteger(amount) &&
    amount > 0 &&
    amount <= AMOUNTS_MAX[limitUnit] &&
    amount
  );
}

export const hasBadLimit = draft =>
  draft.limit.trim() !== '' && !limitOf(draft);

const isFinished = node =>
  node.members?.every(isFinished) ?? Boolean(ruleOfNode(node));

export const canSave = draft => isFinished(draft.root) && !hasBadLimit(draft);

export const rulesOf = draft => ({
  ...(ruleOfNode(draft.root) ?? { all: [] }),
  ...pickBy({
    sort: draft.sort !== 'shelf' && draft.sort,
    [draft.limitUnit]: limitOf(draft),
    offset: draft.offset,
  }),
});
