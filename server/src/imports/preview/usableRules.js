import { FIELDS, conditionsIn } from '../../../../protocol/rules/fields.js';
import { RuleError, readRules } from '../../../../protocol/rules/readRules.js';

/** Null for rules that Woodnote lacks a field for, or that hold another server's ids, but for those of `playlistIds`. */
export function usableRules(given, playlistIds = []) {
  const isForeign = ({ field, value }) =>
    FIELDS[field].type === 'id' ||
    (FIELDS[field].type === 'playlist' && !playlistIds.includes(value));
  try {
    const rules = readRules(given);
    return conditionsIn(rules).some(isForeign) ? null : rules;
  } catch (error) {
    if (error instanceof RuleError) {
      return null;
    }
    throw error;
  }
}
