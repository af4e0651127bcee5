import Ajv from 'ajv';
import { EVENT_KINDS } from '../../../protocol/events.js';
import { MARKS } from '../../../protocol/marks.js';
import { WAVE_MOODS } from '../../../protocol/rules/fields.js';
import { INTEGER_MAX } from '../../../protocol/server.js';
import { KEEP_OUT_KINDS, MOODS } from '../../../protocol/wave.js';
import {
  boolean,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
} from '../http/schemas.js';
import { markValues } from '../library/librarySchemas.js';
import { isTrackLike } from './marks.js';

const ISO_TIME = String.raw`^\d{4}-\d\d-\d\d[Tt]\d\d:\d\d(:\d\d(\.\d+)?)?([Zz]|[+-]\d\d:?\d\d)$`;
const idFromDevice = { ...string, pattern: '^[ -~]{1,100}$' };
const stamp = { id: idFromDevice, at: { ...string, pattern: ISO_TIME } };

// Not part of the route's schema, which would refuse a whole batch for one bad entry.
const eventSchema = object(
  { ...stamp, trackId: libraryId, kind: oneOf(EVENT_KINDS) },
  {
    waveSessionId: nullable(idFromDevice),
    positionMs: nullable({ ...number, minimum: 0, maximum: INTEGER_MAX }),
    teaches: nullable(boolean),
    mood: oneOf(MOODS),
  },
);
const markSchema = {
  anyOf: Object.entries(MARKS).map(([field, { subjects }]) =>
    object({
      ...stamp,
      kind: oneOf(['mark']),
      subject: oneOf(
        subjects.filter(subject => !isTrackLike({ subject, field })),
      ),
      subjectId: libraryId,
      field: oneOf([field]),
      value: markValues[field],
    }),
  ),
};
const keepOutSchema = object({
  ...stamp,
  kind: oneOf(['mark']),
  subject: oneOf(KEEP_OUT_KINDS),
  subjectId: text(200),
  field: oneOf(['keptOut']),
  value: boolean,
});
const correctionSchema = object({
  ...stamp,
  kind: oneOf(['correction']),
  trackId: libraryId,
  mood: oneOf(WAVE_MOODS),
  isWrong: boolean,
});

const ajv = new Ajv({ removeAdditional: true });
const SCHEMAS = new Map([
  ['mark', markSchema],
  ['correction', correctionSchema],
]);
const schemaOf = entry =>
  entry?.field === 'keptOut'
    ? keepOutSchema
    : (SCHEMAS.get(entry?.kind) ?? eventSchema);
const isWellFormed = entry =>
  ajv.validate(schemaOf(entry), entry) && Date.parse(entry.at) >= 0;

const withDefaults = event => ({
  ...event,
  positionMs: Math.round(event.positionMs ?? 0),
  teaches: event.teaches ?? true,
});

/** The well-formed `events`, `marks`, `keepOuts` and `corrections` of moods in a batch from a device's outbox. */
export function readEntries(batch) {
  const entries = batch
    .filter(isWellFormed)
    .map(entry => ({ ...entry, at: new Date(entry.at) }));
  const withSchema = schema =>
    entries.filter(entry => schemaOf(entry) === schema);
  return {
    events: withSchema(eventSchema).map(withDefaults),
    marks: withSchema(markSchema),
    keepOuts: withSchema(keepOutSchema),
    corrections: withSchema(correctionSchema),
  };
}
