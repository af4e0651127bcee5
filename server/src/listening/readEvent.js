import { EVENT_KINDS } from '../../../protocol/events.js';
import { libraryId } from '../http/schemas.js';

const DEVICE_ID = /^[\x20-\x7e]{1,100}$/;
const TRACK_ID = new RegExp(libraryId.pattern);
const ISO_TIME =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i;
const POSITION_MAX_MS = 2 ** 31 - 1;

const matches = (pattern, value) =>
  typeof value === 'string' && pattern.test(value);

const FIELD_CHECKS = {
  id: value => matches(DEVICE_ID, value),
  trackId: value => matches(TRACK_ID, value),
  waveSessionId: value => value === null || matches(DEVICE_ID, value),
  kind: value => EVENT_KINDS.includes(value),
  positionMs: value =>
    Number.isFinite(value) && value >= 0 && value <= POSITION_MAX_MS,
  at: value => matches(ISO_TIME, value) && Date.parse(value) >= 0,
  teaches: value => typeof value === 'boolean',
};

/**
 * One entry of a batch as a PlayEvent, or null if it is not one. The route's
 * schema cannot do this: it would refuse the whole batch for one bad entry.
 */
export function readEvent(entry) {
  const { id, trackId, waveSessionId, kind, positionMs, at, teaches } =
    entry ?? {};
  const event = {
    id,
    trackId,
    kind,
    at,
    waveSessionId: waveSessionId ?? null,
    positionMs: positionMs ?? 0,
    teaches: teaches ?? true,
  };
  const isValid = Object.entries(FIELD_CHECKS).every(([field, check]) =>
    check(event[field]),
  );
  return isValid
    ? { ...event, positionMs: Math.round(event.positionMs), at: new Date(at) }
    : null;
}
