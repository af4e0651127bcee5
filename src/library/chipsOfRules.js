import isEqual from 'lodash/isEqual.js';
import { CHIPS } from '../../protocol/rules/chips.js';
import { groupOf, partsOf } from '../../protocol/rules/fields.js';

export const playlistChip = id => ({
  kind: 'playlist',
  value: id,
  rule: { inPlaylist: { id } },
});

const RULE_MAKERS = [
  ...Object.values(CHIPS).flatMap(Object.entries),
  ['playlist', id => playlistChip(id).rule],
];

function chipOf(rule) {
  if (groupOf(rule)) {
    return undefined;
  }
  const [value] = [partsOf(rule).value].flat();
  const [kind] =
    RULE_MAKERS.find(([, ruleOf]) => isEqual(ruleOf(value), rule)) ?? [];
  // "Liked" has no opposite among the chips.
  const hasChip = kind && !(kind === 'liked' && !value);
  return hasChip ? { kind, value, rule } : undefined;
}

/**
 * The chips that `rulesOfChips` would make these rules from, each with its own `rule`.
 * What no chip stands for becomes one that `isCustom`, so that editing the others keeps it.
 */
export function chipsOfRules(rules = { all: [] }) {
  const chips = [];
  (rules.all ?? [{ any: rules.any }]).forEach((rule, place) => {
    const own = (rule.any ?? [rule]).map(chipOf);
    const kind = own[0]?.kind;
    const isOneNewKind =
      kind &&
      own.every(chip => chip?.kind === kind) &&
      !chips.some(chip => chip.kind === kind);
    chips.push(
      ...(isOneNewKind
        ? own
        : [{ kind: `custom ${place}`, value: place, rule, isCustom: true }]),
    );
  });
  return chips;
}
