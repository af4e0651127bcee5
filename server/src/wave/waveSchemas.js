import mapValues from 'lodash/mapValues.js';
import {
  DEFAULT_WAVE_SETTINGS,
  SEED_KINDS,
  SEED_TRACKS_MAX,
  WAVE_SETTING_VALUES,
} from '../../../protocol/wave.js';
import {
  array,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';

export const settingsFields = mapValues(
  WAVE_SETTING_VALUES,
  (values, name) => ({
    ...oneOf(values),
    default: DEFAULT_WAVE_SETTINGS[name],
  }),
);

export const rulesSchema = {
  type: 'object',
  additionalProperties: true,
  description: 'What the wave never leaves, in the shape of an .nsp file',
};

export const heldSettingsFields = {
  ...settingsFields,
  rules: nullable(rulesSchema),
};

export const seedSchema = {
  ...object(
    { kind: oneOf([...SEED_KINDS, 'queue']) },
    {
      id: libraryId,
      trackIds: array(libraryId, { maxItems: SEED_TRACKS_MAX }),
    },
  ),
  anyOf: [
    { properties: { kind: oneOf(SEED_KINDS) }, required: ['id'] },
    { properties: { kind: oneOf(['queue']) }, required: ['trackIds'] },
  ],
};

export const batchFields = {
  tracks: array(trackSchema),
  nextCursor: string,
  widened: array(array(oneOf(Object.keys(settingsFields)))),
};

export const feelSchema = object({
  intensity: nullable(number),
  cheer: nullable(number),
  pulse: nullable(number),
  bpm: nullable(number),
});
