import { parseJson } from '../storage/parseJson.js';
import { ApiError } from './ApiError.js';

// What a proxy says when the server behind it is down, and the server when its database is.
export const OUTAGE_STATUSES = [502, 503, 504];

/**
 * The error for an answer that is no success. Only Woodnote's own words are a refusal.
 * Any others come from a proxy or a login page in its place, and so are an outage.
 */
export function readRefusal(status, text) {
  const { code, message, values } = parseJson(text)?.error ?? {};
  // One silent music folder leaves the rest of the server in reach.
  const isOutage =
    OUTAGE_STATUSES.includes(status) && code !== 'folder_not_answering';
  return typeof code === 'string' && !isOutage
    ? new ApiError(code, { status, message, values })
    : new ApiError('unreachable', { status });
}
