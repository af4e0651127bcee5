import { parse } from 'jsonc-parser';
import { playlistIdsIn } from '../../../../protocol/rules/fields.js';
import { RuleError, readRules } from '../../../../protocol/rules/readRules.js';
import { isUuid } from '../../http/schemas.js';
import { cleanText } from '../../tags/tagValues.js';
import { decodeText } from '../../text/decodeText.js';
import { REASONS } from '../reasons.js';

/** An .nsp file's `{ smart: { rules, name } }`, or its `{ problem }`. */
export function readSmartPlaylist(bytes) {
  const errors = [];
  const given = parse(decodeText(bytes), errors, { allowTrailingComma: true });
  if (errors.length > 0) {
    return { problem: REASONS.badPlaylist };
  }
  try {
    const rules = readRules(given);
    const name = typeof given.name === 'string' ? cleanText(given.name) : '';
    return playlistIdsIn(rules).every(isUuid)
      ? { smart: { rules, name } }
      : { problem: REASONS.foreignPlaylist };
  } catch (error) {
    if (error instanceof RuleError) {
      return { problem: `${REASONS.badRules} ${cleanText(error.message)}` };
    }
    throw error;
  }
}
