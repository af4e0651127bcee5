import {
  DOUBTS,
  IMPORT_KINDS,
  IMPORT_STATES,
} from '../../../protocol/imports.js';
import {
  array,
  boolean,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
  time,
  wordingValues,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';

const described = (schema, description) => ({ ...schema, description });
const kinds = array(oneOf(IMPORT_KINDS));
const itemIds = array({ ...string, pattern: '^[0-9]{1,9}$' }, { default: [] });

export const importSchema = object({
  id: string,
  name: string,
  source: nullable(string),
  state: oneOf(IMPORT_STATES),
  undoing: described(boolean, 'While it is being undone, `state` is applying'),
  progress: described(number, 'From 0 to 1, while reading or applying'),
  matched: integer,
  unsure: integer,
  missing: integer,
  sameLength: described(integer, 'Unsure tracks as long as their closest one'),
  totals: described(
    object(Object.fromEntries(IMPORT_KINDS.map(kind => [kind, integer]))),
    'What the matched tracks bring, and once it is applied the agreed ones too',
  ),
  kinds: described(kinds, 'Those that were applied'),
  notes: array(object({ code: string }, { name: string, count: integer })),
  problem: described(
    nullable(string),
    'Why reading, applying or undoing failed',
  ),
  message: nullable(string),
  values: nullable(wordingValues),
  createdAt: time,
  appliedAt: nullable(time),
});

export const itemSchema = object({
  id: string,
  title: nullable(string),
  artist: nullable(string),
  album: nullable(string),
  path: nullable(string),
  durationMs: nullable(integer),
  plays: integer,
  liked: boolean,
  rating: nullable(integer),
  track: described(nullable(trackSchema), 'The match, or the closest track'),
  doubt: nullable(oneOf([...DOUBTS, null])),
  sameLength: boolean,
  taken: described(boolean, 'Matched, or agreed to when it was applied'),
});

export const choicesSchema = object(
  {},
  {
    agreed: described(itemIds, 'Unsure items to take'),
    agreeSameLength: described(
      { ...boolean, default: false },
      'Takes every unsure item of the same length, but those `declined`',
    ),
    declined: itemIds,
    kinds: { ...kinds, default: IMPORT_KINDS },
  },
);
