import Ajv from 'ajv';
import { EVENT_KINDS } from '../../../protocol/events.js';
import { MARKS } from '../../../protocol/marks.js';
import {
  boolean,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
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
    positionMs: nullable({ ...number, minimum: 0, maximum: 2 ** 31 - 1 }),
    teaches: nullable(boolean),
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

const ajv = new Ajv({ removeAdditional: true });
const isMark = entry => entry?.kind === 'mark';
const isWellFormed = entry =>
  ajv.validate(isMark(entry) ? markSchema : eventSchema, entry) &&
  Date.parse(entry.at) >= 0;

const withDefaults = event => ({
  ...event,
  positionMs: Math.round(event.positionMs ?? 0),
  teaches: event.teaches ?? true,
});

/** The well-formed `events` and `marks` in a batch from a device's outbox. */
export function readEntries(batch) {
  const entries = batch
    .filter(isWellFormed)
    .map(entry => ({ ...entry, at: new Date(entry.at) }));
  return {
    events: entries.filter(entry => !isMark(entry)).map(withDefaults),
    marks: entries.filter(isMark),
  };
}
