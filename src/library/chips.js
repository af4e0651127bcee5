import castArray from 'lodash/castArray.js';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import xorBy from 'lodash/xorBy.js';
import { RELEASE_TYPES } from '../../protocol/library.js';
import { CHIPS, rulesOfChips } from '../../protocol/rules/chips.js';
import { WAVE_MOODS } from '../../protocol/rules/fields.js';

const oneOf = values => new RegExp(`^(${values.join('|')})$`);

// An address can be mistyped. The other kinds take any name.
const VALUE_PATTERNS = {
  decade: /^\d{0,3}0$/,
  rating: /^[1-5]$/,
  releaseType: oneOf(RELEASE_TYPES),
  mood: oneOf(WAVE_MOODS),
  lossless: oneOf([true, false]),
  liked: oneOf([true]),
  unplayed: oneOf([true]),
};

/** A value is text once it has been through an address. */
export const chipKey = ({ kind, value }) => `${kind} ${value}`.toLowerCase();

export const toggleChip = (chips, chip) => xorBy(chips, [chip], chipKey);

/** The chips that a screen's params name, such as `?genre=Jazz&decade=1970`. None for a list that takes no filters. */
export const chipsIn = (list, params) =>
  Object.keys(CHIPS[list] ?? {}).flatMap(kind =>
    uniq(castArray(params?.[kind]))
      .filter(value => value && (VALUE_PATTERNS[kind]?.test(value) ?? true))
      .map(value => ({ kind, value })),
  );

/** The params that name these chips and no others. */
export const paramsOf = chips =>
  mapValues(CHIPS.tracks, (_, kind) => {
    const own = chips.filter(chip => chip.kind === kind);
    return own.length > 0 ? own.map(({ value }) => String(value)) : undefined;
  });

/** What chips add to the query of a list. */
export const filterOf = (list, chips) =>
  chips.length > 0 ? { rules: JSON.stringify(rulesOfChips(list, chips)) } : {};
